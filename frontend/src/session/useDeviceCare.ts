import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { wipeIfOutOfTouch } from './retention';
import { keepTellingSignOuts } from './tellSignOuts';

export function useDeviceCare(): void {
  // Before any screen reads what is stored.
  useState(wipeIfOutOfTouch);
  useEffect(() => keepTellingSignOuts(), []);
  useEffect(() => {
    const watching = AppState.addEventListener('change', wipeIfOutOfTouch);
    return () => watching.remove();
  }, []);
}
