import type { SquadSheet } from '@academy/contract/coaching';
import { askFirst } from '@/components/askFirst';
import { toast } from '@/components/toast';
import { useAction } from '@/components/useAction';
import { shareDrafts, type SeenDraft } from './draftSync';
import { useEditorText } from './editorText';
import { useFeedbackText } from './text';
import { useShareWarnings, type NoteToCheck } from './useShareWarnings';

type Sharable = SeenDraft & NoteToCheck;

/** Sharing cannot be undone, so the editor and the note's page both ask first, in the same words. */
export function useSharing(
  sheet: SquadSheet | undefined,
  onShared?: () => void,
): { ask(note: Sharable): Promise<void>; busy: boolean } {
  const t = useFeedbackText();
  const editorText = useEditorText();
  const warningsFor = useShareWarnings(sheet);
  const share = useAction([], async (note: Sharable) => {
    const [result] = await shareDrafts([note]);
    if (result?.outcome === 'changedElsewhere') return toast(t('notSharedToast'));
    toast(t(result?.outcome === 'stored' ? 'sharedToast' : 'alreadySharedToast', { name: note.firstName }));
    onShared?.();
  });
  return {
    busy: share.isPending,
    async ask(note) {
      const warnings = warningsFor(note).map((warning) => `• ${warning}`);
      const agreed = await askFirst({
        title: t('shareTitle', { name: note.firstName }),
        message: [...warnings, t('shareBody')].join('\n\n'),
        confirmLabel: warnings.length > 0 ? editorText('shareAnyway') : t('share'),
        cancelLabel: editorText('notYet'),
        destructive: false,
      });
      if (agreed) share.mutate(note);
    },
  };
}
