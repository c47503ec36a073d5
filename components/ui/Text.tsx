import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { colors, type ColorName } from '@/constants/colors';
import { LARGEST_SCALE, typography, type TextVariant } from '@/constants/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  center,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_SCALE}
      {...rest}
      style={[variants[variant], inks[color], center && styles.center, style]}
    />
  );
}

const variants = StyleSheet.create(typography);

// Registered styles become CSS classes on web, which cost less than inline ones.
const inks = StyleSheet.create<Record<string, TextStyle>>(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({ center: { textAlign: 'center' } });
