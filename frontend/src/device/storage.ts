import { getRandomBytes } from 'expo-crypto';
import { createMMKV, type MMKV } from 'react-native-mmkv';
import { secrets } from './secrets';

const KEY_LENGTH = 32;
let opened: MMKV | undefined;

function open(): MMKV {
  if (opened) return opened;
  let encryptionKey = secrets.get('storage-key');
  if (!encryptionKey) {
    encryptionKey = btoa(String.fromCharCode(...getRandomBytes(KEY_LENGTH))).slice(0, KEY_LENGTH);
    secrets.set('storage-key', encryptionKey);
  }
  opened = createMMKV({ id: 'club', encryptionKey, encryptionType: 'AES-256' });
  return opened;
}

/** What the device keeps for the signed-in user. Signing out clears all of it. */
export const storage = {
  getItem: (key: string): string | null => open().getString(key) ?? null,
  setItem: (key: string, value: string): void => open().set(key, value),
  removeItem: (key: string): void => void open().remove(key),
  clear(except: string[] = []): void {
    const kept = except.map((key) => [key, open().getString(key)] as const);
    open().clearAll();
    for (const [key, value] of kept) if (value !== undefined) open().set(key, value);
  },
};
