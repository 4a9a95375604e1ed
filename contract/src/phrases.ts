import type { AgeStage } from './ageStage';
import bank from './phraseBank.json' with { type: 'json' };

/** England Football's four corners, and a group for goalkeepers. */
export const PHRASE_GROUPS = ['technical', 'physical', 'psychological', 'social', 'goalkeeping'] as const;
export type PhraseGroup = (typeof PHRASE_GROUPS)[number];
export type PointKind = 'strengths' | 'focusAreas';

interface Phrases {
  strengths: { text: string }[];
  focusAreas: { text: string; tryAtHome: string }[];
}

export const PHRASE_BANK: Record<AgeStage, Record<PhraseGroup, Phrases>> = bank;

const FOCUS_AREAS = Object.values(PHRASE_BANK).flatMap((groups) =>
  Object.values(groups).flatMap((group) => group.focusAreas),
);

const plain = (text: string): string =>
  `${text
    .toLowerCase()
    .replace(/[\s.,;:!?'’()-]+/g, ' ')
    .trim()} `;

/** A coach may add words after a phrase, or change its case and punctuation, and it still matches. */
export function tryAtHome(focusArea: string): string | undefined {
  const written = plain(focusArea);
  return FOCUS_AREAS.find(({ text }) => written.startsWith(plain(text)))?.tryAtHome;
}
