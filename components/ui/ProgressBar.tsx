import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius } from '@/constants/layout';

interface Props {
  value: number;
  max: number;
  /** Without a name the bar is decoration, for use beside text that gives the same numbers. */
  label?: string;
}

export function ProgressBar({ value, max, label }: Props): ReactElement {
  const share = max > 0 ? Math.min(value / max, 1) : 0;
  return (
    <View
      role="progressbar"
      accessible={!!label}
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, share === 1 && styles.done, { width: `${share * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: radius.sm, overflow: 'hidden', backgroundColor: colors.line },
  fill: { height: '100%', backgroundColor: colors.orange },
  done: { backgroundColor: colors.success },
});
