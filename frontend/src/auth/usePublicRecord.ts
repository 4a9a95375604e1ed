import { useEffect, useState } from 'react';
import { send } from '@/api/transport';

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
