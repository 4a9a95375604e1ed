import type { AgeStage } from '@academy/contract/ageStage';
import type { Player } from '@academy/contract/feedback';
import type { NoteWords } from '@academy/contract/shareWarnings';
import { askFirst } from '@/components/dialogs';
import { toast } from '@/components/toast';
import { useFeedbackText } from './text';
import { useShareWarnings } from './useShareWarnings';

/** Sharing cannot be undone, so the editor and the note's page both ask first, in the same words. */
export function useSharing(
  child: Pick<Player, 'id' | 'firstName'>,
  stage: AgeStage,
  canShare: boolean,
): { confirm(note: NoteWords): Promise<boolean>; announce(): void } {
  const t = useFeedbackText();
  const name = child.firstName;
  const warningsFor = useShareWarnings(child, stage, canShare);
  return {
    confirm: (note) =>
      askFirst({
        title: t('shareTitle', { name }),
        message: [...warningsFor(note), t('shareBody')].join('\n\n'),
        confirmLabel: t('share'),
        destructive: false,
      }),
    announce: () => toast(t('sharedToast', { name })),
  };
}
