import type { Me } from '@academy/contract/people';
import { squadsSeenBy } from '../access/people';
import { ownChildIds } from '../access/standing';
import type { Viewer } from '../access/viewer';
import { readClub } from '../club/profile';
import { among } from '../db/queries';
import type { Context } from '../platform/context';

export async function readMe(ctx: Context, viewer: Viewer): Promise<Me> {
  const { db } = ctx;
  const user = await db.selectFrom('users').selectAll().where('id', '=', viewer.id).executeTakeFirstOrThrow();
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
    club: await readClub(ctx),
  };
}
