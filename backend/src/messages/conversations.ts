import type { Paged } from '@academy/contract/http';
import type { Conversation, ConversationsQuery, NewConversation } from '@academy/contract/messages';
import {
  isMember,
  memberIdsOf,
  visibleConversation,
  visibleConversations,
  type ConversationRow,
} from '../access/messages';
import { allowedPairings } from '../access/pairings';
import type { Viewer } from '../access/viewer';
import { pastCursor, toPage } from '../db/paging';
import { among } from '../db/queries';
import { newId, stamp, type Context } from '../platform/context';
import { found } from '../platform/refusals';
import { otherParty } from './contacts';
import { childNamesById, correspondentsById } from './directory';

const PREVIEW_LENGTH = 120;

type Newest = Pick<Conversation, 'preview' | 'unread'>;

const NOTHING_TO_SHOW: Newest = { preview: null, unread: false };

/** Replying counts as reading, so only the newest message decides what is unread. */
async function newestOf(ctx: Context, viewer: Viewer, ids: string[]): Promise<Map<string, Newest>> {
  const rows = await ctx.db
    .selectFrom('conversations as c')
    .select((eb) => {
      const newest = eb
        .selectFrom('messages')
        .whereRef('conversationId', '=', 'c.id')
        .where('status', '=', 'delivered')
        .orderBy('seq', 'desc')
        .limit(1);
      const mark = eb
        .selectFrom('conversationReads')
        .whereRef('conversationId', '=', 'c.id')
        .where('userId', '=', viewer.id);
      return [
        'c.id',
        newest.select('text').as('text'),
        newest.select('seq').as('seq'),
        newest.select('senderId').as('senderId'),
        mark.select('seq').as('readUpTo'),
      ];
    })
    .where(among('c.id', ids))
    .execute();
  return new Map(
    rows.map(({ id, text, seq, senderId, readUpTo }) => [
      id,
      {
        preview: text && [...text].slice(0, PREVIEW_LENGTH).join(''),
        unread: senderId !== viewer.id && (seq ?? 0) > (readUpTo ?? 0),
      },
    ]),
  );
}

async function present(ctx: Context, viewer: Viewer, rows: ConversationRow[]): Promise<Conversation[]> {
  const people = await correspondentsById(ctx, rows.flatMap(memberIdsOf));
  const childNames = await childNamesById(
    ctx,
    rows.map((row) => row.childId),
  );
  const newest = await newestOf(
    ctx,
    viewer,
    rows.filter((row) => isMember(viewer, row)).map((row) => row.id),
  );
  return rows.map((row) => ({
    id: row.id,
    chatChannelId: row.id,
    memberIds: memberIdsOf(row),
    members: memberIdsOf(row).flatMap((id) => people.get(id) ?? []),
    childId: row.childId,
    childName: childNames.get(row.childId) ?? null,
    canSend: isMember(viewer, row) && Boolean(row.open),
    ...(newest.get(row.id) ?? NOTHING_TO_SHOW),
    activeAt: row.activeAt,
  }));
}

export async function listConversations(
  ctx: Context,
  viewer: Viewer,
  { scope, cursor, limit }: ConversationsQuery,
): Promise<Paged<Conversation>> {
  const rows = await visibleConversations(ctx, viewer, scope)
    .where(pastCursor(cursor, 'desc', { 'c.activeAt': 'text', 'c.id': 'text' }))
    .orderBy('c.activeAt', 'desc')
    .orderBy('c.id', 'desc')
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, (row) => [row.activeAt, row.id]);
  return { ...page, items: await present(ctx, viewer, page.items) };
}

export async function readConversation(ctx: Context, viewer: Viewer, id: string): Promise<Conversation> {
  const [conversation] = await present(ctx, viewer, [await visibleConversation(ctx, viewer, id)]);
  return found(conversation, 'conversation');
}

/** Two people have one conversation for each child, so starting it again answers with the same one. */
export async function startConversation(tx: Context, viewer: Viewer, input: NewConversation): Promise<Conversation> {
  const pairing = found(
    (await allowedPairings(tx, viewer, [input.withUserId])).find(
      (each) => otherParty(viewer, each) === input.withUserId && (!input.childId || each.childId === input.childId),
    ),
    'person',
  );
  const members = [pairing.guardianId, pairing.staffId];
  const existing = await visibleConversations(tx, viewer, 'mine')
    .where(among('c.guardianId', members))
    .where(among('c.staffId', members))
    .where('c.childId', pairing.childId ? '=' : 'is', pairing.childId)
    .execute();
  let id = existing.find((row) => row.open)?.id;
  if (!id) {
    id = newId();
    await tx.db
      .insertInto('conversations')
      .values({ id, ...pairing, lastSeq: 0, activeAt: stamp(tx) })
      .execute();
  }
  return readConversation(tx, viewer, id);
}
