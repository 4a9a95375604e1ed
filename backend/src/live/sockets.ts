import type { SocketReply } from '@academy/contract/http';
import type { Server, Socket } from 'socket.io';
import { admit } from '../access/standing';
import { viewerOfSignIn, viewerOfToken } from '../access/viewer';
import { explain } from '../http/explain';
import { parse } from '../http/validate';
import type { Spend } from '../platform/allowance';
import type { Context, Live } from '../platform/context';
import { busy, found } from '../platform/refusals';
import type { SocketEvent } from './socketEvent';

const MAX_SOCKETS_PER_USER = 50;
const MAX_WAITING_EVENTS = 500;

const userRoom = (id: string): string => `user:${id}`;
const signInRoom = (id: string): string => `sign-in:${id}`;

/** Rooms hold one user each and senders work out the audience each time, so no room outlives a change of access. */
export function liveOver(io: Server): Live {
  // Socket.IO reads an empty list of rooms as "everyone".
  return {
    emit(userIds, event, payload) {
      if (userIds.length > 0) io.to(userIds.map(userRoom)).emit(event, payload);
    },
    closeSignIns(signInIds) {
      if (signInIds.length > 0) io.in(signInIds.map(signInRoom)).disconnectSockets(true);
    },
  };
}

function refused(ctx: Context, error: unknown): SocketReply<never> {
  return { ok: false, ...explain(error, ctx.log).body };
}

async function answer(
  ctx: Context,
  socket: Socket,
  event: SocketEvent,
  payload: unknown,
): Promise<SocketReply<unknown>> {
  try {
    const viewer = await viewerOfSignIn(ctx, socket.data.signInId);
    admit(viewer, 'members');
    return { ok: true, result: await event.handle({ ctx, viewer, payload }) };
  } catch (error) {
    return refused(ctx, error);
  }
}

/** Answers with the way to stop, which refuses new events and waits for those in hand. */
export function serveSockets(io: Server, ctx: Context, events: SocketEvent[], spend: Spend): () => Promise<unknown> {
  const inHand = new Set<Promise<unknown>>();
  let stopping = false;

  io.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      const viewer = await viewerOfToken(ctx, typeof token === 'string' ? token : '');
      admit(viewer, 'members');
      spend(viewer.id);
      socket.data = { userId: viewer.id, signInId: viewer.signInId };
      next();
    } catch (error) {
      const { body } = explain(error, ctx.log);
      next(Object.assign(new Error(body.message), { data: body }));
    }
  });

  io.on('connection', (socket) => {
    const { userId, signInId } = socket.data as { userId: string; signInId: string };
    void socket.join([userRoom(userId), signInRoom(signInId)]);
    // The oldest goes, since it may be one that its device has long lost.
    const { rooms } = io.of('/').adapter;
    const [oldest = '', ...newer] = rooms.get(userRoom(userId)) ?? [];
    if (newer.length >= MAX_SOCKETS_PER_USER) io.of('/').sockets.get(oldest)?.disconnect(true);

    // One socket's events are answered in the order they were sent.
    let previous: Promise<unknown> = Promise.resolve();
    let waiting = 0;
    socket.onAny((name: unknown, ...args: unknown[]) => {
      const last = args.at(-1);
      const acknowledge = (reply: SocketReply<unknown>): void => {
        if (typeof last === 'function') last(reply);
      };
      try {
        spend(userId);
        if (stopping || waiting >= MAX_WAITING_EVENTS) throw busy();
        const event = found(
          events.find((each) => each.name === name),
          'event',
        );
        // Before it waits, so that the queue holds only what the schema allows.
        const payload = parse(event.payload, args[0]);
        waiting++;
        const answered: Promise<unknown> = previous.then(async () => {
          acknowledge(await answer(ctx, socket, event, payload));
          waiting--;
          inHand.delete(answered);
        });
        inHand.add((previous = answered));
      } catch (error) {
        acknowledge(refused(ctx, error));
      }
    });
  });

  return () => {
    stopping = true;
    return Promise.all(inHand);
  };
}
