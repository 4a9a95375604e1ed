import type { SignedIn } from '@academy/contract/auth';
import type { Me } from '@academy/contract/people';
import { create } from 'zustand';
import { identifyInCrashes } from '@/device/crashReports';
import { credentials } from '@/device/credentials';
import { storage } from '@/device/storage';

/** The stored account is the mark of a sign-in. Tokens that outlive an uninstall in the keychain are never used. */
export const useSession = create<{ me: Me | null }>(() => ({
  me: JSON.parse(storage.getItem('me') ?? 'null') as Me | null,
}));

const cleanUps = new Set<() => unknown>();

/** Registers what a feature must wipe beyond `storage` and the query cache. */
export function onSignOut(cleanUp: () => unknown): void {
  cleanUps.add(cleanUp);
}

/** Takes a newer copy of the signed-in user's account. A late reply for someone else is dropped. */
export function updateMe(me: Me): void {
  const current = useSession.getState().me;
  if (current?.id !== me.id || JSON.stringify(current) === JSON.stringify(me)) return;
  storage.setItem('me', JSON.stringify(me));
  useSession.setState({ me });
}

export function beginSession({ user, accessToken, refreshToken }: SignedIn): void {
  credentials.write({ accessToken, refreshToken });
  storage.setItem('me', JSON.stringify(user));
  identifyInCrashes(user.id);
  useSession.setState({ me: user });
}

export function endSession(): void {
  useSession.setState({ me: null });
  credentials.write({});
  for (const cleanUp of cleanUps) cleanUp();
  storage.clear();
  identifyInCrashes('');
}
