import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { reportCrash } from '@/device/crashReports';
import { notificationPermission } from '@/device/notificationPermission';
import type { PermissionState } from '@/device/notificationTypes';
import { useFirstRun } from '@/session/firstRun';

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

export async function askForPermission(): Promise<PermissionState> {
  const state = await notificationPermission.request();
  usePermissionStore.setState({ state });
  return state;
}
