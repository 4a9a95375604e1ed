import type { Me } from '@academy/contract/people';
import type { PreferencesChange } from '@academy/contract/preferences';
import type { Viewer } from '../access/viewer';
import { plainName } from '../db/plainNames';
import { bit, type Bit } from '../db/tables/bit';
import { queuePush } from '../outbox/pushes';
import type { Context } from '../platform/context';
import { readMe } from './me';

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
