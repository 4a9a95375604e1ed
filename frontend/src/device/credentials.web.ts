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

export const credentials: typeof onPhone = {
  keepingIsOptional: true,
  setKept,
  headers: () => ({ [COOKIE_MODE_HEADER]: isKept() ? 'keep' : 'session', [TAB_KEY_HEADER]: tabKey() }),
  read: () => inMemory,
  write: (tokens) => void (inMemory = tokens),
};
