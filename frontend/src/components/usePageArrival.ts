import { useRoute } from '@react-navigation/native';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { enterPage, nameWindow } from '@/device/focus';
import { useSession } from '@/session/store';
import { useCommonText } from '@/text/common';
import { dotted } from '@/text/dotted';

/** A browser's history outlasts a sign-in, so a page that may be about a person is named there only by its kind. */
const KINDS = {
  conversations: 'messages',
  coverage: 'player',
  events: 'schedule',
  feedback: 'coachingNote',
  people: 'people',
  player: 'player',
  players: 'player',
  round: 'coachingNote',
} as const;

/** While a page is the current one, it names the browser's tab and has the keyboard. Answers with the page's ref. */
export function usePageArrival(title: string): RefObject<View | null> {
  const t = useCommonText();
  const page = useRef<View>(null);
  const club = useSession(({ me }) => me?.club.name);
  const { name, params = {} } = useRoute();
  const section = name.split('/')[0] as keyof typeof KINDS;
  const isPersonal = section in KINDS && (section === name || Object.keys(params).length > 0);
  const windowName = dotted(isPersonal ? t(KINDS[section]) : title, club);
  useFocusEffect(useCallback(() => nameWindow(windowName), [windowName]));
  useFocusEffect(useCallback(() => enterPage(page.current), []));
  return page;
}
