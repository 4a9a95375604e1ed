import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import Constants from 'expo-constants';
import { ActivityAction, ResultCode, startActivityAsync, type IntentLauncherParams } from 'expo-intent-launcher';
import { getPermissionsAsync } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { readChannel } from './notificationChannels';
import type { RingSettings } from './notificationTypes';
import { ringAt } from './reminderNotification';

const ANDROID_12 = 31;

const packageName = (): string => Constants.expoConfig?.android?.package ?? '';

/** Ends when the user comes back, with whether the page reported success. */
async function openAndroidPage(action: ActivityAction, params?: IntentLauncherParams): Promise<boolean> {
  try {
    return (await startActivityAsync(action, params)).resultCode === ResultCode.Success;
  } catch {
    // Some makers leave a page out. The app's own page leads to the same switches.
    await Linking.openSettings();
    return false;
  }
}

export const ringSettings: RingSettings = {
  asksForExactAlarms: () => Platform.OS === 'android' && Platform.Version >= ANDROID_12,
  async read() {
    const [{ ios }, channel] = await Promise.all([getPermissionsAsync(), readChannel('reminders')]);
    const batteryLimited = Platform.OS === 'android' ? await isBatteryOptimizationEnabledAsync() : null;
    return { sound: ios?.allowsSound === false ? 'silent' : channel, batteryLimited };
  },
  async openSound() {
    if (Platform.OS !== 'android') return Linking.openSettings();
    await openAndroidPage(ActivityAction.CHANNEL_NOTIFICATION_SETTINGS, {
      extra: { 'android.provider.extra.APP_PACKAGE': packageName(), 'android.provider.extra.CHANNEL_ID': 'reminders' },
    });
  },
  openExactAlarms: () =>
    openAndroidPage(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data: `package:${packageName()}` }),
  // Asking for the exemption directly needs a permission that Play reserves for other kinds of app.
  openBattery: async () => void (await openAndroidPage(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS)),
  async ringTest(inMs, { title, body, path }) {
    await ringAt('test-reminder', new Date(Date.now() + inMs), { title, body, data: { path } });
  },
};
