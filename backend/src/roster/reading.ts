import { MAX_GUARDIANS } from '@academy/contract/directory';
import { MAX_ROSTER_ROWS, type RosterChoices, type RosterPreview, type RosterProblem } from '@academy/contract/roster';
import { invalid } from '../platform/refusals';
import { columnFaults, comparable, findHeader, guessMeanings } from './columns';
import { namesakeKey, readLine, squadKey, type Entry } from './entries';
import { readSheets, tooManyRows, type Line } from './sheets';

export interface Reading extends Pick<
  RosterPreview,
  'problems' | 'sheets' | 'sheet' | 'headerRow' | 'columns' | 'question' | 'spellings'
> {
  entries: Entry[];
}

const FOOTER = /^(totals?|count|exported|generated|printed|page \d|end of|\d+ (rows|records|players))\b/i;

/** Joins rows that give the same child, which are those that match by name, year and a guardian. */
function withoutRepeats(entries: Entry[], problems: RosterProblem[]): Entry[] {
  const byGuardian = new Map<string, Entry>();
  const byFullName = new Map<string, Entry>();
  return entries.filter((entry) => {
    const tell = (blocking: boolean, message: string): void =>
      void problems.push({ row: entry.row, blocking, message });
    const keys = entry.guardians.map(({ email }) => `${namesakeKey(entry)} ${email}`);
    const fullName = `${namesakeKey(entry)} ${comparable(entry.surname)}`;
    const [earlier, another] = new Set(keys.flatMap((key) => byGuardian.get(key) ?? []));
    const namesake = byFullName.get(fullName);
    if (!earlier) {
      if (namesake) tell(false, `Read as a different child from row ${namesake.row}, as they share no guardian.`);
      byFullName.set(fullName, entry);
    } else if (another || comparable(earlier.surname) !== comparable(entry.surname)) {
      tell(true, `It cannot be told from row ${earlier.row}: the first name, initial, year and a guardian all match.`);
    } else if (squadKey(earlier.squad) !== squadKey(entry.squad)) {
      tell(true, `Row ${earlier.row} puts this child in ${earlier.squad}. A child can be in only one squad.`);
    } else {
      earlier.guardians.push(...entry.guardians.filter((_, index) => !byGuardian.has(keys[index] ?? '')));
      if (earlier.guardians.length > MAX_GUARDIANS) tell(true, `A child can have at most ${MAX_GUARDIANS} guardians.`);
      else tell(false, `The same child as row ${earlier.row}, so they are imported once.`);
    }
    for (const key of keys) byGuardian.set(key, earlier ?? entry);
    return !earlier;
  });
}

/** All that can be learned from the file alone. */
export async function readRoster(bytes: Buffer, choices: RosterChoices, thisYear: number): Promise<Reading> {
  const sheets = (await readSheets(bytes, choices.encoding)).filter(({ lines }) => lines.length > 0);
  const fit = (lines: Line[]): number => findHeader(lines)?.fit ?? 0;
  const sheet = choices.sheet
    ? sheets.find(({ name }) => name.trim() === choices.sheet)
    : [...sheets].sort((a, b) => fit(b.lines) - fit(a.lines))[0];
  if (!sheet) throw invalid('file', choices.sheet ? 'The workbook has no such sheet.' : 'The file has no rows.');
  const header = choices.headerRow
    ? sheet.lines.find(({ row }) => row === choices.headerRow)
    : findHeader(sheet.lines)?.line;
  if (!header || header.cells.some((cell) => cell.includes('@'))) {
    throw invalid('file', 'The file has no header row. Add one that names each column, as the template does.');
  }
  const lines = sheet.lines.filter(({ row, cells }) => row > header.row && cells.join() !== header.cells.join());
  if (lines.length > MAX_ROSTER_ROWS) throw tooManyRows();

  const guessed = guessMeanings(header.cells);
  const meanings = guessed.map((guess, index) => (choices.columns ? (choices.columns[index] ?? 'unused') : guess));
  const faults = columnFaults(meanings, header.cells);
  const problems: RosterProblem[] = faults.map((message) => ({ row: null, blocking: true, message }));
  const reading: Reading = {
    entries: [],
    problems,
    sheets: sheets.map(({ name }) => name),
    sheet: sheet.name,
    headerRow: header.row,
    columns: meanings.map((meaning, index) => ({
      heading: header.cells[index]?.slice(0, 80) ?? '',
      example: lines.find(({ cells }) => cells[index])?.cells[index]?.slice(0, 80) ?? '',
      meaning,
    })),
    question: faults.length > 0 ? 'columns' : null,
    spellings: sheet.spellings ?? [],
  };
  if (reading.spellings.length > 0 && !choices.encoding) {
    const message =
      'The file is not saved as UTF-8, so its accents could be misread. Check the spelling, or save it as CSV UTF-8.';
    problems.push({ row: null, blocking: false, message });
  }
  if (sheets.length > 1) {
    const message = `Only the sheet “${sheet.name}” was read. The workbook has ${sheets.length}.`;
    problems.push({ row: null, blocking: false, message });
  }
  if (reading.question) return reading;
  if (lines.length === 0) problems.push({ row: null, blocking: true, message: 'There are no rows below the header.' });
  for (const { heading, example, meaning } of reading.columns) {
    if (meaning !== 'unused' || !example.includes('@')) continue;
    const message = `The column “${heading}” is not used, so nobody in it is invited. Match it only if it holds guardians’ emails.`;
    problems.push({ row: null, blocking: false, message });
  }
  for (const { row, cells } of sheet.lines) {
    if (row < header.row && cells.length > 2 && cells.some((cell) => cell.includes('@'))) {
      problems.push({ row, blocking: false, message: 'Left out, as it is above the header.' });
    }
  }

  for (const line of lines) {
    const { row, cells } = line;
    if (FOOTER.test(cells.find(Boolean) ?? '') && !cells.join().includes('@')) {
      problems.push({ row, blocking: false, message: 'Left out, as it is a total or a footer.' });
      continue;
    }
    const read = readLine(line, { meanings, thisYear, shortYear: choices.shortYear });
    if (read.entry) reading.entries.push(read.entry);
    if (read.faults.length > 0) problems.push({ row, blocking: true, message: read.faults.join(' ') });
    if (read.note) problems.push({ row, blocking: false, message: read.note });
    if (read.asksShortYear) reading.question = 'shortYear';
  }
  return { ...reading, entries: withoutRepeats(reading.entries, problems) };
}
