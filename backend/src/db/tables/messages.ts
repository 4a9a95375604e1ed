import type { Instant } from '@academy/contract/fields';
import type { MessageStatus, Report } from '@academy/contract/moderation';

export interface MessageTables {
  /** It outlives its members' accounts, because it may be evidence. */
  conversations: {
    id: string;
    guardianId: string | null;
    staffId: string | null;
    childId: string | null;
    lastSeq: number;
    activeAt: Instant;
  };
  messages: {
    id: string;
    conversationId: string;
    /** 0 for a blocked message, which takes no place in the thread. */
    seq: number;
    clientId: string;
    senderId: string | null;
    text: string;
    status: MessageStatus;
    createdAt: Instant;
  };
  reports: Omit<Report, 'channelId'>;
  /** How many new items an admin has yet to be emailed about, and the earliest that the email may go. */
  moderationAlerts: { userId: string; waiting: number; dueAt: Instant };
}
