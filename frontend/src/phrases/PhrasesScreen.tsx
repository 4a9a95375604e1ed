import { AGE_STAGES, type AgeStage } from '@academy/contract/ageStage';
import { POINT_KINDS, type PointKind } from '@academy/contract/phrases';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { Page } from '@/components/Page';
import { Column } from '@/components/Stack';
import { Blank, Loaded } from '@/components/states';
import { Words } from '@/components/Words';
import { useMe } from '@/session/useMe';
import { useStageText } from '@/text/stages';
import { PhraseDialog, type PhraseStart } from './PhraseDialog';
import { groupPhrases, usePhrases } from './queries';
import { usePhraseText } from './text';

export function PhrasesScreen(): ReactElement {
  const t = usePhraseText();
  const stageText = useStageText();
  const runsClub = useMe().role === 'admin';
  const bank = usePhrases();
  const asked = useLocalSearchParams<{ stage?: string }>().stage;
  const [stage, setStage] = useState<AgeStage>(AGE_STAGES.find((each) => each === asked) ?? 'foundation');
  const [kind, setKind] = useState<PointKind>('strengths');
  const [editing, setEditing] = useState<PhraseStart | null>(null);
  const groups = groupPhrases(bank.data ?? [], stage, kind);

  return (
    <Page
      overline={t('overline')}
      title={t('title')}
      action={<Button testID="add-phrase" icon="plus" label={t('new')} onPress={() => setEditing({ stage, kind })} />}
    >
      <Words kind="small">{t(runsClub ? 'adminIntro' : 'coachIntro')}</Words>
      <Chips
        testID="phrase-stage"
        label={t('stage')}
        choices={AGE_STAGES.map((value) => ({ value, label: stageText(`${value}_name`) }))}
        value={stage}
        onChoose={setStage}
      />
      <Chips
        testID="phrase-kind"
        label={t('kind')}
        choices={POINT_KINDS.map((value) => ({ value: value.toLowerCase(), label: t(value) }))}
        value={kind.toLowerCase()}
        onChoose={(value) => setKind(value === 'strengths' ? value : 'focusAreas')}
      />
      <Loaded query={bank}>
        {() =>
          groups.length === 0 ? (
            <Blank icon="message-square" title={t('none')} hint={t('noneHint')} />
          ) : (
            groups.map(({ name, phrases }) => (
              <Column key={name} gap="sm">
                <Words kind="heading">{t(name)}</Words>
                {phrases.map(({ isOwn, ...phrase }) => (
                  <RowCard
                    key={phrase.id}
                    testID={`phrase-row-${phrase.id}`}
                    title={phrase.text}
                    detail={phrase.tryAtHome}
                    onPress={isOwn || runsClub ? () => setEditing(phrase) : undefined}
                  />
                ))}
              </Column>
            ))
          )
        }
      </Loaded>
      {editing && <PhraseDialog start={editing} onClose={() => setEditing(null)} />}
    </Page>
  );
}
