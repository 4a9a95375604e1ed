import { sql } from 'kysely';
import { coachIdsOf, guardianLinks } from '../access/recipients';
import { recordAct } from '../audit/record';
import { endSignInsOf } from '../auth/signIns';
import { releaseBookingsOf } from '../bookings/release';
import { among } from '../db/queries';
import { idsOf } from '../db/rows';
import { withdrawAnswers } from '../outbox/answerOnce';
import { announceChange } from '../people/announce';
import { keepAnAdminBesides } from '../people/suspension';
import type { Context } from '../platform/context';
import { conflict, forbidden, found } from '../platform/refusals';
import { readFamily } from './family';

/** Empties the family's threads of all but reported messages. Answers with the staff who were in them. */
async function eraseConversations(tx: Context, adultIds: string[], childIds: string[]): Promise<string[]> {
  const { db } = tx;
  const conversations = await db
    .selectFrom('conversations')
    .select(['id', 'staffId'])
    .where((eb) => eb.or([among('guardianId', adultIds), among('childId', childIds)]))
    .execute();
  const ids = idsOf(conversations);
  const messages = db.selectFrom('messages').where(among('conversationId', ids));
  const staffedIds = db.selectFrom('conversations').select('id').where(among('staffId', adultIds));
  // A message's alert names its sender.
  await db
    .deleteFrom('pushes')
    .where((eb) => eb.or([among('subjectId', ids), eb('subjectId', 'in', staffedIds)]))
    .execute();
  await db
    .deleteFrom('messages')
    .where(among('conversationId', ids))
    .where('id', 'not in', db.selectFrom('reports').select('messageId'))
    .execute();
  await db
    .deleteFrom('conversations')
    .where(among('id', ids))
    .where('id', 'not in', messages.select('conversationId'))
    .execute();
  // Evidence is for admins alone. With its child gone, a thread would otherwise reopen to a former guardian.
  await db.updateTable('conversations').set({ guardianId: null, staffId: null }).where(among('id', ids)).execute();
  return conversations.flatMap((conversation) => conversation.staffId ?? []);
}

/** An answer that Moderation holds stays, as a reported message does. */
async function eraseAnswers({ db }: Context, adultIds: string[], childIds: string[]): Promise<void> {
  await db
    .deleteFrom('childAnswers')
    .where((eb) => eb.or([among('guardianId', adultIds), among('childId', childIds)]))
    .where('reportStatus', 'is', null)
    .execute();
}

/** Takes the threads and answers of these children and adults too. Answers with the staff who were in the threads. */
async function eraseChildren(tx: Context, childIds: string[], adultIds: string[]): Promise<string[]> {
  const staffIds = await eraseConversations(tx, adultIds, childIds);
  await eraseAnswers(tx, adultIds, childIds);
  for (const childId of childIds) await releaseBookingsOf(tx, childId);
  await tx.db.deleteFrom('children').where(among('id', childIds)).execute();
  // Any admin's kept reply may name the family, and an export is all of it.
  await withdrawAnswers(tx, sql`"userId" in (select id from users where role = 'admin')`);
  return staffIds;
}

/** Erases a child who has no guardian, and so is in no family that could be erased. */
export async function eraseChild(tx: Context, actorId: string, id: string): Promise<void> {
  const { db } = tx;
  const child = await db.selectFrom('children').select('squadId').where('id', '=', id).executeTakeFirst();
  const coachIds = await coachIdsOf(tx, [found(child, 'child').squadId]);
  if (await db.selectFrom('guardianships').select('userId').where('childId', '=', id).executeTakeFirst()) {
    throw conflict('has_guardian', 'This child has a guardian. Erase the family from the guardian’s page.');
  }
  const staffIds = await eraseChildren(tx, [id], []);
  await recordAct(tx, { action: 'family.child_erased', actorId, target: { type: 'child', id } });
  await announceChange(tx, [...new Set([...coachIds, ...staffIds])]);
}

/** Erases an adult, and each child who has no other guardian. Foreign keys take or unname the rest. */
export async function eraseFamily(tx: Context, actorId: string, userId: string): Promise<void> {
  const { db } = tx;
  const { children } = await readFamily(tx, userId);
  await keepAnAdminBesides(tx, userId);
  if (userId === actorId) throw forbidden('Ask another admin to erase your account.');

  const childIds = idsOf(children.filter((child) => !child.hasOtherGuardian));
  const coGuardians = await guardianLinks(tx, { childIds: idsOf(children) });
  const coachIds = await coachIdsOf(
    tx,
    children.map((child) => child.squadId),
  );
  const staffIds = await eraseChildren(tx, childIds, [userId]);
  await endSignInsOf(tx, userId);
  await db.deleteFrom('feedback').where('coachId', '=', userId).where('visibility', '=', 'draft').execute();
  await db.deleteFrom('pushes').where('subjectId', '=', userId).execute();
  await db.deleteFrom('users').where('id', '=', userId).execute();

  const detail = { children: childIds.length };
  await recordAct(tx, { action: 'family.erased', actorId, target: { type: 'user', id: userId }, detail });
  await announceChange(tx, [...new Set([...coGuardians.map((link) => link.userId), ...coachIds, ...staffIds])]);
}
