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
import { joinFacts } from '@/core/facts';
import type { RosterField } from '@/core/roster/headings';
import type { Mapping } from '@/core/roster/mapping';
import type { RosterTable } from '@/core/roster/table';
import { FIELD_NAMES, isFromFullName, NOT_IMPORTED, offeredFields, withColumn } from './fields';

const EXAMPLES = 3;
const EXAMPLE_LENGTH = 24;

function examplesOf({ rows }: RosterTable, column: number): string {
  const examples: string[] = [];
  for (const { cells } of rows) {
    const cell = cells[column];
    if (cell)
      examples.push(cell.length > EXAMPLE_LENGTH ? `${cell.slice(0, EXAMPLE_LENGTH)}…` : cell);
    if (examples.length === EXAMPLES) break;
  }
  return joinFacts(...examples) || 'Empty';
}

interface Props {
  table: RosterTable;
  mapping: Mapping;
  onChange(mapping: Mapping): void;
}

/** Which of the file's columns fills each field. */
export function ColumnChoices({ table, mapping, onChange }: Props): ReactElement {
  const [choosing, setChoosing] = useState<RosterField>();

  function sourceOf(field: RosterField): string {
    const column = mapping[field];
    if (column !== null) return table.headers[column]!;
    return isFromFullName(mapping, field) ? 'From full name' : NOT_IMPORTED;
  }

  function choose(field: RosterField, column: number | null): void {
    onChange(withColumn(mapping, field, column));
    setChoosing(undefined);
  }

  return (
    <View style={styles.section}>
      <SectionLabel title="Columns" />
      <Text variant="small" color="muted">
        Tap a field to change its column. Other columns are never stored.
      </Text>
      <View style={styles.grid}>
        {offeredFields(mapping).map((field) => (
          <Tappable
            key={field}
            label={`${FIELD_NAMES[field]}: ${sourceOf(field)}`}
            onPress={() => setChoosing(field)}
            style={styles.field}
          >
            <View style={styles.texts}>
              <Text variant="caption" color="muted">
                {FIELD_NAMES[field]}
              </Text>
              <Text
                variant={mapping[field] === null ? 'small' : 'smallStrong'}
                color={mapping[field] === null ? 'muted' : 'ink'}
                numberOfLines={2}
              >
                {sourceOf(field)}
              </Text>
            </View>
            <Icon name="chevron-down" size={18} color="muted" />
          </Tappable>
        ))}
      </View>

      <Sheet
        visible={choosing !== undefined}
        title={choosing ? `Column for ${FIELD_NAMES[choosing].toLowerCase()}` : ''}
        onClose={() => setChoosing(undefined)}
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
