import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { useSession } from '@/session/store';
import { BrowserRoot } from './BrowserRoot';
import { loadRoutedApp } from './routedApp';

/** The routes that work without a sign-in, other than the sign-in itself. */
const PUBLIC_PATHS = ['/setup'];

if (useSession.getState().me || PUBLIC_PATHS.includes(location.pathname)) loadRoutedApp();
else history.replaceState(null, '', '/sign-in');

registerRootComponent(BrowserRoot);
