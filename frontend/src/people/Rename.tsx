import { renaming } from '@academy/contract/directory';
import { useState, type ReactElement } from 'react';
import { refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { Button, IconButton } from '@/components/Button';
import { Dialog } from '@/components/dialogs';
import { TextField } from '@/components/forms/TextField';
import { useEditor } from '@/components/forms/useEditor';
import { Notice } from '@/components/Notice';
import { useCommonText } from '@/text/common';
import { usePeopleText } from './text';

interface RenameProps {
  /** `me` for the signed-in user. */
  userId: string;
  displayName: string;
}

function RenameDialog({ userId, displayName, onClose }: RenameProps & { onClose: () => void }): ReactElement {
  const t = usePeopleText();
  const common = useCommonText();
  const { control, refusal, busy, submit } = useEditor({
    schema: renaming,
    initial: { displayName },
    async save(values) {
      await api.patch(`/users/${userId}`, values);
      await refreshTopics('people');
      onClose();
    },
  });
  return (
    <Dialog title={t('changeName')} onClose={onClose}>
      <TextField
        control={control}
        name="displayName"
        label={t('name')}
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      {!!refusal && <Notice tone="bad" icon="alert-circle" message={refusal} />}
      <Button testID="rename-save" label={common('save')} busy={busy} onPress={submit} />
      <Button testID="rename-cancel" look="secondary" label={common('cancel')} onPress={onClose} />
    </Dialog>
  );
}

export function RenameButton(props: RenameProps): ReactElement {
  const t = usePeopleText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton testID="rename" icon="edit-2" label={t('changeName')} onPress={() => setOpen(true)} />
      {open && <RenameDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
