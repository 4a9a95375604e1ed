import type { Feedback } from '@academy/contract/feedback';
import type { ReactElement } from 'react';
import { api } from '@/api/client';
import { askFirst } from '@/components/askFirst';
import { Button } from '@/components/Button';
import { goBack } from '@/components/goBack';
import { useAction } from '@/components/useAction';
import { keepDraft, useHasKeptDraft } from './keptDrafts';
import { tidied } from './noteContent';
import { findPlayer, useCoachedSheets } from './squadSheets';
import { useFeedbackText } from './text';
import { useSharing } from './useSharing';

export function NoteActions({ note }: { note: Feedback }): ReactElement {
  const t = useFeedbackText();
  const isDraft = note.visibility === 'draft';
  const sharing = useSharing(findPlayer(useCoachedSheets().data, note.childId)?.sheet);
  // With newer typing on the device, sharing from here would send the older words.
  const hasKept = useHasKeptDraft(note.draftKey);
  const remove = useAction(['feedback'], async () => {
    await api.delete(`/feedback/${note.id}`);
    keepDraft(note.draftKey, null);
    goBack();
  });

  function askToShare(): Promise<void> {
    const { childId, stage, draftKey: key, revision: baseRevision } = note;
    return sharing.ask({ key, childId, stage, baseRevision, firstName: note.child.firstName, values: tidied(note) });
  }

  async function askToDelete(): Promise<void> {
    const message = t(isDraft ? 'deleteDraftBody' : 'deleteSharedBody');
    if (await askFirst({ title: t('deleteTitle'), message, confirmLabel: t('delete') })) remove.mutate();
  }

  return (
    <>
      {isDraft && !hasKept && (
        <Button
          testID="share-feedback"
          icon="send"
          label={t('shareWithFamily')}
          busy={sharing.busy}
          onPress={() => void askToShare()}
        />
      )}
      {note.canDelete && (
        <Button
          testID="delete-feedback"
          look="danger"
          icon="trash-2"
          label={t('delete')}
          busy={remove.isPending}
          onPress={() => void askToDelete()}
        />
      )}
    </>
  );
}
