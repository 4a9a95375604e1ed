import { notices } from './notices';
import type { RingSettings } from './notificationTypes';

/** A page can neither read nor open a browser's settings. */
export const ringSettings: RingSettings = {
  asksForExactAlarms: () => false,
  read: async () => ({ sound: null, batteryLimited: null }),
  openSound: () => Promise.resolve(),
  openExactAlarms: async () => false,
  openBattery: () => Promise.resolve(),
  ringTest: async (inMs, notice) => void setTimeout(() => void notices.show('test-reminder', notice), inMs),
};
