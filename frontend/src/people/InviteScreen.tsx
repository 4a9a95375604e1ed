import { invitation } from '@academy/contract/directory';
import { ROLES } from '@academy/contract/people';
import type { ReactElement } from 'react';
import { refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { EditorPage } from '@/components/forms/EditorPage';
import { TextField } from '@/components/forms/TextField';
import { useEditor } from '@/components/forms/useEditor';
import { toast } from '@/components/toast';
import { useCommonText } from '@/text/common';
import { usePeopleText } from './text';

export function InviteScreen(): ReactElement {
  const t = usePeopleText();
  const common = useCommonText();
  const editor = useEditor({
    schema: invitation,
    initial: { email: '', displayName: '', role: 'parent' },
    async save(values) {
      await api.post('/users', values);
      toast(t('invitationSent', { email: values.email }));
      await refreshTopics('people');
    },
  });
  const { control } = editor;
  const roles = ROLES.map((value) => ({ value, label: common(value) }));
  return (
    <EditorPage editor={editor} title={t('inviteTitle')} overline={common('people')} saveLabel={t('invite')}>
      <TextField
        control={control}
        name="email"
        label={t('email')}
        hint={t('emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="displayName"
        label={t('optionalName')}
        hint={t('nameHint')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <ChoiceField control={control} name="role" label={t('role')} hint={t('roleHint')} choices={roles} />
    </EditorPage>
  );
}
