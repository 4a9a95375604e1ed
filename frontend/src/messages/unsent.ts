import type { Message, NewMessage } from '@academy/contract/messages';
import { create } from 'zustand';
import { storage } from '@/device/storage';
import { onWipe } from '@/session/store';

export interface Outgoing extends NewMessage {
  /** The child that its conversation is about. It is missing from a message that the first release kept. */
  childId?: string | null;
}

/** A failed message can be tried again as it is. A refused one cannot, and says why. */
export interface Unsent extends Outgoing {
  state: 'sending' | 'failed' | 'refused';
  reason?: string;
}

const KEY = 'unsent-messages';

const readStored = (): Unsent[] => JSON.parse(storage.getItem(KEY) ?? '[]') as Unsent[];

function readKept(): Unsent[] {
  return readStored().map((each) => (each.state === 'sending' ? { ...each, state: 'failed' } : each));
}

export const useUnsent = create(() => ({ all: readKept() }));

function change(revise: (all: Unsent[]) => Unsent[]): void {
  const before = useUnsent.getState().all;
  const all = revise(before);
  // A reply can come after sign-out, when nothing may be written.
  if (before.length + all.length === 0) return;
  // Another tab may have stored messages of its own.
  storage.setItem(KEY, JSON.stringify(revise(readStored())));
  useUnsent.setState({ all });
}

export function keepUnsent(message: Outgoing): void {
  change((all) => [...all.filter((each) => each.clientId !== message.clientId), { ...message, state: 'sending' }]);
}

export function markUnsent(clientId: string, state: Unsent['state'], reason?: string): void {
  change((all) => all.map((each) => (each.clientId === clientId ? { ...each, state, reason } : each)));
}

export function forgetUnsent(messages: Pick<Message, 'clientId'>[]): void {
  change((all) => all.filter((each) => !messages.some(({ clientId }) => clientId === each.clientId)));
}

export function dropUnsentAbout(childIds: string[]): void {
  change((all) => all.filter(({ childId }) => childId === null || (childId && !childIds.includes(childId))));
}

onWipe(() => useUnsent.setState({ all: [] }));
