import type { SignedIn } from '@academy/contract/auth';
import { useEffect, useState } from 'react';
import { postSignedOut, send } from '@/api/transport';
import { credentials } from '@/device/credentials';
import { beginSession } from '@/session/store';

export function requestCode(email: string): Promise<unknown> {
  return postSignedOut('/auth/request-code', { email });
}

export async function signInAt(url: string, answer: object, keep: boolean): Promise<void> {
  credentials.setKept(keep);
  beginSession(await postSignedOut<SignedIn>(url, answer));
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
