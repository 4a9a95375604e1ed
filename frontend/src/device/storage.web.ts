const KEEP = 'keep-signed-in';
export const OWED_SIGN_OUT = 'owed-sign-out';
export const TAB_KEY = 'tab-key';

export function isKept(): boolean {
  return localStorage.getItem(KEEP) !== null;
}

export function setKept(keep: boolean): void {
  if (keep) localStorage.setItem(KEEP, 'yes');
  else localStorage.removeItem(KEEP);
}

// A browser may be shared, so nothing outlives the tab unless the user asked for that.
// A tab that has signed in without asking stays as it is, whatever is ticked in another.
const area = (): Storage => (isKept() && sessionStorage.getItem('me') === null ? localStorage : sessionStorage);

const userIn = (each: Storage): string | undefined => (JSON.parse(each.getItem('me') ?? '{}') as { id?: string }).id;

/** What someone else has kept since, from another tab, is not this tab's to wipe. */
function ownAreas(): Storage[] {
  const [own, kept] = [userIn(sessionStorage), userIn(localStorage)];
  return own && kept && own !== kept ? [sessionStorage] : [localStorage, sessionStorage];
}

export const storage = {
  getItem: (key: string): string | null => area().getItem(key),
  setItem: (key: string, value: string): void => area().setItem(key, value),
  removeItem: (key: string): void => area().removeItem(key),
  clear(except: string[] = []): void {
    const kept = [OWED_SIGN_OUT, TAB_KEY, ...except, ...(except.length > 0 ? [KEEP] : [])];
    for (const each of ownAreas()) {
      for (const key of Object.keys(each)) if (!kept.includes(key)) each.removeItem(key);
    }
  },
};
