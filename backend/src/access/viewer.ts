import { hash } from 'node:crypto';
import type { Role } from '@academy/contract/people';
import { sql } from 'kysely';
import type { Bit } from '../db/tables/bit';
import { stamp, type Context } from '../platform/context';
import { unauthenticated } from '../platform/refusals';
import { needsTwoStep } from './twoStep';

/** Who is asking. Read afresh for every request and socket event, so a change of access holds at once. */
export interface Viewer {
  id: string;
  signInId: string;
  role: Role;
  /** Their own children, whatever their role. Archived children are left out. */
  children: { id: string; squadId: string }[];
  coachedSquadIds: string[];
  /** Their role needs two-step sign-in and they have not set it up. */
  owesTwoStep?: boolean;
}

interface ViewerRow {
  id: string;
  signInId: string;
  role: Role;
  childId: string | null;
  squadId: string | null;
  coachedSquadId: string | null;
  enrolledId: string | null;
  coachesNeedTwoStep: Bit;
}

/** Tokens are long and random, so a plain hash is enough to keep a stolen database from signing in. */
export function tokenHash(token: string): string {
  return hash('sha256', token, 'base64url');
}

async function readViewer(ctx: Context, signInId: ReturnType<typeof sql>): Promise<Viewer> {
  const { rows } = await sql<ViewerRow>`
    select u.id, s.id as "signInId", u.role, a."userId" as "enrolledId",
      (select "coachesNeedTwoStep" from club) as "coachesNeedTwoStep",
      c.id as "childId", c."squadId", k."squadId" as "coachedSquadId"
    from "signIns" s
    join users u on u.id = s."userId" and u.status = 'active'
    left join authenticators a on a."userId" = u.id and a."offeredTo" is null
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
    owesTwoStep: !user.enrolledId && needsTwoStep(ctx.config, user.role, user),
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
