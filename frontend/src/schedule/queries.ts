import { agendaStart, answersCloseAt, type ClubEvent, type Rsvp, type RsvpChoice } from '@academy/contract/events';
import type { Paged } from '@academy/contract/http';
import { HOUR_MS, SECOND_MS } from '@academy/contract/time';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseMutationResult,
} from '@tanstack/react-query';
import { queryClient, refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { failureWords, isUnreachable } from '@/api/failures';
import { asPaged, type PagedQuery } from '@/api/usePaged';
import type { Loadable } from '@/components/states';
import { toast } from '@/components/toast';
import { tick } from '@/device/haptics';

const PAGE_SIZE = 100;
const SOONEST_RECHECK_MS = 15 * SECOND_MS;

// The range stays out of the key, so that yesterday's copy is still found offline.
const agendaOptions = infiniteQueryOptions({
  queryKey: ['events', 'agenda'],
  queryFn: ({ pageParam }) => {
    const from = agendaStart(Date.now());
    return api.get<Paged<ClubEvent>>('/events', { from, limit: PAGE_SIZE, cursor: pageParam });
  },
  initialPageParam: null as string | null,
  getNextPageParam: (page) => page.nextCursor,
});

function eventKey(eventId: string): string[] {
  return ['events', 'one', `/events/${eventId}`];
}

export function useAgenda(): PagedQuery<ClubEvent> {
  const query = useInfiniteQuery(agendaOptions);
  return asPaged(
    query,
    query.data?.pages.flatMap((page) => page.items),
  );
}

/** The server says when answers have closed, so an open screen asks again at the deadline. */
function untilRecheck(event: ClubEvent | undefined): number | false {
  if (!event || event.answersClosed || event.rsvps.length === 0) return false;
  const leftMs = Date.parse(answersCloseAt(event)) + SECOND_MS - Date.now();
  return leftMs > 0 ? Math.min(leftMs, HOUR_MS) : SOONEST_RECHECK_MS;
}

/** Shows the agenda's copy whenever that is the newer one, so an event opens at once, and offline. */
export function useClubEvent(eventId: string): Loadable<ClubEvent> {
  const agenda = useInfiniteQuery({ ...agendaOptions, enabled: false });
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    queryKey: eventKey(eventId),
    queryFn: () => api.get<ClubEvent>(`/events/${encodeURIComponent(eventId)}`),
    refetchInterval: ({ state }) => untilRecheck(state.data),
  });
  const listed = agenda.data?.pages.flatMap((page) => page.items).find((event) => event.id === eventId);
  return listed && agenda.dataUpdatedAt > dataUpdatedAt && listed.revision >= (data?.revision ?? 0)
    ? { data: listed, dataUpdatedAt: agenda.dataUpdatedAt, error, refetch }
    : { data, dataUpdatedAt, error, refetch };
}

function withAnswer(event: ClubEvent, { eventId, childId, answer }: RsvpChoice): ClubEvent {
  if (event.id !== eventId) return event;
  return { ...event, rsvps: event.rsvps.map((rsvp) => (rsvp.childId === childId ? { ...rsvp, answer } : rsvp)) };
}

/** An accepted answer has to show even if the signal goes before the refetch. It does not count as a sync. */
function keepAnswer(choice: RsvpChoice): void {
  const unsynced = (key: readonly unknown[]): { updatedAt?: number } => ({
    updatedAt: queryClient.getQueryState(key)?.dataUpdatedAt,
  });
  const key = eventKey(choice.eventId);
  queryClient.setQueryData<ClubEvent>(key, (event) => event && withAnswer(event, choice), unsynced(key));
  queryClient.setQueryData(
    agendaOptions.queryKey,
    (agenda) =>
      agenda && {
        ...agenda,
        pages: agenda.pages.map((page) => ({ ...page, items: page.items.map((event) => withAnswer(event, choice)) })),
      },
    unsynced(agendaOptions.queryKey),
  );
}

export function useAnswering(eventId: string, childId: string): UseMutationResult<Rsvp, Error, RsvpChoice> {
  return useMutation({
    // Quick taps go one after another, so the last tap is the last write.
    scope: { id: `rsvp ${eventId} ${childId}` },
    mutationFn: (choice) => api.put<Rsvp>('/rsvps', choice),
    onSuccess: (_rsvp, choice) => {
      keepAnswer(choice);
      tick();
    },
    onError: (error) => toast(failureWords(error)),
    onSettled: (_rsvp, error) => void (isUnreachable(error) || refreshTopics('events')),
  });
}
