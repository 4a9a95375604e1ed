/** Up to U8, U9–U11, U12–U16, and U17 and over. */
export const AGE_STAGES = ['early', 'foundation', 'youth', 'senior'] as const;
export type AgeStage = (typeof AGE_STAGES)[number];

/** What suits each stage. It guides the coach and never refuses a note. */
export const STAGE_GUIDES: Record<AgeStage, { words: number }> = {
  early: { words: 40 },
  foundation: { words: 80 },
  youth: { words: 150 },
  senior: { words: 250 },
};

const YOUNGEST_GROUP = 4;
const OLDEST_GROUP = 23;
const SEPTEMBER = 8;
/** An English school's Year 5 plays as U10. */
const SCHOOL_YEAR_TO_GROUP = 5;

const NUMBER_WORDS =
  'four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const NUMBER_WORD = new RegExp(`\\b(${NUMBER_WORDS.join('|')})(?:e?s)?\\b`, 'g');
const MATCH_FORMAT = /\d+\W*(?:vs?\W*\d+|a\W*side)/g;
/** One age or a span of them: "10", "9/10", "9s & 10s". */
const AGES = String.raw`(\d\d?)(?!\d)(?:s?\s*[/&–-]\s*(\d\d?)(?!\d))?`;
const UNDER = new RegExp(String.raw`\b[bg]?u(?:nd(?:ers?)?)?\W*${AGES}`, 'g');
const SCHOOL_YEAR = new RegExp(String.raw`\by(?:ears?|rs?)?\W*${AGES}`, 'g');
const BARE = new RegExp(String.raw`^${AGES}(?:['’]?s)?$|\b(\d\d?)\W*u\b`, 'g');

function agesIn(text: string, pattern: RegExp): number[] {
  return [...text.matchAll(pattern)].flatMap((match) => match.slice(1).filter(Boolean).map(Number));
}

/** The 10 of "U10", "u10s", "Under Tens", "10U" or "Year 5". A mixed group counts as its oldest. */
export function ageGroupNumber(ageGroup: string): number | null {
  const text = ageGroup
    .normalize('NFKC')
    .toLowerCase()
    .replace(NUMBER_WORD, (_match, word: string) => String(NUMBER_WORDS.indexOf(word) + YOUNGEST_GROUP))
    .replace(MATCH_FORMAT, '')
    .trim();
  const ages = [
    ...agesIn(text, UNDER),
    ...agesIn(text, BARE),
    ...agesIn(text, SCHOOL_YEAR).map((year) => year + SCHOOL_YEAR_TO_GROUP),
  ].filter((age) => age >= YOUNGEST_GROUP && age <= OLDEST_GROUP);
  return ages.length > 0 ? Math.max(...ages) : null;
}

/** Groups go by age on 31 August, so a birth year spans two. This is the one that January to August falls in. */
function groupOfBirthYear(birthYear: number, now: number): number {
  const today = new Date(now);
  const seasonEndYear = today.getUTCFullYear() + (today.getUTCMonth() >= SEPTEMBER ? 1 : 0);
  return seasonEndYear - birthYear;
}

/** Children may play up, so the squad decides and the birth year is only the fallback. */
export function ageStage({ ageGroup, birthYear }: { ageGroup: string; birthYear: number }, now: number): AgeStage {
  const group = ageGroupNumber(ageGroup) ?? groupOfBirthYear(birthYear, now);
  if (group <= 8) return 'early';
  if (group <= 11) return 'foundation';
  return group <= 16 ? 'youth' : 'senior';
}
