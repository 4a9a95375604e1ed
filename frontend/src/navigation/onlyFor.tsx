import type { Role } from '@academy/contract/people';
import { router } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { Blank } from '@/components/states';
import { useMe } from '@/session/useMe';
import { useCommonText } from '@/text/common';

export function MissingScreen(): ReactElement {
  const t = useCommonText();
  const home = <Button testID="go-home" label={t('goHome')} onPress={() => router.replace('/')} />;
  return (
    <Page title={t('missingTitle')}>
      <Blank icon="compass" title={t('missingBody')} action={home} />
    </Page>
  );
}

/** Hides a route from other roles. The server refuses them anyway. */
export function onlyFor(roles: Role[], Screen: ComponentType): ComponentType {
  return function GuardedScreen() {
    return roles.includes(useMe().role) ? <Screen /> : <MissingScreen />;
  };
}
