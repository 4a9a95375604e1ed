import type { BookingTables } from './bookings';
import type { FeedTables } from './feed';
import type { FeedbackTables } from './feedback';
import type { MessageTables } from './messages';
import type { OutboxTables } from './outbox';
import type { PeopleTables } from './people';
import type { ScheduleTables } from './schedule';
import type { SignInTables } from './signIns';

export interface Tables
  extends
    PeopleTables,
    SignInTables,
    OutboxTables,
    ScheduleTables,
    BookingTables,
    FeedTables,
    FeedbackTables,
    MessageTables {}
