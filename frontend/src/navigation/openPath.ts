import { router } from 'expo-router';
import { DESTINATIONS } from './destinations';

/** Opens the screen that a push or a reminder is about. A tab is gone back to, so the tabs are never stacked twice. */
export function openPath(path: string): void {
  const isTab = DESTINATIONS.some((destination) => destination.tab && destination.path === path.split('?')[0]);
  if (isTab && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
