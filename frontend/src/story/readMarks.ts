import type { StoryNote } from '@academy/contract/playerStory';
import { useEffect } from 'react';
import { create } from 'zustand';
import { refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { refusalOf } from '@/api/failures';
import { useIsOffline } from '@/api/reachability';
import { storage } from '@/device/storage';
import { onWipe } from '@/session/store';

const KEY = 'notes-read';

/** Notes that were opened here and that the server has yet to hear of, as happens offline. */
const useOwed = create<string[]>(() => JSON.parse(storage.getItem(KEY) ?? '[]') as string[]);
onWipe(() => useOwed.setState([], true));

function setOwed(noteIds: string[]): void {
  if (noteIds.length > 0) storage.setItem(KEY, JSON.stringify(noteIds));
  else storage.removeItem(KEY);
  useOwed.setState(noteIds, true);
}

const sending = new Set<string>();

async function tellServer(noteId: string): Promise<void> {
  if (sending.has(noteId)) return;
  sending.add(noteId);
  try {
    await api.request({ method: 'PUT', url: `/feedback/${noteId}/read`, data: {} });
    await refreshTopics('feedback');
  } catch (error) {
    if (!refusalOf(error)) return;
  } finally {
    sending.delete(noteId);
  }
  setOwed(useOwed.getState().filter((id) => id !== noteId));
}

function useSendOwed(): string[] {
  const owed = useOwed();
  const offline = useIsOffline();
  useEffect(() => {
    if (!offline) for (const noteId of owed) void tellServer(noteId);
  }, [owed, offline]);
  return owed;
}

export function useIsUnread(): (note: StoryNote) => boolean {
  const owed = useSendOwed();
  return (note) => note.unread && !owed.includes(note.id);
}

export function useMarkRead({ id, unread }: StoryNote): void {
  useSendOwed();
  useEffect(() => {
    if (unread) setOwed([...new Set([...useOwed.getState(), id])]);
  }, [id, unread]);
}
