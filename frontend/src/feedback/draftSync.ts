import { MAX_ROUND_NOTES, type DraftCopy, type DraftResult } from '@academy/contract/coaching';
import type { Feedback } from '@academy/contract/feedback';
import { notifyManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { refusalOf } from '@/api/failures';
import { useIsOffline } from '@/api/reachability';
import { keepDraft, markKeptDraft, readKeptDrafts, useKeptDrafts, type KeptDraft } from './keptDrafts';
import { hasNoFaults, saysTheSame, tidied } from './noteContent';
import { draftOnSheets, forgetDraft, refreshOtherLists, rememberNote } from './squadSheets';

const PAUSE_MS = 1200;
const RETRY_MS = 15_000;

let queue: Promise<unknown> = Promise.resolve();

/** Saving, sharing and discarding take turns, so that an older copy never lands after a newer one. */
function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const turn = queue.then(work);
  queue = turn.catch(() => undefined);
  return turn;
}

function copyOf(draftKey: string, { childId, values, baseRevision, copyId, copyEdits = 0 }: KeptDraft): DraftCopy {
  return { ...tidied(values), childId, draftKey, baseRevision, copyId, copyEdits };
}

/** The device's copy is forgotten only if the server now has every word of it, those typed meanwhile included. */
function settleKept(key: string, { outcome, note }: DraftResult): void {
  const kept = readKeptDrafts()[key];
  if (!kept) return;
  if (saysTheSame(kept.values, note)) keepDraft(key, null);
  else if (outcome === 'changedElsewhere') markKeptDraft(key, { held: outcome });
  else {
    const baseRevision = outcome === 'stored' ? note.revision : kept.baseRevision;
    markKeptDraft(key, { baseRevision, held: note.visibility === 'shared' ? 'correction' : undefined });
  }
}

async function settle(results: [key: string, result: DraftResult][]): Promise<void> {
  for (const [, { note }] of results) rememberNote(note);
  // Screens hear of the sheet a moment later. With the device's copy gone by then, they would show neither.
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
  for (const [key, result] of results) settleKept(key, result);
}

function isDue(draft: KeptDraft | undefined): draft is KeptDraft {
  return !!draft && !draft.held && !draft.refusal && hasNoFaults(draft.values);
}

/** Sends every draft that is ready. It stops at a failure of the network or the server, and throws it. */
export function saveDrafts(): Promise<void> {
  return inTurn(async () => {
    const keys = Object.entries(readKeptDrafts()).flatMap(([key, draft]) => (isDue(draft) ? [key] : []));
    for (const key of keys) {
      const draft = readKeptDrafts()[key];
      if (!isDue(draft)) continue;
      try {
        const save = { method: 'PUT', url: '/feedback/drafts', data: copyOf(key, draft) };
        await settle([[key, await api.request<DraftResult>(save)]]);
      } catch (error) {
        const refusal = refusalOf(error);
        if (!refusal || !['invalid', 'forbidden', 'not_found'].includes(refusal.code)) throw error;
        markKeptDraft(key, { refusal: refusal.message });
      }
    }
    if (keys.length > 0) refreshOtherLists();
  });
}

/** Saves after a pause in the typing, when the signal returns, and now and then until it does. */
export function useDraftSync(): void {
  const drafts = useKeptDrafts();
  const offline = useIsOffline();
  useEffect(() => {
    if (Object.keys(drafts).length === 0) return undefined;
    const attempt = (): void => void saveDrafts().catch(() => undefined);
    const soon = setTimeout(attempt, offline ? RETRY_MS : PAUSE_MS);
    const again = setInterval(attempt, RETRY_MS);
    return () => {
      clearTimeout(soon);
      clearInterval(again);
    };
  }, [drafts, offline]);
}

/** A note as the coach last saw it, which is what must be shared. */
export type SeenDraft = Pick<KeptDraft, 'childId' | 'values' | 'baseRevision'> & { key: string };

export function shareDrafts(seen: SeenDraft[]): Promise<DraftResult[]> {
  // Kept first, so that if another device has changed one there are still two copies to choose between.
  for (const { key, values, childId, baseRevision } of seen) keepDraft(key, values, childId, baseRevision);
  const before = readKeptDrafts();
  const copies = seen.flatMap(({ key }) => (before[key] ? [copyOf(key, before[key])] : []));
  return inTurn(async () => {
    const results: DraftResult[] = [];
    for (let start = 0; start < copies.length; start += MAX_ROUND_NOTES) {
      const notes = copies.slice(start, start + MAX_ROUND_NOTES);
      const { items } = await api.post<{ items: DraftResult[] }>('/feedback/rounds', { notes });
      await settle(items.map((result) => [result.note.draftKey, result]));
      results.push(...items);
    }
    void refreshTopics('feedback');
    return results;
  });
}

export function discardDraft(key: string, seen: Feedback | undefined): Promise<void> {
  return inTurn(async () => {
    // Its first save may have landed while this waited its turn.
    const saved = seen ?? draftOnSheets(key);
    if (saved?.visibility === 'draft') {
      await api.delete(`/feedback/${saved.id}`);
      forgetDraft(saved);
    }
    keepDraft(key, null);
  });
}
