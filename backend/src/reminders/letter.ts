import { clubDay, showClubTime } from '@academy/contract/clubTime';
import { wordReminder } from '@academy/contract/reminderWording';
import type { ClubZone } from '@academy/contract/time';
import type { NewsKind } from '../db/tables/notices';
import type { Letter } from '../outbox/emails';
import type { Entry } from './entries';
import type { Details } from './news';

export interface Paragraph {
  label: string;
  headline: string;
  lines: string[];
  path: string;
}

const LABELS: Record<NewsKind, string> = {
  new: 'New',
  soon: 'Coming up',
  promoted: 'Place confirmed',
  changed: 'Changed',
};
const STALE_PHONE = 'Your phone may still ring with the old reminder. Open the app to update it.';
const STILL_NOT_GOING = 'Your answer is still Not going, so no reminder will come unless you change it.';

export const WAITING: Paragraph = {
  label: 'Waiting for you',
  headline: 'something unread in the club app',
  lines: ['To keep it private, we never put it in an email.'],
  path: '/notifications',
};

function whenAndWhere({ startAt, venueName }: NonNullable<Entry['was']>, zone: ClubZone): string {
  return `${showClubTime(startAt, zone, 'dayTime')}, ${venueName}`;
}

function withOld(current: string, old: string | undefined): string {
  return current && old && old !== current ? `${current} (was ${old})` : current;
}

function wordEnd({ startAt, endAt }: Details, oldEndAt: string | undefined, zone: ClubZone): string {
  const isSameDay = (at: string): boolean => clubDay(at, zone) === clubDay(startAt, zone);
  const show = (at: string): string => showClubTime(at, zone, isSameDay(at) ? 'time' : 'dayTime');
  return `${isSameDay(endAt) ? 'Ends at' : 'Ends'} ${withOld(show(endAt), oldEndAt && show(oldEndAt))}`;
}

/** It says only what they knew already, since they may no longer see the event or the child. */
function wordWithdrawal({ firstName, was, occasion, mayRingWrongly }: Entry, zone: ClubZone): Paragraph {
  const isKnown = firstName && was && occasion;
  return {
    label: isKnown && occasion.status === 'cancelled' ? 'Cancelled' : 'No longer on your schedule',
    headline: isKnown
      ? `${firstName} · ${was.title ?? occasion.title}, ${whenAndWhere(was, zone)}`
      : 'a session that your phone has a reminder for',
    lines: mayRingWrongly ? [STALE_PHONE] : [],
    path: '/schedule',
  };
}

export function wordEntry(entry: Entry, zone: ClubZone): Paragraph {
  const { attendance, occasion, was, news, corrects, mayRingWrongly, reminder } = entry;
  if (!attendance || attendance.cancelled || !occasion) return wordWithdrawal(entry, zone);
  // Only a reminder is sure to be read within days of its event. News gives the date.
  const { headline, kitNote, path } = wordReminder(
    { ...attendance, id: '', fireAt: reminder?.fireAt ?? new Date(0).toISOString() },
    zone,
  );
  const change = news ?? (corrects ? 'changed' : undefined);
  const hasMoved = was && whenAndWhere(was, zone) !== whenAndWhere(attendance, zone);
  // With the same start and venue, nothing else would show what changed.
  const old = change && !hasMoved ? was : undefined;
  const lines = [
    change && hasMoved && `Was: ${whenAndWhere(was, zone)}`,
    change && wordEnd(occasion, old?.endAt, zone),
    withOld(occasion.venueAddress ?? '', old?.venueAddress),
    kitNote,
    attendance.answer === 'not_going' && STILL_NOT_GOING,
    mayRingWrongly && STALE_PHONE,
  ];
  const label = [reminder && 'Reminder', change && (reminder ? LABELS[change].toLowerCase() : LABELS[change])];
  return { label: label.filter(Boolean).join(', '), headline, lines: lines.flatMap((line) => line || []), path };
}

export function writeLetter(paragraphs: Paragraph[], site: string, unsubscribeUrl: string): Letter {
  const blocks = paragraphs.map(({ label, headline, lines, path }) =>
    [`${label}: ${headline}`, ...lines, site + path].join('\n'),
  );
  const { label, headline } = paragraphs[0]!;
  const footer = `We email you only what may not have reached your phone.\nTurn these emails off: ${unsubscribeUrl}`;
  return {
    subject: `${label}: ${headline}${paragraphs.length > 1 ? ` (and ${paragraphs.length - 1} more)` : ''}`,
    text: `${[...blocks, footer].join('\n\n')}\n`,
    unsubscribeUrl,
  };
}
