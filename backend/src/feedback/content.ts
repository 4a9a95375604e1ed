import type { FeedbackContent } from '@academy/contract/feedback';
import type { ContentColumns } from '../db/tables/feedback';

export function toColumns({ type, eventId, title, body, strengths, focusAreas }: FeedbackContent): ContentColumns {
  return { type, eventId, title, body, strengths: JSON.stringify(strengths), focusAreas: JSON.stringify(focusAreas) };
}

export function toContent({ type, eventId, title, body, strengths, focusAreas }: ContentColumns): FeedbackContent {
  return {
    type,
    eventId,
    title,
    body,
    strengths: JSON.parse(strengths) as string[],
    focusAreas: JSON.parse(focusAreas) as string[],
  };
}
