import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface SelectableProps {
  title: string;
  checked: boolean;
  onPress: () => void;
  /** A radio is one of several; a checkbox stands alone. */
  kind?: 'radio' | 'checkbox';
  /** The accessible name, if not the title. */
  label?: string;
  disabled?: boolean;
}

export function Choice({
  title,
  description,
  checked,
  kind = 'radio',
  label = title,
  ...control
}: SelectableProps & { description?: string }): ReactElement {
  return (
    <Tappable
      {...control}
      role={kind}
      label={label}
      aria-checked={checked}
      accessibilityHint={description}
      style={[styles.choice, checked && styles.checked]}
    >
      <View style={[styles.mark, styles[kind], checked && styles.markChecked]}>
        {checked && <Icon name="check" size={16} color="white" />}
      </View>
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        {!!description && (
          <Text variant="small" color="muted">
            {description}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.field,
  },
  checked: { backgroundColor: colors.tint },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.ink,
  },
  radio: { borderRadius: radius.round },
  checkbox: { borderRadius: radius.sm },
  markChecked: { backgroundColor: colors.ink },
  texts: { flex: 1 },
});
