import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { Blank } from '@/components/states';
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
