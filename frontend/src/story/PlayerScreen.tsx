import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Page } from '@/components/Page';
import { PlayerNotes } from './PlayerNotes';
import { useFeedbackText } from '@/feedback/text';

export function PlayerScreen(): ReactElement {
  const t = useFeedbackText();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Page scroll={false} overline={t('overline')} title={t('player')}>
      <PlayerNotes childId={id} />
    </Page>
  );
}
