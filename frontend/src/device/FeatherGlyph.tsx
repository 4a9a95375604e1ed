import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export interface GlyphProps {
  name: keyof typeof Feather.glyphMap;
  size: number;
  color: string;
}

export function FeatherGlyph({ name, size, color }: GlyphProps): ReactElement {
  // Feather would load its font itself, but throws when that fails, as it does when the signal drops.
  const [ready] = useFonts(Feather.font);
  if (!ready) return <View style={{ width: size, height: size }} />;
  return <Feather name={name} size={size} color={color} aria-hidden />;
}
