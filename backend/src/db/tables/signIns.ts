import type { Instant } from '@academy/contract/fields';
import type { Bit } from '../columns';

export interface SignInTables {
  /** One user on one device. Ending a sign-in deletes its row, and with it all that the device reported. */
  signIns: {
    id: string;
    userId: string;
    inBrowser: Bit;
    pushToken: string | null;
    refreshHash: string;
    createdAt: Instant;
    expiresAt: Instant;
  };
  accessTokens: { hash: string; signInId: string; expiresAt: Instant };
}
