import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { newId } from '../src/platform/context';
import { routes } from '../src/routers';
import { chatEvents } from '../src/routers/chat';
import { attempt } from './matrix/attempt';
import type { Row } from './matrix/answers';
import { fieldsGiven } from './matrix/fields';
import { AREAS, ROWS } from './matrix/rows';
import { CALLERS, setScene } from './matrix/scene';
import { PRIVATE_FIELD, secretsOf } from './matrix/secrets';
import { heard, send } from './support/chat';

const REFUSAL_FIELDS = ['ok', 'code', 'message', 'fields'];

let scene;
beforeAll(async () => void (scene = await setScene()));
afterEach(() => scene.reset());
afterAll(() => scene.club.close());

function expectedOf([, answers]: Row) {
  const given = answers.split(' ');
  const all = given.length === CALLERS.length ? given : ['401', '401', ...given];
  return Object.fromEntries(CALLERS.map((caller, index) => [caller, all[index]]));
}

function leaksTo(caller, text) {
  return secretsOf(scene)
    .filter(([, value, readers]) => text.includes(value) && !readers.includes(caller))
    .map(([what]) => what)
    .concat(PRIVATE_FIELD.exec(text)?.[1] ?? [])
    .map((what) => `${caller} was given ${what}`);
}

test('every route and socket event has a row in matrix/rows, and no row is left over', () => {
  const served = [
    ...routes.map(({ method, path }) => `${method} ${path}`),
    ...chatEvents.map(({ name }) => `SOCKET ${name}`),
  ];
  const listed = ROWS.map(([name]) => name);
  expect(
    served.filter((name) => !listed.includes(name)),
    'missing',
  ).toEqual([]);
  expect(
    listed.filter((name) => !served.includes(name)),
    'left over',
  ).toEqual([]);
});

/** Tries a row as every caller, and answers with the fields that the allowed ones got. */
async function check(row: Row) {
  const [name, , { given = undefined, id = undefined } = {}] = row;
  const expected = expectedOf(row);
  const answers = {};
  const texts = {};
  const bodies = {};
  const refused = CALLERS.filter((caller) => expected[caller] !== 'ok');
  const reads = name.startsWith('GET');
  async function ask(caller) {
    ({ answer: answers[caller], text: texts[caller], body: bodies[caller] } = await attempt(scene, scene[caller], row));
  }

  await given?.(scene);
  // A failed sign-in is counted, so it is the one refusal that stores something.
  const before = !reads && !name.startsWith('POST /auth/') && (await scene.stored());
  for (const caller of refused) await ask(caller);
  if (before) expect.soft(await scene.stored(), 'a refusal changes nothing').toEqual(before);

  for (const caller of refused.filter((each) => id && expected[each] === '404')) {
    const missing = await attempt(scene, scene[caller], row, newId());
    expect.soft(texts[caller], `to ${caller}, a hidden record looks like a missing one`).toBe(missing.text);
  }

  for (const caller of CALLERS.filter((each) => !refused.includes(each))) {
    await ask(caller);
    if (reads) continue;
    await scene.reset();
    await given?.(scene);
  }
  expect(answers, texts['admin']).toEqual(expected);
  expect(CALLERS.flatMap((caller) => leaksTo(caller, texts[caller]))).toEqual([]);
  const toldRefused = refused.flatMap((caller) => (Buffer.isBuffer(bodies[caller]) ? [] : Object.keys(bodies[caller])));
  expect(toldRefused.filter((field) => !REFUSAL_FIELDS.includes(field))).toEqual([]);
  return fieldsGiven(name, Object.fromEntries(Object.entries(bodies).filter(([caller]) => !refused.includes(caller))));
}

describe.for(Object.entries(AREAS))('%s', ([area, rows]) => {
  const given = [];
  test.for(rows)('%s answers %s', async (row: Row) => void given.push(await check(row)));

  test(`each caller gets exactly the fields in matrix/fields/${area}.txt`, async () => {
    expect(given, 'every row above has to pass first').toHaveLength(rows.length);
    await expect(given.join('\n')).toMatchFileSnapshot(`matrix/fields/${area}.txt`);
  });
});

test('each guarded value does reach its readers, so its absence elsewhere means something', async () => {
  const read = {};
  for (const caller of CALLERS) {
    for (const row of ROWS.filter(([name]) => name.startsWith('GET'))) {
      read[caller] += (await attempt(scene, scene[caller], row)).text;
    }
  }
  const unseen = secretsOf(scene).flatMap(([what, value, readers]) =>
    readers.filter((caller) => !read[caller].includes(value)).map((caller) => `${caller} never saw ${what}`),
  );
  expect(unseen).toEqual([]);
});

test.for([
  ['is archived', (s) => s.admin.post(`/children/${s.maya.id}/archive`, { endAccess: false }), ['guardian', 'coach']],
  ['is unlinked', (s) => s.admin.patch(`/children/${s.maya.id}`, { guardianIds: [] }), ['guardian', 'coachGuardian']],
  ['moves squad', (s) => s.admin.post('/children/move', { childIds: [s.maya.id], squadId: s.u14.id }), ['coach']],
  ['loses a coach', (s) => s.admin.patch(`/users/${s.coach.id}`, { role: 'parent' }), ['coach']],
] as const)('ruling 6: once the child %s, no route shows them to those who lost them', async ([, change, losers]) => {
  expect((await change(scene)).status).toBe(200);
  const { maya, drafts, draft, message, booking, rsvp } = scene;
  const lost = [maya.id, maya.firstName, drafts.note.body, draft.body, message.text, booking.id, rsvp.id];
  const leaks = [];
  for (const caller of losers) {
    for (const row of ROWS.filter(([name]) => name.startsWith('GET'))) {
      const { text } = await attempt(scene, scene[caller], row);
      leaks.push(...lost.filter((value) => text.includes(value)).map((value) => `${row[0]} gave ${caller} ${value}`));
    }
  }
  expect(leaks).toEqual([]);
});

test('what the server sends down sockets keeps to the same lines', async () => {
  const members = CALLERS.slice(2);
  const received = {};
  const sockets = {};
  for (const caller of members) {
    sockets[caller] = await scene[caller].socket();
    sockets[caller].onAny((...event) => (received[caller] += JSON.stringify(event)));
  }
  await send(sockets['coach'], scene.thread.id, scene.message.text);
  await scene.coach.post('/feedback', scene.drafts.note);
  await scene.coach.post('/posts', scene.drafts.post);
  await scene.coach.patch(`/events/${scene.event.id}`, { status: 'cancelled' });
  await scene.admin.patch(`/sessions/${scene.session.id}`, { status: 'cancelled' });
  await scene.admin.patch(`/reports/${scene.report.id}`, { action: 'remove' });
  await scene.club.runJobs();

  const lastWords = members.map((caller) => heard(sockets[caller], 'over'));
  scene.club.ctx.live.emit(
    members.map((caller) => scene[caller].id),
    'over',
    {},
  );
  await vi.waitFor(() => expect(lastWords.flat()).toHaveLength(members.length), 10_000);
  expect(members.flatMap((caller) => leaksTo(caller, received[caller]))).toEqual([]);
  expect(members.filter((caller) => received[caller].includes(scene.message.text))).toEqual(['guardian', 'coach']);
  expect(members.filter((caller) => received[caller].includes(scene.drafts.note.body))).toEqual([]);
});
