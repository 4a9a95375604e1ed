import type { FeedbackForm } from '@academy/contract/feedback';
import { useSyncExternalStore } from 'react';
import { storage } from '@/device/storage';
import { DRAFTS_KEY } from '@/session/store';

/** A saved note's id, or the child's id for a note that has never been saved. */
type Subject = string;
type Drafts = Record<Subject, { childId: string; values: FeedbackForm }>;

const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

const readAll = (): Drafts => JSON.parse(storage.getItem(DRAFTS_KEY) ?? '{}') as Drafts;

function writeAll(drafts: Drafts): void {
  if (Object.keys(drafts).length > 0) storage.setItem(DRAFTS_KEY, JSON.stringify(drafts));
  else storage.removeItem(DRAFTS_KEY);
  for (const listener of listeners) listener();
}

export function readKeptDraft(subject: Subject): FeedbackForm | null {
  return readAll()[subject]?.values ?? null;
}

/** Holds what has been typed on the device until the server has it. Null forgets it, as signing out does. */
export function keepDraft(subject: Subject, values: FeedbackForm | null, childId = subject): void {
  const drafts = readAll();
  if (values) drafts[subject] = { childId, values };
  else delete drafts[subject];
  writeAll(drafts);
}

export function dropDraftsAbout(childIds: string[]): void {
  writeAll(Object.fromEntries(Object.entries(readAll()).filter(([, draft]) => !childIds.includes(draft.childId))));
}

export function countKeptDrafts(): number {
  return Object.keys(readAll()).length;
}

export function useHasKeptDraft(subject: Subject): boolean {
  return useSyncExternalStore(subscribe, () => subject in readAll());
}
