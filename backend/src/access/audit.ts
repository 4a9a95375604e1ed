import { sql, type Expression, type SqlBool } from 'kysely';
import { ALWAYS } from '../db/queries';
import type { Context } from '../platform/context';
import { moderatesOwnWords } from './moderation';
import type { Viewer } from './viewer';

/** A condition on `audit`. It keeps from an admin the reports about their own messages, as the queue does. */
export async function actsSeenBy(ctx: Context, viewer: Viewer): Promise<Expression<SqlBool>> {
  if (await moderatesOwnWords(ctx, viewer)) return ALWAYS;
  return sql`not (audit.action like 'report.%' and exists (
    select 1 from messages m where m.id = audit."targetId" and m."senderId" = ${viewer.id}))`;
}
