import type { Topic } from '@academy/contract/pushes';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { onTopicRefreshed } from '@/api/cache';
import { api } from '@/api/client';
import { reportCrash } from '@/device/crashReports';
import { notices } from '@/device/notices';
import { reminderScheduler } from '@/device/reminderScheduler';
import { storage } from '@/device/storage';
import { catchUpOnPushes } from '@/push/receive';
import { onWipe, useSession } from '@/session/store';
import { createReminderSync, type SyncParts, type SyncState } from './createSync';

const SOURCE_TOPICS: Topic[] = ['events', 'bookings', 'people', 'access'];

export const useReminderSync = create<SyncState>(() => ({
  sources: null,
  held: [],
  syncedAt: 0,
  allowed: true,
  error: null,
  fetchedAt: 0,
}));

const reminders = createReminderSync({
  platform: Platform.OS as SyncParts['platform'],
  scheduler: reminderScheduler,
  storage,
  // Not `api.put`, which would forget the retry key of the user's own unanswered write.
  api: { get: (url) => api.get(url), put: (url, data) => api.request({ method: 'PUT', url, data }) },
  now: () => Date.now(),
  zone: () => useSession.getState().me?.club.zone ?? null,
  showAlerts: () => catchUpOnPushes().then(notices.canAlert),
  onState: useReminderSync.setState,
  onError: reportCrash,
});

export const syncReminders = reminders.sync;

export function rearmReminders(): Promise<void> {
  reminders.rearm();
  return reminders.sync();
}

onTopicRefreshed((topic) => {
  if (SOURCE_TOPICS.includes(topic)) void syncReminders();
});

onWipe(() => {
  void reminders.clear();
  useReminderSync.setState(useReminderSync.getInitialState());
});
