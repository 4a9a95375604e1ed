import type { StoryNote } from '@academy/contract/playerStory';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Column } from '@/components/Stack';
import { palette, space } from '@/components/theme';
import { Words } from '@/components/Words';
import { NoteHeading, Point, POINT_LOOKS, PointsOfKind } from './NoteParts';
import { useStoryText } from './text';

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column style={styles.section}>
      <Words kind="overline" role="heading" aria-level={3}>
        {title}
      </Words>
      {children}
    </Column>
  );
}

/** For the older stages: what happened, where that leaves the targets, and what comes next. */
export function DevelopmentPlan({ note }: { note: StoryNote }): ReactElement {
  const t = useStoryText();
  return (
    <Card testID="feedback-note" style={styles.plan}>
      <NoteHeading note={note} />
      <Section title={t(`${note.type}Account`)}>
        <Words selectable>{note.body}</Words>
      </Section>
      {note.reviewedTargets.length > 0 && (
        <Section title={t('progress')}>
          {note.reviewedTargets.map(({ text, outcome }, index) => (
            <Point key={index} look={POINT_LOOKS[outcome]}>
              <Words>{text}</Words>
              <Words kind="small">{t(outcome)}</Words>
            </Point>
          ))}
        </Section>
      )}
      {note.strengths.length > 0 && (
        <Section title={t('buildOn')}>
          <PointsOfKind content={note} kind="strengths" />
        </Section>
      )}
      {note.focusAreas.length > 0 && (
        <Section title={t('nextSteps')}>
          <PointsOfKind content={note} kind="focusAreas" />
        </Section>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  plan: { gap: space.lg },
  section: { paddingTop: space.lg, borderTopWidth: 1, borderTopColor: palette.line },
});
