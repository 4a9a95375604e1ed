import { MAX_GUARDIANS, newChild, newSquad } from '@academy/contract/directory';
import { emailAddress } from '@academy/contract/fields';
import { GUARDIAN_SLOTS, type ColumnMeaning, type RosterChoices } from '@academy/contract/roster';
import { ValidationError, type Schema } from 'yup';
import { possibleBirthYears } from './birthYear';
import { comparable } from './columns';
import type { Line } from './sheets';

export interface ListedGuardian {
  email: string;
  name: string;
}

/** One child as the file gives them. */
export interface Entry {
  row: number;
  firstName: string;
  lastInitial: string;
  /** Only for telling rows apart. It is neither stored nor sent back. */
  surname: string;
  birthYear: number;
  squad: string;
  ageGroup: string;
  guardians: ListedGuardian[];
}

interface LineReading {
  entry?: Entry;
  faults: string[];
  note?: string;
  asksShortYear?: boolean;
}

interface Layout extends Pick<RosterChoices, 'shortYear'> {
  meanings: ColumnMeaning[];
  thisYear: number;
}

const GONE = /cancel|withdraw|reject|declin|inactive|expired|lapsed|left|archiv|transferred|^(de|un|not)regist/;
const PRESENT = /^(|registered|active|approved|current|confirmed|complete|completed)$/;
const NO_VALUE = /^(-+|–|—|#?n\/a|none|null|tbc|\?)$/i;
const email = emailAddress();

function quoted(cell: string): string {
  return `“${cell.length > 60 ? `${cell.slice(0, 60)}…` : cell}”`;
}

function faultsOf(schema: unknown, value: string): string[] {
  try {
    (schema as Schema).validateSync(value, { disableStackTrace: true });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.errors;
  }
}

/** Names in all capitals or all small letters get ordinary ones. Mixed case is kept as typed. */
function inNameCase(name: string): string {
  if (name !== name.toUpperCase() && name !== name.toLowerCase()) return name;
  if (/^\p{Lu}{2}$/u.test(name) && !/[AEIOUY]/.test(name)) return name;
  return name.toLowerCase().replace(/(?<![\p{L}\p{M}])\p{L}/gu, (letter) => letter.toUpperCase());
}

/** Initials such as "T.J." keep theirs. */
function withoutFullStop(name: string): string {
  return name.replace(/(?<=\p{L}{2})\.$/u, '');
}

/** "Tan, Sam" or "Sam Tan". With more words, where the surname starts would be a guess. */
function splitFullName(name: string): string[] | null {
  const parts = name.split(name.includes(',') ? /\s*,\s*/ : ' ');
  if (parts.length !== 2) return null;
  return name.includes(',') ? parts.reverse() : parts;
}

function readGuardians(cell: (meaning: ColumnMeaning) => string, faults: string[]): ListedGuardian[] {
  const guardians = new Map<string, ListedGuardian>();
  for (const slot of GUARDIAN_SLOTS) {
    const typed = cell(`guardian${slot}Email`);
    const addresses = typed
      .toLowerCase()
      .replace(/[^<>@,;]*<([^<>]*)>/g, ' $1 ')
      .replaceAll('mailto:', '')
      .split(/(?: and | & |[\s,;/|])+/)
      .filter(Boolean);
    if (addresses.some((address) => !/@.+\.\p{L}{2,}$/u.test(address) || !email.isValidSync(address))) {
      faults.push(`${quoted(typed)} is not an email address, such as pat@example.org.`);
    }
    const named = cell(`guardian${slot}Name`);
    const names = addresses.length > 1 ? named.split(/\s*[,;/&|]\s*| and /) : [named];
    addresses.forEach((address, index) => {
      const name = names.length === addresses.length ? inNameCase(names[index] ?? '') : '';
      // A name is shown to other adults, so it must not give an address away.
      if (!guardians.has(address)) guardians.set(address, { email: address, name: name.includes('@') ? '' : name });
    });
  }
  if (guardians.size === 0) faults.push('A guardian’s email is required.');
  if (guardians.size > MAX_GUARDIANS) faults.push(`A child can have at most ${MAX_GUARDIANS} guardians.`);
  if ([...guardians.values()].some(({ name }) => name.length > 80)) {
    faults.push('A guardian’s name must be at most 80 characters.');
  }
  return [...guardians.values()];
}

export function readLine({ row, cells }: Line, { meanings, thisYear, shortYear }: Layout): LineReading {
  const cell = (meaning: ColumnMeaning): string =>
    cells.filter((value, index) => meanings[index] === meaning && value && !NO_VALUE.test(value)).join(' ');
  if (cells.length > meanings.length) {
    return { faults: ['It has more cells than the header. Put quotation marks round a cell that holds a separator.'] };
  }
  if (cells.some((value, index) => meanings[index] !== 'unused' && value.length > 2000)) {
    return { faults: ['It has a cell of more than 2,000 characters.'] };
  }
  if (!cells.some((value, index) => value && meanings[index] !== 'unused')) {
    return { faults: [], note: 'Left out, as it has nothing in the columns that are read.' };
  }
  const status = cell('status');
  if (GONE.test(comparable(status))) return { faults: [], note: `Left out, as the registration is ${quoted(status)}.` };

  const faults: string[] = [];
  const whole = meanings.includes('firstName') && meanings.includes('lastName') ? '' : cell('fullName');
  const names = whole ? splitFullName(whole) : [cell('firstName'), cell('lastName')];
  const [firstName = '', surname = ''] = (names ?? []).map(withoutFullStop);
  const lastInitial = /\p{L}/u.exec(surname.toUpperCase())?.[0] ?? '';
  if (!names) faults.push(`Write ${quoted(whole)} as “Surname, First name”, to show where the surname starts.`);
  else {
    faults.push(...faultsOf(newChild.fields.firstName, firstName));
    if (/[\d@\uFFFD]|^[=+#]/.test(firstName)) faults.push(`${quoted(firstName)} does not look like a first name.`);
    if (!lastInitial) faults.push('Last name is required.');
  }

  const birth = cell('birth');
  const [birthYear = 0, otherYear] = possibleBirthYears(birth, thisYear, shortYear);
  if (!birth) faults.push('Birth year is required.');
  else if (!birthYear) faults.push(`${quoted(birth)} is not a child’s birth year or date. Write it like 2017.`);
  else if (otherYear) faults.push(`${quoted(birth)} could be in ${birthYear} or ${otherYear}. Write the year in full.`);

  const squad = cell(meanings.includes('squad') ? 'squad' : 'ageGroup').replace(/\bu(?=\d)/, 'U');
  faults.push(...faultsOf(newSquad.fields.name, squad));
  const under = /\bu(?:nder)?[ -]?(\d{1,2})(?!\d)/i.exec(cell('ageGroup') || squad)?.[1];
  const ageGroup = under ? `U${under}` : (cell('ageGroup') || squad).slice(0, 20);

  const guardians = readGuardians(cell, faults);
  if (faults.length > 0) return { faults, asksShortYear: !!otherYear };
  return {
    entry: { row, firstName: inNameCase(firstName), lastInitial, surname, birthYear, squad, ageGroup, guardians },
    faults,
    note: PRESENT.test(comparable(status)) ? undefined : `Included, though the registration is ${quoted(status)}.`,
  };
}

/** Children with the same key are the same child only if they also share a guardian. */
export function namesakeKey(child: { firstName: string; lastInitial: string; birthYear: number }): string {
  return `${comparable(child.firstName)} ${comparable(child.lastInitial)} ${child.birthYear}`;
}

export function squadKey(name: string): string {
  return name.toLowerCase().replace(/\s|\.$/g, '');
}
