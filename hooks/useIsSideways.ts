import { useWindowDimensions } from 'react-native';

const LOW_WINDOW = 500;

/** Whether this is a phone on its side, where width is cheap and every line of height counts. */
export function useIsSideways(): boolean {
  const { width, height } = useWindowDimensions();
  return height < LOW_WINDOW && width > height;
}
