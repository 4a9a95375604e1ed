import { guideOf } from '@academy/contract/phrases';
import type { StoryNote } from '@academy/contract/playerStory';
import type { TargetOutcome } from '@academy/contract/targets';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { space, tones } from '@/components/theme';
import { Words } from '@/components/Words';
import { NoteHeading, POINT_LOOKS, type Look } from './NoteParts';
import { useStoryText } from './text';
import { TryAtHome } from './TryAtHome';

interface BigCardProps {
  title: string;
  look: Look;
  lines: string[];
  ideaFor?: (line: string) => string | undefined;
}

function BigCard({ title, look, lines, ideaFor }: BigCardProps): ReactElement | null {
  const { ink, tint } = tones[look.tone];
  if (lines.length === 0) return null;
  return (
    <Card style={[styles.card, { backgroundColor: tint }]}>
      <Row>
        <Icon name={look.icon} size={24} color={ink} />
        <Words kind="heading" color={ink}>
          {title}
        </Words>
      </Row>
      {lines.map((line, index) => (
        <Fragment key={index}>
          <Words kind="aloud">{line}</Words>
          <TryAtHome aloud idea={ideaFor?.(line)} />
        </Fragment>
      ))}
    </Card>
  );
}

/** For the younger stages: one idea to a card, in type that a child can follow. */
export function ReadAloud({ note }: { note: StoryNote }): ReactElement {
  const t = useStoryText();
  const reviewed = (outcome: TargetOutcome): string[] =>
    note.reviewedTargets.filter((target) => target.outcome === outcome).map((target) => target.text);
  return (
    <Column testID="feedback-note">
      <Card testID="read-aloud" style={styles.card}>
        <NoteHeading note={note} />
        <Words kind="aloud" selectable>
          {note.body}
        </Words>
      </Card>
      <BigCard
        title={t('wellDone', { name: note.child.firstName })}
        look={POINT_LOOKS.strengths}
        lines={note.strengths}
      />
      <BigCard title={t('youDidIt')} look={{ ...POINT_LOOKS.achieved, tone: 'caution' }} lines={reviewed('achieved')} />
      <BigCard
        title={t('keepGoing')}
        look={{ ...POINT_LOOKS.working, tone: 'neutral' }}
        lines={reviewed('working').filter((text) => !note.focusAreas.includes(text))}
      />
      <BigCard
        title={t('tryNext')}
        look={POINT_LOOKS.focusAreas}
        lines={note.focusAreas}
        ideaFor={(line) => guideOf(note.pointGuides, 'focusAreas', line)?.tryAtHome}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ card: { padding: space.xl, gap: space.lg } });
