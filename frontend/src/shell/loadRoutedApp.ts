import type { ComponentType } from 'react';
import { create } from 'zustand';
import { BUILD } from '@/device/build';

const RELOADED_KEY = 'reloaded-from-build';

/** The router and every screen. A browser fetches them apart from the sign-in, which must not wait for them. */
export const useRoutedApp = create<{ wanted: boolean; App: ComponentType | null; failed: boolean }>(() => ({
  wanted: false,
  App: null,
  failed: false,
}));

// This has to stay the only dynamic import: with a second, Expo puts whatever the two share on the sign-in's path.
const fetchRoutedApp = async (): Promise<ComponentType> => (await import('./RoutedApp')).RoutedApp;

/** Gets a head start while the user types. A failure is left for `loadRoutedApp` to meet. */
export function prefetchRoutedApp(): void {
  fetchRoutedApp().catch(() => undefined);
}

/** A tab from before an upgrade asks for a file that has gone. One reload brings the new build. */
function recover(): void {
  if (!navigator.onLine || sessionStorage.getItem(RELOADED_KEY) === BUILD)
    return useRoutedApp.setState({ failed: true });
  sessionStorage.setItem(RELOADED_KEY, BUILD);
  location.reload();
}

export function loadRoutedApp(): void {
  useRoutedApp.setState({ wanted: true });
  fetchRoutedApp().then((App) => useRoutedApp.setState({ App }), recover);
}
