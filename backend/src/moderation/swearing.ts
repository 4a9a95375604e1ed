import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

// A listed word counts only when it is the whole word, give or take these. "Penistone" and "Dickson" are not.
const STARTS = /^(|mother|bull|horse|dog|dip|dumb|jack|smart|gob|bat|cluster)$/;
const ENDINGS =
  /^(|[a-z]?(s|es|ed|er|ers|in|ing|y|ey)|e|a|ot|ots|(head|hole|face|bag|wit|house|show|sucker)s?|off|you)$/;

/** Whole words that the list catches and a club has plain uses for. */
const HARMLESS =
  /^(sex|fk|fu|scat|booby|hooker|cum|cumin|cummings?|cummins|cocky|cocker|dickey|dicky|assess|asses|assed|asser|titter|tittered|annals?)$/;
/** Whole words that the list lacks, most of them British. */
const ALSO_LISTED =
  /^(pakis?|pikeys?|gyppos?|fagg?ots?|spaz|spazz|spastics?|mongs?|poofs?|poofters?|tossers?|bellends?|knobheads?|nobheads?|slags?|coons?|wogs?|shite|stfu|dumbass|cocksuckers?|fuck\w+|f\*+(c?k)?(ing|er|ed)?|c\*+n?ts?|sh?\*+t)$/;
/** Anyone can rename themselves, so a name cannot unlock these. */
const NEVER_A_NAME =
  /fuck|cunt|nigg|bitch|wanker|bastard|twat|faggot|retard|whore|slut|hole$|head$|^shite?$|^paki$|[^a-z]/;

/** Digits and symbols stand in for letters, as in "sh1t" and "a$$". */
const WORD = /[\p{L}\d@$*]+(?:![\p{L}\d@$*]+)*/gu;
/** Letters set apart, as in "f.u.c.k". */
const SPELLED_OUT = /(?<![\p{L}'])\p{L}(?:[ ._-]\p{L}(?!\p{L})){3,}/gu;

/** Scores, times, age groups and roads such as the A55. */
const NUMBERED = /^\d|^[a-z]?\d+s?$|^[^\p{L}]+$/u;

function isSwearWord(word: string): boolean {
  if (HARMLESS.test(word) || NUMBERED.test(word)) return false;
  if (ALSO_LISTED.test(word)) return true;
  const single = (letters: string): string => letters.replace(/(.)\1+$/, '$1');
  return matcher
    .getAllMatches(word)
    .some(
      (match) => STARTS.test(word.slice(0, match.startIndex)) && ENDINGS.test(single(word.slice(match.endIndex + 1))),
    );
}

export function hasSwearing(message: string, memberNames: string[]): boolean {
  const spelledOut = (message.match(SPELLED_OUT) ?? []).map((letters) => letters.replace(/[ ._-]/g, ''));
  const words = new Set([...(message.match(WORD) ?? []), ...spelledOut].map((word) => word.replace(/^\*+|\*+$/g, '')));
  const suspects = [...words].filter((word) => isSwearWord(word.toLowerCase()));
  if (suspects.length === 0) return false;

  const nameParts = new Set(memberNames.flatMap((name) => name.toLowerCase().match(WORD) ?? []));
  // Only with its capital: "Dick" may be the coach, and "dick" is not.
  const isName = (word: string): boolean =>
    /^\p{Lu}/u.test(word) && nameParts.has(word.toLowerCase()) && !NEVER_A_NAME.test(word.toLowerCase());
  return !suspects.every(isName);
}
