import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';

export function RowError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Text role="alert" variant="smallStrong" color="error" style={styles.message}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
