import { useEffect, useState, type ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Toggle } from '@/components/forms/Toggle';
import { biometrics } from '@/device/biometrics';
import { reportCrash } from '@/device/crashReports';
import { setLockEnabled, useLock } from './store';
import { useLockText } from './text';

export function LockToggle(): ReactElement | null {
  const t = useLockText();
  const { enabled } = useLock();
  const [offered, setOffered] = useState(false);
  useEffect(() => void biometrics.isSetUp().then(setOffered, reportCrash), []);
  if (!offered && !enabled) return null;
  return (
    <Card>
      <Toggle
        testID="app-lock"
        label={t('toggle')}
        hint={t('hint')}
        value={enabled}
        onChange={(on) => void setLockEnabled(on)}
      />
    </Card>
  );
}
