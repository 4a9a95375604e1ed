import { ageStage } from '@academy/contract/ageStage';
import type { RecentEvent, SquadSheet } from '@academy/contract/coaching';
import { DAY_MS } from '@academy/contract/time';
import { checkSeesSquadSheet } from '../access/feedback';
import type { Viewer } from '../access/viewer';
import { among } from '../db/queries';
import { groupBy, idsOf } from '../db/rows';
import { squadPlayers } from '../feedback/players';
import { readNotes } from '../feedback/reading';
import { stamp, type Context } from '../platform/context';
import { found } from '../platform/refusals';
import { latestAnswersOf } from '../story/answers';
import { readNoteIds } from '../story/reads';
import { openTargetsOf } from '../story/targets';
import { lastSharedNotes, noteIdsOf } from './lastNotes';

const RECENT_MS = 60 * DAY_MS;
/** A coach who opens the app at home must find the match in it afterwards, with no signal. */
const AHEAD_MS = 14 * DAY_MS;
const MAX_EVENTS = 60;

async function recentEvents(ctx: Context, squadId: string, childIds: string[]): Promise<RecentEvent[]> {
  const events = await ctx.db
    .selectFrom('eventSquads')
    .innerJoin('events', 'events.id', 'eventId')
    .select(['id', 'kind', 'title', 'startAt'])
    .where('squadId', '=', squadId)
    .where('status', '=', 'scheduled')
    .where('eventEndAt', '>', stamp(ctx, -RECENT_MS))
    .where('eventStartAt', '<=', stamp(ctx, AHEAD_MS))
    .orderBy('eventStartAt', 'desc')
    .limit(MAX_EVENTS)
    .execute();
  const rsvps = await ctx.db
    .selectFrom('rsvps')
    .select(['eventId', 'childId', 'answer'])
    .where(among('eventId', idsOf(events)))
    .where(among('childId', childIds))
    .execute();
  const byEvent = groupBy(rsvps, ({ eventId }) => eventId);
  const answering = (eventId: string, answer: string): string[] =>
    (byEvent.get(eventId) ?? []).filter((rsvp) => rsvp.answer === answer).map(({ childId }) => childId);
  return events.map((event) => ({
    ...event,
    goingIds: answering(event.id, 'going'),
    notGoingIds: answering(event.id, 'not_going'),
  }));
}

export async function readSquadSheet(ctx: Context, viewer: Viewer, squadId: string): Promise<SquadSheet> {
  checkSeesSquadSheet(viewer, squadId);
  const squad = await ctx.db.selectFrom('squads').select('name').where('id', '=', squadId).executeTakeFirst();
  const squadName = found(squad, 'squad').name;
  const members = await squadPlayers(ctx, viewer, squadId);
  const childIds = idsOf(members);
  const ownNotes = await ctx.db
    .selectFrom('feedback')
    .select(['id', 'childId', 'draftKey', 'visibility'])
    .where(among('childId', childIds))
    .where('coachId', '=', viewer.id)
    .where((eb) => eb('visibility', '=', 'draft').or('datedAt', '>=', stamp(ctx, -RECENT_MS - AHEAD_MS)))
    .execute();
  const draftIds = ownNotes.filter(({ visibility }) => visibility === 'draft').map(({ id }) => id);
  const sharedByChild = groupBy(
    ownNotes.filter(({ visibility }) => visibility === 'shared'),
    ({ childId }) => childId,
  );
  const lastIds = noteIdsOf(await lastSharedNotes(ctx, [squadId]));
  const notesByChild = groupBy(await readNotes(ctx, viewer, [...lastIds, ...draftIds]), ({ childId }) => childId);
  const read = await readNoteIds(ctx, lastIds);
  const targets = await openTargetsOf(ctx, childIds);
  const answers = await latestAnswersOf(ctx, childIds);

  const players = members.map((player) => {
    const notes = notesByChild.get(player.id) ?? [];
    const lastNote = notes.find(({ visibility }) => visibility === 'shared') ?? null;
    return {
      ...player,
      usualStage: ageStage(player, ctx.now()),
      lastNote,
      lastNoteRead: !!lastNote && read.has(lastNote.id),
      openTargets: targets.get(player.id) ?? [],
      latestAnswer: answers.get(player.id)?.[0] ?? null,
      drafts: notes.filter(({ visibility }) => visibility === 'draft'),
      sharedKeys: (sharedByChild.get(player.id) ?? []).map(({ id, draftKey }) => draftKey ?? id),
    };
  });
  players.sort((first, second) => (first.lastSharedAt ?? '').localeCompare(second.lastSharedAt ?? ''));
  return { squadId, squadName, players, events: await recentEvents(ctx, squadId, childIds) };
}
