import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { colors } from '@/constants/colors';
import { GUTTER, radius, TOUCH_TARGET, widths } from '@/constants/layout';
import { fonts } from '@/constants/typography';
import { gridRows, type Chip } from '@/core/scoring/chips';
import { Tappable } from './ui/Tappable';
import { takesNoFocus, webSpeed } from './ui/web';

export interface ChipGridProps {
  /** The skill's name. */
  name: string;
  chips: readonly Chip[];
  /** The chosen chip's, or those of several. */
  value: number | readonly number[] | undefined;
  /** Keep it the same function, so that a press redraws two chips and no more. */
  onChoose: (value: number) => void;
  /** The room that the grid has, if not a screen's whole body. Measuring it would cost a jump. */
  width?: number;
  /** The chips above have the same words, so those too long for one line are left out here. */
  isRepeat?: boolean;
}

export const CHIP_GAP = 6;
const LARGEST_TEXT = 1.5;
/** A chip's border and padding, on both sides together. */
const FRAME = 6;
const LABEL_SIZE = 20;
const WORD_SIZE = { least: 11, oneLine: 13, most: 15 };
/** In ems: the widest label that is set like a numeral, and the widest that is kept on one line. */
const LABEL_WIDTH = { numeral: 1.6, oneLine: 5 };

function letterWidth(letter: string): number {
  return 'MW'.includes(letter) ? 0.56 : 'I .'.includes(letter) ? 0.2 : 0.395;
}

/** About how many ems the widest of these takes in the display font. */
function widest(texts: readonly string[]): number {
  const ems = texts.map((text) =>
    [...text.toUpperCase()].reduce((sum, letter) => sum + letterWidth(letter), 0),
  );
  return Math.max(0, ...ems);
}

function widestWord(texts: readonly string[]): number {
  return widest(texts.flatMap((text) => text.split(' ')));
}

interface Layout {
  rows: (Chip | undefined)[][];
  hasLongLabels: boolean;
  /** Missing if no words show. */
  wordSize?: number;
}

function layOut(chips: readonly Chip[], room: number, zoom: number, isRepeat?: boolean): Layout {
  const labels = chips.map(({ label }) => label);
  const words = chips.flatMap(({ word }) => word ?? []);
  const labelWidth = Math.max(Math.min(widest(labels), LABEL_WIDTH.oneLine), widestWord(labels));
  const narrowest = zoom * Math.max(TOUCH_TARGET, labelWidth * LABEL_SIZE + 2 * FRAME);
  const rows = gridRows(chips, Math.floor((room + CHIP_GAP) / (narrowest + CHIP_GAP)));
  const inside = (room + CHIP_GAP) / (rows[0]?.length ?? 1) - CHIP_GAP - FRAME;
  const sizeFor = (ems: number): number => Math.floor(inside / (ems * zoom));
  const fitsOneLine = sizeFor(widest(words)) >= WORD_SIZE.oneLine;
  const size = sizeFor(fitsOneLine ? widest(words) : widestWord(words));
  const showsWords = words.length > 0 && (fitsOneLine || !isRepeat);
  return {
    rows,
    hasLongLabels: widest(labels) > LABEL_WIDTH.numeral,
    wordSize: showsWords ? Math.max(WORD_SIZE.least, Math.min(size, WORD_SIZE.most)) : undefined,
  };
}

/** Chips of one width, in columns. They are checkboxes, since a second press clears one. */
export function ChipGrid({
  name,
  chips,
  value,
  onChoose,
  width,
  isRepeat,
}: ChipGridProps): ReactElement {
  const window = useWindowDimensions();
  const room = width ?? Math.min(window.width, widths.readable) - 2 * GUTTER;
  const zoom = Math.min(Math.max(window.fontScale, 1), LARGEST_TEXT);
  const { rows, hasLongLabels, wordSize } = useMemo(
    () => layOut(chips, room, zoom, isRepeat),
    [chips, room, zoom, isRepeat],
  );

  return (
    <View style={styles.rows}>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map((chip, column) =>
            chip ? (
              <ChipButton
                key={column}
                {...{ name, chip, hasLongLabels, wordSize, onChoose }}
                checked={
                  typeof value === 'object' ? value.includes(chip.value) : chip.value === value
                }
              />
            ) : (
              <View key={column} style={[chipStyles.chip, styles.blank]} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

interface ChipProps extends Pick<ChipGridProps, 'name' | 'onChoose'>, Omit<Layout, 'rows'> {
  chip: Chip;
  checked: boolean;
}

const ChipButton = memo(function ChipButton(props: ChipProps): ReactElement {
  const { name, chip, hasLongLabels, wordSize, checked, onChoose } = props;
  return (
    <Tappable
      role="checkbox"
      label={`${name}: ${chip.label}`}
      accessibilityHint={chip.word}
      aria-checked={checked}
      {...takesNoFocus}
      onPress={() => onChoose(chip.value)}
      style={[chipStyles.chip, !!wordSize && styles.withWords, checked && chipStyles.checked]}
    >
      <Text
        maxFontSizeMultiplier={LARGEST_TEXT}
        style={[
          chipStyles.numeral,
          !!wordSize && styles.aboveWord,
          // White on orange has enough contrast only from 24 points up.
          hasLongLabels ? styles.longLabel : checked && chipStyles.checkedNumeral,
        ]}
      >
        {chip.label}
      </Text>
      {!!wordSize && !!chip.word && (
        <Text
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={[chipStyles.numeral, { fontSize: wordSize, lineHeight: wordSize + 1 }]}
        >
          {chip.word}
        </Text>
      )}
    </Tappable>
  );
});

/** A chosen chip is dark with an outline: it reads in glare, and without colour. */
export const chipStyles = StyleSheet.create({
  chip: {
    ...webSpeed.flat,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 3,
    paddingBottom: 1,
    paddingHorizontal: 1,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.field,
  },
  checked: { borderColor: colors.ink, backgroundColor: colors.orange },
  numeral: {
    ...webSpeed.flat,
    maxWidth: '100%',
    fontFamily: fonts.display,
    fontSize: 28,
    lineHeight: 34,
    textAlign: 'center',
    color: colors.ink,
  },
  checkedNumeral: { color: colors.white },
});

const styles = StyleSheet.create({
  rows: { ...webSpeed.flat, gap: CHIP_GAP },
  row: { ...webSpeed.flat, flexDirection: 'row', gap: CHIP_GAP },
  blank: { opacity: 0 },
  // From the top, so that the numerals line up whether or not each has a word.
  withWords: { justifyContent: 'flex-start' },
  aboveWord: { fontSize: 24, lineHeight: 24 },
  longLabel: { fontSize: LABEL_SIZE, lineHeight: 22 },
});
