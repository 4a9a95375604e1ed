import type { Row } from './answers';

const SOCKET_STATUSES = { unauthenticated: 401, forbidden: 403, not_found: 404 };

async function overSocket(caller, event, payload) {
  const socket = await caller.socket().catch((error) => error);
  const sentAt = performance.now();
  const reply = socket instanceof Error ? Reflect.get(socket, 'data') : await socket.emitWithAck(event, payload);
  const acknowledgedMs = performance.now() - sentAt;
  socket.close?.();
  return { status: reply.ok ? 200 : (SOCKET_STATUSES[reply.code] ?? reply.code), body: reply, acknowledgedMs };
}

/** Sends one row's request as one caller. */
export async function attempt(scene, caller, [name, , details = {}]: Row, id = scene[details.id ?? '']?.id) {
  const [method, pattern] = name.split(' ') as [string, string];
  const valueOf = (given) => (typeof given === 'function' ? given(scene, caller) : given);
  const body = await valueOf(details.body);
  const path = `${pattern.replace(/:\w+/, id)}?${new URLSearchParams(valueOf(details.query))}`;
  const reply = await (method === 'SOCKET'
    ? overSocket(caller, pattern, body)
    : caller[method.toLowerCase()](path, body));
  return {
    answer: reply.status < 300 ? 'ok' : String(reply.status),
    body: reply.body,
    acknowledgedMs: reply.acknowledgedMs,
    text: Buffer.isBuffer(reply.body) ? reply.body.toString() : JSON.stringify(reply.body),
  };
}
