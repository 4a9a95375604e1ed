import type { Topic } from '@academy/contract/pushes';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { refreshTopics } from '@/api/cache';
import { failureWords, isUnreachable } from '@/api/failures';
import { tick } from '@/device/haptics';
import { toast } from './toast';

/** A write behind a button: it refreshes its topics, and says why if it fails. */
export function useAction<Input = void, Result = unknown>(
  topics: Topic[],
  act: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  return useMutation({
    mutationFn: act,
    onSuccess: tick,
    onError: (error) => toast(failureWords(error)),
    onSettled: (_result, error) => (isUnreachable(error) ? undefined : refreshTopics(...topics)),
  });
}
