import { repeatInBackground } from '@/device/backgroundTask';
import { syncReminders } from '@/reminders/sync';
import { catchUpOnPushes } from './receive';

// Reminders sync even when catching up fails: with no network they still top up from the stored answer.
repeatInBackground('club-sync', () => catchUpOnPushes().finally(syncReminders));
