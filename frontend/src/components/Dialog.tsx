import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusReturn } from '@/device/focus';
import { FormScroller } from '@/device/FormScroller';
import { AboveKeyboard } from '@/device/keyboard';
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

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  centre: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', paddingHorizontal: space.lg },
  dialog: { width: '100%', maxWidth: 440, padding: space.xl },
});
