import { router } from 'expo-router';

/** A page that was opened by a link has nothing behind it. */
export function goBackOr(path: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(path);
}

export const goBack = (): void => goBackOr('/');
