import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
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
