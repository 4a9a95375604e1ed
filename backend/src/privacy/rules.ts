import type { ClubRules, RulesChange } from '@academy/contract/privacy';
import { activeUserIds } from '../access/recipients';
import { recordAct } from '../audit/record';
import { queuePush } from '../outbox/pushes';
import { stamp, type Context } from '../platform/context';
import { conflict } from '../platform/refusals';

export async function readRules(ctx: Context, userId: string): Promise<ClubRules> {
  const { db } = ctx;
  const club = await db.selectFrom('club').select('welfareContact').executeTakeFirstOrThrow();
  const current = await db
    .selectFrom('clubRules')
    .selectAll()
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  const acceptance = await db
    .selectFrom('ruleAcceptances')
    .select('acceptedAt')
    .where((eb) => eb.and({ userId, version: current.version }))
    .executeTakeFirst();
  return { ...club, ...current, acceptedAt: acceptance?.acceptedAt ?? null };
}

export async function changeRules(
  tx: Context,
  actorId: string,
  { rules, welfareContact }: RulesChange,
): Promise<ClubRules> {
  const before = await readRules(tx, actorId);
  const reworded = rules !== before.rules;
  if (!reworded && welfareContact === before.welfareContact) return before;
  const version = before.version + (reworded ? 1 : 0);
  if (reworded) await tx.db.insertInto('clubRules').values({ version, rules }).execute();
  await tx.db.updateTable('club').set({ welfareContact }).execute();
  await recordAct(tx, { action: 'rules.edited', actorId, detail: { version } });
  await queuePush(tx, await activeUserIds(tx), { topic: 'people' });
  return readRules(tx, actorId);
}

/** `version` is the one that was on screen, so nobody accepts words they were not shown. */
export async function acceptRules(tx: Context, userId: string, version: number): Promise<ClubRules> {
  const current = await readRules(tx, userId);
  if (version !== current.version) {
    throw conflict('rules_changed', 'The club’s rules have just changed. Read and accept them in Settings.');
  }
  if (current.acceptedAt) return current;
  const acceptedAt = stamp(tx);
  await tx.db.insertInto('ruleAcceptances').values({ userId, version, acceptedAt }).execute();
  await recordAct(tx, { action: 'rules.accepted', actorId: userId, detail: { version } });
  return { ...current, acceptedAt };
}
