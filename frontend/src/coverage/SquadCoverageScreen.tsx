import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Page } from '@/components/Page';
import { useMe } from '@/session/useMe';
import { SquadPlayers } from './SquadPlayers';
import { useCoverageText } from './text';

export function SquadCoverageScreen(): ReactElement {
  const t = useCoverageText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const squad = useMe().squads.find((each) => each.id === id);
  return (
    <Page scroll={false} overline={t('overline')} title={squad?.name ?? t('players')}>
      <SquadPlayers squadId={id} />
    </Page>
  );
}
