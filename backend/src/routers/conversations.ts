import { contactsQuery, conversationsQuery, messagesQuery, newConversation } from '@academy/contract/messages';
import { route } from '../http/route';
import { listContacts } from '../messages/contacts';
import { listConversations, readConversation, startConversation } from '../messages/conversations';
import { readThread } from '../messages/thread';

export const conversationRoutes = [
  route(
    'GET /conversations',
    { summary: 'List conversations, latest first', admits: 'members', query: conversationsQuery },
    ({ ctx, viewer, query }) => listConversations(ctx, viewer, query),
  ),
  route(
    'POST /conversations',
    { summary: 'Start a conversation, or find it again', admits: 'members', body: newConversation, status: 201 },
    ({ ctx, viewer, body }) => startConversation(ctx, viewer, body),
  ),
  route(
    'GET /conversations/contacts',
    { summary: 'List the people you can write to', admits: 'members', query: contactsQuery },
    ({ ctx, viewer, query }) => listContacts(ctx, viewer, query),
  ),
  route('GET /conversations/:id', { summary: 'Read a conversation', admits: 'members' }, ({ ctx, viewer, params }) =>
    readConversation(ctx, viewer, params.id),
  ),
  route(
    'GET /conversations/:id/messages',
    { summary: 'Read the newest messages, or those after a number', admits: 'members', query: messagesQuery },
    ({ ctx, viewer, params, query }) => readThread(ctx, viewer, params.id, query),
  ),
];
