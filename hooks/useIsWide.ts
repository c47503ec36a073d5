import { useWindowDimensions } from 'react-native';
import { widths } from '@/constants/layout';

/** Whether two columns fit. Follows rotation and split screen. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= widths.twoColumns;
}
