import { MAX_LEAD_MIN } from '@academy/contract/preferences';
import type { Choice } from '@/components/Chips';
import { reminderText } from './text';

const HOUR_MIN = 60;
const DAY_MIN = 24 * HOUR_MIN;
const USUAL_LEADS = [0, 30, HOUR_MIN, 2 * HOUR_MIN, 4 * HOUR_MIN, DAY_MIN, 2 * DAY_MIN, MAX_LEAD_MIN];

function wordLead(minutes: number): string {
  if (minutes % DAY_MIN === 0) return reminderText('leadDays', { count: minutes / DAY_MIN });
  if (minutes % HOUR_MIN === 0) return reminderText('leadHours', { count: minutes / HOUR_MIN });
  return reminderText('leadMinutes', { count: minutes });
}

/** The usual minutes before a start, with the current value even if it is not one of them. */
export function leadChoices(current: number, atStartLabel: string): Choice<number>[] {
  return [...new Set([...USUAL_LEADS, current])]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: value === 0 ? atStartLabel : wordLead(value) }));
}
