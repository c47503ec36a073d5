import { useCallback } from 'react';
import type { ScrollView, View } from 'react-native';
import { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';
import { space } from '@/constants/layout';
import type { Editor } from './editor';

/** A sortable list places its rows only after measuring them, which takes a few frames. */
export const LAYOUT_MS = 120;

export function useScroller(): Pick<Editor, 'scrollRef' | 'reveal'> {
  const scrollRef = useAnimatedRef<ScrollView>();
  const offset = useScrollOffset(scrollRef);

  const reveal = useCallback(
    (view: View | null) => {
      function scroll(): void {
        const scroller = scrollRef.current;
        scroller?.getNativeScrollRef()?.measureInWindow((_x, frameTop, _width, frameHeight) => {
          view?.measureInWindow((_left, top, _across, height) => {
            const toShowTop = top - frameTop - space.md;
            const toShowBottom = top + height + space.md - frameTop - frameHeight;
            const distance = Math.min(toShowTop, Math.max(toShowBottom, 0));
            // A view that has gone meanwhile measures nothing.
            if (distance && height) scroller.scrollTo({ y: offset.get() + distance });
          });
        });
      }
      setTimeout(scroll, LAYOUT_MS);
    },
    [scrollRef, offset],
  );
  return { scrollRef, reveal };
}
