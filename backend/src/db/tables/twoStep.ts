import type { Instant } from '@academy/contract/fields';

export interface TwoStepTables {
  authenticators: {
    userId: string;
    sealedSecret: string;
    /** The sign-in that is setting it up, and null once a first code has confirmed it. */
    offeredTo: string | null;
    /** The last half-minute whose code was accepted. No code of that or an earlier one works again. */
    lastStep: number;
  };
  recoveryCodes: { hash: string; userId: string };
  /** A sign-in that has passed its first step. */
  twoStepTickets: { hash: string; userId: string; method: 'code' | 'password'; expiresAt: Instant };
}
