import { expect, test } from 'vitest';
import { FIRE, scene } from './support/reminderScene';

test('a coach sees a family catch up by phone, by email or by answering, and fall behind at each edit', async () => {
  const { club, addEvent, edit, sync, mailAt, as, coach, parent, u10 } = await scene('2027-10-23T11:00:00Z');
  const quiet = await club.addUser('parent', { displayName: 'Sam Quiet', reminderEmails: 0 });
  const isla = await club.addChild('Isla', u10, [quiet]);
  await club.addChild('Leo', u10, [parent]);
  const event = await addEvent();
  const read = async () => (await (await as(coach)).get(`/events/${event.id}/reach`)).body;
  const behind = async () => (await read()).behind.map(({ children }) => children.map(({ name }) => name).join(' '));

  expect(await behind()).toEqual(['Isla O.', 'Leo O. Maya O.', 'Zoë O.']);
  await sync();
  expect(await behind()).toEqual(['Isla O.', 'Zoë O.']);
  await mailAt('2027-10-23T11:06:00Z');
  expect(await read()).toMatchObject({
    familyCount: 3,
    behind: [{ guardians: [{ id: quiet.id, displayName: 'Sam Quiet', reachable: false }] }],
  });
  await quiet.put('/rsvps', { eventId: event.id, childId: isla.id, answer: 'going' });
  expect(await behind()).toEqual([]);
  await edit(event, { notes: 'Shin pads' });
  expect(await behind()).toHaveLength(3);
});

test('an email that has not gone, or a sync from before joining the squad, does not count', async () => {
  const { addEvent, sync, mailAt, smtp, as, admin, otherParent, callum, u10 } = await scene('2027-10-23T11:00:00Z');
  const event = await addEvent();
  await sync(otherParent);
  await admin.patch(`/children/${callum.id}`, { squadId: u10.id });
  smtp.fault = new Error('Connection refused');
  await mailAt('2027-10-23T11:06:00Z');
  expect((await (await as(admin)).get(`/events/${event.id}/reach`)).body.behind).toHaveLength(3);
});

test('an admin sees each family that nothing reaches, and why', async () => {
  const { club, admin, parent, u10, sync, jumpTo, as } = await scene();
  const guardians = {
    Ada: { status: 'invited', emailProvenAt: null },
    Ben: { status: 'suspended' },
    Cy: { emailProvenAt: null },
  };
  for (const [name, columns] of Object.entries(guardians))
    await club.addChild(name, u10, [await club.addUser('parent', columns)]);
  await club.addChild('Di', u10, []);
  await club.addChild('Eve', u10, [await club.addUser('parent', guardians.Ada), await club.addUser('parent')]);
  await parent.patch('/users/me', { reminderEmails: false });
  await sync();
  const unreached = async () =>
    (await (await as(admin)).get('/reach')).body.unreached.map(
      (family) => `${family.children[0].name} ${family.guardians[0]?.obstacle}`,
    );

  const always = ['Ada O. not_invited', 'Ben O. suspended', 'Cy O. address_unproven', 'Di O. undefined'];
  expect(await unreached()).toEqual(always);
  jumpTo('2027-10-27T09:01:00Z');
  expect(await unreached()).toEqual([...always, 'Maya O. emails_off']);
});

test.each([
  [{ code: 'ESOCKET' }, { state: 'failing', problem: 'unreachable', waiting: 2 }, 0],
  [{ code: 'EAUTH', responseCode: 535 }, { state: 'failing', problem: 'sign_in_refused' }, 0],
  [{ command: 'RCPT TO', responseCode: 550 }, { problem: null }, 2],
  [{ command: 'RCPT TO', responseCode: 450 }, { problem: null, waiting: 2 }, 2],
  [{ command: 'RCPT TO', responseCode: 452 }, { problem: null, waiting: 2 }, 2],
  [{ command: 'RCPT TO', responseCode: 421 }, { state: 'failing', problem: 'rejected' }, 0],
  [{ command: 'RCPT TO', responseCode: 454 }, { state: 'failing', problem: 'rejected' }, 0],
  [{ command: 'RCPT TO', responseCode: 530 }, { state: 'failing', problem: 'rejected' }, 0],
])('an admin sees the fault %j until an email goes', async (fault, mail, unreached) => {
  const { addEvent, smtp, mailAt, as, admin } = await scene();
  const read = async () => (await (await as(admin)).get('/reach')).body;
  await addEvent();
  smtp.fault = Object.assign(new Error('Refused'), fault);
  await mailAt(FIRE);
  expect(await read()).toMatchObject({ mail, unreached: { length: unreached } });
  smtp.fault = null;
  await mailAt('2027-10-24T07:00:30Z');
  expect(await read()).toMatchObject({
    mail: { problem: null, waiting: 0, lastSentAt: expect.any(String) },
    unreached: [],
  });
});
