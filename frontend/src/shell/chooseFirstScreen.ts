import { useSession } from '@/session/store';
import { loadRoutedApp } from './routedApp';

/** The routes that work without a sign-in, other than the sign-in itself. */
const PUBLIC_PATHS = ['/setup'];

if (useSession.getState().me || PUBLIC_PATHS.includes(location.pathname)) loadRoutedApp();
else history.replaceState(null, '', '/sign-in');
