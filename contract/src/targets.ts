import { array, object, type InferType } from 'yup';
import { oneOf, recordId, type Instant } from './fields';
import { pageQuery } from './http';

export const TARGET_OUTCOMES = ['working', 'achieved', 'replaced'] as const;
export type TargetOutcome = (typeof TARGET_OUTCOMES)[number];

/** The most open targets that the editor offers for review, latest first. Older ones move up as these are closed. */
export const MAX_OPEN_TARGETS = 12;

const targetReview = object({ targetId: recordId('Target'), outcome: oneOf('Outcome', TARGET_OUTCOMES) });
/** What a note says of a target that an earlier note set. */
export type TargetReview = InferType<typeof targetReview>;
export const targetReviews = array(targetReview.required()).label('Target reviews').max(50);

export const targetsQuery = pageQuery.shape({ status: oneOf('Status', TARGET_OUTCOMES).default('working') });
export type TargetsQuery = InferType<typeof targetsQuery>;

/** A focus area from a shared note. The same words set twice for a child are one target. */
export interface Target {
  id: string;
  text: string;
  tryAtHome: string | null;
  status: TargetOutcome;
  setAt: Instant;
  /** When a note last set or reviewed it. */
  notedAt: Instant;
}
