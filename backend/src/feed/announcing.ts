import type { Audience, Post, PostType } from '@academy/contract/posts';
import { audienceUserIds, readerIds } from '../access/posts';
import { queuePush, withdrawPushes } from '../outbox/pushes';
import type { Context } from '../platform/context';

const HEADLINES: Record<PostType, string> = {
  announcement: 'Club announcement',
  news: 'Club news',
  achievement: 'Player achievement',
  update: 'Important update',
};

/** Alerts the members whom a post reaches for the first time, and refreshes the feed of all it has ever reached. */
export async function announcePost(tx: Context, actorId: string, post: Post, before?: Audience): Promise<void> {
  const told = new Set([actorId, ...(before ? await audienceUserIds(tx, before) : [])]);
  const newcomers = new Set((await audienceUserIds(tx, post.audience)).filter((id) => !told.has(id)));
  const readers = new Set(await readerIds(tx, post.audience));
  const dropped = [...told].filter((id) => !readers.has(id));
  const others = [...readers].filter((id) => !newcomers.has(id));

  await withdrawPushes(tx, post.id, dropped);
  await queuePush(tx, [...newcomers], {
    topic: 'feed',
    subjectId: post.id,
    alert: { title: HEADLINES[post.type], body: post.title, path: '/' },
  });
  await queuePush(tx, [...others, ...dropped], { topic: 'feed' });
}

export async function refreshFeeds(tx: Context, audience: Audience): Promise<void> {
  await queuePush(tx, await readerIds(tx, audience), { topic: 'feed' });
}
