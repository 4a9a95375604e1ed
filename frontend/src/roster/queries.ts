import type { WaitingInvitations } from '@academy/contract/roster';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRecord } from '@/api/usePaged';

export function useWaitingInvitations(): UseQueryResult<WaitingInvitations> {
  return useRecord<WaitingInvitations>('people', '/roster/invitations');
}
