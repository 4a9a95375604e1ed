import { COOKIE_MODE_HEADER } from '@academy/contract/auth';
import type { credentials as onPhone, StoredTokens } from './credentials';
import { isKept, setKept } from './storage.web';

// The refresh token is in an HttpOnly cookie, and the access token only ever in memory.
let inMemory: StoredTokens = {};

export const credentials: typeof onPhone = {
  keepingIsOptional: true,
  setKept,
  headers: () => ({ [COOKIE_MODE_HEADER]: isKept() ? 'keep' : 'session' }),
  read: () => inMemory,
  write: (tokens) => void (inMemory = tokens),
};
