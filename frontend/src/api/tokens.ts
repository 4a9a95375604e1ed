import type { SignedIn } from '@academy/contract/auth';
import { CanceledError, isAxiosError } from 'axios';
import { credentials } from '@/device/credentials';
import { owedSignOuts } from '@/device/owedSignOuts';
import { endRefusedSession, endSession, onSignOut, updateMe, useSession } from '@/session/store';
import { refusalOf } from './failures';
import { tellSignOuts } from './tellSignOuts';
import { postSignedOut } from './transport';

let renewal: Promise<string> | null = null;
let signOuts = 0;
/** The access tokens that this sign-in has lent to requests. */
const lent = new Set<string>();

onSignOut(() => {
  signOuts += 1;
  renewal = null;
  lent.clear();
});

async function refresh(): Promise<string> {
  const startedAt = signOuts;
  const userId = useSession.getState().me?.id;
  if (!userId) throw new CanceledError();
  try {
    const { user, ...tokens } = await postSignedOut<SignedIn>('/auth/refresh', {
      refreshToken: credentials.read().refreshToken,
    });
    // Another tab may have signed someone else in under the shared cookie.
    if (startedAt === signOuts && user.id !== userId) endSession();
    if (startedAt !== signOuts) throw new CanceledError();
    credentials.write(tokens);
    updateMe(user);
    return tokens.accessToken;
  } catch (error) {
    // Only the server's refusal ends a sign-in: never a timeout, a dead network or a proxy's own page.
    const status = isAxiosError(error) && refusalOf(error) ? error.response?.status : undefined;
    if (startedAt === signOuts && (status === 401 || status === 403)) endRefusedSession();
    throw error;
  }
}

/** Any number of requests that were refused with the same token share one refresh. */
export async function renewAccessToken(refused?: string): Promise<string> {
  // A request from before a sign-out must not be sent again as whoever has signed in since.
  if (refused && !lent.has(refused)) throw new CanceledError();
  let token = credentials.read().accessToken;
  if (!token || token === refused) token = await (renewal ??= refresh().finally(() => (renewal = null)));
  lent.add(token);
  return token;
}

export function accessToken(): Promise<string> {
  return renewAccessToken();
}

/** Wipes the device at once, offline too, and tells the server as soon as it can be reached. */
export async function signOut(): Promise<void> {
  owedSignOuts.write([...owedSignOuts.read(), credentials.read().refreshToken ?? '']);
  endSession();
  await tellSignOuts().catch(() => undefined);
}
