import type { Account } from '@academy/contract/directory';
import { emailCorrection } from '@academy/contract/membership';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { useAuditText } from '@/audit/text';
import { Button } from '@/components/Button';
import { askFirst, Dialog } from '@/components/dialogs';
import { TextField } from '@/components/forms/TextField';
import { useEditor } from '@/components/forms/useEditor';
import { Notice } from '@/components/Notice';
import { goBack } from '@/components/Page';
import { Row } from '@/components/Stack';
import { toast } from '@/components/toast';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { useClubTime } from '@/session/useClubTime';
import { useCommonText } from '@/text/common';
import { useMembershipText } from './text';

function EmailDialog({ account, onClose }: { account: Account; onClose: () => void }): ReactElement {
  const t = useMembershipText();
  const common = useCommonText();
  const { control, refusal, busy, submit } = useEditor({
    schema: emailCorrection,
    initial: { email: account.email },
    async save(values) {
      await api.put(`/users/${account.id}/email`, values);
      await refreshTopics('people');
      onClose();
    },
  });
  return (
    <Dialog title={t('correctEmail')} onClose={onClose}>
      <Words>{t('correctEffect')}</Words>
      <TextField
        control={control}
        name="email"
        label={t('email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        onSubmitEditing={submit}
      />
      {!!refusal && <Notice tone="bad" icon="alert-circle" message={refusal} />}
      <Button testID="email-save" label={common('save')} busy={busy} onPress={submit} />
      <Button testID="email-cancel" look="secondary" label={common('cancel')} onPress={onClose} />
    </Dialog>
  );
}

export function InvitationSection({ account }: { account: Account }): ReactElement {
  const t = useMembershipText();
  const audit = useAuditText();
  const time = useClubTime();
  const [correcting, setCorrecting] = useState(false);
  const { id, email, invitedAt, lastSignInAt } = account;
  const resend = useAction(['people'], () =>
    api.post(`/users/${id}/invitation`).then(() => toast(t('sent', { email }))),
  );
  const withdrawal = useAction(['people'], () => api.delete(`/users/${id}/invitation`).then(goBack));
  const invitation = invitedAt ? t('invitedOn', { when: time.show(invitedAt, 'dateTime') }) : t('notInvited');

  async function withdraw(): Promise<void> {
    const title = t('withdrawQuestion', { name: account.displayName });
    if (await askFirst({ title, message: t('withdrawEffect'), confirmLabel: t('withdraw') })) withdrawal.mutate();
  }

  return (
    <>
      <Words kind="heading">{t('signingIn')}</Words>
      <Words kind="small">
        {lastSignInAt ? t('lastSignIn', { when: time.show(lastSignInAt, 'dateTime') }) : invitation}
      </Words>
      <Row wrap>
        <Button
          testID="correct-email"
          look="secondary"
          icon="at-sign"
          label={t('correctEmail')}
          onPress={() => setCorrecting(true)}
        />
        <Button
          testID="account-audit"
          look="secondary"
          icon="list"
          label={audit('title')}
          onPress={() => router.push(`/people/audit?userId=${id}`)}
        />
        {account.status === 'invited' && (
          <>
            <Button
              testID="resend-invitation"
              look="secondary"
              icon="send"
              label={t(invitedAt ? 'resend' : 'send')}
              busy={resend.isPending}
              onPress={() => resend.mutate()}
            />
            <Button
              testID="withdraw-invitation"
              look="danger"
              icon="user-x"
              label={t('withdraw')}
              busy={withdrawal.isPending}
              onPress={() => void withdraw()}
            />
          </>
        )}
      </Row>
      {correcting && <EmailDialog account={account} onClose={() => setCorrecting(false)} />}
    </>
  );
}
