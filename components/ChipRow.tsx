import { useDeferredValue, useMemo, type ReactElement } from 'react';
import type { Scale } from '@/core/skills/scale';
import { scaleChips, type ScaleLabels } from '@/core/scoring/chips';
import type { RubricBand } from '@/core/skills/skill';
import { ChipGrid, type ChipGridProps } from './ChipGrid';
import { Rubric } from './Rubric';

interface Props extends Omit<ChipGridProps, 'chips'> {
  scale: Scale;
  labels?: ScaleLabels;
  rubric?: readonly RubricBand[];
}

/** A rating's control: its scale as chips, and under them what the chosen step means. */
export function ChipRow({ scale, labels, rubric, ...grid }: Props): ReactElement {
  const chips = useMemo(() => scaleChips(scale, labels), [scale, labels]);
  const hasRubric = !!rubric?.length;
  // Laying out a new text takes longer than the chip, which must not wait for it.
  const described = useDeferredValue(
    hasRubric && typeof grid.value === 'number' ? grid.value : undefined,
  );
  return (
    <>
      <ChipGrid {...grid} chips={chips} />
      {hasRubric && (
        <Rubric
          name={grid.name}
          chips={chips}
          rubric={rubric}
          value={described}
          width={grid.width}
        />
      )}
    </>
  );
}
