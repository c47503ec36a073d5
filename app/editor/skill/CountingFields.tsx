import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useToast } from '@/context/toasts';
import type { SkillDraft } from '@/core/editing/draft';
import { withRange, type MeasureDraft, type Way } from '@/core/editing/measureDraft';
import { bandsError, measureErrors } from '@/core/editing/problems';
import { validScaleOf, type ScaleDraft } from '@/core/editing/scaleDraft';
import { typedWeight } from '@/core/editing/weights';
import { attemptsOf } from '@/core/reading/ratings';
import { rangeOf } from '@/core/reading/skills';
import { exampleOf } from '@/core/scoring/measures';
import { DEFAULT_SCALE, scaleValues } from '@/core/skills/scale';
import { resultOf, UNFINISHED } from '@/core/skills/skill';
import { useEditor } from '../editor';
import { OptionField } from '../OptionField';
import { RowError } from '../RowError';

const WAYS = [
  { value: 'place', title: 'By place' },
  { value: 'bands', title: 'Bands' },
  { value: 'ends', title: 'Worst to best' },
  { value: 'none', title: 'Not counted' },
] as const;

/** One with a minus sign. */
const KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'decimal-pad',
} as const);

interface Props {
  skill: SkillDraft;
  tryoutScale: ScaleDraft;
  onChange: (measure: MeasureDraft) => void;
}

/** How a measure counts in the average. */
export function CountingFields({ skill, tryoutScale, onChange }: Props): ReactElement {
  const { ratingsOf } = useEditor();
  const toast = useToast();
  const { measure } = skill.scoring;
  const { unit, way, lowIsBest, take, bands } = measure;
  const errors = measureErrors(measure);
  const scale = validScaleOf(tryoutScale) ?? DEFAULT_SCALE;
  const { worst, best } = rangeOf(scale);
  // A band that was written for another scale keeps its field, so that it can be emptied.
  const steps = new Set([
    ...scaleValues(scale).filter((step) => step !== worst),
    ...Object.keys(bands).map(Number),
  ]);
  const explained: Record<Way, string> = {
    place: `The best in each age group gets ${best} and the last gets ${worst}, with the rest in order between them.`,
    bands: `Give a limit to each step that you use. A result that reaches none gets ${worst}.`,
    ends: `Your worst gets ${worst} and your best gets ${best}, with the rest in between.`,
    none: 'It is recorded, sorted and exported, but left out of the average.',
  };
  const example = exampleOf({ unit });
  const input = {
    placeholder: example ? `Like ${example}` : unit.trim(),
    // No other number pad has a colon, or the marks for feet and inches.
    keyboardType: example && Platform.OS !== 'ios' ? 'default' : KEYPAD,
    selectTextOnFocus: true,
    style: styles.field,
  } as const;

  function fillRange(): void {
    const results = ratingsOf([skill.id])
      .map(({ stored }) => resultOf({ lowIsBest, take }, attemptsOf(stored)))
      .filter((result) => result !== UNFINISHED);
    if (new Set(results).size > 1) onChange(withRange(measure, results));
    else toast('A range needs two different results. Measure some athletes first.', 'error');
  }

  const endField = (end: 'worst' | 'best', label: string): ReactElement => (
    <Field
      {...input}
      label={label}
      value={measure[end]}
      error={measure[end] ? errors[end] : undefined}
      onChangeText={(text) => onChange({ ...measure, [end]: text })}
    />
  );

  const bandField = (step: number): ReactElement => (
    <Field
      {...input}
      key={step}
      label={`Worth ${step}, ${lowIsBest ? 'up to' : 'from'}`}
      value={bands[step] ?? ''}
      onChangeText={(text) => onChange({ ...measure, bands: { ...bands, [step]: text } })}
    />
  );

  return (
    <>
      <OptionField
        label="How it counts"
        options={WAYS}
        value={way}
        onChange={(next) => onChange({ ...measure, way: next })}
      />
      <Text variant="small" color="muted">
        {typedWeight(skill) === 0 ? 'It is not counted, because its weight is 0.' : explained[way]}
      </Text>
      <View style={styles.line}>
        {way === 'bands' &&
          [...steps].sort((a, b) => (scale.lowIsBest ? a - b : b - a)).map(bandField)}
        {way === 'ends' && endField('worst', 'Worst')}
        {way === 'ends' && endField('best', 'Best')}
      </View>
      {Object.values(bands).some(Boolean) && (
        <RowError message={errors.bands ?? bandsError(measure, tryoutScale)} />
      )}
      {way === 'ends' && skill.isStored && (
        <LinkButton title="Use the range so far" icon="bar-chart-2" onPress={fillRange} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  field: { flexGrow: 1, flexBasis: '40%' },
});
