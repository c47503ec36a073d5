import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { webProps } from '@/components/ui/web';
import { colors } from '@/constants/colors';
import { GUTTER, radius, space } from '@/constants/layout';
import { joinFacts } from '@/core/text/phrases';
import { fullName } from '@/core/reading/names';
import type { Setup } from '@/core/reading/setup';
import { rankText, type ResultColumn } from '@/core/results/columns';
import { missingParts } from '@/core/results/coverage';
import type { AthleteResult, Basis } from '@/core/results/results';

const LARGEST_TEXT = 1.3;
/** The display font would set a unit in capitals. */
const IS_SHORT_NUMBER = /^[\d.]{1,6}$/;
const NAME_WIDTH = 260;
const CELL_WIDTH = 84;

/** The columns beside the names. */
export interface Table {
  setup: Setup;
  basis: Basis;
  columns: readonly ResultColumn[];
  sortId: string;
  isWide: boolean;
}

export function widthOf({ columns }: Table): number {
  return 2 * GUTTER + NAME_WIDTH + columns.length * (CELL_WIDTH + space.xs);
}

interface HeadingProps {
  title: string;
  table: Table;
  onSort: (id: string) => void;
}

/** An age group's name, and what its columns hold. In a tablet's table they sort it. */
export function GroupHeading({ title, table, onSort }: HeadingProps): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.namePart}>
        <Text role="heading" variant="label" numberOfLines={2} style={styles.names}>
          {title}
        </Text>
      </View>
      {table.columns.map(({ id, title: heading }) => {
        const isSorted = id === table.sortId && table.columns.length > 1;
        const words = (
          <Text
            variant="caption"
            color={isSorted ? 'orangeText' : 'muted'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.1}
            style={[styles.right, isSorted && styles.sorted]}
          >
            {heading}
          </Text>
        );
        return table.isWide ? (
          <Tappable
            key={id}
            label={`Sort by ${heading}`}
            onPress={() => onSort(id)}
            style={styles.wideCell}
          >
            {words}
          </Tappable>
        ) : (
          <View key={id} style={styles.cell}>
            {words}
          </View>
        );
      })}
    </View>
  );
}

function standingWords({ athlete, card }: AthleteResult, setup: Setup): string | undefined {
  if (!card.isRatedByAnyone) return athlete.attendance === 'absent' ? 'Absent' : 'Not rated';
  return card.isPartial ? `Partial: no ${missingParts(setup, card).join(', ')}` : undefined;
}

interface LineProps {
  result: AthleteResult;
  table: Table;
  onOpen: (athleteId: string) => void;
}

/** The rank is an ordinal in plain type, since a number on an orange disc is always a bib. */
export function ResultLine({ result, table, onOpen }: LineProps): ReactElement {
  const lineId = useId();
  const { athlete, card } = result;
  const rank = rankText(result[table.basis].rank);
  const facts = joinFacts(athlete.bib && `Bib ${athlete.bib}`, standingWords(result, table.setup));
  const spoken = joinFacts(
    rank,
    facts,
    ...table.columns.map(({ title, text }) => `${title} ${text(result)}`),
  );
  return (
    <Tappable
      label={fullName(athlete)}
      accessibilityHint={spoken}
      {...webProps({ 'aria-describedby': lineId })}
      onPress={() => onOpen(athlete.id)}
      style={[styles.line, styles.athlete]}
    >
      <Text id={lineId} style={styles.spoken}>
        {spoken}
      </Text>
      <View style={styles.namePart}>
        <Text variant="smallStrong" maxFontSizeMultiplier={LARGEST_TEXT} style={styles.rank}>
          {rank}
        </Text>
        <View style={styles.names}>
          <Text variant="strong" numberOfLines={2}>
            {fullName(athlete)}
          </Text>
          {!!facts && (
            <Text
              variant="caption"
              color={card.isPartial ? 'orangeText' : 'muted'}
              numberOfLines={table.isWide ? 2 : 1}
            >
              {facts}
            </Text>
          )}
        </View>
      </View>
      {table.columns.map(({ id, text }) => (
        <Text
          key={id}
          variant={
            id === table.sortId
              ? IS_SHORT_NUMBER.test(text(result))
                ? 'heading'
                : 'smallStrong'
              : 'small'
          }
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={[table.isWide ? styles.wideCell : styles.cell, styles.right]}
        >
          {text(result)}
        </Text>
      ))}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs,
  },
  athlete: { marginBottom: 2, borderRadius: radius.md, backgroundColor: colors.field },
  spoken: { display: 'none' },
  rank: { minWidth: 38 },
  names: { flex: 1 },
  namePart: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: NAME_WIDTH - 2 * space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  cell: { width: 56 },
  wideCell: { flexGrow: 1, flexBasis: CELL_WIDTH, justifyContent: 'center' },
  right: { textAlign: 'right' },
  sorted: { textDecorationLine: 'underline' },
});
