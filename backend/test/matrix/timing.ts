// A benchmark. It lives beside the matrix because that has a working request for every route and socket event.
import { median, rounded } from '../../../bench/support/figures';
import { openLargeClub } from '../../../bench/support/largeClub';
import { startClub } from '../support/club';
import { attempt } from './attempt';
import { ROWS } from './rows';
import { CALLERS, CODE, furnish } from './scene';
import { keepUndoLog } from './undo';

const FAMILIES = 3;
const ROUNDS = { read: 15, write: 3 };
const TIMED_CALLERS = ['guardian', 'coach', 'admin'];
const FLAT_ENOUGH = 1.5;

/** What the app asks for that the matrix does not. */
const APP_READS = [
  ['GET /events', { from: new Date().toISOString() }],
  ['GET /bookings', { mine: true }],
  ['GET /conversations', { scope: 'mine' }],
  ['GET /pushes', { alertsOnly: true }],
  ['GET /users', { status: 'never_signed_in' }],
  ['GET /users', { role: 'staff' }],
  ['GET /users', { search: 'okafor' }],
  ['GET /children', { search: 'maya' }],
].map(([name, query]) => [name, ROWS.find((row) => row[0] === name)[1], { query }]);

async function openStage(scale) {
  const large = await openLargeClub(scale);
  const club = await startClub({ config: { dataDir: large.dataDir, backupDays: 0 }, parts: { newCode: () => CODE } });
  const scenes = [];
  for (let index = 0; index < FAMILIES; index++) {
    const maya = large.children[index * 7];
    const people = {
      admin: await club.signIn(large.adminIds[index]),
      coach: await club.signIn(maya.coachId),
      guardian: await club.signIn(maya.guardianIds[0]),
    };
    const squads = { u10: { id: maya.squadId }, u14: large.squads.at(-1) };
    scenes.push(await furnish(club, { ...people, ...squads, maya }, String(index)));
  }
  const stage = { large, club, scenes, undo: await keepUndoLog(club.ctx.db), servedMs: 0 };
  club.server.app.server.prependListener('request', (_request, response) => {
    const start = performance.now();
    response.once('finish', () => (stage.servedMs = performance.now() - start));
  });
  return stage;
}

/** From a request's arrival to its answer's last byte, or for a socket event from sending to acknowledgement. */
async function timeOnce(stage, round, row, caller) {
  const [name, , details] = row;
  const scene = stage.scenes[round % FAMILIES];
  await details?.given?.(scene);
  const { answer, text, acknowledgedMs } = await attempt(scene, scene[caller], row);
  const ms = acknowledgedMs ?? stage.servedMs;
  if (answer !== 'ok') throw new Error(`${name} answered ${caller} ${text}`);
  if (!name.startsWith('GET')) await stage.undo();
  return ms;
}

const stages = [await openStage(1), await openStage(10)];
const only = new RegExp(process.argv[2] ?? '');
const table = [];
for (const row of [...ROWS, ...APP_READS].filter(([name]) => only.test(name))) {
  const [name, answers, details] = row;
  const allowed = (caller) => answers.split(' ').at(CALLERS.indexOf(caller) - CALLERS.length) === 'ok';
  for (const caller of TIMED_CALLERS.filter(allowed)) {
    const times = [[], []];
    // The two clubs take turns, so that a busy moment slows both.
    for (let round = 0; round < ROUNDS[name.startsWith('GET') ? 'read' : 'write']; round++) {
      for (const [index, stage] of stages.entries()) times[index].push(await timeOnce(stage, round, row, caller));
    }
    const [large, tenfold] = times.map(median);
    const query = typeof details?.query === 'function' ? details.query(stages[0].scenes[0]) : details?.query;
    const request = query ? `${name}?${Object.keys(query)}` : name;
    table.push({
      request,
      caller,
      ms: rounded(large, 2),
      'ms at 10×': rounded(tenfold, 2),
      ratio: rounded(tenfold / large),
    });
  }
}
console.table(table);
console.log(`Those that take over ${FLAT_ENOUGH} times as long at ten times the data:`);
console.table(table.filter(({ ratio }) => ratio > FLAT_ENOUGH));

for (const { club, large } of stages) {
  await club.close();
  await large.remove();
}
