import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';

interface Props {
  title: string;
  bib?: string;
  /** Fills the badge when there is no bib. */
  icon: IconName;
  lines: readonly string[];
  place?: string;
  /** Why it is here. */
  children: ReactNode;
  actions: ReactNode;
}

export function Card({ title, bib, icon, lines, place, children, actions }: Props): ReactElement {
  return (
    <View role="group" aria-label={`${title}, ${lines[0]}`} style={styles.card}>
      <View style={styles.top}>
        {bib ? <Badge text={bib} /> : <Badge icon={icon} />}
        <View style={styles.texts}>
          <Text variant="strong">{title}</Text>
          {lines.map((line, index) => (
            <Text key={index}>{line}</Text>
          ))}
          {!!place && (
            <Text variant="small" color="muted">
              {place}
            </Text>
          )}
        </View>
      </View>
      {children}
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.field,
  },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
});
