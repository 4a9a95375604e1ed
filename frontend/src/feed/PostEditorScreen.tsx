import type { Post } from '@academy/contract/posts';
import type { ReactElement } from 'react';
import { useRecord } from '@/api/usePaged';
import { Page } from '@/components/Page';
import { Blank, NotLoaded, shownData } from '@/components/states';
import { useRouteIds } from '@/components/useRouteIds';
import { useMe } from '@/session/useMe';
import { PostForm } from './PostForm';
import { useFeedText } from './text';

function ExistingPost({ id }: { id: string }): ReactElement {
  const t = useFeedText();
  const query = useRecord<Post>('feed', `/posts/${id}`);
  // The form reads its values once, so it must not start from an old cached copy.
  const post = query.isFetchedAfterMount ? shownData(query) : undefined;
  if (post?.canEdit) return <PostForm key={id} post={post} />;
  return (
    <Page title={t('editPost')}>
      {post ? <Blank icon="lock" title={t('cannotEdit')} hint={t('cannotEditHint')} /> : <NotLoaded query={query} />}
    </Page>
  );
}

export function PostEditorScreen(): ReactElement {
  const t = useFeedText();
  const me = useMe();
  const { id } = useRouteIds<{ id?: string }>();
  if (id) return <ExistingPost id={id} />;
  if (me.role === 'admin' || me.coachedSquadIds.length > 0) return <PostForm />;
  return (
    <Page title={t('newPost')}>
      <Blank icon="users" title={t('noSquads')} hint={t('noSquadsHint')} />
    </Page>
  );
}
