import { array, object, type InferType } from 'yup';
import { oneOf, optionalText, requiredText, wholeNumber } from './fields';

export const MAX_ROSTER_BYTES = 5 * 1024 * 1024;
export const MAX_ROSTER_ROWS = 5000;
export const MAX_ROSTER_COLUMNS = 200;

export const GUARDIAN_SLOTS = [1, 2, 3, 4] as const;

/** What a column can hold. Two columns with the same guardian's name are joined, as first name and surname. */
export const COLUMN_MEANINGS = [
  'unused',
  'firstName',
  'lastName',
  'fullName',
  'birth',
  'squad',
  'ageGroup',
  'status',
  ...GUARDIAN_SLOTS.flatMap((slot) => [`guardian${slot}Name`, `guardian${slot}Email`] as const),
] as const;
export type ColumnMeaning = (typeof COLUMN_MEANINGS)[number];

/** For a CSV file that is not Unicode. `detected` is the likeliest by its bytes. */
export const ROSTER_ENCODINGS = ['detected', 'windows-1252', 'macintosh', 'windows-1250'] as const;
export type RosterEncoding = (typeof ROSTER_ENCODINGS)[number];

/** The admin's answers, sent beside the file as JSON in a form field named `choices`. */
export const rosterChoices = object({
  sheet: optionalText('Sheet', 100),
  columns: array(oneOf('Column', COLUMN_MEANINGS)).label('Columns').max(MAX_ROSTER_COLUMNS),
  headerRow: wholeNumber('Header row', 1, MAX_ROSTER_ROWS).optional(),
  shortYear: oneOf('Place of the year', ['first', 'last'] as const).optional(),
  encoding: oneOf('Encoding', ROSTER_ENCODINGS).optional(),
  ticked: array(requiredText('Change', 400)).label('Ticked changes'),
  /** From the preview. With it, the import is refused if it would no longer do what was shown. */
  fingerprint: optionalText('Fingerprint', 64),
});
export type RosterChoices = InferType<typeof rosterChoices>;

export interface RosterChild {
  firstName: string;
  lastInitial: string;
  birthYear: number;
  squad: string;
  guardianEmails: string[];
}

export interface RosterProblem {
  /** As a spreadsheet numbers it, or null for the whole file. */
  row: number | null;
  /** Whether it stops the import. */
  blocking: boolean;
  message: string;
}

export interface RosterColumn {
  heading: string;
  example: string;
  meaning: ColumnMeaning;
}

/** A few words of the file, as an encoding would read them. */
export interface RosterSpelling {
  encoding: RosterEncoding;
  example: string;
}

export type RosterChangeKind = 'add' | 'addNamesake' | 'move' | 'link' | 'unlink' | 'unarchive' | 'unsuspend';

export interface RosterChange {
  id: string;
  kind: RosterChangeKind;
  needsTick: boolean;
  row: number;
  child: string;
  birthYear: number;
  squad: string;
  emails: string[];
}

export interface RosterPreview {
  children: RosterChild[];
  problems: RosterProblem[];
  sheets: string[];
  sheet: string;
  headerRow: number;
  columns: RosterColumn[];
  /** What must be answered before the file can be read. */
  question: 'columns' | 'shortYear' | null;
  /** Empty unless the file's accents could be read in more than one way. */
  spellings: RosterSpelling[];
  changes: RosterChange[];
  newSquads: string[];
  unchanged: number;
  fingerprint: string;
}

export interface RosterOutcome {
  childrenAdded: number;
  guardiansAdded: number;
  squadsAdded: number;
  otherChanges: number;
}

export interface WaitingInvitations {
  count: number;
}
