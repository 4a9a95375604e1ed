import { array, object, type InferType } from 'yup';
import { AGE_STAGES, type AgeStage } from './ageStage';
import type { ClubEvent } from './events';
import { newFeedback, type Feedback, type Player } from './feedback';
import { oneOf, recordId, requiredText, wholeNumber } from './fields';
import type { ChildAnswer } from './playerStory';
import type { Target } from './targets';

/** So many notes of the longest length still fit in one request. */
export const MAX_ROUND_NOTES = 40;
/** A player counts as covered for this long after a note. */
export const COVERED_WEEKS = 6;

/** One device's copy of a draft. The device chooses its key, so sending it twice never makes two notes. */
export const draftCopy = newFeedback.omit(['visibility']).shape({
  draftKey: requiredText('Draft key', 200),
  copyId: recordId('Copy'),
  /** Rises as this copy is typed in, so that a request which arrives late cannot undo a later one. */
  copyEdits: wholeNumber('Edits', 0, 1_000_000_000).default(0),
  /** The revision that this copy started from, or 0. */
  baseRevision: wholeNumber('Base revision', 0, 1_000_000_000),
});
export type DraftCopy = InferType<typeof draftCopy>;

export const roundToShare = object({
  notes: array(draftCopy.required()).label('Notes').min(1).max(MAX_ROUND_NOTES).required(),
});

/** Unless it is `stored`, nothing changed and `note` is what the server holds. */
export interface DraftResult {
  outcome: 'stored' | 'changedElsewhere' | 'alreadyShared';
  note: Feedback;
}

/** Null goes back to the stage that the child's age gives. */
export const stageChoice = object({ stage: oneOf('Stage', AGE_STAGES).nullable().defined() });

export interface CoachedPlayer extends Player {
  /** The stage that the squad or birth year gives. It differs from `stage` when a coach has chosen another. */
  usualStage: AgeStage;
  lastNote: Feedback | null;
  lastNoteRead: boolean;
  openTargets: Target[];
  latestAnswer: ChildAnswer | null;
  /** The reader's own. */
  drafts: Feedback[];
  /** The draft keys of the notes that the reader has lately shared. */
  sharedKeys: string[];
}

export interface RecentEvent extends Pick<ClubEvent, 'id' | 'kind' | 'title' | 'startAt'> {
  goingIds: string[];
  notGoingIds: string[];
}

/** All that a coach needs to write to a squad, in one answer that can be kept for a pitch with no signal. */
export interface SquadSheet {
  squadId: string;
  squadName: string;
  /** Longest without feedback first. */
  players: CoachedPlayer[];
  /** Those of the last two months and the coming fortnight, latest first. */
  events: RecentEvent[];
}

/** Counts of players, from shared notes only. */
export interface SquadCoverage {
  id: string;
  name: string;
  players: number;
  covered: number;
  neverWritten: number;
  lastNoteRead: number;
}
