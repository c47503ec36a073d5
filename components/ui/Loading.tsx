import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { Text } from './Text';

export function Loading({ label = 'Loading' }: { label?: string }): ReactElement {
  return (
    <View role="progressbar" aria-label={label} accessible style={styles.loading}>
      <ActivityIndicator aria-hidden size="large" color={colors.orange} />
      <Text variant="small" color="muted" center>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.xxl },
});
