import { useEffect, type ReactNode } from 'react';

export function AppRoot({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    // Lets the app open with no network. Browsers offer it on https and loopback only.
    navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
  }, []);
  return children;
}
