import type { WaitingInvitations } from '@academy/contract/roster';
import type { ReactElement } from 'react';
import { api } from '@/api/client';
import { askFirst } from '@/components/askFirst';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Loaded } from '@/components/states';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { MailWarning } from '@/reach/MailWarning';
import { useWaitingInvitations } from './queries';
import { useRosterText } from './text';

export function InvitationsCard(): ReactElement {
  const t = useRosterText();
  const waiting = useWaitingInvitations();
  const invite = useAction(['people'], () => api.post<WaitingInvitations>('/roster/invitations'));

  async function send(confirmLabel: string): Promise<void> {
    const question = { title: t('inviteQuestion'), message: t('inviteWarning'), confirmLabel, destructive: false };
    if (await askFirst(question)) invite.mutate();
  }

  return (
    <Loaded query={waiting}>
      {({ count }) =>
        count === 0 ? (
          invite.data && <Notice tone="good" icon="send" message={t('invited', { count: invite.data.count })} />
        ) : (
          <Card>
            <Words kind="heading">{t('waiting', { count })}</Words>
            <Words>{t('waitingHint')}</Words>
            <MailWarning />
            <ButtonRow>
              <Button
                testID="roster-invite"
                icon="send"
                label={t('invite', { count })}
                busy={invite.isPending}
                onPress={() => void send(t('invite', { count }))}
              />
            </ButtonRow>
          </Card>
        )
      }
    </Loaded>
  );
}
