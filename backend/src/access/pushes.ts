import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import { among } from '../db/queries';
import type { Tables } from '../db/tables';
import { ownChildIds } from './standing';
import type { Viewer } from './viewer';

/** The viewer's own pushes, less those that name a child they no longer look after or coach. */
export function pushIsVisible(row: ExpressionBuilder<Tables, 'pushes'>, viewer: Viewer): Expression<SqlBool> {
  const theirs = row('userId', '=', viewer.id);
  if (viewer.role === 'admin') return theirs;
  const coached = row
    .selectFrom('children')
    .select('children.id')
    .where(among('squadId', viewer.coachedSquadIds))
    .where('archivedAt', 'is', null);
  return row.and([
    theirs,
    row.or([row('childId', 'is', null), among('childId', ownChildIds(viewer)), row('childId', 'in', coached)]),
  ]);
}

/** A condition on `pushes`: the same rule for each one's own recipient, whose access may have changed while it waited. */
export const STILL_DELIVERABLE = sql<SqlBool>`exists (
  select 1 from users u where u.id = pushes."userId" and u.status = 'active' and (
    pushes."childId" is null or u.role = 'admin' or exists (
      select 1 from children k where k.id = pushes."childId" and k."archivedAt" is null and (
        exists (select 1 from guardianships g where g."childId" = k.id and g."userId" = u.id)
        or exists (select 1 from "squadCoaches" s where s."squadId" = k."squadId" and s."userId" = u.id)))))`;
