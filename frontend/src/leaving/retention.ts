import { DAY_MS } from '@academy/contract/time';
import { queryClient, refreshTopics } from '@/api/cache';
import { OFFLINE_CACHE_KEY } from '@/api/offlineCache';
import { storage } from '@/device/storage';
import { dropDraftsAbout } from '@/feedback/keptDrafts';
import { dropUnsentAbout } from '@/messages/unsent';
import { LAST_CONTACT_KEY, useSession, wipeClubData } from '@/session/store';

const LONGEST_SILENCE_MS = 30 * DAY_MS;

// Lists mix children, so all of the cache goes. A refetch alone would keep the old answer if it failed.
function dropCache(): void {
  storage.removeItem(OFFLINE_CACHE_KEY);
  void queryClient.resetQueries();
  void refreshTopics('access');
}

/** The sign-in itself stays: the server decides when that ends. */
export function wipeIfOutOfTouch(): void {
  const lastContact = storage.getItem(LAST_CONTACT_KEY);
  if (lastContact === null || Date.now() - Number(lastContact) < LONGEST_SILENCE_MS) return;
  wipeClubData();
  dropCache();
}

useSession.subscribe(({ me }, { me: before }) => {
  if (!me || me.id !== before?.id) return;
  const unlinked = before.children.map(({ id }) => id).filter((id) => !me.children.some((child) => child.id === id));
  if (unlinked.length === 0) return;
  dropDraftsAbout(unlinked);
  dropUnsentAbout(unlinked);
  dropCache();
});
