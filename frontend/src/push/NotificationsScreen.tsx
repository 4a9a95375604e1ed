import type { Push, Topic } from '@academy/contract/pushes';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePaged } from '@/api/usePaged';
import { Medallion, Pill } from '@/components/Badges';
import { Card } from '@/components/Card';
import { Icon, type Glyph } from '@/components/Icon';
import { Page } from '@/components/Page';
import { PagedList } from '@/components/PagedList';
import { Column, Row } from '@/components/Stack';
import { Words } from '@/components/Words';
import { openPath } from '@/navigation/openPath';
import { useClubTime } from '@/session/useClubTime';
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
        <Card testID="notification" style={styles.card} onPress={path ? () => openPath(path) : undefined}>
          <Medallion icon={push.sentBy === 'phone' ? 'bell' : ICONS[push.topic]} />
          <Column gap="xs" grow>
            <Words kind="strong">{title}</Words>
            {!!body && <Words>{body}</Words>}
            <Row wrap>
              <Words kind="small">{time.show(createdAt, 'time')}</Words>
              {push.sentBy === 'email' && <Pill icon="mail" label={t('emailed')} />}
            </Row>
          </Column>
          {!!path && <Icon name="chevron-right" />}
        </Card>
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
  card: { flexDirection: 'row', alignItems: 'center' },
});
