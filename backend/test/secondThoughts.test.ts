import { expect, test } from 'vitest';
import { lasting, scene } from './support/reminderScene';

const WHEN = 'Sun 24 Oct, 10:00, Pitch 1';
const SOON_AFTER = '2027-10-20T09:05:10Z';
const TWO_DAYS_BEFORE = '2027-10-22T09:00:10Z';

const alerts = async (user) =>
  (await user.pushes()).filter((push) => push.alert && !push.sentBy).map((push) => push.title);
const headlines = (emails) => emails.map(({ text }) => text.match(/^.* · .*$/gm));

test('an event that takes a cancelled one’s place is announced to its squad, however far off', async () => {
  const { addEvent, edit, mailAt, parent, otherParent, u10, u14 } = await scene();
  await edit(await addEvent(), { status: 'cancelled' });
  await addEvent({ squadIds: [u10.id, u14.id] });
  expect(await alerts(parent)).toEqual(['Cancelled: Training', 'New: Training']);
  expect(await alerts(otherParent)).toEqual([]);
  await mailAt(SOON_AFTER);
  expect(headlines(await mailAt(TWO_DAYS_BEFORE))).toEqual([
    [`New: Maya · Training, ${WHEN}`, `Cancelled: Maya · Training, ${WHEN}`],
  ]);
});

test('when one of two events at the same time is cancelled, families hear that the other is still on', async () => {
  const { addEvent, edit, mailAt, parent, squadParent, zoe } = await scene();
  const kept = await addEvent();
  await addEvent({ title: 'Photos', ...lasting('2027-10-24T10:00:00Z') });
  await squadParent.put('/rsvps', { eventId: kept.id, childId: zoe.id, answer: 'not_going' });
  await edit(await addEvent(), { status: 'cancelled' });
  expect(await alerts(parent)).toEqual(['Cancelled: Training', 'Still on: Training']);
  expect(await alerts(squadParent)).toEqual(['Cancelled: Training']);
  await mailAt(SOON_AFTER);
  expect(headlines(await mailAt(TWO_DAYS_BEFORE))).toEqual([
    [`Coming up: Maya · Training, ${WHEN}`, `Cancelled: Maya · Training, ${WHEN}`],
  ]);
});

test('a squad that is taken off an event and put back is told both times', async () => {
  const { addEvent, edit, sync, subjectsAt, parent, squadParent, u10, u14 } = await scene();
  const event = await addEvent({ squadIds: [u10.id, u14.id] });
  await edit(event, { squadIds: [u14.id] });
  await sync();
  await edit(event, { squadIds: [u10.id, u14.id] });
  expect(await alerts(parent)).toEqual(['No longer on Maya’s schedule: Training', 'New: Training']);
  expect(await subjectsAt(SOON_AFTER)).toEqual([`New: Maya · Training, ${WHEN}`]);
  expect(await subjectsAt(TWO_DAYS_BEFORE, squadParent)).toEqual([]);
});

test.each([
  ['before', ['No longer on Maya’s schedule: Training', 'Still on: Drills']],
  ['after', ['No longer on Maya’s schedule: Training', 'New: Drills']],
])('a squad that is split off hears of its own event, added %s it is taken off', async (order, titles) => {
  const { addEvent, edit, mailAt, parent, u10, u14 } = await scene();
  const joint = await addEvent({ squadIds: [u10.id, u14.id] });
  if (order === 'before') await addEvent({ title: 'Drills' });
  await edit(joint, { squadIds: [u14.id] });
  if (order === 'after') await addEvent({ title: 'Drills' });
  expect(await alerts(parent)).toEqual(titles);
  expect(headlines(await mailAt(SOON_AFTER))).toEqual([
    [expect.stringContaining('Drills'), `No longer on your schedule: Maya · Training, ${WHEN}`],
  ]);
});
