import type { AccountSecurity } from '@academy/contract/security';
import type { ReactElement } from 'react';
import { api } from '@/api/client';
import { useRecord } from '@/api/usePaged';
import { askFirst } from '@/components/askFirst';
import { Pill } from '@/components/Badges';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Row } from '@/components/Stack';
import { NotLoaded } from '@/components/states';
import { toast } from '@/components/toast';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { useMe } from '@/session/useMe';
import { useSecurityText } from './securityText';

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

  const security = query.data;
  return (
    <Card>
      <Words kind="heading">{t('title')}</Words>
      {security ? (
        <>
          <Row wrap>
            <Pill
              icon="shield"
              label={t(security.twoStepIsOn ? 'twoStepOn' : 'twoStepOff')}
              tone={security.twoStepIsOn ? 'good' : 'neutral'}
            />
            <Pill icon="smartphone" label={t('deviceCount', { count: security.deviceCount })} />
          </Row>
          <ButtonRow>
            {security.deviceCount > 0 && (
              <Button
                testID="end-sign-ins"
                look="secondary"
                icon="log-out"
                label={t('signOutAll')}
                busy={end.isPending}
                onPress={() => void askToEnd()}
              />
            )}
            {security.twoStepIsOn && !isMe && (
              <Button
                testID="reset-two-step"
                look="secondary"
                icon="rotate-ccw"
                label={t('reset')}
                busy={reset.isPending}
                onPress={() => void askToReset()}
              />
            )}
          </ButtonRow>
        </>
      ) : (
        <NotLoaded query={query} />
      )}
    </Card>
  );
}
