import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Option, OptionGroup } from '@/components/ui/Option';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; title: string; label?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A few options under a label. */
export function OptionField<const Value>(props: Props<Value>): ReactElement {
  const { label, options, onChange } = props;
  return (
    <View style={styles.field}>
      <Text variant="smallStrong" aria-hidden>
        {label}
      </Text>
      <OptionGroup label={label}>
        {options.map(({ value, ...names }) => (
          <Option
            key={String(value)}
            {...names}
            checked={value === props.value}
            onPress={() => onChange(value)}
          />
        ))}
      </OptionGroup>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
