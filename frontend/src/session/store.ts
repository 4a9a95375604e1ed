import type { SignedIn } from '@academy/contract/auth';
import type { Me } from '@academy/contract/people';
import { DAY_MS } from '@academy/contract/time';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { identifyInCrashes } from '@/device/crashReports';
import { credentials } from '@/device/credentials';
import { storage } from '@/device/storage';

/** The stored account is the mark of a sign-in. Tokens that outlive an uninstall in the keychain are never used. */
export const useSession = create<{ me: Me | null }>(() => ({
  me: JSON.parse(storage.getItem('me') ?? 'null') as Me | null,
}));

export const DRAFTS_KEY = 'feedback-drafts';
export const LAST_CONTACT_KEY = 'last-contact';
export const LOCK_KEY = 'app-lock';
const OWNER_KEY = 'owner';
export const SIGNED_IN_KEY = 'signed-in-at';
/** A staff sign-in lasts 30 days. The margin is for a slow reply and a clock that has been corrected. */
const EXPIRES_FROM_MS = 29.99 * DAY_MS;

/** What a phone keeps for the same user when their sign-in merely expires. */
const KEPT_FOR_OWNER = [DRAFTS_KEY, LOCK_KEY];

const cleanUps = new Set<() => unknown>();
const wipes = new Set<() => unknown>();

/** Like `onSignOut`, for club data, which also goes after a long time without contact. */
export function onWipe(wipe: () => unknown): void {
  wipes.add(wipe);
  cleanUps.add(wipe);
}

export function wipeClubData(): void {
  for (const wipe of wipes) wipe();
  storage.clear(['me', 'first-run', LOCK_KEY, OWNER_KEY, SIGNED_IN_KEY]);
}

export function noteContact(): void {
  if (useSession.getState().me) storage.setItem(LAST_CONTACT_KEY, String(Date.now()));
}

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
  if (storage.getItem(OWNER_KEY) !== user.id) for (const key of KEPT_FOR_OWNER) storage.removeItem(key);
  storage.setItem(OWNER_KEY, user.id);
  for (const key of [SIGNED_IN_KEY, LAST_CONTACT_KEY]) storage.setItem(key, String(Date.now()));
  credentials.write({ accessToken, refreshToken });
  storage.setItem('me', JSON.stringify(user));
  identifyInCrashes(user.id);
  useSession.setState({ me: user });
}

export function endSession(keptKeys: string[] = []): void {
  useSession.setState({ me: null });
  credentials.write({});
  for (const cleanUp of cleanUps) cleanUp();
  storage.clear(keptKeys);
  identifyInCrashes('');
}

/** The server refuses all ended sign-ins alike, so its age tells one that expired from one that was ended. */
export function endRefusedSession(): void {
  const expired = Date.now() - Number(storage.getItem(SIGNED_IN_KEY) ?? Date.now()) >= EXPIRES_FROM_MS;
  // A browser has nowhere encrypted to keep drafts.
  endSession(expired && Platform.OS !== 'web' ? [...KEPT_FOR_OWNER, OWNER_KEY, LAST_CONTACT_KEY] : []);
}
