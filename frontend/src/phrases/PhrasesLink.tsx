import type { AgeStage } from '@academy/contract/ageStage';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { usePhraseText } from './text';

export function PhrasesLink({ stage }: { stage?: AgeStage }): ReactElement {
  const t = usePhraseText();
  return (
    <Button
      testID="open-phrases"
      look="plain"
      icon="bookmark"
      label={t('title')}
      onPress={() => router.push(stage ? `/phrases?stage=${stage}` : '/phrases')}
    />
  );
}
