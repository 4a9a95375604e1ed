import type { owedSignOuts as onPhone } from './owedSignOuts';
import { OWED_SIGN_OUT } from './storage.web';

// The token is in the cookie, so only a mark is kept, where every tab sees it.
export const owedSignOuts: typeof onPhone = {
  read: () => (localStorage.getItem(OWED_SIGN_OUT) ? [''] : []),
  write: (tokens) =>
    tokens.length > 0 ? localStorage.setItem(OWED_SIGN_OUT, 'yes') : localStorage.removeItem(OWED_SIGN_OUT),
};
