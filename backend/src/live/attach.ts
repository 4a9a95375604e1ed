import type { IncomingMessage, Server as HttpServer } from 'node:http';
import type { Pool } from 'pg';
import type { Server } from 'socket.io';
import type { Context } from '../platform/context';

const MAX_PAYLOAD_BYTES = 64 * 1024;

/** Another site's page may not open a socket. A caller that is not a browser may name no origin. */
function comesFromOurApp({ headers: { origin, host } }: IncomingMessage, publicUrl: string | null): boolean {
  if (origin === undefined) return true;
  if (!URL.canParse(origin)) return false;
  const from = new URL(origin);
  return from.host === host || (publicUrl !== null && from.origin === new URL(publicUrl).origin);
}

/** Puts Socket.IO on the HTTP server, and answers with the way to take it off again. */
export async function attachSockets(
  io: Server,
  server: HttpServer,
  ctx: Context,
  pool: Pool | null,
): Promise<() => Promise<void>> {
  if (pool) {
    const { createAdapter } = await import('@socket.io/postgres-adapter');
    io.adapter(createAdapter(pool, { errorHandler: (err) => ctx.log.warn({ err }, 'socket relay failed') }));
  }
  io.attach(server, {
    serveClient: false,
    maxHttpBufferSize: MAX_PAYLOAD_BYTES,
    allowRequest: (request, answer) => answer(null, comesFromOurApp(request, ctx.config.publicUrl)),
  });
  return async () => {
    io.engine.close();
    await io.of('/').adapter.close();
  };
}
