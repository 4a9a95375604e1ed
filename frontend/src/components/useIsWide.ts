import { useWindowDimensions } from 'react-native';
import { widths } from './theme';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= widths.wideFrom;
}
