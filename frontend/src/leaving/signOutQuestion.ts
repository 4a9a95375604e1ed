import { signOut } from '@/api/tokens';
import { askFirst } from '@/components/askFirst';
import { countKeptDrafts } from '@/feedback/keptDrafts';
import { useUnsent } from '@/messages/unsent';
import { leavingText } from './text';

/** Every way of signing out says this first: what only this device holds, and then the `effect`. */
export function signOutWarning(effect: string = leavingText('effect')): string {
  const held = { drafts: countKeptDrafts(), unsent: useUnsent.getState().all.length };
  const losses = (['drafts', 'unsent'] as const).filter((kind) => held[kind] > 0);
  return [...losses.map((kind) => leavingText(kind, { count: held[kind] })), effect].join('\n\n');
}

export async function askToSignOut(): Promise<void> {
  const question = { title: leavingText('question'), message: signOutWarning(), confirmLabel: leavingText('signOut') };
  if (await askFirst(question)) await signOut();
}
