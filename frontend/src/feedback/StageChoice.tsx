import { AGE_STAGES, type AgeStage } from '@academy/contract/ageStage';
import type { CoachedPlayer } from '@academy/contract/coaching';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { api } from '@/api/client';
import { Button, Tap } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { RowWords } from '@/components/headings';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Stack';
import { corner, palette, space } from '@/components/theme';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { useCommonText } from '@/text/common';
import { useStageText } from '@/text/stages';
import { useEditorText } from './editorText';
import { SettingLine } from './SettingLine';

interface StageOptionProps {
  stage: AgeStage;
  player: CoachedPlayer;
  isChosen: boolean;
  onPick: () => void;
}

function StageOption({ stage, player, isChosen, onPick }: StageOptionProps): ReactElement {
  const t = useEditorText();
  const stageText = useStageText();
  const name = stageText(`${stage}_name`);
  return (
    <Tap
      role="radio"
      aria-checked={isChosen}
      testID={`stage-${stage}`}
      style={[styles.option, isChosen && styles.chosen]}
      onPress={onPick}
    >
      <Icon name={isChosen ? 'check-circle' : 'circle'} color={isChosen ? palette.navy : palette.quiet} />
      <RowWords
        title={stage === player.usualStage ? t('usualStage', { stage: name }) : name}
        detail={stageText(`${stage}_voice`)}
      />
    </Tap>
  );
}

/** In a draft, `current` is the draft's stage, which stays behind when the child moves up or another coach chooses. */
export function StageChoice({ player, current }: { player: CoachedPlayer; current: AgeStage }): ReactElement {
  const t = useEditorText();
  const common = useCommonText();
  const stageText = useStageText();
  const [isOpen, setIsOpen] = useState(false);
  const choose = useAction(['feedback'], (stage: AgeStage) => api.put(`/players/${player.id}/stage`, { stage }));
  const title = t('stageTitle', { name: player.firstName });

  function pick(stage: AgeStage): void {
    setIsOpen(false);
    if (stage !== current) choose.mutate(stage);
  }

  return (
    <>
      <SettingLine
        testID="change-stage"
        text={t('writtenFor', { stage: stageText(`${current}_name`) })}
        disabled={choose.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={title} onClose={() => setIsOpen(false)}>
          <Words kind="small">{t('stageBody')}</Words>
          <Column gap="sm" role="radiogroup" aria-label={title}>
            {AGE_STAGES.map((stage) => (
              <StageOption
                key={stage}
                stage={stage}
                player={player}
                isChosen={stage === current}
                onPick={() => pick(stage)}
              />
            ))}
          </Column>
          <Button testID="cancel-stage" look="secondary" label={common('cancel')} onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.line,
  },
  chosen: { borderColor: palette.navy, backgroundColor: palette.navyTint },
});
