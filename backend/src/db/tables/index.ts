import type { BookingTables } from './bookings';
import type { CoachingTables } from './coaching';
import type { FeedTables } from './feed';
import type { FeedbackTables } from './feedback';
import type { KeyCheckTables } from './keyCheck';
import type { MessageTables } from './messages';
import type { NoticeTables } from './notices';
import type { OutboxTables } from './outbox';
import type { PeopleTables } from './people';
import type { PlayerStoryTables } from './playerStory';
import type { PrivacyTables } from './privacy';
import type { ReminderTables } from './reminders';
import type { ScheduleTables } from './schedule';
import type { SignInTables } from './signIns';
import type { TwoStepTables } from './twoStep';

export interface Tables
  extends
    PeopleTables,
    PrivacyTables,
    SignInTables,
    TwoStepTables,
    OutboxTables,
    ScheduleTables,
    ReminderTables,
    BookingTables,
    FeedTables,
    FeedbackTables,
    KeyCheckTables,
    NoticeTables,
    CoachingTables,
    PlayerStoryTables,
    MessageTables {}
