import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { keepTellingSignOuts } from '@/api/tellSignOuts';
import { wipeIfOutOfTouch } from '@/leaving/retention';

export function useDeviceCare(): void {
  // Before any screen reads what is stored.
  useState(wipeIfOutOfTouch);
  useEffect(() => keepTellingSignOuts(), []);
  useEffect(() => {
    const watching = AppState.addEventListener('change', wipeIfOutOfTouch);
    return () => watching.remove();
  }, []);
}
