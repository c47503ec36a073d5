import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { countOf } from '@/core/text/phrases';
import { extrasIn } from '@/core/roster/extraColumns';
import { type ExtraColumns } from '@/core/rules/extraColumns';
import type { Mapping } from '@/core/roster/mapping';
import type { RosterRow, RosterTable } from '@/core/roster/table';
import { useTextScale } from '@/hooks/useWindow';
import { FIELD_NAMES, NOT_IMPORTED, offeredFields } from './fields';

const ROWS = 20;
/** A file can have hundreds. The sheet of columns has examples from them all. */
const MOST_COLUMNS = 20;
const CHARACTER_WIDTH = 8.5;
const MOST_CHARACTERS = 20;

interface Props {
  table: RosterTable;
  mapping: Mapping;
  extraColumns: ExtraColumns;
}

interface Column {
  field?: string;
  heading: string;
  cells: string[];
}

/** The chosen columns first, then the others. */
function columnsOf({ table, mapping, extraColumns }: Props, rows: RosterRow[]): Column[] {
  const { headers } = table;
  const chosen = offeredFields(mapping).flatMap((field) => {
    const index = mapping[field];
    return index === null ? [] : [{ index, field: FIELD_NAMES[field] }];
  });
  for (const { column } of extrasIn(table, extraColumns)) {
    if (column !== null) chosen.push({ index: column, field: 'Extra' });
  }
  const others = headers
    .map((_, index) => ({ index, field: undefined }))
    .filter(({ index }) => !chosen.some((column) => column.index === index));
  return [...chosen, ...others].slice(0, MOST_COLUMNS).map(({ index, field }) => ({
    field,
    heading: headers[index]!,
    cells: rows.map(({ cells }) => cells[index] ?? ''),
  }));
}

function widthOf({ field = NOT_IMPORTED, heading, cells }: Column): number {
  const longest = Math.max(...[field, heading, ...cells].map(({ length }) => length));
  return Math.min(longest, MOST_CHARACTERS) * CHARACTER_WIDTH + 2 * space.sm;
}

/** The file's first rows, as they are written. */
export function Preview(props: Props): ReactElement {
  const { table } = props;
  const fontScale = useTextScale();
  const rows = table.rows.slice(0, ROWS);
  const columns = columnsOf(props, rows);
  const sizes = columns.map((column) => ({ width: widthOf(column) * fontScale }));
  const total = countOf(table.rows.length, 'row');

  return (
    <View style={styles.section}>
      <SectionLabel
        title="Preview"
        trailing={
          <Text variant="small" color="muted">
            {table.rows.length > ROWS ? `First ${ROWS} of ${total}` : total}
          </Text>
        }
      />
      <ScrollView horizontal tabIndex={0} style={styles.frame} contentContainerStyle={styles.grow}>
        <View role="table" aria-label="Preview" style={styles.grow}>
          <View role="row" style={[styles.row, styles.head]}>
            {columns.map(({ field, heading }, at) => (
              <View key={at} role="columnheader" style={[styles.cell, sizes[at]]}>
                <Text
                  variant="smallStrong"
                  color={field ? 'white' : 'onInkMuted'}
                  numberOfLines={1}
                >
                  {field ?? NOT_IMPORTED}
                </Text>
                <Text variant="caption" color="onInkMuted" numberOfLines={1}>
                  {heading}
                </Text>
              </View>
            ))}
          </View>
          {rows.map(({ line }, row) => (
            <View key={line} role="row" style={[styles.row, row % 2 === 1 && styles.striped]}>
              {columns.map(({ field, cells }, at) => (
                <Text
                  key={at}
                  role="cell"
                  variant="small"
                  color={field ? 'ink' : 'muted'}
                  numberOfLines={1}
                  style={[styles.cell, sizes[at]]}
                >
                  {cells[row]}
                </Text>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  frame: { flexGrow: 0, borderRadius: radius.md, borderWidth: 1, borderColor: colors.line },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', paddingHorizontal: space.xs },
  head: { backgroundColor: colors.ink },
  striped: { backgroundColor: colors.field },
  cell: { flexGrow: 1, paddingHorizontal: space.sm, paddingVertical: 6 },
});
