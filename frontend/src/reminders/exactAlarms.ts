import { ringSettings } from '@/device/ringSettings';
import { storage } from '@/device/storage';
import { rearmReminders } from './sync';

const STORAGE_KEY = 'exact-alarms-allowed';

/** Expo cannot read the switch. Android tells its state only as the user comes back from its page. */
export async function allowExactAlarms(): Promise<void> {
  if (await ringSettings.openExactAlarms()) storage.setItem(STORAGE_KEY, String(Date.now()));
  else storage.removeItem(STORAGE_KEY);
  // An alarm that was set without the permission stays inexact.
  void rearmReminders();
}

export function exactAlarmsSeenAllowed(): number | null {
  return Number(storage.getItem(STORAGE_KEY)) || null;
}
