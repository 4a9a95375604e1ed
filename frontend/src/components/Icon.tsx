import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { palette } from './theme';

export type Glyph = keyof typeof Feather.glyphMap;

export function Icon({
  name,
  size = 20,
  color = palette.quiet,
}: {
  name: Glyph;
  size?: 16 | 20 | 24;
  color?: string;
}): ReactElement {
  return <Feather name={name} size={size} color={color} aria-hidden />;
}
