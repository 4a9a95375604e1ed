import type { Feedback } from '@academy/contract/feedback';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Page } from '@/components/Page';
import { Blank, NotLoaded, shownData, type Loadable } from '@/components/states';
import { MissingScreen } from '@/shell/onlyFor';
import { NoteEditor } from './NoteEditor';
import { useNote, usePlayer } from './queries';
import { useFeedbackText } from './text';

function NotEditable({
  query,
  refusal,
}: {
  query: Loadable<unknown>;
  refusal: 'cannotWrite' | 'cannotEdit';
}): ReactElement {
  const t = useFeedbackText();
  return (
    <Page title={t('feedback')}>
      {shownData(query) ? <Blank icon="lock" title={t(refusal)} /> : <NotLoaded query={query} />}
    </Page>
  );
}

function ForPlayer({ childId, note }: { childId: string; note?: Feedback }): ReactElement {
  const query = usePlayer(childId);
  const player = shownData(query);
  return player?.canWrite ? (
    <NoteEditor player={player} note={note} />
  ) : (
    <NotEditable query={query} refusal="cannotWrite" />
  );
}

function ForNote({ id }: { id: string }): ReactElement {
  const query = useNote(id);
  const note = shownData(query);
  return note?.canEdit ? (
    <ForPlayer childId={note.childId} note={note} />
  ) : (
    <NotEditable query={query} refusal="cannotEdit" />
  );
}

export function FeedbackEditorScreen(): ReactElement {
  const { id, childId } = useLocalSearchParams<{ id?: string; childId?: string }>();
  if (id) return <ForNote key={id} id={id} />;
  return childId ? <ForPlayer key={childId} childId={childId} /> : <MissingScreen />;
}
