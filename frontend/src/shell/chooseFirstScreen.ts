import { CLUB_PATH, useFirstRun } from '@/session/firstRun';
import { useSession } from '@/session/store';
import { loadRoutedApp } from './loadRoutedApp';

/** The routes that work without a sign-in, other than the sign-in itself. */
const PUBLIC_PATHS = ['/setup'];

/** The history entry keeps the link, since a phone may reload the tab while its owner fetches the code. */
function signInFirst(): void {
  const kept = (history.state as { leadsTo?: string } | null)?.leadsTo;
  const leadsTo = CLUB_PATH.test(location.pathname) ? location.pathname + location.search : (kept ?? '/');
  useFirstRun.setState({ leadsTo });
  history.replaceState({ leadsTo }, '', '/sign-in');
}

if (useSession.getState().me || PUBLIC_PATHS.includes(location.pathname)) loadRoutedApp();
else signInFirst();
