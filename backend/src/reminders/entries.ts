import type { Instant } from '@academy/contract/fields';
import { planReminders, type Attendance, type PlannedReminder } from '@academy/contract/reminderPlan';
import { sql, type Selectable } from 'kysely';
import { among } from '../db/queries';
import { groupBy, idsOf } from '../db/rows';
import type { Tables } from '../db/tables';
import type { NewsKind, Notice } from '../db/tables/notices';
import { stamp, type Context } from '../platform/context';
import { gistOf, isHeld, placeKey, readGist, readHeld, type Held } from './held';
import type { Details } from './news';
import { EARLY_MS, GRACE_MS } from './rules';
import { readAttendances } from './sources';

type User = Selectable<Tables['users']>;

/** One child at one event or session, as things stand, with the notices about it. */
interface Place {
  eventId: string;
  childId: string;
  notices: Notice[];
  held: Held[];
  /** Missing once the user is not their guardian. */
  firstName?: string;
  attendance?: Attendance;
  occasion?: Details & { status: string };
  remindedFor?: Instant | null;
}

/** What an email may say about a place. It says nothing unless `news`, `corrects` or `reminder` is set. */
export interface Entry extends Place {
  /** What the guardian knew before. */
  was?: Pick<Details, 'startAt' | 'venueName'> & Partial<Details>;
  news?: NewsKind;
  /** A phone of theirs holds a wrong reminder, and that is reason enough to write. */
  corrects: boolean;
  /** A phone of theirs has a wrong reminder still to ring, however far off. */
  mayRingWrongly?: boolean;
  reminder?: PlannedReminder;
  /** The earliest time at which they might turn up, by the old details or the new. */
  firstStart: Instant;
}

export function isNews(notice: Notice): notice is Notice & { kind: NewsKind } {
  return notice.kind !== 'reminder' && notice.kind !== 'correction';
}

async function readPlaces(ctx: Context, userId: string, notices: Notice[]): Promise<Place[]> {
  const ids = [...new Set(notices.map((notice) => notice.subjectId))];
  const children = await ctx.db
    .selectFrom('guardianships')
    .innerJoin('children', 'children.id', 'guardianships.childId')
    .select(['id', 'firstName'])
    .where('userId', '=', userId)
    .where('archivedAt', 'is', null)
    .execute();
  const childIds = idsOf(children);
  const attendances = await readAttendances(ctx, childIds, ids);
  const held = await readHeld(ctx, [userId], ids);
  const { rows: occasions } = await sql<Details & { id: string; status: string }>`
    select id, title, "startAt", "endAt", "venueName", "venueAddress", status from events where ${among('id', ids)}
    union all
    select id, title, "startAt", "endAt", "venueName", '', status from sessions where ${among('id', ids)}
  `.execute(ctx.db);
  const emailed = await ctx.db
    .selectFrom('emailedDetails')
    .select(['eventId', 'childId', 'remindedFor'])
    .where('userId', '=', userId)
    .where(among('eventId', ids))
    .execute();

  return [...groupBy(notices, (notice) => notice.subjectId + notice.childId).values()].map((group) => {
    const place = { eventId: group[0]!.subjectId, childId: group[0]!.childId! };
    const isHere = (row: typeof place): boolean => placeKey(row) === placeKey(place);
    return {
      ...place,
      notices: group,
      held: held.filter(isHere),
      firstName: children.find((child) => child.id === place.childId)?.firstName,
      attendance: attendances.find(isHere),
      occasion: occasions.find((occasion) => occasion.id === place.eventId),
      remindedFor: emailed.find(isHere)?.remindedFor,
    };
  });
}

function owedReminder(ctx: Context, user: User, place: Place): PlannedReminder | undefined {
  const { attendance, notices, held, remindedFor } = place;
  const settings = { remindersEnabled: user.remindersEnabled === 1, reminderLeadMin: user.reminderLeadMin };
  const [reminder] = planReminders({ ...settings, attendances: attendance ? [attendance] : [] }, -Infinity);
  if (!reminder || reminder.fireAt > stamp(ctx, EARLY_MS) || reminder.fireAt === remindedFor) return undefined;
  const isTime = reminder.fireAt > stamp(ctx, -EARLY_MS) || notices.some(({ kind }) => kind === 'reminder');
  return isTime && !isHeld(ctx, held, reminder) ? reminder : undefined;
}

function judge(ctx: Context, user: User, place: Place): Entry {
  const { attendance, notices, held, firstName } = place;
  const gist = gistOf(attendance);
  const wrong = notices.some(({ kind }) => kind === 'correction') ? held.find((row) => row.told !== gist) : undefined;
  const news = notices.find(isNews);
  const heldDetails = wrong?.told ? readGist(wrong.told) : undefined;
  const was: Entry['was'] = news?.was ? (JSON.parse(news.was) as Details) : heldDetails;

  const startAt = gist ? attendance?.startAt : was?.startAt;
  // Nobody will turn up at the old time once it is over.
  const oldStart = was?.endAt && was.endAt <= stamp(ctx) ? undefined : was?.startAt;
  const firstStart = [startAt, oldStart].flatMap((time) => time ?? []).sort()[0] ?? stamp(ctx);
  if (startAt && startAt <= stamp(ctx, -GRACE_MS)) return { ...place, corrects: false, firstStart };

  const isExpected = attendance?.answer !== 'not_going';
  // A move is told after Not going too, and one may have been folded into the news of a new event.
  const mayHaveMoved = !!news?.was || (news?.kind === 'new' && attendance?.revision !== 1);
  const matters = gist ? isExpected || mayHaveMoved : isExpected && !!news?.was;
  return {
    ...place,
    was,
    firstStart,
    news: user.notifyEvents && firstName && matters ? news?.kind : undefined,
    corrects: !!wrong,
    mayRingWrongly: !!wrong || held.some((row) => row.told !== gist && row.fireAt > stamp(ctx)),
    reminder: owedReminder(ctx, user, place),
  };
}

/** Holds a guardian's notices about events and sessions against how things stand now. Soonest first. */
export async function readEntries(ctx: Context, user: User, notices: Notice[]): Promise<Entry[]> {
  if (notices.length === 0) return [];
  const entries = (await readPlaces(ctx, user.id, notices)).map((place) => judge(ctx, user, place));
  return entries.sort((a, b) => (a.firstStart + a.firstName < b.firstStart + b.firstName ? -1 : 1));
}
