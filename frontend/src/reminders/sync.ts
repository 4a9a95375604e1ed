import { showClubTime } from '@academy/contract/clubTime';
import type { Topic } from '@academy/contract/pushes';
import type { ReminderSources } from '@academy/contract/reminderPlan';
import type { ClubZone } from '@academy/contract/time';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { onTopicRefreshed } from '@/api/cache';
import { api } from '@/api/client';
import { reportCrash } from '@/device/crashReports';
import type { ScheduledReminder } from '@/device/notificationTypes';
import { reminderScheduler } from '@/device/reminderScheduler';
import { storage } from '@/device/storage';
import { onWipe, useSession } from '@/session/store';
import { createReconciler, type Wording } from './reconciler';
import { describeHeld } from './report';
import { reminderText } from './text';

const STORAGE_KEY = 'reminder-sources';
const SOURCE_TOPICS: Topic[] = ['events', 'bookings', 'people', 'access'];

interface SyncState {
  /** Read back from the device, soonest first. Undefined until there is something to sync from. */
  held: ScheduledReminder[] | undefined;
  allowed: boolean;
  /** Why the last sync had to work from the stored answer. */
  error: Error | null;
  fetchedAt: number;
}

interface StoredAnswer {
  sources: ReminderSources;
  fetchedAt: number;
}

export const useReminderSync = create<SyncState>(() => ({ held: undefined, allowed: true, error: null, fetchedAt: 0 }));

const reconciler = createReconciler({
  scheduler: reminderScheduler,
  now: () => Date.now(),
  rearmOnStart: Platform.OS === 'android',
  onError: reportCrash,
});

// A reminder can be shown late, so it gives the time and never "in 2 hours".
function wordingFor(zone: ClubZone): Wording {
  return ({ eventId, firstName, kind, title, startAt, venueName }) => ({
    title: reminderText('noticeTitle', { child: firstName, event: title }),
    body: reminderText('noticeBody', { time: showClubTime(startAt, zone, 'dayTime'), venue: venueName }),
    path: kind === 'booking' ? '/bookings' : `/events/${eventId}`,
  });
}

async function syncOnce(isCurrent: () => boolean): Promise<void> {
  let error: Error | null = null;
  try {
    const sources = await api.get<ReminderSources>('/reminders/sources');
    if (isCurrent()) storage.setItem(STORAGE_KEY, JSON.stringify({ sources, fetchedAt: Date.now() }));
  } catch (failure) {
    error = failure as Error;
  }
  const { me } = useSession.getState();
  if (!me || !isCurrent()) return;
  const stored = JSON.parse(storage.getItem(STORAGE_KEY) ?? 'null') as StoredAnswer | null;
  if (!stored) return useReminderSync.setState({ error });

  const word = wordingFor(me.club.zone);
  await reconciler.sync(stored.sources, word);
  const [held, allowed] = await Promise.all([reminderScheduler.list(), reminderScheduler.isAllowed()]);
  held.sort((a, b) => a.fireAt.localeCompare(b.fireAt));
  if (!isCurrent()) return;
  useReminderSync.setState({ held, allowed, error, fetchedAt: stored.fetchedAt });

  if (Platform.OS === 'web' || error) return;
  const reminders = allowed ? describeHeld(held, stored.sources, word) : [];
  // Each report is whole, so the next sync makes up for one that is lost.
  await api.put('/reminders/held', { reminders }).catch(() => undefined);
}

let signOuts = 0;
let latest = Promise.resolve();
let isWaiting = false;

/** Brings the device's reminders up to date. Calls made during a sync share the one that follows it. */
export function syncReminders(): Promise<void> {
  if (isWaiting || !useSession.getState().me) return latest;
  const askedAt = signOuts;
  const isCurrent = (): boolean => askedAt === signOuts;
  isWaiting = true;
  latest = latest.then(async () => {
    if (!isCurrent()) return;
    isWaiting = false;
    await syncOnce(isCurrent).catch(reportCrash);
  });
  return latest;
}

onTopicRefreshed((topic) => {
  if (SOURCE_TOPICS.includes(topic)) void syncReminders();
});

onWipe(() => {
  signOuts += 1;
  isWaiting = false;
  latest = reconciler.clear();
  useReminderSync.setState(useReminderSync.getInitialState());
});
