import fc from 'fast-check';
import { expect, test } from 'vitest';
import { upload } from './matrix/scene';
import { peopledClub } from './support';

async function everyPage(reader, path, limit = 2) {
  const items = [];
  let cursor = '';
  do {
    const { body } = await reader.get(`${path}${path.includes('?') ? '&' : '?'}limit=${limit}${cursor}`);
    items.push(...body.items);
    cursor = body.nextCursor && `&cursor=${body.nextCursor}`;
  } while (cursor);
  return items;
}

const titles = async (reader, path) => (await everyPage(reader, path)).map((item) => item.title);

test('a feed drawn from two squads and the club pages in order, each post once', async () => {
  const { club, admin, parent, u10, u14 } = await peopledClub();
  const u18 = await club.addSquad('U18');
  await club.addChild('Emeka', u14, [parent]);
  const posts = fc.sample(fc.tuple(fc.subarray([u10.id, u14.id, u18.id]), fc.nat(4)), { seed: 7, numRuns: 40 });
  const seen = [];
  for (const [index, [squadIds, roll]] of posts.entries()) {
    const post = { type: 'news', title: `Post ${index}`, body: 'Words', pinned: roll === 0 };
    await admin.post('/posts', { ...post, audience: { all: squadIds.length === 0, squadIds } });
    if (squadIds.join() !== u18.id) seen.unshift(post);
  }
  seen.sort((a, b) => b.pinned - a.pinned);
  expect(await titles(parent, '/posts')).toEqual(seen.map((post) => post.title));
});

test('the agenda keeps an event that began days ago and is still on, and follows a move', async () => {
  const { club, admin, parent, u10, u14 } = await peopledClub();
  await club.addChild('Emeka', u14, [parent]);
  const during = (start, end) => ({ startAt: club.inHours(start), endAt: club.inHours(end) });
  const add = async (title, start, end) => {
    const event = { kind: 'tournament', title, venueName: 'Mill Lane', squadIds: [u10.id, u14.id] };
    return (await admin.post('/events', { ...event, ...during(start, end) })).body;
  };
  await add('Over', 2, 3);
  await add('Tour', 4, 200);
  await add('Later', 150, 151);
  const moved = await add('Moved', 5, 6);
  const dropped = await add('Brought forward', 160, 161);
  await admin.patch(`/events/${moved.id}`, during(120, 121));
  await admin.patch(`/events/${dropped.id}`, during(7, 8));
  for (const reader of [parent, admin]) {
    expect(await titles(reader, `/events?from=${club.inHours(100)}`)).toEqual(['Tour', 'Moved', 'Later']);
  }
});

test('people sort and are found by their plain names, however the name came in', async () => {
  const { admin, parent, coach, u10, zoe } = await peopledClub();
  await admin.post('/users', { email: 'l@example.org', role: 'parent', displayName: 'Łucja 100%' });
  await admin.patch(`/users/${coach.id}`, { displayName: 'Øyvind Mercer' });
  await parent.patch('/users/me', { displayName: 'Élodie Okafor' });
  await admin.post('/children', { firstName: 'Émile', lastInitial: 'Z', birthYear: 2017, squadId: u10.id });
  await admin.patch(`/children/${zoe.id}`, { firstName: 'Ánh' });
  await admin.post('/squads', { name: 'U8 Étoiles', ageGroup: 'U8' });
  await admin.patch(`/squads/${u10.id}`, { name: 'U11' });
  const roster =
    'First name,Last initial,Birth year,Squad,Guardian name,Guardian email\nİlkay,G,2018,U9,Çiğdem,c@example.org';
  expect((await admin.post('/roster/import', upload(roster))).status).toBe(200);
  const names = async (path) =>
    (await everyPage(admin, path)).map((item) => (item.displayName ?? item.firstName ?? item.name).split(' ')[0]);

  expect(await names('/users')).toEqual(['Çiğdem', 'Élodie', 'Helen', 'Łucja', 'Øyvind', 'Priya', 'Ria', 'Rob']);
  expect(await names('/children')).toEqual(['Ánh', 'Callum', 'Émile', 'İlkay', 'Maya']);
  expect(await names('/squads')).toEqual(['U8', 'U9', 'U11', 'U14']);
  expect(await names('/users?search=LUCJA')).toEqual(['Łucja']);
  expect(await names('/users?search=%25')).toEqual(['Łucja']);
  expect(await names('/children?search=elodie maya')).toEqual(['Maya']);
  expect(await names('/squads?search=u1')).toEqual(['U11', 'U14']);
  expect(await names('/squads?search=etoiles')).toEqual(['U8']);
});

test('an admin’s contacts are the same whatever the page size', async () => {
  const { club, admin, coach, u10, u14 } = await peopledClub();
  await club.addChild('Ada', u10, [admin]);
  await club.addChild('Ben', u14, [coach]);
  for (let index = 0; index < 24; index++) {
    const adult = await club.addUser(index % 3 ? 'coach' : 'parent', { displayName: `Abe ${index}` });
    if (index % 4 === 0) await club.addChild('Kit', u14, [adult]);
  }
  const whole = await everyPage(admin, '/conversations/contacts', 200);
  expect(whole[0].id).toBe(coach.id);
  expect(whole).toHaveLength(17);
  expect(await everyPage(admin, '/conversations/contacts', 1)).toEqual(whole);
});
