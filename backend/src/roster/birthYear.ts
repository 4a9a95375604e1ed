import type { RosterChoices } from '@academy/contract/roster';
import { DAY_MS } from '@academy/contract/time';

const EARLIEST = 1990;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const TIME_OF_DAY = /[T ]\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s*([ap]m)?\s*(Z|UTC|GMT|BST)?([+-]\d\d:?\d\d)?/i;
const SHORT_DATE = /^(\d{1,2})[-/. ]+(?:\d{1,2}|\p{L}{3,9})[-/. ]+(\d{1,2})$/u;

function candidates(date: string, shortYear: RosterChoices['shortYear']): number[] {
  if (/^\d[, .]?\d{3}([.,]0+)?$/.test(date)) return [Number(date.replace(/\D/g, '').slice(0, 4))];
  if (/^\d{5}([.,]\d+)?$/.test(date)) return [new Date(SPREADSHEET_EPOCH + parseInt(date) * DAY_MS).getUTCFullYear()];
  if (/^\d{8}$/.test(date)) return [Number(date.slice(0, 4)), Number(date.slice(4))];
  const numbers = date.match(/\d+/g) ?? [];
  const years = numbers.filter((part) => part.length === 4);
  // Without a month and a day, "2016/17" is a season.
  const isSeason = numbers.length === 2 && /^\d{4}\W+\d+$/.test(date) && Number(numbers[1]) > 12;
  const fitsDate = numbers.length <= 3 && numbers.every((part) => part.length === 4 || Number(part) <= 31);
  if (years.length > 0) return years.length === 1 && fitsDate && !isSeason ? years.map(Number) : [];
  const [, first, last] = SHORT_DATE.exec(date) ?? [];
  const places = shortYear ? [{ first, last }[shortYear]] : [first, last];
  return places.flatMap((part) => (part?.length === 2 ? 2000 + Number(part) : []));
}

/** Every year that the cell could mean. Only the year is kept, so the order of day and month does not matter. */
export function possibleBirthYears(cell: string, thisYear: number, shortYear: RosterChoices['shortYear']): number[] {
  const years = candidates(cell.replace(TIME_OF_DAY, '').replace(/^'/, '').trim(), shortYear);
  return [...new Set(years)].filter((year) => year >= EARLIEST && year <= thisYear);
}
