import type { CodeSent, SignedIn } from '@academy/contract/auth';
import type { TwoStepChallenge } from '@academy/contract/security';
import { refusalOf } from '@/api/failures';
import { tellSignOuts } from '@/api/tellSignOuts';
import { postSignedOut } from '@/api/transport';
import { credentials } from '@/device/credentials';
import { storage } from '@/device/storage';
import { beginSession, DRAFTS_KEY } from '@/session/store';

export function requestCode(email: string): Promise<CodeSent> {
  return postSignedOut('/auth/request-code', { email });
}

/** Answers with a ticket when a second step is still to come. */
export async function signInAt(url: string, answer: object, keep: boolean): Promise<string | undefined> {
  await tellSignOuts();
  credentials.setKept(keep);
  const outcome = await postSignedOut<SignedIn | TwoStepChallenge>(url, answer).catch((error: unknown) => {
    // Drafts kept from an expired sign-in.
    if (refusalOf(error)?.code === 'suspended') storage.removeItem(DRAFTS_KEY);
    throw error;
  });
  if ('ticket' in outcome) return outcome.ticket;
  beginSession(outcome);
  return undefined;
}
