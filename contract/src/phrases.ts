import { object, type InferType } from 'yup';
import { AGE_STAGES, type AgeStage } from './ageStage';
import { flag, oneOf, optionalText, requiredText } from './fields';

/** England Football's four corners. Technical includes tactical. */
export const CORNERS = ['technical', 'physical', 'psychological', 'social'] as const;
export type Corner = (typeof CORNERS)[number];

export const POINT_KINDS = ['strengths', 'focusAreas'] as const;
export type PointKind = (typeof POINT_KINDS)[number];

export const MAX_POINT_LENGTH = 80;

export const phraseInput = object({
  stage: oneOf('Stage', AGE_STAGES),
  kind: oneOf('Kind', POINT_KINDS),
  corner: oneOf('Corner', CORNERS),
  forGoalkeepers: flag('For goalkeepers').default(false),
  text: requiredText('Phrase', MAX_POINT_LENGTH),
  tryAtHome: optionalText('Thing to try at home', 160)
    .default('')
    .when('kind', ([kind], schema) => (kind === 'focusAreas' ? schema.required() : schema)),
});
export type PhraseInput = InferType<typeof phraseInput>;

export interface Phrase {
  id: string;
  stage: AgeStage;
  kind: PointKind;
  corner: Corner;
  forGoalkeepers: boolean;
  text: string;
  /** Empty for a strength. */
  tryAtHome: string;
  /** A coach's own phrase, which nobody else sees, and not one of the club's. */
  isOwn: boolean;
}

/** What a strength or focus area took from its phrase. The note keeps it, so a later change to the bank leaves it be. */
export type PointGuide = Pick<Phrase, 'kind' | 'text' | 'corner' | 'tryAtHome'>;

type Points = Record<PointKind, string[]>;

/** Lower case words with a space at each end, so that `includes` finds whole words only. */
export function plainWords(text: string): string {
  const words = text
    .toLowerCase()
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{N}]+/gu);
  return ` ${words?.join(' ') ?? text.trim()} `;
}

/** A coach may add words around a phrase, or change its case and punctuation. The longest phrase within wins. */
export function phraseWithin<Source extends PointGuide>(
  sources: Source[],
  kind: PointKind,
  text: string,
): Source | undefined {
  const written = plainWords(text);
  return sources
    .filter((source) => source.kind === kind && written.includes(plainWords(source.text)))
    .sort((first, second) => second.text.length - first.text.length)[0];
}

/** The guide of each point that holds a phrase. Of two sources as long, the first wins. */
export function guidesFor(points: Points, sources: PointGuide[]): PointGuide[] {
  return POINT_KINDS.flatMap((kind) =>
    points[kind].flatMap((text) => {
      const source = phraseWithin(sources, kind, text);
      return source ? [{ kind, text, corner: source.corner, tryAtHome: source.tryAtHome }] : [];
    }),
  );
}

/** Free text has no guide, so it has no corner and nothing to try at home. */
export function guideOf(guides: PointGuide[], kind: PointKind, text: string): PointGuide | undefined {
  return guides.find((guide) => guide.kind === kind && guide.text === text);
}
