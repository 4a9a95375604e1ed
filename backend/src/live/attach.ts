import type { Server as HttpServer } from 'node:http';
import type { Pool } from 'pg';
import type { Server } from 'socket.io';
import type { Context } from '../platform/context';

const MAX_PAYLOAD_BYTES = 64 * 1024;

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
  io.attach(server, { serveClient: false, maxHttpBufferSize: MAX_PAYLOAD_BYTES });
  return async () => {
    io.engine.close();
    await io.of('/').adapter.close();
  };
}
