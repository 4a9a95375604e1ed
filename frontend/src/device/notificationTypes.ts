import type { RsvpChoice } from '@academy/contract/events';
import type { Instant } from '@academy/contract/fields';
import type { Topic } from '@academy/contract/pushes';

/** What a notification or banner says, and the screen that tapping it opens. */
export interface Notice {
  title: string;
  body: string;
  path: string | null;
  /** Only a push has one. */
  topic?: Topic;
}

/** Showing such an alert stops its email, so it must not be lost. */
export function isAboutSession({ topic }: Notice): boolean {
  return topic === 'events' || topic === 'bookings';
}

export interface ReminderNotice extends Notice {
  /** When its event starts. */
  startAt: Instant;
  /** Whether it carries the Going and Not going buttons. */
  asksAnswer: boolean;
}

export interface ScheduledReminder {
  eventId: string;
  childId: string;
  localNotificationId: string;
  fireAt: Instant;
  notice: ReminderNotice;
}

export interface ReminderScheduler {
  /** False while the device would show nothing that is scheduled. */
  isAllowed(): Promise<boolean>;
  /** Replaces any reminder for the same event and child, and answers with its id. */
  schedule(eventId: string, childId: string, fireAt: Instant, notice: ReminderNotice): Promise<string>;
  cancel(id: string): Promise<void>;
  list(): Promise<ScheduledReminder[]>;
  /** Those that have rung and are still on display. */
  listShown(): Promise<ScheduledReminder[]>;
  dismiss(id: string): Promise<void>;
}

/** A tap on a notification, or on its Going or Not going button. */
export interface Opening {
  path: string;
  choice?: RsvpChoice;
}

export interface Notices {
  /** Tells the user now: through the system when the app is out of sight, and otherwise through `onInApp`. */
  show(id: string, notice: Notice): Promise<void>;
  /** False while an alert that is shown now would go unseen. */
  canAlert(): Promise<boolean>;
  dismiss(id: string): Promise<void>;
  dismissAll(): Promise<void>;
  onInApp(handler: (notice: Notice) => void): () => void;
  /** Hears a tap on a system notification, the one that launched the app included. */
  onOpen(handler: (opening: Opening) => void): () => void;
}

/** `undetermined` means that the system would still show its prompt. */
export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface NotificationPermission {
  read(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
  /** Does nothing in a browser, where a page cannot open its own settings. */
  openSettings(): Promise<void>;
}

/** Null where the platform has no such setting, or does not tell it. */
export interface RingReadings {
  sound: 'loud' | 'silent' | 'blocked' | null;
  batteryLimited: boolean | null;
}

/** The system's settings, beyond the permission, that decide whether and when a reminder rings. */
export interface RingSettings {
  asksForExactAlarms(): boolean;
  read(): Promise<RingReadings>;
  openSound(): Promise<void>;
  /** Answers, once the user is back, whether Android said that they are allowed. */
  openExactAlarms(): Promise<boolean>;
  openBattery(): Promise<void>;
  /** Rings by the same route as a real reminder. */
  ringTest(inMs: number, notice: Notice): Promise<void>;
}
