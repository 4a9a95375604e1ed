import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { refreshTopics } from '@/api/cache';
import { Medallion } from '@/components/Badges';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Stack';
import { Words } from '@/components/Words';
import { notificationPermission } from '@/device/notificationPermission';
import { useFirstRunRules } from '@/privacy/useFirstRunRules';
import { finishFirstRun, useFirstRun } from '@/session/firstRun';
import { useMe } from '@/session/useMe';
import { Entrance } from './Entrance';
import { useAuthText } from './text';

async function askPermission(): Promise<void> {
  try {
    // Reminders re-sync on a refresh, and can now be held.
    if ((await notificationPermission.request()) === 'granted') void refreshTopics('people');
  } finally {
    finishFirstRun();
  }
}

export function WelcomeScreen(): ReactElement {
  const t = useAuthText();
  const me = useMe();
  const rules = useFirstRunRules();
  const done = useFirstRun((state) => state.done);
  useFocusEffect(
    useCallback(() => {
      if (done) router.replace('/');
    }, [done]),
  );

  function continueBy(step: () => unknown): void {
    rules.accept();
    step();
  }

  return (
    <Entrance overline={me.club.name} headline={t('welcome', { name: me.displayName })}>
      {rules.text}
      <Row gap="md">
        <Medallion icon="bell" tone="action" />
        <Words kind="heading">{t('permissionTitle')}</Words>
      </Row>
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
