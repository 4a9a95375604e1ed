import { Platform } from 'react-native';

const submitters = new WeakMap<object, () => void>();

export function setSubmitter(control: object, submit: () => void): void {
  submitters.set(control, submit);
}

/** What Enter does in one of a form's fields. A browser submits, and a phone's return key only closes its keyboard. */
export function submitOnEnter(control: object): (() => void) | undefined {
  return Platform.OS === 'web' ? () => submitters.get(control)?.() : undefined;
}
