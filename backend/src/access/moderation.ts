import type { Context } from '../platform/context';
import { activeUserIds } from './recipients';
import type { Viewer } from './viewer';

/** Who moderates something by `authorId`: the other admins, or the author when the club has no other. */
export async function moderatorIdsFor(ctx: Context, authorId?: string | null): Promise<string[]> {
  const adminIds = await activeUserIds(ctx, 'admin');
  const others = adminIds.filter((id) => id !== authorId);
  return others.length > 0 ? others : adminIds;
}

/** Only the club's sole admin sees a report about their own words. */
export async function moderatesOwnWords(ctx: Context, viewer: Viewer): Promise<boolean> {
  return (await moderatorIdsFor(ctx, viewer.id)).includes(viewer.id);
}
