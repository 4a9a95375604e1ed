import { childName } from '@academy/contract/people';
import type { ClubReach, EventReach, FamilyReach, Obstacle } from '@academy/contract/reach';
import { sql, type Expression, type SqlBool } from 'kysely';
import { attendanceSquadIds, visibleEvent } from '../access/events';
import type { Viewer } from '../access/viewer';
import { among } from '../db/queries';
import { groupBy, idsOf } from '../db/rows';
import { readMailHealth } from '../outbox/mailHealth';
import { stamp, type Context } from '../platform/context';
import { forbidden } from '../platform/refusals';
import { NEWS_KINDS } from './held';
import { REPORT_LIFE_MS } from './rules';

/** An expression on `users`. */
function obstacleOf(ctx: Context): Expression<Obstacle | null> {
  return sql`case
    when users.status = 'suspended' then 'suspended'
    when users.status = 'invited' and users."invitedAt" is null then 'not_invited'
    when users.status = 'invited' then 'never_signed_in'
    when exists (select 1 from "signIns" s join "phoneSyncs" p on p."signInId" = s.id
      where s."userId" = users.id and s."expiresAt" > ${stamp(ctx)} and p."syncedAt" > ${stamp(ctx, -REPORT_LIFE_MS)})
      then null
    when users."emailProvenAt" is null then 'address_unproven'
    when users."reminderEmails" = 0 then 'emails_off'
    when exists (select 1 from mailboxes m where m."userId" = users.id and m."refusedAt" is not null)
      then 'address_refused'
    end`;
}

/** Every family in these squads, or in the club, by its first child's name. */
async function readFamilies(ctx: Context, squadIds?: string[]): Promise<FamilyReach[]> {
  const rows = await ctx.db
    .selectFrom('children')
    .leftJoin('guardianships', 'guardianships.childId', 'children.id')
    .leftJoin('users', 'users.id', 'guardianships.userId')
    .select(['children.id', 'firstName', 'lastInitial', 'squadId', 'userId', 'displayName'])
    .select(sql<Obstacle | null>`${obstacleOf(ctx)}`.as('obstacle'))
    .where('archivedAt', 'is', null)
    .$if(!!squadIds, (all) => all.where(among('squadId', squadIds ?? [])))
    .orderBy('firstName')
    .orderBy('children.id')
    .orderBy('userId')
    .execute();
  const children = groupBy(rows, (row) => row.id).values();
  const families = groupBy(children, (links) => links.map((link) => link.userId ?? link.id).join());
  return [...families.values()].map((siblings) => ({
    children: siblings.map(([child]) => ({ id: child!.id, name: childName(child!), squadId: child!.squadId })),
    guardians: siblings[0]!.flatMap(({ userId, displayName, obstacle }) =>
      userId ? { id: userId, displayName: displayName ?? '', obstacle } : [],
    ),
  }));
}

/** Whose phone has synced the event since its last edit, was emailed this revision, or has answered since. */
async function informedUserIds(
  ctx: Context,
  eventId: string,
  squadIds: string[],
  userIds: string[],
): Promise<Set<string>> {
  const { db } = ctx;
  const { revision, updatedAt } = await db
    .selectFrom('events')
    .selectAll()
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow();
  const unconfirmed = sql<SqlBool>`exists (select 1 from notices n
    where n."userId" = "signIns"."userId" and n."subjectId" = ${eventId} and ${among('kind', NEWS_KINDS)})`;
  const phones = await db
    .selectFrom('signIns')
    .innerJoin('phoneSyncs', 'phoneSyncs.signInId', 'signIns.id')
    .select(['userId', 'squadIds'])
    .where(among('userId', userIds))
    .where('syncedAt', '>=', updatedAt)
    .where((eb) => eb.not(unconfirmed))
    .execute();
  const emailed = await db
    .selectFrom('emailedDetails')
    .select('userId')
    .where(among('userId', userIds))
    .where('eventId', '=', eventId)
    .where('revision', '=', revision)
    .execute();
  const answered = await db
    .selectFrom('rsvps')
    .select('guardianId as userId')
    .where('eventId', '=', eventId)
    .where('updatedAt', '>', updatedAt)
    .execute();
  const synced = phones.filter((phone) => (JSON.parse(phone.squadIds) as string[]).some((id) => squadIds.includes(id)));
  return new Set([...synced, ...emailed, ...answered].flatMap((row) => row.userId ?? []));
}

export async function readEventReach(ctx: Context, viewer: Viewer, eventId: string): Promise<EventReach> {
  const event = await visibleEvent(ctx, viewer, eventId);
  const squadIds = attendanceSquadIds(viewer, event);
  if (squadIds.length === 0) throw forbidden('Only the squad’s coaches and admins can see who has the details.');
  const families = await readFamilies(ctx, squadIds);
  const userIds = families.flatMap((family) => idsOf(family.guardians));
  const informed = await informedUserIds(ctx, event.id, event.squadIds, userIds);
  const behind = families
    .filter((family) => !family.guardians.some((guardian) => informed.has(guardian.id)))
    .map(({ children, guardians }) => ({
      children,
      guardians: guardians.flatMap(({ obstacle, ...guardian }) =>
        obstacle === 'suspended' ? [] : { ...guardian, reachable: !obstacle },
      ),
    }));
  return { familyCount: families.length, behind };
}

export async function readClubReach(ctx: Context): Promise<ClubReach> {
  const families = await readFamilies(ctx);
  const unreached = families.filter((family) => family.guardians.every((guardian) => guardian.obstacle));
  return { familyCount: families.length, unreached, mail: await readMailHealth(ctx) };
}
