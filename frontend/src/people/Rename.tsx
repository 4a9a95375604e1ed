import { renaming } from '@academy/contract/directory';
import { useState, type ReactElement } from 'react';
import { refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { IconButton } from '@/components/Button';
import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { useEditor } from '@/components/forms/useEditor';
import { usePeopleText } from './text';

interface RenameProps {
  /** `me` for the signed-in user. */
  userId: string;
  displayName: string;
}

function RenameDialog({ userId, displayName, onClose }: RenameProps & { onClose: () => void }): ReactElement {
  const t = usePeopleText();
  const editor = useEditor({
    schema: renaming,
    initial: { displayName },
    async save(values) {
      await api.patch(`/users/${userId}`, values);
      await refreshTopics('people');
      onClose();
    },
  });
  return (
    <FormDialog testID="rename" editor={editor} title={t('changeName')} onClose={onClose}>
      <TextField
        control={editor.control}
        name="displayName"
        label={t('name')}
        autoCapitalize="words"
        onSubmitEditing={editor.submit}
      />
    </FormDialog>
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
