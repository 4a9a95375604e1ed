import type { LinkChanges } from '@academy/contract/links';
import { recordActs, type AuditedAct } from '../audit/record';
import type { Context } from '../platform/context';

type LinkAct = Pick<AuditedAct, 'actorId' | 'target'>;

/** One audit record for each adult who was linked or unlinked. */
export function linkActs(noun: 'guardian' | 'coach', act: LinkAct, { added, removed }: LinkChanges): AuditedAct[] {
  return [
    ...added.map((userId): AuditedAct => ({ ...act, action: `${noun}.linked`, detail: { userId } })),
    ...removed.map((userId): AuditedAct => ({ ...act, action: `${noun}.unlinked`, detail: { userId } })),
  ];
}

export function recordLinks(tx: Context, noun: 'guardian' | 'coach', act: LinkAct, links: LinkChanges): Promise<void> {
  return recordActs(tx, linkActs(noun, act, links));
}
