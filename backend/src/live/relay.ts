import { once } from 'es-toolkit';
import type { Pool, PoolClient, QueryResult } from 'pg';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';

const CATCH_UP = 'catch up';

/** The adapter tries again after any refusal, so this is how one of its attempts is ended. */
const never = (): Promise<never> => new Promise(() => undefined);

/**
 * Carries live events between server processes through PostgreSQL, and answers with the way to stop. The adapter gets
 * the pool through a go-between, since it neither gives a lost connection back nor says that events were missed.
 */
export async function relayThrough(pool: Pool, io: Server, log: Logger): Promise<() => void> {
  const { createAdapter } = await import('@socket.io/postgres-adapter');
  let state: 'down' | 'up' | 'closed' = 'down';
  let missedSome = false;
  let hangUp = (): void => undefined;
  let onListening = (): void => undefined;
  const isClosed = (): boolean => state === 'closed';

  /** A device whose connection drops connects again, and then fetches the pushes and messages that it missed. */
  function makeDevicesCatchUp(): void {
    for (const socket of io.of('/').sockets.values()) socket.conn.close();
  }

  async function connect(): Promise<object> {
    if (state !== 'down') return never();
    state = 'up';
    let client: PoolClient | undefined;
    const release = once(() => {
      if (!isClosed()) state = 'down';
      client?.release(true);
    });
    const giveUp = (error: unknown): never => {
      release();
      throw error;
    };
    const listener = (client = await pool.connect().catch(giveUp));
    if (isClosed()) giveUp(new Error('The server has stopped.'));
    hangUp = release;
    listener.once('end', release);
    return {
      on: listener.on.bind(listener),
      query: (listen: string) => listener.query(listen).then(() => onListening(), giveUp),
      removeAllListeners: listener.removeAllListeners.bind(listener),
      release,
    };
  }

  async function query(text: string, values?: unknown[]): Promise<QueryResult> {
    const result = await pool.query(text, values).catch((err: unknown) => {
      if (!missedSome && !isClosed()) log.warn({ err }, 'socket relay failed');
      missedSome = true;
      throw err;
    });
    if (missedSome) {
      missedSome = false;
      io.serverSideEmit(CATCH_UP);
      makeDevicesCatchUp();
    }
    return result;
  }

  await new Promise<void>((resolve) => {
    onListening = resolve;
    io.adapter(createAdapter({ connect, query } as unknown as Pool));
  });
  onListening = makeDevicesCatchUp;
  io.on(CATCH_UP, makeDevicesCatchUp);

  return () => {
    state = 'closed';
    void io.of('/').adapter.close();
    hangUp();
  };
}
