import type { Post, PostImage } from '@academy/contract/posts';
import { MINUTE_MS } from '@academy/contract/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, TRANSFER_TIMEOUT_MS } from '@/api/client';
import { usePaged, type PagedQuery } from '@/api/usePaged';
import { useMe } from '@/session/useMe';

export function usePostsWithPendingImage(): PagedQuery<Post> {
  return usePaged<Post>('feed', '/images/pending', {}, useMe().role === 'admin');
}

export function usePendingImageCount(): number {
  return usePostsWithPendingImage().data?.length ?? 0;
}

/** An id always names the same picture. Its key has no topic, so pushes leave it alone and it stays off the disk. */
export function useImageBlob(id: string): UseQueryResult<Blob> {
  return useQuery({
    queryKey: ['image', id],
    queryFn: () => api.request<Blob>({ url: `/images/${id}`, responseType: 'blob', timeout: TRANSFER_TIMEOUT_MS }),
    staleTime: Infinity,
    gcTime: 5 * MINUTE_MS,
  });
}

export function uploadImage(file: Blob): Promise<PostImage> {
  return api.upload('/images', { file });
}
