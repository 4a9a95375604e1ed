import { object } from 'yup';
import { wholeNumber, type Instant } from './fields';

/** Why neither a phone nor an email can reach a guardian. */
export type Obstacle =
  'not_invited' | 'never_signed_in' | 'suspended' | 'address_unproven' | 'emails_off' | 'address_refused';

export interface GuardianReach {
  id: string;
  displayName: string;
  /** Null when a phone or an email can reach them. */
  obstacle: Obstacle | null;
}

/** A coach learns whether anything reaches a guardian, and not why. */
export interface GuardianToMessage {
  id: string;
  displayName: string;
  reachable: boolean;
}

/** The children who share the same guardians. */
export interface FamilyReach<Guardian = GuardianReach> {
  children: { id: string; name: string; squadId: string }[];
  guardians: Guardian[];
}

/** The answer to `GET /events/:id/reach`. */
export interface EventReach {
  familyCount: number;
  /** The families in which nobody is known to have the event as it now stands. */
  behind: FamilyReach<GuardianToMessage>[];
}

export type MailProblem = 'unreachable' | 'sign_in_refused' | 'rejected';

export interface MailHealth {
  state: 'working' | 'failing' | 'not_set_up';
  problem: MailProblem | null;
  failingSince: Instant | null;
  lastSentAt: Instant | null;
  /** Emails that have been tried and will be again. */
  waiting: number;
}

/** The answer to `GET /reach`. */
export interface ClubReach {
  familyCount: number;
  unreached: FamilyReach[];
  mail: MailHealth;
}

export const readMark = object({ seq: wholeNumber('Message number', 0, 1_000_000_000) });
