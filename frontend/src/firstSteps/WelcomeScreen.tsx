import { UNNAMED } from '@academy/contract/people';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { refreshTopics } from '@/api/cache';
import { Entrance } from '@/auth/Entrance';
import { useAuthText } from '@/auth/text';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { IconHeading } from '@/components/headings';
import { Column } from '@/components/Stack';
import { Words } from '@/components/Words';
import { reportCrash } from '@/device/crashReports';
import { notificationPermission } from '@/device/notificationPermission';
import { ringSettings } from '@/device/ringSettings';
import { RenameButton } from '@/people/Rename';
import { useFirstRunRules } from '@/privacy/useFirstRunRules';
import { ExactAlarmsStep } from '@/reminders/ExactAlarmsStep';
import { finishFirstRun, useFirstRun } from '@/session/firstRun';
import { useMe } from '@/session/useMe';

export function WelcomeScreen(): ReactElement {
  const t = useAuthText();
  const me = useMe();
  const rules = useFirstRunRules();
  const { done, leadsTo } = useFirstRun();
  const [asksExactAlarms, setAsksExactAlarms] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (done) router.replace(leadsTo);
    }, [done, leadsTo]),
  );

  async function askPermission(): Promise<void> {
    const granted = (await notificationPermission.request().catch(reportCrash)) === 'granted';
    // Reminders re-sync on a refresh, and can now be held.
    if (granted) void refreshTopics('people');
    if (granted && ringSettings.asksForExactAlarms()) setAsksExactAlarms(true);
    else finishFirstRun();
  }

  function continueBy(step: () => unknown): void {
    rules.accept();
    step();
  }

  const name = me.displayName;
  const isUnnamed = Object.values(UNNAMED).includes(name);
  const heading = {
    tabName: t('welcomeUnnamed'),
    overline: me.club.name,
    headline: t(isUnnamed ? 'welcomeUnnamed' : 'welcome', { name }),
  };
  if (asksExactAlarms) {
    return (
      <Entrance key="exact-alarms" {...heading}>
        <ExactAlarmsStep onDone={finishFirstRun} />
      </Entrance>
    );
  }
  return (
    <Entrance {...heading}>
      {isUnnamed && (
        <RowCard
          title={t('askName')}
          detail={t('askNameHint', { name })}
          trailing={<RenameButton userId="me" displayName="" />}
        />
      )}
      {rules.text}
      <IconHeading icon="bell" tone="action" title={t('permissionTitle')} />
      <Words>{t('permissionBody')}</Words>
      <Words kind="small">{t('permissionHint')}</Words>
      {rules.statement}
      <Column gap="xs">
        <Button testID="allow-notifications" label={t('allow')} onPress={() => continueBy(askPermission)} />
        <Button testID="not-now" look="plain" label={t('notNow')} onPress={() => continueBy(finishFirstRun)} />
      </Column>
    </Entrance>
  );
}
