import { once } from 'node:events';
import { request, Agent } from 'node:http';
import { connect } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { write } from '../../src/platform/context';
import { send } from '../support/chat';
import { hasPostgres } from '../support/club';
import { column, eventually, mailServer, newsPost, storedClub } from './rig';

const KILLS = 50;

test(`${KILLS} kills under mixed writes lose no acknowledged write, push or email`, async () => {
  const mail = await mailServer();
  await mail.open();
  const { club, admin, coach, parent, maya, u10, start } = await storedClub(mail.options);
  const thread = (await parent.post('/conversations', { withUserId: coach.id, childId: maya.id })).body;
  const when = { startAt: club.inHours(480), endAt: club.inHours(481), venueName: 'Mill Lane' };
  const acknowledged = { posts: [], users: [], feedback: [], events: [], messages: [] };
  const refusals = [];
  let serial = 0;
  let kills = 0;

  async function writeUntilKilled(server, round) {
    // Signed in afresh, so that a slow machine does not outlast the tokens.
    const [asAdmin, asCoach] = [server.as(await club.signIn(admin.id)), server.as(await club.signIn(coach.id))];
    const socket = await asCoach.socket();
    const writes = {
      posts: (name) => asAdmin.post('/posts', newsPost(name)),
      users: (name) => asAdmin.post('/users', { email: `${name}@example.org`, role: 'parent' }),
      feedback: (title) =>
        asCoach.post('/feedback', { childId: maya.id, type: 'reflection', title, body: 'Good', visibility: 'shared' }),
      events: (title) => asCoach.post('/events', { ...when, kind: 'training', title, squadIds: [u10.id] }),
      async messages(text) {
        if (!socket.connected) throw new Error('Killed');
        const reply = await send(socket, thread.id, text);
        return { status: reply.ok ? 201 : reply.code, body: reply.result };
      },
    };
    // The kill follows a different acknowledgement each round, with the other writers in mid-write.
    let untilKill = 3 + (round % 12);
    await Promise.allSettled(
      Object.entries(writes).map(async ([table, make]) => {
        for (;;) {
          const { status, body } = await make(`write-${serial++}`);
          if (status === 201) acknowledged[table].push(body.id);
          else refusals.push({ table, status, body });
          if (--untilKill === 0) void server.stop('SIGKILL');
        }
      }),
    );
    expect(await server.stop('SIGKILL')).toEqual([null, 'SIGKILL']);
  }
  // Two at a time, so a process also dies while another is waiting for its lock.
  async function lane() {
    for (let round = kills++; round < KILLS; round = kills++) await writeUntilKilled(await start(), round);
  }
  await Promise.all([lane(), lane()]);

  // What a killed process had claimed is taken over when its lease runs out.
  club.advance(3 * 60_000);
  await club.runJobs();
  expect(refusals).toEqual([]);
  const pushes = await parent.pushes();
  const pushedAbout = new Set(pushes.map((push) => push.subjectId));
  for (const [table, ids] of Object.entries(acknowledged)) {
    const stored = await column(club, table, 'id');
    expect(ids.length, table).toBeGreaterThan(10);
    expect(
      ids.filter((id) => !stored.includes(id)),
      table,
    ).toEqual([]);
  }
  // Whatever was stored has its push or email, acknowledged or not.
  for (const table of ['posts', 'feedback', 'events']) {
    expect(
      (await column(club, table, 'id')).filter((id) => !pushedAbout.has(id)),
      table,
    ).toEqual([]);
  }
  const numbers = (await column(club, 'messages', 'seq')).sort((a, b) => a - b);
  expect(numbers).toEqual(numbers.map((_, index) => index + 1));
  expect(pushes.filter((push) => push.subjectId === thread.id && push.alert)).toHaveLength(numbers.length);
  expect((await column(club, 'pushes', 'dueAt')).filter(Boolean)).toEqual([]);
  const invited = (await column(club, 'users', 'email')).filter((email) => email.startsWith('write-'));
  const emailed = mail.inbox.flatMap(({ recipients }) => recipients);
  expect(invited.filter((email) => !emailed.includes(email))).toEqual([]);
  if (!hasPostgres)
    expect((await sql`pragma integrity_check`.execute(club.ctx.db)).rows).toEqual([{ integrity_check: 'ok' }]);
}, 600_000);

test('SIGTERM finishes the requests and socket events in hand, and waits for no idle connection', async () => {
  const { club, admin, coach, parent, maya, start } = await storedClub();
  const thread = (await parent.post('/conversations', { withUserId: coach.id, childId: maya.id })).body;
  const server = await start();
  const socket = await server.as(coach).socket();
  const outOfSignal = (await server.as(parent).socket()).io.engine.transport.ws;
  outOfSignal.pause();
  const unused = connect(new URL(server.url).port, '127.0.0.1').on('error', () => undefined);
  const headers = {
    authorization: `Bearer ${admin.accessToken}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const posting = request(`${server.url}/api/posts`, {
    method: 'POST',
    headers,
    agent: new Agent({ keepAlive: true }),
  });
  await once(posting, 'continue');

  // Holding the write lock keeps both in hand until the signal has been heard.
  const [response, sent, exited] = await write(club.ctx, async () => {
    const inHand = [
      once(posting.end(JSON.stringify(newsPost('Last post'))), 'response'),
      send(socket, thread.id, 'Last'),
    ];
    // An unknown event is refused at once, which shows that the one before it has arrived.
    await socket.emitWithAck('unknown');
    const stopping = server.stop('SIGTERM');
    await eventually(server.output).toContain('stopping');
    await pause(100);
    expect(await send(socket, thread.id, 'Too late')).toMatchObject({ code: 'busy' });
    return [...inHand, stopping];
  });
  expect((await response)[0].resume().statusCode).toBe(201);
  expect((await sent).ok).toBe(true);
  expect(await exited).toEqual([0, null]);
  expect([await column(club, 'posts', 'title'), await column(club, 'messages', 'text')]).toEqual([
    ['Last post'],
    ['Last'],
  ]);
  unused.destroy();
  outOfSignal.terminate();
});
