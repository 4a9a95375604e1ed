import { DAY_MS } from '@academy/contract/time';
import { onTopicRefreshed, queryClient, refreshTopics } from '@/api/cache';
import { OFFLINE_CACHE_KEY } from '@/api/offlineCache';
import { storage } from '@/device/storage';
import { deleteTemporaryFiles } from '@/device/temporaryFiles';
import { dropDraftsAbout } from '@/feedback/keptDrafts';
import { dropUnsentAbout } from '@/messages/unsent';
import { LAST_CONTACT_KEY, onWipe, useSession, wipeClubData } from '@/session/store';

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

onWipe(deleteTemporaryFiles);

// A background launch has no cache in memory to refresh, and uses up the push. What staff have saved is about other
// people's children, so it goes. An open app saves again at once.
onTopicRefreshed((topic) => {
  if (topic === 'access' && useSession.getState().me?.role !== 'parent') storage.removeItem(OFFLINE_CACHE_KEY);
});

useSession.subscribe(({ me }, { me: before }) => {
  if (!me || me.id !== before?.id) return;
  if (me.role !== before.role) storage.removeItem(OFFLINE_CACHE_KEY);
  const unlinked = before.children.map(({ id }) => id).filter((id) => !me.children.some((child) => child.id === id));
  if (unlinked.length === 0) return;
  dropDraftsAbout(unlinked);
  dropUnsentAbout(unlinked);
  dropCache();
});
