import type { ClubEvent } from '@academy/contract/events';
import type { Feedback, FeedbackType, Player, PlayerFeedback } from '@academy/contract/feedback';
import { MAX_PAGE_SIZE, type Paged } from '@academy/contract/http';
import { DAY_MS } from '@academy/contract/time';
import { useInfiniteQuery, useQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/api/cache';
import { api } from '@/api/client';
import type { PagedQuery } from '@/api/usePaged';
import { shownData, type Loadable } from '@/components/states';

const PLAYER_PAGES = ['feedback', 'player'] as const;
const LINKABLE_DAYS_BACK = 60;
const LINKABLE_DAYS_AHEAD = 14;

type NotesQuery = PagedQuery<Feedback> & { player: Player | undefined };

function usePlayerPages(childId: string, type: FeedbackType | null, enabled = true): NotesQuery {
  const { data, error, dataUpdatedAt, hasNextPage, fetchNextPage, isFetching, refetch } = useInfiniteQuery({
    queryKey: [...PLAYER_PAGES, childId, type],
    queryFn: ({ pageParam }) =>
      api.get<PlayerFeedback>(`/players/${encodeURIComponent(childId)}/feedback`, { type, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled,
  });
  return {
    player: data?.pages[0]?.player,
    data: data?.pages.flatMap((page) => page.items),
    error,
    dataUpdatedAt,
    refetch,
    hasMore: hasNextPage,
    loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
  };
}

/** The profile and the notes come in one request. While every note is at hand, the filter needs no other. */
export function usePlayerNotes(childId: string, type: FeedbackType | null): NotesQuery {
  const all = usePlayerPages(childId, null);
  const askServer = type !== null && all.hasMore;
  const ofType = usePlayerPages(childId, type, askServer);
  const player = shownData({ ...all, data: all.player });
  if (askServer) return { ...ofType, player };
  return { ...all, player, data: all.data?.filter((note) => type === null || note.type === type) };
}

export function usePlayer(childId: string): Loadable<Player> {
  const query = usePlayerPages(childId, null);
  return { ...query, data: query.player };
}

function listedCopy(id: string): { note: Feedback; updatedAt: number } | undefined {
  for (const { state } of queryClient.getQueryCache().findAll({ queryKey: PLAYER_PAGES })) {
    const pages = (state.data as InfiniteData<PlayerFeedback> | undefined)?.pages ?? [];
    const note = pages.flatMap((page) => page.items).find((item) => item.id === id);
    if (note) return { note, updatedAt: state.dataUpdatedAt };
  }
  return undefined;
}

/** Falls back on the list's copy, so a note that was never opened still reads offline. */
export function useNote(id: string): Loadable<Feedback> {
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    queryKey: ['feedback', 'note', id],
    queryFn: () => api.get<Feedback>(`/feedback/${encodeURIComponent(id)}`),
  });
  const listed = listedCopy(id);
  if (listed && listed.updatedAt > dataUpdatedAt)
    return { data: listed.note, error, dataUpdatedAt: listed.updatedAt, refetch };
  return { data, error, dataUpdatedAt, refetch };
}

/** The squad's recent events, latest first, and then its coming ones. */
export function useLinkableEvents(squadId: string): UseQueryResult<ClubEvent[]> {
  return useQuery({
    queryKey: ['events', 'linkable', squadId],
    async queryFn() {
      const now = Date.now();
      const { items } = await api.get<Paged<ClubEvent>>('/events', {
        squadId,
        from: new Date(now - LINKABLE_DAYS_BACK * DAY_MS).toISOString(),
        to: new Date(now + LINKABLE_DAYS_AHEAD * DAY_MS).toISOString(),
        limit: MAX_PAGE_SIZE,
      });
      const held = items.filter((event) => event.status !== 'cancelled');
      const started = (event: ClubEvent): boolean => Date.parse(event.startAt) <= now;
      return [...held.filter(started).reverse(), ...held.filter((event) => !started(event))];
    },
  });
}
