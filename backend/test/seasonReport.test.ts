import { expect, test } from 'vitest';
import { peopledClub } from './support';
import { pdfWords, share, targetsOf } from './support/story';

test('a report holds one season’s notes, with the targets as they stood then', async () => {
  const { club, coach, parent, maya } = await peopledClub({ startAt: '2027-08-31T22:50:00Z' });
  const report = (query = '') => parent.get(`/players/${maya.id}/report${query}`);
  expect(await report()).toMatchObject({ status: 404, body: { code: 'no_notes' } });
  await share(coach, maya, { title: 'Summer note', focusAreas: ['First touch into space'] });
  const [target] = await targetsOf(parent, maya);
  club.advance(11 * 60_000);
  await share(coach, maya, { title: 'Autumn note', targetReviews: [{ targetId: target.id, outcome: 'achieved' }] });

  const [latest, earlier] = await Promise.all([report(), report('?season=2026')]);
  expect(Object.fromEntries(latest.headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': "attachment; filename*=UTF-8''Maya-season-2027-28.pdf",
    'cache-control': 'no-store',
  });
  const [now, then] = [await pdfWords(latest.body), await pdfWords(earlier.body)];
  expect(now).toMatch(/Maya O\. Season report 2027\/28.*Targets achieved First touch into space · 1 Sep 2027.*Autumn/);
  expect(now).not.toMatch(/Summer note|Working on/);
  expect(then).toContain(`Working on First touch into space Try at home: ${target.tryAtHome}`);
  expect(then).not.toMatch(/Autumn note|achieved/i);
  expect((await report('?season=2020')).status).toBe(404);
  expect((await report('?season=soon')).body.fields).toEqual({ season: 'Season must be a number.' });
});

test('Latin names print as they are, markup stays text, and no emoji, script or length breaks the report', async () => {
  const { club, coach, u10 } = await peopledClub();
  const child = await club.addChild('Łucja-Zoë', u10);
  const names = 'Şahin Ødegaard Nguyễn Đức Ștefan Guðrún İlkay Kovačić Ọláyínká Ŵyn Ελένη Олег';
  await share(coach, child, {
    title: 'Great goal ⚽ 👩🏽‍🦱 🇬🇧 today',
    body: `${names} Rene\u0301e <b>bold</b> &amp; (a) \\n 加油 مرحبا done`,
  });
  await share(coach, child, {
    title: '😀',
    body: `${'x'.repeat(1500)}${'\nline'.repeat(120)}\nThe end`,
    strengths: ['🎉'],
  });

  const words = await pdfWords((await coach.get(`/players/${child.id}/report`)).body);
  expect(words).toContain('Łucja-Zoë O. Season report');
  expect(words).toContain('Great goal today');
  expect(words).toContain(`${names} Renée <b>bold</b> &amp; (a) \\n […] done`);
  expect(words).toMatch(/The end.*stands for words that this report’s typeface cannot print/);
});

test('a report lists every open target, over as many pages as that takes', async () => {
  const { club, coach, parent, maya } = await peopledClub();
  for (let note = 0; note < 16; note++) {
    club.advance(1);
    await share(coach, maya, { focusAreas: ['Turn', 'Pass', 'Shot'].map((skill) => `${skill} ${note}`) });
  }
  const words = await pdfWords((await parent.get(`/players/${maya.id}/report`)).body);
  const listed = words.slice(0, words.indexOf('The season in four corners')).match(/(Turn|Pass|Shot) \d+/g);
  expect(listed).toHaveLength(48);
  expect(listed).toEqual((await targetsOf(parent, maya)).map(({ text }) => text));
});
