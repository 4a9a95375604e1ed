import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { api } from '@/api/client';
import { useIsOffline } from '@/api/reachability';
import { refreshLists } from './threadCache';

/** Tells the server how far a thread has been on screen, so that it loses its unread mark and no email chases it. */
export function useMarkThreadRead(conversationId: string, seq: number | undefined): void {
  const offline = useIsOffline();
  useFocusEffect(
    useCallback(() => {
      function mark(): void {
        if (!seq || offline || AppState.currentState === 'background') return;
        // A mark that is lost is sent again when the thread is next on screen.
        const url = `/conversations/${conversationId}/read`;
        api.request({ method: 'PUT', url, data: { seq } }).then(refreshLists, () => undefined);
      }
      mark();
      const listening = AppState.addEventListener('change', (state) => state === 'active' && mark());
      return () => listening.remove();
    }, [conversationId, seq, offline]),
  );
}
