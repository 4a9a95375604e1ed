import { send } from '../backend/test/support/chat';
import { expect, shown, test } from './support';

async function startThread({ parent, coach, maya }) {
  const { id } = (await parent.post('/conversations', { withUserId: coach.id, childId: maya.id })).body;
  const socket = await coach.socket();
  return { id, path: `/conversations/${id}`, coachSays: async (text) => (await send(socket, id, text)).result };
}

async function say(page, text) {
  await page.getByTestId('message-box').fill(text);
  await page.getByTestId('send').click();
}

test('acceptance 9: a reported message reaches Moderation, and Remove deletes it from the thread', async ({
  cast,
  open,
}) => {
  const { path, coachSays } = await startThread(cast);
  await coachSays('Maya was hopeless today');
  const parent = await open(cast.parent, path);
  await parent.getByTestId('report').click();
  await parent.getByTestId('send-report').click();
  await expect(shown(parent, 'Reason is required.')).toBeVisible();
  await parent.getByTestId('field-reason').fill('This is unkind');
  await parent.getByTestId('send-report').click();
  await expect(shown(parent, /^Reported\./)).toBeVisible();

  const admin = await open(cast.admin, '/moderation');
  await expect(admin.getByTestId('report-card')).toContainText('Maya was hopeless today');
  await expect(admin.getByTestId('report-card')).toContainText('This is unkind');
  await admin.getByRole('button', { name: 'Remove', exact: true }).click();
  await admin.getByTestId('confirm-yes').click();
  await expect(shown(admin, 'No messages to review.')).toBeVisible();
  await expect(shown(parent, 'No messages yet.')).toBeVisible();
  await expect(parent.getByText('hopeless')).toHaveCount(0);

  await admin.getByTestId('status-actioned').click();
  await expect(admin.getByTestId('report-card')).toContainText('Maya was hopeless today');
  await admin.getByTestId('report-thread').click();
  await expect(shown(admin, 'Each reading is recorded.')).toBeVisible();
});

test('a parent picks a coach, and the two talk live', async ({ cast, open }) => {
  const coach = await open(cast.coach, '/messages');
  await expect(shown(coach, 'No conversations yet.')).toBeVisible();
  const parent = await open(cast.parent, '/messages');
  await parent.getByTestId('new-message').click();
  await expect(parent.getByTestId('contact')).toHaveText([/Dan Mercer/, /Helen Whitaker/]);
  await parent.getByTestId('contact').first().click();
  await expect(shown(parent, 'Club safeguarding staff can see these messages.')).toBeVisible();
  await say(parent, 'Away at Penistone, Coach Dickson has the Arsenal kit');
  await coach.getByTestId('conversation').filter({ hasText: 'Penistone' }).click();
  await say(coach, 'Thanks, see you there');
  await expect(parent.getByTestId('message')).toHaveText([/see you there/, /Penistone/]);
});

test('a link opens the coach’s thread, where a blocked message says why and can be reworded', async ({
  cast,
  open,
}) => {
  const parent = await open(cast.parent, `/conversations/new?childId=${cast.maya.id}&withUserId=${cast.coach.id}`);
  await say(parent, 'That referee can fuck off');
  await expect(shown(parent, 'Message not sent: it breaks club messaging rules.')).toBeVisible();
  await parent.getByTestId('edit-message').click();
  await expect(parent.getByTestId('message-box')).toHaveValue('That referee can fuck off');
  await say(parent, 'I disagreed with the referee');
  await expect(parent.getByTestId('message')).toHaveText([/I disagreed/]);
  await expect(parent.getByTestId('unsent')).toHaveCount(0);
});

test('a message sent offline is kept as failed, survives a restart, and is sent once on retry', async ({
  cast,
  open,
}) => {
  const { path } = await startThread(cast);
  const parent = await open(cast.parent, path);
  await expect(shown(parent, 'No messages yet.')).toBeVisible();
  await parent.context().setOffline(true);
  await say(parent, 'We are stuck in traffic');
  await expect(parent.getByTestId('toast')).toHaveText("You're offline");
  await expect(parent.getByTestId('unsent')).toContainText('Not sent');
  await parent.context().setOffline(false);
  await parent.reload();
  await parent.getByTestId('retry-message').click();
  await expect(parent.getByTestId('message')).toHaveText([/stuck in traffic/]);
  await expect(parent.getByTestId('unsent')).toHaveCount(0);
  expect((await cast.coach.get(`${path}/messages`)).body.items).toHaveLength(1);
});

test('after a gap the thread gains what it missed and loses what was removed', async ({ cast, open }) => {
  const { path, coachSays } = await startThread(cast);
  const unkind = await coachSays('Maya was hopeless today');
  const parent = await open(cast.parent, path);
  await expect(parent.getByTestId('message')).toHaveCount(1);
  await parent.context().setOffline(true);
  await expect(parent.getByTestId('last-updated').filter({ visible: true })).toBeVisible();
  await coachSays('Kick-off is at ten');
  await coachSays('Bring shin pads');
  const report = (await cast.parent.post('/reports', { messageId: unkind.id, reason: 'Unkind' })).body;
  await cast.admin.patch(`/reports/${report.id}`, { action: 'remove' });
  await parent.context().setOffline(false);
  await expect(parent.getByTestId('message')).toHaveText([/shin pads/, /Kick-off/]);
});

test('a long thread opens at its newest message and pages back to its first', async ({ cast, open }) => {
  const { path, coachSays } = await startThread(cast);
  for (let n = 1; n <= 52; n++) await coachSays(`Note ${n}.`);
  const parent = await open(cast.parent, path);
  await expect(shown(parent, 'Note 52.').first()).toBeInViewport();
  const scrollUpTo = (target) =>
    expect(async () => {
      await parent.getByTestId('thread').evaluate((list) => void (list.scrollTop = list.scrollHeight));
      await expect(target).toBeInViewport({ timeout: 500 });
    }).toPass();
  await scrollUpTo(shown(parent, 'Note 3.'));
  await parent.getByTestId('earlier-messages').click();
  await scrollUpTo(shown(parent, 'Note 1.'));
});

test('Moderation puts flagged messages above the images that wait', async ({ demo, open }) => {
  const page = await open(demo.adults.admin, '/moderation');
  await expect(page.getByTestId('pending-image')).toBeAttached();
  await expect(page.getByTestId(/^(report-card|pending-image)$/).first()).toHaveAttribute('data-testid', 'report-card');
});
