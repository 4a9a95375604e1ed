import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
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
  return (
    <Text {...HEADINGS[kind]} style={[typeScale[kind], { flexShrink: 1 }, !!color && { color }, style]} {...rest} />
  );
}
