import { askFirst } from '@/components/dialogs';
import { toast } from '@/components/toast';
import { useFeedbackText } from './text';

/** Sharing cannot be undone, so the editor and the note's page both ask first, in the same words. */
export function useSharing(name: string): { confirm(): Promise<boolean>; announce(): void } {
  const t = useFeedbackText();
  return {
    confirm: () =>
      askFirst({
        title: t('shareTitle', { name }),
        message: t('shareBody'),
        confirmLabel: t('share'),
        destructive: false,
      }),
    announce: () => toast(t('sharedToast', { name })),
  };
}
