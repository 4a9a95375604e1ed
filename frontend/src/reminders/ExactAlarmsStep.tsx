import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { IconHeading } from '@/components/headings';
import { Column } from '@/components/Stack';
import { Words } from '@/components/Words';
import { reportCrash } from '@/device/crashReports';
import { allowExactAlarms } from './exactAlarms';
import { useReminderText } from './text';

/** The second step of first-run on Android. */
export function ExactAlarmsStep({ onDone }: { onDone: () => void }): ReactElement {
  const t = useReminderText();
  return (
    <>
      <IconHeading icon="clock" tone="action" title={t('onTimeTitle')} />
      <Words>{t('onTimeBody')}</Words>
      <Words kind="small">{t('onTimeHint')}</Words>
      <Column gap="xs">
        <Button
          testID="allow-exact-alarms"
          label={t('onTimeOpen')}
          onPress={() => void allowExactAlarms().catch(reportCrash).finally(onDone)}
        />
        <Button testID="skip-exact-alarms" look="plain" label={t('onTimeSkip')} onPress={onDone} />
      </Column>
    </>
  );
}
