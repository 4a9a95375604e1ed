import type { HeldReminder, MarkedSources } from '@academy/contract/heldReminders';
import { planReminders, type Attendance, type ReminderSources } from '@academy/contract/reminderPlan';
import type { ClubZone } from '@academy/contract/time';
import type { ScheduledReminder } from '../device/notificationTypes';
import { createReconciler, matcherFor, type ReconcilerParts } from './reconciler';

const STORAGE_KEY = 'reminder-sources';

export interface SyncState {
  /** Null until there is something to sync from. */
  sources: ReminderSources | null;
  /** Read back from the device. */
  held: ScheduledReminder[];
  syncedAt: number;
  allowed: boolean;
  /** Why the last sync had to work from the stored answer. */
  error: Error | null;
  fetchedAt: number;
}

export interface SyncParts extends Omit<ReconcilerParts, 'rearmOnStart'> {
  platform: 'ios' | 'android' | 'web';
  storage: { getItem(key: string): string | null; setItem(key: string, value: string): void };
  /** Both reject when the request fails or is refused. */
  api: { get(url: string): Promise<unknown>; put(url: string, body: object): Promise<unknown> };
  /** Null while nobody is signed in. */
  zone(): ClubZone | null;
  /** Shows the alerts that the device has missed, and answers whether the user can see them. */
  showAlerts?(): Promise<boolean>;
  onState?(state: Partial<SyncState>): void;
}

export interface ReminderSync {
  /** Brings the device's reminders up to date. Calls made during a sync share the one that follows it. */
  sync(): Promise<void>;
  /** Makes the next sync set every alarm again. */
  rearm(): void;
  /** Abandons any sync under way and removes every reminder. The caller clears the storage. */
  clear(): Promise<void>;
}

interface StoredAnswer {
  sources: MarkedSources;
  fetchedAt: number;
}

/** The syncs of one sign-in. */
interface Line {
  latest: Promise<void>;
  isWaiting: boolean;
  /** The change up to which alerts have been shown. */
  toldUpTo?: number;
}

function readStored(storage: SyncParts['storage']): StoredAnswer | null {
  const stored = JSON.parse(storage.getItem(STORAGE_KEY) ?? 'null') as StoredAnswer | null;
  if (!stored) return null;
  // Version 1.0 stored neither of these.
  const complete = (one: Attendance): Attendance => ({
    ...one,
    notes: one.notes ?? '',
    rsvpDeadline: one.rsvpDeadline ?? null,
  });
  return { ...stored, sources: { ...stored.sources, attendances: stored.sources.attendances.map(complete) } };
}

/** What the device really lists, at the revision it was worded from. One that failed to update is left out. */
function describeHeld(held: ScheduledReminder[], sources: ReminderSources, zone: ClubZone): HeldReminder[] {
  return planReminders(sources, -Infinity)
    .filter(matcherFor(held, zone))
    .map(({ eventId, childId, revision, fireAt }) => ({ eventId, childId, revision, fireAt }));
}

/** Fetches, plans, reconciles and reports, for one run of the app. */
export function createReminderSync(parts: SyncParts): ReminderSync {
  const { platform, scheduler, storage, api, now, onState, onError } = parts;
  const reconciler = createReconciler({ ...parts, rearmOnStart: platform === 'android' });
  let line: Line = { latest: Promise.resolve(), isWaiting: false };

  async function hasTold(changeMark: number): Promise<boolean> {
    const own = line;
    if (own.toldUpTo === changeMark || !parts.showAlerts) return true;
    const isTold = await parts.showAlerts().catch(() => false);
    if (isTold) own.toldUpTo = changeMark;
    return isTold;
  }

  async function syncOnce(isCurrent: () => boolean): Promise<void> {
    let error: Error | null = null;
    try {
      const sources = await api.get('/reminders/sources');
      if (isCurrent()) storage.setItem(STORAGE_KEY, JSON.stringify({ sources, fetchedAt: now() }));
    } catch (failure) {
      error = failure as Error;
    }
    const zone = parts.zone();
    if (!zone || !isCurrent()) return;
    const stored = readStored(storage);
    if (!stored) return onState?.({ error });

    await reconciler.sync(stored.sources, zone);
    const [held, allowed] = await Promise.all([scheduler.list(), scheduler.isAllowed()]);
    if (!isCurrent()) return;
    onState?.({ ...stored, held, allowed, error, syncedAt: now() });

    if (platform === 'web' || error) return;
    const reminders = allowed ? describeHeld(held, stored.sources, zone) : [];
    // Confirming a change stops its email, so it waits until nothing stale can ring and the user has been alerted.
    const { changeMark } = stored.sources;
    const confirms = allowed && reminders.length === held.length && (await hasTold(changeMark));
    if (!isCurrent()) return;
    // Each report is whole, so the next sync makes up for one that is lost.
    await api.put('/reminders/held', { reminders, ...(confirms && { changeMark }) }).catch(() => undefined);
  }

  return {
    sync() {
      const joined = line;
      if (joined.isWaiting || !parts.zone()) return joined.latest;
      const isCurrent = (): boolean => joined === line;
      joined.isWaiting = true;
      joined.latest = joined.latest.then(async () => {
        joined.isWaiting = false;
        if (isCurrent()) await syncOnce(isCurrent).catch(onError);
      });
      return joined.latest;
    },
    rearm: reconciler.rearm,
    clear() {
      line = { latest: reconciler.clear(), isWaiting: false };
      return line.latest;
    },
  };
}
