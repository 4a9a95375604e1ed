/** Has the browser ask before the tab closes or reloads. Answers with the way to stop. */
export function warnBeforeUnload(): () => void {
  const warn = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}
