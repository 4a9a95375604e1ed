import { GUARDIAN_SLOTS, type ColumnMeaning } from '@academy/contract/roster';
import type { Line } from './sheets';

export const HEADER_SEARCH_ROWS = 30;

const ADULT = /guardian|parent|carer|contact|mother|mum|father|dad/;
/** All that a guardian's heading may say. Any other word makes it a school's contact, or a parent's phone number. */
const GUARDIAN_WORDS = new RegExp(
  `${ADULT.source}|email(address(es)?)?|(first|fore|given|last|sur|family|full)?name|primary|main|first|second(ary)?|other|legal|and|for|of|or|\\d(st|nd|rd|th)?|s`,
  'g',
);
const CHILD_HEADINGS: [ColumnMeaning, RegExp][] = [
  ['firstName', /^(first|firstnames?|forenames?|givennames?)$/],
  ['lastName', /^(last|lastname|surname|familyname|lastinitial|initial)$/],
  ['fullName', /^(|name|fullname)$/],
  ['birth', /^(birth(year|date|day)|(year|date)ofbirth|dob|yob|born)$/],
  ['squad', /^(squad|team)s?(name)?$/],
  ['ageGroup', /^agegroup$/],
  ['status', /^(registration|membership)?status$/],
];

/** Ignores letter case, accents, spacing and punctuation. */
export function comparable(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function guardianMeaningOf(key: string): ColumnMeaning {
  // A player's parent is a guardian, but a player's contact email is their own.
  const bare = key.replace(/^(player|child|member)(?!.*contact)/, '');
  // "Contact email" with no number could be anyone's.
  if (bare.replace(GUARDIAN_WORDS, '') || /^contact\D*$/.test(bare)) return 'unused';
  const number = Number(/\d+/.exec(bare)?.[0] ?? (/second|father|dad|(?<!m)other/.test(bare) ? 2 : 1));
  const slot = GUARDIAN_SLOTS.find((candidate) => candidate === number);
  if (!slot) return 'unused';
  if (bare.includes('email')) return `guardian${slot}Email`;
  return /name|(guardian|parent|carer|mother|father)\d*$/.test(bare) ? `guardian${slot}Name` : 'unused';
}

/** A bare "Email" is never matched: it is often the child's own. */
function meaningOf(heading: string): ColumnMeaning {
  const key = comparable(heading.replace(/\(\D*\)/g, ''));
  if (!key || key.length > 60) return 'unused';
  if (ADULT.test(key)) return guardianMeaningOf(key);
  const bare = key.replace(/^(player|child|member)(s(?!urname|quad|tatus))?/, '');
  return CHILD_HEADINGS.find(([, pattern]) => pattern.test(bare))?.[0] ?? 'unused';
}

export function guessMeanings(headings: string[]): ColumnMeaning[] {
  return headings.map(meaningOf);
}

/** The row with most known headings or, among equals, the first of the fullest. */
export function findHeader(lines: Line[]): { line: Line; fit: number } | undefined {
  const candidates = lines.slice(0, HEADER_SEARCH_ROWS).map((line) => {
    const known = new Set(guessMeanings(line.cells).filter((meaning) => meaning !== 'unused')).size;
    const isData = line.cells.some((cell) => cell.includes('@'));
    return { line, fit: isData ? 0 : known * 1000 + line.cells.filter(Boolean).length };
  });
  return candidates.sort((a, b) => b.fit - a.fit)[0];
}

/** Why the file cannot be read with these columns. Empty when it can. */
export function columnFaults(meanings: ColumnMeaning[], headings: string[]): string[] {
  const has = (meaning: ColumnMeaning): boolean => meanings.includes(meaning);
  const needs = {
    'the child’s first name': has('firstName') || has('fullName'),
    'the child’s last name': has('lastName') || has('fullName'),
    'the birth year or date': has('birth'),
    'the squad': has('squad') || has('ageGroup'),
    'a guardian’s email': meanings.some((meaning) => meaning.endsWith('Email')),
  };
  const missing = Object.entries(needs).flatMap(([what, met]) => (met ? [] : `No column is matched to ${what}.`));
  const doubled = CHILD_HEADINGS.flatMap(([meaning]) => {
    const rivals = headings.filter((_, index) => meanings[index] === meaning).map((heading) => `“${heading}”`);
    return rivals.length > 1 ? `${rivals.join(' and ')} are matched to the same thing. Choose one.` : [];
  });
  return [...missing, ...doubled];
}
