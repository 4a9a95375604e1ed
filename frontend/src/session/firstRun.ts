import { create } from 'zustand';
import { storage } from '@/device/storage';
import { onSignOut } from './store';

/** `leadsTo` is the screen that a link asked for before the sign-in. */
export const useFirstRun = create(() => ({ done: storage.getItem('first-run') !== null, leadsTo: '/' }));

onSignOut(() => useFirstRun.setState({ done: false, leadsTo: '/' }));

export function finishFirstRun(): void {
  storage.setItem('first-run', 'done');
  useFirstRun.setState({ done: true });
}
