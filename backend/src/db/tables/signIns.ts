import type { Instant } from '@academy/contract/fields';
import type { Bit } from './bit';

export interface SignInTables {
  /** One user on one device. Ending a sign-in deletes its row, and with it all that the device reported. */
  signIns: {
    id: string;
    userId: string;
    inBrowser: Bit;
    pushToken: string | null;
    deviceName: string | null;
    /** When it last took new tokens. */
    lastSeenAt: Instant | null;
    /** The hash of the part that all its refresh tokens share, by which a spent one is recognised. */
    lineageHash: string;
    refreshHash: string;
    /** When it began with an emailed code, which for a short while lets it set a password. */
    codeUsedAt: Instant | null;
    createdAt: Instant;
    expiresAt: Instant;
  };
  accessTokens: { hash: string; signInId: string; expiresAt: Instant };
  /** `networkKey` stands for the network address that asked for it. */
  signInCodes: { id: string; userId: string; networkKey: string; hash: string; triesLeft: number; expiresAt: Instant };
  /** `normalised` marks an older password, which was hashed in Unicode NFKC and not as it was typed. */
  passwords: { userId: string; hash: string; normalised: Bit };
  /** Counts that lapse. Keys are keyed hashes, so the table holds no email or network address. */
  throttles: { key: string; count: number; lapsesAt: Instant };
}
