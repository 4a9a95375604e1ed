import type { FeedbackType, Player } from '@academy/contract/feedback';
import type { PlayerPage, PlayerStory, StoryNote } from '@academy/contract/playerStory';
import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import { queryClient } from '@/api/cache';
import { api } from '@/api/client';
import { isUnreachable } from '@/api/failures';
import { asPaged, type PagedQuery } from '@/api/usePaged';
import { shownData, type Loadable } from '@/components/states';

const PLAYER_PAGES = ['feedback', 'player'] as const;

type NotesQuery = PagedQuery<StoryNote> & { player: Player | undefined; story: PlayerStory | undefined };

function usePlayerPages(childId: string, type: FeedbackType | null, enabled = true): NotesQuery {
  const query = useInfiniteQuery({
    queryKey: [...PLAYER_PAGES, childId, type],
    queryFn: ({ pageParam }) => api.get<PlayerPage>(`/players/${childId}/feedback`, { type, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled,
  });
  const notes = asPaged(
    query,
    query.data?.pages.flatMap((page) => page.items),
  );
  const first = shownData({ ...notes, data: query.data?.pages[0] });
  return { ...notes, player: first?.player, story: first?.story };
}

/**
 * The profile, the story and the notes come in one request. The filter needs no other while every note is at hand,
 * and offline it sifts those that are.
 */
export function usePlayerNotes(childId: string, type: FeedbackType | null): NotesQuery & { newest?: StoryNote } {
  const all = usePlayerPages(childId, null);
  const askServer = type !== null && all.hasMore;
  const ofType = usePlayerPages(childId, type, askServer);
  const page = { player: all.player, story: all.story, newest: all.data?.[0] };
  if (askServer && (ofType.data || !isUnreachable(ofType.error))) return { ...ofType, ...page };
  return { ...all, ...page, data: all.data?.filter((note) => type === null || note.type === type) };
}

export function usePlayer(childId: string): Loadable<Player> {
  const query = usePlayerPages(childId, null);
  return { ...query, data: query.player };
}

/** From the offline copy alone, so that opening one child's page asks nothing about their siblings. */
export function useNewestNote(childId: string): StoryNote | undefined {
  return usePlayerPages(childId, null, false).data?.[0];
}

function listedCopy(id: string): { note: StoryNote; updatedAt: number } | undefined {
  for (const { state } of queryClient.getQueryCache().findAll({ queryKey: PLAYER_PAGES })) {
    const pages = (state.data as InfiniteData<PlayerPage> | undefined)?.pages ?? [];
    const note = pages.flatMap((page) => page.items).find((item) => item.id === id);
    if (note) return { note, updatedAt: state.dataUpdatedAt };
  }
  return undefined;
}

/** Falls back on the list's copy, so a note that was never opened still reads offline. */
export function useNote(id: string): Loadable<StoryNote> {
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    queryKey: ['feedback', 'note', id],
    queryFn: () => api.get<StoryNote>(`/feedback/${id}/story`),
  });
  const listed = listedCopy(id);
  const { note, updatedAt } =
    listed && listed.updatedAt > dataUpdatedAt ? listed : { note: data, updatedAt: dataUpdatedAt };
  return { data: note, error, dataUpdatedAt: updatedAt, refetch };
}
