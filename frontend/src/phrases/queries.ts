import type { AgeStage } from '@academy/contract/ageStage';
import type { Paged } from '@academy/contract/http';
import { CORNERS, type Phrase, type PointKind } from '@academy/contract/phrases';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/api/client';
import type { Loadable } from '@/components/states';

const FRESH_MS = 60_000;
const GROUPS = ['own', ...CORNERS, 'goalkeeping'] as const;

interface PhraseGroup {
  name: (typeof GROUPS)[number];
  phrases: Phrase[];
}

/** Kept with the feedback topic, so it is there offline. Each step of a round mounts it, so it stays fresh a while. */
export function usePhrases(enabled = true): Loadable<Phrase[]> {
  return useQuery({
    queryKey: ['feedback', 'phrases'],
    queryFn: async () => (await api.get<Paged<Phrase>>('/phrases')).items,
    staleTime: FRESH_MS,
    enabled,
  });
}

function groupOf({ isOwn, forGoalkeepers, corner }: Phrase): PhraseGroup['name'] {
  if (isOwn) return 'own';
  return forGoalkeepers ? 'goalkeeping' : corner;
}

export function groupPhrases(bank: Phrase[], stage: AgeStage, kind: PointKind): PhraseGroup[] {
  const suited = bank.filter((phrase) => phrase.stage === stage && phrase.kind === kind);
  return GROUPS.map((name) => ({ name, phrases: suited.filter((phrase) => groupOf(phrase) === name) })).filter(
    ({ phrases }) => phrases.length > 0,
  );
}
