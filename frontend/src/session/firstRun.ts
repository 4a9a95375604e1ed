import { create } from 'zustand';
import { storage } from '@/device/storage';
import { onSignOut } from './store';

export const useFirstRun = create(() => ({ done: storage.getItem('first-run') !== null }));

onSignOut(() => useFirstRun.setState({ done: false }));

export function finishFirstRun(): void {
  storage.setItem('first-run', 'done');
  useFirstRun.setState({ done: true });
}
