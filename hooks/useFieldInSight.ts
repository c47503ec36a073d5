import { useRef, type RefObject } from 'react';
import { TextInput, type LayoutChangeEvent, type ScrollViewProps, type View } from 'react-native';
import { useKeyboardOpen } from './useWindow';

type Scroller = RefObject<{ scrollTo(place: { y: number }): void } | null>;
type Props = Pick<ScrollViewProps, 'innerViewRef' | 'onLayout'>;

/** Room for a field's label above it, or its hint below. */
const MARGIN = 36;

/**
 * Props for a scroll view that keep the field being typed in above a phone's keyboard. It scrolls
 * once the view has shrunk: on the keyboard's own event, there may be no room yet to scroll into.
 */
export function useFieldInSight(scroller: Scroller): Props {
  const content = useRef<View>(null!);
  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // For a field outside this view, the measuring fails and nothing moves.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y, _w, height) => {
      if (y + height + MARGIN > layout.height) scroller.current?.scrollTo({ y: y - MARGIN });
    });
  }
  return { innerViewRef: content, onLayout: useKeyboardOpen() ? reveal : undefined };
}
