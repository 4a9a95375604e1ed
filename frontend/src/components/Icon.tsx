import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { View } from 'react-native';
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
  // Feather would load its font itself, but throws when that fails, as it does when the signal drops.
  const [ready] = useFonts(Feather.font);
  if (!ready) return <View style={{ width: size, height: size }} />;
  return <Feather name={name} size={size} color={color} aria-hidden />;
}
