import type { Topic } from '@academy/contract/pushes';
import { focusManager, onlineManager, QueryClient, type QueryFilters } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createListeners } from '@/device/listeners';
import { onSignOut } from '@/session/store';
import { useReachability } from './reachability';

export type CacheKey = readonly [Topic, ...unknown[]];

export const queryClient = new QueryClient({
  defaultOptions: {
    // Offline, a request fails at once and says so, where by default it would wait unseen.
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
    mutations: { networkMode: 'always' },
  },
});

const listeners = createListeners<Topic>();

/** Hears of every refresh, whether a write or a push caused it. Answers with the way to stop. */
export const onTopicRefreshed = listeners.add;

export function tellTopicListeners(topics: Topic[]): void {
  for (const topic of topics) listeners.tell(topic);
}

export function queriesOf(topics: Topic[]): QueryFilters {
  return { predicate: ({ queryKey }) => topics.includes(queryKey[0] as Topic) };
}

/** Refetches what is on screen for these topics. After a change of `access`, what is off screen is dropped too. */
export async function refreshTopics(...topics: Topic[]): Promise<void> {
  tellTopicListeners(topics);
  if (topics.includes('access')) {
    queryClient.removeQueries({ type: 'inactive' });
    return queryClient.invalidateQueries();
  }
  return queryClient.invalidateQueries(queriesOf(topics));
}

onSignOut(() => queryClient.clear());
AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
onlineManager.setOnline(useReachability.getState().connected);
useReachability.subscribe(({ connected }) => onlineManager.setOnline(connected));
