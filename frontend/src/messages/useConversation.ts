import type { Conversation } from '@academy/contract/messages';
import { usePaged, useRecord } from '@/api/usePaged';
import type { Loadable } from '@/components/states';

/** Falls back on the list's copy, so that with no signal a thread still has its name and takes a message. */
export function useConversation(id: string): Loadable<Conversation> {
  const { data, error, dataUpdatedAt, refetch } = useRecord<Conversation>('messages', `/conversations/${id}`);
  const listed = usePaged<Conversation>('messages', '/conversations', { scope: 'mine' }, false);
  return { data: data ?? listed.data?.find((each) => each.id === id), error, dataUpdatedAt, refetch };
}
