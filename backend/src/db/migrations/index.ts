import type { Migration } from 'kysely';
import * as auditGuard from './auditGuard';
import * as bookings from './bookings';
import * as coaching from './coaching';
import * as feed from './feed';
import * as feedback from './feedback';
import * as keyCheck from './keyCheck';
import * as listIndexes from './listIndexes';
import * as messages from './messages';
import * as notices from './notices';
import * as outbox from './outbox';
import * as people from './people';
import * as playerStory from './playerStory';
import * as privacy from './privacy';
import * as reminders from './reminders';
import * as schedule from './schedule';
import * as signInGuards from './signInGuards';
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
  '013-key-check': keyCheck,
  '014-sign-in-guards': signInGuards,
  '015-notices': notices,
  '016-coaching': coaching,
  '017-player-story': playerStory,
  '018-list-indexes': listIndexes,
};
