import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, type ColorName } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { Text } from './Text';

const LOOKS = {
  ink: { fill: 'ink', text: 'white' },
  quiet: { fill: 'line', text: 'ink' },
  tint: { fill: 'tint', text: 'ink' },
  success: { fill: 'success', text: 'white' },
} as const satisfies Record<string, { fill: ColorName; text: ColorName }>;

export type PillTone = keyof typeof LOOKS;

/** A role or a status, in a word. */
export function Pill({ text, tone = 'quiet' }: { text: string; tone?: PillTone }): ReactElement {
  const look = LOOKS[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[look.fill] }]}>
      <Text variant="caption" color={look.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: space.sm + 2, paddingVertical: space.xs, borderRadius: radius.round },
});
