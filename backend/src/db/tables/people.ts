import type { Instant } from '@academy/contract/fields';
import type { AccountStatus, Role } from '@academy/contract/people';
import type { Generated } from 'kysely';
import type { Bit } from './bit';

export interface PeopleTables {
  /** One row, which every write transaction updates first. */
  writeLock: { id: number };
  /** One row. */
  club: {
    id: number;
    name: string;
    timeZone: string;
    welfareContact: string;
    coachesNeedTwoStep: Generated<Bit>;
  };
  users: {
    id: string;
    email: string;
    displayName: string;
    /** Whatever writes a name writes this too, as it does for children and squads. */
    plainName: Generated<string>;
    role: Role;
    status: AccountStatus;
    createdAt: Instant;
    /** When the invitation was last sent. */
    invitedAt: Instant | null;
    /** Set by a sign-in with an emailed code, and cleared when the address is corrected. */
    emailProvenAt: Instant | null;
    lastSignInAt: Instant | null;
    deletionRequestedAt: Instant | null;
    reminderLeadMin: Generated<number>;
    remindersEnabled: Generated<Bit>;
    reminderEmails: Generated<Bit>;
    notifyFeed: Generated<Bit>;
    notifyEvents: Generated<Bit>;
    notifyFeedback: Generated<Bit>;
    notifyMessages: Generated<Bit>;
  };
  squads: { id: string; name: string; ageGroup: string; plainName: Generated<string> };
  squadCoaches: { squadId: string; userId: string };
  children: {
    id: string;
    firstName: string;
    lastInitial: string;
    plainName: Generated<string>;
    birthYear: number;
    squadId: string;
    /** An archived child has left: only admins see them, and nothing is sent about them. */
    archivedAt: Instant | null;
  };
  guardianships: { childId: string; userId: string };
  /** Holds ids and never names, so that erasing a person leaves it whole. */
  audit: {
    id: Generated<number>;
    at: Instant;
    action: string;
    actorId: string | null;
    targetType: string | null;
    targetId: string | null;
    /** JSON. */
    detail: string;
  };
}
