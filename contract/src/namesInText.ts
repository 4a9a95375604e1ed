import type { ChildProfile } from './people';

export type Named = Pick<ChildProfile, 'firstName' | 'lastInitial'>;

/** First names that are also everyday words, months or football terms. */
const EVERYDAY_NAMES = new Set(
  `ace amber angel april archer art ash august autumn bill blaze bob chance charity chase chip dash dawn destiny drew
  earnest faith frank grace grant harmony harry honor hope hunter jack joy june justice lane liberty lucky mark max may
  melody mercy miles nick pat patience penny pip precious promise rain ray reed rich river rob rocky rose sky star storm
  summer sunny victory wade will winter`.split(/\s+/),
);

const STARTS_SENTENCE = /(?:^|[.!?:\n])[\s"“‘(•–-]*$/;
/** What follows a person at the start of a sentence, and does not follow "Mark", "Hope" or "Will" as words. */
const ACTS_AS_PERSON =
  /^(?:['’]s\b|,? and (?:you|I|\p{Lu})| (?:\p{Ll}+[^e\s]ed|agreed|was|is|has|had|said|gave|ran|got|set|made|found|won|took|saw|told|put|hit|went|came|fell|kept|lost|sent|did|could|needs)\b)/u;
/** "Harry, well done" and "Max! What a save", but not "Chase, tackle, pass", "Mark, then press" or "Patience, Maya." */
const IS_SPOKEN_TO = /^(?:!| [-–—] |—|, (?!(?:then|not)\b|\p{Ll}+(?:,| and | or )|\p{Lu}\p{L}+[.!]))/u;
/** "Hope you had fun" speaks to no Hope, where "Harry you kept going" only lacks its comma. */
const WORDS_BEFORE_YOU = new Set(['hope', 'lucky', 'may', 'promise', 'will']);
const SURNAME_INITIAL = /^ (\p{Lu})(?:[\p{L}.]|['’]\p{Lu})/u;
const DATE_LEAD = /(?:\b(?:in|since|until|by|last|next|this|early|late|of|on|before)|\d(?:st|nd|rd|th)?) $/i;
const CALENDAR_NAMES = new Set(['april', 'may', 'june', 'august', 'summer', 'autumn', 'winter']);

const unaccented = (text: string): string => text.normalize('NFD').replace(/\p{M}/gu, '');

interface Mention {
  written: string;
  before: string;
  after: string;
}

/** Each place where the name stands as a word, with or without its accents, unless it is an adult's. */
function mentionsOf(text: string, firstName: string): Mention[] {
  const plain = unaccented(text);
  const escaped = unaccented(firstName).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return [...plain.matchAll(new RegExp(`(^|[^\\p{L}])(${escaped})(?!\\p{L})`, 'giu'))]
    .map((match) => {
      const [whole, lead = '', written = ''] = match;
      return { written, before: plain.slice(0, match.index) + lead, after: plain.slice(match.index + whole.length) };
    })
    .filter(({ before }) => !/\b(?:coach|mr|mrs|miss|ms|uncle|aunt(?:ie)?|st)\.? $/i.test(before));
}

function meansPerson({ written, before, after }: Mention): boolean {
  const word = written.toLowerCase();
  // "Jordan Pickford" and "Victoria Park" are not teammates. One with that initial is found by `namesInFull`.
  if (/^ \p{Lu}\p{Ll}/u.test(after)) return false;
  const startsSentence = STARTS_SENTENCE.test(before);
  if (startsSentence && (WORDS_BEFORE_YOU.has(word) ? /^, you\b/i : /^,? you\b/i).test(after)) return true;
  const isSmall = written === word && written !== written.toUpperCase();
  if (!EVERYDAY_NAMES.has(word)) return !isSmall || (word.length > 2 && /\b(?:to|with|from|and|for) $/i.test(before));
  if (isSmall || written === written.toUpperCase()) return false;
  if (CALENDAR_NAMES.has(word) && (DATE_LEAD.test(before) || /^ \d/.test(after))) return false;
  return !startsSentence || ACTS_AS_PERSON.test(after) || IS_SPOKEN_TO.test(after);
}

/** Whether the text has a child's first name and then their initial, or what may be their surname. */
export function namesInFull(text: string, { firstName, lastInitial }: Named): boolean {
  const initial = unaccented(lastInitial).toUpperCase();
  return mentionsOf(text, firstName).some(({ after }) => SURNAME_INITIAL.exec(after)?.[1] === initial);
}

/** Whether the text speaks of a child, in full or by first name. */
export function namesPerson(text: string, child: Named): boolean {
  return namesInFull(text, child) || mentionsOf(text, child.firstName).some(meansPerson);
}

/** Whether a child could be called `part`, as Mary-Jane could be "Mary". */
export function answersTo(firstName: string, part: string): boolean {
  const parts = (name: string): string =>
    ` ${unaccented(name)
      .toLowerCase()
      .replace(/[\s-]+/g, ' ')} `;
  return parts(firstName).includes(parts(part));
}
