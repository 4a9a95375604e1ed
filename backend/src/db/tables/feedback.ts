import type { AgeStage } from '@academy/contract/ageStage';
import type { FeedbackType, FeedbackVisibility } from '@academy/contract/feedback';
import type { Instant } from '@academy/contract/fields';
import type { Generated } from 'kysely';

export interface ContentColumns {
  type: FeedbackType;
  eventId: string | null;
  title: string;
  body: string;
  /** A JSON list of text, as is `focusAreas`. */
  strengths: string;
  focusAreas: string;
  /** A JSON list of `TargetReview`. */
  targetReviews: string;
}

export interface FeedbackTables {
  feedback: ContentColumns & {
    id: string;
    childId: string;
    coachId: string | null;
    stage: AgeStage;
    visibility: FeedbackVisibility;
    /** A JSON list of `PointGuide`. */
    pointGuides: Generated<string>;
    revision: Generated<number>;
    /** Null when its id serves. */
    draftKey: string | null;
    /** Which device's copy wrote it last. */
    copyId: string | null;
    copyEdits: Generated<number>;
    /** When it was shared, or for a draft last saved. Lists sort by it. */
    datedAt: Instant;
    editedAt: Instant | null;
  };
  /** What a shared note said before each correction. Drafts leave no versions. */
  feedbackVersions: ContentColumns & { id: string; feedbackId: string; replacedAt: Instant };
}
