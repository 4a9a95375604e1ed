import type { Me } from '@academy/contract/people';
import { createContext, use } from 'react';

export const MeContext = createContext<Me | null>(null);

/** The signed-in user, for any screen under the club's layout. */
export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('useMe needs a signed-in screen');
  return me;
}
