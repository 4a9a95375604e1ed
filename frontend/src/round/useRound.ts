import type { RecentEvent, SquadSheet } from '@academy/contract/coaching';
import { router } from 'expo-router';
import { useState } from 'react';
import { useNow } from '@/components/useNow';
import { useKeptDrafts } from '@/feedback/keptDrafts';
import { useClubTime } from '@/session/useClubTime';
import { squadRoundDay, stepsOf, type Step } from './steps';
import { useRoundText } from './text';

/** A round that `isOpen` on screen never becomes a later one, at midnight or when its last draft is discarded. */
export function useSteps(sheet: SquadSheet, event: RecentEvent | undefined, { isOpen = false } = {}): Step[] {
  const t = useRoundText();
  const time = useClubTime();
  const kept = useKeptDrafts();
  const clock = { now: useNow(), zone: time.zone };
  const current = squadRoundDay(sheet, kept, clock);
  const [opened] = useState(current);
  const day = isOpen && opened < current ? opened : current;
  const title = t('squadNoteTitle', { date: time.show(clock.now, 'date') });
  return stepsOf(sheet, event ? { event } : { day, title, clock }, kept);
}

export function openRound({ squadId }: SquadSheet, event: RecentEvent | undefined): void {
  router.push(`/round?squadId=${squadId}${event ? `&eventId=${event.id}` : ''}`);
}
