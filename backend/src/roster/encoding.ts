import { isUtf8 } from 'node:buffer';
import { ROSTER_ENCODINGS, type RosterEncoding, type RosterSpelling } from '@academy/contract/roster';
import chardet from 'chardet';
import iconv from 'iconv-lite';

/**
 * chardet does not know Mac Roman, which Excel for Mac still saves. These are the bytes of its accented letters and
 * its apostrophe, in places where Windows seldom has them. The exception is the Windows apostrophe of O’Neill.
 */
const MAYBE_MAC =
  /[\x80-\x91\x93-\x9f\xaf\xbe\xbf][a-z]|[a-zA-Z][\x80-\x91\x93-\x9f\xbe\xbf\xd5]|[a-z]\x92|\x92[a-z]|(?<![a-zA-Z\xc0-\xff])[\xe7\xea\xee][a-z]/;
const EXAMPLE_WORDS = 3;

/** The first few words with a byte outside ASCII, starting with the doubtful ones. */
function exampleOf(raw: string): Buffer | null {
  const accented = [...new Set(raw.match(/[a-zA-Z\x80-\xff]{2,30}/g))].filter((word) => /[\x80-\xff]/.test(word));
  const doubtful = accented.filter((word) => MAYBE_MAC.test(word));
  const words = [...new Set([...doubtful, ...accented])].slice(0, EXAMPLE_WORDS);
  return doubtful.length > 0 ? Buffer.from(words.join(', '), 'latin1') : null;
}

/** With `spellings`, the text is only a guess until one of them is chosen. */
export function decodeRoster(
  bytes: Buffer,
  chosen: RosterEncoding = 'detected',
): { text: string; spellings: RosterSpelling[] } {
  // chardet takes a second over a large file, and most are UTF-8. UTF-16 can pass for that but for its nulls.
  const detected = (isUtf8(bytes) && !bytes.includes(0) ? null : chardet.detect(bytes)) ?? 'UTF-8';
  const read = (part: Buffer, encoding: RosterEncoding): string =>
    iconv.decode(part, (encoding === 'detected' ? detected : encoding) as iconv.Encoding);
  const example = detected.startsWith('UTF') ? null : exampleOf(bytes.toString('latin1'));
  if (!example) return { text: read(bytes, 'detected'), spellings: [] };

  const all = ROSTER_ENCODINGS.map((encoding) => ({ encoding, example: read(example, encoding) }));
  const spellings = all.filter((each) => each === all.find((first) => first.example === each.example));
  return { text: read(bytes, chosen), spellings };
}
