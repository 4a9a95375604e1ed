import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { TITLE_MAX_SCALE, typeScale } from './theme';

interface WordsProps extends TextProps {
  kind?: keyof typeof typeScale;
  color?: string;
}

/** Lets a page or a dialog start a browser's focus at its heading. */
export const FOCUS_TARGET: object = Platform.OS === 'web' ? { tabIndex: -1 } : {};

const HEADINGS: Record<string, object> = {
  title: { role: 'heading', 'aria-level': 1, maxFontSizeMultiplier: TITLE_MAX_SCALE, ...FOCUS_TARGET },
  heading: { role: 'heading', 'aria-level': 2 },
};

export function Words({ kind = 'body', color, style, ...rest }: WordsProps): ReactElement {
  return <Text {...HEADINGS[kind]} style={[styles[kind], styles.shrink, !!color && { color }, style]} {...rest} />;
}

// On the web a registered style is compiled once, and a plain object on every render.
const styles = StyleSheet.create({ ...typeScale, shrink: { flexShrink: 1, minWidth: 0, maxWidth: '100%' } });
