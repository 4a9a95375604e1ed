import { sql, type Expression, type Selectable, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Tables } from '../db/tables';
import type { Context } from '../platform/context';
import { forbidden, found } from '../platform/refusals';
import { activeUserIds } from './recipients';
import type { Viewer } from './viewer';

// These read the links as they stand, so a change of child, squad or role holds at once. `c` is the conversation.
const GUARDIAN_STAYS = sql<SqlBool>`(c."childId" is null or exists (
  select 1 from guardianships g join children k on k.id = g."childId"
  where g."childId" = c."childId" and g."userId" = c."guardianId" and k."archivedAt" is null))`;

const STAFF_STAYS = sql<SqlBool>`exists (
  select 1 from users u where u.id = c."staffId" and (u.role = 'admin' or (u.role = 'coach' and exists (
    select 1 from "squadCoaches" s join children k on k."squadId" = s."squadId"
    where s."userId" = u.id and k.id = c."childId" and k."archivedAt" is null))))`;

const NOBODY_SUSPENDED = sql<SqlBool>`2 = (
  select count(*) from users u where u.id in (c."guardianId", c."staffId") and u.status <> 'suspended')`;

export type ConversationRow = Selectable<Tables['conversations']> & {
  /** Truthy while both members are still connected by the child, or the member of staff is an admin. */
  open: SqlBool;
};

type ConversationQuery = SelectQueryBuilder<Tables & { c: Tables['conversations'] }, 'c', ConversationRow>;

function takesPart(viewer: Viewer): Expression<SqlBool> {
  return sql`((c."guardianId" = ${viewer.id} and ${GUARDIAN_STAYS}) or (c."staffId" = ${viewer.id} and ${STAFF_STAYS}))`;
}

/** `mine` is those the viewer takes part in. `club` adds, for an admin, the ones they are a silent member of. */
export function visibleConversations(ctx: Context, viewer: Viewer, scope: 'mine' | 'club'): ConversationQuery {
  const all = ctx.db
    .selectFrom('conversations as c')
    .selectAll('c')
    .select(sql<SqlBool>`(${GUARDIAN_STAYS} and ${STAFF_STAYS} and ${NOBODY_SUSPENDED})`.as('open'));
  return scope === 'club' && viewer.role === 'admin' ? all : all.where(takesPart(viewer));
}

export async function visibleConversation(
  ctx: Context,
  viewer: Viewer,
  id: string,
  what = 'conversation',
): Promise<ConversationRow> {
  return found(await visibleConversations(ctx, viewer, 'club').where('c.id', '=', id).executeTakeFirst(), what);
}

export function memberIdsOf(conversation: Pick<ConversationRow, 'guardianId' | 'staffId'>): string[] {
  return [conversation.guardianId, conversation.staffId].filter((id) => id !== null);
}

export function isMember(viewer: Viewer, conversation: ConversationRow): boolean {
  return memberIdsOf(conversation).includes(viewer.id);
}

export function checkMaySend(viewer: Viewer, conversation: ConversationRow): void {
  if (!isMember(viewer, conversation)) throw forbidden('Admins can read this conversation, but not write in it.');
  if (!conversation.open) throw forbidden('This conversation is closed. Start a new one from Messages.');
}

/** Everyone who may hold a copy of the thread: the members who can still read it, and the admins. */
export async function readerIdsOf(ctx: Context, conversationId: string): Promise<string[]> {
  const members = await ctx.db
    .selectFrom('conversations as c')
    .select([
      sql<string | null>`case when ${GUARDIAN_STAYS} then c."guardianId" end`.as('guardianId'),
      sql<string | null>`case when ${STAFF_STAYS} then c."staffId" end`.as('staffId'),
    ])
    .where('c.id', '=', conversationId)
    .executeTakeFirstOrThrow();
  return [...new Set([...memberIdsOf(members), ...(await activeUserIds(ctx, 'admin'))])];
}
