import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { GUTTER, radius, space, widths } from '@/constants/layout';
import { useFieldInSight } from '@/hooks/useFieldInSight';
import { IconButton } from './IconButton';
import { Backdrop } from './Overlay';
import { Text } from './Text';
import { ToastSlot } from './ToastSlot';
import { webProps } from './web';

export interface SheetPanelProps {
  title: string;
  /** Sets the title in the text font, which keeps a person's name as it was typed. */
  titleIsName?: boolean;
  onClose: () => void;
  /** For a keypad, whose keys must be in their places as soon as they show. */
  isInstant?: boolean;
  /** Ordinary fields work here: the overlay lifts the whole sheet above the keyboard. */
  children: ReactNode;
}

const SLIDE = { duration: 160 };
/** Time for the library to measure its new room. */
const SETTLE_MS = 250;

export function SheetPanel({
  title,
  titleIsName,
  isInstant,
  onClose,
  children,
}: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const margin = Math.max((width - widths.readable) / 2, insets.left, insets.right);
  const sheet = useRef<BottomSheet>(null);
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const fieldInSight = useFieldInSight(scroller);
  const [room, setRoom] = useState<number>();
  const [hasArrived, setHasArrived] = useState(false);

  useEffect(() => {
    // After a resize the library skips a move to the very top, which would leave the sheet's end
    // under the keyboard or off a turned phone.
    const timer = setTimeout(() => {
      sheet.current?.snapToIndex(0);
      setHasArrived(true);
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [room]);

  return (
    // An overlay is a window of its own, so the app's gesture root does not reach it.
    // It takes a browser's first focus, which would scroll a sheet that is still sliding in.
    <GestureHandlerRootView
      {...webProps({ tabIndex: -1 })}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      style={styles.root}
    >
      <BottomSheet
        ref={sheet}
        animateOnMount={!isInstant}
        enablePanDownToClose
        // Only the handle drags, so that a hurried tap on a key never moves the sheet.
        enableContentPanningGesture={false}
        onClose={onClose}
        animationConfigs={SLIDE}
        topInset={insets.top + space.xxl}
        // Over-drag hides padding below the sheet, which a browser can scroll into view for good.
        enableOverDrag={false}
        overDragResistanceFactor={0}
        containerStyle={{ marginHorizontal: margin }}
        // By default a screen reader would meet the whole sheet as one slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={Background}
        handleComponent={Handle}
      >
        <BottomSheetScrollView ref={scroller} {...fieldInSight} keyboardShouldPersistTaps="handled">
          <View
            testID="sheet-content"
            style={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
          >
            <View style={styles.top}>
              <Text role="heading" variant={titleIsName ? 'name' : 'heading'} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="x" label="Close" onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
      {/* Until then, a touch beside the sheet was aimed at where it is about to be. */}
      {hasArrived && <Backdrop onPress={onClose} />}
      <ToastSlot layer="sheet" style={{ marginTop: insets.top }} />
    </GestureHandlerRootView>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactElement {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  root: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  background: {
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.white,
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginVertical: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.line,
  },
  content: { paddingHorizontal: GUTTER, gap: space.sm },
  top: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  title: { flex: 1 },
});
