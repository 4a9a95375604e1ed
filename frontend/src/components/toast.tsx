import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { corner, lift, palette, space, widths } from './theme';
import { Words } from './Words';

const SHOWN_MS = 5000;
const CLEAR_OF_TABS = 84;
const useToast = create<{ message: string | null }>(() => ({ message: null }));
let hiding: ReturnType<typeof setTimeout> | undefined;

export function toast(message: string): void {
  clearTimeout(hiding);
  useToast.setState({ message });
  AccessibilityInfo.announceForAccessibility(message);
  hiding = setTimeout(() => useToast.setState({ message: null }), SHOWN_MS);
}

export function ToastHost(): ReactElement | null {
  const { message } = useToast();
  const { bottom } = useSafeAreaInsets();
  if (!message) return null;
  return (
    <View style={[styles.host, { bottom: bottom + CLEAR_OF_TABS }]}>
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
