import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Tap } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { palette } from '@/components/theme';
import { toast } from '@/components/toast';
import { reportCrash } from '@/device/crashReports';
import { notificationPermission } from '@/device/notificationPermission';
import { useReminderText } from './text';
import { askForPermission, usePermission } from './usePermission';

/** Stays until the device allows notifications. Tapping it asks, or leads to where a refusal is undone. */
export function RemindersOffBanner(): ReactElement | null {
  const t = useReminderText();
  const permission = usePermission();
  if (permission === null || permission === 'granted') return null;

  async function enable(): Promise<void> {
    if ((await askForPermission()) === 'granted') return;
    if (Platform.OS === 'web') toast(t('allowInBrowser'));
    else if (permission === 'denied') await notificationPermission.openSettings();
  }

  return (
    <Tap testID="reminders-off-banner" aria-label={t('permissionOff')} onPress={() => void enable().catch(reportCrash)}>
      <Notice
        tone="caution"
        icon="bell-off"
        message={t('permissionOff')}
        action={<Icon name="chevron-right" color={palette.caution} />}
      />
    </Tap>
  );
}
