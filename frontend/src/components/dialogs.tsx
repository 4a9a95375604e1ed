import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useFocusReturn } from '@/device/focus';
import { FormScroller } from '@/device/FormScroller';
import { AboveKeyboard } from '@/device/keyboard';
import { useCommonText } from '@/text/common';
import { Button } from './Button';
import { Card } from './Card';
import { palette, space } from './theme';
import { ToastHost } from './toast';
import { FOCUS_TARGET, Words } from './Words';

export function Dialog({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}): ReactElement {
  useFocusReturn();
  const { top, bottom } = useSafeAreaInsets();
  const clearOfBars = { paddingTop: top + space.xl, paddingBottom: bottom + space.xl };
  return (
    <Modal transparent visible aria-label={title} onRequestClose={onClose}>
      <AboveKeyboard style={styles.scrim}>
        <FormScroller contentContainerStyle={[styles.centre, clearOfBars]}>
          <Card style={styles.dialog}>
            <Words kind="heading" {...FOCUS_TARGET}>
              {title}
            </Words>
            {children}
          </Card>
        </FormScroller>
      </AboveKeyboard>
      <ToastHost inDialog />
    </Modal>
  );
}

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

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  centre: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', paddingHorizontal: space.lg },
  dialog: { width: '100%', maxWidth: 440, padding: space.xl },
});
