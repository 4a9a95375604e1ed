import { expect, test } from 'vitest';
import { pdfWords, share } from '../support/story';
import { mailServer, storedClub } from './rig';

const MARKUP = '<img src=x> =1+1 $& {{a}}';
const BREAKS = '"\r\nBcc: b@example.org\r\n\r\n../';

test('markup and header breaks in names stay text in emails', async () => {
  const mail = await mailServer();
  await mail.open();
  const { club, admin, coach, parent, maya, u10 } = await storedClub(mail.options);
  expect((await admin.patch('/club', { name: MARKUP + BREAKS })).status).toBe(200);
  expect((await admin.patch(`/children/${maya.id}`, { firstName: BREAKS })).status).toBe(200);
  expect((await admin.post('/users', { email: 'a@example.org\r\nBcc: b@example.org', role: 'parent' })).status).toBe(
    400,
  );
  await admin.post('/users', { email: 'pat@example.org', role: 'parent' });
  const when = { startAt: club.inHours(2.1), endAt: club.inHours(3), venueName: `x\r\n.\r\nRCPT TO:<b@example.org>` };
  await coach.post('/events', { ...when, kind: 'training', title: MARKUP + BREAKS, squadIds: [u10.id] });
  for (const minutes of [0, 10, 30]) {
    club.advance(minutes * 60_000);
    await club.runJobs();
  }

  for (const address of ['pat@example.org', parent.email]) {
    expect(mail.inbox.find(({ recipients }) => recipients[0] === address).text).toContain(MARKUP);
  }
  for (const { recipients, to, from, html, headers } of mail.inbox) {
    expect([recipients, from.value.map(({ address }) => address)]).toEqual([[to.text], ['club@example.org']]);
    expect([html, headers.get('content-type').value, headers.has('bcc')]).toEqual([false, 'text/plain', false]);
  }
});

test('they stay text in a PDF, its file name and a family’s export', async () => {
  const { admin, coach, parent, maya } = await storedClub();
  await admin.patch(`/children/${maya.id}`, { firstName: BREAKS });
  const body = `${MARKUP} ) Tj ET endstream /JavaScript (`;
  await share(coach, maya, { body });

  const report = await parent.get(`/players/${maya.id}/report`);
  expect(report.headers.get('content-disposition')).toMatch(
    /^attachment; filename\*=UTF-8''Bcc-b-example-org-season-[\d-]+\.pdf$/,
  );
  expect(await pdfWords(report.body)).toContain(body);
  const exported = await admin.post(`/families/${parent.id}/export`);
  expect(exported.headers.get('content-type')).toContain('application/json');
  expect(exported.body.children).toMatchObject([{ name: `${BREAKS} O.`, feedback: [{ body }] }]);
});
