import type { AgeStage } from '@academy/contract/ageStage';
import type { SquadSheet } from '@academy/contract/coaching';
import { shareWarnings, type NoteWords } from '@academy/contract/shareWarnings';
import { useEditorText } from './editorText';
import { useKeptDrafts } from './keptDrafts';

export interface NoteToCheck {
  childId: string;
  firstName: string;
  stage: AgeStage;
  values: NoteWords;
}

/** The warnings as sentences. Sharing never waits for the squad: without it, the checks on teammates are skipped. */
export function useShareWarnings(sheet: SquadSheet | undefined): (note: NoteToCheck) => string[] {
  const t = useEditorText();
  const kept = useKeptDrafts();
  const squad = (sheet?.players ?? []).map(({ id, firstName, lastInitial, lastNote, drafts }) => {
    const onDevice = Object.values(kept).flatMap(({ childId, values }) => (childId === id ? [values] : []));
    const saved = drafts.filter(({ draftKey }) => !kept[draftKey]);
    return {
      id,
      firstName,
      lastInitial,
      bodies: [...onDevice, ...saved, ...(lastNote ? [lastNote] : [])].map(({ body }) => body),
    };
  });
  return ({ childId, firstName, stage, values }) => {
    const lastInitial = squad.find(({ id }) => id === childId)?.lastInitial;
    const teammates = squad.filter(({ id }) => id !== childId);
    return shareWarnings(values, { stage, firstName, lastInitial, teammates }).map(({ kind, ...details }) =>
      t(kind, { ...details, name: firstName }),
    );
  };
}
