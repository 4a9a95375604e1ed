import { storage } from '@/device/storage';
import { useSession } from '@/session/store';

const STORAGE_KEY = 'background-run';

/** iOS always says that background work is available, so only a real run shows that it is. */
export function recordBackgroundRun(): void {
  if (useSession.getState().me) storage.setItem(STORAGE_KEY, String(Date.now()));
}

export function lastBackgroundRun(): number | null {
  return Number(storage.getItem(STORAGE_KEY)) || null;
}
