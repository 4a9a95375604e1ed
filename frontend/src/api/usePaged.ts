import type { Paged } from '@academy/contract/http';
import type { Topic } from '@academy/contract/pushes';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from './client';

export interface PagedQuery<Item> {
  data: Item[] | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  hasMore: boolean;
  loadMore(): void;
  refetch(): Promise<unknown>;
}

const allItems = <Item>({ pages }: InfiniteData<Paged<Item>>): Item[] => pages.flatMap((page) => page.items);

export function asPaged<Item>(query: UseInfiniteQueryResult, data: Item[] | undefined): PagedQuery<Item> {
  const { hasNextPage, fetchNextPage, isFetching } = query;
  const loadMore = (): void => void (hasNextPage && !isFetching && fetchNextPage());
  return { ...asOnePage(query, data), hasMore: hasNextPage, loadMore };
}

/** For a list that comes whole. */
export function asOnePage<Item>(
  { error, dataUpdatedAt, refetch }: Pick<PagedQuery<Item>, 'error' | 'dataUpdatedAt' | 'refetch'>,
  data: Item[] | undefined,
): PagedQuery<Item> {
  return { data, error, dataUpdatedAt, refetch, hasMore: false, loadMore: () => undefined };
}

/** A list route, cached under `[topic, 'list', url, params]`. */
export function usePaged<Item>(topic: Topic, url: string, params: object = {}, enabled = true): PagedQuery<Item> {
  const query = useInfiniteQuery({
    queryKey: [topic, 'list', url, params],
    queryFn: ({ pageParam }) => api.get<Paged<Item>>(url, { ...params, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems,
    enabled,
  });
  return asPaged(query, query.data);
}

/** Any other GET, cached under `[topic, 'one', url]`. A null address waits. */
export function useRecord<Data>(topic: Topic, url: string | null): UseQueryResult<Data> {
  return useQuery({ queryKey: [topic, 'one', url], queryFn: () => api.get<Data>(url ?? ''), enabled: url !== null });
}
