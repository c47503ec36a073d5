import type { ReactElement } from 'react';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import type { Placing } from '@/core/editing/bands';
import type { SkillDraft } from '@/core/editing/draft';
import { withDirection, type MeasureDraft } from '@/core/editing/measureDraft';
import { measureErrors } from '@/core/editing/problems';
import { LIMITS } from '@/core/fields/limits';
import type { PlacedSkill } from '@/core/reading/setup';
import { FEET, MINUTES } from '@/core/scoring/measures';
import { OptionField } from '../OptionField';
import { CountingFields } from './CountingFields';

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

const SPOKEN_UNITS = [
  { value: FEET, title: 'Feet and inches' },
  { value: MINUTES, title: 'Minutes and seconds' },
];

interface Props {
  skill: SkillDraft;
  placing: Placing;
  stored: PlacedSkill | undefined;
  onChange: (measure: MeasureDraft) => void;
}

export function MeasureFields({ skill, placing, stored, onChange }: Props): ReactElement {
  const { method, measure } = skill.scoring;
  const { unit, lowIsBest, attempts, take } = measure;
  const errors = measureErrors(measure);
  const storedUnit = stored?.skillKind === 'measure' ? stored.measure.unit : undefined;

  function chooseUnit(next: string): void {
    const isTimed = next === MINUTES;
    const way = isTimed && !storedUnit && measure.way === 'none' ? 'place' : measure.way;
    onChange({ ...withDirection(measure, isTimed), unit: next, way });
  }

  return (
    <>
      {method === 'measurement' && (
        <>
          <Field
            label="Unit"
            placeholder="mph, cm, reps"
            value={unit}
            error={errors.unit}
            autoCapitalize="none"
            autoCorrect={false}
            onChangeText={(text) => onChange({ ...measure, unit: text })}
          />
          <OptionField
            label="Or a unit with keys of its own"
            options={SPOKEN_UNITS}
            value={unit.trim()}
            onChange={chooseUnit}
          />
        </>
      )}
      {!!storedUnit && storedUnit !== unit.trim() && (
        <Notice tone="warning">{`Results that were entered in ${storedUnit} keep their numbers, and are not converted.`}</Notice>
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
      <CountingFields {...{ skill, placing, onChange }} />
    </>
  );
}
