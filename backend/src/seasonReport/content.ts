import { showClubTime } from '@academy/contract/clubTime';
import type { FeedbackContent } from '@academy/contract/feedback';
import { childName } from '@academy/contract/people';
import {
  seasonName,
  seasonReportFileName,
  type RecurringStrength,
  type ReviewedTarget,
  type SeasonPicture,
} from '@academy/contract/playerStory';
import type { Viewer } from '../access/viewer';
import { readClub } from '../club/profile';
import { readPlayer } from '../feedback/players';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusals';
import { pictureOf, recurringStrengths, reviewsIn, targetsOf } from '../story/derive';
import { readHistory, seasonOf } from '../story/history';

export interface PrintedNote extends Pick<FeedbackContent, 'type' | 'title' | 'body' | 'strengths' | 'focusAreas'> {
  date: string;
  coachName: string | null;
  reviewedTargets: ReviewedTarget[];
}

/** Everything that a report prints, with its dates already in the club's time. */
export interface ReportContent {
  fileName: string;
  clubName: string;
  childName: string;
  /** Null for an earlier season, when the child may have been in another squad. */
  squadName: string | null;
  seasonName: string;
  madeOn: string;
  /** As they stood after the season's last note. */
  openTargets: { text: string; tryAtHome: string | null }[];
  achieved: { text: string; date: string }[];
  strengths: RecurringStrength[];
  picture: SeasonPicture;
  notes: PrintedNote[];
}

export async function readReportContent(
  ctx: Context,
  viewer: Viewer,
  childId: string,
  chosenSeason: number | undefined,
): Promise<ReportContent> {
  const player = await readPlayer(ctx, viewer, childId);
  const club = await readClub(ctx);
  const history = await readHistory(ctx, player.id, club.zone);
  const season = chosenSeason ?? history.notes.at(-1)?.season;
  const notes = history.notes.filter((note) => note.season === season);
  const [first] = notes;
  if (!first) throw new Refusal(404, 'no_notes', 'No feedback has been shared in that season, so there is no report.');

  const targets = targetsOf({ ...history, notes: history.notes.filter((note) => note.season <= first.season) });
  const targetsById = new Map(targets.map((target) => [target.id, target]));
  const dateOf = (at: string | number): string => showClubTime(at, club.zone, 'date');
  return {
    fileName: seasonReportFileName(player.firstName, first.season),
    clubName: club.name,
    childName: childName(player),
    squadName: first.season === seasonOf(ctx.now(), club.zone) ? player.squadName : null,
    seasonName: seasonName(first.season),
    madeOn: dateOf(ctx.now()),
    openTargets: targets.filter((target) => target.status === 'working'),
    achieved: targets
      .filter((target) => target.status === 'achieved' && target.notedAt >= first.sharedAt)
      .map((target) => ({ text: target.text, date: dateOf(target.notedAt) })),
    strengths: recurringStrengths(notes),
    picture: pictureOf(first.season, notes),
    notes: notes.map((note) => ({
      ...note,
      date: dateOf(note.sharedAt),
      reviewedTargets: reviewsIn(note, targetsById, history.renamed),
    })),
  };
}
