import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { typeScale } from './theme';

interface WordsProps extends TextProps {
  kind?: keyof typeof typeScale;
  color?: string;
}

const HEADINGS: Record<string, object> = {
  title: { role: 'heading', 'aria-level': 1 },
  heading: { role: 'heading', 'aria-level': 2 },
};

export function Words({ kind = 'body', color, style, ...rest }: WordsProps): ReactElement {
  return <Text {...HEADINGS[kind]} style={[styles[kind], styles.shrink, !!color && { color }, style]} {...rest} />;
}

// On the web a registered style is compiled once, and a plain object on every render.
const styles = StyleSheet.create({ ...typeScale, shrink: { flexShrink: 1, minWidth: 0, maxWidth: '100%' } });
