import { planReminders } from '@academy/contract/reminderPlan';
import { useMemo, type ReactElement } from 'react';
import { asOnePage } from '@/api/usePaged';
import { Page } from '@/components/Page';
import { PagedList } from '@/components/PagedList';
import { useNow } from '@/components/useNow';
import { Words } from '@/components/Words';
import { PhoneCheck } from '@/reminders/PhoneCheck';
import { matcherFor, MAX_HELD_REMINDERS } from '@/reminders/reconciler';
import { ReminderCard, type ComingReminder } from '@/reminders/ReminderCard';
import { syncReminders, useReminderSync } from '@/reminders/sync';
import { useReminderText } from '@/reminders/text';
import { useMe } from '@/session/useMe';
import { ReminderChoices } from './Preferences';

function useComingReminders(): ComingReminder[] | undefined {
  const { zone } = useMe().club;
  const { sources, held, allowed, syncedAt } = useReminderSync();
  const now = Math.max(useNow(), syncedAt);
  return useMemo(() => {
    if (!sources) return undefined;
    const isHeld = matcherFor(allowed ? held : [], zone);
    const isFull = allowed && held.length >= MAX_HELD_REMINDERS;
    const otherwise = isFull ? 'later' : 'missing';
    return planReminders(sources, now).map((one) => ({ ...one, standing: isHeld(one) ? 'held' : otherwise }));
  }, [sources, held, allowed, zone, now]);
}

export function RemindersScreen(): ReactElement {
  const t = useReminderText();
  const { remindersEnabled } = useMe();
  const { allowed, error, fetchedAt } = useReminderSync();
  const coming = useComingReminders();
  const hasGaps = allowed && !!coming?.some((reminder) => reminder.standing === 'missing');
  const query = asOnePage({ error, dataUpdatedAt: fetchedAt, refetch: syncReminders }, coming);
  return (
    <Page title={t('title')} overline={t('overline')} scroll={false}>
      <PagedList
        testID="reminder-list"
        query={query}
        header={
          <>
            {remindersEnabled && <PhoneCheck hasGaps={hasGaps} />}
            <ReminderChoices />
            {remindersEnabled && <Words kind="heading">{t('comingUp')}</Words>}
          </>
        }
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
