import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { create } from 'zustand';
import type { GlyphProps } from './FeatherGlyph';

// A browser loads a font by itself, where Feather would wait for it and draw every icon twice.
const font = new FontFace('feather', `url("${Feather.font.feather}")`, { display: 'block' });
document.fonts.add(font);
const useFontFailed = create(() => false);
font.loaded.catch(() => useFontFailed.setState(true));

export function FeatherGlyph({ name, size, color }: GlyphProps): ReactElement {
  const failed = useFontFailed();
  return (
    <Text aria-hidden style={[styles.glyph, { color, fontSize: size, lineHeight: size, width: size, height: size }]}>
      {!failed && String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: 'feather', fontWeight: 'normal', userSelect: 'none' },
});
