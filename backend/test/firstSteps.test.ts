import { expect, test } from 'vitest';
import { emptyClub } from './support';

const ROSTER = 'First name,Last name,Birth year,Squad,Guardian 1 email\nSam,Tan,2016,U10,jo@example.org\n';

function importRoster(admin) {
  const form = new FormData();
  form.append('file', new Blob([ROSTER]), 'players.csv');
  return admin.post('/roster/import', form);
}

test('a new club’s steps are ticked off as they are done, and end once a parent has signed in', async () => {
  const club = await emptyClub();
  const admin = await club.addUser('admin');
  const remaining = async () => (await admin.get('/club/first-steps')).body.remaining;
  expect(await remaining()).toEqual(['rules', 'twoStep', 'children', 'coaches', 'invitations']);

  await admin.put('/club/rules', { rules: 'Be kind.', welfareContact: 'Pat, 07700 900123' });
  await importRoster(admin);
  expect(await remaining()).toEqual(['twoStep', 'coaches', 'invitations']);

  const [u10] = (await admin.get('/squads')).body.items;
  await admin.patch(`/squads/${u10.id}`, { coachIds: [admin.id] });
  await admin.post('/roster/invitations');
  expect(await remaining()).toEqual(['twoStep']);
  await club.addSquad('U14');
  expect(await remaining()).toEqual(['twoStep', 'coaches']);

  await club.addUser('parent');
  expect(await remaining()).toEqual([]);
});

test('reach tells a guardian who is yet to be invited from one who has not answered', async () => {
  const club = await emptyClub();
  const admin = await club.addUser('admin');
  const obstacle = async () => (await admin.get('/reach')).body.unreached[0].guardians[0].obstacle;
  await importRoster(admin);
  expect(await obstacle()).toBe('not_invited');
  await admin.post('/roster/invitations');
  expect(await obstacle()).toBe('never_signed_in');
});
