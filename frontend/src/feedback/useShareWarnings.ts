import type { AgeStage } from '@academy/contract/ageStage';
import type { Player } from '@academy/contract/feedback';
import { MAX_PAGE_SIZE, type Paged } from '@academy/contract/http';
import { shareWarnings, type NoteWords } from '@academy/contract/shareWarnings';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/api/client';
import { usePhraseText } from './phraseText';

/** The warnings as sentences. Sharing never waits for the squad: without it, only the check for names is skipped. */
export function useShareWarnings(
  child: Pick<Player, 'id' | 'firstName'>,
  stage: AgeStage,
  enabled: boolean,
): (note: NoteWords) => string[] {
  const t = usePhraseText();
  const { data } = useQuery({
    queryKey: ['people', 'coached'],
    queryFn: () => api.get<Paged<Player>>('/players', { limit: MAX_PAGE_SIZE }),
    enabled,
  });
  const players = data?.items ?? [];
  const squadId = players.find(({ id }) => id === child.id)?.squadId;
  const squadNames = players.filter((player) => player.squadId === squadId).map(({ firstName }) => firstName);

  return (note) => {
    const warnings = shareWarnings(note, { stage, firstName: child.firstName, squadNames });
    const lines = warnings.map(({ kind, ...details }) => `• ${t(kind, { ...details, name: child.firstName })}`);
    return lines.length > 0 ? [...lines, t('adviceOnly')] : [];
  };
}
