import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import type { PlacedSkill } from '@/core/reading/setup';

/** About two lines on a phone. */
const SHORT = 100;

/** What to look for. A long text shows its start, and opens whole. */
export function Guidance({
  skill: { name, guidance },
}: {
  skill: PlacedSkill;
}): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (!guidance) return null;
  if (guidance.length <= SHORT)
    return (
      <Text variant="small" color="muted" style={styles.short}>
        {guidance}
      </Text>
    );

  return (
    <>
      <Tappable
        label={`What to look for in ${name}`}
        onPress={() => setIsOpen(true)}
        style={styles.line}
      >
        <Text variant="small" color="muted" numberOfLines={2} style={styles.start}>
          {guidance}
        </Text>
        <Icon name="more-horizontal" size={18} color="orangeText" />
      </Tappable>
      {isOpen && (
        <Sheet title={name} onClose={() => setIsOpen(false)}>
          <Text>{guidance}</Text>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  short: { marginBottom: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  start: { flex: 1 },
});
