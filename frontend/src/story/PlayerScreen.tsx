import type { ReactElement } from 'react';
import { Page } from '@/components/Page';
import { useRouteIds } from '@/components/useRouteIds';
import { PlayerNotes } from './PlayerNotes';
import { useStoryText } from './text';

export function PlayerScreen(): ReactElement {
  const t = useStoryText();
  const { id } = useRouteIds<{ id: string }>();
  return (
    <Page scroll={false} overline={t('overline')} title={t('player')}>
      <PlayerNotes childId={id} />
    </Page>
  );
}
