import type { Audience, NewPost, Post, PostChange } from '@academy/contract/posts';
import { mayAddress, mayPin } from '../access/posts';
import type { Viewer } from '../access/viewer';
import { recordAct } from '../audit/record';
import { allExist, insertAll } from '../db/queries';
import { bit } from '../db/tables/bit';
import { withdrawPushes } from '../outbox/pushes';
import { newId, stamp, type Context } from '../platform/context';
import { forbidden, invalid } from '../platform/refusals';
import { announcePost, refreshFeeds } from './announcing';
import { claimUpload, discardImage, submitImage } from './images';
import { readPost } from './reading';

const ONLY_ADMINS_PIN = 'Only a club admin can pin or unpin a post.';

async function checkedAudience(tx: Context, viewer: Viewer, audience: Audience): Promise<Audience> {
  if (!mayAddress(viewer, audience)) throw forbidden('A coach can post only to their own squads.');
  if (audience.all) return { all: true, squadIds: [] };
  if (!(await allExist(tx.db, 'squads', audience.squadIds))) {
    throw invalid('audience.squadIds', 'Audience: one of the squads no longer exists.');
  }
  return audience;
}

async function linkSquads(tx: Context, postId: string, { squadIds }: Audience): Promise<void> {
  await tx.db.deleteFrom('postSquads').where('postId', '=', postId).execute();
  const links = squadIds.map((squadId) => ({ postId, squadId }));
  await insertAll(tx.db, 'postSquads', links);
}

function widens(before: Audience, after: Audience): boolean {
  return !before.all && (after.all || after.squadIds.some((id) => !before.squadIds.includes(id)));
}

export async function publishPost(tx: Context, viewer: Viewer, draft: NewPost): Promise<Post> {
  const { type, title, body, imageFileId = null, pinned = false } = draft;
  const audience = await checkedAudience(tx, viewer, draft.audience);
  if (pinned && !mayPin(viewer)) throw forbidden(ONLY_ADMINS_PIN);
  if (imageFileId !== null) await claimUpload(tx, viewer, imageFileId);

  const id = newId();
  await insertAll(tx.db, 'posts', [
    {
      id,
      type,
      title,
      body,
      imageFileId,
      wholeClub: bit(audience.all),
      pinned: bit(pinned),
      authorId: viewer.id,
      authorRole: viewer.role,
      createdAt: stamp(tx),
    },
  ]);
  await linkSquads(tx, id, audience);
  if (imageFileId) await submitImage(tx, viewer, id, imageFileId);

  const post = await readPost(tx, viewer, id);
  await announcePost(tx, viewer.id, post);
  return post;
}

export async function changePost(tx: Context, viewer: Viewer, id: string, change: PostChange): Promise<Post> {
  const before = await readPost(tx, viewer, id);
  if (!before.canEdit) throw forbidden('Only an admin, or its author while they coach its squads, can edit a post.');
  const { type = before.type, title = before.title, body = before.body } = change;
  const { imageFileId = before.imageFileId, pinned = before.pinned } = change;
  if (pinned !== before.pinned && !mayPin(viewer)) throw forbidden(ONLY_ADMINS_PIN);
  const audience = change.audience ? await checkedAudience(tx, viewer, change.audience) : before.audience;
  const imageChanged = imageFileId !== before.imageFileId;
  if (imageChanged && imageFileId !== null) await claimUpload(tx, viewer, imageFileId);

  const edited = imageChanged || type !== before.type || title !== before.title || body !== before.body;
  const editedAt = edited ? stamp(tx) : before.editedAt;
  await tx.db
    .updateTable('posts')
    .set({ type, title, body, imageFileId, editedAt, wholeClub: bit(audience.all), pinned: bit(pinned) })
    .where('id', '=', id)
    .execute();
  await linkSquads(tx, id, audience);
  if (imageChanged && before.imageFileId) await discardImage(tx, before.imageFileId);
  // An approval covers the families that the admin saw it going to, and no more.
  const outgrewApproval = before.image?.status === 'approved' && widens(before.audience, audience);
  if (imageFileId && (imageChanged || outgrewApproval)) await submitImage(tx, viewer, id, imageFileId);

  const post = await readPost(tx, viewer, id);
  await announcePost(tx, viewer.id, post, before.audience);
  return post;
}

export async function deletePost(tx: Context, viewer: Viewer, id: string): Promise<void> {
  const post = await readPost(tx, viewer, id);
  if (!post.canDelete) throw forbidden('Only its author or an admin can delete a post.');
  await tx.db.deleteFrom('posts').where('id', '=', id).execute();
  if (post.imageFileId) await discardImage(tx, post.imageFileId);
  await withdrawPushes(tx, id);
  await refreshFeeds(tx, post.audience);
  await recordAct(tx, { action: 'post.deleted', actorId: viewer.id, target: { type: 'post', id } });
}
