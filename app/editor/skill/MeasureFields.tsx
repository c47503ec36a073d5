import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/layout';
import { useToast } from '@/context/toasts';
import type { SkillDraft } from '@/core/editing/draft';
import { measureErrors } from '@/core/editing/problems';
import { canCount, withDirection, withRange, type MeasureDraft } from '@/core/editing/scoringDraft';
import { skillWeight } from '@/core/editing/weights';
import { LIMITS } from '@/core/fields/limits';
import { attemptsOf } from '@/core/reading/ratings';
import { resultOf } from '@/core/skills/skill';
import { useEditor } from '../editor';
import { OptionField } from '../OptionField';

const DIRECTIONS = [
  { value: false, title: 'Highest is best' },
  { value: true, title: 'Lowest is best' },
];
const ATTEMPTS = Array.from({ length: LIMITS.attempts }, (_, at) => ({
  value: at + 1,
  title: `${at + 1}`,
}));
const TAKES = [
  { value: 'best', title: 'Best attempt' },
  { value: 'mean', title: 'Mean of attempts' },
] as const;

/** One with a minus sign, and a colon where there is one. */
const KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'decimal-pad',
} as const);

function counting(skill: SkillDraft): string {
  if (!canCount(skill.scoring)) {
    return 'Not counted in the average until it has a worst and a best. It is still recorded, sorted and exported.';
  }
  return skillWeight(skill) > 0
    ? 'Counted in the average: the worst as the worst rating, the best as the best, and the rest in between.'
    : 'Not counted in the average, because its weight is 0.';
}

interface Props {
  skill: SkillDraft;
  onChange: (measure: MeasureDraft) => void;
}

export function MeasureFields({ skill, onChange }: Props): ReactElement {
  const { ratingsOf } = useEditor();
  const toast = useToast();
  const { method, measure } = skill.scoring;
  const { unit, lowIsBest, attempts, take } = measure;
  const errors = measureErrors(measure);

  function fillRange(): void {
    const results = ratingsOf([skill.id]).map(({ stored }) =>
      resultOf({ lowIsBest, take }, attemptsOf(stored)),
    );
    if (new Set(results).size > 1) onChange(withRange(measure, results));
    else toast('A range needs two different results. Measure some athletes first.', 'error');
  }

  const endField = (end: 'worst' | 'best', label: string): ReactElement => (
    <Field
      label={label}
      placeholder={method === 'time' ? 'Seconds' : unit.trim()}
      value={measure[end]}
      error={errors[end]}
      keyboardType={KEYPAD}
      selectTextOnFocus
      onChangeText={(text) => onChange({ ...measure, [end]: text })}
      style={styles.field}
    />
  );

  return (
    <>
      {method === 'measurement' && (
        <Field
          label="Unit"
          placeholder="mph, cm, reps"
          value={unit}
          error={errors.unit}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={(text) => onChange({ ...measure, unit: text })}
        />
      )}
      <OptionField
        label="Direction"
        options={DIRECTIONS}
        value={lowIsBest}
        onChange={(isLow) => onChange(withDirection(measure, isLow))}
      />
      <OptionField
        label="Attempts"
        options={ATTEMPTS}
        value={attempts}
        onChange={(count) => onChange({ ...measure, attempts: count })}
      />
      {attempts > 1 && (
        <OptionField
          label="What counts"
          options={TAKES}
          value={take}
          onChange={(next) => onChange({ ...measure, take: next })}
        />
      )}
      <View style={styles.line}>
        {endField('worst', 'Worst')}
        {endField('best', 'Best')}
      </View>
      {skill.isStored && (
        <LinkButton title="Use the range so far" icon="bar-chart-2" onPress={fillRange} />
      )}
      <Notice tone={skillWeight(skill) > 0 ? 'success' : 'warning'}>{counting(skill)}</Notice>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md },
  field: { flex: 1 },
});
