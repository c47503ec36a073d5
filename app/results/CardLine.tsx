import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';

interface Props {
  title: string;
  detail?: string;
  value?: string;
  /** A control at the right. */
  children?: ReactNode;
}

/** One line of an athlete's card: a skill, a note or another tryout. */
export function CardLine({ title, detail, value, children }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.texts}>
        <Text variant="smallStrong">{title}</Text>
        {!!detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {!!value && <Text style={styles.value}>{value}</Text>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
