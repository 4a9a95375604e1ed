import { create } from 'zustand';
import { storage } from '@/device/storage';
import { onSignOut } from './store';

/** `leadsTo` is the screen that a link asked for before the sign-in. */
export const useFirstRun = create(() => ({ done: storage.getItem('first-run') !== null, leadsTo: '/' }));

onSignOut(() => useFirstRun.setState({ done: false, leadsTo: '/' }));

/** Not `//`, which would name another site, nor the address that starts a development build. */
export const CLUB_PATH = /^\/(?!sign-in|welcome|setup|expo-)[a-z]/;

/** A phone's links all pass through here. One that comes before the sign-in is followed after it. */
export function keepLinkForLater({ path: link, initial }: { path: string; initial: boolean }): string {
  const path = link.replace(/^academy:\/*/, '/');
  if (useFirstRun.getState().done || !CLUB_PATH.test(path)) return link;
  useFirstRun.setState({ leadsTo: path });
  // The router ignores an empty link, so an open sign-in stays as it is.
  return initial ? link : '';
}

export function finishFirstRun(): void {
  storage.setItem('first-run', 'done');
  useFirstRun.setState({ done: true });
}
