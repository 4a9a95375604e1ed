import { object, type InferType } from 'yup';
import { oneOf, recordId, requiredText, type Instant } from './fields';
import { pageQuery } from './http';
import type { Correspondent } from './messages';

export interface Report {
  id: string;
  messageId: string;
  channelId: string;
  /** Null when the filter raised it, and for the person it is about. */
  reporterId: string | null;
  reason: string;
  status: 'open' | 'dismissed' | 'actioned';
  createdAt: Instant;
}

export type MessageStatus = 'delivered' | 'blocked' | 'removed';

/** A report as an admin sees it, with the evidence. */
export interface QueuedReport extends Omit<Report, 'channelId'> {
  /** Null for a child's answer, which is in no conversation. */
  channelId: string | null;
  /** Set when the evidence is a child's answer to a note and not a message. An erased child has no name. */
  answer?: { childName: string | null; noteId: string | null; question: string };
  reporterName: string | null;
  message: { text: string; status: MessageStatus; createdAt: Instant };
  author: (Correspondent & { suspended: boolean }) | null;
}

export const reportReason = object({ reason: requiredText('Reason', 1000) });

export const newReport = reportReason.shape({ messageId: recordId('Message') });
export type NewReport = InferType<typeof newReport>;

export const reportsQuery = pageQuery.shape({
  status: oneOf('Status', ['open', 'dismissed', 'actioned'] as const).optional(),
});
export type ReportsQuery = InferType<typeof reportsQuery>;

export const reportDecision = object({ action: oneOf('Action', ['dismiss', 'remove', 'suspend'] as const) });
export type ReportAction = InferType<typeof reportDecision>['action'];
