// react-native-web gives Space only to buttons, and a link with no address not even Enter.
const PRESSED_BY: Record<string, string> = {
  ' ': '[role=checkbox], [role=radio], [role=switch], [role=tab], [role=link]',
  Enter: '[role=link]',
};
const STEPS: Record<string, number> = { ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1 };

/** An arrow moves without choosing, since a choice may be saved at once. */
function neighbourOf(control: HTMLElement, step: number): HTMLElement | undefined {
  const group = control.closest('[role=radiogroup], [role=tablist]');
  const members = [...(group?.querySelectorAll<HTMLElement>('[role=radio], [role=tab]') ?? [])];
  return members.at((members.indexOf(control) + step) % members.length);
}

function onKeyDown(event: KeyboardEvent): void {
  if (event.altKey || event.ctrlKey || event.metaKey) return;
  const control = event.target as HTMLElement;
  const pressed = PRESSED_BY[event.key];
  const step = STEPS[event.key];
  if (pressed && control.matches(pressed)) {
    event.preventDefault();
    if (!event.repeat) control.click();
  } else if (step && control.matches('[role=radio], [role=tab]')) {
    event.preventDefault();
    neighbourOf(control, step)?.focus();
  }
}

document.addEventListener('keydown', onKeyDown, { capture: true });
