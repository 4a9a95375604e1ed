import type { TwoStepPolicy } from '@academy/contract/security';
import { needsTwoStep } from '../access/twoStep';
import { recordAct } from '../audit/record';
import { among } from '../db/queries';
import { idsOf } from '../db/rows';
import { bit } from '../db/tables/bit';
import type { Context } from '../platform/context';

export async function readTwoStepPolicy(ctx: Context): Promise<TwoStepPolicy> {
  const club = await ctx.db.selectFrom('club').select('coachesNeedTwoStep').executeTakeFirstOrThrow();
  return { requiredOfCoaches: club.coachesNeedTwoStep === 1 };
}

/** Call it after a change that may leave staff owing two-step sign-in, as an open socket goes on hearing news. */
export async function disconnectThoseOwing(tx: Context): Promise<void> {
  const club = await tx.db.selectFrom('club').select('coachesNeedTwoStep').executeTakeFirstOrThrow();
  const roles = (['admin', 'coach'] as const).filter((role) => needsTwoStep(tx.config, role, club));
  const owing = await tx.db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .select('signIns.id')
    .where(among('role', roles))
    .where('users.id', 'not in', tx.db.selectFrom('authenticators').select('userId').where('offeredTo', 'is', null))
    .execute();
  tx.afterCommit(() => tx.live.closeSignIns(idsOf(owing)));
}

export async function setTwoStepPolicy(tx: Context, actorId: string, policy: TwoStepPolicy): Promise<TwoStepPolicy> {
  await tx.db
    .updateTable('club')
    .set({ coachesNeedTwoStep: bit(policy.requiredOfCoaches) })
    .execute();
  await disconnectThoseOwing(tx);
  await recordAct(tx, { action: 'two_step.policy_changed', actorId, detail: policy });
  return policy;
}
