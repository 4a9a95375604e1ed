import { recordActs, type AuditedAct } from '../audit/record';
import type { Context } from '../platform/context';

export interface LinkChanges {
  added: string[];
  removed: string[];
}

export function linkChanges(before: string[], after: string[]): LinkChanges {
  return { added: after.filter((id) => !before.includes(id)), removed: before.filter((id) => !after.includes(id)) };
}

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
