import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon } from '@/components/ui/Icon';
import { TOUCH_TARGET } from '@/constants/layout';
import { tick } from '@/device/haptics';
import { useEditor } from './editor';

interface Props {
  items: readonly { id: string }[];
  /**
   * Reads its item from a context. The list hands props on one commit late, which would undo each
   * keystroke in a text field for a moment.
   */
  Row: ComponentType<{ id: string }>;
  gap: number;
  onMove: (id: string, index: number) => void;
}

const DROP_MS = 120;

/** Rows that are reordered by dragging their `DragHandle`. */
export function SortableList({ items, Row, gap, onMove }: Props): ReactElement {
  const { scrollRef } = useEditor();
  const isFocused = useIsFocused();
  // The same list for as long as the order is the same, so that typing leaves the list alone.
  const order = items.map(({ id }) => id).join(' ');
  const ids = useMemo(() => (order ? order.split(' ') : []), [order]);
  const renderItem = useCallback(({ item }: { item: string }) => <Row id={item} />, [Row]);

  return (
    <Sortable.Grid
      // On iOS, gesture-handler 2 loses the touches of a screen that has been covered, and a dragged
      // row sticks. A new grid has new gestures.
      key={String(isFocused)}
      data={ids}
      renderItem={renderItem}
      rowGap={gap}
      scrollableRef={scrollRef}
      customHandle
      dragActivationDelay={0}
      overDrag="vertical"
      enableActiveItemSnap={false}
      reorderTriggerOrigin="touch"
      activeItemScale={1.02}
      // Dimming the others would animate every row, on every pick-up and drop.
      inactiveItemOpacity={1}
      activationAnimationDuration={DROP_MS}
      dropAnimationDuration={DROP_MS}
      itemsLayoutTransitionMode="reorder"
      itemEntering={null}
      itemExiting={null}
      onDragStart={tick}
      onOrderChange={tick}
      onDragEnd={({ key, fromIndex, toIndex }) => {
        if (toIndex !== fromIndex) onMove(key, toIndex);
      }}
    />
  );
}

/** Screen readers and keyboards use "Move up" and "Move down" in the row's sheet instead. */
export function DragHandle(): ReactElement {
  return (
    <Sortable.Handle style={styles.handle}>
      <Icon name="menu" size={18} color="muted" />
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
});
