import { childName } from '@academy/contract/people';
import type { FamilyData } from '@academy/contract/privacy';
import type { Selectable } from 'kysely';
import { among } from '../db/queries';
import { idsOf } from '../db/rows';
import type { Tables } from '../db/tables';
import type { Context } from '../platform/context';
import { found } from '../platform/refusals';
import { readRules } from './rules';

/** One adult and the children linked to them, archived ones included. */
export interface Family {
  adult: Selectable<Tables['users']>;
  children: (Selectable<Tables['children']> & { hasOtherGuardian: boolean })[];
}

export async function readFamily(ctx: Context, userId: string): Promise<Family> {
  const { db } = ctx;
  const adult = found(await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst(), 'person');
  const children = await db
    .selectFrom('children')
    .innerJoin('guardianships', 'guardianships.childId', 'children.id')
    .selectAll('children')
    .where('userId', '=', userId)
    .orderBy('children.id')
    .execute();
  const otherLinks = await db
    .selectFrom('guardianships')
    .select('childId')
    .where(among('childId', idsOf(children)))
    .where('userId', '<>', userId)
    .execute();
  const sharedIds = new Set(otherLinks.map((link) => link.childId));
  return { adult, children: children.map((child) => ({ ...child, hasOtherGuardian: sharedIds.has(child.id) })) };
}

export async function describeFamilyData(ctx: Context, userId: string): Promise<FamilyData> {
  const { adult, children } = await readFamily(ctx, userId);
  return {
    deletionRequestedAt: adult.deletionRequestedAt,
    rulesAcceptedAt: (await readRules(ctx, userId)).acceptedAt,
    erasedChildren: children.filter((child) => !child.hasOtherGuardian).map(childName),
    keptChildren: children.filter((child) => child.hasOtherGuardian).map(childName),
  };
}
