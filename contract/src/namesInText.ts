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
const DATE_LEAD = /(?:\b(?:in|since|until|by|last|next|this|early|late|of|on|before)|\d(?:st|nd|rd|th)?) $/i;
const CALENDAR_NAMES = new Set(['april', 'may', 'june', 'august', 'summer', 'autumn', 'winter']);

const unaccented = (text: string): string => text.normalize('NFD').replace(/\p{M}/gu, '');

function meansPerson(written: string, before: string, after: string): boolean {
  const word = written.toLowerCase();
  if (/\b(?:coach|mr|mrs|miss|ms|uncle|aunt(?:ie)?|st)\.? $/i.test(before)) return false;
  // "Jordan Pickford" and "Victoria Park" are not teammates. "Sam T." is.
  if (/^ \p{Lu}\p{Ll}/u.test(after)) return false;
  const isSmall = written === word && written !== written.toUpperCase();
  if (!EVERYDAY_NAMES.has(word)) return !isSmall || (word.length > 2 && /\b(?:to|with|from|and|for) $/i.test(before));
  if (isSmall || written === written.toUpperCase()) return false;
  if (CALENDAR_NAMES.has(word) && (DATE_LEAD.test(before) || /^ \d/.test(after))) return false;
  return !STARTS_SENTENCE.test(before) || ACTS_AS_PERSON.test(after);
}

/** Whether the text speaks of someone by this first name, with or without its accents. */
export function namesPerson(text: string, firstName: string): boolean {
  const plain = unaccented(text);
  const escaped = unaccented(firstName).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return [...plain.matchAll(new RegExp(`(^|[^\\p{L}])(${escaped})(?!\\p{L})`, 'giu'))].some((match) => {
    const [whole, lead = '', written = ''] = match;
    return meansPerson(written, plain.slice(0, match.index) + lead, plain.slice(match.index + whole.length));
  });
}

/** Whether a child could be called `part`, as Mary-Jane could be "Mary". */
export function answersTo(firstName: string, part: string): boolean {
  const parts = (name: string): string =>
    ` ${unaccented(name)
      .toLowerCase()
      .replace(/[\s-]+/g, ' ')} `;
  return parts(firstName).includes(parts(part));
}
