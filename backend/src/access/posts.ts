import type { Audience, PostImage } from '@academy/contract/posts';
import { sql, type Expression, type SqlBool } from 'kysely';
import { ALWAYS, among } from '../db/queries';
import type { Context } from '../platform/context';
import { activeUserIds, squadFollowerIds, squadMemberIds } from './recipients';
import { coaches, followedSquadIds } from './standing';
import type { Viewer } from './viewer';

interface Authored {
  authorId: string | null;
}

/** The rows of `posts` that a viewer may read. */
export function postsSeenBy(viewer: Viewer): Expression<SqlBool> {
  if (viewer.role === 'admin') return ALWAYS;
  return sql`(posts."wholeClub" = 1 or exists (
    select 1 from "postSquads" where "postId" = posts.id and ${among('squadId', followedSquadIds(viewer))}))`;
}

export function mayAddress(viewer: Viewer, audience: Audience): boolean {
  return viewer.role === 'admin' || (!audience.all && audience.squadIds.every((id) => coaches(viewer, id)));
}

export function mayPin(viewer: Viewer): boolean {
  return viewer.role === 'admin';
}

export function publishesImages(viewer: Viewer): boolean {
  return viewer.role === 'admin';
}

export function mayDeletePost(viewer: Viewer, post: Authored): boolean {
  return viewer.role === 'admin' || (viewer.role === 'coach' && post.authorId === viewer.id);
}

/** An edit speaks to the whole audience again, so the author must still be allowed to address it. */
export function mayEditPost(viewer: Viewer, post: Authored & { audience: Audience }): boolean {
  return mayDeletePost(viewer, post) && mayAddress(viewer, post.audience);
}

/** For a post that the viewer can read. */
export function seesPostImage(viewer: Viewer, post: Authored, status: PostImage['status']): boolean {
  return status === 'approved' || mayDeletePost(viewer, post);
}

/** The members a post is addressed to. Admins read every post, but are not addressed by one for a squad. */
export function audienceUserIds(ctx: Context, { all, squadIds }: Audience): Promise<string[]> {
  return all ? activeUserIds(ctx) : squadMemberIds(ctx, squadIds);
}

export function readerIds(ctx: Context, { all, squadIds }: Audience): Promise<string[]> {
  return all ? activeUserIds(ctx) : squadFollowerIds(ctx, squadIds);
}
