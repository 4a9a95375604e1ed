import type { CodeSent, SignedIn } from '@academy/contract/auth';
import type { TwoStepChallenge } from '@academy/contract/security';
import { useEffect, useState } from 'react';
import { refusalOf } from '@/api/failures';
import { tellSignOuts } from '@/api/tellSignOuts';
import { postSignedOut, send } from '@/api/transport';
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

interface Outcome<Data> {
  data?: Data;
  error?: unknown;
}

/** A read from before the sign-in, where there is no query cache. */
export function usePublicRecord<Data>(url: string): Outcome<Data> & { retry(): void } {
  const [outcome, setOutcome] = useState<Outcome<Data> | null>(null);
  const pending = outcome === null;
  useEffect(() => {
    if (!pending) return;
    send<Data>({ url }).then(
      (data) => setOutcome({ data }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [url, pending]);
  return { ...outcome, retry: () => setOutcome(null) };
}
