import type { Instant } from '@academy/contract/fields';
import type { MailProblem } from '@academy/contract/reach';
import type { Generated, Selectable } from 'kysely';

export type NewsKind = 'new' | 'soon' | 'promoted' | 'changed';

export interface NoticeTables {
  /** The last sync of each phone that may notify. `squadIds` is a JSON list of the squads that it covered. */
  phoneSyncs: { signInId: string; squadIds: string; syncedAt: Instant };
  /** A reason to email someone. It holds no wording, and goes once it is emailed, confirmed or out of date. */
  notices: {
    id: Generated<number>;
    userId: string;
    kind: NewsKind | 'reminder' | 'correction' | 'messages' | 'feedback';
    /** The event, session, conversation or note. */
    subjectId: string;
    childId: string | null;
    /** For `changed`, the details before the change, as JSON. */
    was: string | null;
    createdAt: Instant;
    dueAt: Instant;
  };
  /** The last email about one child at one event or session. `remindedFor` is the reminder time that it stood for. */
  emailedDetails: {
    userId: string;
    eventId: string;
    childId: string;
    revision: number;
    remindedFor: Instant | null;
    emailedAt: Instant;
  };
  /** When the user was last told that something is unread, and when the mail server last refused their address. */
  mailboxes: { userId: string; nudgedAt: Instant | null; refusedAt: Instant | null };
  /** One row. */
  mailHealth: { lastSentAt: Instant | null; failingSince: Instant | null; problem: MailProblem | null };
  /** The last message of a thread that a member has had on screen. */
  conversationReads: { conversationId: string; userId: string; seq: number };
  /** One row. Every alert up to this one has been checked for being unread. */
  unreadCover: { lastPushId: number };
}

export type Notice = Selectable<NoticeTables['notices']>;
