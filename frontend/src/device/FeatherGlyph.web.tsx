import fontUrl from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf';
import codePoints from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { create } from 'zustand';
import type { GlyphProps } from './FeatherGlyph';

// A browser loads fonts by itself, which spares the sign-in Expo's font and asset loaders.
const font = new FontFace('feather', `url("${fontUrl}")`, { display: 'block' });
document.fonts.add(font);
const useFontFailed = create(() => false);
font.loaded.catch(() => useFontFailed.setState(true));

export function FeatherGlyph({ name, size, color }: GlyphProps): ReactElement {
  const failed = useFontFailed();
  return (
    <Text aria-hidden style={[styles.glyph, { color, fontSize: size, lineHeight: size, width: size, height: size }]}>
      {!failed && String.fromCodePoint(codePoints[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: 'feather', fontWeight: 'normal', userSelect: 'none' },
});
