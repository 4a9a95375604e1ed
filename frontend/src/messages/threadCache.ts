import type { Message, MessagePage, MessageRemoved } from '@academy/contract/messages';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient, type CacheKey } from '@/api/cache';
import { api } from '@/api/client';
import { socket } from '@/api/socket';
import { caughtUpWith, merged, startedFrom, type Thread } from './thread';
import { forgetUnsent } from './unsent';

const keyOf = (conversationId: string): CacheKey => ['messages', 'thread', conversationId];
const held = (conversationId: string): Thread | undefined => queryClient.getQueryData(keyOf(conversationId));

function revise(conversationId: string, change: (thread: Thread) => Thread): void {
  queryClient.setQueryData<Thread>(keyOf(conversationId), (thread) => thread && change(thread));
}

async function fetchPage(conversationId: string, query: { after?: number; cursor?: string }): Promise<MessagePage> {
  const page = await api.get<MessagePage>(`/conversations/${conversationId}/messages`, query);
  // One that is marked as failed may have arrived after all.
  forgetUnsent(page.items);
  return page;
}

/** Reads the newest page the first time, and from then on only what was missed. */
async function syncThread(conversationId: string): Promise<Thread> {
  const before = held(conversationId);
  if (!before) return startedFrom(await fetchPage(conversationId, {}));
  const pages: MessagePage[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(conversationId, { after: before.caughtUpTo, cursor });
    pages.push(page);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  // Live events may have changed the thread meanwhile.
  return pages.reduce(caughtUpWith, held(conversationId) ?? before);
}

/** A request that is under way may have been answered before the change, so it is started again. */
async function syncAgain(conversationId: string): Promise<void> {
  await queryClient.cancelQueries({ queryKey: keyOf(conversationId) });
  await queryClient.invalidateQueries({ queryKey: keyOf(conversationId) });
}

export function refreshLists(): void {
  void queryClient.invalidateQueries({ queryKey: ['messages', 'list', '/conversations'] });
}

export function receiveMessage(message: Message): void {
  const { conversationId } = message;
  revise(conversationId, (thread) => merged(thread, [message]));
  forgetUnsent([message]);
  if ((held(conversationId)?.caughtUpTo ?? 0) < message.seq) void syncAgain(conversationId);
  refreshLists();
}

function dropMessage({ conversationId, messageId }: MessageRemoved): void {
  revise(conversationId, (thread) => merged(thread, [], [messageId]));
  if (!held(conversationId)) void syncAgain(conversationId);
  // A list that is off screen may hold the text as its preview.
  queryClient.removeQueries({ queryKey: ['messages', 'list'], type: 'inactive' });
  refreshLists();
}

socket.on('message:new', receiveMessage).on('message:removed', dropMessage).on('connect', refreshLists);

export async function loadEarlier(conversationId: string): Promise<void> {
  const cursor = held(conversationId)?.olderCursor;
  if (!cursor) return;
  const { items, removedIds, nextCursor } = await fetchPage(conversationId, { cursor });
  revise(conversationId, (thread) => merged({ ...thread, olderCursor: nextCursor }, items, removedIds));
}

export function useThread(conversationId: string): UseQueryResult<Thread> {
  useEffect(() => {
    const rejoin = (): void => void socket.emit('join', { conversationId }, () => void syncAgain(conversationId));
    socket.on('connect', rejoin);
    return () => void socket.off('connect', rejoin);
  }, [conversationId]);
  return useQuery({ queryKey: keyOf(conversationId), queryFn: () => syncThread(conversationId) });
}
