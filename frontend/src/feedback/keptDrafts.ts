import type { FeedbackForm } from '@academy/contract/feedback';
import { useSyncExternalStore } from 'react';
import { storage } from '@/device/storage';

/** A saved note's id, or the child's id for a note that has never been saved. */
type Subject = string;

const keyOf = (subject: Subject): string => `feedback-draft:${subject}`;
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function readKeptDraft(subject: Subject): FeedbackForm | null {
  return JSON.parse(storage.getItem(keyOf(subject)) ?? 'null') as FeedbackForm | null;
}

/** Holds what has been typed on the device until the server has it. Null forgets it, as signing out does. */
export function keepDraft(subject: Subject, values: FeedbackForm | null): void {
  if (values) storage.setItem(keyOf(subject), JSON.stringify(values));
  else storage.removeItem(keyOf(subject));
  for (const listener of listeners) listener();
}

export function useHasKeptDraft(subject: Subject): boolean {
  return useSyncExternalStore(subscribe, () => !!storage.getItem(keyOf(subject)));
}
