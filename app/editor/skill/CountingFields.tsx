import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useToast } from '@/context/toasts';
import type { Placing } from '@/core/editing/bands';
import type { SkillDraft } from '@/core/editing/draft';
import { bandedOn, withRange, type MeasureDraft, type Way } from '@/core/editing/measureDraft';
import { measureErrors } from '@/core/editing/problems';
import { typedWeight } from '@/core/editing/weights';
import { attemptsOf } from '@/core/reading/ratings';
import { rangeOf } from '@/core/reading/skills';
import { exampleOf } from '@/core/scoring/measures';
import { scaleValues } from '@/core/skills/scale';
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
  /** The tryout's scale. */
  placing: Placing;
  onChange: (measure: MeasureDraft) => void;
}

/** How a measure counts in the average. */
export function CountingFields({ skill, placing, onChange }: Props): ReactElement {
  const { ratingsOf } = useEditor();
  const toast = useToast();
  const { measure } = skill.scoring;
  const { unit, way, lowIsBest, take } = measure;
  const { scale } = placing;
  const banded = bandedOn(measure, placing);
  const limits = banded.bands?.limits ?? {};
  const errors = measureErrors(banded);
  const { worst, best } = rangeOf(scale);
  // A band on any other step has a field too, so that it can be emptied.
  const steps = new Set([
    ...scaleValues(scale).filter((step) => step !== worst),
    ...Object.keys(limits).map(Number),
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
      value={limits[step] ?? ''}
      onChangeText={(text) =>
        onChange({ ...measure, bands: { on: scale, limits: { ...limits, [step]: text } } })
      }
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
      {Object.keys(limits).length > 0 && <RowError message={errors.bands} />}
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
