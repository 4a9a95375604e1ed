import type { CoachedPlayer, SquadSheet } from '@academy/contract/coaching';
import type { StoryNote } from '@academy/contract/playerStory';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Page } from '@/components/Page';
import { Blank, NotLoaded, shownData, type Loadable } from '@/components/states';
import { useRouteIds } from '@/components/useRouteIds';
import { randomKey } from '@/device/randomKey';
import { MissingScreen } from '@/navigation/MissingScreen';
import { unlistedKey } from './drafts';
import { useEditorText } from './editorText';
import { readKeptDrafts } from './keptDrafts';
import { NoteEditor } from './NoteEditor';
import { useNote } from './noteQueries';
import { findPlayer, useCoachedSheets } from './squadSheets';
import { useFeedbackText } from './text';

function NotEditable({
  query,
  refusal,
}: {
  query: Loadable<unknown>;
  refusal?: 'cannotWrite' | 'cannotEdit';
}): ReactElement {
  const t = useEditorText();
  const feedbackText = useFeedbackText();
  return (
    <Page title={feedbackText('feedback')}>
      {refusal ? <Blank icon="lock" title={t(refusal)} hint={t('cannotHint')} /> : <NotLoaded query={query} />}
    </Page>
  );
}

/** A new note's key goes into the address, so a reload comes back to the same note. */
function NewNote({ sheet, player }: { sheet: SquadSheet; player: CoachedPlayer }): ReactElement {
  const navigation = useNavigation<{ setParams(params: { draft: string }): void }>();
  const asked = useLocalSearchParams<{ draft?: string }>().draft;
  const [key] = useState(() => {
    if (asked && !player.sharedKeys.includes(asked)) return asked;
    return unlistedKey(player, readKeptDrafts()) ?? `note:${randomKey()}`;
  });
  useEffect(() => navigation.setParams({ draft: key }), [navigation, key]);
  return <NoteEditor sheet={sheet} player={player} draftKey={key} />;
}

function ForPlayer({ childId, note }: { childId: string; note?: StoryNote }): ReactElement {
  const sheets = useCoachedSheets();
  const coached = findPlayer(sheets.data, childId);
  if (!coached) return <NotEditable query={sheets} refusal={sheets.isSettled ? 'cannotWrite' : undefined} />;
  if (!note) return <NewNote {...coached} />;
  return <NoteEditor {...coached} draftKey={note.draftKey} opened={note} />;
}

function ForNote({ id }: { id: string }): ReactElement {
  const query = useNote(id);
  const note = shownData(query);
  if (note?.canEdit) return <ForPlayer childId={note.childId} note={note} />;
  return <NotEditable query={query} refusal={note ? 'cannotEdit' : undefined} />;
}

export function FeedbackEditorScreen(): ReactElement {
  const { id, childId } = useRouteIds<{ id?: string; childId?: string }>();
  if (id) return <ForNote key={id} id={id} />;
  return childId ? <ForPlayer key={childId} childId={childId} /> : <MissingScreen />;
}
