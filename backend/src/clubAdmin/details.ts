import type { ClubChange } from '@academy/contract/directory';
import type { ClubProfile } from '@academy/contract/people';
import { activeUserIds } from '../access/recipients';
import { recordAct } from '../audit/record';
import { readClub } from '../club/profile';
import { knownZone } from '../club/zones';
import { queuePush } from '../outbox/pushes';
import type { Context } from '../platform/context';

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
