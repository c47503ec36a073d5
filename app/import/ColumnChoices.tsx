import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choice } from '@/components/ui/Choice';
import { Icon } from '@/components/ui/Icon';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import type { RosterField } from '@/core/roster/headings';
import type { Mapping } from '@/core/roster/mapping';
import { ExtraChoices, type ExtraProps } from './ExtraChoices';
import {
  examplesOf,
  startOf,
  FIELD_NAMES,
  isFromFullName,
  NOT_IMPORTED,
  offeredFields,
  withColumn,
} from './fields';

interface Props extends ExtraProps {
  onChange(mapping: Mapping): void;
  onHeaderRow(row: number): void;
}

/** Which row is the header, and which of the file's columns fills each field. */
export function ColumnChoices({ onChange, onHeaderRow, ...file }: Props): ReactElement {
  const { table, mapping, isRemembered } = file;
  const extras = file.extraColumns.filter(Boolean).join(', ');
  const [sheet, setSheet] = useState<RosterField | 'header' | 'extras'>();
  const choosing = sheet === 'header' || sheet === 'extras' ? undefined : sheet;
  const close = (): void => setSheet(undefined);

  function sourceOf(field: RosterField): string {
    const column = mapping[field];
    if (column !== null) return table.headers[column]!;
    return isFromFullName(mapping, field) ? 'From full name' : NOT_IMPORTED;
  }

  function choose(field: RosterField, column: number | null): void {
    onChange(withColumn(mapping, field, column));
    close();
  }

  return (
    <View style={styles.section}>
      <SectionLabel title="Columns" />
      <Text variant="small" color="muted">
        {isRemembered && 'As you chose them last time. '}
        Tap a field to change its column. No other column is stored unless you pick it.
      </Text>
      <View style={styles.grid}>
        {offeredFields(mapping).map((field) => (
          <Picker
            key={field}
            name={FIELD_NAMES[field]}
            value={sourceOf(field)}
            isUnset={mapping[field] === null}
            onPress={() => setSheet(field)}
          />
        ))}
        <Picker
          name="Header"
          value={`Row ${table.header.row}`}
          onPress={() => setSheet('header')}
        />
        <Picker
          name="Extra columns"
          value={extras || 'None kept'}
          isUnset={!extras}
          onPress={() => setSheet('extras')}
        />
      </View>

      <Sheet visible={sheet === 'extras'} title="Extra columns" onClose={close}>
        <View style={styles.section}>
          <ExtraChoices {...file} />
        </View>
      </Sheet>
      <Sheet visible={sheet === 'header'} title="Header row" onClose={close}>
        <View role="radiogroup" aria-label="Header row" style={styles.section}>
          {table.opening.map((row) => (
            <Choice
              key={row.row}
              title={`Row ${row.row}`}
              description={startOf(row)}
              checked={row.row === table.header.row}
              onPress={() => {
                close();
                onHeaderRow(row.row);
              }}
            />
          ))}
        </View>
      </Sheet>
      <Sheet
        visible={choosing !== undefined}
        title={
          choosing
            ? `Column for ${FIELD_NAMES[choosing].replace(/^./, (first) => first.toLowerCase())}`
            : ''
        }
        onClose={close}
      >
        {choosing && (
          <View role="radiogroup" aria-label="Column" style={styles.section}>
            <Choice
              title={NOT_IMPORTED}
              checked={mapping[choosing] === null}
              onPress={() => choose(choosing, null)}
            />
            {table.headers.map((heading, column) => (
              <Choice
                key={column}
                title={heading}
                description={examplesOf(table, column)}
                checked={mapping[choosing] === column}
                onPress={() => choose(choosing, column)}
              />
            ))}
          </View>
        )}
      </Sheet>
    </View>
  );
}

interface PickerProps {
  name: string;
  value: string;
  isUnset?: boolean;
  onPress(): void;
}

function Picker({ name, value, isUnset, onPress }: PickerProps): ReactElement {
  return (
    <Tappable label={`${name}: ${value}`} onPress={onPress} style={styles.field}>
      <View style={styles.texts}>
        <Text variant="caption" color="muted">
          {name}
        </Text>
        <Text
          variant={isUnset ? 'small' : 'smallStrong'}
          color={isUnset ? 'muted' : 'ink'}
          numberOfLines={2}
        >
          {value}
        </Text>
      </View>
      <Icon name="chevron-down" size={18} color="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  field: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.field,
  },
  texts: { flex: 1 },
});
