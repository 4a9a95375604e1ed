import type { Instant } from '@academy/contract/fields';

export interface PrivacyTables {
  /** Every wording is kept, so an acceptance says what was accepted. The highest version is in force. */
  clubRules: { version: number; rules: string };
  ruleAcceptances: { userId: string; version: number; acceptedAt: Instant };
}
