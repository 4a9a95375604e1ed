import { io, type Socket } from 'socket.io-client';
import { SERVER_URL } from '@/device/server';
import { queryClient } from './cache';
import { useReachability } from './reachability';
import { accessToken, renewAccessToken } from './tokens';

const RETRY_MS = 5000;
let lastToken = '';

/** The app's one socket. The shell keeps it connected while someone is signed in. */
export const socket: Socket = io(SERVER_URL, {
  autoConnect: false,
  transports: ['websocket'],
  reconnectionDelayMax: 30_000,
  auth: (done) =>
    void accessToken()
      .catch(() => '')
      .then((token) => done({ token: (lastToken = token) })),
});

export function keepSocketOpen(): () => void {
  let open = true;
  let retry: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO reconnects by itself after a network fault, but not after the server has turned it away.
  async function recover(waitMs: number): Promise<void> {
    if (socket.active || !open) return;
    await renewAccessToken(lastToken).catch(() => undefined);
    clearTimeout(retry);
    if (open) retry = setTimeout(() => socket.connect(), waitMs);
  }
  let refusals = 0;
  const onRefused = (): void => void recover(refusals++ === 0 ? 0 : RETRY_MS);
  const onConnect = (): void => {
    refusals = 0;
    useReachability.setState({ answering: true });
    // The server can come back with no change of network, and nothing else would retry what failed meanwhile.
    void queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
  };
  const stopWatching = useReachability.subscribe((now, before) => {
    if (now.connected === before.connected) return;
    open = now.connected;
    if (open) socket.connect();
    else socket.disconnect();
  });

  socket.on('connect', onConnect).on('connect_error', onRefused).on('disconnect', onRefused).connect();
  return () => {
    open = false;
    clearTimeout(retry);
    stopWatching();
    socket.off('connect', onConnect).off('connect_error', onRefused).off('disconnect', onRefused).disconnect();
    socket.sendBuffer = [];
  };
}
