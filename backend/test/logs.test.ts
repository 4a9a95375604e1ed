import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { attempt } from './matrix/attempt';
import { ROWS } from './matrix/rows';
import { CALLERS, CODE, PASSWORD, setScene } from './matrix/scene';
import { secretsOf } from './matrix/secrets';
import { send } from './support/chat';

/** A club that logs at its most talkative level, with all that it or a library prints. */
async function watchedScene(parts = {}) {
  const lines = [];
  const keep = (...words) => lines.push(words.join(' ')) > 0;
  for (const level of ['log', 'info', 'warn', 'error', 'debug'] as const)
    vi.spyOn(console, level).mockImplementation(keep);
  for (const stream of [process.stdout, process.stderr]) vi.spyOn(stream, 'write').mockImplementation(keep);
  const scene = await setScene({ logTo: { write: keep }, ...parts });
  scene.club.ctx.log.level = 'trace';
  onTestFinished(async () => {
    await scene.club.close();
    vi.restoreAllMocks();
  });
  const tokens = CALLERS.slice(1).flatMap((name) => [scene[name].accessToken, scene[name].refreshToken]);
  const secrets = [...secretsOf(scene).map(([, value]) => value), ...tokens, PASSWORD];
  function leaked() {
    const log = lines.join('\n');
    // The second pattern is any token or address, such as one made after the scene was set.
    const shapes = [new RegExp(`\\b${CODE}\\b`), /(?<![\w/-])[\w-]{43}(?![\w/-])|\w@example\./];
    return [...secrets.filter((secret) => log.includes(secret)), ...shapes.flatMap((shape) => shape.exec(log) ?? [])];
  }
  return { scene, secrets, leaked, count: (words) => lines.filter((line) => line.includes(words)).length };
}

test('using every route and socket event logs no token, code, email, child’s name or message', async () => {
  const { scene, leaked } = await watchedScene();
  for (const row of ROWS) {
    for (const caller of [scene.suspended, scene.guardian, scene.coach, scene.admin]) await attempt(scene, caller, row);
    if (row[0].startsWith('GET')) continue;
    await scene.club.runJobs();
    await scene.reset();
  }
  expect(leaked()).toEqual([]);
});

test('a database failure is logged, without the row that it quotes', async () => {
  const { scene, leaked, count } = await watchedScene();
  const { club, admin, coach, guardian, maya, thread, message } = scene;
  const quoting = { messages: 'text', children: 'firstName', users: 'email' };
  const run = (statement) => sql.raw(statement).execute(club.ctx.db);
  for (const [table, column] of Object.entries(quoting)) {
    // PostgreSQL quotes a refused row by itself. SQLite quotes a bad JSON path.
    await run(
      process.env.TEST_DATABASE_URL
        ? `alter table ${table} add check (false) not valid`
        : `create trigger break_${table} before insert on ${table} begin select json_extract('{}', new."${column}"); end`,
    );
  }
  const child = { firstName: maya.firstName, lastInitial: 'O', birthYear: 2017, squadId: maya.squadId };
  const replies = [
    await send(await coach.socket(), thread.id, message.text),
    (await admin.post('/children', child)).body,
    (await admin.post('/users', { email: `second.${guardian.email}`, role: 'parent' })).body,
  ];
  expect(replies.map(({ code }) => code)).toEqual(['server_error', 'server_error', 'server_error']);
  expect(count('request failed')).toBe(3);
  expect(leaked()).toEqual([]);
});

test('a failed delivery is logged, without anything that its error holds', async () => {
  let quoted = '';
  async function pushAdapter() {
    if (!quoted) return;
    throw Object.assign(new Error(`Refused:\n    at ${quoted}`, { cause: new Error(quoted) }), { response: quoted });
  }
  const { scene, secrets, leaked, count } = await watchedScene({ pushAdapter });
  quoted = [...secrets, CODE].join(' ');
  await scene.coach.post('/feedback', scene.drafts.note);
  scene.club.server.jobs.start();
  await vi.waitFor(() => expect(count('job failed')).toBeGreaterThan(0), 10_000);
  expect(leaked()).toEqual([]);
});
