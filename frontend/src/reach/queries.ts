import type { Topic } from '@academy/contract/pushes';
import type { MailHealth } from '@academy/contract/reach';
import { SECOND_MS } from '@academy/contract/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/api/client';
import { useRecord } from '@/api/usePaged';

export function useMailState(): MailHealth['state'] | undefined {
  return useRecord<MailHealth>('people', '/reach/mail').data?.state;
}

/** No push tells of a phone syncing or an email going, so an open screen asks again. */
export function useReach<Data>(topic: Topic, url: string): UseQueryResult<Data> {
  return useQuery({
    queryKey: [topic, 'one', url],
    queryFn: () => api.get<Data>(url),
    refetchInterval: 30 * SECOND_MS,
  });
}
