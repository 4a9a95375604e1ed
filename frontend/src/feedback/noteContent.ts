import { feedbackContent, type FeedbackContent } from '@academy/contract/feedback';
import type { Target } from '@academy/contract/targets';
import { ValidationError } from 'yup';

export type NamedTarget = Pick<Target, 'id' | 'text'>;

export const BLANK_NOTE: FeedbackContent = {
  type: 'reflection',
  eventId: null,
  title: '',
  body: '',
  strengths: [],
  focusAreas: [],
  targetReviews: [],
};

/** Only what the author writes, without the boxes left empty. */
export function tidied({
  type,
  eventId,
  title,
  body,
  strengths,
  focusAreas,
  targetReviews,
}: FeedbackContent): FeedbackContent {
  const filled = (points: string[]): string[] => points.map((point) => point.trim()).filter(Boolean);
  return {
    type,
    eventId,
    title: title.trim(),
    body: body.trim(),
    strengths: filled(strengths),
    focusAreas: filled(focusAreas),
    targetReviews,
  };
}

export function saysTheSame(first: FeedbackContent, second: FeedbackContent): boolean {
  return JSON.stringify(tidied(first)) === JSON.stringify(tidied(second));
}

export function isBlank(content: FeedbackContent): boolean {
  const { body, strengths, focusAreas, targetReviews } = tidied(content);
  return !body && strengths.length + focusAreas.length + targetReviews.length === 0;
}

export type Faults = Partial<Record<keyof FeedbackContent, string>>;

/** What the server would refuse, by field. */
export function faultsOf(content: FeedbackContent): Faults {
  try {
    feedbackContent.validateSync(tidied(content), { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return Object.fromEntries(error.inner.map(({ path = '', message }) => [path.replace(/\[.*/, ''), message]));
  }
}

export function hasNoFaults(content: FeedbackContent): boolean {
  return feedbackContent.isValidSync(tidied(content));
}
