import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import type { StepLabel } from '@/core/league/rows';
import { Text } from './ui/Text';

/** What the steps of a scale mean. It never changes with a rating, so it never moves a chip. */
export function ScaleLegend({ steps }: { steps: readonly StepLabel[] }): ReactElement | null {
  if (steps.length === 0) return null;
  return (
    <View style={styles.legend}>
      {steps.map(({ value, label }) => (
        <Text key={value} variant="caption" color="muted" style={styles.step}>
          {`${value} = ${label}`}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  step: { flexShrink: 1 },
});
