import type { ClubProfile } from '@academy/contract/people';
import type { Context } from '../platform/context';
import { describeZone } from './zones';

export async function readClub(ctx: Context): Promise<ClubProfile> {
  const { name, timeZone } = await ctx.db.selectFrom('club').select(['name', 'timeZone']).executeTakeFirstOrThrow();
  return { name, zone: describeZone(timeZone, ctx.now()) };
}
