import type { Post } from '@academy/contract/posts';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { api } from '@/api/client';
import { askFirst } from '@/components/askFirst';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { StoredPicture } from './Picture';
import { PostByline, PostHeading } from './PostHeading';
import { useFeedText } from './text';

function DeleteButton({ post: { id, title } }: { post: Post }): ReactElement {
  const t = useFeedText();
  const deletion = useAction(['feed'], () => api.delete(`/posts/${id}`));

  async function confirm(): Promise<void> {
    const question = { title: t('deleteTitle'), message: t('deleteBody', { title }), confirmLabel: t('delete') };
    if (await askFirst(question)) deletion.mutate();
  }

  return (
    <IconButton
      testID="delete-post"
      icon="trash-2"
      label={t('deleteNamed', { title })}
      disabled={deletion.isPending}
      onPress={() => void confirm()}
    />
  );
}

export const PostCard = memo(function PostCard({ post }: { post: Post }): ReactElement {
  const t = useFeedText();
  const { id, title, image } = post;
  return (
    <Card testID="post" role="article" aria-label={title}>
      <PostHeading post={post} />
      <Words selectable>{post.body}</Words>
      {image && <StoredPicture image={image} label={t('imageOf', { title })} />}
      {image?.status === 'pending' && (
        <Notice testID="image-pending" tone="caution" icon="eye-off" message={t('imagePending')} />
      )}
      <Row gap="xs">
        <Column grow>
          <PostByline post={post} />
        </Column>
        {post.canEdit && (
          <IconButton
            testID="edit-post"
            icon="edit-2"
            label={t('editNamed', { title })}
            onPress={() => router.push(`/posts/edit?id=${id}`)}
          />
        )}
        {post.canDelete && <DeleteButton post={post} />}
      </Row>
    </Card>
  );
});
