import {
  MAX_ROSTER_COLUMNS,
  MAX_ROSTER_ROWS,
  type RosterEncoding,
  type RosterSpelling,
} from '@academy/contract/roster';
import { CsvError, parse } from 'csv-parse/sync';
import { Unzip, UnzipInflate } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { invalid, Refusal } from '../platform/refusals';
import { findHeader, HEADER_SEARCH_ROWS } from './columns';
import { decodeRoster } from './encoding';

/** A row that is not empty, numbered as a spreadsheet would show it. */
export interface Line {
  row: number;
  cells: string[];
}

interface Sheet {
  name: string;
  lines: Line[];
  spellings?: RosterSpelling[];
}

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_UNPACKED_MB = 20;
const MAX_GRID_CELLS = 2_000_000;
const UNPACK_STEP_BYTES = 4096;
/** What a table is wrapped in when it is copied from a chat or a wiki. */
const CODE_FENCE = /^```[a-z]*[ \t]*$/gm;

function tooLarge(message: string): Refusal {
  return new Refusal(413, 'too_large', message, { file: message });
}

export function tooManyRows(): Refusal {
  return tooLarge(
    `The file has more than ${MAX_ROSTER_ROWS.toLocaleString('en')} rows. Split it and import each part.`,
  );
}

function tidy(cell: unknown): string {
  const text = cell instanceof Date ? (cell.toJSON()?.slice(0, 10) ?? '') : String(cell ?? '');
  return text
    .replaceAll('´', '’')
    .normalize('NFKC')
    .replace(/[\u200B\u200E\u200F\u00AD]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1');
}

function toLine(values: unknown[], row: number): Line | null {
  const cells = values.map(tidy);
  while (cells.at(-1) === '') cells.pop();
  if (cells.length > MAX_ROSTER_COLUMNS) throw tooLarge(`Row ${row} has more than ${MAX_ROSTER_COLUMNS} columns.`);
  return cells.length > 0 ? { row, cells } : null;
}

function splitText(text: string, delimiter: string, maxLines: number): Line[] {
  const lines: Line[] = [];
  let row = 0;
  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      to: maxLines,
      on_record(record: string[]) {
        const line = toLine(record, ++row);
        if (line && lines.push(line) > MAX_ROSTER_ROWS + HEADER_SEARCH_ROWS) throw tooManyRows();
        return record;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw invalid('file', `Row ${row + 1} has a quotation mark that is not closed. Correct it and try again.`);
  }
  if (row === maxLines && maxLines > HEADER_SEARCH_ROWS) throw tooManyRows();
  return lines;
}

/** The separator is the one under which the top of the file looks most like a header. */
function separatorOf(text: string): string {
  const fit = (separator: string): number => {
    try {
      return findHeader(splitText(text, separator, HEADER_SEARCH_ROWS))?.fit ?? 0;
    } catch {
      return 0;
    }
  };
  const fits = SEPARATORS.map(fit);
  return SEPARATORS[fits.indexOf(Math.max(...fits))] ?? ',';
}

function readText(bytes: Buffer, encoding?: RosterEncoding): Sheet[] {
  const { text: whole, spellings } = decodeRoster(bytes, encoding);
  const text = whole.replace(CODE_FENCE, '');
  const nullAt = text.indexOf('\0');
  if (nullAt >= 0) {
    const line = text.slice(0, nullAt).split(/\r\n?|\n/).length;
    const cause = `Line ${line} holds a null character, so the file is damaged or is not a spreadsheet.`;
    throw invalid('file', `${cause} Open it, save it as .xlsx or as CSV UTF-8, and try again.`);
  }
  return [{ name: '', lines: splitText(text, separatorOf(text), MAX_ROSTER_ROWS * 10), spellings }];
}

/** The reader fills in every cell up to the last one used, however few the workbook holds. */
function checkGrid(xml: string): void {
  let [rows, columns] = [1, 1];
  for (const [, letters = '', row] of xml.matchAll(/\sr\s*=\s*["']([A-Z]*)(\d+)["']/g)) {
    rows = Math.max(rows, Number(row));
    columns = Math.max(
      columns,
      [...letters].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0),
    );
  }
  if (rows * columns > MAX_GRID_CELLS) {
    throw tooLarge('The workbook uses cells far beyond the roster. Save the roster’s sheet as CSV and try again.');
  }
}

/** Counts what really comes out, a little at a time, since the sizes that a zip declares can be wrong. */
function checkUnpacking(bytes: Buffer): void {
  let unpacked = 0;
  const parts: Uint8Array[][] = [];
  const zip = new Unzip((entry) => {
    const chunks: Uint8Array[] = [];
    if (entry.name.endsWith('.xml')) parts.push(chunks);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      chunks.push(chunk);
      unpacked += chunk.length;
    };
    entry.start();
  });
  zip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += UNPACK_STEP_BYTES) {
    zip.push(bytes.subarray(start, start + UNPACK_STEP_BYTES), start + UNPACK_STEP_BYTES >= bytes.length);
    if (unpacked > MAX_UNPACKED_MB * 1024 * 1024) {
      throw tooLarge(`The workbook unpacks to more than ${MAX_UNPACKED_MB} MB. Save the roster’s sheet as CSV.`);
    }
  }
  for (const chunks of parts) checkGrid(Buffer.concat(chunks).toString());
}

async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  checkUnpacking(bytes);
  return (await readWorkbook(bytes)).map(({ sheet, data }) => ({
    name: sheet,
    lines: data.flatMap((values, index) => toLine(values, index + 1) ?? []),
  }));
}

export async function readSheets(bytes: Buffer, encoding?: RosterEncoding): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === 'd0cf11e0') {
    throw invalid('file', 'This is an old .xls workbook, or one with a password. Save it as .xlsx or CSV without one.');
  }
  try {
    return signature === '504b0304' ? await readXlsx(bytes) : readText(bytes, encoding);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw invalid('file', 'The file could not be read. Save it as .xlsx or as CSV UTF-8 and try again.');
  }
}
