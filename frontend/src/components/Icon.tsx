import type { ReactElement } from 'react';
import { FeatherGlyph, type GlyphProps } from '@/device/FeatherGlyph';
import { palette } from './theme';

export type Glyph = GlyphProps['name'];

export function Icon({
  name,
  size = 20,
  color = palette.quiet,
}: {
  name: Glyph;
  size?: 16 | 20 | 24;
  color?: string;
}): ReactElement {
  return <FeatherGlyph name={name} size={size} color={color} />;
}
