import { Linking, Platform } from 'react-native';

/** Android may ring up to an hour late until the user allows exact alarms, and Expo cannot tell whether they have. */
export const exactAlarms = {
  needAllowing: Platform.OS === 'android' && Platform.Version >= 31,
  openSettings: (): Promise<void> =>
    Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() => Linking.openSettings()),
};
