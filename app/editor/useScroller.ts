import { useCallback, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { space } from '@/constants/layout';
import type { Editor } from './editor';

/** A sortable list places its rows only after measuring them, which takes a few frames. */
export const LAYOUT_MS = 120;
/** How long that can take on a busy phone. */
const SLOW_LAYOUT_MS = 2000;

/** React Native's types leave out this method of its `ScrollView`. */
type Scrollable = ScrollView & { getInnerViewRef(): View | null };

interface Scroller extends Pick<Editor, 'scrollRef' | 'reveal'> {
  /** Follows a view that was revealed before the lists around it had grown. */
  onContentSizeChange: () => void;
}

export function useScroller(): Scroller {
  const scrollRef = useAnimatedRef<ScrollView>();
  const latest = useRef<{ view: View | null; at: number }>({ view: null, at: 0 });

  const scrollToLatest = useCallback(() => {
    const scroller = scrollRef.current as Scrollable | null;
    scroller?.getNativeScrollRef()?.measureInWindow((_x, frameTop, _width, frameHeight) => {
      // Measured, since a browser reports the offset too seldom while it is scrolling.
      scroller.getInnerViewRef()?.measureInWindow((_innerLeft, contentTop) => {
        latest.current.view?.measureInWindow((_left, top, _across, height) => {
          const toShowTop = top - frameTop - space.md;
          const toShowBottom = top + height + space.md - frameTop - frameHeight;
          const distance = Math.min(toShowTop, Math.max(toShowBottom, 0));
          // A view that has gone meanwhile measures nothing.
          if (distance && height) scroller.scrollTo({ y: frameTop - contentTop + distance });
        });
      });
    });
  }, [scrollRef]);

  const reveal = useCallback(
    (view: View | null) => {
      latest.current = { view, at: Date.now() };
      setTimeout(scrollToLatest, LAYOUT_MS);
    },
    [scrollToLatest],
  );

  function onContentSizeChange(): void {
    if (Date.now() - latest.current.at < SLOW_LAYOUT_MS) setTimeout(scrollToLatest, LAYOUT_MS);
  }

  return { scrollRef, reveal, onContentSizeChange };
}
