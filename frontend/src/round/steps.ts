import { clubDay } from '@academy/contract/clubTime';
import type { CoachedPlayer, RecentEvent, SquadSheet } from '@academy/contract/coaching';
import type { FeedbackContent } from '@academy/contract/feedback';
import { DAY_MS, type ClubZone } from '@academy/contract/time';
import type { Standing } from '@/components/eventLooks';
import { draftOf, unfinishedKeys, type Draft } from '@/feedback/drafts';
import type { KeptDrafts } from '@/feedback/keptDrafts';
import { BLANK_NOTE, isBlank, hasNoFaults } from '@/feedback/noteContent';

export interface Step {
  player: CoachedPlayer;
  draft: Draft;
  state: 'blank' | 'unfinished' | 'ready' | 'shared';
  /** Only in a round for an event. */
  standing?: Standing;
}

interface Clock {
  now: number;
  zone: ClubZone;
}

/** A round is for an event, or else for the club's day on which it began, when it needs a title. */
type Occasion = { event: RecentEvent } | { event?: undefined; day: string; title: string; clock: Clock };

/** Less than a week, so that a forgotten draft cannot show next week's round as already shared. */
const RESUMES_FOR_MS = 6 * DAY_MS;

const STANDINGS: (Standing | undefined)[] = ['going', 'unanswered', 'not_going'];

export function keyPrefix(event: RecentEvent | undefined): string {
  return event ? `event:${event.id}:` : 'squad:';
}

const isSquadKey = (key: string): boolean => key.startsWith(keyPrefix(undefined));
const dayOf = (squadKey: string): string => squadKey.split(':')[1] ?? '';

/** A player's notes from squad rounds that are not over: those still unshared, and the last one if it went today. */
function keysInHand(player: CoachedPlayer, kept: KeptDrafts, { now, zone }: Clock): string[] {
  const { lastNote } = player;
  const wentToday = lastNote && clubDay(lastNote.datedAt, zone) >= clubDay(now, zone);
  return [...unfinishedKeys(player, kept), ...(wentToday ? [lastNote.draftKey] : [])].filter(isSquadKey);
}

/** The day on which the squad round that is under way began, or else today. */
export function squadRoundDay({ players }: SquadSheet, kept: KeptDrafts, clock: Clock): string {
  const earliest = clubDay(clock.now - RESUMES_FOR_MS, clock.zone);
  const days = players.flatMap((player) => keysInHand(player, kept, clock)).map(dayOf);
  return days.filter((day) => day >= earliest).sort()[0] ?? clubDay(clock.now, clock.zone);
}

/** Every device works out the same key, which is what makes a round resume anywhere and share once. */
function keyFor(player: CoachedPlayer, occasion: Occasion, kept: KeptDrafts): string {
  const prefix = keyPrefix(occasion.event);
  if (occasion.event) return `${prefix}${player.id}`;
  const shared = player.sharedKeys.find((key) => isSquadKey(key) && dayOf(key) >= occasion.day);
  return keysInHand(player, kept, occasion.clock)[0] ?? shared ?? `${prefix}${occasion.day}:${player.id}`;
}

function blankFor(occasion: Occasion): FeedbackContent {
  if (!occasion.event) return { ...BLANK_NOTE, type: 'one_to_one', title: occasion.title };
  const { id, kind, title } = occasion.event;
  return { ...BLANK_NOTE, type: kind === 'training' ? 'reflection' : 'match_review', eventId: id, title };
}

function standingOf({ id }: CoachedPlayer, { goingIds, notGoingIds }: RecentEvent): Standing {
  if (goingIds.includes(id)) return 'going';
  return notGoingIds.includes(id) ? 'not_going' : 'unanswered';
}

function stateOf(player: CoachedPlayer, { key, values, rival, kept }: Draft): Step['state'] {
  if (player.sharedKeys.includes(key)) return 'shared';
  if (isBlank(values)) return 'blank';
  return hasNoFaults(values) && !rival && !kept?.refusal ? 'ready' : 'unfinished';
}

/** For an event, those who were Going come first, by name. Otherwise the sheet's order stands. */
export function stepsOf(sheet: SquadSheet, occasion: Occasion, kept: KeptDrafts): Step[] {
  const blank = blankFor(occasion);
  const steps = sheet.players.map((player) => {
    const draft = draftOf(player, keyFor(player, occasion, kept), kept, blank);
    return {
      player,
      draft,
      state: stateOf(player, draft),
      standing: occasion.event && standingOf(player, occasion.event),
    };
  });
  if (!occasion.event) return steps;
  return steps.sort(
    (first, second) =>
      STANDINGS.indexOf(first.standing) - STANDINGS.indexOf(second.standing) ||
      first.player.firstName.localeCompare(second.player.firstName),
  );
}

export function isDone({ state }: Step): boolean {
  return state === 'ready' || state === 'shared';
}

export function isWaiting({ state }: Step): boolean {
  return state === 'ready' || state === 'unfinished';
}
