import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { api } from '@/api/client';

/** Tells the server how far a thread has been on screen, so that no email chases it. */
export function useMarkThreadRead(conversationId: string, seq: number | undefined): void {
  useFocusEffect(
    useCallback(() => {
      function mark(): void {
        if (!seq || AppState.currentState === 'background') return;
        // A mark that is lost costs one needless email at worst.
        api.put(`/conversations/${conversationId}/read`, { seq }).catch(() => undefined);
      }
      mark();
      const listening = AppState.addEventListener('change', (state) => state === 'active' && mark());
      return () => listening.remove();
    }, [conversationId, seq]),
  );
}
