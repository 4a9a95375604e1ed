import type { FeedbackContent } from '@academy/contract/feedback';
import { useMemo, useSyncExternalStore } from 'react';
import { createListeners } from '@/device/listeners';
import { randomKey } from '@/device/randomKey';
import { storage } from '@/device/storage';
import { DRAFTS_KEY } from '@/session/store';

/** What has been typed on this device that the server does not have. */
export interface KeptDraft {
  childId: string;
  values: FeedbackContent;
  /** The revision that the typing started from, or 0 for a note that was never saved. */
  baseRevision: number;
  copyId: string;
  copyEdits?: number;
  /** Why saving by itself has stopped: the coach has a choice to make, or the note is already shared. */
  held?: 'changedElsewhere' | 'correction';
  /** The server's reason for turning these words down. */
  refusal?: string;
}

/** By draft key. */
export type KeptDrafts = Record<string, KeptDraft>;

const listeners = createListeners<void>();

/** The first release kept a form's three boxes, under the note's id or, for a new note, the child's. */
function upgraded(key: string, draft: KeptDraft): KeptDraft {
  if (draft.copyId) return draft;
  const { type, eventId, title, body, strengths = [], focusAreas = [] } = draft.values;
  const points = { strengths: strengths.filter(Boolean), focusAreas: focusAreas.filter(Boolean) };
  return {
    childId: draft.childId,
    values: { type, eventId, title, body, ...points, targetReviews: [] },
    baseRevision: key === draft.childId ? 0 : 1,
    copyId: randomKey(),
  };
}

const stored = (): string => storage.getItem(DRAFTS_KEY) ?? '{}';

function parse(json: string): KeptDrafts {
  const entries = Object.entries(JSON.parse(json) as KeptDrafts);
  return Object.fromEntries(entries.map(([key, draft]) => [key, upgraded(key, draft)]));
}

export const readKeptDrafts = (): KeptDrafts => parse(stored());

function writeAll(drafts: KeptDrafts): void {
  if (Object.keys(drafts).length > 0) storage.setItem(DRAFTS_KEY, JSON.stringify(drafts));
  else storage.removeItem(DRAFTS_KEY);
  listeners.tell();
}

/** Holds typing on the device until the server has it. Null forgets it, as signing out does. */
export function keepDraft(key: string, values: FeedbackContent | null, childId = key, baseRevision = 0): void {
  const { [key]: earlier, ...others } = readKeptDrafts();
  if (!values) return writeAll(others);
  writeAll({
    ...others,
    [key]: {
      childId,
      baseRevision,
      copyId: randomKey(),
      ...earlier,
      values,
      copyEdits: (earlier?.copyEdits ?? 0) + 1,
      refusal: undefined,
    },
  });
}

/** Does nothing once the draft is gone, so a late answer cannot bring it back after a sign-out. */
export function markKeptDraft(key: string, marks: Partial<Pick<KeptDraft, 'baseRevision' | 'held' | 'refusal'>>): void {
  const drafts = readKeptDrafts();
  if (drafts[key]) writeAll({ ...drafts, [key]: { ...drafts[key], ...marks } });
}

export function dropDraftsAbout(childIds: string[]): void {
  writeAll(
    Object.fromEntries(Object.entries(readKeptDrafts()).filter(([, draft]) => !childIds.includes(draft.childId))),
  );
}

export function countKeptDrafts(): number {
  return Object.keys(readKeptDrafts()).length;
}

export function useKeptDrafts(): KeptDrafts {
  const json = useSyncExternalStore(listeners.add, stored);
  return useMemo(() => parse(json), [json]);
}

export function useHasKeptDraft(key: string): boolean {
  return useSyncExternalStore(listeners.add, () => key in readKeptDrafts());
}
