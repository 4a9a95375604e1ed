import type { AuditEntry, AuditKind, AuditQuery } from '@academy/contract/audit';
import type { Paged } from '@academy/contract/http';
import { childName } from '@academy/contract/people';
import { sql, type Expression, type SqlBool } from 'kysely';
import { actsSeenBy } from '../access/audit';
import type { Viewer } from '../access/viewer';
import { pastCursor, toPage } from '../db/paging';
import { ALWAYS, among } from '../db/queries';
import type { Context } from '../platform/context';

type Act = Omit<AuditEntry, 'names'>;

const NOUNS: Record<AuditKind, string[]> = {
  sign_ins: ['sign_in', 'password', 'two_step'],
  membership: ['user', 'child', 'guardian', 'coach', 'squad', 'roster', 'club'],
  safeguarding: ['conversation', 'message', 'report', 'image', 'post', 'feedback'],
  data: ['family', 'deletion', 'rules'],
};

function ofKind(kind: AuditKind | undefined): Expression<SqlBool> {
  if (!kind) return ALWAYS;
  const matches = NOUNS[kind].map((noun) => sql`"action" like ${`${noun}.%`}`);
  return sql`(${sql.join(matches, sql` or `)})`;
}

function involving(userId: string | undefined): Expression<SqlBool> {
  if (!userId) return ALWAYS;
  const threads = sql`select id from conversations where "guardianId" = ${userId} or "staffId" = ${userId}`;
  // A link's target is the child or squad, and its adult is all of the detail.
  return sql`("actorId" = ${userId} or "targetId" = ${userId} or "targetId" in (${threads})
    or detail = ${JSON.stringify({ userId })})`;
}

function idsIn(act: Act): string[] {
  return [act.actorId, act.targetId, ...Object.values(act.detail)].filter((value) => typeof value === 'string');
}

async function namesOf({ db }: Context, ids: string[]): Promise<Map<string, string>> {
  const wanted = among('id', ids);
  const users = await db.selectFrom('users').select(['id', 'displayName as name']).where(wanted).execute();
  const squads = await db.selectFrom('squads').select(['id', 'name']).where(wanted).execute();
  const children = await db.selectFrom('children').select(['id', 'firstName', 'lastInitial']).where(wanted).execute();
  const named = [...users, ...squads, ...children.map((child) => ({ id: child.id, name: childName(child) }))];
  return new Map(named.map(({ id, name }) => [id, name]));
}

/** Says whose conversation was read. It is looked up like a name, so that it goes when they are erased. */
async function withMembers({ db }: Context, acts: Act[]): Promise<Act[]> {
  const ids = acts.flatMap(({ targetType, targetId }) => (targetType === 'conversation' && targetId) || []);
  const threads = await db
    .selectFrom('conversations')
    .select(['id', 'guardianId', 'staffId', 'childId'])
    .where(among('id', ids))
    .execute();
  const membersOf = new Map<string | null, Act['detail']>(threads.map(({ id, ...members }) => [id, members]));
  return acts.map((act) => ({ ...act, detail: { ...act.detail, ...membersOf.get(act.targetId) } }));
}

export async function listAudit(ctx: Context, viewer: Viewer, query: AuditQuery): Promise<Paged<AuditEntry>> {
  const rows = await ctx.db
    .selectFrom('audit')
    .selectAll()
    .where(await actsSeenBy(ctx, viewer))
    .where(ofKind(query.kind))
    .where(involving(query.userId))
    .where(pastCursor(query.cursor, 'desc', { id: 'integer' }))
    .orderBy('id', 'desc')
    .limit(query.limit + 1)
    .execute();
  const page = toPage(rows, query.limit, (row) => [row.id]);
  const recorded = page.items.map((row) => ({ ...row, detail: JSON.parse(row.detail) as Act['detail'] }));
  const acts = await withMembers(ctx, recorded);
  const names = await namesOf(ctx, [...new Set(acts.flatMap(idsIn))]);
  const items = acts.map((act) => {
    const ids = idsIn(act);
    return { ...act, names: Object.fromEntries([...names].filter(([id]) => ids.includes(id))) };
  });
  return { ...page, items };
}
