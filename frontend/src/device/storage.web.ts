const KEEP = 'keep-signed-in';

export function isKept(): boolean {
  return localStorage.getItem(KEEP) !== null;
}

export function setKept(keep: boolean): void {
  if (keep) localStorage.setItem(KEEP, 'yes');
  else localStorage.removeItem(KEEP);
}

// A browser may be shared, so nothing outlives the tab unless the user asked for that.
const area = (): Storage => (isKept() ? localStorage : sessionStorage);

export const storage = {
  getItem: (key: string): string | null => area().getItem(key),
  setItem: (key: string, value: string): void => area().setItem(key, value),
  removeItem: (key: string): void => area().removeItem(key),
  clear(): void {
    localStorage.clear();
    sessionStorage.clear();
  },
};
