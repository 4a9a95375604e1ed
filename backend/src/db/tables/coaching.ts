import type { AgeStage } from '@academy/contract/ageStage';
import type { Phrase } from '@academy/contract/phrases';
import type { Bit } from './bit';

export interface CoachingTables {
  /** Holds only while the child's age gives `insteadOf`, so it lapses when they move up a stage. */
  stageOverrides: { childId: string; stage: AgeStage; insteadOf: AgeStage };
  /** A row with a shipped phrase's id stands in for it, and is marked `removed` to take it out of the club's bank. */
  phrases: Omit<Phrase, 'forGoalkeepers' | 'isOwn'> & {
    /** Null for the club's. */
    ownerId: string | null;
    forGoalkeepers: Bit;
    removed: Bit;
  };
}
