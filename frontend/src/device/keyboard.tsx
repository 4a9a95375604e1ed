import type { ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';
import { create } from 'zustand';

const isIos = Platform.OS === 'ios';

/** Always false in a browser, which makes room for its keyboard by itself. */
export const useIsKeyboardOpen = create<boolean>(() => false);

Keyboard.addListener(isIos ? 'keyboardWillShow' : 'keyboardDidShow', () => useIsKeyboardOpen.setState(true));
Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', () => useIsKeyboardOpen.setState(false));

/** Shrinks to stay above the keyboard. Its parent must start at the top of the screen. */
export function AboveKeyboard(props: ViewProps): ReactElement {
  const isOpen = useIsKeyboardOpen();
  // Edge to edge, Android reports a closed keyboard as tall as the two system bars, which would leave a gap.
  return <KeyboardAvoidingView behavior="padding" enabled={isIos || isOpen} {...props} />;
}
