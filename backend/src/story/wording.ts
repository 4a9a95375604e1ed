import { createHash } from 'node:crypto';
import { plainWords } from '@academy/contract/phrases';

/** The share of letter pairs that two wordings must have in common to be one target put right. */
const ALIKE_FROM = 0.6;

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

/** Pairs each focus area that a correction took out with the one it put in, if that is the same idea reworded. */
export function rewordings(before: string[], after: string[]): [was: string, now: string][] {
  const missingFrom = (list: string[], text: string): boolean => !list.map(wordingKey).includes(wordingKey(text));
  const added = after.filter((text) => missingFrom(before, text));
  return before
    .filter((was) => missingFrom(after, was))
    .flatMap((was): [string, string][] => {
      const [closest] = [...added].sort((first, second) => likeness(was, second) - likeness(was, first));
      return closest !== undefined && likeness(was, closest) >= ALIKE_FROM ? [[was, closest]] : [];
    });
}
