import * as SecureStore from 'expo-secure-store';

// The default access throws while the phone is locked, which is when background syncs run.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A read that fails throws: it must never pass for "nothing stored". */
export const secrets = {
  get: (key: string): string | null => SecureStore.getItem(key, OPTIONS) || null,
  set: (key: string, value: string): void => SecureStore.setItem(key, value, OPTIONS),
};
