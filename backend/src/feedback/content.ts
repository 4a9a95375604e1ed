import { isDeepStrictEqual } from 'node:util';
import type { FeedbackContent } from '@academy/contract/feedback';
import type { TargetReview } from '@academy/contract/targets';
import type { ContentColumns } from '../db/tables/feedback';

export function toColumns(content: FeedbackContent): ContentColumns {
  const { type, eventId, title, body } = content;
  return {
    type,
    eventId,
    title,
    body,
    strengths: JSON.stringify(content.strengths),
    focusAreas: JSON.stringify(content.focusAreas),
    targetReviews: JSON.stringify(content.targetReviews.map(({ targetId, outcome }) => ({ targetId, outcome }))),
  };
}

export function toContent(columns: ContentColumns): FeedbackContent {
  const { type, eventId, title, body } = columns;
  return {
    type,
    eventId,
    title,
    body,
    strengths: JSON.parse(columns.strengths) as string[],
    focusAreas: JSON.parse(columns.focusAreas) as string[],
    targetReviews: JSON.parse(columns.targetReviews) as TargetReview[],
  };
}

export function sameContent(first: FeedbackContent, second: FeedbackContent): boolean {
  return isDeepStrictEqual(toColumns(first), toColumns(second));
}
