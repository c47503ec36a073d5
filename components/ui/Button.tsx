import {
  createContext,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, type ColorName } from '@/constants/colors';
import { space, TOUCH_TARGET } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const LOOKS = {
  ink: { fill: 'ink', text: 'white', type: 'label' },
  // White on orange has enough contrast only from 24 points up.
  orange: { fill: 'orange', text: 'white', type: 'heading' },
  quiet: { fill: 'quiet', text: 'ink', type: 'label' },
  danger: { fill: 'error', text: 'white', type: 'label' },
} as const satisfies Record<string, { fill: ColorName; text: ColorName; type: TextVariant }>;

const POINT = 11;
const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.5 };

const InRowContext = createContext(false);

interface Props {
  title: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  iconAfter?: IconName;
  /** The accessible name, where the title alone is unclear. */
  label?: string;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Keeps its height whatever the title, for a title that changes under the thumb. */
  oneLine?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  onPress,
  variant = 'ink',
  icon,
  iconAfter,
  label = title,
  busy = false,
  disabled,
  oneLine,
  style,
}: Props): ReactElement {
  const { fill, text, type } = LOOKS[variant];
  const isInRow = useContext(InRowContext);
  // The points are border triangles, which need a height in numbers, and large text changes it.
  const [height, setHeight] = useState(TOUCH_TARGET);
  const point = { borderTopWidth: height / 2, borderBottomWidth: height / 2 };

  return (
    <Tappable
      label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      needsOffscreenAlphaCompositing
      style={[styles.button, isInRow && styles.inRow, style]}
    >
      <View style={[styles.point, styles.left, point, { borderRightColor: colors[fill] }]} />
      <View style={[styles.point, styles.right, point, { borderLeftColor: colors[fill] }]} />
      <View
        onLayout={({ nativeEvent: { layout } }) => setHeight(Math.max(layout.height, TOUCH_TARGET))}
        style={[styles.body, { backgroundColor: colors[fill] }]}
      >
        {icon && <Icon name={icon} size={18} color={text} />}
        <Text variant={type} color={text} center {...(oneLine && ONE_LINE)} style={styles.title}>
          {title}
        </Text>
        {iconAfter && <Icon name={iconAfter} size={18} color={text} />}
        {busy && <ActivityIndicator aria-hidden color={colors[text]} />}
      </View>
    </Tappable>
  );
}

/** Buttons that share a line, or stack when their titles need the room. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      <InRowContext value>{children}</InRowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  inRow: { flexGrow: 1, maxWidth: '100%' },
  button: { alignSelf: 'stretch' },
  body: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    // Overlaps the points: edges that only meet leave a hairline on some screens.
    marginHorizontal: POINT - 1,
    borderRadius: 2,
    padding: space.sm,
  },
  title: { flexShrink: 1, paddingTop: 2 },
  point: {
    position: 'absolute',
    top: 0,
    borderTopColor: 'transparent',
    borderBottomColor: 'transparent',
  },
  left: { left: 0, borderRightWidth: POINT },
  right: { right: 0, borderLeftWidth: POINT },
});
