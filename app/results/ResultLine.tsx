import { useId, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type ViewStyle } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { webProps } from '@/components/ui/web';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { joinFacts } from '@/core/text/phrases';
import { fullName } from '@/core/reading/names';
import { missedTryouts, rankText, type ResultColumn } from '@/core/results/columns';
import { missingParts } from '@/core/results/coverage';
import type { AthleteResult, Results } from '@/core/results/results';
import { sum } from '@/core/utils/numbers';

const LARGEST_TEXT = 1.3;
/** The display font would set a unit in capitals. */
const IS_SHORT_NUMBER = /^[\d.]{1,6}$/;
const NAME_WIDTH = 240;
const PADDING = space.sm + 2;
const CELL_WIDTH = { narrow: 56, wide: 84 };
const WIDEST_CELL = { narrow: 96, wide: 240 };
/** Room for one letter of a heading, at its largest. */
const LETTER_WIDTH = 8;

/** The columns beside the names. */
export interface Table {
  results: Results;
  /** The first is the figure that ranks. */
  columns: readonly ResultColumn[];
  sort: ResultColumn | undefined;
  isWide: boolean;
}

/** Wide enough for the longest word of the heading, and for all of it on two lines. */
function cellOf({ title }: ResultColumn, { isWide }: Table): ViewStyle & { width: number } {
  const size = isWide ? 'wide' : 'narrow';
  const letters = Math.max(title.length * 0.6, ...title.split(' ').map(({ length }) => length));
  const width = Math.min(WIDEST_CELL[size], Math.max(CELL_WIDTH[size], letters * LETTER_WIDTH));
  return { width, flexGrow: isWide ? 1 : 0, justifyContent: 'center' };
}

export function widthOf(table: Table): number {
  const cells = table.columns.map((column) => cellOf(column, table).width + space.xs);
  return 2 * PADDING + NAME_WIDTH + sum(cells);
}

const isSorted = (column: ResultColumn, { sort, columns }: Table): boolean =>
  column.id === (sort ?? columns[0]!).id;

interface NamesProps {
  table: Table;
  /** How far the table is scrolled sideways. */
  scrolled: Animated.Value;
}

/** The start of a line. In a tablet's table it stays put, and the columns pass under it. */
function Names({
  table,
  scrolled,
  fill,
  children,
}: NamesProps & { fill: string; children: ReactNode }): ReactElement {
  const pinned = { backgroundColor: fill, transform: [{ translateX: scrolled }] };
  return table.isWide ? (
    <Animated.View style={[styles.namePart, styles.pinned, pinned]}>{children}</Animated.View>
  ) : (
    <View style={[styles.namePart, styles.names]}>{children}</View>
  );
}

interface HeadingProps extends NamesProps {
  title: string;
  columns: Table['columns'];
  onSort: (id: string) => void;
}

/** An age group's name, what the columns hold, or both. In a tablet's table the columns sort it. */
export function Heading({ title, columns, table, scrolled, onSort }: HeadingProps): ReactElement {
  return (
    <View style={styles.line}>
      <Names {...{ table, scrolled }} fill={colors.white}>
        {!!title && (
          <Text role="heading" variant="label" numberOfLines={2} style={styles.names}>
            {title}
          </Text>
        )}
      </Names>
      {columns.map((column) => {
        const { id, title: heading } = column;
        const isMarked = isSorted(column, table) && columns.length > 1;
        const words = (
          <Text
            variant="caption"
            color={isMarked ? 'orangeText' : 'muted'}
            numberOfLines={heading.includes(' ') ? 2 : 1}
            maxFontSizeMultiplier={1.1}
            style={[styles.right, isMarked && styles.sorted]}
          >
            {heading}
          </Text>
        );
        return table.isWide ? (
          <Tappable
            key={id}
            label={`Sort by ${heading}`}
            onPress={() => onSort(id)}
            style={cellOf(column, table)}
          >
            {words}
          </Tappable>
        ) : (
          <View key={id} style={cellOf(column, table)}>
            {words}
          </View>
        );
      })}
    </View>
  );
}

/** What sets an athlete's figure or rank apart from the rest. */
function standingWords(results: Results, result: AthleteResult): string | undefined {
  const { athlete, card, rank } = result;
  const missed = missedTryouts(results, result);
  if (missed.length > 0) return `Missed ${missed.join(', ')}`;
  if (!card.isRatedByAnyone) return athlete.attendance === 'absent' ? 'Absent' : 'Not rated';
  if (!rank) return card.average === undefined ? 'No rating that counts' : 'Too few ratings';
  return card.isPartial ? `Partial: no ${missingParts(results.setup, card).join(', ')}` : undefined;
}

interface LineProps extends NamesProps {
  result: AthleteResult;
  onOpen: (athleteId: string) => void;
}

/** The rank is an ordinal in plain type, since a number on an orange disc is always a bib. */
export function ResultLine({ result, table, scrolled, onOpen }: LineProps): ReactElement {
  const lineId = useId();
  const { athlete, card } = result;
  const rank = rankText(result.rank);
  const standing = standingWords(table.results, result);
  const facts = joinFacts(athlete.bib && `Bib ${athlete.bib}`, standing);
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
      <Names {...{ table, scrolled }} fill={colors.field}>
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
              color={standing && card.isRatedByAnyone ? 'orangeText' : 'muted'}
              numberOfLines={table.isWide ? 2 : 1}
            >
              {facts}
            </Text>
          )}
        </View>
      </Names>
      {table.columns.map((column) => {
        const text = column.text(result);
        const strong = IS_SHORT_NUMBER.test(text) ? 'heading' : 'smallStrong';
        return (
          <View key={column.id} style={cellOf(column, table)}>
            <Text
              variant={isSorted(column, table) ? strong : 'small'}
              maxFontSizeMultiplier={LARGEST_TEXT}
              style={styles.right}
            >
              {text}
            </Text>
          </View>
        );
      })}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: PADDING,
    paddingVertical: space.xs,
  },
  athlete: { marginBottom: 2, borderRadius: radius.md, backgroundColor: colors.field },
  spoken: { display: 'none' },
  rank: { minWidth: 38 },
  names: { flex: 1 },
  namePart: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  // It covers the line's padding too, so that no column shows at its left.
  pinned: {
    zIndex: 1,
    alignSelf: 'stretch',
    width: NAME_WIDTH + PADDING,
    marginLeft: -PADDING,
    paddingLeft: PADDING,
    borderRadius: radius.md,
  },
  right: { textAlign: 'right' },
  sorted: { textDecorationLine: 'underline' },
});
