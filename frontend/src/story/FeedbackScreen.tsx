import { childName } from '@academy/contract/people';
import type { StoryNote } from '@academy/contract/playerStory';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Loaded, shownData } from '@/components/states';
import { useRouteIds } from '@/components/useRouteIds';
import { NoteActions } from '@/feedback/NoteActions';
import { useNote } from '@/feedback/noteQueries';
import { useMe } from '@/session/useMe';
import { DevelopmentPlan } from './DevelopmentPlan';
import { EarlierVersions } from './EarlierVersions';
import { Question } from './Question';
import { ReadAloud } from './ReadAloud';
import { useMarkRead } from './readMarks';
import { useStoryText } from './text';

const FORMS = { early: 'readTogether', foundation: 'readTogether', youth: 'plan', senior: 'plan' } as const;

function WholeNote({ note }: { note: StoryNote }): ReactElement {
  const t = useStoryText();
  const { role } = useMe();
  useMarkRead(note);
  return (
    <>
      {note.visibility === 'draft' && <Notice tone="caution" icon="lock" message={t('draftNotice')} />}
      {FORMS[note.stage] === 'plan' ? <DevelopmentPlan note={note} /> : <ReadAloud note={note} />}
      <Question note={note} />
      <NoteActions note={note} />
      {role === 'admin' && !!note.editedAt && <EarlierVersions noteId={note.id} />}
    </>
  );
}

export function FeedbackScreen(): ReactElement {
  const t = useStoryText();
  const { id } = useRouteIds<{ id: string }>();
  const query = useNote(id);
  const note = shownData(query);
  const edit = note?.canEdit && (
    <Button
      testID="edit-feedback"
      look="secondary"
      icon="edit-3"
      label={t('edit')}
      onPress={() => router.push(`/feedback/edit?id=${note.id}`)}
    />
  );
  return (
    <Page overline={note && childName(note.child)} title={t(note ? FORMS[note.stage] : 'feedback')} action={edit}>
      <Loaded query={query}>{(loaded) => <WholeNote key={loaded.id} note={loaded} />}</Loaded>
    </Page>
  );
}
