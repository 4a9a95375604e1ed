import type { View } from 'react-native';

// A phone's navigator and modals move the screen reader by themselves, and it has no window to name.

export function nameWindow(_title: string): void {}

/** Puts the focus in a page as it comes on show. Answers with what to do as it goes behind another. */
export function enterPage(_page: View | null): (() => void) | undefined {
  return undefined;
}

/** For a dialog: once it closes, the focus is back on whatever opened it. */
export function useFocusReturn(): void {}
