import type { Paged, PageQuery } from '@academy/contract/http';
import type { Post } from '@academy/contract/posts';
import { sql, type Expression, type SqlBool } from 'kysely';
import { mayDeletePost, mayEditPost, postsSeenBy, seesPostImage } from '../access/posts';
import type { Viewer } from '../access/viewer';
import { bit } from '../db/columns';
import { among, groupBy, pastCursor, toPage } from '../db/queries';
import type { Context } from '../platform/context';
import { found } from '../platform/refusals';

async function readPosts(ctx: Context, viewer: Viewer, filters: Expression<SqlBool>[], limit: number): Promise<Post[]> {
  const rows = await ctx.db
    .selectFrom('posts')
    .leftJoin('users', 'users.id', 'posts.authorId')
    .leftJoin('images', 'images.id', 'posts.imageFileId')
    .selectAll('posts')
    .select(['users.displayName as authorName', 'images.status', 'images.width', 'images.height'])
    .where((eb) => eb.and([postsSeenBy(viewer), ...filters]))
    .orderBy('posts.pinned', 'desc')
    .orderBy('posts.createdAt', 'desc')
    .orderBy('posts.id', 'desc')
    .limit(limit)
    .execute();
  const postIds = rows.map((row) => row.id);
  const links = await ctx.db.selectFrom('postSquads').selectAll().where(among('postId', postIds)).execute();
  const linksByPost = groupBy(links, (link) => link.postId);

  return rows.map(({ wholeClub, pinned, imageFileId, status, width, height, ...post }) => {
    const squadIds = (linksByPost.get(post.id) ?? []).map((link) => link.squadId).sort();
    const audience = { all: wholeClub === 1, squadIds };
    const shown = imageFileId && status && width && height && seesPostImage(viewer, post, status);
    return {
      ...post,
      audience,
      pinned: pinned === 1,
      imageFileId: shown ? imageFileId : null,
      image: shown ? { id: imageFileId, status, width, height } : null,
      canEdit: mayEditPost(viewer, { ...post, audience }),
      canDelete: mayDeletePost(viewer, post),
    };
  });
}

async function readPage(
  ctx: Context,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
  filters: Expression<SqlBool>[],
): Promise<Paged<Post>> {
  const rest = pastCursor(cursor, 'desc', { 'posts.pinned': 'integer', 'posts.createdAt': 'text', 'posts.id': 'text' });
  const posts = await readPosts(ctx, viewer, [rest, ...filters], limit + 1);
  return toPage(posts, limit, (post) => [bit(post.pinned), post.createdAt, post.id]);
}

export function listPosts(ctx: Context, viewer: Viewer, page: PageQuery): Promise<Paged<Post>> {
  return readPage(ctx, viewer, page, []);
}

export function listPostsWithPendingImage(ctx: Context, viewer: Viewer, page: PageQuery): Promise<Paged<Post>> {
  return readPage(ctx, viewer, page, [sql`images.status = 'pending'`]);
}

export async function readPost(ctx: Context, viewer: Viewer, id: string): Promise<Post> {
  const [post] = await readPosts(ctx, viewer, [sql`posts.id = ${id}`], 1);
  return found(post, 'post');
}

/** The post that shows this image to the viewer. */
export async function readPostShowing(ctx: Context, viewer: Viewer, imageId: string): Promise<Post> {
  const [post] = await readPosts(ctx, viewer, [sql`posts."imageFileId" = ${imageId}`], 1);
  return found(post?.image && post, 'image');
}
