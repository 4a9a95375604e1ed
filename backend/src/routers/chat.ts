import { joinRequest, newMessage } from '@academy/contract/messages';
import { newReport } from '@academy/contract/moderation';
import { visibleConversation } from '../access/messages';
import { socketEvent } from '../live/socketEvent';
import { sendMessage } from '../messages/send';
import { reportMessage } from '../moderation/reports';
import { write } from '../platform/context';

export const chatEvents = [
  // Messages go to their members wherever they are in the app, so joining only says how far the thread has got.
  socketEvent('join', joinRequest, async ({ ctx, viewer, payload }) => {
    const { id, lastSeq } = await visibleConversation(ctx, viewer, payload.conversationId);
    return { conversationId: id, lastSeq };
  }),
  socketEvent('message:send', newMessage, ({ ctx, viewer, payload }) => sendMessage(ctx, viewer, payload)),
  socketEvent('report:create', newReport, ({ ctx, viewer, payload }) =>
    write(ctx, (tx) => reportMessage(tx, viewer, payload)),
  ),
];
