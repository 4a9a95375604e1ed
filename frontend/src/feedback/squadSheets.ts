import type { CoachedPlayer, RecentEvent, SquadSheet } from '@academy/contract/coaching';
import type { Feedback } from '@academy/contract/feedback';
import { useQueries, useQuery, type Query } from '@tanstack/react-query';
import { queryClient } from '@/api/cache';
import { api } from '@/api/client';
import { shownData, type Loadable } from '@/components/states';
import { useMe } from '@/session/useMe';

const SHEETS = ['feedback', 'sheet'] as const;
const BURST_MS = 300;

function sheetQuery(squadId: string): { queryKey: unknown[]; queryFn(): Promise<SquadSheet> } {
  return {
    queryKey: [...SHEETS, squadId],
    queryFn: () => api.get<SquadSheet>(`/squads/${encodeURIComponent(squadId)}/sheet`),
  };
}

export function useSquadSheet(squadId: string): Loadable<SquadSheet> {
  return useQuery(sheetQuery(squadId));
}

/** Every squad that the user writes to. */
export function useCoachedSheets(): Loadable<SquadSheet[]> & { data: SquadSheet[]; isSettled: boolean } {
  const me = useMe();
  const queries = useQueries({ queries: (me.role === 'coach' ? me.coachedSquadIds : []).map(sheetQuery) });
  const data = queries.flatMap((query) => shownData(query) ?? []);
  const isSettled = queries.every((query) => query.isSuccess && !query.isFetching);
  return {
    data,
    isSettled,
    error: queries.find((query) => query.error)?.error ?? null,
    dataUpdatedAt: Math.min(...queries.map((query) => query.dataUpdatedAt)),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

let refreshTimer: ReturnType<typeof setTimeout> | undefined;

/** A squad's answers come in a burst, and share one refetch. */
export function refreshSheets(): void {
  clearTimeout(refreshTimer);
  refreshTimer = setTimeout(() => void queryClient.invalidateQueries({ queryKey: SHEETS }), BURST_MS);
}

function changePlayer(childId: string, change: (player: CoachedPlayer) => CoachedPlayer): void {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: SHEETS })) {
    const sheet = state.data as SquadSheet | undefined;
    if (!sheet?.players.some(({ id }) => id === childId)) continue;
    const players = sheet.players.map((player) => (player.id === childId ? change(player) : player));
    queryClient.setQueryData(queryKey, { ...sheet, players }, { updatedAt: state.dataUpdatedAt });
    // An answer already on its way may be older than this change.
    if (state.fetchStatus === 'fetching') void queryClient.invalidateQueries({ queryKey });
  }
}

export function draftOnSheets(key: string): Feedback | undefined {
  return queryClient
    .getQueriesData<SquadSheet>({ queryKey: SHEETS })
    .flatMap(([, sheet]) => sheet?.players.flatMap(({ drafts }) => drafts) ?? [])
    .find(({ draftKey }) => draftKey === key);
}

export function forgetDraft({ id, childId }: Feedback): void {
  changePlayer(childId, (player) => ({ ...player, drafts: player.drafts.filter((draft) => draft.id !== id) }));
}

/** Puts the server's copy on the sheet at once, since the signal may not last for a refetch. */
export function rememberNote(note: Feedback): void {
  changePlayer(note.childId, (player) => {
    const drafts = player.drafts.filter(({ draftKey }) => draftKey !== note.draftKey);
    if (note.visibility === 'draft') return { ...player, drafts: [note, ...drafts] };
    const lastNote = player.lastNote && player.lastNote.datedAt > note.datedAt ? player.lastNote : note;
    return {
      ...player,
      drafts,
      lastNote,
      lastSharedAt: lastNote.sharedAt,
      sharedKeys: [...player.sharedKeys, note.draftKey],
    };
  });
}

/** After a draft is saved the sheets are right already, but the other lists of notes are not. */
export function refreshOtherLists(): void {
  const predicate = ({ queryKey }: Query): boolean => ![SHEETS[1], 'phrases'].includes(queryKey[1] as string);
  void queryClient.invalidateQueries({ queryKey: ['feedback'], predicate });
}

/** The events that have started, latest first, and the coming ones, soonest first. */
export function splitEvents({ events }: SquadSheet, now: number): Record<'past' | 'coming', RecentEvent[]> {
  const past = events.filter(({ startAt }) => Date.parse(startAt) <= now);
  return { past, coming: events.filter((event) => !past.includes(event)).reverse() };
}

export function findPlayer(
  sheets: SquadSheet[],
  childId: string,
): { sheet: SquadSheet; player: CoachedPlayer } | undefined {
  return sheets.flatMap((sheet) =>
    sheet.players.filter(({ id }) => id === childId).map((player) => ({ sheet, player })),
  )[0];
}
