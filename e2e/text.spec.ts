import { send } from '../backend/test/support/chat';
import { expect, shown, test } from './support';

/** Short enough for a first name. It would run, or show a picture, if a page took it for markup. */
const marked = (label) => `<img src=x onerror=ran=1>{{a}}${label}`;

test('markup in what people type is shown as text on every main page', async ({ club, cast, open }) => {
  const { admin, coach, parent, maya, u10 } = cast;
  const made = async (request) => {
    const { status, body } = await request;
    expect(status, JSON.stringify(body)).toBeLessThan(300);
    return body;
  };
  await made(admin.patch('/club', { name: marked('club') }));
  await made(admin.patch(`/children/${maya.id}`, { firstName: marked('child') }));
  await made(admin.patch(`/users/${coach.id}`, { displayName: marked('coach') }));
  await made(admin.patch(`/squads/${u10.id}`, { name: marked('squad') }));
  const link =
    '[a](javascript:ran=1) <a href="javascript:ran=1">a</a> </script><script>ran=1</script> $t(offline) &amp;';
  await made(admin.post('/posts', { type: 'news', title: marked('post'), body: link, audience: { all: true } }));
  const when = { startAt: club.inHours(48), endAt: club.inHours(49), venueName: marked('venue') };
  const event = await made(
    coach.post('/events', { ...when, kind: 'match', title: marked('event'), notes: link, squadIds: [u10.id] }),
  );
  await made(admin.post('/sessions', { ...when, title: marked('session'), capacity: 2 }));
  const words = { title: marked('note'), body: link, strengths: [marked('strength')] };
  const note = await made(
    coach.post('/feedback', { ...words, childId: maya.id, type: 'reflection', visibility: 'shared' }),
  );
  const thread = await made(parent.post('/conversations', { withUserId: coach.id, childId: maya.id }));
  const message = (await send(await coach.socket(), thread.id, marked('message'))).result;
  await made(parent.post('/reports', { messageId: message.id, reason: marked('reason') }));

  const visits = [
    [null, { '/sign-in': [marked('club')] }],
    [
      parent,
      {
        '/': [marked('post'), link],
        '/schedule': [marked('event'), marked('venue')],
        [`/events/${event.id}`]: [marked('child'), link],
        '/bookings': [marked('session'), marked('child')],
        '/player': [marked('note'), marked('squad')],
        [`/feedback/${note.id}`]: [marked('strength'), marked('coach'), link],
        '/messages': [marked('coach')],
        [`/conversations/${thread.id}`]: [marked('message')],
        '/notifications': [marked('post')],
      },
    ],
    [admin, { '/moderation': [marked('message'), marked('reason')], '/people/audit': [marked('child')] }],
  ];
  for (const [user, pages] of visits) {
    const page = await open(user);
    for (const [path, texts] of Object.entries(pages)) {
      await page.getByRole('heading', { level: 1 }).first().waitFor();
      await page.goto(path);
      for (const text of texts) await expect(shown(page, text).first(), path).toBeVisible();
      await expect(page.locator('img[src="x"], a[href^="javascript"]')).toHaveCount(0);
      expect(await page.evaluate(() => 'ran' in window)).toBe(false);
    }
  }
});
