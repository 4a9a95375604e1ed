import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
// After Expo has installed its script loader, and before the rest, so that the routed app is on its way meanwhile.
import './chooseFirstScreen';
import '@/device/keys.web';
import { BrowserRoot } from './BrowserRoot';

registerRootComponent(BrowserRoot);
