import { planReminders, type PlannedReminder, type ReminderSources } from '@academy/contract/reminderPlan';
import type { Notice, ReminderScheduler, ScheduledReminder } from '../device/notificationTypes';

/** iOS keeps 64 pending notifications and is not clear about which it drops. */
export const MAX_HELD_REMINDERS = 60;

export type Wording = (reminder: PlannedReminder) => Notice;

export interface ReconcilerParts {
  scheduler: ReminderScheduler;
  now(): number;
  /** For Android, which still lists a reminder after a force-stop has removed its alarm. */
  rearmOnStart: boolean;
  onError(error: unknown): void;
}

export interface Reconciler {
  /** Makes the device hold what the sources call for, changing only what differs. */
  sync(sources: ReminderSources, word: Wording): Promise<void>;
  /** Abandons every sync that was asked for, and cancels every reminder. */
  clear(): Promise<void>;
}

export function isSame(held: ScheduledReminder | undefined, reminder: PlannedReminder, notice: Notice): boolean {
  return held?.fireAt === reminder.fireAt && held.notice.title === notice.title && held.notice.body === notice.body;
}

export function createReconciler({ scheduler, now, rearmOnStart, onError }: ReconcilerParts): Reconciler {
  let queue = Promise.resolve();
  let newestRequest = 0;
  let mustRearm = rearmOnStart;

  function enqueue(work: () => Promise<void>): Promise<void> {
    queue = queue.then(work).catch(onError);
    return queue;
  }

  async function apply(sources: ReminderSources, word: Wording, isStale: () => boolean): Promise<void> {
    const held = new Map((await scheduler.list()).map((reminder) => [reminder.localNotificationId, reminder]));
    const isHeld = (reminder: PlannedReminder): boolean => isSame(held.get(reminder.id), reminder, word(reminder));
    const isAhead = (time: string): boolean => Date.parse(time) > now();
    // Some phones ring late, so one that is overdue stays while its event is unchanged and has not started.
    const wanted = planReminders(sources, -Infinity)
      .filter((reminder) => isAhead(reminder.fireAt) || (isAhead(reminder.startAt) && isHeld(reminder)))
      .slice(0, MAX_HELD_REMINDERS);

    // Cancelling comes first, so the limit is never passed and a reminder that fails to move does not ring wrongly.
    const unchanged = new Set(wanted.filter(isHeld).map((reminder) => reminder.id));
    for (const id of held.keys()) {
      if (!unchanged.has(id)) await scheduler.cancel(id).catch(onError);
    }
    if (!(await scheduler.isAllowed())) return;
    for (const reminder of wanted) {
      if (isStale()) return;
      if (!isAhead(reminder.fireAt) || (unchanged.has(reminder.id) && !mustRearm)) continue;
      await scheduler.schedule(reminder.eventId, reminder.childId, reminder.fireAt, word(reminder)).catch(onError);
    }
    mustRearm = false;
  }

  return {
    async sync(sources, word) {
      const request = ++newestRequest;
      const isStale = (): boolean => request !== newestRequest;
      await enqueue(async () => (isStale() ? undefined : apply(sources, word, isStale)));
      // If a newer request took over, its result is the one to wait for.
      await queue;
    },
    clear() {
      newestRequest++;
      return enqueue(async () => {
        for (const held of await scheduler.list()) await scheduler.cancel(held.localNotificationId).catch(onError);
      });
    },
  };
}
