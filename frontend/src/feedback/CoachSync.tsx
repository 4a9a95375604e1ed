import type { PlayerPage } from '@academy/contract/playerStory';
import { useEffect } from 'react';
import { onTopicRefreshed } from '@/api/cache';
import { api } from '@/api/client';
import { refusalOf } from '@/api/failures';
import { warnBeforeUnload } from '@/device/unload';
import { usePhrases } from '@/phrases/queries';
import { useMe } from '@/session/useMe';
import { useDraftSync } from './draftSync';
import { dropDraftsAbout, useKeptDrafts } from './keptDrafts';
import { findPlayer, refreshSheets, useCoachedSheets } from './squadSheets';

/** A child moving between two of the coach's squads is briefly on neither sheet, so only the server's word drops typing. */
async function dropTypingIfGone(childId: string): Promise<void> {
  const isGone = await api.get<PlayerPage>(`/players/${childId}/feedback`).then(
    ({ player }) => !player.canWrite,
    (error: unknown) => refusalOf(error)?.code === 'not_found',
  );
  if (isGone) dropDraftsAbout([childId]);
}

/** From sign-in, whatever is on screen: keeps what a round needs on the device, and sends drafts when it can. */
export function CoachSync(): null {
  const sheets = useCoachedSheets();
  const kept = useKeptDrafts();
  usePhrases(useMe().role === 'coach');
  useDraftSync();

  // Closing a tab may erase what the server does not have yet.
  const hasKept = Object.keys(kept).length > 0;
  useEffect(() => (hasKept ? warnBeforeUnload() : undefined), [hasKept]);

  // A sheet holds its squad's events and who is going to them.
  useEffect(() => onTopicRefreshed((topic) => (topic === 'events' || topic === 'people') && refreshSheets()), []);

  // A former coach loses sight of a child, and that includes what they had begun to type.
  const typedAbout = sheets.isSettled ? [...new Set(Object.values(kept).map(({ childId }) => childId))] : [];
  const unlisted = typedAbout.filter((childId) => !findPlayer(sheets.data, childId)).join();
  useEffect(() => {
    if (unlisted) for (const childId of unlisted.split(',')) void dropTypingIfGone(childId);
  }, [unlisted]);
  return null;
}
