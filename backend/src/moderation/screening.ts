import type { Context } from '../platform/context';
import { breaksMessagingRules } from './filter';

export const BLOCKED_REASON = 'Blocked by the word filter.';

/** Whether the word filter stops this text. The club's names are read only when one of them might excuse it. */
export async function isBlocked(ctx: Context, text: string): Promise<boolean> {
  if (!breaksMessagingRules(text, [])) return false;
  const members = await ctx.db
    .selectFrom('users')
    .select('displayName as name')
    .union(ctx.db.selectFrom('children').select('firstName as name'))
    .execute();
  const names = members.map((member) => member.name);
  return breaksMessagingRules(text, names);
}
