import { unsubscribeUrl } from '../backend/src/reminders/unsubscribe';
import { expect, shown, test } from './support';

const control = (page, testId) => page.getByTestId(testId).filter({ visible: true });

test('a coach sees who lacks the details and messages them, and reading it leaves a mark', async ({
  club,
  cast,
  open,
}) => {
  const { coach, parent, squadParent, u10 } = cast;
  const place = { venueName: 'Riverside Park', venueAddress: '1 Mill Lane', squadIds: [u10.id] };
  const times = { startAt: club.inHours(30), endAt: club.inHours(31) };
  const { body: event } = await coach.post('/events', { kind: 'training', title: 'Training', ...place, ...times });
  const { changeMark } = (await parent.get('/reminders/sources')).body;
  await parent.put('/reminders/held', { reminders: [], changeMark });

  const page = await open(coach, `/events/${event.id}`);
  await expect(shown(page, '1 of 2 families have the latest details')).toBeVisible();
  await expect(control(page, 'family-behind')).toContainText(['Zoë O.']);
  await page.getByRole('button', { name: 'Message Ria Brandt' }).click();
  await page.getByRole('textbox').filter({ visible: true }).fill('Training is on');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect.poll(async () => (await squadParent.get('/conversations')).body.items[0].preview).toBe('Training is on');

  await open(squadParent, new URL(page.url()).pathname);
  await expect
    .poll(() => club.ctx.db.selectFrom('conversationReads').selectAll().execute())
    .toMatchObject([{ userId: squadParent.id, seq: 1 }]);
});

test('a guardian turns emails off from one, and an admin sees that nothing reaches them', async ({
  club,
  cast,
  open,
}) => {
  const mail = await open(null, unsubscribeUrl(club.ctx, cast.parent));
  await mail.getByRole('button', { name: 'Turn off these emails' }).click();
  await expect(mail.getByRole('heading')).toHaveText('Backup emails are off');

  await club.ctx.db
    .updateTable('mailHealth')
    .set({ failingSince: club.inHours(-1), problem: 'unreachable' })
    .execute();
  const page = await open(cast.admin, '/people');
  await expect(control(page, 'mail-failing')).toContainText('Email is failing');
  await control(page, 'mail-failing').click();
  await expect(control(page, 'mail-health')).toContainText('The mail server has not answered since');
  await expect(control(page, 'unreached-family')).toContainText([/Maya O.*Amara Okafor.*Turned emails off/]);
  await control(page, 'fix-reach').click();
  await expect(page).toHaveURL(`/people/adult?id=${cast.parent.id}`);
});
