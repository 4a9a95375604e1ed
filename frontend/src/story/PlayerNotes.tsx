import { FEEDBACK_TYPES, type Feedback, type FeedbackType, type Player } from '@academy/contract/feedback';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { PagedList } from '@/components/PagedList';
import { Column } from '@/components/Stack';
import { Words } from '@/components/Words';
import { useHasKeptDraft } from '@/feedback/keptDrafts';
import { NoteByline, NotePills } from './NoteParts';
import { PlayerCard } from './PlayerCard';
import { usePlayerNotes } from '@/feedback/queries';
import { useFeedbackText } from '@/feedback/text';

function NoteCard({ note }: { note: Feedback }): ReactElement {
  return (
    <Card testID={`feedback-${note.id}`} onPress={() => router.push(`/feedback/${note.id}`)}>
      <NotePills note={note} />
      <Column gap="xs">
        <Words kind="strong">{note.title}</Words>
        <Words numberOfLines={2}>{note.body}</Words>
      </Column>
      <NoteByline note={note} />
    </Card>
  );
}

function WriteButton({ player }: { player: Player }): ReactElement {
  const t = useFeedbackText();
  const resuming = useHasKeptDraft(player.id);
  return (
    <Button
      testID="write-feedback"
      icon="edit-3"
      label={t(resuming ? 'resume' : 'write')}
      onPress={() => router.push(`/feedback/edit?childId=${player.id}`)}
    />
  );
}

/** One player's card and notes. */
export function PlayerNotes({ childId, above }: { childId: string; above?: ReactNode }): ReactElement {
  const t = useFeedbackText();
  const [filter, setFilter] = useState<FeedbackType | 'all'>('all');
  const notes = usePlayerNotes(childId, filter === 'all' ? null : filter);
  const { player } = notes;
  const filters = (['all', ...FEEDBACK_TYPES] as const).map((value) => ({ value, label: t(`${value}Filter`) }));
  return (
    <PagedList
      testID="feedback-list"
      query={notes}
      renderItem={(note) => <NoteCard note={note} />}
      empty={{
        icon: 'file-text',
        title: t(filter === 'all' ? 'neverShared' : 'noneOfType'),
        hint: t(player?.canWrite ? 'noneHintCoach' : 'noneHint'),
      }}
      header={
        <>
          {above}
          {player && <PlayerCard player={player} />}
          {player?.canWrite && <WriteButton player={player} />}
          {player && (
            <Chips testID="feedback-filter" label={t('filter')} choices={filters} value={filter} onChoose={setFilter} />
          )}
        </>
      }
    />
  );
}
