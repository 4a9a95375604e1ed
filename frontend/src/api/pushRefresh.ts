import type { Topic } from '@academy/contract/pushes';
import { MINUTE_MS } from '@academy/contract/time';
import type { InfiniteData, Query } from '@tanstack/react-query';
import { onSignOut } from '@/session/store';
import { queryClient, queriesOf, refreshTopics, tellTopicListeners } from './cache';

/** A club-wide push reaches every device at once, so each waits a random part of this before it asks. */
const SPREAD_MS = 600;
const READING_MS = 5 * MINUTE_MS;

const lastPagedAt = new WeakMap<Query, number>();
queryClient.getQueryCache().subscribe((event) => {
  if (event.type === 'updated' && event.action.type === 'fetch' && event.action.meta?.fetchMore)
    lastPagedAt.set(event.query as Query, Date.now());
});

/** A list is refetched page by page. Only one that the user is reading down keeps its later pages. */
function cutToFirstPage(query: Query): void {
  const list = query.state.data as Partial<InfiniteData<unknown>> | undefined;
  if (!list?.pages || list.pages.length < 2 || Date.now() - (lastPagedAt.get(query) ?? 0) < READING_MS) return;
  query.setState({ data: { pages: list.pages.slice(0, 1), pageParams: list.pageParams?.slice(0, 1) } });
}

const waiting = new Set<Topic>();
let timer: ReturnType<typeof setTimeout> | undefined;

function stopWaiting(): void {
  clearTimeout(timer);
  timer = undefined;
  waiting.clear();
}

function refetchWaiting(): void {
  const filter = queriesOf([...waiting]);
  stopWaiting();
  for (const query of queryClient.getQueryCache().findAll({ ...filter, type: 'active' })) cutToFirstPage(query);
  void queryClient.invalidateQueries(filter);
}

/** `refreshTopics` for pushes: those that come close together share one refetch. A change of access never waits. */
export function refreshAfterPush(...topics: Topic[]): void {
  if (topics.includes('access')) return void refreshTopics(...topics);
  tellTopicListeners(topics);
  for (const topic of topics) waiting.add(topic);
  timer ??= setTimeout(refetchWaiting, Math.random() * SPREAD_MS);
}

onSignOut(stopWaiting);
