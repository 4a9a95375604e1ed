import type { SocketReply } from '@academy/contract/http';
import type { Server, Socket } from 'socket.io';
import { admit } from '../access/standing';
import { viewerOfSignIn, viewerOfToken } from '../access/viewer';
import { explain } from '../http/explain';
import { parse } from '../http/validate';
import type { Context, Live } from '../platform/context';
import type { SocketEvent } from './socketEvent';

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

async function answer(ctx: Context, socket: Socket, event: SocketEvent, input: unknown): Promise<SocketReply<unknown>> {
  try {
    const viewer = await viewerOfSignIn(ctx, socket.data.signInId);
    admit(viewer, 'members');
    return { ok: true, result: await event.handle({ ctx, viewer, payload: parse(event.payload, input) }) };
  } catch (error) {
    return { ok: false, ...explain(error, ctx.log).body };
  }
}

export function serveSockets(io: Server, ctx: Context, events: SocketEvent[]): void {
  io.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      const viewer = await viewerOfToken(ctx, typeof token === 'string' ? token : '');
      admit(viewer, 'members');
      socket.data = { userId: viewer.id, signInId: viewer.signInId };
      next();
    } catch (error) {
      const { body } = explain(error, ctx.log);
      next(Object.assign(new Error(body.message), { data: body }));
    }
  });

  io.on('connection', (socket) => {
    void socket.join([userRoom(socket.data.userId), signInRoom(socket.data.signInId)]);
    // One socket's events are answered in the order they were sent.
    let previous: Promise<unknown> = Promise.resolve();
    for (const event of events) {
      socket.on(event.name, (...args: unknown[]) => {
        const acknowledge = args.at(-1);
        previous = previous.then(async () => {
          const reply = await answer(ctx, socket, event, args[0]);
          if (typeof acknowledge === 'function') acknowledge(reply);
        });
      });
    }
  });
}
