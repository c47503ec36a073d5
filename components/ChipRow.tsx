import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { colors } from '@/constants/colors';
import { GUTTER, radius, TOUCH_TARGET, widths } from '@/constants/layout';
import { fonts } from '@/constants/typography';
import { scaleValues, type Scale } from '@/core/scale';
import { evenRows, labelledSteps, type ScaleLabels } from '@/core/scoring/chips';
import { ScaleLegend } from './ScaleLegend';
import { Tappable } from './ui/Tappable';
import { webSpeed } from './ui/webSpeed';

interface Props {
  value: number | undefined;
  /** Keep it the same function, so that a press redraws two chips and no more. */
  onChoose: (value: number) => void;
  /** The skill's name. */
  name: string;
  scale: Scale;
  /** Shown under the chips. */
  labels?: ScaleLabels;
  /** The room that the row has, if not a screen's whole body. Measuring it would cost a jump. */
  width?: number;
}

const GAP = 6;
const LARGEST_TEXT = 1.5;

/** A scale as chips, in even rows. They are checkboxes, since a second tap clears one. */
export function ChipRow({ name, scale, labels, width, value, onChoose }: Props): ReactElement {
  const window = useWindowDimensions();
  const room = width ?? Math.min(window.width, widths.readable) - 2 * GUTTER;
  const narrowest = TOUCH_TARGET * Math.min(Math.max(window.fontScale, 1), LARGEST_TEXT);
  const rows = evenRows(scaleValues(scale), Math.floor((room + GAP) / (narrowest + GAP)));
  const steps = labels ? labelledSteps(scale, labels) : [];

  return (
    <View style={[styles.rows, webSpeed.flat]}>
      {rows.map((row, index) => (
        <View key={index} style={[styles.row, webSpeed.flat]}>
          {row.map((step) => (
            <Chip
              key={step}
              name={name}
              step={step}
              hint={steps.find((labelled) => labelled.value === step)?.label}
              checked={step === value}
              onChoose={onChoose}
            />
          ))}
        </View>
      ))}
      <ScaleLegend steps={steps} />
    </View>
  );
}

interface ChipProps extends Pick<Props, 'name' | 'onChoose'> {
  step: number;
  hint?: string;
  checked: boolean;
}

const Chip = memo(function Chip({ name, step, hint, checked, onChoose }: ChipProps): ReactElement {
  return (
    <Tappable
      role="checkbox"
      label={`${name}: ${step}`}
      accessibilityHint={hint}
      aria-checked={checked}
      onPress={() => onChoose(step)}
      style={[styles.chip, webSpeed.flat, checked && styles.checked]}
    >
      <Text
        maxFontSizeMultiplier={LARGEST_TEXT}
        style={[styles.numeral, webSpeed.flat, checked && styles.checkedNumeral]}
      >
        {step}
      </Text>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  rows: { gap: GAP },
  row: { flexDirection: 'row', gap: GAP },
  chip: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 8,
    paddingBottom: 6,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.field,
  },
  checked: { borderColor: colors.ink, backgroundColor: colors.orange },
  numeral: { fontFamily: fonts.display, fontSize: 28, lineHeight: 34, color: colors.ink },
  checkedNumeral: { color: colors.white },
});
