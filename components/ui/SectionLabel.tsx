import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import { Text } from './Text';

interface Props {
  title: string;
  /** At the right: a count or a `LinkButton`. */
  trailing?: ReactNode;
}

export function SectionLabel({ title, trailing }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <Text role="heading" variant="label" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  title: { flexGrow: 1, flexShrink: 1 },
});
