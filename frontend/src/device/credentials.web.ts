import { COOKIE_MODE_HEADER, TAB_KEY_HEADER } from '@academy/contract/auth';
import type { credentials as onPhone, StoredTokens } from './credentials';
import { isKept, setKept, TAB_KEY } from './storage.web';

// The refresh token is in an HttpOnly cookie, and the access token only ever in memory.
let inMemory: StoredTokens = {};

function tabKey(): string {
  const key = sessionStorage.getItem(TAB_KEY) ?? crypto.getRandomValues(new Uint32Array(8)).join('-');
  sessionStorage.setItem(TAB_KEY, key);
  return key;
}

/** Longer than a request may take, so only a tab that the browser has frozen is passed over. */
const LONGEST_WAIT_MS = 20_000;

/**
 * A sign-in ends the cookie's old one before its reply brings the new cookie. Another tab that refreshed in between
 * would be refused, and would wipe itself.
 */
async function inTurn<Answer>(request: () => Promise<Answer>): Promise<Answer> {
  let answer: Promise<Answer> | undefined;
  // A page without HTTPS has no locks.
  await navigator.locks
    ?.request('refresh-cookie', { signal: AbortSignal.timeout?.(LONGEST_WAIT_MS) }, () => (answer = request()))
    .catch(() => undefined);
  return answer ?? request();
}

export const credentials: typeof onPhone = {
  keepingIsOptional: true,
  setKept,
  headers: () => ({ [COOKIE_MODE_HEADER]: isKept() ? 'keep' : 'session', [TAB_KEY_HEADER]: tabKey() }),
  inTurn,
  read: () => inMemory,
  write: (tokens) => void (inMemory = tokens),
};
