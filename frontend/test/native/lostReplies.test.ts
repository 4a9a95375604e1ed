import { actAs, clubWithTraining, inHours, onServer, signIn } from './support';

const api = () => require('@/api/client').api;

/** The write reaches the server, `meanwhile` runs, and the reply never comes. */
async function loseReply(write, meanwhile = async () => undefined) {
  const axios = require('axios');
  const lost = new axios.AxiosError('No reply');
  const spy = jest.spyOn(axios, 'request').mockImplementationOnce(async (request) => {
    spy.mockRestore();
    await axios.request(request);
    await meanwhile();
    throw lost;
  });
  await expect(write()).rejects.toBe(lost);
}

test('a post sent again is made once, whatever else was saved in between', async () => {
  const { admin, coach, maya, u10 } = await onServer('cast');
  await signIn(coach);
  const audience = { all: false, squadIds: [u10.id] };
  const post = (title) => api().post('/posts', { type: 'news', title, body: 'Boots', audience });
  await loseReply(() => post('Kit day'));
  await loseReply(() => post('Cup draw'));
  const { keepDraft, readKeptDrafts } = require('@/feedback/keptDrafts');
  keepDraft(maya.id, { ...require('@/feedback/noteContent').BLANK_NOTE, title: 'Tuesday', body: 'Good pressing' });
  await require('@/feedback/draftSync').saveDrafts();
  expect(readKeptDrafts()).toEqual({});
  await api().patch('/users/me', { reminderEmails: false });

  await post('Kit day');
  await post('Cup draw');
  expect((await actAs(admin, 'get', '/posts')).items).toHaveLength(2);
  await post('Kit day');
  expect((await actAs(admin, 'get', '/posts')).items).toHaveLength(3);
});

test.each(['before', 'after'])('Going, Not going %s the first times out, then Going ends as Going', async (when) => {
  const { parent, event, maya } = await clubWithTraining();
  await signIn(parent);
  const say = (answer) => api().put('/rsvps', { eventId: event.id, childId: maya.id, answer });
  await loseReply(() => say('going'), when === 'before' ? () => say('not_going') : undefined);
  if (when === 'after') await say('not_going');
  await say('going');
  expect(JSON.stringify(await actAs(parent, 'get', `/events/${event.id}`))).toContain('"answer":"going"');
});

test('booking, cancelling and booking again makes a new booking', async () => {
  const { admin, parent, maya } = await onServer('cast');
  const times = { startAt: inHours(48), endAt: inHours(49) };
  const session = await actAs(admin, 'post', '/sessions', {
    title: 'Clinic',
    venueName: 'Pitch 2',
    capacity: 1,
    ...times,
  });
  await signIn(parent);
  const book = () => api().post('/bookings', { sessionId: session.id, childId: maya.id });
  await loseReply(book);
  const [first] = (await actAs(parent, 'get', '/bookings')).items;
  await api().patch(`/bookings/${first.id}`, { status: 'cancelled' });
  await book();
  expect((await actAs(parent, 'get', '/bookings')).items.map(({ status }) => status)).toContain('confirmed');
});
