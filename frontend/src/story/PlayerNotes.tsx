import { FEEDBACK_TYPES, type FeedbackType } from '@academy/contract/feedback';
import type { StoryNote } from '@academy/contract/playerStory';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Pill } from '@/components/Badges';
import { Card } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { Icon } from '@/components/Icon';
import { PagedList } from '@/components/PagedList';
import { Column } from '@/components/Stack';
import { palette, space } from '@/components/theme';
import { Words } from '@/components/Words';
import { CoachActions } from '@/feedback/CoachActions';
import { usePlayerNotes } from '@/feedback/noteQueries';
import { findPlayer, useCoachedSheets } from '@/feedback/squadSheets';
import { NoteByline, NotePills } from './NoteParts';
import { PlayerCard } from './PlayerCard';
import { useIsUnread } from './readMarks';
import { Story } from './Story';
import { useStoryText } from './text';

const openNote = (note: StoryNote): void => router.push(`/feedback/${note.id}`);

function NoteCard({ note, unread }: { note: StoryNote; unread: boolean }): ReactElement {
  const t = useStoryText();
  return (
    <Card testID={`feedback-${note.id}`} style={unread && styles.unread} onPress={() => openNote(note)}>
      <NotePills note={note}>
        {unread && <Pill testID="unread" label={t('unread')} tone="caution" icon="mail" />}
        {note.answers.length > 0 && <Pill label={t('answered')} icon="message-circle" />}
      </NotePills>
      <Column gap="xs">
        <Words kind="strong">{note.title}</Words>
        <Words numberOfLines={2}>{note.body}</Words>
      </Column>
      <NoteByline note={note} />
    </Card>
  );
}

/** The notes lie below the story, so the newest gets a way in from the top until it is read. */
function NewNoteLink({ note }: { note: StoryNote }): ReactElement {
  const t = useStoryText();
  return (
    <Card testID="new-note" style={styles.newNote} onPress={() => openNote(note)}>
      <Icon name="book-open" color={palette.onNavy} />
      <Column grow>
        <Words kind="strong" color={palette.onNavy}>
          {t('toRead')}
        </Words>
      </Column>
      <Icon name="chevron-right" color={palette.onNavy} />
    </Card>
  );
}

/** One player's card, their story and their notes. */
export function PlayerNotes({ childId, above }: { childId: string; above?: ReactNode }): ReactElement {
  const t = useStoryText();
  const [filter, setFilter] = useState<FeedbackType | 'all'>('all');
  const notes = usePlayerNotes(childId, filter === 'all' ? null : filter);
  const isUnread = useIsUnread();
  const { story, newest } = notes;
  // With no signal, a page that was never opened still has to lead a coach to the editor.
  const sheets = useCoachedSheets().data;
  const player = notes.player ?? findPlayer(sheets, childId)?.player;
  const filters = (['all', ...FEEDBACK_TYPES] as const).map((value) => ({ value, label: t(`${value}Filter`) }));
  return (
    <PagedList
      testID="feedback-list"
      query={notes}
      renderItem={(note) => <NoteCard note={note} unread={isUnread(note)} />}
      empty={{
        icon: 'file-text',
        title: t(newest ? 'noneOfType' : 'neverShared'),
        hint: t(player?.canWrite ? 'noneHintCoach' : 'noneHint'),
      }}
      header={
        <>
          {above}
          {player && (
            <Column key={player.id}>
              <PlayerCard player={player} />
              {player.canWrite && <CoachActions player={player} />}
              {newest && isUnread(newest) && <NewNoteLink note={newest} />}
              {story && <Story player={player} story={story} />}
              <Words kind="heading" style={styles.notesHeading}>
                {t('notes')}
              </Words>
              {newest && (
                <Chips
                  testID="feedback-filter"
                  label={t('filter')}
                  choices={filters}
                  value={filter}
                  onChoose={setFilter}
                />
              )}
            </Column>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  unread: { borderColor: palette.action },
  newNote: { flexDirection: 'row', alignItems: 'center', backgroundColor: palette.navy, borderColor: palette.navy },
  notesHeading: { marginTop: space.md },
});
