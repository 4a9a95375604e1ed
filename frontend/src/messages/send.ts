import { PASSING_FAULTS, type SocketReply } from '@academy/contract/http';
import type { Message, NewMessage } from '@academy/contract/messages';
import { SECOND_MS } from '@academy/contract/time';
import { useReachability } from '@/api/reachability';
import { socket } from '@/api/socket';
import { toast } from '@/components/toast';
import { commonText } from '@/text/common';
import { receiveMessage } from './threadCache';
import { forgetUnsent, keepUnsent, markUnsent, type Outgoing } from './unsent';

const ACKNOWLEDGED_WITHIN_MS = 8 * SECOND_MS;

async function transmit(message: NewMessage): Promise<SocketReply<Message> | null> {
  if (!useReachability.getState().connected) return null;
  return socket
    .timeout(ACKNOWLEDGED_WITHIN_MS)
    .emitWithAck('message:send', message)
    .catch(() => null);
}

/** A retry keeps its `clientId`, so the server stores it once however often it arrives. */
export async function sendMessage({ conversationId, text, clientId, childId }: Outgoing): Promise<void> {
  const message = { conversationId, text, clientId };
  keepUnsent({ ...message, childId });
  const reply = await transmit(message);
  if (reply?.ok) return receiveMessage(reply.result);
  if (!reply || PASSING_FAULTS.includes(reply.code)) {
    markUnsent(clientId, 'failed');
    return toast(reply?.message ?? commonText('offline'));
  }
  if (reply.code !== 'removed') return markUnsent(clientId, 'refused', reply.message);
  forgetUnsent([message]);
  toast(reply.message);
}
