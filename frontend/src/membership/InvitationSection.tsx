import type { Account } from '@academy/contract/directory';
import { emailCorrection } from '@academy/contract/membership';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { EmailField } from '@/auth/fields';
import { askFirst } from '@/components/askFirst';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { FormDialog } from '@/components/forms/FormDialog';
import { useEditor } from '@/components/forms/useEditor';
import { toast } from '@/components/toast';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { useClubTime } from '@/session/useClubTime';
import { useMembershipText } from './text';

function EmailDialog({ account, onClose }: { account: Account; onClose: () => void }): ReactElement {
  const t = useMembershipText();
  const editor = useEditor({
    schema: emailCorrection,
    initial: { email: account.email },
    async save(values) {
      await api.put(`/users/${account.id}/email`, values);
      await refreshTopics('people');
      onClose();
    },
  });
  return (
    <FormDialog testID="email" editor={editor} title={t('correctEmail')} onClose={onClose}>
      <Words>{t('correctEffect')}</Words>
      <EmailField
        control={editor.control}
        name="email"
        label={t('email')}
        autoComplete="off"
        onSubmitEditing={editor.submit}
      />
    </FormDialog>
  );
}

export function InvitationSection({ account }: { account: Account }): ReactElement {
  const t = useMembershipText();
  const time = useClubTime();
  const [correcting, setCorrecting] = useState(false);
  const { id, email, invitedAt, lastSignInAt } = account;
  const resend = useAction(['people'], () =>
    api.post(`/users/${id}/invitation`).then(() => toast(t('sent', { email }))),
  );
  const withdrawal = useAction(['people'], () =>
    api.delete(`/users/${id}/invitation`).then(() => router.dismissTo('/people')),
  );
  const withdrawing = invitedAt ? 'withdraw' : 'remove';
  const invitation = invitedAt ? t('invitedOn', { when: time.show(invitedAt, 'dateTime') }) : t('notInvited');

  async function withdraw(): Promise<void> {
    const title = t(`${withdrawing}Question`, { name: account.displayName });
    if (await askFirst({ title, message: t('withdrawEffect'), confirmLabel: t(withdrawing) })) withdrawal.mutate();
  }

  return (
    <>
      <Words kind="small">
        {lastSignInAt ? t('lastSignIn', { when: time.show(lastSignInAt, 'dateTime') }) : invitation}
      </Words>
      <ButtonRow>
        <Button
          testID="correct-email"
          look="secondary"
          icon="at-sign"
          label={t('correctEmail')}
          onPress={() => setCorrecting(true)}
        />
        {account.status === 'invited' && (
          <Button
            testID="resend-invitation"
            look="secondary"
            icon="send"
            label={t(invitedAt ? 'resend' : 'send')}
            busy={resend.isPending}
            onPress={() => resend.mutate()}
          />
        )}
        {account.status === 'invited' && (
          <Button
            testID="withdraw-invitation"
            look="danger"
            icon="user-x"
            label={t(withdrawing)}
            busy={withdrawal.isPending}
            onPress={() => void withdraw()}
          />
        )}
      </ButtonRow>
      {correcting && <EmailDialog account={account} onClose={() => setCorrecting(false)} />}
    </>
  );
}
