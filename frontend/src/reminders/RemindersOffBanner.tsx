import type { ReactElement } from 'react';
import { Tap } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { palette } from '@/components/theme';
import { Words } from '@/components/Words';
import { reportCrash } from '@/device/crashReports';
import { useMe } from '@/session/useMe';
import { useReminderText } from './text';
import { allowNotifications, usePermission } from './usePermission';

/** Stays until the device allows notifications. Tapping it asks, or leads to where a refusal is undone. */
export function RemindersOffBanner({ explained }: { explained?: boolean }): ReactElement | null {
  const t = useReminderText();
  const { remindersEnabled, reminderEmails } = useMe();
  const permission = usePermission();
  if (permission === null || permission === 'granted') return null;

  return (
    <>
      <Tap
        testID="reminders-off-banner"
        aria-label={t('permissionOff')}
        onPress={() => void allowNotifications().catch(reportCrash)}
      >
        <Notice
          tone="caution"
          icon="bell-off"
          message={t('permissionOff')}
          action={<Icon name="chevron-right" color={palette.caution} />}
        />
      </Tap>
      {explained && <Words kind="small">{t(remindersEnabled && reminderEmails ? 'whyOffEmailed' : 'whyOff')}</Words>}
    </>
  );
}
