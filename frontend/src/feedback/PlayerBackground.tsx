import type { CoachedPlayer } from '@academy/contract/coaching';
import { TARGET_OUTCOMES, type TargetOutcome } from '@academy/contract/targets';
import { useState, type ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Words } from '@/components/Words';
import { useClubTime } from '@/session/useClubTime';
import type { Draft } from './drafts';
import { useEditorText } from './editorText';
import type { NamedTarget } from './noteContent';
import { NoteSummary } from './NoteSummary';

/** What was last said to the child, and by them. Long words are cut short until tapped. */
export function LastWords({ player: { lastNote, latestAnswer, firstName } }: { player: CoachedPlayer }): ReactElement {
  const t = useEditorText();
  const time = useClubTime();
  const [isWhole, setIsWhole] = useState(false);
  const numberOfLines = isWhole ? undefined : 2;
  if (!lastNote && !latestAnswer) return <Words kind="small">{t('noLastNote', { name: firstName })}</Words>;
  return (
    <Card testID="last-words" aria-expanded={isWhole} onPress={() => setIsWhole(!isWhole)}>
      {lastNote && (
        <Column gap="xs">
          <Row>
            <Column grow>
              <Words kind="overline">{t('lastNote', { date: time.show(lastNote.datedAt, 'day') })}</Words>
            </Column>
            <Icon name={isWhole ? 'chevron-up' : 'chevron-down'} size={16} />
          </Row>
          {isWhole ? (
            <NoteSummary content={lastNote} targets={[]} />
          ) : (
            <Words kind="small" numberOfLines={numberOfLines}>
              {lastNote.body}
            </Words>
          )}
        </Column>
      )}
      {latestAnswer && (
        <Column gap="xs">
          <Words kind="overline">
            {t('answer', { name: firstName, date: time.show(latestAnswer.createdAt, 'day') })}
          </Words>
          {isWhole && <Words kind="small">{latestAnswer.question}</Words>}
          <Words kind="label" numberOfLines={numberOfLines}>
            {t('quoted', { text: latestAnswer.text })}
          </Words>
        </Column>
      )}
    </Card>
  );
}

/** One tap marks a target, and the same tap again leaves it out of this note. */
export function TargetsField({ draft, targets }: { draft: Draft; targets: NamedTarget[] }): ReactElement | null {
  const t = useEditorText();
  if (targets.length === 0) return null;
  const reviews = draft.values.targetReviews;
  const outcomeOf = (id: string): TargetOutcome | null =>
    reviews.find(({ targetId }) => targetId === id)?.outcome ?? null;

  function mark(id: string, outcome: TargetOutcome | null): void {
    const others = reviews.filter(({ targetId }) => targetId !== id);
    draft.change({
      targetReviews: outcome && outcome !== outcomeOf(id) ? [...others, { targetId: id, outcome }] : others,
    });
  }

  return (
    <Card testID="open-targets">
      <Words kind="overline">{t('targets')}</Words>
      {targets.map(({ id, text }, index) => (
        <Column key={id} gap="sm">
          <Words kind="strong">{text}</Words>
          <Chips<TargetOutcome | null>
            testID={`target-${index}`}
            label={text}
            choices={TARGET_OUTCOMES.map((value) => ({ value, label: t(value) }))}
            value={outcomeOf(id)}
            onChoose={(outcome) => mark(id, outcome)}
          />
        </Column>
      ))}
    </Card>
  );
}
