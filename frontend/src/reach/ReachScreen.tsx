import type { ClubReach, FamilyReach, MailHealth } from '@academy/contract/reach';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { asOnePage } from '@/api/usePaged';
import { Medallion } from '@/components/Badges';
import { Tap } from '@/components/Button';
import { Card, RowCard } from '@/components/Card';
import { RowWords } from '@/components/headings';
import { Icon } from '@/components/Icon';
import { Page } from '@/components/Page';
import { PagedList } from '@/components/PagedList';
import { ShareBar } from '@/components/ShareBar';
import { Row } from '@/components/Stack';
import { shownData } from '@/components/states';
import { palette } from '@/components/theme';
import { Words } from '@/components/Words';
import { useClubTime } from '@/session/useClubTime';
import { useMe } from '@/session/useMe';
import { useCommonText } from '@/text/common';
import { dotted } from '@/text/dotted';
import { useReach } from './queries';
import { useReachText } from './text';

const MAIL_LOOKS = {
  working: { icon: 'check', tone: 'good' },
  failing: { icon: 'alert-triangle', tone: 'bad' },
  not_set_up: { icon: 'mail', tone: 'caution' },
} as const;

function MailCard({ mail }: { mail: MailHealth }): ReactElement {
  const t = useReachText();
  const time = useClubTime();

  function explain({ state, problem, failingSince, lastSentAt, waiting }: MailHealth): string {
    if (problem && failingSince) {
      const queue = waiting > 0 ? [t('waiting', { count: waiting })] : [];
      return [t(problem, { time: time.recent(failingSince) }), t('tellHost'), ...queue].join(' ');
    }
    if (state === 'not_set_up') return t('notSetUpHint');
    return lastSentAt ? t('lastSent', { time: time.recent(lastSentAt) }) : t('nothingSent');
  }

  return (
    <RowCard
      testID="mail-health"
      leading={<Medallion {...MAIL_LOOKS[mail.state]} />}
      title={t(mail.state)}
      detail={explain(mail)}
    />
  );
}

function Summary({ reach: { mail, familyCount, unreached } }: { reach: ClubReach }): ReactElement {
  const t = useReachText();
  const informed = familyCount - unreached.length;
  return (
    <>
      <MailCard mail={mail} />
      {familyCount > 0 && (
        <Card testID="club-reach">
          <Words kind="strong">{t('reached', { informed, count: familyCount })}</Words>
          <ShareBar part={informed} whole={familyCount} />
        </Card>
      )}
      {unreached.length > 0 && <Words kind="heading">{t('unreached')}</Words>}
    </>
  );
}

function UnreachedFamily({ family: { children, guardians } }: { family: FamilyReach }): ReactElement {
  const t = useReachText();
  const { squads } = useMe();
  const fixes = guardians.map(({ id, displayName, obstacle }) => ({
    title: displayName,
    detail: obstacle && t(obstacle),
    path: `/people/adult?id=${id}`,
  }));
  if (fixes.length === 0) {
    fixes.push({ title: t('noGuardian'), detail: t('linkGuardian'), path: `/people/child?id=${children[0]?.id}` });
  }
  const names = children.map(({ name, squadId }) => dotted(name, squads.find(({ id }) => id === squadId)?.name));
  return (
    <Card testID="unreached-family">
      <Words kind="label" color={palette.quiet}>
        {names.join(', ')}
      </Words>
      {fixes.map(({ title, detail, path }) => (
        <Tap key={path} testID="fix-reach" onPress={() => router.push(path)}>
          <Row>
            <RowWords title={title} detail={detail} />
            <Icon name="chevron-right" />
          </Row>
        </Tap>
      ))}
    </Card>
  );
}

export function ReachScreen(): ReactElement {
  const t = useReachText();
  const common = useCommonText();
  const query = useReach<ClubReach>('people', '/reach');
  const reach = shownData(query);
  const rows = reach?.unreached.map((family) => ({ id: family.children[0]?.id ?? '', family }));
  return (
    <Page title={t('title')} overline={common('people')} scroll={false}>
      <PagedList
        testID="unreached-list"
        query={asOnePage(query, rows)}
        header={reach && <Summary reach={reach} />}
        renderItem={({ family }) => <UnreachedFamily family={family} />}
        empty={
          reach?.familyCount
            ? { icon: 'check', title: t('allReached'), hint: t('allReachedHint') }
            : { icon: 'users', title: t('noFamilies'), hint: t('noFamiliesHint') }
        }
      />
    </Page>
  );
}
