import type { ReactElement } from 'react';
import { create } from 'zustand';
import { useCommonText } from '@/text/common';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Words } from './Words';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** True by default. */
  destructive?: boolean;
}

const useQuestion = create<{ open: (Question & { answer: (agreed: boolean) => void }) | null }>(() => ({ open: null }));

export function askFirst(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    function answer(agreed: boolean): void {
      useQuestion.setState({ open: null });
      resolve(agreed);
    }
    useQuestion.setState({ open: { ...question, answer } });
  });
}

export function QuestionHost(): ReactElement | null {
  const t = useCommonText();
  const { open } = useQuestion();
  if (!open) return null;
  return (
    <Dialog title={open.title} onClose={() => open.answer(false)}>
      <Words>{open.message}</Words>
      <Button
        testID="confirm-yes"
        look={open.destructive === false ? 'primary' : 'danger'}
        label={open.confirmLabel}
        onPress={() => open.answer(true)}
      />
      <Button
        testID="confirm-no"
        look="secondary"
        label={open.cancelLabel ?? t('cancel')}
        onPress={() => open.answer(false)}
      />
    </Dialog>
  );
}
