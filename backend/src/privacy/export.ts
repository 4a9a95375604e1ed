import { childName } from '@academy/contract/people';
import { recordAct } from '../audit/record';
import { idsOf } from '../db/rows';
import { stamp, type Context } from '../platform/context';
import { reachRecords } from '../reminders/records';
import { ensureStories } from '../story/rebuild';
import { readFamily, type Family } from './family';

const ACCOUNT_COLUMNS = [
  'email',
  'displayName',
  'role',
  'status',
  'createdAt',
  'lastSignInAt',
  'deletionRequestedAt',
  'reminderLeadMin',
  'remindersEnabled',
  'reminderEmails',
  'notifyFeed',
  'notifyEvents',
  'notifyFeedback',
  'notifyMessages',
] as const;

async function childRecords(tx: Context, child: Family['children'][number]): Promise<object> {
  const { db } = tx;
  const squad = await db.selectFrom('squads').select('name').where('id', '=', child.squadId).executeTakeFirstOrThrow();
  const rsvps = await db
    .selectFrom('rsvps')
    .innerJoin('events', 'events.id', 'rsvps.eventId')
    .select(['title as event', 'startAt', 'answer', 'rsvps.updatedAt as answeredAt'])
    .where('childId', '=', child.id)
    .orderBy('startAt')
    .execute();
  const bookings = await db
    .selectFrom('bookings')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .select(['title as session', 'startAt', 'bookings.status', 'bookings.createdAt as bookedAt'])
    .where('childId', '=', child.id)
    .orderBy('startAt')
    .execute();
  const notes = await db
    .selectFrom('feedback')
    .leftJoin('users', 'users.id', 'feedback.coachId')
    .select(['type', 'title', 'body', 'strengths', 'focusAreas', 'stage'])
    .select(['displayName as coach', 'datedAt as sharedAt'])
    .where('childId', '=', child.id)
    .where('visibility', '=', 'shared')
    .orderBy('datedAt')
    .execute();
  const feedback = notes.map((note) => ({
    ...note,
    strengths: JSON.parse(note.strengths) as string[],
    focusAreas: JSON.parse(note.focusAreas) as string[],
  }));
  await ensureStories(tx, [child.id]);
  const targets = await db
    .selectFrom('targets')
    .select(['text', 'status', 'setAt', 'notedAt'])
    .where('childId', '=', child.id)
    .orderBy('setAt')
    .orderBy('text')
    .execute();
  const chosen = await db
    .selectFrom('stageOverrides')
    .select('stage')
    .where('childId', '=', child.id)
    .executeTakeFirst();
  const { birthYear, archivedAt } = child;
  return {
    name: childName(child),
    birthYear,
    squad: squad.name,
    stageChosenByCoach: chosen?.stage,
    archivedAt,
    rsvps,
    bookings,
    feedback,
    targets,
  };
}

/** The answers that they sent for a child, and when they read each note. */
async function storyRecords({ db }: Context, userId: string): Promise<object> {
  return {
    answersSent: await db
      .selectFrom('childAnswers')
      .select(['question', 'text', 'status', 'createdAt as sentAt'])
      .where('guardianId', '=', userId)
      .orderBy('id')
      .execute(),
    notesRead: await db
      .selectFrom('noteReads')
      .innerJoin('feedback', 'feedback.id', 'noteReads.feedbackId')
      .select(['datedAt as sharedAt', 'readAt'])
      .where('userId', '=', userId)
      .orderBy('readAt')
      .execute(),
  };
}

/** Their threads as a guardian. Of a thread about a child they are no longer linked to, only their own words. */
async function conversationRecords(tx: Context, actorId: string, { adult, children }: Family): Promise<object[]> {
  const conversations = await tx.db
    .selectFrom('conversations')
    .leftJoin('users', 'users.id', 'conversations.staffId')
    .select(['conversations.id', 'childId', 'displayName'])
    .where('guardianId', '=', adult.id)
    .orderBy('conversations.id')
    .execute();
  const records = [];
  for (const { id, childId, displayName } of conversations) {
    const linked = childId === null || idsOf(children).includes(childId);
    const rows = await tx.db
      .selectFrom('messages')
      .selectAll()
      .where('conversationId', '=', id)
      .orderBy('id')
      .execute();
    const messages = rows
      .filter((row) => row.senderId === adult.id || (linked && row.status === 'delivered'))
      .map(({ senderId, text, status, createdAt }) => {
        return { from: senderId === adult.id ? adult.displayName : displayName, text, status, sentAt: createdAt };
      });
    records.push({ with: displayName, messages });
    await recordAct(tx, { action: 'conversation.read', actorId, target: { type: 'conversation', id } });
  }
  return records;
}

/** Leaves out reports about the exporting admin, who must not learn who made them. */
function reportsMade({ db }: Context, actorId: string, userId: string): Promise<object[]> {
  return db
    .selectFrom('reports')
    .innerJoin('messages', 'messages.id', 'reports.messageId')
    .select(['reason', 'reports.status', 'reports.createdAt'])
    .where('reporterId', '=', userId)
    .where((eb) => eb('senderId', 'is', null).or('senderId', '<>', actorId))
    .orderBy('reports.id')
    .execute();
}

/** A document to hand to the adult, so it holds nothing about another family or a co-guardian. */
export async function exportFamily(tx: Context, actorId: string, userId: string): Promise<object> {
  const { db } = tx;
  const family = await readFamily(tx, userId);
  const children = [];
  for (const child of family.children) children.push(await childRecords(tx, child));
  const document = {
    exportedAt: stamp(tx),
    account: await db.selectFrom('users').select(ACCOUNT_COLUMNS).where('id', '=', userId).executeTakeFirstOrThrow(),
    signIns: await db.selectFrom('signIns').select(['createdAt', 'expiresAt']).where('userId', '=', userId).execute(),
    rulesAccepted: await db
      .selectFrom('ruleAcceptances')
      .innerJoin('clubRules', 'clubRules.version', 'ruleAcceptances.version')
      .select(['rules', 'acceptedAt'])
      .where('userId', '=', userId)
      .orderBy('acceptedAt')
      .execute(),
    children,
    ...(await storyRecords(tx, userId)),
    conversations: await conversationRecords(tx, actorId, family),
    reach: await reachRecords(tx, userId),
    reportsMade: await reportsMade(tx, actorId, userId),
  };
  await recordAct(tx, { action: 'family.exported', actorId, target: { type: 'user', id: userId } });
  return document;
}
