import { object } from 'yup';
import type { Feedback, Player } from './feedback';
import { requiredText, wholeNumber, type Instant } from './fields';
import type { Paged } from './http';
import type { MessageStatus } from './moderation';
import type { Corner, PointKind } from './phrases';
import type { Target, TargetReview } from './targets';

export const newAnswer = object({ text: requiredText('Answer', 1000) });

/** What a child said to the question that ends a note, as their guardian sent it. */
export interface ChildAnswer {
  id: string;
  childId: string;
  /** Null once the note is deleted. */
  noteId: string | null;
  question: string;
  text: string;
  /** Only an admin is sent one that is blocked or removed. */
  status: MessageStatus;
  createdAt: Instant;
}

export interface ReviewedTarget extends TargetReview {
  text: string;
}

/** A note, with what it means to the one who reads it. */
export interface StoryNote extends Feedback {
  /** Only ever true for a guardian. */
  unread: boolean;
  reviewedTargets: ReviewedTarget[];
  answers: ChildAnswer[];
  canAnswer: boolean;
}

export interface RecurringStrength {
  text: string;
  /** How many notes name it. */
  notes: number;
}

/** What a season's notes touched on. It counts mentions, and says nothing of how good the child is. */
export interface SeasonPicture {
  /** The year in which the season began. */
  season: number;
  notes: number;
  corners: Record<Corner, Record<PointKind, number>>;
  /** Strengths and focus areas in the coach's own words, which have no corner. */
  unplaced: number;
}

export interface PlayerStory {
  /** The latest few of each status, and how many there are in all. */
  targets: Record<'working' | 'achieved', { latest: Target[]; total: number }>;
  strengths: RecurringStrength[];
  /** Each season with a shared note, latest first. */
  seasons: SeasonPicture[];
}

/** All that a player's page shows, in one answer. */
export interface PlayerPage extends Paged<StoryNote> {
  player: Player;
  /** On the first page of the unfiltered list. */
  story?: PlayerStory;
}

/** Without a season, the report is of the latest that has a shared note. */
export const seasonReportQuery = object({ season: wholeNumber('Season', 2000, 2999).optional() });

export function seasonName(season: number): string {
  return `${season}/${String(season + 1).slice(2)}`;
}

export function seasonReportFileName(firstName: string, season: number): string {
  const name = firstName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${[...name, 'season', seasonName(season).replace('/', '-')].join('-')}.pdf`;
}
