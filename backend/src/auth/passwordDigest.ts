import { hash } from 'node:crypto';

/** Letter case, spaces and punctuation add little to a password that is otherwise well known. */
export function squeeze(text: string): string {
  return text.toLowerCase().replace(/[\s\p{P}]/gu, '') || text;
}

/** The bundled list holds digests, because leaked passwords include people's names and emails. */
export function passwordDigest(password: string): string {
  return hash('sha256', squeeze(password), 'base64url').slice(0, 8);
}
