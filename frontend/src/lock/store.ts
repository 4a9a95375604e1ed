import { create } from 'zustand';
import { biometrics } from '@/device/biometrics';
import { storage } from '@/device/storage';
import { LOCK_KEY, useSession } from '@/session/store';
import { lockText } from './text';

/** The setting outlasts a sign-in that expires, but must not cover the sign-in screen. */
const isEnabled = (): boolean => useSession.getState().me !== null && storage.getItem(LOCK_KEY) !== null;

export const useLock = create(() => {
  const enabled = isEnabled();
  return { enabled, locked: enabled };
});

useSession.subscribe(({ me }, before) => {
  if (me?.id !== before.me?.id) useLock.setState({ enabled: isEnabled(), locked: false });
});

let asking = false;

async function confirmOwner(): Promise<boolean> {
  if (asking) return false;
  asking = true;
  const confirmed = await biometrics.confirm(lockText('prompt')).catch(() => false);
  asking = false;
  return confirmed;
}

export function lock(): void {
  // Android's passcode screen sends the app to the background.
  if (!asking) useLock.setState(({ enabled }) => ({ locked: enabled }));
}

export async function unlock(): Promise<void> {
  if (useLock.getState().locked && (await confirmOwner())) useLock.setState({ locked: false });
}

export async function setLockEnabled(enabled: boolean): Promise<void> {
  if (!(await confirmOwner())) return;
  if (enabled) storage.setItem(LOCK_KEY, 'on');
  else storage.removeItem(LOCK_KEY);
  useLock.setState({ enabled });
}
