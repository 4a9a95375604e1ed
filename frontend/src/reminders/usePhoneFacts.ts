import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { reportCrash } from '@/device/crashReports';
import { ringSettings } from '@/device/ringSettings';
import { lastBackgroundRun } from './backgroundRuns';
import { exactAlarmsSeenAllowed } from './exactAlarms';
import { usePermission } from './usePermission';
import type { PhoneFacts } from './verdict';

async function readFacts(): Promise<Omit<PhoneFacts, 'permission'>> {
  return {
    ...(await ringSettings.read()),
    asksForExactAlarms: ringSettings.asksForExactAlarms(),
    exactAlarmsAllowedAt: exactAlarmsSeenAllowed(),
    lastBackgroundRun: lastBackgroundRun(),
  };
}

/** Null until known. They are read again whenever the user comes back from the system's settings. */
export function usePhoneFacts(): [PhoneFacts | null, () => void] {
  const permission = usePermission();
  const [facts, setFacts] = useState<Omit<PhoneFacts, 'permission'> | null>(null);
  const reread = useCallback(() => void readFacts().then(setFacts, reportCrash), []);
  useEffect(() => {
    reread();
    const subscription = AppState.addEventListener('change', reread);
    return () => subscription.remove();
  }, [reread, permission]);
  return [facts && permission && { ...facts, permission }, reread];
}
