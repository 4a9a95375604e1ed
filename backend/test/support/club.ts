import { scratchDatabase } from '../../../bench/support/postgres';
import { connectSocket } from '../../../bench/support/socketClient';
import { startSignIn } from '../../src/auth/signIns';
import { numberedName, plainName } from '../../src/db/plainNames';
import { readConfig } from '../../src/platform/config';
import { newId, stamp, write } from '../../src/platform/context';
import { createClubServer } from '../../src/server';

/** A real server on a port of its own, with an empty database: PostgreSQL if TEST_DATABASE_URL is set. */
export async function startClub({ config = {}, parts = {}, startAt = undefined, backgroundJobs = false } = {}) {
  const database = process.env.TEST_DATABASE_URL ? await scratchDatabase(process.env.TEST_DATABASE_URL) : null;
  const databaseUrl = database?.url ?? null;
  let skew = startAt ? Date.parse(startAt) - Date.now() : 0;
  const emails = [];
  const sockets = [];
  const server = await createClubServer(
    { ...readConfig({}), port: 0, dataDir: null, databaseUrl, logLevel: 'error', ...config },
    { now: () => Date.now() + skew, mailer: { send: async (email) => void emails.push(email), close() {} }, ...parts },
  );
  const url = await server.listen();
  if (backgroundJobs) server.jobs.start();
  const { ctx } = server;

  function client(token = undefined, at = url) {
    const send =
      (method) =>
      async (path, body = undefined, headers = {}) => {
        const isJson = body !== undefined && !(body instanceof FormData);
        const response = await fetch(`${at}/api${path}`, {
          method,
          body: isJson ? JSON.stringify(body) : body,
          headers: {
            ...(isJson && { 'content-type': 'application/json' }),
            ...(token && { authorization: `Bearer ${token}` }),
            ...headers,
          },
        });
        const answersJson = response.headers.get('content-type')?.includes('json');
        const answer = answersJson ? await response.json() : Buffer.from(await response.arrayBuffer());
        return { status: response.status, headers: response.headers, body: answer };
      };
    return {
      get: send('GET'),
      post: send('POST'),
      put: send('PUT'),
      patch: send('PATCH'),
      delete: send('DELETE'),
      async socket() {
        const socket = await connectSocket(at, token);
        sockets.push(socket);
        return socket;
      },
    };
  }

  async function signIn(id, { inBrowser = false } = {}) {
    const tokens = await write(ctx, (tx) => startSignIn(tx, id, { inBrowser }));
    const user = await ctx.db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
    const pushes = () => ctx.db.selectFrom('pushes').selectAll().where('userId', '=', id).orderBy('id').execute();
    return { ...user, ...tokens, ...client(tokens.accessToken), pushes };
  }

  async function addUser(role, columns = {}) {
    const id = newId();
    const now = stamp(ctx);
    const known = { status: 'active', createdAt: now, emailProvenAt: now };
    const row = { id, role, email: `${id}@example.org`, displayName: `Test ${role}`, ...known, ...columns };
    await ctx.db
      .insertInto('users')
      .values({ ...row, plainName: plainName(row.displayName) })
      .execute();
    return signIn(id);
  }

  async function addSquad(name, coaches = []) {
    const squad = { id: newId(), name, ageGroup: name };
    await ctx.db
      .insertInto('squads')
      .values({ ...squad, plainName: numberedName(name) })
      .execute();
    for (const { id } of coaches)
      await ctx.db.insertInto('squadCoaches').values({ squadId: squad.id, userId: id }).execute();
    return squad;
  }

  async function addChild(firstName, squad, guardians = []) {
    const child = { id: newId(), firstName, lastInitial: 'O', birthYear: 2017, squadId: squad.id };
    await ctx.db
      .insertInto('children')
      .values({ ...child, plainName: plainName(`${firstName} O.`) })
      .execute();
    for (const { id } of guardians)
      await ctx.db.insertInto('guardianships').values({ childId: child.id, userId: id }).execute();
    return child;
  }

  return {
    url,
    server,
    ctx,
    emails,
    client,
    signIn,
    addUser,
    addSquad,
    addChild,
    nobody: client(),
    runJobs: () => server.jobs.runOnce(),
    /** Access tokens last 15 minutes, so after a longer jump call `signIn` again. */
    advance: (ms) => void (skew += ms),
    inHours: (hours) => stamp(ctx, hours * 3_600_000),
    /** Two squads, each with a coach and a family, and an admin. */
    async cast() {
      const admin = await addUser('admin', { displayName: 'Helen Whitaker' });
      const coach = await addUser('coach', { displayName: 'Dan Mercer' });
      const otherCoach = await addUser('coach', { displayName: 'Priya Nair' });
      const parent = await addUser('parent', { displayName: 'Amara Okafor' });
      const squadParent = await addUser('parent', { displayName: 'Ria Brandt' });
      const otherParent = await addUser('parent', { displayName: 'Rob Stirling' });
      const u10 = await addSquad('U10', [coach]);
      const u14 = await addSquad('U14', [otherCoach]);
      const maya = await addChild('Maya', u10, [parent]);
      const zoe = await addChild('Zoë', u10, [squadParent]);
      const callum = await addChild('Callum', u14, [otherParent]);
      return { admin, coach, otherCoach, parent, squadParent, otherParent, u10, u14, maya, zoe, callum };
    },
    async close() {
      for (const socket of sockets) socket.close();
      await server.close();
      await database?.drop();
    },
  };
}

export const hasPostgres = Boolean(process.env.TEST_DATABASE_URL);
