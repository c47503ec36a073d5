import { useEffect, useState } from 'react';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';
import { widths } from '@/constants/layout';
import { LARGEST_SCALE } from '@/constants/typography';

/** Whether two columns fit. Follows rotation and split screen. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= widths.twoColumns;
}

/** How much larger than usual the app's text is, for the room that is kept for it. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, LARGEST_SCALE);
}

const LOW_WINDOW = 500;

/** Whether this is a phone on its side, where width is cheap and every line of height counts. */
export function useIsSideways(): boolean {
  const { width, height } = useWindowDimensions();
  return height < LOW_WINDOW && width > height;
}

/** Whether the on-screen keyboard is up. Always false in a browser. */
export function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    // Only iOS announces the keyboard before it moves.
    const when = Platform.OS === 'ios' ? 'Will' : 'Did';
    const shown = Keyboard.addListener(`keyboard${when}Show`, () => setOpen(true));
    const hidden = Keyboard.addListener(`keyboard${when}Hide`, () => setOpen(false));
    return () => {
      shown.remove();
      hidden.remove();
    };
  }, []);
  return open;
}

/**
 * `useIsSideways` as of the last change of width. A browser's keyboard lowers the window too, and
 * moving the search field then would close that keyboard.
 */
export function useIsTurned(): boolean {
  const now = { width: useWindowDimensions().width, isSideways: useIsSideways() };
  const [kept, keep] = useState(now);
  if (kept.width !== now.width) keep(now);
  return kept.isSideways;
}
