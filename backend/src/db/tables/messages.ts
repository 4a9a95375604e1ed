import type { Instant } from '@academy/contract/fields';
import type { Message } from '@academy/contract/messages';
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
  /** A blocked message has the `seq` 0, and takes no place in the thread. */
  messages: Message & { status: MessageStatus };
  reports: Omit<Report, 'channelId'>;
  /** How many new items an admin has yet to be emailed about, and the earliest that the email may go. */
  moderationAlerts: { userId: string; waiting: number; dueAt: Instant };
}
