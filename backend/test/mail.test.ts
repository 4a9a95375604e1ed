import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { queueEmail } from '../src/outbox/emails';
import { write } from '../src/platform/context';
import { peopledClub } from './support';

/** A club whose mail goes to a local SMTP server, which refuses or ignores the addresses that it is told to. */
async function mailingClub(query = '') {
  const inbox = [];
  const tries = [];
  const faults = new Map();
  const logged = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      tries.push(address);
      if (faults.get(address) !== 'hang') done(faults.has(address) ? new Error(`No mailbox ${address}`) : undefined);
    },
    onData(stream, _session, done) {
      simpleParser(stream).then((mail) => done(void inbox.push(mail)), done);
    },
  });
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  const cast = await peopledClub({
    config: {
      smtpUrl: `smtp://127.0.0.1:${smtp.server.address().port}${query}`,
      mailFrom: 'club@example.org',
      logLevel: 'warn',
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
