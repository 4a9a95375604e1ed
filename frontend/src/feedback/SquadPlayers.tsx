import type { Player } from '@academy/contract/feedback';
import { childName } from '@academy/contract/people';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { usePaged } from '@/api/usePaged';
import { Medallion } from '@/components/Badges';
import { RowCard } from '@/components/Card';
import { PagedList } from '@/components/PagedList';
import { useClubTime } from '@/session/useClubTime';
import { useFeedbackText } from './text';
import { usePlayerName } from './usePlayerName';

function PlayerRow({ player }: { player: Player }): ReactElement {
  const t = useFeedbackText();
  const time = useClubTime();
  const name = usePlayerName(player);
  return (
    <RowCard
      testID={`player-${player.id}`}
      leading={<Medallion name={childName(player)} tone="action" />}
      title={name}
      detail={
        player.lastSharedAt ? t('lastShared', { date: time.show(player.lastSharedAt, 'date') }) : t('neverShared')
      }
      onPress={() => router.push(`/players/${player.id}`)}
    />
  );
}

export function SquadPlayers({ squadId, above }: { squadId: string; above: ReactNode }): ReactElement {
  const t = useFeedbackText();
  const players = usePaged<Player>('feedback', '/players', { squadId });
  return (
    <PagedList
      testID="squad-players"
      query={players}
      header={above}
      renderItem={(player) => <PlayerRow player={player} />}
      empty={{ icon: 'users', title: t('noPlayers'), hint: t('noPlayersHint') }}
    />
  );
}
