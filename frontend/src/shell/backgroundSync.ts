import { repeatInBackground } from '@/device/backgroundTask';
import { rereadNetwork } from '@/device/network';
import { wipeIfOutOfTouch } from '@/leaving/retention';
import { catchUpOnPushes } from '@/push/receive';
import { recordBackgroundRun } from '@/reminders/backgroundRuns';
import { syncReminders } from '@/reminders/sync';

repeatInBackground('club-sync', async () => {
  wipeIfOutOfTouch();
  await rereadNetwork();
  recordBackgroundRun();
  // Reminders sync even when catching up fails: with no server they still top up from the stored answer.
  return catchUpOnPushes().finally(syncReminders);
});
