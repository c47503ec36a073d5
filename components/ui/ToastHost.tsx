import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { FLOATING_SHADOW, GUTTER, radius, space, widths } from '@/constants/layout';
import { useCurrentToast } from '@/context/toasts';
import { useIsSideways } from '@/hooks/useIsSideways';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';
import { useAnnouncement } from './useAnnouncement';

/** Enough to clear two rows of pinned buttons above the tab bar. */
const LIFT = 188;
/** On its side, a phone has them in one row. */
const SIDEWAYS_LIFT = 124;

/** Draws what `useToast` shows. Taps pass through it. Mount it once, after the navigator. */
export function ToastHost(): ReactElement {
  const toast = useCurrentToast();
  const insets = useSafeAreaInsets();
  const lift = useIsSideways() ? SIDEWAYS_LIFT : LIFT;
  useAnnouncement(toast?.text);

  return (
    // Always mounted: a browser reads out only the changes to a status that it already knows.
    <View role="status" style={[styles.host, { bottom: insets.bottom + lift }]}>
      {toast && (
        <View style={[styles.toast, toast.tone === 'error' && styles.error]}>
          <Icon name={TONES[toast.tone].icon} color="white" />
          <Text variant="smallStrong" color="white" style={styles.text}>
            {toast.text}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: widths.dialog,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.ink,
    boxShadow: FLOATING_SHADOW,
  },
  error: { backgroundColor: colors.error },
  text: { flex: 1 },
});
