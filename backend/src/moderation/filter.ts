import { WARNING_PHRASES } from './warningPhrases';
import { hasSwearing } from './swearing';

/** One spelling for what reads the same: no accents, wide letters, curly apostrophes or invisible characters. */
function plainForm(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[‘’`]/g, "'");
}

/** Whether a message holds swearing, a slur, a threat or a plain sign of grooming. Members' names never count. */
export function breaksMessagingRules(text: string, memberNames: string[]): boolean {
  const message = plainForm(text);
  const wording = message.toLowerCase().replaceAll("'", '').replace(/\s+/g, ' ');
  return WARNING_PHRASES.some((phrase) => phrase.test(wording)) || hasSwearing(message, memberNames.map(plainForm));
}
