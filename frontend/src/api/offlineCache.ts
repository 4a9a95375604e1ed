import { DAY_MS } from '@academy/contract/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { BUILD } from '@/device/build';
import { storage } from '@/device/storage';
import { useSession } from '@/session/store';
import { refusalOf } from './failures';

export const OFFLINE_CACHE_KEY = 'REACT_QUERY_OFFLINE_CACHE';
const KEPT_TOPICS: unknown[] = ['feed', 'events', 'bookings', 'feedback'];

export function offlineCacheOf(userId: string): Omit<PersistQueryClientOptions, 'queryClient'> {
  const setItem = (key: string, value: string): void => {
    // A throttled save can come due after its user has signed out.
    if (useSession.getState().me?.id === userId) storage.setItem(key, value);
  };
  return {
    persister: createAsyncStoragePersister({
      key: OFFLINE_CACHE_KEY,
      storage: { ...storage, setItem },
      throttleTime: 250,
    }),
    // Another build's answers may lack fields that this build's screens read.
    buster: `${userId} ${BUILD}`,
    maxAge: 30 * DAY_MS,
    // By default a failed refetch would drop the last good copy, just when it is needed.
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        KEPT_TOPICS.includes(queryKey[0]) && state.data !== undefined && !refusalOf(state.error),
    },
  };
}
