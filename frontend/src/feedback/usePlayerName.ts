import type { Player } from '@academy/contract/feedback';
import { childName } from '@academy/contract/people';
import { useFeedbackText } from './text';

/** "Sam T.", with a guardian's name when staff could mistake them for a teammate. */
export function usePlayerName(player: Player): string {
  const t = useFeedbackText();
  const name = childName(player);
  return player.guardianHint ? t('namesake', { name, guardian: player.guardianHint }) : name;
}
