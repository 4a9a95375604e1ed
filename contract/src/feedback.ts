import { array, object, type ArraySchema, type InferType } from 'yup';
import type { AgeStage } from './ageStage';
import { oneOf, recordId, requiredText, type Instant } from './fields';
import { pageQuery } from './http';
import type { ChildProfile } from './people';
import { MAX_POINT_LENGTH, type PointGuide } from './phrases';
import { targetReviews, type TargetReview } from './targets';

export const FEEDBACK_TYPES = ['reflection', 'match_review', 'one_to_one'] as const;
export type FeedbackType = (typeof FEEDBACK_TYPES)[number];

export const FEEDBACK_VISIBILITIES = ['draft', 'shared'] as const;
export type FeedbackVisibility = (typeof FEEDBACK_VISIBILITIES)[number];

export const MAX_POINTS = 3;

function points(label: string, each: string): ArraySchema<string[] | undefined, object> {
  return array(requiredText(each, MAX_POINT_LENGTH)).label(label).max(MAX_POINTS);
}

const type = oneOf('Type', FEEDBACK_TYPES);
const eventId = recordId('Linked event').notRequired();
const title = requiredText('Title', 120);
const body = requiredText('Note', 4000);
const strengths = points('Strengths', 'A strength');
const focusAreas = points('Focus areas', 'A focus area');
const visibility = oneOf('Visibility', FEEDBACK_VISIBILITIES);

export const newFeedback = object({
  childId: recordId('Child'),
  type,
  eventId: eventId.default(null),
  title,
  body,
  strengths: strengths.default([]),
  focusAreas: focusAreas.default([]),
  targetReviews: targetReviews.default([]),
  visibility: visibility.default('draft'),
});
export type NewFeedback = InferType<typeof newFeedback>;

export const feedbackChange = object({
  type: type.optional(),
  eventId,
  title: title.optional().min(1, '${path} is required.'),
  body: body.optional().min(1, '${path} is required.'),
  strengths,
  focusAreas,
  targetReviews,
  visibility: visibility.optional(),
});
export type FeedbackChange = InferType<typeof feedbackChange>;

export const feedbackContent = newFeedback.omit(['childId', 'visibility']);

export const playerFeedbackQuery = pageQuery.shape({ type: type.optional() });
export const feedbackQuery = playerFeedbackQuery.shape({ childId: recordId('Child').optional() });
export type FeedbackQuery = InferType<typeof feedbackQuery>;

export const playersQuery = pageQuery.shape({ squadId: recordId('Squad').optional() });
export type PlayersQuery = InferType<typeof playersQuery>;

/** The part of a note that its author writes. */
export interface FeedbackContent {
  type: FeedbackType;
  eventId: string | null;
  title: string;
  body: string;
  strengths: string[];
  focusAreas: string[];
  targetReviews: TargetReview[];
}

export interface Feedback extends FeedbackContent {
  id: string;
  childId: string;
  child: Pick<ChildProfile, 'firstName' | 'lastInitial'>;
  /** Null once the author's account is gone. */
  coachId: string | null;
  coachName: string | null;
  event: { title: string; startAt: Instant } | null;
  /** The stage it was written for, which stays when the child moves up. */
  stage: AgeStage;
  pointGuides: PointGuide[];
  /** Counts its changes, so that a device can tell when another has changed it. */
  revision: number;
  /** With the child, names the note to its author's devices, even before the server has it. */
  draftKey: string;
  visibility: FeedbackVisibility;
  sharedAt: Instant | null;
  /** When it was last corrected after being shared. */
  editedAt: Instant | null;
  /** When it was shared, or for a draft last saved. */
  datedAt: Instant;
  canEdit: boolean;
  canDelete: boolean;
}

/** What a shared note said until a correction replaced it. */
export interface FeedbackVersion extends FeedbackContent {
  id: string;
  replacedAt: Instant;
}

export interface Player extends ChildProfile {
  squadName: string;
  ageGroup: string;
  stage: AgeStage;
  /** For staff, a guardian's name when a teammate would show alike. */
  guardianHint: string | null;
  /** Shared notes only, so a draft never moves a figure. */
  sharedCounts: Record<FeedbackType, number>;
  lastSharedAt: Instant | null;
  canWrite: boolean;
}
