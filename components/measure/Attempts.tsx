import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { colors } from '@/constants/colors';
import { decimalsFor, isTimed, measureText, measureWords } from '@/core/scoring/measures';
import { outOfWords, worthWords, type Counting } from '@/core/scoring/worth';
import type { Measure } from '@/core/skills/skill';
import { CHIP_GAP, chipStyles } from '../ChipGrid';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

interface Props {
  /** The skill's name. */
  name: string;
  measure: Measure;
  /** With this, it says what the attempts are worth. */
  counting?: Counting;
  attempts: readonly (number | undefined)[];
  /** The attempt that the keypad is on. */
  current?: number;
  onPress: (attempt: number) => void;
  /** After the boxes: a stopwatch. */
  children?: ReactNode;
}

/** How many boxes a measure has. Attempts made before the owner allowed fewer keep theirs. */
export function boxCount(measure: Measure, attempts: readonly unknown[]): number {
  return Math.max(measure.attempts ?? 1, attempts.length);
}

/** The first empty box, or else the last. */
export function nextAttempt(measure: Measure, attempts: readonly number[]): number {
  return Math.min(attempts.length, boxCount(measure, attempts) - 1);
}

/** A measure's control: a box for each attempt. */
export function Attempts({
  name,
  measure,
  counting,
  attempts,
  current,
  onPress,
  children,
}: Props): ReactElement {
  const count = boxCount(measure, attempts);
  const decimals = decimalsFor(measure, attempts);
  const worth = counting && (worthWords(measure, counting, attempts) ?? outOfWords(counting));
  return (
    <View style={styles.line}>
      {Array.from({ length: count }, (_, index) => (
        <Box
          key={index}
          {...{ name, measure, index, count, decimals, onPress }}
          value={attempts[index]}
          isCurrent={index === current}
        />
      ))}
      {/* Its room is kept, so that a result does not move the stopwatch. */}
      {counting && (!!worth || !!measure.bands) && (
        <Text variant="smallStrong" style={styles.worth}>
          {worth}
        </Text>
      )}
      {children}
    </View>
  );
}

interface BoxProps extends Pick<Props, 'name' | 'measure' | 'onPress'> {
  index: number;
  count: number;
  decimals: number;
  value: number | undefined;
  isCurrent: boolean;
}

const Box = memo(function Box(props: BoxProps): ReactElement {
  const { name, measure, index, count, decimals, value, isCurrent, onPress } = props;
  const number = value === undefined ? '' : measureText(measure, value, decimals);
  const words = value === undefined ? 'empty' : measureWords(measure, value, decimals);
  const prompt = `Enter ${isTimed(measure) ? 'a time' : measure.unit || 'a number'}`;

  return (
    <Tappable
      label={`${name}${count > 1 ? `, attempt ${index + 1}` : ''}: ${words}`}
      onPress={() => onPress(index)}
      style={[
        chipStyles.chip,
        styles.box,
        !!number && styles.filled,
        isCurrent && chipStyles.checked,
      ]}
    >
      {number ? (
        <NativeText
          maxFontSizeMultiplier={1.3}
          style={[chipStyles.numeral, (count > 2 || number.length > 5) && styles.small]}
        >
          {number}
          {/* In the display font, a unit's "s" would pass for a 5. */}
          {count <= 2 && words.startsWith(number) && (
            <Text variant="caption" maxFontSizeMultiplier={1.3}>
              {words.slice(number.length)}
            </Text>
          )}
        </NativeText>
      ) : (
        <Text
          variant="smallStrong"
          color={isCurrent ? 'ink' : 'muted'}
          center
          maxFontSizeMultiplier={1.3}
        >
          {count > 1 ? `Try ${index + 1}` : prompt}
        </Text>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: CHIP_GAP },
  worth: { alignSelf: 'center', minWidth: 64 },
  box: { flexBasis: 50 },
  filled: { borderColor: colors.ink, backgroundColor: colors.tint },
  small: { fontSize: 20, lineHeight: 22 },
});
