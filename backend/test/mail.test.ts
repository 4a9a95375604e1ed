import { simpleParser } from 'mailparser';
import { expect, onTestFinished, test } from 'vitest';
import { startSmtp } from '../../bench/support/smtpServer';
import { queueEmail } from '../src/outbox/emails';
import { SMTP_CONNECTIONS } from '../src/outbox/mailer';
import { write } from '../src/platform/context';
import { peopledClub } from './support';

/** A club whose mail goes to a local SMTP server, which refuses or ignores the addresses that it is told to. */
async function mailingClub(query = '', logLevel = 'warn') {
  const inbox = [];
  const tries = [];
  const faults = new Map();
  const logged = [];
  const smtp = await startSmtp({
    onRcptTo({ address }, _session, done) {
      tries.push(address);
      if (faults.get(address) !== 'hang') done(faults.has(address) ? new Error(`No mailbox ${address}`) : undefined);
    },
    onData(stream, _session, done) {
      simpleParser(stream).then((mail) => done(void inbox.push(mail)), done);
    },
  });
  onTestFinished(smtp.close);
  const cast = await peopledClub({
    config: {
      smtpUrl: smtp.url + query,
      mailFrom: 'club@example.org',
      logLevel,
    },
    parts: { mailer: undefined, logTo: { write: (line) => logged.push(line) } },
  });
  const queue = (user, subject) => write(cast.club.ctx, (tx) => queueEmail(tx, user.id, { subject, text: 'Hello' }));
  const waiting = () => cast.club.ctx.db.selectFrom('emails').selectAll().execute();
  return { ...cast, inbox, tries, faults, logged, queue, waiting };
}

test('an email goes once, in the club’s name', async () => {
  const { club, parent, queue, inbox } = await mailingClub();
  await club.ctx.db.updateTable('club').set({ name: 'Łódź, "Juniors" FC' }).execute();
  await queue(parent, 'Kit day');
  await club.runJobs();
  await club.runJobs();
  expect(inbox).toMatchObject([
    {
      subject: 'Kit day',
      from: { value: [{ name: 'Łódź, "Juniors" FC', address: 'club@example.org' }] },
      to: { text: parent.email },
    },
  ]);
});

test('a refused address blocks nobody, is retried ever later, and stays out of the log', async () => {
  const { club, parent, coach, queue, inbox, tries, faults, logged } = await mailingClub();
  faults.set(parent.email, 'refuse');
  await queue(parent, 'First');
  await queue(coach, 'Second');
  const triesSoFar = [];
  for (const seconds of [0, 0, 16, 16, 16]) {
    club.advance(seconds * 1000);
    await club.runJobs();
    triesSoFar.push(tries.filter((address) => address === parent.email).length);
  }
  expect(triesSoFar).toEqual([1, 1, 2, 2, 3]);
  expect(logged.join()).toContain('"responseCode":550');
  expect(logged.join()).not.toContain(parent.email);

  faults.clear();
  club.advance(61_000);
  await club.runJobs();
  expect(inbox.map((mail) => mail.subject)).toEqual(['Second', 'First']);
});

test('a send that hangs times out and holds up no later email, and an expired email is dropped', async () => {
  const { club, parent, coach, queue, inbox, tries, faults, waiting } = await mailingClub('?socketTimeout=3000');
  faults.set(parent.email, 'hang');
  await queue(parent, 'First');
  const running = club.runJobs();
  await expect.poll(() => tries, { timeout: 5000 }).toHaveLength(1);
  await queue(coach, 'Second');
  await running;
  expect(await waiting()).toMatchObject([{ userId: parent.id, attempts: 1 }]);

  faults.clear();
  club.advance(8 * 24 * 3_600_000);
  await club.runJobs();
  expect(await waiting()).toEqual([]);
  expect(inbox.map((mail) => mail.subject)).toEqual(['Second']);
}, 30_000);

test('a sign-in code and a reminder overtake the invitations that wait', async () => {
  const { club, admin, coach, parent, otherParent, u10 } = await peopledClub();
  const times = { startAt: club.inHours(2.1), endAt: club.inHours(3) };
  await coach.post('/events', {
    kind: 'training',
    title: 'Drills',
    venueName: 'Pitch 1',
    squadIds: [u10.id],
    ...times,
  });
  for (let count = 0; count < 3 * SMTP_CONNECTIONS; count++) {
    await admin.post('/users', { email: `new${count}@example.org`, role: 'parent' });
  }
  club.advance(7 * 60_000);
  await club.nobody.post('/auth/request-code', { email: otherParent.email });
  await club.runJobs();
  const first = club.emails.slice(0, 2 * SMTP_CONNECTIONS).map(({ to }) => to);
  expect(first).toEqual(expect.arrayContaining([otherParent.email, parent.email]));
});

async function reminderByEmail() {
  const cast = await mailingClub('', 'trace');
  const { club, coach, parent, u10, inbox } = cast;
  const times = { startAt: club.inHours(2.1), endAt: club.inHours(3) };
  await coach.post('/events', {
    kind: 'training',
    title: 'Training',
    venueName: 'Pitch 1',
    venueAddress: '1 Mill Lane',
    squadIds: [u10.id],
    ...times,
  });
  club.advance(7 * 60_000);
  await club.runJobs();
  const mail = inbox.find(({ to }) => to.text === parent.email);
  const header = (name) => mail.headerLines.find(({ key }) => key === name).line.replace(/\s/g, '');
  const link = /<(.+)>/.exec(header('list-unsubscribe'))[1];
  const takesEmail = async (user = parent) => (await user.get('/users/me')).body.reminderEmails;
  return { ...cast, mail, header, link, takesEmail };
}

test.each(['a URL-encoded', 'a multipart'])(
  '%s one-click POST turns emails off, and a scanner’s GET does not',
  async (form) => {
    const { mail, header, link, takesEmail, logged, squadParent } = await reminderByEmail();
    expect(header('list-unsubscribe-post')).toBe('List-Unsubscribe-Post:List-Unsubscribe=One-Click');
    expect(mail.text).toContain(link);
    expect(await (await fetch(link)).text()).toContain('<form method="post">');
    expect(await takesEmail()).toBe(true);

    const body = form === 'a multipart' ? new FormData() : new URLSearchParams();
    body.set('List-Unsubscribe', 'One-Click');
    expect((await fetch(link, { method: 'POST', body, redirect: 'error' })).status).toBe(200);
    expect([await takesEmail(), await takesEmail(squadParent)]).toEqual([false, true]);
    expect(logged.join()).not.toContain(link.slice(-20));
  },
);

test('an unsubscribe link is for one reader at one address, and its page shows the club’s name as text', async () => {
  const { club, link, parent, squadParent } = await reminderByEmail();
  await club.ctx.db.updateTable('club').set({ name: '<b>Rovers' }).execute();
  expect(await (await fetch(link)).text()).toContain('&#60;b&#62;Rovers');
  expect((await fetch(link.replace(parent.id, squadParent.id), { method: 'POST' })).status).toBe(404);
  await club.ctx.db.updateTable('users').set({ email: 'new@example.org' }).where('id', '=', parent.id).execute();
  expect((await fetch(link, { method: 'POST' })).status).toBe(404);
  const form = { method: 'POST', body: new URLSearchParams({ email: parent.email }) };
  expect((await fetch(`${club.url}/api/auth/request-code`, form)).ok).toBe(false);
});
