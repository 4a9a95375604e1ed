import { invitation, type Account, type Invitation } from '@academy/contract/directory';
import type { Role } from '@academy/contract/people';
import type { ReactElement } from 'react';
import { refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { EmailField } from '@/auth/fields';
import { TextField } from '@/components/forms/TextField';
import { useEditor, type Editor } from '@/components/forms/useEditor';
import { toast } from '@/components/toast';
import { MailWarning } from '@/reach/MailWarning';
import { usePeopleText } from './text';

export function useInvitation(role: Role, onInvited?: (account: Account) => void): Editor<Invitation> {
  const t = usePeopleText();
  return useEditor({
    schema: invitation,
    initial: { email: '', displayName: '', role },
    async save(values) {
      const account = await api.post<Account>('/users', values);
      toast(t('invitationSent', { email: account.email }));
      await refreshTopics('people');
      onInvited?.(account);
    },
  });
}

export function InvitationFields({ editor: { control, submit } }: { editor: Editor<Invitation> }): ReactElement {
  const t = usePeopleText();
  return (
    <>
      <MailWarning />
      <EmailField control={control} name="email" label={t('email')} hint={t('emailHint')} autoComplete="off" />
      <TextField
        control={control}
        name="displayName"
        label={t('optionalName')}
        hint={t('nameHint')}
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={submit}
      />
    </>
  );
}
