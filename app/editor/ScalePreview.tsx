import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '@/components/ChipRow';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import type { Scale } from '@/core/scale';
import type { ScaleLabels } from '@/core/scoring/chips';

interface Props {
  scale: Scale;
  labels: ScaleLabels;
}

/** The chips as coaches will see them. They can be tried, and rate nobody. */
export function ScalePreview({ scale, labels }: Props): ReactElement {
  const [value, setValue] = useState<number>();
  const [width, setWidth] = useState<number>();
  const choose = useCallback(
    (step: number) => setValue((old) => (old === step ? undefined : step)),
    [],
  );
  return (
    <View
      role="group"
      aria-label="Preview"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.preview}
    >
      <Text variant="smallStrong">What coaches see</Text>
      <ChipRow name="Preview" {...{ scale, labels, value, width }} onChoose={choose} />
    </View>
  );
}

const styles = StyleSheet.create({ preview: { gap: space.sm } });
