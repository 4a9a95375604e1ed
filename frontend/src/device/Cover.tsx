import type { ReactElement, ReactNode } from 'react';
import { BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Lies over everything, open dialogs included. iOS refuses a second modal beside one that is showing. */
export function Cover({ children }: { children: ReactNode }): ReactElement {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return <Modal onRequestClose={() => BackHandler.exitApp()}>{children}</Modal>;
}
