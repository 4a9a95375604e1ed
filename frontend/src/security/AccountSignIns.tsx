import type { AccountSecurity } from '@academy/contract/security';
import type { ReactElement } from 'react';
import { api } from '@/api/client';
import { useRecord } from '@/api/usePaged';
import { Pill } from '@/components/Badges';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { askFirst } from '@/components/dialogs';
import { Row } from '@/components/Stack';
import { Loaded } from '@/components/states';
import { toast } from '@/components/toast';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { useMe } from '@/session/useMe';
import { useSecurityText } from './text';

/** What an admin can see and do about how someone signs in. */
export function AccountSignIns({ userId, name }: { userId: string; name: string }): ReactElement {
  const t = useSecurityText();
  const isMe = useMe().id === userId;
  const query = useRecord<AccountSecurity>('people', `/users/${userId}/security`);
  const end = useAction(['people'], () => api.delete(`/users/${userId}/sign-ins`).then(() => toast(t('signedOut'))));
  const reset = useAction(['people'], () => api.delete(`/users/${userId}/two-step`).then(() => toast(t('wasReset'))));

  async function askToEnd(): Promise<void> {
    const question = { title: t('endQuestion', { name }), message: t('endEffect'), confirmLabel: t('signOutAll') };
    if (await askFirst(question)) end.mutate();
  }

  async function askToReset(): Promise<void> {
    const question = { title: t('resetQuestion', { name }), message: t('resetEffect'), confirmLabel: t('reset') };
    if (await askFirst(question)) reset.mutate();
  }

  return (
    <>
      <Words kind="heading">{t('signingIn')}</Words>
      <Loaded query={query}>
        {({ twoStepIsOn, deviceCount }) => (
          <Card>
            <Row>
              <Words>{t('twoStep')}</Words>
              <Pill label={t(twoStepIsOn ? 'on' : 'off')} tone={twoStepIsOn ? 'good' : 'neutral'} />
            </Row>
            <Words>{t('deviceCount', { devices: deviceCount })}</Words>
            {deviceCount > 0 && (
              <Button
                testID="end-sign-ins"
                look="secondary"
                icon="log-out"
                label={t('signOutAll')}
                busy={end.isPending}
                onPress={() => void askToEnd()}
              />
            )}
            {twoStepIsOn && !isMe && (
              <Button
                testID="reset-two-step"
                look="secondary"
                icon="rotate-ccw"
                label={t('reset')}
                busy={reset.isPending}
                onPress={() => void askToReset()}
              />
            )}
          </Card>
        )}
      </Loaded>
    </>
  );
}
