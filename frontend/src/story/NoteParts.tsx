import type { Feedback, FeedbackContent, FeedbackType } from '@academy/contract/feedback';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/Badges';
import { Icon, type Glyph } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { palette, typeScale, type Tone } from '@/components/theme';
import { Words } from '@/components/Words';
import { useClubTime } from '@/session/useClubTime';
import { useHasKeptDraft } from '@/feedback/keptDrafts';
import { useFeedbackText } from '@/feedback/text';
import { TryAtHome } from './TryAtHome';

const TYPE_LOOKS: Record<FeedbackType, { icon: Glyph; tone: Tone }> = {
  reflection: { icon: 'message-square', tone: 'action' },
  match_review: { icon: 'flag', tone: 'good' },
  one_to_one: { icon: 'users', tone: 'neutral' },
};

const POINT_LOOKS = {
  strengths: { icon: 'check-circle', color: palette.good },
  focusAreas: { icon: 'target', color: palette.action },
} as const;

export function NotePills({ note }: { note: Feedback }): ReactElement {
  const t = useFeedbackText();
  const hasKept = useHasKeptDraft(note.id);
  return (
    <Row wrap>
      <Pill label={t(`${note.type}Name`)} {...TYPE_LOOKS[note.type]} />
      {note.visibility === 'draft' && <Pill label={t('draft')} tone="caution" icon="lock" />}
      {!!note.editedAt && <Pill label={t('edited')} />}
      {hasKept && note.canEdit && <Pill label={t('unsavedChanges')} tone="caution" />}
    </Row>
  );
}

export function NoteByline({ note }: { note: Feedback }): ReactElement {
  const t = useFeedbackText();
  const date = useClubTime().show(note.datedAt, 'date');
  return <Words kind="small">{t('byline', { coach: note.coachName ?? t('formerCoach'), date })}</Words>;
}

export function NotePoints({ content }: { content: FeedbackContent }): ReactElement[] {
  const t = useFeedbackText();
  return (['strengths', 'focusAreas'] as const)
    .filter((kind) => content[kind].length > 0)
    .map((kind) => (
      <Column key={kind} gap="sm">
        <Words kind="overline">{t(kind)}</Words>
        {content[kind].map((point, index) => (
          <Row key={index} style={styles.point}>
            <View style={styles.firstLine}>
              <Icon name={POINT_LOOKS[kind].icon} color={POINT_LOOKS[kind].color} />
            </View>
            <Column gap="xs" grow>
              <Words>{point}</Words>
              {kind === 'focusAreas' && <TryAtHome focusArea={point} />}
            </Column>
          </Row>
        ))}
      </Column>
    ));
}

const styles = StyleSheet.create({
  point: { alignItems: 'flex-start' },
  firstLine: { height: typeScale.body.lineHeight, justifyContent: 'center' },
});
