import type { ImageDecision, Post, PostImage } from '@academy/contract/posts';
import type { ReactElement } from 'react';
import { api } from '@/api/client';
import { askFirst } from '@/components/askFirst';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { HintedHeading } from '@/components/headings';
import { Notice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { useAction } from '@/components/useAction';
import { useCommonText } from '@/text/common';
import { StoredPicture } from './Picture';
import { PostByline, PostHeading } from './PostHeading';
import { useImageBlob, usePostsWithPendingImage } from './queries';
import { useFeedText } from './text';

function PendingImageCard({ post, image }: { post: Post; image: PostImage }): ReactElement {
  const t = useFeedText();
  const seen = useImageBlob(image.id).isSuccess;
  const decide = useAction(['feed', 'moderation'], (decision: ImageDecision) =>
    api.patch(`/images/${image.id}`, decision),
  );

  async function reject(): Promise<void> {
    const question = { title: t('rejectTitle'), message: t('rejectBody'), confirmLabel: t('reject') };
    if (await askFirst(question)) decide.mutate({ action: 'reject' });
  }

  return (
    <Card testID="pending-image">
      <PostHeading post={post} />
      <StoredPicture image={image} label={t('imageOf', { title: post.title })} />
      <PostByline post={post} />
      <Row wrap>
        <Button
          testID="approve-image"
          icon="check"
          label={t('approve')}
          disabled={!seen || decide.isPending}
          onPress={() => decide.mutate({ action: 'approve' })}
        />
        <Button
          testID="reject-image"
          look="danger"
          label={t('reject')}
          disabled={decide.isPending}
          onPress={() => void reject()}
        />
      </Row>
    </Card>
  );
}

export function PendingImages(): ReactElement | null {
  const t = useFeedText();
  const common = useCommonText();
  const { data: posts, error, hasMore, loadMore, refetch } = usePostsWithPendingImage();
  if (error && !posts?.length) {
    const retry = (
      <Button testID="retry-pending-images" look="plain" label={common('retry')} onPress={() => void refetch()} />
    );
    return <Notice tone="caution" message={t('pendingFailed')} action={retry} />;
  }
  if (!posts?.length) return null;
  return (
    <Column>
      <HintedHeading title={t('pendingHeading')} hint={t('pendingHint')} />
      {posts.map((post) => post.image && <PendingImageCard key={post.image.id} post={post} image={post.image} />)}
      {hasMore && <Button testID="pending-images-more" look="plain" label={common('showMore')} onPress={loadMore} />}
    </Column>
  );
}
