import { useEffect, useState } from 'react';
import type { View } from 'react-native';

export function nameWindow(title: string): void {
  document.title = title;
}

const lastFocused = new WeakMap<HTMLElement, HTMLElement>();

export function enterPage(view: View | null): (() => void) | undefined {
  const page = view as HTMLElement | null;
  if (!page) return undefined;
  const remember = ({ target }: Event): void => void lastFocused.set(page, target as HTMLElement);
  page.inert = false;
  if (!page.contains(document.activeElement)) {
    const last = lastFocused.get(page);
    // Going back to a text box would raise a touch screen's keyboard.
    const resumes = last?.isConnected && !last.matches('input, textarea');
    (resumes ? last : page.querySelector('h1'))?.focus({ preventScroll: true });
  }
  page.addEventListener('focusin', remember);
  return () => {
    page.removeEventListener('focusin', remember);
    // Tabs stay drawn behind the current one, where the Tab key would still find their controls.
    page.inert = true;
  };
}

export function useFocusReturn(): void {
  // The modal looks only once it is drawn, by when an `autoFocus` field has the focus.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => queueMicrotask(() => opener?.focus({ preventScroll: true })), [opener]);
}
