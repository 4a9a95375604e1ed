import { recordAct, type AuditedAct } from '../audit/record';
import type { Context } from '../platform/context';

export interface LinkChanges {
  added: string[];
  removed: string[];
}

export function linkChanges(before: string[], after: string[]): LinkChanges {
  return { added: after.filter((id) => !before.includes(id)), removed: before.filter((id) => !after.includes(id)) };
}

/** One audit record for each adult who was linked or unlinked. */
export async function recordLinks(
  tx: Context,
  noun: 'guardian' | 'coach',
  act: Pick<AuditedAct, 'actorId' | 'target'>,
  { added, removed }: LinkChanges,
): Promise<void> {
  for (const userId of added) await recordAct(tx, { ...act, action: `${noun}.linked`, detail: { userId } });
  for (const userId of removed) await recordAct(tx, { ...act, action: `${noun}.unlinked`, detail: { userId } });
}
