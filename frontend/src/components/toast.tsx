import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useIsKeyboardOpen } from '@/device/keyboard';
import { corner, lift, palette, space, widths } from './theme';
import { Words } from './Words';

const SHOWN_MS = 5000;
const CLEAR_OF_BARS = 84;
const useToast = create<{ message: string | null; dialogs: number }>(() => ({ message: null, dialogs: 0 }));
let hiding: ReturnType<typeof setTimeout> | undefined;

export function toast(message: string): void {
  clearTimeout(hiding);
  useToast.setState({ message });
  AccessibilityInfo.announceForAccessibility(message);
  hiding = setTimeout(() => useToast.setState({ message: null }), SHOWN_MS);
}

const countDialog = (change: number): void => useToast.setState(({ dialogs }) => ({ dialogs: dialogs + change }));

/** A dialog and the keyboard both lie over the app, so a dialog has a host of its own, and typing moves it up. */
export function ToastHost({ inDialog = false }: { inDialog?: boolean }): ReactElement | null {
  const { message, dialogs } = useToast();
  const { top, bottom } = useSafeAreaInsets();
  const typing = useIsKeyboardOpen();
  useEffect(() => {
    if (!inDialog) return;
    countDialog(1);
    return () => countDialog(-1);
  }, [inDialog]);
  if (!message || (dialogs > 0 && !inDialog)) return null;
  return (
    <View style={[styles.host, typing ? { top: top + CLEAR_OF_BARS } : { bottom: bottom + CLEAR_OF_BARS }]}>
      <View role="alert" testID="toast" style={styles.toast}>
        <Words kind="label" color={palette.onNavy}>
          {message}
        </Words>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    backgroundColor: palette.text,
    borderRadius: corner.control,
    padding: space.lg,
    maxWidth: widths.form,
    boxShadow: lift.floating,
  },
});
