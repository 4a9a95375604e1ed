import type { Instant } from '@academy/contract/fields';
import type { Report } from '@academy/contract/moderation';
import type { ChildAnswer } from '@academy/contract/playerStory';
import type { Target } from '@academy/contract/targets';

export interface PlayerStoryTables {
  /** A guardian has opened a shared note. */
  noteReads: { feedbackId: string; userId: string; readAt: Instant };
  /** One that is in Moderation outlives its note, its sender and its child, as evidence. */
  childAnswers: Omit<ChildAnswer, 'childId' | 'noteId'> & {
    childId: string | null;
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
