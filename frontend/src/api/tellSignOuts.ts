import { MINUTE_MS } from '@academy/contract/time';
import { owedSignOuts } from '@/device/owedSignOuts';
import { useReachability } from './reachability';
import { postSignedOut } from './transport';

let telling: Promise<void> | null = null;

async function tellAll(): Promise<void> {
  for (const token of owedSignOuts.read()) {
    await postSignedOut('/auth/logout', { refreshToken: token || undefined });
    owedSignOuts.write(owedSignOuts.read().filter((other) => other !== token));
  }
}

/** A sign-in waits for this. Told any later, a browser's sign-out would go with the new cookie and end that one. */
export function tellSignOuts(): Promise<void> {
  telling ??= tellAll().finally(() => (telling = null));
  return telling;
}

export function keepTellingSignOuts(): () => void {
  const tell = (): void => void tellSignOuts().catch(() => undefined);
  // The server can come back with no change of network.
  const timer = setInterval(tell, MINUTE_MS);
  const stopWatching = useReachability.subscribe((now, before) => now.connected && !before.connected && tell());
  tell();
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}
