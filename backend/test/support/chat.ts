import { randomUUID } from 'node:crypto';
import { peopledClub } from '.';

/** A club in which `parent` and `coach` have a conversation, `id`, and are both connected. */
export async function threadClub() {
  const cast = await peopledClub();
  const { parent, coach, maya } = cast;
  const { body } = await parent.post('/conversations', { withUserId: coach.id, childId: maya.id });
  return { ...cast, id: body.id, parentSocket: await parent.socket(), coachSocket: await coach.socket() };
}

export function send(socket, conversationId, text, clientId = randomUUID()) {
  return socket.emitWithAck('message:send', { conversationId, text, clientId });
}

/** A list that fills with the event's payloads. */
export function heard(socket, event) {
  const payloads = [];
  socket.on(event, (payload) => payloads.push(payload));
  return payloads;
}
