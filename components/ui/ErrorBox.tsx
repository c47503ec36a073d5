import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Why a form was not sent. Draws nothing without a message. */
export function ErrorBox({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" accessible style={styles.box}>
      <View style={styles.bar} />
      <Text variant="smallStrong" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.sm,
    backgroundColor: colors.errorTint,
  },
  bar: { width: 3, borderRadius: radius.sm, backgroundColor: colors.error },
  message: { flex: 1 },
});
