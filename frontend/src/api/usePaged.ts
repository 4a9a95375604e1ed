import type { Paged } from '@academy/contract/http';
import type { Topic } from '@academy/contract/pushes';
import { useInfiniteQuery, useQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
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

/** A list route, cached under `[topic, 'list', url, params]`. */
export function usePaged<Item>(topic: Topic, url: string, params: object = {}, enabled = true): PagedQuery<Item> {
  const { data, error, dataUpdatedAt, hasNextPage, fetchNextPage, isFetching, refetch } = useInfiniteQuery({
    queryKey: [topic, 'list', url, params],
    queryFn: ({ pageParam }) => api.get<Paged<Item>>(url, { ...params, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems,
    enabled,
  });
  return {
    data,
    error,
    dataUpdatedAt,
    refetch,
    hasMore: hasNextPage,
    loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
  };
}

/** Any other GET, cached under `[topic, 'one', url]`. A null address waits. */
export function useRecord<Data>(topic: Topic, url: string | null): UseQueryResult<Data> {
  return useQuery({ queryKey: [topic, 'one', url], queryFn: () => api.get<Data>(url ?? ''), enabled: url !== null });
}
