import type { Player } from '@academy/contract/feedback';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Column } from '@/components/Stack';
import { unlistedKey } from './drafts';
import { useKeptDrafts } from './keptDrafts';
import { findPlayer, useCoachedSheets } from './squadSheets';
import { StageChoice } from './StageChoice';
import { useFeedbackText } from './text';

/** What a player's own coach can do from their page. */
export function CoachActions({ player: { id } }: { player: Pick<Player, 'id'> }): ReactElement {
  const t = useFeedbackText();
  const kept = useKeptDrafts();
  const player = findPlayer(useCoachedSheets().data, id)?.player;
  return (
    <Column gap="xs">
      <Button
        testID="write-feedback"
        icon="edit-3"
        label={t(player && unlistedKey(player, kept) ? 'resume' : 'write')}
        onPress={() => router.push(`/feedback/edit?childId=${id}`)}
      />
      {player && <StageChoice player={player} current={player.stage} />}
    </Column>
  );
}
