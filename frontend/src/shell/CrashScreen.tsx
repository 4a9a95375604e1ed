import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { queryClient } from '@/api/cache';
import { OFFLINE_CACHE_KEY } from '@/api/offlineCache';
import { reportCrash } from '@/device/crashReports';
import { storage } from '@/device/storage';
import { useCommonText } from '@/text/common';
import { ProblemScreen } from './ProblemScreen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const t = useCommonText();
  useEffect(() => reportCrash(error), [error]);

  // The answer that broke a screen would break it again.
  function startAfresh(): void {
    queryClient.clear();
    storage.removeItem(OFFLINE_CACHE_KEY);
    void retry();
  }

  return <ProblemScreen title={t('crashed')} hint={t('crashedHint')} retry={startAfresh} />;
}
