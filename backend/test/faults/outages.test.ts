import { execFileSync, spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { write } from '../../src/platform/context';
import { peopledClub } from '../support';
import { send } from '../support/chat';
import { hasPostgres } from '../support/club';
import { scratchFolder } from '../support/operator';
import { openDevice } from './device';
import { column, eventually, lineToDatabase, mailServer, newsPost, storedClub } from './rig';

const FULL = { status: 507, body: { code: 'storage_full', message: expect.stringContaining('storage is full') } };
const AWAY = {
  status: 503,
  body: { code: 'unavailable', message: expect.stringContaining('database is not answering') },
};

/** Writes until one is refused, and then shows that reads go on and that making room is all it takes. */
async function fillAndRecover(api, makeRoom) {
  const titles = async () => (await api.get('/posts?limit=200')).body.items.map(({ title }) => title).sort();
  const saved = [];
  const post = () =>
    api.post('/posts', newsPost(`Post ${saved.length}`, 'Long news. '.repeat(300)), {
      'idempotency-key': `${saved.length}`,
    });
  let reply;
  while ((reply = await post()).status === 201 && saved.length < 150) saved.push(reply.body.title);
  expect(reply).toMatchObject(FULL);
  expect(saved.length).toBeGreaterThan(0);
  expect(await titles()).toEqual(saved.toSorted());

  await makeRoom();
  saved.push((await post()).body.title);
  expect(await titles()).toEqual(saved.toSorted());
}

test.runIf(!hasPostgres && !spawnSync('prlimit').error)(
  'a process whose files cannot grow says so and recovers',
  async () => {
    const { admin, parent, dataDir, start } = await storedClub();
    const server = await start();
    const limitFiles = (bytes) => execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
    limitFiles(statSync(join(dataDir, 'club.sqlite-wal')).size + 400_000);
    await fillAndRecover(server.as(admin), () => limitFiles('unlimited'));
    expect(server.output().match(/make room on its disk/g)).toHaveLength(1);
    await eventually(async () => (await parent.pushes()).filter(({ dueAt }) => dueAt)).toEqual([]);
  },
);

test.runIf(!hasPostgres)('a full SQLite file is reported, and not the rollback that it makes needless', async () => {
  const { club, admin } = await peopledClub({ config: { dataDir: scratchFolder(), logLevel: 'silent' } });
  const run = async (statement) => (await sql.raw(statement).execute(club.ctx.db)).rows[0];
  await run(`pragma max_page_count = ${(await run('pragma page_count')).page_count + 20}`);
  await fillAndRecover(admin, () => run('pragma max_page_count = 1000000'));
});

test.runIf(hasPostgres)('PostgreSQL’s error for a full disk is put into words', async () => {
  const { club, admin, start } = await storedClub();
  const run = (statement) => sql.raw(statement).execute(club.ctx.db);
  await run(`create function fill() returns trigger language plpgsql as $$ begin
    if (select count(*) from posts) > 3 then raise disk_full; end if; return null; end $$;
    create trigger filling after insert on pushes execute function fill()`);
  const server = await start();
  await fillAndRecover(server.as(admin), () => run('drop trigger filling on pushes'));
  expect(server.output()).toContain('make room on its disk');
});

test('while another process holds the write lock, reads are answered and writes wait their turn', async () => {
  const { club, admin, parent, start } = await storedClub();
  const server = await start();
  const waiting = await write(club.ctx, async () => {
    // More than a PostgreSQL pool has connections.
    const posts = Array.from({ length: 30 }, (_, n) => server.as(admin).post('/posts', newsPost(`Post ${n}`)));
    for (let n = 0; n < 20; n++) expect((await server.as(parent).get('/posts')).body.items).toEqual([]);
    return posts;
  });
  expect((await Promise.all(waiting)).map(({ status }) => status)).toEqual(Array(30).fill(201));
});

test('a long transaction lets reads through, and they see none of it', async () => {
  const { club, parent } = await peopledClub({ config: { dataDir: scratchFolder() } });
  await write(club.ctx, async (tx) => {
    await tx.db.updateTable('users').set({ displayName: 'Half done' }).execute();
    let seen;
    void parent.get('/users/me').then(({ body }) => (seen = body.displayName));
    for (let n = 0; !seen && n < 1e6; n++) await tx.db.selectFrom('club').select('id').execute();
    expect(seen).toBe('Amara Okafor');
  });
  expect((await parent.get('/users/me')).body.displayName).toBe('Half done');
});

/** Ends the connections as a PostgreSQL that is shutting down does. */
const terminate = ({ ctx }, queryLike = '%') =>
  sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database()
    and application_name = 'through-the-line' and query like ${queryLike}`.execute(ctx.db);

async function clubOnALine() {
  const cast = await storedClub();
  const { club, coach, parent, maya, start } = cast;
  const line = await lineToDatabase(club);
  const server = await start(line.env);
  const { id } = (await parent.post('/conversations', { withUserId: coach.id, childId: maya.id })).body;
  return { ...cast, line, server, id, device: await openDevice(server, parent, id) };
}

test.runIf(hasPostgres)(
  'a database restart is explained, loses nothing and needs no help',
  async () => {
    const { club, admin, coach, line, server, id, device } = await clubOnALine();
    const post = (title) => server.as(admin).post('/posts', newsPost(title), { 'idempotency-key': title });
    const titles = Array.from({ length: 30 }, (_, n) => `Post ${n}`);
    const underWay = titles.map(post);
    await Promise.race(underWay);
    await terminate(club);
    line.cut();
    const replies = await Promise.all(underWay);
    for (const reply of replies) if (reply.status !== 201) expect(reply).toMatchObject(AWAY);
    for (const path of ['/posts', '/health'])
      expect(await server.as(admin).get(path)).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    expect(await send(device.socket, id, 'Anyone?')).toMatchObject(AWAY.body);
    expect(await column(club, 'posts', 'id')).toEqual(
      expect.arrayContaining(replies.flatMap(({ body }) => body.id ?? [])),
    );
    // A process that still has the database carries on, and this one hears none of it.
    await send(await coach.socket(), id, 'Meanwhile');

    await line.mend();
    for (const title of titles) expect((await post(title)).status).toBe(201);
    expect((await column(club, 'posts', 'title')).sort()).toEqual(titles.toSorted());
    await eventually(device.texts).toEqual(['Meanwhile']);
    await eventually(() => device.pushes.filter(({ topic }) => topic === 'feed').length).toBe(titles.length);
    expect(server.output().match(/check that PostgreSQL is running/g)).toHaveLength(1);
    expect(await server.stop('SIGTERM')).toEqual([0, null]);
  },
  120_000,
);

test.runIf(hasPostgres)('what is sent while a process is not listening reaches its devices', async () => {
  const { club, coach, id, device } = await clubOnALine();
  expect((await terminate(club, 'LISTEN%')).rows).toHaveLength(1);
  await send(await coach.socket(), id, 'Unheard');
  await club.runJobs();
  await eventually(device.texts).toEqual(['Unheard']);
  await eventually(() => device.pushes.filter(({ alert }) => alert)).toMatchObject([{ title: 'New message' }]);
});

test.runIf(hasPostgres)('a server stops cleanly while its database is away', async () => {
  const { line, server } = await clubOnALine();
  line.cut();
  await eventually(server.output).toContain('check that PostgreSQL is running');
  expect(await server.stop('SIGTERM')).toEqual([0, null]);
});

test('with the mail server dead, writes succeed, people are told, and the emails go when it is back', async () => {
  const mail = await mailServer();
  const { club, admin, parent, start } = await storedClub(mail.options);
  const server = await start();
  const health = async () => (await server.as(admin).get('/reach/mail')).body;
  const askForCode = async () => (await server.as().post('/auth/request-code', { email: parent.email })).body;
  expect((await server.as(admin).post('/users', { email: 'pat@example.org', role: 'parent' })).status).toBe(201);
  await eventually(health).toMatchObject({ state: 'failing', problem: 'unreachable', waiting: 1 });
  expect(await askForCode()).toMatchObject({ mailDelayed: true });
  await eventually(health).toMatchObject({ waiting: 2 });
  expect(server.output()).toContain('email not sent');

  await mail.open();
  await eventually(() => column(club, 'emails', 'id')).toEqual([]);
  expect(mail.inbox.flatMap(({ recipients }) => recipients).sort()).toEqual([parent.email, 'pat@example.org']);
  expect(await health()).toMatchObject({ state: 'working' });
  expect(await askForCode()).not.toHaveProperty('mailDelayed');
}, 120_000);
