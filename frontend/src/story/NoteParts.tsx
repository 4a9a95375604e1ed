import type { Feedback, FeedbackContent, FeedbackType } from '@academy/contract/feedback';
import { guideOf, POINT_KINDS, type PointGuide, type PointKind } from '@academy/contract/phrases';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/Badges';
import { Icon, type Glyph } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { tones, typeScale, type Tone } from '@/components/theme';
import { Words } from '@/components/Words';
import { useHasKeptDraft } from '@/feedback/keptDrafts';
import { useClubTime } from '@/session/useClubTime';
import { useStoryText } from './text';
import { TryAtHome } from './TryAtHome';

export interface Look {
  icon: Glyph;
  tone: Tone;
}

const TYPE_LOOKS: Record<FeedbackType, Look> = {
  reflection: { icon: 'message-square', tone: 'action' },
  match_review: { icon: 'flag', tone: 'good' },
  one_to_one: { icon: 'users', tone: 'neutral' },
};

export const POINT_LOOKS = {
  strengths: { icon: 'star', tone: 'good' },
  focusAreas: { icon: 'target', tone: 'action' },
  working: { icon: 'repeat', tone: 'action' },
  achieved: { icon: 'award', tone: 'good' },
  replaced: { icon: 'corner-up-right', tone: 'neutral' },
} as const satisfies Record<string, Look>;

export function NotePills({ note, children }: { note: Feedback; children?: ReactNode }): ReactElement {
  const t = useStoryText();
  const hasKept = useHasKeptDraft(note.draftKey);
  return (
    <Row wrap>
      <Pill label={t(`${note.type}Name`)} {...TYPE_LOOKS[note.type]} />
      {note.visibility === 'draft' && <Pill label={t('draft')} tone="caution" icon="lock" />}
      {!!note.editedAt && <Pill label={t('edited')} />}
      {hasKept && note.canEdit && <Pill label={t('unsavedChanges')} tone="caution" />}
      {children}
    </Row>
  );
}

export function NoteByline({ note }: { note: Feedback }): ReactElement {
  const t = useStoryText();
  const date = useClubTime().show(note.datedAt, 'date');
  return <Words kind="small">{t('byline', { coach: note.coachName ?? t('formerCoach'), date })}</Words>;
}

/** What the note is, who wrote it and what it is about. */
export function NoteHeading({ note }: { note: Feedback }): ReactElement {
  const t = useStoryText();
  const time = useClubTime();
  return (
    <Column gap="sm">
      <NotePills note={note} />
      <Words kind="heading">{note.title}</Words>
      <NoteByline note={note} />
      {note.event && (
        <Row>
          <Icon name="calendar" size={16} />
          <Words kind="small">
            {t('eventLine', { title: note.event.title, date: time.show(note.event.startAt, 'day') })}
          </Words>
        </Row>
      )}
    </Column>
  );
}

/** A line of a list, with its icon beside the first line of its words. */
export function Point({ look, children }: { look: Look; children: ReactNode }): ReactElement {
  return (
    <Row gap="md" style={styles.point}>
      <View style={styles.firstLine}>
        <Icon name={look.icon} color={tones[look.tone].ink} />
      </View>
      <Column gap="xs" grow>
        {children}
      </Column>
    </Row>
  );
}

type Guided = Pick<FeedbackContent, PointKind> & { pointGuides?: PointGuide[] };

export function PointsOfKind({ content, kind }: { content: Guided; kind: PointKind }): ReactElement[] {
  return content[kind].map((point, index) => (
    <Point key={index} look={POINT_LOOKS[kind]}>
      <Words>{point}</Words>
      <TryAtHome idea={guideOf(content.pointGuides ?? [], kind, point)?.tryAtHome} />
    </Point>
  ));
}

export function NotePoints({ content }: { content: Guided }): ReactElement[] {
  const t = useStoryText();
  return POINT_KINDS.filter((kind) => content[kind].length > 0).map((kind) => (
    <Column key={kind} gap="sm">
      <Words kind="overline">{t(kind)}</Words>
      <PointsOfKind content={content} kind={kind} />
    </Column>
  ));
}

const styles = StyleSheet.create({
  point: { alignItems: 'flex-start' },
  firstLine: { height: typeScale.body.lineHeight, justifyContent: 'center' },
});
