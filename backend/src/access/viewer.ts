import { hash } from 'node:crypto';
import type { Role } from '@academy/contract/people';
import { sql } from 'kysely';
import { stamp, type Context } from '../platform/context';
import { unauthenticated } from '../platform/refusals';

/** Who is asking. Read afresh for every request and socket event, so a change of access holds at once. */
export interface Viewer {
  id: string;
  signInId: string;
  role: Role;
  /** Their own children, whatever their role. Archived children are left out. */
  children: { id: string; squadId: string }[];
  coachedSquadIds: string[];
}

interface ViewerRow {
  id: string;
  signInId: string;
  role: Role;
  childId: string | null;
  squadId: string | null;
  coachedSquadId: string | null;
}

/** Tokens are long and random, so a plain hash is enough to keep a stolen database from signing in. */
export function tokenHash(token: string): string {
  return hash('sha256', token, 'base64url');
}

async function readViewer(ctx: Context, signInId: ReturnType<typeof sql>): Promise<Viewer> {
  const { rows } = await sql<ViewerRow>`
    select u.id, s.id as "signInId", u.role,
      c.id as "childId", c."squadId", k."squadId" as "coachedSquadId"
    from "signIns" s
    join users u on u.id = s."userId" and u.status = 'active'
    left join guardianships g on g."userId" = u.id
    left join children c on c.id = g."childId" and c."archivedAt" is null
    left join "squadCoaches" k on k."userId" = u.id and u.role <> 'parent'
    where s.id = ${signInId} and s."expiresAt" > ${stamp(ctx)}`.execute(ctx.db);
  const [user] = rows;
  if (!user) throw unauthenticated();

  const children = new Map(rows.flatMap(({ childId, squadId }) => (childId && squadId ? [[childId, squadId]] : [])));
  return {
    id: user.id,
    signInId: user.signInId,
    role: user.role,
    children: [...children].map(([id, squadId]) => ({ id, squadId })),
    coachedSquadIds: [...new Set(rows.flatMap((row) => row.coachedSquadId ?? []))],
  };
}

export function viewerOfToken(ctx: Context, accessToken: string): Promise<Viewer> {
  return readViewer(
    ctx,
    sql`(select "signInId" from "accessTokens" where hash = ${tokenHash(accessToken)} and "expiresAt" > ${stamp(ctx)})`,
  );
}

export function viewerOfSignIn(ctx: Context, signInId: string): Promise<Viewer> {
  return readViewer(ctx, sql`${signInId}`);
}
