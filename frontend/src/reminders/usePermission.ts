import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { create } from 'zustand';
import { toast } from '@/components/toast';
import { reportCrash } from '@/device/crashReports';
import { notificationPermission } from '@/device/notificationPermission';
import type { PermissionState } from '@/device/notificationTypes';
import { useFirstRun } from '@/session/firstRun';
import { reminderText } from './text';

const usePermissionStore = create<{ state: PermissionState | null }>(() => ({ state: null }));

function reread(): void {
  notificationPermission.read().then((state) => usePermissionStore.setState({ state }), reportCrash);
}

/** Null until it is known. It can change in first-run, and in the system's settings while the app is away. */
export function usePermission(): PermissionState | null {
  const welcomed = useFirstRun((firstRun) => firstRun.done);
  useEffect(() => {
    reread();
    const subscription = AppState.addEventListener('change', reread);
    return () => subscription.remove();
  }, [welcomed]);
  return usePermissionStore(({ state }) => state);
}

/** Asks, or leads to where a refusal is undone. */
export async function allowNotifications(): Promise<void> {
  const before = await notificationPermission.read();
  const state = await notificationPermission.request();
  usePermissionStore.setState({ state });
  if (state === 'granted') return;
  if (Platform.OS === 'web') toast(reminderText('allowInBrowser'));
  else if (before === 'denied') await notificationPermission.openSettings();
}
