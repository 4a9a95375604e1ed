import { CORNERS, guideOf, POINT_KINDS } from '@academy/contract/phrases';
import type { RecurringStrength, ReviewedTarget, SeasonPicture } from '@academy/contract/playerStory';
import type { Target } from '@academy/contract/targets';
import { groupBy, idsOf } from '../db/rows';
import type { History, SharedNote } from './history';
import { targetIdOf, wordingKey } from './wording';

const MAX_STRENGTHS = 5;

export function presentId(renamed: History['renamed'], targetId: string): string {
  return renamed.findLast(([was]) => was === targetId)?.[1] ?? targetId;
}

/** The target that a review speaks of, under its present wording. None, once no shared note sets it. */
function reviewedIn<Found>(targets: Map<string, Found>, renamed: History['renamed'], id: string): Found | undefined {
  return targets.get(id) ?? targets.get(presentId(renamed, id));
}

/** What a note says of earlier targets, in their words. */
export function reviewsIn(
  { targetReviews }: Pick<SharedNote, 'targetReviews'>,
  targets: Map<string, { text: string }>,
  renamed: History['renamed'],
): ReviewedTarget[] {
  return targetReviews.flatMap(({ targetId, outcome }) => {
    const target = reviewedIn(targets, renamed, targetId);
    return target ? [{ targetId, text: target.text, outcome }] : [];
  });
}

/** Replays the notes in the order they were shared. The target that a note touched last comes first. */
export function targetsOf({ childId, notes, renamed }: History): Target[] {
  const targets = new Map<string, Target>();
  function bringForward(target: Target): void {
    targets.delete(target.id);
    targets.set(target.id, target);
  }

  for (const { targetReviews, focusAreas, pointGuides, sharedAt } of notes) {
    for (const { targetId, outcome } of targetReviews.toReversed()) {
      const target = reviewedIn(targets, renamed, targetId);
      // A draft written before another coach closed a target must not open it again.
      if (target?.status === 'working') bringForward({ ...target, status: outcome, notedAt: sharedAt });
    }
    for (const text of focusAreas.toReversed()) {
      const id = targetIdOf(childId, text);
      const earlier = targets.get(id);
      bringForward({
        id,
        text,
        tryAtHome: guideOf(pointGuides, 'focusAreas', text)?.tryAtHome || earlier?.tryAtHome || null,
        status: 'working',
        setAt: earlier?.status === 'working' ? earlier.setAt : sharedAt,
        notedAt: sharedAt,
      });
    }
  }
  return [...targets.values()].reverse();
}

/** Strengths that more than one note names: the most often named first, then the most recent. */
export function recurringStrengths(notes: SharedNote[]): RecurringStrength[] {
  const mentions = notes.toReversed().flatMap(({ id, strengths }) => strengths.map((text) => ({ id, text })));
  return [...groupBy(mentions, ({ text }) => wordingKey(text)).values()]
    .map((same) => ({ text: same[0]?.text ?? '', notes: new Set(idsOf(same)).size }))
    .filter((strength) => strength.notes > 1)
    .sort((first, second) => second.notes - first.notes)
    .slice(0, MAX_STRENGTHS);
}

export function pictureOf(season: number, notes: SharedNote[]): SeasonPicture {
  const blank = CORNERS.map((corner) => [corner, { strengths: 0, focusAreas: 0 }]);
  const corners = Object.fromEntries(blank) as SeasonPicture['corners'];
  let unplaced = 0;
  for (const note of notes) {
    for (const kind of POINT_KINDS) {
      for (const text of note[kind]) {
        const guide = guideOf(note.pointGuides, kind, text);
        if (guide) corners[guide.corner][kind] += 1;
        else unplaced += 1;
      }
    }
  }
  return { season, notes: notes.length, corners, unplaced };
}
