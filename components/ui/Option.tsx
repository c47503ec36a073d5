import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import type { SelectableProps } from './Choice';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A small choice: a preset, a sort order, a filter. */
export function Option({
  title,
  checked,
  kind = 'radio',
  label = title,
  ...control
}: SelectableProps): ReactElement {
  return (
    <Tappable {...control} role={kind} label={label} aria-checked={checked} style={styles.target}>
      <View style={[styles.pill, checked && styles.checked]}>
        <Text variant="smallStrong" color={checked ? 'white' : 'ink'} center>
          {title}
        </Text>
      </View>
    </Tappable>
  );
}

interface GroupProps {
  label: string;
  kind?: SelectableProps['kind'];
  children: ReactNode;
}

/** Names a set of options, and wraps them into lines. */
export function OptionGroup({ label, kind = 'radio', children }: GroupProps): ReactElement {
  return (
    <View role={kind === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: space.xs },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
    borderRadius: radius.lg,
    backgroundColor: colors.field,
  },
  checked: { backgroundColor: colors.ink },
});
