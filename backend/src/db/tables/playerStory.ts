import type { Instant } from '@academy/contract/fields';
import type { Report } from '@academy/contract/moderation';
import type { ChildAnswer } from '@academy/contract/playerStory';
import type { Target } from '@academy/contract/targets';

export interface PlayerStoryTables {
  /** A guardian has opened a shared note. */
  noteReads: { feedbackId: string; userId: string; readAt: Instant };
  /** It outlives its note and its sender's account, because it may be evidence. It goes with the child. */
  childAnswers: Omit<ChildAnswer, 'noteId'> & {
    feedbackId: string | null;
    guardianId: string | null;
    /** Its place in Moderation, once the filter has blocked it. */
    reportStatus: Report['status'] | null;
  };
  /** Worked out from shared notes, as `playerStories` is. `position` counts from 0, the latest of its status. */
  targets: Target & { childId: string; position: number };
  /** `summary` is JSON. A child with shared notes and no row here has both worked out on the first reading. */
  playerStories: { childId: string; summary: string };
}
