import type { Account, AccountChange } from '@academy/contract/directory';
import { childName, ROLES, type Role } from '@academy/contract/people';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { api } from '@/api/client';
import { useRecord } from '@/api/usePaged';
import { Medallion } from '@/components/Badges';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { askFirst } from '@/components/dialogs';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Loaded } from '@/components/states';
import { useAction } from '@/components/useAction';
import { useRouteIds } from '@/components/useRouteIds';
import { Words } from '@/components/Words';
import { InvitationSection } from '@/membership/InvitationSection';
import { FamilyDataSection } from '@/privacy/FamilyDataSection';
import { AccountSignIns } from '@/security/AccountSignIns';
import { useMe } from '@/session/useMe';
import { useCommonText } from '@/text/common';
import { RenameButton } from './Rename';
import { StatusPill } from './rows';
import { usePeopleText } from './text';

function Links({ account }: { account: Account }): ReactElement {
  const t = usePeopleText();
  const { squads } = useMe();
  const coached = squads.filter((squad) => account.coachedSquadIds.includes(squad.id));
  return (
    <>
      {account.children.length > 0 && <Words kind="heading">{t('guardianOf')}</Words>}
      {account.children.map((child) => (
        <RowCard
          key={child.id}
          testID="account-child"
          title={childName(child)}
          detail={squads.find((squad) => squad.id === child.squadId)?.name}
          leading={<Medallion name={childName(child)} tone="good" />}
          onPress={() => router.push(`/people/child?id=${child.id}`)}
        />
      ))}
      {coached.length > 0 && <Words kind="heading">{t('coachOf')}</Words>}
      {coached.map((squad) => (
        <RowCard
          key={squad.id}
          testID="account-squad"
          title={squad.name}
          leading={<Medallion icon="flag" />}
          onPress={() => router.push(`/people/squad?id=${squad.id}`)}
        />
      ))}
    </>
  );
}

function AccountDetails({ account }: { account: Account }): ReactElement {
  const t = usePeopleText();
  const common = useCommonText();
  const change = useAction(['people'], (fields: AccountChange) => api.patch(`/users/${account.id}`, fields));
  const name = account.displayName;
  const suspended = account.status === 'suspended';

  async function changeRole(role: Role): Promise<void> {
    if (role === account.role) return;
    const question = {
      title: t('roleQuestion', { name }),
      message: t(`becomes_${role}`),
      confirmLabel: t('changeRole'),
    };
    if (await askFirst({ ...question, destructive: false })) change.mutate({ role });
  }

  async function suspend(): Promise<void> {
    const question = { title: t('suspendQuestion', { name }), message: t('suspendEffect'), confirmLabel: t('suspend') };
    if (await askFirst(question)) change.mutate({ status: 'suspended' });
  }

  async function lift(): Promise<void> {
    const question = { title: t('liftQuestion', { name }), message: t('liftEffect'), confirmLabel: t('lift') };
    if (await askFirst({ ...question, destructive: false })) change.mutate({ status: 'active' });
  }

  return (
    <>
      <RowCard
        title={name}
        detail={account.email}
        leading={<Medallion name={name} />}
        trailing={<RenameButton userId={account.id} displayName={name} />}
      />
      {suspended && <Notice testID="suspended-notice" tone="bad" icon="slash" message={t('suspendedNotice')} />}
      <Words kind="heading">{t('role')}</Words>
      <Chips
        testID="account-role"
        label={t('role')}
        choices={ROLES.map((value) => ({ value, label: common(value) }))}
        value={account.role}
        onChoose={(role) => void changeRole(role)}
      />
      <Links account={account} />
      <InvitationSection account={account} />
      <AccountSignIns userId={account.id} name={name} />
      <Words kind="heading">{t('access')}</Words>
      {suspended ? (
        <Button
          testID="lift-suspension"
          look="secondary"
          icon="unlock"
          label={t('lift')}
          busy={change.isPending}
          onPress={() => void lift()}
        />
      ) : (
        <Button
          testID="suspend"
          look="danger"
          icon="slash"
          label={t('suspend')}
          busy={change.isPending}
          onPress={() => void suspend()}
        />
      )}
      <FamilyDataSection adult={account} />
    </>
  );
}

export function AccountScreen(): ReactElement {
  const t = usePeopleText();
  const common = useCommonText();
  const { id } = useRouteIds<{ id: string }>();
  const query = useRecord<Account>('people', `/users/${id}`);
  return (
    <Page
      title={t('account')}
      overline={common('people')}
      action={query.data && <StatusPill status={query.data.status} />}
    >
      <Loaded query={query}>{(account) => <AccountDetails account={account} />}</Loaded>
    </Page>
  );
}
