import { Platform } from 'react-native';
import { useIsWide } from '@/components/useIsWide';

const LETTERS_PER_LINE = { narrow: 32, wide: 90 };

/** A browser's text box does not grow with its words as a phone's does, so its height is worked out from their number. */
export function useWebRows(text: string): number | undefined {
  const perLine = LETTERS_PER_LINE[useIsWide() ? 'wide' : 'narrow'];
  if (Platform.OS !== 'web') return undefined;
  return text.split('\n').reduce((rows, line) => rows + (Math.ceil(line.length / perLine) || 1), 0);
}
