import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';

/** Room for "Mean 99.5 · 12 coaches" at the usual text size. */
const MEAN_WIDTH = 140;
const NAME_WIDTH = 120;

interface Props {
  mean: string | undefined;
  /** What the chips below are for. */
  children: ReactNode;
}

/** The line above a row of chips. The mean has its room before it shows, so the chips stay put. */
export function MeanLine({ mean, children }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.line}>
      <View style={[styles.name, { flexBasis: NAME_WIDTH * fontScale }]}>{children}</View>
      <Text
        variant="caption"
        color="muted"
        numberOfLines={1}
        aria-hidden={!mean}
        style={[styles.mean, { width: MEAN_WIDTH * fontScale }]}
      >
        {mean ?? '\u00a0'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  name: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  mean: { maxWidth: '100%', marginLeft: 'auto', textAlign: 'right' },
});
