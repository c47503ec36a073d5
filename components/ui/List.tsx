import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { Freeze } from 'react-freeze';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';
import { webProps } from './web';

/** Otherwise a new order or filter would scroll after the row that was on top. */
const STAYS_PUT = { disabled: true };

/** react-native-web reports the end of a scroll late, and a screen covered by then reads 0. */
function scrollerInSight({ onScroll, ...props }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      {...props}
      onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
    />
  );
}

/**
 * A list of any length. Give it no deferred `data`: FlashList drops its rows' layouts while it
 * renders, and throws if a row that is still on screen reports its size before the commit.
 */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  // In a browser the rows of a covered screen measure nothing, so FlashList would draw them all
  // and lose its place. Not `Activity`, under which it throws when its data shrinks.
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return (
    <Freeze freeze={isCovered}>
      <FlashList
        maintainVisibleContentPosition={STAYS_PUT}
        keyboardShouldPersistTaps="handled"
        {...webProps({ renderScrollComponent: scrollerInSight })}
        {...props}
      />
    </Freeze>
  );
}
