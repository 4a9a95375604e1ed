import type { ImageDecision, Post, PostImage } from '@academy/contract/posts';
import { publishesImages } from '../access/posts';
import type { Viewer } from '../access/viewer';
import { recordAct } from '../audit/record';
import { insertAll } from '../db/queries';
import { alertModerators } from '../moderation/alerts';
import { queuePush } from '../outbox/pushes';
import { newId, stamp, write, type Context } from '../platform/context';
import { conflict, found, invalid } from '../platform/refusals';
import { refreshFeeds } from './announcing';
import { readPost, readPostShowing } from './reading';
import { reencode } from './reencode';

/** Nobody is served an upload until a post shows it. */
export async function storeUpload(ctx: Context, uploaderId: string, upload: Buffer): Promise<PostImage> {
  const { bytes, width, height } = await reencode(upload);
  const image: PostImage = { id: newId(), width, height, status: 'pending' };
  await write(ctx, (tx) => insertAll(tx.db, 'images', [{ ...image, uploaderId, createdAt: stamp(tx), bytes }]));
  return image;
}

export async function readImageBytes(ctx: Context, viewer: Viewer, id: string): Promise<Buffer> {
  await readPostShowing(ctx, viewer, id);
  const image = await ctx.db.selectFrom('images').select('bytes').where('id', '=', id).executeTakeFirst();
  return found(image, 'image').bytes;
}

/** Refuses all but the caller's own unused upload, so that an image cannot be lifted into another post. */
export async function claimUpload(tx: Context, viewer: Viewer, id: string): Promise<void> {
  const upload = await tx.db
    .selectFrom('images')
    .leftJoin('posts', 'posts.imageFileId', 'images.id')
    .select('images.id')
    .where('images.id', '=', id)
    .where('uploaderId', '=', viewer.id)
    .where('posts.id', 'is', null)
    .executeTakeFirst();
  if (!upload) throw invalid('imageFileId', 'The image is no longer available. Choose it again.');
}

async function approve(tx: Context, adminId: string, postId: string, imageId: string): Promise<void> {
  await tx.db.updateTable('images').set({ status: 'approved' }).where('id', '=', imageId).execute();
  const target = { type: 'post', id: postId } as const;
  await recordAct(tx, { action: 'image.approved', actorId: adminId, target, detail: { imageId } });
}

/** An admin's image goes out with its post. Anyone else's waits for an admin. */
export async function submitImage(tx: Context, viewer: Viewer, postId: string, imageId: string): Promise<void> {
  if (publishesImages(viewer)) return approve(tx, viewer.id, postId, imageId);
  await tx.db.updateTable('images').set({ status: 'pending' }).where('id', '=', imageId).execute();
  await alertModerators(tx, viewer.id);
}

export async function discardImage(tx: Context, id: string): Promise<void> {
  await tx.db.deleteFrom('images').where('id', '=', id).execute();
}

async function reject(tx: Context, adminId: string, post: Post, imageId: string): Promise<void> {
  await discardImage(tx, imageId);
  const target = { type: 'post', id: post.id } as const;
  await recordAct(tx, { action: 'image.rejected', actorId: adminId, target, detail: { imageId } });
  await queuePush(tx, post.authorId ? [post.authorId] : [], {
    topic: 'feed',
    subjectId: post.id,
    alert: { title: 'Image not approved', body: 'Your post stays up without it.', path: '/' },
  });
}

/** It names the image and not the post, so a picture that was swapped meanwhile is never approved unseen. */
export async function decideImage(tx: Context, viewer: Viewer, id: string, { action }: ImageDecision): Promise<Post> {
  const post = await readPostShowing(tx, viewer, id);
  if (post.image?.status === 'approved') {
    if (action === 'approve') return post;
    throw conflict('already_approved', 'This image is already approved. Edit the post to remove it.');
  }
  await (action === 'approve' ? approve(tx, viewer.id, post.id, id) : reject(tx, viewer.id, post, id));
  await refreshFeeds(tx, post.audience);
  return readPost(tx, viewer, post.id);
}
