import { isUtf8 } from 'node:buffer';
import { ROSTER_ENCODINGS, type RosterEncoding, type RosterSpelling } from '@academy/contract/roster';
import chardet from 'chardet';
import { uniqBy } from 'es-toolkit';
import iconv from 'iconv-lite';

const EXAMPLE_WORDS = 3;

/** The first few words with a byte outside ASCII. */
function accentedWords(bytes: Buffer): Buffer {
  const words = [...new Set(bytes.toString('latin1').match(/[a-zA-Z\x80-\xff]{2,30}/g))];
  const accented = words.filter((word) => /[\x80-\xff]/.test(word));
  return Buffer.from(accented.slice(0, EXAMPLE_WORDS).join(', '), 'latin1');
}

/** Outside Unicode the bytes do not settle the accents, so `spellings` lets the admin choose another reading. */
export function decodeRoster(
  bytes: Buffer,
  chosen: RosterEncoding = 'detected',
): { text: string; spellings: RosterSpelling[] } {
  // chardet takes UTF-8 for Latin-1 when it is mostly English. UTF-16 can pass for UTF-8 but for its nulls.
  const detected = (isUtf8(bytes) && !bytes.includes(0) ? null : chardet.detect(bytes)) ?? 'UTF-8';
  const read = (part: Buffer, encoding: RosterEncoding): string =>
    iconv.decode(part, (encoding === 'detected' ? detected : encoding) as iconv.Encoding);
  if (detected.startsWith('UTF')) return { text: read(bytes, 'detected'), spellings: [] };

  const words = accentedWords(bytes);
  const readings = ROSTER_ENCODINGS.map((encoding) => ({ encoding, example: read(words, encoding) }));
  const spellings = uniqBy(readings, ({ example }) => example);
  return { text: read(bytes, chosen), spellings: spellings.length > 1 ? spellings : [] };
}
