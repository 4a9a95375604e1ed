import { describe, expect, test } from 'vitest';
import { peopledClub } from './support';

const topicsOf = async (user) => (await user.pushes()).map((push) => push.topic);
const namesIn = (reply) => reply.body.items.map((item) => item.firstName ?? item.displayName ?? item.name);

async function actsIn(club) {
  return (await club.ctx.db.selectFrom('audit').select('action').orderBy('id').execute()).map((row) => row.action);
}

describe('accounts', () => {
  test('ruling 2: an invitation ignores case and spaces, and is sent once', async () => {
    const { club, admin } = await peopledClub();
    const invited = await admin.post('/users', { email: ' Pat@Example.org ', role: 'parent' });
    expect(invited).toMatchObject({ status: 201, body: { email: 'pat@example.org', status: 'invited' } });
    expect(invited.body.displayName).not.toMatch(/pat/i);
    const again = await admin.post('/users', { email: 'PAT@example.org', role: 'coach' });
    expect(again).toMatchObject({ status: 409, body: { fields: { email: expect.stringContaining('already') } } });
    await club.runJobs();
    expect(club.emails).toMatchObject([{ to: 'pat@example.org', subject: expect.stringContaining('invited') }]);
    expect(await actsIn(club)).toEqual(['user.invited']);
  });

  test('search ignores case and accents, and pages cover everyone once', async () => {
    const { club, admin } = await peopledClub();
    await club.addUser('parent', { displayName: 'Inés Vega', email: 'iv@example.org' });
    expect(namesIn(await admin.get('/users?search=VEGA%20ines'))).toEqual(['Inés Vega']);
    expect(namesIn(await admin.get('/users?search=iv@'))).toEqual(['Inés Vega']);
    expect(namesIn(await admin.get('/users?search=%25'))).toEqual([]);
    expect(namesIn(await admin.get('/users?role=staff'))).toEqual(['Dan Mercer', 'Helen Whitaker', 'Priya Nair']);
    const first = await admin.get('/users?limit=4');
    const second = await admin.get(`/users?limit=4&cursor=${first.body.nextCursor}`);
    expect([...namesIn(first), ...namesIn(second)]).toEqual(namesIn(await admin.get('/users')));
    expect(second.body.nextCursor).toBeNull();
    expect((await admin.get('/users?cursor=nonsense')).status).toBe(400);
  });

  test('ruling 5: the last active admin cannot be suspended or demoted', async () => {
    const { club, admin } = await peopledClub();
    await admin.post('/users', { email: 'not.yet@example.org', role: 'admin' });
    for (const change of [{ status: 'suspended' }, { role: 'coach', displayName: 'Changed' }]) {
      expect((await admin.patch(`/users/${admin.id}`, change)).body.code).toBe('last_admin');
    }
    expect((await admin.get('/users/me')).body.displayName).toBe('Helen Whitaker');
    const second = await club.addUser('admin');
    const replies = await Promise.all([
      admin.patch(`/users/${second.id}`, { role: 'parent' }),
      second.patch(`/users/${admin.id}`, { role: 'parent' }),
    ]);
    expect(replies.filter((reply) => reply.status === 200)).toHaveLength(1);
  });

  test('known failure: a connected parent is suspended', async () => {
    const { club, admin, parent, maya, u14 } = await peopledClub();
    await club.ctx.db.updateTable('signIns').set({ pushToken: 'phone' }).where('userId', '=', parent.id).execute();
    const socket = await parent.socket();
    const heard = [];
    socket.onAny((event) => heard.push(event));
    const closed = new Promise((resolve) => socket.on('disconnect', resolve));
    expect((await admin.patch(`/users/${parent.id}`, { status: 'suspended' })).body.status).toBe('suspended');
    await closed;
    await admin.patch(`/children/${maya.id}`, { squadId: u14.id });
    await club.runJobs();
    expect(heard).toEqual([]);
    expect(await parent.pushes()).toEqual([]);
    expect((await parent.get('/users/me')).status).toBe(401);
    expect([401, 403]).toContain(
      (await club.nobody.post('/auth/refresh', { refreshToken: parent.refreshToken })).status,
    );
    await expect(parent.socket()).rejects.toThrow();
    expect(await club.ctx.db.selectFrom('signIns').selectAll().where('userId', '=', parent.id).execute()).toEqual([]);
  });

  test('lifting a suspension restores the earlier status, but not the old sign-in', async () => {
    const { club, admin, parent } = await peopledClub();
    const invited = (await admin.post('/users', { email: 'new@example.org', role: 'parent' })).body;
    for (const { id, status } of [parent, invited]) {
      await admin.patch(`/users/${id}`, { status: 'suspended' });
      expect((await admin.patch(`/users/${id}`, { status: 'active' })).body.status).toBe(status);
    }
    expect((await parent.get('/users/me')).status).toBe(401);
    expect(await topicsOf(parent)).toEqual(['access']);
    expect(await actsIn(club)).toEqual(expect.arrayContaining(['user.suspended', 'user.reinstated']));
  });

  test('ruling 6: a demoted coach loses their squads at once, and hears of it on the open socket', async () => {
    const { club, admin, coach, maya } = await peopledClub();
    const socket = await coach.socket();
    const push = new Promise((resolve) => socket.on('push', resolve));
    await admin.patch(`/users/${coach.id}`, { role: 'parent' });
    expect((await coach.get(`/children/${maya.id}`)).status).toBe(404);
    await club.runJobs();
    expect(await push).toMatchObject({ topic: 'access', alert: false });
    expect(await actsIn(club)).toEqual(['user.role_changed', 'coach.unlinked']);
    expect((await admin.patch(`/users/${coach.id}`, { role: 'coach' })).body.coachedSquadIds).toEqual([]);
  });
});

describe('children', () => {
  const sam = { firstName: 'Sam', lastInitial: 't', birthYear: 2017 };

  test('ruling 1: a coach or admin can be a guardian too', async () => {
    const { admin, coach, u14 } = await peopledClub();
    const added = await admin.post('/children', { ...sam, squadId: u14.id, guardianIds: [coach.id, admin.id] });
    expect(added).toMatchObject({ status: 201, body: { lastInitial: 'T' } });
    for (const guardian of [coach, admin]) {
      expect((await guardian.get('/users/me')).body.children).toMatchObject([{ id: added.body.id }]);
    }
    expect(namesIn(await coach.get('/children'))).toEqual(['Maya', 'Sam', 'Zoë']);
    expect(namesIn(await coach.get(`/children?squadId=${u14.id}`))).toEqual(['Sam']);
  });

  test('ruling 3: guardians get no other family, and only admins get emails', async () => {
    const { admin, coach, parent, squadParent, otherParent, maya, zoe } = await peopledClub();
    await admin.patch(`/children/${maya.id}`, { guardianIds: [parent.id, otherParent.id] });
    expect(namesIn(await parent.get('/children'))).toEqual(['Maya']);
    expect(namesIn(await parent.get('/children?search=Brandt'))).toEqual([]);
    expect(namesIn(await parent.get('/squads'))).toEqual(['U10']);
    expect((await parent.get(`/children/${zoe.id}`)).status).toBe(404);
    expect((await coach.get(`/children/${zoe.id}`)).body.guardians).toEqual([
      { id: squadParent.id, displayName: 'Ria Brandt' },
    ]);
    for (const user of [parent, coach]) {
      expect((await user.get('/users')).status).toBe(403);
      expect((await user.get(`/users/${otherParent.id}`)).status).toBe(404);
      for (const path of ['/children', '/squads'])
        expect(JSON.stringify((await user.get(path)).body)).not.toContain('@');
    }
  });

  test('ruling 4: no surname or date of birth is kept, and staff alone tell lookalikes apart', async () => {
    const { admin, coach, parent, squadParent, u10 } = await peopledClub();
    const add = (fields) => admin.post('/children', { ...sam, squadId: u10.id, ...fields });
    expect((await add({ lastInitial: 'Turner' })).body.fields.lastInitial).toContain('one letter');
    expect((await add({ birthYear: '2017-03-04' })).body.fields.birthYear).toContain('Birth year');
    const first = await add({ guardianIds: [parent.id], surname: 'Turner' });
    expect(JSON.stringify(first.body)).not.toContain('Turner');
    expect(first.body.toldApartBy).toBeNull();
    await add({ guardianIds: [squadParent.id] });
    const sams = (await coach.get('/children?search=sam')).body.items;
    expect(sams.map((child) => child.toldApartBy)).toEqual(['Amara Okafor', 'Ria Brandt']);
    expect((await parent.get(`/children/${first.body.id}`)).body.toldApartBy).toBeNull();
  });

  test('ruling 6: moving and relinking a child holds at once, and tells those it affects', async () => {
    const { club, admin, coach, otherCoach, parent, squadParent, otherParent, maya, u14 } = await peopledClub();
    const change = { squadId: u14.id, guardianIds: [otherParent.id] };
    await admin.patch(`/children/${maya.id}`, change);
    await admin.patch(`/children/${maya.id}`, change);
    for (const user of [parent, coach]) expect((await user.get(`/children/${maya.id}`)).status).toBe(404);
    for (const user of [otherParent, otherCoach]) expect((await user.get(`/children/${maya.id}`)).status).toBe(200);
    for (const user of [parent, coach, otherParent, otherCoach]) expect(await topicsOf(user)).toEqual(['access']);
    expect(await topicsOf(squadParent)).toEqual([]);
    expect(await actsIn(club)).toEqual(['child.moved', 'guardian.linked', 'guardian.unlinked']);
  });

  test.each([
    ['firstName', '  '],
    ['firstName', 'x'.repeat(41)],
    ['lastInitial', ''],
    ['lastInitial', '4'],
    ['birthYear', 17],
    ['birthYear', 2099],
    ['squadId', ''],
    ['squadId', 'missing'],
    ['guardianIds', ['missing']],
    ['guardianIds', null],
  ])('a bad %s (%j) is refused by name and nothing is stored', async (field, value) => {
    const { club, admin, u10, maya } = await peopledClub();
    const added = await admin.post('/children', { ...sam, squadId: u10.id, [field]: value });
    const changed = await admin.patch(`/children/${maya.id}`, { [field]: value });
    for (const reply of [added, changed]) expect(Object.keys(reply.body.fields)).toEqual([field]);
    expect(await actsIn(club)).toEqual([]);
  });
});

describe('squads and the club', () => {
  test('ruling 6: a change of coach holds at once', async () => {
    const { club, admin, coach, otherCoach, parent, u10, maya } = await peopledClub();
    const changed = await admin.patch(`/squads/${u10.id}`, { coachIds: [otherCoach.id] });
    expect(changed.body).toMatchObject({ name: 'U10', coachIds: [otherCoach.id], playerCount: 2 });
    expect((await coach.get(`/children/${maya.id}`)).status).toBe(404);
    expect((await otherCoach.get(`/children/${maya.id}`)).status).toBe(200);
    for (const user of [coach, otherCoach, parent]) expect(await topicsOf(user)).toEqual(['access']);
    expect(await actsIn(club)).toEqual(['coach.linked', 'coach.unlinked']);
  });

  test('a squad has its own name and staff for coaches, and goes only when empty', async () => {
    const { admin, parent, u10 } = await peopledClub();
    const add = (fields) => admin.post('/squads', { name: 'U8', ageGroup: 'U8', ...fields });
    expect((await add({ name: 'u10' })).body.fields.name).toContain('already');
    expect((await add({ coachIds: [parent.id] })).body.fields.coachIds).toContain('role');
    const u8 = await add({});
    expect(namesIn(await admin.get('/squads'))).toEqual(['U8', 'U10', 'U14']);
    expect((await admin.delete(`/squads/${u10.id}`)).status).toBe(409);
    expect((await admin.delete(`/squads/${u8.body.id}`)).status).toBe(204);
    expect((await admin.get(`/squads/${u8.body.id}`)).status).toBe(404);
  });

  test('an admin changes the club’s name and zone for everyone', async () => {
    const { admin, parent } = await peopledClub();
    expect((await admin.patch('/club', { timeZone: 'Europe/Nowhere' })).body.fields.timeZone).toContain('Time zone');
    expect((await admin.patch('/club', { name: ' ' })).body.fields.name).toContain('required');
    await admin.patch('/club', { name: 'Harbour FC', timeZone: 'australia/sydney' });
    expect((await parent.get('/club')).body).toMatchObject({ name: 'Harbour FC', zone: { name: 'Australia/Sydney' } });
    expect(await topicsOf(parent)).toEqual(['people']);
  });

  test('ruling 29: others get 403 for changing what they can see, and 404 for the rest', async () => {
    const { coach, parent, maya, callum, u10, u14, admin } = await peopledClub();
    for (const user of [parent, coach]) {
      for (const path of [`/users/${user.id}`, `/children/${maya.id}`, `/squads/${u10.id}`, '/club']) {
        expect((await user.patch(path, { role: 'admin' })).status, path).toBe(403);
      }
      for (const path of [`/users/${admin.id}`, `/children/${callum.id}`, `/squads/${u14.id}`]) {
        expect((await user.patch(path, {})).status, path).toBe(404);
      }
      for (const path of ['/users', '/children', '/squads']) expect((await user.post(path, {})).status).toBe(403);
      expect((await user.delete(`/squads/${u10.id}`)).status).toBe(403);
    }
  });
});
