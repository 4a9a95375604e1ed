import type { Post, PostType } from '@academy/contract/posts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Medallion, Pill } from '@/components/Badges';
import type { Glyph } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { tones, type Tone } from '@/components/theme';
import { Words } from '@/components/Words';
import { useClubTime } from '@/session/useClubTime';
import { useMe } from '@/session/useMe';
import { useCommonText } from '@/text/common';
import { dotted } from '@/text/dotted';
import { useFeedText } from './text';

const LOOKS: Record<PostType, { icon: Glyph; tone: Tone }> = {
  announcement: { icon: 'volume-2', tone: 'neutral' },
  news: { icon: 'file-text', tone: 'action' },
  achievement: { icon: 'award', tone: 'good' },
  update: { icon: 'alert-circle', tone: 'caution' },
};

export function PostHeading({ post }: { post: Post }): ReactElement {
  const t = useFeedText();
  const time = useClubTime();
  const look = LOOKS[post.type];
  return (
    <>
      <Row wrap gap="md">
        <Medallion {...look} />
        <Column gap="xs" style={styles.kind}>
          <Words kind="overline" color={tones[look.tone].ink}>
            {t(post.type)}
          </Words>
          <Words kind="small">{dotted(time.recent(post.createdAt), post.editedAt && t('edited'))}</Words>
        </Column>
        {post.pinned && <Pill testID="post-pinned" label={t('pinned')} />}
      </Row>
      <Words kind="heading" testID="post-title">
        {post.title}
      </Words>
    </>
  );
}

const styles = StyleSheet.create({ kind: { flexGrow: 1, flexShrink: 1 } });

/** Who wrote a post, and for whom. */
export function PostByline({ post }: { post: Post }): ReactElement {
  const t = useFeedText();
  const common = useCommonText();
  const squads = useMe().squads.filter((squad) => post.audience.squadIds.includes(squad.id));
  const audience = post.audience.all ? t('wholeClub') : squads.map((squad) => squad.name).join(', ');
  return <Words kind="small">{dotted(post.authorName, common(post.authorRole), audience)}</Words>;
}
