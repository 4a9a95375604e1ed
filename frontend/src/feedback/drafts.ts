import type { AgeStage } from '@academy/contract/ageStage';
import type { CoachedPlayer } from '@academy/contract/coaching';
import type { Feedback, FeedbackContent } from '@academy/contract/feedback';
import { onWipe } from '@/session/store';
import type { SeenDraft } from './draftSync';
import { keepDraft, markKeptDraft, type KeptDraft, type KeptDrafts } from './keptDrafts';
import { saysTheSame, tidied } from './noteContent';

/** One note being written: what this device holds, over what the server holds, over a blank. */
export interface Draft extends SeenDraft {
  stage: AgeStage;
  kept: KeptDraft | undefined;
  saved: Feedback | undefined;
  /** Another device's version, until the coach chooses between the two. */
  rival: Feedback | undefined;
  change(fields: Partial<FeedbackContent>): void;
}

let lastTyped: FeedbackContent | undefined;
onWipe(() => (lastTyped = undefined));

/** The server trims what it saves. Showing its copy would take away the space that was typed before a pause. */
function asTyped(saved: Feedback): FeedbackContent {
  return lastTyped && saysTheSame(lastTyped, saved) ? lastTyped : tidied(saved);
}

/** Another note may have closed a target since it was marked. The coach no longer sees that mark, so it must not go. */
function withOpenTargetsOnly(values: FeedbackContent, { openTargets }: CoachedPlayer): FeedbackContent {
  const targetReviews = values.targetReviews.filter(({ targetId }) => openTargets.some(({ id }) => id === targetId));
  return { ...values, targetReviews };
}

export function draftOf(
  player: CoachedPlayer,
  key: string,
  keptDrafts: KeptDrafts,
  blank: FeedbackContent,
  saved = player.drafts.find(({ draftKey }) => draftKey === key),
): Draft {
  const kept = keptDrafts[key];
  const isCorrection = saved?.visibility === 'shared';
  const written = kept?.values ?? (saved ? asTyped(saved) : blank);
  const values = isCorrection ? written : withOpenTargetsOnly(written, player);
  const baseRevision = kept?.baseRevision ?? saved?.revision ?? 0;
  const isOvertaken = !!kept?.held && !!saved && saved.revision > baseRevision && !saysTheSame(written, saved);
  return {
    key,
    childId: player.id,
    stage: saved?.stage ?? player.stage,
    values,
    baseRevision,
    kept,
    saved,
    rival: isOvertaken ? saved : undefined,
    change(fields) {
      const changed = { ...values, ...fields };
      lastTyped = changed;
      keepDraft(
        key,
        !saved && JSON.stringify(changed) === JSON.stringify(blank) ? null : changed,
        player.id,
        baseRevision,
      );
      if (isCorrection || (kept?.held && !saved)) markKeptDraft(key, { held: isCorrection ? 'correction' : undefined });
    },
  };
}

/** The keys of a player's unshared notes, on the device or the server. */
export function unfinishedKeys(player: CoachedPlayer, keptDrafts: KeptDrafts): string[] {
  const kept = Object.entries(keptDrafts).filter(
    ([, { childId, held }]) => childId === player.id && held !== 'correction',
  );
  return [...new Set([...kept.map(([key]) => key), ...player.drafts.map(({ draftKey }) => draftKey)])];
}

/** A note that the server has never had is in no list, so "Write feedback" goes back to it. */
export function unlistedKey(player: CoachedPlayer, keptDrafts: KeptDrafts): string | undefined {
  return unfinishedKeys(player, keptDrafts).find((key) => !player.drafts.some(({ draftKey }) => draftKey === key));
}
