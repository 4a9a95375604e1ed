import Constants from 'expo-constants';

// Without the club's Firebase files the native module is not linked, and must never load.
const crashlytics = Constants.expoConfig?.extra?.firebase ? import('@react-native-firebase/crashlytics') : null;

/** Keeps an error's kind and stack frames. Its message may quote a child's name or a message. */
export function scrubbed(error: unknown): Error {
  const original = error instanceof Error ? error : new Error();
  const clean = new Error(original.name);
  const frames = (original.stack ?? '')
    .replace(original.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  clean.stack = [original.name, ...frames].join('\n');
  return clean;
}

export function reportCrash(error: unknown): void {
  void crashlytics?.then((sdk) => sdk.recordError(sdk.getCrashlytics(), scrubbed(error)));
}

export function identifyInCrashes(userId: string): void {
  void crashlytics?.then((sdk) => sdk.setUserId(sdk.getCrashlytics(), userId));
}

// Crashlytics puts its own handler in place when it is first used, so ours goes round that one.
void crashlytics?.then((sdk) => {
  sdk.getCrashlytics();
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => report(scrubbed(error), isFatal));
});
