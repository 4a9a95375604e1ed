import type { Migration } from 'kysely';
import * as auditGuard from './auditGuard';
import * as bookings from './bookings';
import * as feed from './feed';
import * as feedback from './feedback';
import * as messages from './messages';
import * as outbox from './outbox';
import * as people from './people';
import * as privacy from './privacy';
import * as reminders from './reminders';
import * as schedule from './schedule';
import * as signIns from './signIns';
import * as twoStep from './twoStep';

/** A released migration never changes: add a later one. */
export const migrations: Record<string, Migration> = {
  '001-people': people,
  '002-sign-ins': signIns,
  '003-outbox': outbox,
  '004-schedule': schedule,
  '005-bookings': bookings,
  '006-feed': feed,
  '007-feedback': feedback,
  '008-messages': messages,
  '009-two-step': twoStep,
  '010-privacy': privacy,
  '011-audit-guard': auditGuard,
  '012-reminders': reminders,
};
