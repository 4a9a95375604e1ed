import { Platform } from 'react-native';

export { ClubLayout as default } from '@/shell/ClubLayout';

// On a phone the tabs lie under a screen that a link opened. A browser has its own Back, and is spared loading them.
export const unstable_settings = Platform.OS === 'web' ? {} : { anchor: '(tabs)' };
