import { NavigationContext } from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { create } from 'zustand';
import { colors } from '@/constants/colors';
import { FLOATING_SHADOW, radius, space, TOUCH_TARGET, widths } from '@/constants/layout';
import { useCurrentToast, type ToastMessage } from '@/context/toasts';
import { guardTouches } from '@/hooks/useTouchGuard';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { TONES } from './tones';
import { TouchCover } from './TouchGuard';
import { useAnnouncement } from './useAnnouncement';

/** Of the slots in sight, the highest draws the toast. Among equals, the newest does. */
const LAYERS = { screen: 0, tabBar: 1, sheet: 2 };

const useSlots = create<{ slots: { id: string; layer: number }[] }>(() => ({ slots: [] }));

function addSlot(id: string, layer: number): () => void {
  useSlots.setState(({ slots }) => ({
    slots: [
      ...slots.filter((slot) => slot.layer <= layer),
      { id, layer },
      ...slots.filter((slot) => slot.layer > layer),
    ],
  }));
  return () =>
    useSlots.setState(({ slots }) => ({ slots: slots.filter((slot) => slot.id !== id) }));
}

/** Not `useIsFocused`, which throws on a screen that is outside any navigator. */
function useIsInSight(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = (['focus', 'blur'] as const).map((type) =>
        navigation?.addListener(type, onChange),
      );
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

interface Props {
  layer: keyof typeof LAYERS;
  style?: StyleProp<ViewStyle>;
}

/** A place for what `useToast` shows, chosen so that it hides no control that is needed there. */
export function ToastSlot({ layer, style }: Props): ReactElement {
  const id = useId();
  const isInSight = useIsInSight();
  useLayoutEffect(
    () => (isInSight ? addSlot(id, LAYERS[layer]) : undefined),
    [id, layer, isInSight],
  );
  const isChosen = useSlots(({ slots }) => slots.at(-1)?.id === id);
  const toast = useCurrentToast();

  return (
    // Always mounted: a browser reads out only the changes to a status that it already knows.
    <View role="status" style={[styles.slot, style]}>
      {isChosen && toast && <Toast toast={toast} />}
    </View>
  );
}

function Toast({ toast }: { toast: ToastMessage }): ReactElement {
  const { text, tone, action } = toast;
  useAnnouncement(text);
  return (
    <View testID="toast" style={[styles.toast, tone === 'error' && styles.error]}>
      <View style={styles.message}>
        <Icon name={TONES[tone].icon} color="white" />
        <Text variant="smallStrong" color="white" maxFontSizeMultiplier={1.5} style={styles.text}>
          {text}
        </Text>
      </View>
      {action && (
        <View>
          <Tappable
            label={action.title}
            onPress={() => {
              guardTouches();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="label" color="tint" maxFontSizeMultiplier={1.5}>
              {action.title}
            </Text>
          </Tappable>
          {/* Its own cover: a toast can come at any time, and taps elsewhere must still count. */}
          <TouchCover turn={toast} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { alignItems: 'center', paddingHorizontal: space.md, pointerEvents: 'box-none' },
  toast: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: widths.readable,
    minHeight: TOUCH_TARGET,
    marginVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.ink,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'box-none',
  },
  error: { backgroundColor: colors.error },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
  action: { justifyContent: 'center', paddingHorizontal: space.lg },
});
