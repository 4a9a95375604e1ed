import { createHash } from 'node:crypto';
import { plainWords } from '@academy/contract/phrases';

/** The share of letter pairs that a wording must keep, when words are added or taken out, to be the same target. */
const ALIKE_FROM = 0.6;
/** A shorter word is allowed one slip, since two turn "passing" into "pressing". */
const TWO_SLIPS_FROM = 9;
const FILLER_WORDS = new Set(['a', 'an', 'the', 'your', 'his', 'her', 'their', 'my']);

/** Case, spacing and punctuation do not make a different target or strength. */
export function wordingKey(text: string): string {
  return plainWords(text.normalize('NFKC'));
}

/** It comes from the words, so it is the same whichever note set the target and whichever are deleted. */
export function targetIdOf(childId: string, text: string): string {
  return createHash('sha256').update(childId).update(wordingKey(text)).digest('hex').slice(0, 32);
}

function letterPairs(text: string): Set<string> {
  const key = wordingKey(text);
  return new Set(Array.from({ length: key.length - 1 }, (_, start) => key.slice(start, start + 2)));
}

function likeness(first: string, second: string): number {
  const [ours, theirs] = [letterPairs(first), letterPairs(second)];
  return (2 * [...ours].filter((pair) => theirs.has(pair)).length) / (ours.size + theirs.size);
}

/** A slip is a letter added, left out or wrong, or two that changed places. */
function isWithinSlips(first: string, second: string, slips: number): boolean {
  if (first === second) return true;
  const [ourRest, theirRest] = [first.slice(1), second.slice(1)];
  if (first[0] === second[0]) return isWithinSlips(ourRest, theirRest, slips);
  const wanted = second.charAt(0);
  const mended = [ourRest, wanted + first, wanted + ourRest, first.charAt(1) + first.charAt(0) + first.slice(2)];
  return slips > 0 && mended.some((word) => isWithinSlips(word, second, slips - 1));
}

function isRespelling(first: string, second: string): boolean {
  if (/\d/.test(first + second)) return first === second;
  const slips = Math.min(first.length, second.length) >= TWO_SLIPS_FROM ? 2 : 1;
  const stem = (word: string): string => word.replace(/ing$/, '');
  return isWithinSlips(first, second, slips) || isWithinSlips(stem(first), stem(second), 1);
}

function wordsOnlyIn(text: string, other: string): string[] {
  return wordingKey(text)
    .trim()
    .split(' ')
    .filter((word) => !wordingKey(other).includes(` ${word} `));
}

function hasOwnWord(words: string[], others: string[]): boolean {
  return words.some((word) => !FILLER_WORDS.has(word) && !others.some((other) => isRespelling(word, other)));
}

/** A replaced word is judged alone: the words around it would make "Shooting with your left foot" look like passing. */
function isSameIdea(was: string, now: string): boolean {
  const [takenOut, putIn] = [wordsOnlyIn(was, now), wordsOnlyIn(now, was)];
  const [loses, gains] = [hasOwnWord(takenOut, putIn), hasOwnWord(putIn, takenOut)];
  if (loses && gains) return isRespelling(takenOut.join(''), putIn.join(''));
  return (!loses && !gains) || likeness(was, now) >= ALIKE_FROM;
}

/** Pairs each focus area that a correction took out with the one it put in, if that is the same idea reworded. */
export function rewordings(before: string[], after: string[]): [was: string, now: string][] {
  const missingFrom = (list: string[], text: string): boolean => !list.map(wordingKey).includes(wordingKey(text));
  const added = after.filter((text) => missingFrom(before, text));
  return before
    .filter((was) => missingFrom(after, was))
    .flatMap((was): [string, string][] => {
      const [closest] = added
        .filter((now) => isSameIdea(was, now))
        .sort((first, second) => likeness(was, second) - likeness(was, first));
      return closest === undefined ? [] : [[was, closest]];
    });
}
