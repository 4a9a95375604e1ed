import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { caughtUpWith, merged, startedFrom } from '@/messages/thread';
import { openInbox } from '@/push/inbox';

/** A phone that keeps its pushes, and one thread, with the app's own rules. It reconnects by itself, as the app does. */
export async function openDevice(server, user, conversationId) {
  const api = server.as(user);
  async function read(path) {
    const { status, body } = await api.get(path);
    if (status !== 200) throw new Error(body.message);
    return body;
  }
  const page = (query) => read(`/conversations/${conversationId}/messages?limit=200${query}`);
  let thread = startedFrom(await page(''));
  const pushes = [];
  const inbox = openInbox({
    mark: { caughtUpTo: 0, seenIds: [] },
    saveMark() {},
    fetchPushes: (after) => read(`/pushes?after=${after}`),
    deliver: (push) => pushes.push(push),
    since: 0,
  });
  async function syncThread() {
    const missed = await page(`&after=${thread.caughtUpTo}`);
    thread = caughtUpWith(thread, missed);
  }
  const tryLater = () => undefined;
  const socket = io(server.url, {
    auth: { token: user.accessToken },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: 20,
    reconnectionDelayMax: 100,
  });
  let retry;
  socket
    .on('connect', () => Promise.all([inbox.catchUp(), syncThread()]).catch(tryLater))
    .on('connect_error', () => socket.active || (retry = setTimeout(() => socket.connect(), 100)))
    .on('push', inbox.receive)
    .on('message:new', (message) => {
      thread = merged(thread, [message]);
      if (thread.caughtUpTo < message.seq) syncThread().catch(tryLater);
    });
  onTestFinished(() => void (clearTimeout(retry), socket.off().close()));
  await new Promise((resolve) => socket.once('connect', resolve));

  return {
    socket,
    pushes,
    texts: () => thread.messages.map(({ text }) => text),
    dropConnection: () => socket.io.engine.close(),
    /** Presses Retry until it goes. With `dropping`, the connection is lost before the first acknowledgement. */
    async send(text, dropping = false) {
      for (;;) {
        const sending = socket.timeout(8000).emitWithAck('message:send', { conversationId, text, clientId: text });
        if (dropping) this.dropConnection();
        dropping = false;
        if ((await sending.catch(tryLater))?.ok) return;
      }
    },
  };
}
