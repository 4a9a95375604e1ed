import type { AgeStage } from '@academy/contract/ageStage';
import { guidesFor, type Phrase, type PointGuide, type PointKind } from '@academy/contract/phrases';
import { SHIPPED_PHRASES } from '@academy/contract/shippedPhrases';
import type { Context } from '../platform/context';

/** One user's own phrases, then those the club added, then the shipped ones as the club has changed them. */
export async function readBank(ctx: Context, userId: string): Promise<Phrase[]> {
  const rows = await ctx.db
    .selectFrom('phrases')
    .selectAll()
    .where((eb) => eb('ownerId', 'is', null).or('ownerId', '=', userId))
    .orderBy('id')
    .execute();
  const bank = new Map(SHIPPED_PHRASES.map((phrase) => [phrase.id, phrase]));
  const added: Phrase[] = [];
  for (const { ownerId, removed, forGoalkeepers, ...fields } of rows) {
    const phrase = { ...fields, forGoalkeepers: forGoalkeepers === 1, isOwn: ownerId !== null };
    if (removed) bank.delete(phrase.id);
    else if (bank.has(phrase.id)) bank.set(phrase.id, phrase);
    else added.push(phrase);
  }
  return [...added.sort((first, second) => Number(second.isOwn) - Number(first.isOwn)), ...bank.values()];
}

/** The corners and tips for a note's points. What the note already had comes before the bank, and its stage first. */
export async function guidePoints(
  ctx: Context,
  coachId: string,
  note: Record<PointKind, string[]> & { stage: AgeStage },
  earlier: PointGuide[] = [],
): Promise<PointGuide[]> {
  const bank = await readBank(ctx, coachId);
  return guidesFor(note, [...earlier, ...bank.filter(({ stage }) => stage === note.stage), ...bank]);
}
