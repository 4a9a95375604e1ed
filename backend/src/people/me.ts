import type { Me } from '@academy/contract/people';
import type { PreferencesChange } from '@academy/contract/preferences';
import { squadsSeenBy } from '../access/people';
import { ownChildIds } from '../access/standing';
import type { Viewer } from '../access/viewer';
import { describeZone } from '../club/zones';
import { bit, type Bit } from '../db/columns';
import { plainName } from '../db/plainNames';
import { among } from '../db/queries';
import { queuePush } from '../outbox/pushes';
import type { Context } from '../platform/context';

export async function readMe(ctx: Context, viewer: Viewer): Promise<Me> {
  const { db } = ctx;
  const user = await db.selectFrom('users').selectAll().where('id', '=', viewer.id).executeTakeFirstOrThrow();
  const club = await db.selectFrom('club').select(['name', 'timeZone']).executeTakeFirstOrThrow();
  const devices = await db.selectFrom('signIns').select('pushToken').where('userId', '=', viewer.id).execute();
  const children = await db
    .selectFrom('children')
    .select(['id', 'firstName', 'lastInitial', 'birthYear', 'squadId'])
    .where(among('id', ownChildIds(viewer)))
    .orderBy('firstName')
    .orderBy('id')
    .execute();
  const squads = await db
    .selectFrom('squads')
    .select(['id', 'name', 'ageGroup'])
    .where(squadsSeenBy(viewer))
    .orderBy('plainName')
    .execute();

  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    role: user.role,
    status: user.status,
    pushTokens: devices.flatMap((device) => device.pushToken ?? []),
    reminderLeadMin: user.reminderLeadMin,
    remindersEnabled: user.remindersEnabled === 1,
    reminderEmails: user.reminderEmails === 1,
    notifyPrefs: {
      feed: user.notifyFeed === 1,
      events: user.notifyEvents === 1,
      feedback: user.notifyFeedback === 1,
      messages: user.notifyMessages === 1,
    },
    children,
    squads,
    coachedSquadIds: viewer.coachedSquadIds,
    ...(viewer.owesTwoStep && { owesTwoStep: true, children: [], squads: [] }),
    club: { name: club.name, zone: describeZone(club.timeZone, ctx.now()) },
  };
}

function bitIfGiven(value: boolean | undefined): Bit | undefined {
  return value === undefined ? undefined : bit(value);
}

export async function changePreferences(tx: Context, viewer: Viewer, change: PreferencesChange): Promise<Me> {
  const columns = {
    displayName: change.displayName,
    plainName: change.displayName && plainName(change.displayName),
    reminderLeadMin: change.reminderLeadMin,
    remindersEnabled: bitIfGiven(change.remindersEnabled),
    reminderEmails: bitIfGiven(change.reminderEmails),
    notifyFeed: bitIfGiven(change.notifyPrefs?.feed),
    notifyEvents: bitIfGiven(change.notifyPrefs?.events),
    notifyFeedback: bitIfGiven(change.notifyPrefs?.feedback),
    notifyMessages: bitIfGiven(change.notifyPrefs?.messages),
  };
  if (Object.values(columns).some((value) => value !== undefined)) {
    await tx.db.updateTable('users').set(columns).where('id', '=', viewer.id).execute();
    // The user's other devices hold reminders made under the old settings.
    await queuePush(tx, [viewer.id], { topic: 'people' });
  }
  return readMe(tx, viewer);
}
