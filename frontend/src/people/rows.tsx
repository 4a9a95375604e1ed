import { distinctChildName, type Account, type Child, type NamedAdult, type Squad } from '@academy/contract/directory';
import { childName } from '@academy/contract/people';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Medallion, Pill } from '@/components/Badges';
import { Card, RowCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Words } from '@/components/Words';
import { useMembershipText } from '@/membership/text';
import { useMe } from '@/session/useMe';
import { useCommonText } from '@/text/common';
import { dotted } from '@/text/dotted';
import { usePeopleText } from './text';

const STATUS_TONES = { invited: 'caution', active: 'good', suspended: 'bad' } as const;

const namesOf = (adults: NamedAdult[]): string => adults.map((adult) => adult.displayName).join(', ');

export function StatusPill({ account: { status, invitedAt } }: { account: Account }): ReactElement {
  const t = usePeopleText();
  if (status === 'invited' && !invitedAt) return <Pill label={t('notInvited')} />;
  return <Pill label={t(status)} tone={STATUS_TONES[status]} />;
}

export function AccountRow({ account }: { account: Account }): ReactElement {
  const common = useCommonText();
  const membership = useMembershipText();
  const standing = dotted(
    common(account.role),
    account.children.map(childName).join(', '),
    !!account.invitedAt && !account.lastSignInAt && membership('never_signed_in'),
  );
  return (
    <Card testID="account-row" onPress={() => router.push(`/people/adult?id=${account.id}`)}>
      <Row gap="md">
        <Medallion name={account.displayName} tone={account.role === 'parent' ? 'neutral' : 'action'} />
        <Column gap="xs" grow>
          <Row wrap>
            <Words kind="strong">{account.displayName}</Words>
            {account.status !== 'active' && <StatusPill account={account} />}
          </Row>
          <Words kind="small">{`${standing}\n${account.email}`}</Words>
        </Column>
        <Icon name="chevron-right" />
      </Row>
    </Card>
  );
}

export function ChildRow({ child }: { child: Child }): ReactElement {
  const t = usePeopleText();
  const squad = useMe().squads.find(({ id }) => id === child.squadId);
  return (
    <RowCard
      testID="child-row"
      title={distinctChildName(child)}
      detail={dotted(squad?.name, namesOf(child.guardians))}
      leading={<Medallion name={childName(child)} tone="good" />}
      trailing={child.guardians.length === 0 && <Pill label={t('noGuardian')} tone="caution" />}
      onPress={() => router.push(`/people/child?id=${child.id}`)}
    />
  );
}

export function SquadRow({ squad }: { squad: Squad }): ReactElement {
  const t = usePeopleText();
  const details = [
    squad.ageGroup !== squad.name && squad.ageGroup,
    t('players', { count: squad.playerCount }),
    namesOf(squad.coaches),
  ];
  return (
    <RowCard
      testID="squad-row"
      title={squad.name}
      detail={dotted(...details)}
      leading={<Medallion icon="flag" />}
      trailing={squad.coaches.length === 0 && <Pill label={t('noCoach')} tone="caution" />}
      onPress={() => router.push(`/people/squad?id=${squad.id}`)}
    />
  );
}
