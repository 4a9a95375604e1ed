import type { Paged, PageQuery } from '@academy/contract/http';
import type { Post, PostImage } from '@academy/contract/posts';
import { sql, type Expression, type SqlBool } from 'kysely';
import { mayDeletePost, mayEditPost, postsSeenBy, seesPostImage } from '../access/posts';
import { followedSquadIds } from '../access/standing';
import type { Viewer } from '../access/viewer';
import { pastCursor, readCursor, toPage } from '../db/paging';
import { ALWAYS } from '../db/queries';
import { splitIds } from '../db/rows';
import type { Tables } from '../db/tables';
import { bit } from '../db/tables/bit';
import type { Context } from '../platform/context';
import { found } from '../platform/refusals';

type PostRow = Tables['posts'] & {
  authorName: string | null;
  squadIds: string | null;
} & (Omit<PostImage, 'id'> | { status: null });

/** Ids sort in the order they were made, so this is pinned first and then newest first. */
const FEED_ORDER = { 'posts.pinned': 'integer', 'posts.id': 'text' } as const;

function toPost(viewer: Viewer, row: PostRow): Post {
  const audience = { all: row.wholeClub === 1, squadIds: splitIds(row.squadIds) };
  const image =
    row.imageFileId && row.status && seesPostImage(viewer, row, row.status)
      ? { id: row.imageFileId, status: row.status, width: row.width, height: row.height }
      : null;
  return {
    id: row.id,
    type: row.type,
    title: row.title,
    body: row.body,
    imageFileId: image?.id ?? null,
    image,
    audience,
    pinned: row.pinned === 1,
    authorId: row.authorId,
    authorName: row.authorName,
    authorRole: row.authorRole,
    createdAt: row.createdAt,
    editedAt: row.editedAt,
    canEdit: mayEditPost(viewer, { authorId: row.authorId, audience }),
    canDelete: mayDeletePost(viewer, row),
  };
}

async function readPosts(ctx: Context, viewer: Viewer, filter: Expression<SqlBool>, limit: number): Promise<Post[]> {
  const { rows } = await sql<PostRow>`
    select posts.*, users."displayName" as "authorName", images.status, images.width, images.height,
      (select string_agg("squadId", ',') from "postSquads" where "postId" = posts.id) as "squadIds"
    from posts
    left join users on users.id = posts."authorId"
    left join images on images.id = posts."imageFileId"
    where ${filter} and ${postsSeenBy(viewer)}
    order by posts.pinned desc, posts.id desc limit ${limit}`.execute(ctx.db);
  return rows.map((row) => toPost(viewer, row));
}

/** Narrows the search to the pinned posts and a merge of the newest from the club and from each followed squad. */
function nearTopOfFeed(viewer: Viewer, { cursor, limit }: PageQuery): Expression<SqlBool> {
  if (viewer.role === 'admin') return ALWAYS;
  const [pinned, lastId] = cursor ? readCursor(cursor, FEED_ORDER) : [];
  const before = (id: string): Expression<SqlBool> => (pinned === 0 ? sql`${sql.ref(id)} < ${lastId}` : ALWAYS);
  const ofSquads = followedSquadIds(viewer).map(
    (squadId) => sql` union select "postId" from "postSquads" where "squadId" = ${squadId} and ${before('postId')}
      and "postId" not in (select id from posts where pinned = 1)`,
  );
  return sql`posts.id in (select id from posts where pinned = 1 union all select id from (
    select id from posts where "wholeClub" = 1 and pinned = 0 and ${before('id')} ${sql.join(ofSquads, sql``)}
    order by 1 desc limit ${limit + 1}) as newest)`;
}

async function readPage(
  ctx: Context,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
  filter: Expression<SqlBool>,
): Promise<Paged<Post>> {
  const posts = await readPosts(ctx, viewer, sql`${filter} and ${pastCursor(cursor, 'desc', FEED_ORDER)}`, limit + 1);
  return toPage(posts, limit, (post) => [bit(post.pinned), post.id]);
}

export function listPosts(ctx: Context, viewer: Viewer, page: PageQuery): Promise<Paged<Post>> {
  return readPage(ctx, viewer, page, nearTopOfFeed(viewer, page));
}

export function listPostsWithPendingImage(ctx: Context, viewer: Viewer, page: PageQuery): Promise<Paged<Post>> {
  return readPage(ctx, viewer, page, sql`posts."imageFileId" in (select id from images where status = 'pending')`);
}

export async function readPost(ctx: Context, viewer: Viewer, id: string): Promise<Post> {
  const [post] = await readPosts(ctx, viewer, sql`posts.id = ${id}`, 1);
  return found(post, 'post');
}

/** The post that shows this image to the viewer. */
export async function readPostShowing(ctx: Context, viewer: Viewer, imageId: string): Promise<Post> {
  const [post] = await readPosts(ctx, viewer, sql`posts."imageFileId" = ${imageId}`, 1);
  return found(post?.image && post, 'image');
}
