import type { Me } from '@academy/contract/people';
import type { PreferencesChange } from '@academy/contract/preferences';
import { api } from '@/api/client';
import { useAction } from '@/components/useAction';
import { updateMe } from '@/session/store';
import { useMe } from '@/session/useMe';

/** A change shows at once, and goes back with a toast if the server does not take it. */
export function usePreferences(): [Me, (change: PreferencesChange) => void] {
  const me = useMe();
  const { mutate, isPending, variables } = useAction(['people'], async (change: PreferencesChange) =>
    updateMe(await api.patch<Me>('/users/me', change)),
  );
  const pending = isPending ? variables : undefined;
  return [{ ...me, ...pending, notifyPrefs: { ...me.notifyPrefs, ...pending?.notifyPrefs } }, mutate];
}
