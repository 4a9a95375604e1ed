import type { Post } from '@academy/contract/posts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { usePaged } from '@/api/usePaged';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { PagedList } from '@/components/PagedList';
import { FirstStepsCard } from '@/firstSteps/FirstStepsCard';
import { RemindersOffBanner } from '@/reminders/RemindersOffBanner';
import { useMe } from '@/session/useMe';
import { useCommonText } from '@/text/common';
import { PostCard } from './PostCard';
import { useFeedText } from './text';

export function FeedScreen(): ReactElement {
  const t = useFeedText();
  const common = useCommonText();
  const me = useMe();
  const posts = usePaged<Post>('feed', '/posts');
  const addPost = <Button testID="add-post" label={t('addPost')} onPress={() => router.push('/posts/edit')} />;
  return (
    <Page tab scroll={false} overline={me.club.name} title={common('feed')} action={me.role !== 'parent' && addPost}>
      <PagedList
        testID="feed"
        query={posts}
        header={
          <>
            <FirstStepsCard />
            <RemindersOffBanner />
          </>
        }
        renderItem={(post) => <PostCard post={post} />}
        empty={{ icon: 'inbox', title: t('empty'), hint: t('emptyHint') }}
      />
    </Page>
  );
}
