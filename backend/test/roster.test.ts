import { readFileSync } from 'node:fs';
import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { emptyClub } from './support';

const fixture = (name) => readFileSync(new URL(`fixtures/rosters/${name}`, import.meta.url));
const EXPECTED = JSON.parse(fixture('expected.json').toString());
const CLEAN = fixture('clean.csv').toString();
const CELLS = CLEAN.trim()
  .split(/\r?\n/)
  .map((line) => line.split(','));
const roster = (...rows) => [CELLS[0].join(), ...rows].join('\n');

function form(content, choices = undefined) {
  const data = new FormData();
  if (choices) data.append('choices', JSON.stringify(choices));
  data.append('file', new Blob([content]), 'roster');
  return data;
}

async function office() {
  const club = await emptyClub();
  const admin = await club.addUser('admin');
  const send = (step) => (content, choices?) => admin.post(`/roster/${step}`, form(content, choices));
  const rows = (table) => club.ctx.db.selectFrom(table).selectAll().execute();
  return {
    club,
    admin,
    rows,
    preview: async (content, choices?) => (await send('preview')(content, choices)).body,
    importFile: send('import'),
    everything: () => Promise.all(['users', 'children', 'squads', 'guardianships', 'audit', 'emails'].map(rows)),
  };
}

describe('reading a file', () => {
  test('each sample previews as expected, and nothing is stored', async () => {
    const { preview, everything } = await office();
    const before = await everything();
    expect(await preview(CLEAN)).toMatchObject({ children: EXPECTED, problems: [], spellings: [] });
    const excel = await preview(fixture('excel-semicolons-windows-1252.csv'));
    expect(excel).toMatchObject({ children: EXPECTED, problems: [{ blocking: false }] });
    const portal = await preview(fixture('fa-portal-style.csv'));
    expect(portal.children).toEqual(EXPECTED);
    expect(portal.problems).toEqual([
      { row: null, blocking: false, message: expect.stringContaining('“Email Address” is not used') },
      { row: 6, blocking: false, message: expect.stringContaining('Cancelled') },
    ]);
    expect(await everything()).toEqual(before);
  });

  test('other separators, encodings, line ends, letter case, titles and totals give the same children', async () => {
    const { preview } = await office();
    for (const content of [
      Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
      `sep=|\r${CELLS.map((row) => row.join('|')).join('\r')}`,
      CLEAN.toUpperCase(),
      [...CELLS, [], []].map((row, index) => [index || 'No.', ...row].join()).join('\n'),
      `\`\`\`csv\n${CLEAN}\n\`\`\`\n`,
      CLEAN.replace('Sam,Tan', 'Ｓａｍ,Tan').replace('Sam,Turner,2016,U10', 'Sam.,Turner,2016,U 10.'),
      CLEAN.toLowerCase().normalize('NFD'),
      `Riverside, 2026, all squads\n\n${CLEAN}\n,,,\nTotal,5\n`,
    ]) {
      expect((await preview(content)).children).toEqual(EXPECTED);
    }
  });

  test('one accent among much English is read as typed', async () => {
    const { preview } = await office();
    const notes = 'She has an inhaler in the front of her bag and the coach is to be told if there is a need for it';
    const rows = ['Zoë', 'Thomas', 'Heather'].map((name) => `${name},Anderson,2017,U10,a@example.org,${notes}`);
    const read = await preview(['First name,Last name,Birth year,Squad,Guardian email,Notes', ...rows].join('\n'));
    expect(read).toMatchObject({ children: [{ firstName: 'Zoë' }, {}, {}], problems: [], spellings: [] });
  });

  test('accents that are not in Unicode are flagged, and the right spelling is on offer', async () => {
    const { preview } = await office();
    const names = ['Zoë', 'Théo', 'Oisín', 'Áine', 'Émile', 'Björn', 'Søren', 'Siân', 'D’Arcy', 'Íde'];
    const saved = { macintosh: names, 'windows-1252': [...names, 'Þór'], 'windows-1250': ['Łukasz'] };
    for (const [savedAs, spelt] of Object.entries(saved)) {
      for (const name of spelt) {
        const file = iconv.encode(roster(`${name},Lee,2017,U10,,a@example.org`), savedAs);
        const { problems, spellings } = await preview(file);
        expect(problems.at(-1).message, name).toContain('not saved as UTF-8');
        const { encoding } = spellings.find(({ example }) => example === name);
        expect(await preview(file, { encoding })).toMatchObject({ children: [{ firstName: name }], problems: [] });
      }
    }
  });

  test('a long file is read whole, on a thread of its own', async () => {
    const { importFile, rows } = await office();
    const file = roster(...Array.from({ length: 1000 }, (_, n) => `Ada,Lee,2017,U10,,${n}@example.org`));
    expect((await importFile(file)).body).toMatchObject({ childrenAdded: 1000, guardiansAdded: 1000 });
    expect(await rows('guardianships')).toHaveLength(1000);
  });

  test('a workbook cannot make the reader open another file', async () => {
    const { preview } = await office();
    const book = unzipSync(await writeWorkbook(CELLS.map((row) => row.map((cell) => cell || null))).toBuffer());
    const part = 'xl/sharedStrings.xml';
    const entity = `<!DOCTYPE sst [<!ENTITY x SYSTEM "${new URL('fixtures/rosters/expected.json', import.meta.url)}">]>`;
    const xml = Buffer.from(book[part]).toString().replace('<sst', `${entity}<sst`).replace('>Niamh<', '>&x;<');
    expect(xml).toContain('>&x;<');
    const answer = await preview(zipSync({ ...book, [part]: Buffer.from(xml) }));
    expect(JSON.stringify(answer)).not.toContain('Niamh');
  });

  test('a workbook is read from the sheet that holds the roster, with real dates', async () => {
    const { preview } = await office();
    const data = CELLS.map((row, index) =>
      row.map((value, column) =>
        index && column === 2 ? { value: new Date(`${value}-01-01`), format: 'dd/mm/yyyy' } : value || null,
      ),
    );
    const book = await writeWorkbook([
      { sheet: 'Notes', data: [['Read me']] },
      { sheet: 'Players', data },
    ]).toBuffer();
    expect(await preview(book)).toMatchObject({ children: EXPECTED, sheet: 'Players' });
    expect(await preview(book, { sheet: 'Notes' })).toMatchObject({ children: [], question: 'columns' });
  });

  test('dates are read however they are spelled, and a year that could be two is asked about', async () => {
    const { preview } = await office();
    const born = (date) => roster(`Ada,Lee,"${date}",U10,,a@example.org`);
    for (const date of ['3/21/2017 0:00', '4th March 2017', '2017-03-04T00:00:00Z', '42798', '20170304', '4-Mar-17']) {
      expect((await preview(born(date))).children[0]?.birthYear, date).toBe(2017);
    }
    for (const date of ['2016/17', '2099', '9', 'soon']) expect((await preview(born(date))).children, date).toEqual([]);
    const unsure = await preview(born('12/01/19'));
    expect(unsure.question).toBe('shortYear');
    expect(unsure.problems[0].message).toContain('2012 or 2019');
    expect((await preview(born('12/01/19'), { shortYear: 'last' })).children[0].birthYear).toBe(2019);
  });

  test('unknown headings go to column matching, and a bare Email is never taken for a guardian’s', async () => {
    const { preview } = await office();
    const file = 'First,Last,Birthdate,Side,Email\nAda,Lee,2017,U10,a@example.org';
    expect(await preview(file)).toMatchObject({ question: 'columns', children: [] });
    const columns = ['firstName', 'lastName', 'birth', 'squad', 'guardian1Email'];
    expect((await preview(file, { columns })).children[0].guardianEmails).toEqual(['a@example.org']);
    const known = file.replace('Side,Email', 'Team,Contact 1 Email Address');
    expect((await preview(known)).children).toHaveLength(1);
  });

  test('a heading that only mentions a parent or a contact gives no guardian, and its emails are reported', async () => {
    const { preview, importFile, rows } = await office();
    const withColumn = (heading, cell) =>
      `First,Last,Born,Team,Parent name,Parent email,${heading}\nAda,Lee,2017,U10,Pat Lee,pat@example.org,${cell}`;
    for (const whose of ['Player contact', 'Child’s contact', 'School contact', 'Coach contact 1', 'Grandparent']) {
      const { children, problems } = await preview(withColumn(`${whose} email`, 'other@example.org'));
      expect(children[0].guardianEmails, whose).toEqual(['pat@example.org']);
      expect(problems).toEqual([{ row: null, blocking: false, message: expect.stringContaining(whose) }]);
    }
    await importFile(
      withColumn('Phone (Parent 1),Address of parent,GP contact name', '07700 900123,1 Mill Lane,Dr Ng'),
    );
    expect((await rows('users')).find(({ email }) => email === 'pat@example.org').displayName).toBe('Pat Lee');

    for (const heading of [
      'Email (Parent 2)',
      'Email of second guardian',
      'Father’s e-mail address',
      'Secondary contact email',
      '2nd Parent or Carer Email (optional)',
      'Player’s other parent email',
    ]) {
      expect((await preview(withColumn(heading, 'min@example.org'))).columns[6].meaning, heading).toBe(
        'guardian2Email',
      );
    }
  });

  test('the template can be filled in and read', async () => {
    const { admin, preview } = await office();
    const { body } = await admin.get('/roster/template');
    expect((await preview(`${body}Ada,Lee,2017,U10,,a@example.org`)).children).toHaveLength(1);
  });

  test('files that are too large or are not rosters are refused with the cause', async () => {
    const { preview } = await office();
    const book = unzipSync(await writeWorkbook([['x']]).toBuffer());
    const sheet = 'xl/worksheets/sheet1.xml';
    const farCell = Buffer.from(Buffer.from(book[sheet]).toString().replace('r="A1"', 'r="XFD1048576"'));
    for (const [content, cause] of [
      [Buffer.alloc(5 * 1024 * 1024 + 1, 'a'), '5 MB'],
      [roster(...Array(5001).fill('Ada,Lee,2017,U10,,a@example.org')), '5,000 rows'],
      [zipSync({ ...book, [sheet]: Buffer.alloc(21 * 1024 * 1024, ' ') }, { level: 1 }), 'unpacks'],
      [zipSync({ ...book, [sheet]: farCell }), 'far beyond'],
      [zipSync({ 'notes.txt': Buffer.from('hello') }), 'could not be read'],
      [Buffer.from('d0cf11e0a1b11ae1', 'hex'), '.xls'],
      [roster('"Ada,Lee,2017,U10,,a@example.org'), 'Row 2'],
      [CLEAN.replace('Min Tan', 'Min Tan\0'), 'Line 4 holds a null character'],
      ['Ada,Lee,2017,U10,,a@example.org', 'no header'],
    ]) {
      expect((await preview(content)).message).toContain(cause);
    }
  }, 60_000);
});

describe('importing', () => {
  test('siblings who share a guardian’s email make one guardian, two links and one invitation', async () => {
    const { club, admin, importFile, rows } = await office();
    const { body } = await importFile(fixture('fa-portal-style.csv'));
    expect(body).toEqual({ childrenAdded: 5, guardiansAdded: 5, squadsAdded: 3, otherChanges: 0 });
    const ria = (await rows('users')).find((user) => user.email === 'r.brandt@example.org');
    expect(ria.displayName).toBe('Ria Brandt');
    expect((await rows('guardianships')).filter((link) => link.userId === ria.id)).toHaveLength(2);
    await club.runJobs();
    expect(club.emails).toEqual([]);

    expect((await admin.get('/roster/invitations')).body).toEqual({ count: 5 });
    await admin.post('/roster/invitations', {});
    await club.runJobs();
    const addresses = new Set(EXPECTED.flatMap((child) => child.guardianEmails));
    expect(club.emails.map((email) => email.to).sort()).toEqual([...addresses].sort());
    expect(JSON.stringify(club.emails)).not.toMatch(/Zoë|Théo|Niamh/);
  });

  test('the same file imported twice, even at once, makes no new child and no new invitation', async () => {
    const { admin, importFile, preview, rows, everything } = await office();
    await Promise.all([importFile(CLEAN), importFile(CLEAN)]);
    expect(await rows('children')).toHaveLength(5);
    await admin.post('/roster/invitations', {});
    const before = await everything();
    expect(await preview(CLEAN)).toMatchObject({ changes: [], unchanged: 5 });
    await importFile(fixture('excel-semicolons-windows-1252.csv'));
    expect((await admin.post('/roster/invitations', {})).body).toEqual({ count: 0 });
    expect(await everything()).toEqual(before);
  });

  test('problems are listed by row, and one is enough to import nothing', async () => {
    const { preview, importFile, everything } = await office();
    const before = await everything();
    const file = roster(
      'Ada,Lee,2017,U10,,a@example.org',
      '',
      'Bo,Lee,2017,U10,,b@example',
      'Cy,Lee,2017,,,c@example.org',
      'Ada,Lee,2017,U11,,a@example.org',
      'Di,Lee,2017,U10,,',
    );
    expect((await preview(file)).problems.map((problem) => problem.row)).toEqual([4, 5, 6, 7]);
    expect((await importFile(file)).status).toBe(400);
    expect(await everything()).toEqual(before);
  });

  test('an updated file moves children, but relinks, unarchives and unsuspends only with a tick', async () => {
    const { club, admin, preview, importFile, rows } = await office();
    await importFile(CLEAN);
    const userId = async (email) => (await rows('users')).find((user) => user.email === email).id;
    const child = async (name) => (await rows('children')).find(({ firstName }) => firstName === name);
    await admin.patch(`/children/${(await child('Zoë')).id}`, { guardianIds: [] });
    await admin.patch(`/users/${await userId('k.turner@example.org')}`, { status: 'suspended' });
    const archivedAt = club.inHours(0);
    await club.ctx.db.updateTable('children').set({ archivedAt }).where('firstName', '=', 'Niamh').execute();

    const file = CLEAN.replace('U13', 'U14').replace('Min Tan,m.tan@example.net', ',');
    const kinds = async () => (await preview(file)).changes.map(({ kind }) => kind);
    expect(await kinds()).toEqual(['link', 'move', 'unlink', 'unsuspend', 'unarchive']);
    await importFile(file);
    expect(await kinds()).toEqual(['link', 'unlink', 'unsuspend', 'unarchive']);
    const { changes, fingerprint } = await preview(file);
    await importFile(file, { ticked: changes.map(({ id }) => id), fingerprint });
    expect(await kinds()).toEqual([]);
    expect(await rows('children')).toHaveLength(5);
    expect((await importFile(file, { fingerprint })).body.code).toBe('preview_outdated');
  });

  test('a child whose guardian’s address differs is not added again without a tick', async () => {
    const { preview, importFile } = await office();
    await importFile(CLEAN);
    const file = CLEAN.replace('c.oneill@', 'cara@');
    expect((await importFile(file)).body.childrenAdded).toBe(0);
    const [{ id }] = (await preview(file)).changes;
    expect((await importFile(file, { ticked: [id] })).body.childrenAdded).toBe(1);
  });

  test('a coach who is listed as a guardian keeps their role and name, and cannot import', async () => {
    const { club, importFile } = await office();
    const coach = await club.addUser('coach', { email: 'r.brandt@example.org', displayName: 'Coach Ria' });
    await importFile(CLEAN);
    const { body } = await coach.get('/users/me');
    expect([body.role, body.displayName, body.children.length]).toEqual(['coach', 'Coach Ria', 2]);
    for (const step of ['preview', 'import'])
      expect((await coach.post(`/roster/${step}`, form(CLEAN))).status).toBe(403);
    expect((await coach.post('/roster/invitations', {})).status).toBe(403);
  });
});

test('an imported guardian is not emailed, and cannot sign in, until the invitations are sent', async () => {
  const { club, admin, importFile } = await office();
  const email = 'pat@example.org';
  await importFile(roster(`Noor,Lee,2017,U10,,${email}`));
  const ask = (route, more = {}) => club.nobody.post(`/auth/${route}`, { email, ...more });
  for (const answer of [await ask('request-code'), await ask('verify-code', { code: '123456' })]) {
    expect(answer).toMatchObject({ status: 403, body: { code: 'not_invited' } });
  }
  await club.runJobs();
  expect(club.emails).toEqual([]);

  await admin.post('/roster/invitations');
  await ask('request-code');
  await club.runJobs();
  const [code] = club.emails.find(({ subject }) => /code/.test(subject)).text.match(/\d{6}/);
  expect((await ask('verify-code', { code })).status).toBe(200);
});
