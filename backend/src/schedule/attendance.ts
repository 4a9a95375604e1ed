import type { ExpectedPlayer } from '@academy/contract/events';
import type { Paged } from '@academy/contract/http';
import { attendanceSquadIds, visibleEvent } from '../access/events';
import type { Viewer } from '../access/viewer';
import { among } from '../db/queries';
import { namesakeHintsInList, shownName } from '../people/namesakes';
import type { Context } from '../platform/context';
import { forbidden } from '../platform/refusals';

/** Every player of the event's squads that the viewer runs, with or without an answer. */
export async function readAttendance(ctx: Context, viewer: Viewer, eventId: string): Promise<Paged<ExpectedPlayer>> {
  const squadIds = attendanceSquadIds(viewer, await visibleEvent(ctx, viewer, eventId));
  if (squadIds.length === 0) throw forbidden('Only the squad’s coaches and admins can see who is attending.');
  const players = await ctx.db
    .selectFrom('children')
    .leftJoin('rsvps', (join) => join.onRef('rsvps.childId', '=', 'children.id').on('eventId', '=', eventId))
    .select(['children.id', 'firstName', 'lastInitial', 'squadId', 'answer'])
    .where(among('squadId', squadIds))
    .where('archivedAt', 'is', null)
    .orderBy('children.id')
    .execute();
  const hints = await namesakeHintsInList(ctx, players);
  const items = players
    .sort((first, second) => shownName(first).localeCompare(shownName(second), 'en'))
    .map(({ id, ...player }) => ({ childId: id, ...player, guardianName: hints.get(id)?.[0] ?? null }));
  return { items, nextCursor: null };
}
