import type { Instant } from '@academy/contract/fields';

/** What a notification or banner says, and the screen that tapping it opens. */
export interface Notice {
  title: string;
  body: string;
  path: string | null;
}

export interface ScheduledReminder {
  eventId: string;
  childId: string;
  localNotificationId: string;
  fireAt: Instant;
  notice: Notice;
}

export interface ReminderScheduler {
  /** False while the device would show nothing that is scheduled. */
  isAllowed(): Promise<boolean>;
  /** Replaces any reminder for the same event and child, and answers with its id. */
  schedule(eventId: string, childId: string, fireAt: Instant, notice: Notice): Promise<string>;
  cancel(id: string): Promise<void>;
  list(): Promise<ScheduledReminder[]>;
}

export interface Notices {
  /** Tells the user now: through the system when the app is out of sight, and otherwise through `onInApp`. */
  show(id: string, notice: Notice): Promise<void>;
  dismissAll(): Promise<void>;
  onInApp(handler: (notice: Notice) => void): () => void;
  /** Hears a tap on a system notification, the one that launched the app included. */
  onOpen(handler: (path: string) => void): () => void;
}

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface NotificationPermission {
  read(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
  /** Does nothing in a browser, where a page cannot open its own settings. */
  openSettings(): Promise<void>;
}
