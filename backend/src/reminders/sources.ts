import type { MarkedSources } from '@academy/contract/heldReminders';
import type { Attendance } from '@academy/contract/reminderPlan';
import { ownChildIds } from '../access/standing';
import type { Viewer } from '../access/viewer';
import { among } from '../db/queries';
import { stamp, type Context } from '../platform/context';

/** Of each kind, soonest first. Far more than a phone holds, as a later event with a long lead can ring earlier. */
const MAX_ATTENDANCES = 500;

async function eventAttendances(ctx: Context, childIds: string[], ids?: string[]): Promise<Attendance[]> {
  const rows = await ctx.db
    .selectFrom('children')
    .innerJoin('eventSquads', 'eventSquads.squadId', 'children.squadId')
    .innerJoin('events', 'events.id', 'eventSquads.eventId')
    .leftJoin('rsvps', (rsvp) =>
      rsvp.onRef('rsvps.eventId', '=', 'events.id').onRef('rsvps.childId', '=', 'children.id'),
    )
    .select(['events.id as eventId', 'children.id as childId', 'firstName', 'answer'])
    .select(['kind', 'title', 'startAt', 'venueName', 'reminderLeadMin', 'revision', 'status', 'notes', 'rsvpDeadline'])
    .where(among('children.id', childIds))
    .where((eb) => (ids ? among('events.id', ids) : eb('eventEndAt', '>', stamp(ctx)).and('startAt', '>', stamp(ctx))))
    .orderBy('startAt')
    .orderBy('firstName')
    .limit(MAX_ATTENDANCES)
    .execute();
  return rows.map(({ status, ...row }) => ({ ...row, cancelled: status === 'cancelled' }));
}

async function bookedAttendances(ctx: Context, childIds: string[], ids?: string[]): Promise<Attendance[]> {
  const rows = await ctx.db
    .selectFrom('bookings')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .innerJoin('children', 'children.id', 'bookings.childId')
    .select(['sessionId as eventId', 'childId', 'firstName', 'title', 'startAt', 'venueName', 'sessions.status'])
    .select('revision')
    .where(among('childId', childIds))
    .where('bookings.status', '=', 'confirmed')
    .where((eb) => (ids ? among('sessions.id', ids) : eb('startAt', '>', stamp(ctx))))
    .orderBy('startAt')
    .orderBy('firstName')
    .limit(MAX_ATTENDANCES)
    .execute();
  return rows.map(({ status, ...row }) => ({
    ...row,
    kind: 'booking',
    cancelled: status === 'cancelled',
    reminderLeadMin: null,
    answer: null,
    notes: '',
    rsvpDeadline: null,
  }));
}

/** At every coming event and session, or else at those with these `ids`. */
export async function readAttendances(ctx: Context, childIds: string[], ids?: string[]): Promise<Attendance[]> {
  return [...(await eventAttendances(ctx, childIds, ids)), ...(await bookedAttendances(ctx, childIds, ids))];
}

export async function readReminderSources(ctx: Context, viewer: Viewer): Promise<MarkedSources> {
  const childIds = ownChildIds(viewer);
  const user = await ctx.db
    .selectFrom('users')
    .select(['remindersEnabled', 'reminderLeadMin'])
    // Read before the attendances, so that a change which lands between the two is not confirmed unseen.
    .select((eb) =>
      eb
        .selectFrom('notices')
        .select('notices.id')
        .where('userId', '=', viewer.id)
        .orderBy('notices.id', 'desc')
        .limit(1)
        .as('mark'),
    )
    .where('id', '=', viewer.id)
    .executeTakeFirstOrThrow();
  return {
    remindersEnabled: user.remindersEnabled === 1,
    reminderLeadMin: user.reminderLeadMin,
    changeMark: user.mark ?? 0,
    attendances: await readAttendances(ctx, childIds),
  };
}
