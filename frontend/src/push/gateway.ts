import { MAX_PAGE_SIZE, type Paged } from '@academy/contract/http';
import type { Push } from '@academy/contract/pushes';
import { DAY_MS } from '@academy/contract/time';
import { Platform } from 'react-native';
import { api } from '@/api/client';
import { socket } from '@/api/socket';
import { createListeners } from '@/device/listeners';
import { randomKey } from '@/device/randomKey';
import { storage } from '@/device/storage';
import { onSignOut, SIGNED_IN_KEY, useSession } from '@/session/store';
import { openInbox, type Inbox, type InboxMark } from './inbox';

interface PushGateway {
  registerToken(): Promise<void>;
  /** The handler hears each push once. Answers with the way to stop. */
  onReceive(handler: (push: Push) => void): () => void;
  /** Signing out needs no call: the token ends with its sign-in. */
  clearToken(): Promise<void>;
  /** Fetches what was sent while the device was away, for `onReceive`. */
  catchUp(): Promise<void>;
}

const TOKEN_KEY = 'push-token';
const MARK_KEY = 'push-mark';

const received = createListeners<Push>();
let inbox: Inbox | null = null;

function currentInbox(): Inbox | null {
  if (!useSession.getState().me) return null;
  inbox ??= openInbox({
    mark: JSON.parse(storage.getItem(MARK_KEY) ?? 'null') as InboxMark | null,
    saveMark: (mark) => storage.setItem(MARK_KEY, JSON.stringify(mark)),
    fetchPushes: (after) => api.get<Paged<Push>>('/pushes', after === null ? {} : { after, limit: MAX_PAGE_SIZE }),
    deliver: received.tell,
    // A sync confirms every change since signing in. The day's limit is for an old sign-in whose mark was wiped.
    since: Math.max(Number(storage.getItem(SIGNED_IN_KEY)), Date.now() - DAY_MS),
  });
  return inbox;
}

socket.on('push', (push: Push) => currentInbox()?.receive(push));

onSignOut(() => {
  inbox?.close();
  inbox = null;
});

/** With no vendor to issue one, the token only names this device. It grants nothing. */
function newToken(): string {
  return `${Platform.OS}-${randomKey()}`;
}

export const pushGateway: PushGateway = {
  async registerToken() {
    const { me } = useSession.getState();
    const token = storage.getItem(TOKEN_KEY) ?? newToken();
    if (!me || me.pushTokens.includes(token)) return;
    storage.setItem(TOKEN_KEY, token);
    await api.request({ method: 'PUT', url: '/pushes/token', data: { token } });
  },
  onReceive: received.add,
  async clearToken() {
    if (storage.getItem(TOKEN_KEY) === null) return;
    await api.request({ method: 'DELETE', url: '/pushes/token' });
    storage.removeItem(TOKEN_KEY);
  },
  catchUp: async () => currentInbox()?.catchUp(),
};
