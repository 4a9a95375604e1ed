import { useWindowDimensions } from 'react-native';
import { widths } from './theme';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= widths.wideFrom;
}

/** Large text on a small screen. Things then go one above another, and decoration gives way. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < widths.crampedBelow;
}
