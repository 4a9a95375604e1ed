import { answersCloseAt } from '@academy/contract/events';
import { planReminders, type PlannedReminder, type ReminderSources } from '@academy/contract/reminderPlan';
import { wordReminder } from '@academy/contract/reminderWording';
import { HOUR_MS, type ClubZone } from '@academy/contract/time';
import type { ReminderNotice, ReminderScheduler, ScheduledReminder } from '../device/notificationTypes';

/** iOS keeps 64 pending notifications and is not clear about which it drops. */
export const MAX_HELD_REMINDERS = 60;
/** Someone who is running late still wants the venue. */
const SHOWN_AFTER_START_MS = HOUR_MS;

export interface ReconcilerParts {
  scheduler: ReminderScheduler;
  now(): number;
  /** For Android, which still lists a reminder after a force-stop has removed its alarm. */
  rearmOnStart: boolean;
  onError(error: unknown): void;
}

interface Reconciler {
  /** Makes the device hold and show what the sources call for, changing only what differs. */
  sync(sources: ReminderSources, zone: ClubZone): Promise<void>;
  /** Makes the next sync set every alarm again. */
  rearm(): void;
  /** Abandons every sync that was asked for, and removes every reminder. */
  clear(): Promise<void>;
}

function noticeOf(reminder: PlannedReminder, zone: ClubZone): ReminderNotice {
  const { title, body, path } = wordReminder(reminder, zone);
  const asksAnswer = reminder.kind !== 'booking' && reminder.fireAt < answersCloseAt(reminder);
  return { title, body, path, startAt: reminder.startAt, asksAnswer };
}

function saysTheSame(one: ReminderNotice, other: ReminderNotice): boolean {
  return one.title === other.title && one.body === other.body && one.startAt === other.startAt;
}

/** Whether it is this reminder in all but the kit note, which has a line of its own. */
function hasSameHeadline(held: ScheduledReminder, reminder: PlannedReminder, zone: ClubZone): boolean {
  if (held.localNotificationId !== reminder.id || held.fireAt !== reminder.fireAt) return false;
  const bare = noticeOf({ ...reminder, notes: '' }, zone);
  return saysTheSame(bare, { ...held.notice, body: bare.body && held.notice.body.split('\n')[0]! });
}

/** Answers whether a planned reminder is among these in its current form. */
export function matcherFor(held: ScheduledReminder[], zone: ClubZone): (reminder: PlannedReminder) => boolean {
  const byId = new Map(held.map((reminder) => [reminder.localNotificationId, reminder]));
  return (reminder) => {
    const match = byId.get(reminder.id);
    if (match?.fireAt !== reminder.fireAt) return false;
    const notice = noticeOf(reminder, zone);
    return saysTheSame(match.notice, notice) && match.notice.asksAnswer === notice.asksAnswer;
  };
}

export function createReconciler({ scheduler, now, rearmOnStart, onError }: ReconcilerParts): Reconciler {
  const isAhead = (time: string): boolean => Date.parse(time) > now();
  let queue = Promise.resolve();
  let newestRequest = 0;
  let mustRearm = rearmOnStart;

  function enqueue(work: () => Promise<void>): Promise<void> {
    queue = queue.then(work).catch(onError);
    return queue;
  }

  async function matchPending(plan: PlannedReminder[], zone: ClubZone, isStale: () => boolean): Promise<void> {
    const held = await scheduler.list();
    const isHeld = matcherFor(held, zone);
    // Some phones ring late, and an overdue one cannot be set again. It stays while its time and venue are right.
    const isOverdue = (reminder: PlannedReminder): boolean =>
      !isAhead(reminder.fireAt) &&
      isAhead(reminder.startAt) &&
      held.some((one) => hasSameHeadline(one, reminder, zone));
    const wanted = plan
      .filter((reminder) => isAhead(reminder.fireAt) || isOverdue(reminder))
      .slice(0, MAX_HELD_REMINDERS);

    // Cancelling comes first, so the limit is never passed and a reminder that fails to move does not ring wrongly.
    const unchanged = new Set(wanted.filter((one) => isHeld(one) || isOverdue(one)).map((one) => one.id));
    for (const { localNotificationId: id } of held) {
      if (!unchanged.has(id)) await scheduler.cancel(id).catch(onError);
    }
    if (!(await scheduler.isAllowed())) return;
    for (const reminder of wanted) {
      if (isStale()) return;
      if (!isAhead(reminder.fireAt) || (unchanged.has(reminder.id) && !mustRearm)) continue;
      const { eventId, childId, fireAt } = reminder;
      await scheduler.schedule(eventId, childId, fireAt, noticeOf(reminder, zone)).catch(onError);
    }
    mustRearm = false;
  }

  async function dismissWrong(plan: PlannedReminder[], sources: ReminderSources, zone: ClubZone): Promise<void> {
    for (const { localNotificationId: id, eventId, childId, fireAt, notice } of await scheduler.listShown()) {
      const planned = plan.find((reminder) => reminder.id === id);
      const isListed = sources.attendances.some((one) => one.eventId === eventId && one.childId === childId);
      // The sources leave out an event once it has started, which does not make its reminder wrong.
      const isRight = planned
        ? saysTheSame(notice, noticeOf({ ...planned, fireAt }, zone))
        : !isListed && !isAhead(notice.startAt);
      const isOver = now() > Date.parse(notice.startAt) + SHOWN_AFTER_START_MS;
      if (!isRight || isOver) await scheduler.dismiss(id).catch(onError);
    }
  }

  return {
    async sync(sources, zone) {
      const request = ++newestRequest;
      const isStale = (): boolean => request !== newestRequest;
      await enqueue(async () => {
        if (isStale()) return;
        const plan = planReminders(sources, -Infinity);
        await matchPending(plan, zone, isStale);
        await dismissWrong(plan, sources, zone);
      });
      // If a newer request took over, its result is the one to wait for.
      await queue;
    },
    rearm() {
      // In turn, or a sync under way would take it as done.
      void enqueue(async () => void (mustRearm = true));
    },
    clear() {
      newestRequest++;
      return enqueue(async () => {
        for (const held of await scheduler.list()) await scheduler.cancel(held.localNotificationId).catch(onError);
        for (const shown of await scheduler.listShown()) await scheduler.dismiss(shown.localNotificationId);
      });
    },
  };
}
