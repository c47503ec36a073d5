import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { FormSkill } from '@/core/forms/form';
import type { Scale } from '@/core/skills/scale';
import type { ScaleLabels } from '@/core/scoring/chips';
import { afterPress, type RatingValue } from '@/core/scoring/edits';
import { rangeOfMeasure } from '@/core/reading/skills';
import { isTimed } from '@/core/scoring/measures';
import type { Measure } from '@/core/skills/skill';
import { ChipGrid } from './ChipGrid';
import { ChipRow } from './ChipRow';
import { Attempts, nextAttempt } from './measure/Attempts';
import { MeasurePad } from './measure/MeasurePad';
import { Stopwatch, type Timing } from './measure/Stopwatch';

const NAME = 'Preview';

interface Props {
  skill?: Partial<FormSkill>;
  /** The tryout's scale and words, for a rating with none of its own. */
  scale: Scale;
  labels?: ScaleLabels;
}

/** A skill's control as coaches will see it. It can be tried, and rates nobody. */
export function SkillPreview({ skill = {}, scale, labels }: Props): ReactElement {
  const [value, setValue] = useState<RatingValue>();
  const [width, setWidth] = useState<number>();
  const onChoose = (chosen: number): void =>
    setValue((old) => afterPress(old, chosen, skill.several));
  const grid = { name: NAME, value, width, onChoose };

  return (
    <View
      role="group"
      aria-label={NAME}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {skill.kind === 'measure' ? (
        <MeasurePreview measure={skill.measure ?? {}} scale={scale} />
      ) : skill.kind === 'choice' ? (
        <ChipGrid {...grid} chips={skill.choices ?? []} />
      ) : (
        <ChipRow
          {...grid}
          scale={skill.scale ?? scale}
          labels={skill.scale ? skill : labels}
          rubric={skill.rubric}
        />
      )}
    </View>
  );
}

/** The keypad opens in place, since the preview may itself be in a sheet. */
function MeasurePreview({ measure, scale }: { measure: Measure; scale: Scale }): ReactElement {
  const [entered, setEntered] = useState<readonly number[]>([]);
  const [opened, setOpened] = useState<number>();
  const [startedAt, setStartedAt] = useState<Timing['startedAt']>();
  const attempts = entered.slice(0, measure.attempts ?? 1);
  const counting = { range: rangeOfMeasure(measure, scale), isPoints: false };
  const shared = { name: NAME, measure, counting, attempts };
  const timing = { measure, startedAt, setStartedAt };

  function save(next: readonly number[]): boolean {
    setEntered(next);
    return true;
  }

  if (opened !== undefined) {
    return (
      <MeasurePad
        {...shared}
        first={opened}
        timing={timing}
        onChange={save}
        onDone={() => setOpened(undefined)}
      />
    );
  }
  return (
    <Attempts {...shared} onPress={setOpened}>
      {isTimed(measure) && (
        <Stopwatch
          name={NAME}
          {...timing}
          onTime={(time) => save([...attempts.slice(0, nextAttempt(measure, attempts)), time])}
        />
      )}
    </Attempts>
  );
}
