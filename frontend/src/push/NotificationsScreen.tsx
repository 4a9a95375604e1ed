import type { Push, Topic } from '@academy/contract/pushes';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePaged } from '@/api/usePaged';
import { Medallion, Pill } from '@/components/Badges';
import { RowCard } from '@/components/Card';
import type { Glyph } from '@/components/Icon';
import { Page } from '@/components/Page';
import { PagedList } from '@/components/PagedList';
import { Column } from '@/components/Stack';
import { Words } from '@/components/Words';
import { useClubTime } from '@/session/useClubTime';
import { openPath } from './openPath';
import { ALERTS_KEY } from './receive';
import { usePushText } from './text';

const ICONS: Record<Topic, Glyph> = {
  feed: 'home',
  events: 'calendar',
  bookings: 'bookmark',
  feedback: 'award',
  messages: 'message-circle',
  moderation: 'shield',
  people: 'users',
  access: 'users',
};

export function NotificationsScreen(): ReactElement {
  const t = usePushText();
  const time = useClubTime();
  const [topic, , url] = ALERTS_KEY;
  const alerts = usePaged<Push>(topic, url, { alertsOnly: true });

  function renderAlert({ title, body, path, createdAt, ...push }: Push, previous: Push | undefined): ReactElement {
    const startsDay = !previous || time.day(previous.createdAt) !== time.day(createdAt);
    return (
      <Column>
        {startsDay && <Words kind="overline">{time.show(createdAt, 'longDay')}</Words>}
        <RowCard
          testID="notification"
          title={title}
          detail={body}
          leading={<Medallion icon={push.sentBy === 'phone' ? 'bell' : ICONS[push.topic]} />}
          trailing={
            <Column gap="xs" style={styles.aside}>
              <Words kind="tag">{time.show(createdAt, 'time')}</Words>
              {push.sentBy === 'email' && <Pill label={t('emailed')} />}
            </Column>
          }
          onPress={path ? () => openPath(path) : undefined}
        />
      </Column>
    );
  }

  return (
    <Page title={t('title')} overline={t('overline')} scroll={false}>
      <PagedList
        testID="notification-list"
        query={alerts}
        renderItem={renderAlert}
        empty={{ icon: 'bell', title: t('none'), hint: t('noneHint') }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  aside: { alignItems: 'flex-end' },
});
