import { FIRST_STEPS, type FirstStep, type FirstSteps } from '@academy/contract/firstSteps';
import { hasTwoStep } from '../auth/twoStepProofs';
import type { Context } from '../platform/context';
import { awaitingInvitation } from '../roster/invitations';

async function exists(query: { limit(count: number): { execute(): Promise<unknown[]> } }): Promise<boolean> {
  return (await query.limit(1).execute()).length > 0;
}

export async function readFirstSteps(ctx: Context, adminId: string): Promise<FirstSteps> {
  const { db } = ctx;
  const parents = db.selectFrom('users').select('id').where('role', '=', 'parent');
  if (await exists(parents.where('status', '=', 'active'))) return { remaining: [] };

  const squads = db.selectFrom('squads').select('id');
  const uncoached = squads.where('id', 'not in', db.selectFrom('squadCoaches').select('squadId'));
  const done: Record<FirstStep, boolean> = {
    rules: !!(await db.selectFrom('club').select('welfareContact').executeTakeFirstOrThrow()).welfareContact,
    twoStep: await hasTwoStep(ctx, adminId),
    children: await exists(db.selectFrom('children').select('id')),
    coaches: (await exists(squads)) && !(await exists(uncoached)),
    invitations: (await exists(parents)) && (await awaitingInvitation(ctx)).length === 0,
  };
  return { remaining: FIRST_STEPS.filter((step) => !done[step]) };
}
