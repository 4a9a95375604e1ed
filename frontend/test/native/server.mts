import { seedDemoClub } from '../../../backend/src/demo/seed';
import { startClub } from '../../../backend/test/support/club';

// The real server, in a process of its own because Jest's presets replace Node's globals.
const club = await startClub({ backgroundJobs: true });
const actions = {
  url: () => club.url,
  cast: () => club.cast(),
  demo: () => seedDemoClub(club.ctx),
  signIn: (userId) => club.signIn(userId),
  addChild: (name, squad, guardians) => club.addChild(name, squad, guardians),
  heldBy: (userId) =>
    club.ctx.db
      .selectFrom('heldReminders')
      .innerJoin('signIns', 'signIns.id', 'heldReminders.signInId')
      .select(['eventId', 'childId', 'revision', 'fireAt'])
      .where('userId', '=', userId)
      .execute(),
  call: (token, method, path, body) => club.client(token)[method](path, body ?? undefined),
};
process.on('message', async ({ id, action, args }) => process.send({ id, result: await actions[action](...args) }));
process.on('disconnect', () => process.exit());
process.send({ id: 'ready' });
