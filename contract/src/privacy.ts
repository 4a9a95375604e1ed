import { object, type InferType } from 'yup';
import { optionalText, requiredText, wholeNumber, type Instant } from './fields';

export const rulesChange = object({
  rules: requiredText('Club rules', 4000),
  welfareContact: optionalText('Welfare contact', 300).defined(),
});
export type RulesChange = InferType<typeof rulesChange>;

export const rulesAcceptance = object({ version: wholeNumber('Version', 1, 1_000_000) });

export interface ClubRules extends RulesChange {
  version: number;
  /** When the caller accepted this version. */
  acceptedAt: Instant | null;
}

export interface OwnDeletionRequest {
  requestedAt: Instant | null;
}

export interface DeletionRequest {
  userId: string;
  displayName: string;
  requestedAt: Instant;
}

/** What an admin should know before exporting or erasing a family's data. */
export interface FamilyData {
  deletionRequestedAt: Instant | null;
  rulesAcceptedAt: Instant | null;
  /** Names of the children who have no other guardian, and so would be erased too. */
  erasedChildren: string[];
  keptChildren: string[];
}
