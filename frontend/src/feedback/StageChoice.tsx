import { AGE_STAGES, type AgeStage } from '@academy/contract/ageStage';
import type { CoachedPlayer } from '@academy/contract/coaching';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { api } from '@/api/client';
import { Tap, Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { Dialog } from '@/components/dialogs';
import { palette, space } from '@/components/theme';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { useCommonText } from '@/text/common';
import { useEditorText } from './editorText';
import { useStageText } from './stageText';

export function StageChoice({ player }: { player: CoachedPlayer }): ReactElement {
  const t = useEditorText();
  const common = useCommonText();
  const stageText = useStageText();
  const [isOpen, setIsOpen] = useState(false);
  const choose = useAction(['feedback'], (stage: AgeStage) => api.put(`/players/${player.id}/stage`, { stage }));
  const title = t('stageTitle', { name: player.firstName });
  const choices = AGE_STAGES.map((value) => {
    const stage = stageText(`${value}_name`);
    return { value, label: value === player.usualStage ? t('usualStage', { stage }) : stage };
  });

  function pick(stage: AgeStage): void {
    setIsOpen(false);
    choose.mutate(stage);
  }

  return (
    <>
      <Tap testID="change-stage" style={styles.line} disabled={choose.isPending} onPress={() => setIsOpen(true)}>
        <Words kind="small">{t('writtenFor', { stage: stageText(`${player.stage}_name`) })}</Words>
        <Words kind="label" color={palette.action}>
          {t('changeStage')}
        </Words>
      </Tap>
      {isOpen && (
        <Dialog title={title} onClose={() => setIsOpen(false)}>
          <Words>{t('stageBody')}</Words>
          <Chips testID="stage" label={title} choices={choices} value={player.stage} onChoose={pick} />
          <Button testID="cancel-stage" look="secondary" label={common('cancel')} onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
