import type { Account } from '@academy/contract/directory';
import { childName } from '@academy/contract/people';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useRecord } from '@/api/usePaged';
import { AccountSignIns } from '@/auth/AccountSignIns';
import { Medallion } from '@/components/Badges';
import { Card, RowCard } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Column, Row } from '@/components/Stack';
import { Loaded } from '@/components/states';
import { useRouteIds } from '@/components/useRouteIds';
import { Words } from '@/components/Words';
import { InvitationSection } from '@/membership/InvitationSection';
import { DeletionNotice, FamilyDataSection } from '@/privacy/FamilyDataSection';
import { useMe } from '@/session/useMe';
import { useCommonText } from '@/text/common';
import { AccountAccess } from './AccountAccess';
import { RenameButton } from './Rename';
import { StatusPill } from './rows';
import { usePeopleText } from './text';

function Links({ account }: { account: Account }): ReactElement {
  const t = usePeopleText();
  const { squads } = useMe();
  const coached = squads.filter((squad) => account.coachedSquadIds.includes(squad.id));
  if (account.role !== 'admin' && account.children.length + coached.length === 0)
    return <Notice message={t(`noLinks_${account.role}`)} />;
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
  const { id, displayName: name } = account;
  const isGuardian = account.role === 'parent' || account.children.length > 0;
  const canMessage = useMe().id !== id && account.status === 'active' && isGuardian;
  return (
    <>
      {account.status === 'suspended' && (
        <Notice testID="suspended-notice" tone="bad" icon="slash" message={t('suspendedNotice')} />
      )}
      <DeletionNotice adultId={id} />
      <Card>
        <Row gap="md">
          <Medallion name={name} />
          <Column grow>
            <Row wrap>
              <Words kind="strong">{name}</Words>
              <StatusPill account={account} />
            </Row>
          </Column>
          <RenameButton userId={id} displayName={name} />
        </Row>
        <Words selectable>{account.email}</Words>
        <InvitationSection account={account} />
      </Card>
      {canMessage && (
        <RowCard
          testID="account-message"
          title={t('sendMessage')}
          leading={<Medallion icon="message-circle" />}
          onPress={() => router.push(`/conversations/new?withUserId=${id}`)}
        />
      )}
      <Links account={account} />
      <AccountAccess account={account} />
      {account.status !== 'invited' && <AccountSignIns userId={id} name={name} />}
      <RowCard
        testID="account-audit"
        title={t('history')}
        detail={t('historyHint')}
        leading={<Medallion icon="list" />}
        onPress={() => router.push(`/people/audit?userId=${id}`)}
      />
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
    <Page title={t('account')} overline={common('people')}>
      <Loaded query={query}>{(account) => <AccountDetails account={account} />}</Loaded>
    </Page>
  );
}
