import type { RecentEvent, SquadSheet } from '@academy/contract/coaching';
import { router } from 'expo-router';
import { useState } from 'react';
import { useKeptDrafts } from '@/feedback/keptDrafts';
import { useClubTime } from '@/session/useClubTime';
import { stepsOf, type Step } from './steps';
import { useRoundText } from './text';

export function useSteps(sheet: SquadSheet, event: RecentEvent | undefined): Step[] {
  const t = useRoundText();
  const time = useClubTime();
  const [openedAt] = useState(() => Date.now());
  const today = { day: time.day(openedAt), title: t('squadNoteTitle', { date: time.show(openedAt, 'date') }) };
  return stepsOf(sheet, event ? { event } : today, useKeptDrafts());
}

export function openRound({ squadId }: SquadSheet, event: RecentEvent | undefined): void {
  router.push(`/round?squadId=${squadId}${event ? `&eventId=${event.id}` : ''}`);
}
