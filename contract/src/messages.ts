import { object, string, type InferType } from 'yup';
import { oneOf, recordId, requiredText, wholeNumber, type Instant } from './fields';
import { MAX_PAGE_SIZE, pageQuery, type Paged } from './http';
import type { Role } from './people';

const MAX_MESSAGE_LENGTH = 2000;
export const BLOCKED_MESSAGE = 'Message not sent: it breaks club messaging rules.';

export interface Correspondent {
  id: string;
  displayName: string;
  role: Role;
}

/** Someone the caller may start a conversation with, and the child who connects them. */
export interface Contact extends Correspondent {
  childId: string | null;
  childName: string | null;
}

export interface Conversation {
  id: string;
  chatChannelId: string;
  memberIds: string[];
  /** The guardian, then the member of staff. A deleted account is left out. */
  members: Correspondent[];
  childId: string | null;
  childName: string | null;
  /** False for a silent admin, and once the two members are no longer connected. */
  canSend: boolean;
  /** The newest message, for members only: a silent admin has to open the thread, which is recorded. */
  preview: string | null;
  /** Whether the newest message is from the other member, and the caller has not had it on screen. */
  unread: boolean;
  activeAt: Instant;
}

export interface Message {
  id: string;
  conversationId: string;
  /** Counts from 1 in each conversation, so a device can tell that it missed one. */
  seq: number;
  clientId: string;
  senderId: string | null;
  text: string;
  createdAt: Instant;
}

/** Items are oldest first. Without `after` they are the newest ones, and the cursor leads to older ones. */
export interface MessagePage extends Paged<Message> {
  /** The highest number given out before this page was read. */
  lastSeq: number;
  /** Every removed message of the conversation, for a device to drop from what it holds. */
  removedIds: string[];
}

export interface MessageRemoved {
  conversationId: string;
  messageId: string;
}

export interface MessageBlocked {
  conversationId: string;
  clientId: string;
  message: string;
}

export const conversationsQuery = pageQuery.shape({ scope: oneOf('Scope', ['mine', 'club'] as const).default('mine') });
export type ConversationsQuery = InferType<typeof conversationsQuery>;

export const contactsQuery = pageQuery.shape({
  cursor: string()
    .label('Cursor')
    .matches(/^\d{1,9}$/, 'Cursor must come from an earlier page of this list.'),
  childId: recordId('Child').optional(),
});
export type ContactsQuery = InferType<typeof contactsQuery>;

export const newConversation = object({
  withUserId: recordId('Recipient'),
  childId: recordId('Child').nullable().optional(),
});
export type NewConversation = InferType<typeof newConversation>;

export const messagesQuery = pageQuery.shape({
  limit: wholeNumber('Limit', 1, MAX_PAGE_SIZE).default(50),
  after: wholeNumber('After', 0, 999_999_999).optional(),
});
export type MessagesQuery = InferType<typeof messagesQuery>;

export const joinRequest = object({ conversationId: recordId('Conversation') });

export const newMessage = joinRequest.shape({
  text: requiredText('Message', MAX_MESSAGE_LENGTH),
  clientId: recordId('Client id'),
});
export type NewMessage = InferType<typeof newMessage>;
