import type { Account, AccountChange, AccountQuery } from '@academy/contract/directory';
import type { Paged } from '@academy/contract/http';
import type { Role } from '@academy/contract/people';
import { sql } from 'kysely';
import { checkChangesAccount, checkSeesAccount } from '../access/people';
import type { Viewer } from '../access/viewer';
import { recordAct } from '../audit/record';
import { disconnectThoseOwing } from '../auth/twoStepPolicy';
import { pastCursor, toPage } from '../db/paging';
import { matchingSearch, plainName } from '../db/plainNames';
import { among } from '../db/queries';
import { groupBy, idsOf } from '../db/rows';
import type { Context } from '../platform/context';
import { found } from '../platform/refusals';
import { announceChange } from './announce';
import { recordLinks } from './links';
import { keepAnAdminBesides, liftSuspension, suspendUser } from './suspension';

const USER_COLUMNS = ['id', 'email', 'displayName', 'role', 'status', 'invitedAt', 'lastSignInAt'] as const;
type AccountRow = Pick<Account, (typeof USER_COLUMNS)[number]>;

async function withLinks(ctx: Context, users: AccountRow[]): Promise<Account[]> {
  const ids = idsOf(users);
  const children = await ctx.db
    .selectFrom('guardianships')
    .innerJoin('children', 'children.id', 'guardianships.childId')
    .select(['userId', 'id', 'firstName', 'lastInitial', 'birthYear', 'squadId'])
    .where(among('userId', ids))
    .where('archivedAt', 'is', null)
    .orderBy('firstName')
    .execute();
  const squads = await ctx.db.selectFrom('squadCoaches').selectAll().where(among('userId', ids)).execute();
  const childrenOf = groupBy(children, (row) => row.userId);
  const squadsOf = groupBy(squads, (row) => row.userId);
  return users.map((user) => ({
    ...user,
    children: (childrenOf.get(user.id) ?? []).map(({ id, firstName, lastInitial, birthYear, squadId }) => ({
      id,
      firstName,
      lastInitial,
      birthYear,
      squadId,
    })),
    coachedSquadIds: (squadsOf.get(user.id) ?? []).map((row) => row.squadId),
  }));
}

export async function listAccounts(ctx: Context, query: AccountQuery): Promise<Paged<Account>> {
  const { role, search, status, cursor, limit } = query;
  let matching = ctx.db.selectFrom('users').select([...USER_COLUMNS, 'plainName']);
  if (role) matching = role === 'staff' ? matching.where('role', '<>', 'parent') : matching.where('role', '=', role);
  if (status === 'never_signed_in') matching = matching.where('lastSignInAt', 'is', null);
  else if (status) matching = matching.where('status', '=', status);
  const rows = await matching
    .where(matchingSearch(search, (word) => sql`("plainName" like ${word} or email like ${word})`))
    .where(pastCursor(cursor, 'asc', { plainName: 'text', id: 'text' }))
    .orderBy('plainName')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, (user) => [user.plainName, user.id]);
  return {
    ...page,
    items: await withLinks(
      ctx,
      page.items.map(({ plainName: _plainName, ...user }) => user),
    ),
  };
}

export async function readAccount(ctx: Context, viewer: Viewer, userId: string): Promise<Account> {
  checkSeesAccount(viewer, userId);
  const users = await ctx.db.selectFrom('users').select(USER_COLUMNS).where('id', '=', userId).execute();
  return found((await withLinks(ctx, users))[0], 'person');
}

async function changeRole(tx: Context, actorId: string, account: Account, role: Role): Promise<void> {
  await keepAnAdminBesides(tx, account.id);
  await tx.db.updateTable('users').set({ role }).where('id', '=', account.id).execute();
  await disconnectThoseOwing(tx);
  await recordAct(tx, {
    action: 'user.role_changed',
    actorId,
    target: { type: 'user', id: account.id },
    detail: { from: account.role, to: role },
  });
  if (role === 'parent') {
    // Otherwise their old squads would come back unasked if they were made a coach again.
    await tx.db.deleteFrom('squadCoaches').where('userId', '=', account.id).execute();
    for (const id of account.coachedSquadIds) {
      await recordLinks(tx, 'coach', { actorId, target: { type: 'squad', id } }, { added: [], removed: [account.id] });
    }
  }
  await announceChange(tx, [account.id]);
}

export async function changeAccount(
  tx: Context,
  viewer: Viewer,
  userId: string,
  { displayName, role, status }: AccountChange,
): Promise<Account> {
  checkChangesAccount(viewer, userId);
  const account = await readAccount(tx, viewer, userId);
  if (displayName && displayName !== account.displayName) {
    await tx.db
      .updateTable('users')
      .set({ displayName, plainName: plainName(displayName) })
      .where('id', '=', userId)
      .execute();
    await recordAct(tx, { action: 'user.renamed', actorId: viewer.id, target: { type: 'user', id: userId } });
    await announceChange(tx, [userId]);
  }
  if (role && role !== account.role) await changeRole(tx, viewer.id, account, role);
  if (status === 'suspended' && account.status !== 'suspended') await suspendUser(tx, viewer.id, userId);
  if (status === 'active' && account.status === 'suspended') await liftSuspension(tx, viewer.id, userId);
  return readAccount(tx, viewer, userId);
}
