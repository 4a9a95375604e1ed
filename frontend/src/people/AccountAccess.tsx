import type { Account, AccountChange } from '@academy/contract/directory';
import { ROLES, type Role } from '@academy/contract/people';
import type { ReactElement } from 'react';
import { api } from '@/api/client';
import { askFirst } from '@/components/askFirst';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { useMe } from '@/session/useMe';
import { useCommonText } from '@/text/common';
import { usePeopleText } from './text';

/** Someone's role, and whether they are let in at all. */
export function AccountAccess({ account }: { account: Account }): ReactElement {
  const t = usePeopleText();
  const common = useCommonText();
  const isMe = useMe().id === account.id;
  const change = useAction(['people'], (fields: AccountChange) => api.patch(`/users/${account.id}`, fields));
  const name = account.displayName;
  const suspended = account.status === 'suspended';
  const act = suspended ? 'lift' : 'suspend';

  async function changeRole(role: Role): Promise<void> {
    if (role === account.role) return;
    const question = {
      title: t('roleQuestion', { name }),
      message: t(`becomes_${role}`),
      confirmLabel: t('changeRole'),
    };
    if (await askFirst({ ...question, destructive: false })) change.mutate({ role });
  }

  async function changeStatus(): Promise<void> {
    const question = { title: t(`${act}Question`, { name }), message: t(`${act}Effect`), confirmLabel: t(act) };
    if (await askFirst({ ...question, destructive: !suspended }))
      change.mutate({ status: suspended ? 'active' : 'suspended' });
  }

  return (
    <Card>
      <Words kind="heading">{t('access')}</Words>
      <Chips
        testID="account-role"
        label={t('role')}
        choices={ROLES.map((value) => ({ value, label: common(value) }))}
        value={account.role}
        onChoose={(role) => void changeRole(role)}
      />
      <Words kind="small">{t(`sees_${account.role}`)}</Words>
      {!isMe && (
        <ButtonRow>
          <Button
            testID={suspended ? 'lift-suspension' : 'suspend'}
            look={suspended ? 'secondary' : 'danger'}
            icon={suspended ? 'unlock' : 'slash'}
            label={t(act)}
            busy={change.isPending}
            onPress={() => void changeStatus()}
          />
        </ButtonRow>
      )}
    </Card>
  );
}
