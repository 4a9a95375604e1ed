import type { IncomingMessage, Server as HttpServer } from 'node:http';
import type { Duplex } from 'node:stream';
import type { Server } from 'socket.io';
import type { Context } from '../platform/context';

const MAX_PAYLOAD_BYTES = 64 * 1024;
const GOODBYE_MS = 1000;

/** Another site's page may not open a socket. A caller that is not a browser may name no origin. */
function comesFromOurApp({ headers: { origin, host } }: IncomingMessage, publicUrl: string | null): boolean {
  if (origin === undefined) return true;
  if (!URL.canParse(origin)) return false;
  const from = new URL(origin);
  return from.host === host || (publicUrl !== null && from.origin === new URL(publicUrl).origin);
}

/** Puts Socket.IO on the HTTP server, and answers with the way to take it off again. */
export function attachSockets(io: Server, server: HttpServer, { config }: Context): () => void {
  let open = true;
  io.attach(server, {
    serveClient: false,
    maxHttpBufferSize: MAX_PAYLOAD_BYTES,
    allowRequest: (request, answer) => answer(null, open && comesFromOurApp(request, config.publicUrl)),
  });
  const upgraded = new Set<Duplex>();
  server.on('upgrade', (_request, connection) => {
    upgraded.add(connection);
    connection.once('close', () => upgraded.delete(connection));
  });
  return () => {
    open = false;
    // This sends what is waiting first, which closing the engine would not.
    for (const socket of io.of('/').sockets.values()) socket.conn.close();
    // A phone that has lost its signal never answers the goodbye.
    setTimeout(() => {
      io.engine.close();
      for (const connection of upgraded) connection.destroy();
    }, GOODBYE_MS).unref();
  };
}
