import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { dayOf } from '@/core/text/dates';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface DateInputProps {
  label: string;
  /** A day of the local calendar, as YYYY-MM-DD. A browser reports '' while it is incomplete. */
  value: string;
  onChange: (day: string) => void;
  disabled?: boolean;
}

export function DateInput({ label, value, onChange, disabled }: DateInputProps): ReactElement {
  const picker = {
    mode: 'date',
    // `new Date(value)` is midnight in UTC, which is the day before in the Americas.
    value: parseISO(value),
    onValueChange: (_event: unknown, date: Date) => onChange(dayOf(date)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        themeVariant="light"
        accentColor={colors.orangeText}
        accessibilityLabel={label}
        disabled={disabled}
      />
    );
  }

  const shown = format(picker.value, 'EEE, MMM d, yyyy');
  return (
    <Tappable
      label={label}
      aria-valuetext={shown}
      disabled={disabled}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={styles.opener}
    >
      <Text style={styles.day}>{shown}</Text>
      <Icon name="calendar" color="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', padding: space.md },
  day: { flex: 1 },
});
