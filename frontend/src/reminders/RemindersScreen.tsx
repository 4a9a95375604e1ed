import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { PagedQuery } from '@/api/usePaged';
import { Pill } from '@/components/Badges';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { PagedList } from '@/components/PagedList';
import { Column, Row } from '@/components/Stack';
import { Words } from '@/components/Words';
import { exactAlarms } from '@/device/exactAlarms';
import type { ScheduledReminder } from '@/device/notificationTypes';
import { openPath } from '@/push/openPath';
import { useClubTime } from '@/session/useClubTime';
import { useMe } from '@/session/useMe';
import { MAX_HELD_REMINDERS } from './reconciler';
import { RemindersOffBanner } from './RemindersOffBanner';
import { syncReminders, useReminderSync } from './sync';
import { useReminderText } from './text';
import { useNow } from './useNow';

function ReminderCard({ reminder: { notice, fireAt } }: { reminder: ScheduledReminder }): ReactElement {
  const t = useReminderText();
  const when = t('comesAt', { time: useClubTime().show(fireAt, 'dayTime') });
  return (
    <Card
      testID="held-reminder"
      aria-label={[notice.title, notice.body, when].join('. ')}
      onPress={() => openPath(notice.path ?? '/schedule')}
    >
      <Column gap="xs">
        <Words kind="strong">{notice.title}</Words>
        <Words kind="small">{notice.body}</Words>
      </Column>
      <Row>
        <Pill icon="bell" tone="action" label={when} />
      </Row>
    </Card>
  );
}

function DeviceAdvice({ isFull }: { isFull: boolean }): ReactElement {
  const t = useReminderText();
  return (
    <>
      <RemindersOffBanner />
      {Platform.OS === 'web' && <Notice message={t('browserLimit')} />}
      {exactAlarms.needAllowing && (
        <Card>
          <Words kind="small">{t('exactAlarms')}</Words>
          <Button
            testID="open-exact-alarms"
            look="secondary"
            label={t('openExactAlarms')}
            onPress={() => void exactAlarms.openSettings()}
          />
        </Card>
      )}
      {isFull && <Notice message={t('capped', { count: MAX_HELD_REMINDERS })} />}
    </>
  );
}

export function RemindersScreen(): ReactElement {
  const t = useReminderText();
  const { remindersEnabled } = useMe();
  const { held, error, fetchedAt } = useReminderSync();
  const now = useNow();
  const query: PagedQuery<ScheduledReminder & { id: string }> = {
    data: held
      ?.filter((reminder) => Date.parse(reminder.fireAt) > now)
      .map((reminder) => ({ ...reminder, id: reminder.localNotificationId })),
    error,
    dataUpdatedAt: fetchedAt,
    hasMore: false,
    loadMore: () => undefined,
    refetch: syncReminders,
  };
  return (
    <Page title={t('title')} overline={t('overline')} scroll={false}>
      <PagedList
        testID="reminder-list"
        query={query}
        header={<DeviceAdvice isFull={held?.length === MAX_HELD_REMINDERS} />}
        renderItem={(reminder) => <ReminderCard reminder={reminder} />}
        empty={
          remindersEnabled
            ? { icon: 'bell', title: t('none'), hint: t('noneHint') }
            : { icon: 'bell-off', title: t('switchedOff'), hint: t('switchedOffHint') }
        }
      />
    </Page>
  );
}
