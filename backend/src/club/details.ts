import type { ClubChange } from '@academy/contract/directory';
import type { ClubProfile } from '@academy/contract/people';
import { activeUserIds } from '../access/recipients';
import { recordAct } from '../audit/record';
import { queuePush } from '../outbox/pushes';
import type { Context } from '../platform/context';
import { invalid } from '../platform/refusals';
import { readClub } from './profile';

export function timeZoneNames(): string[] {
  return [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])];
}

export function knownZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    throw invalid('timeZone', 'Time zone must be a known zone, such as Europe/London.');
  }
}

export async function changeClub(tx: Context, actorId: string, change: ClubChange): Promise<ClubProfile> {
  const before = await readClub(tx);
  const name = change.name ?? before.name;
  const timeZone = change.timeZone === undefined ? before.zone.name : knownZone(change.timeZone);
  if (name === before.name && timeZone === before.zone.name) return before;
  await tx.db.updateTable('club').set({ name, timeZone }).execute();
  // Seasons begin in club time. Each story is worked out again when it is next read.
  if (timeZone !== before.zone.name) await tx.db.deleteFrom('playerStories').execute();
  await recordAct(tx, { action: 'club.edited', actorId, detail: { renamed: name !== before.name, timeZone } });
  await queuePush(tx, await activeUserIds(tx), { topic: 'people' });
  return readClub(tx);
}
