import type { TryoutRow } from '../league/rows';
import type { StepLabel } from '../skill';
import { isOnScale, scaleErrors, type Scale } from '../scale';
import { parseDecimal } from './decimal';

export interface ScaleDraft {
  min: string;
  max: string;
  step: number;
  lowLabel: string;
  highLabel: string;
  /** By value. Those off the scale wait here while Min or Max is being typed, and are not saved. */
  stepLabels: Readonly<Record<number, string>>;
}

export const SCALE_PRESETS: readonly Scale[] = [
  { min: 1, max: 3, step: 1 },
  { min: 1, max: 5, step: 1 },
  { min: 1, max: 5, step: 0.5 },
  { min: 1, max: 10, step: 1 },
  { min: 0, max: 10, step: 1 },
  { min: 2, max: 8, step: 1 },
];

export function scaleName({ min, max, step }: Scale): string {
  return `${min}–${max}${step === 1 ? '' : ' by halves'}`;
}

export function typedScale({ min, max, step }: Scale): Pick<ScaleDraft, 'min' | 'max' | 'step'> {
  return { min: String(min), max: String(max), step };
}

export function scaleDraftOf(
  scale: Scale,
  labels: Pick<TryoutRow, 'lowLabel' | 'highLabel' | 'stepLabels'>,
): ScaleDraft {
  const { lowLabel = '', highLabel = '', stepLabels = [] } = labels;
  return {
    ...typedScale(scale),
    lowLabel,
    highLabel,
    stepLabels: Object.fromEntries(stepLabels.map(({ value, label }) => [value, label])),
  };
}

export function scaleOf({ min, max, step }: ScaleDraft): Scale {
  return { min: parseDecimal(min), max: parseDecimal(max), step };
}

export function validScaleOf(draft: ScaleDraft): Scale | undefined {
  const scale = scaleOf(draft);
  return Object.keys(scaleErrors(scale)).length === 0 ? scale : undefined;
}

export function stepLabelsOf(draft: ScaleDraft): StepLabel[] {
  const scale = scaleOf(draft);
  return Object.entries(draft.stepLabels)
    .map(([value, label]) => ({ value: Number(value), label: label.trim() }))
    .filter(({ value, label }) => label && isOnScale(scale, value))
    .sort((a, b) => a.value - b.value);
}

function endLabelAt(draft: ScaleDraft, value: number): 'lowLabel' | 'highLabel' | undefined {
  const { min, max } = scaleOf(draft);
  return value === min ? 'lowLabel' : value === max ? 'highLabel' : undefined;
}

/** A step's words. For an end they are its label, so that no step has two. */
export function wordsFor(draft: ScaleDraft, value: number): string {
  const end = endLabelAt(draft, value);
  return (end && draft[end]) || (draft.stepLabels[value] ?? '');
}

export function withWords(draft: ScaleDraft, value: number, words: string): ScaleDraft {
  const end = endLabelAt(draft, value);
  const stepLabels = { ...draft.stepLabels, [value]: words };
  if (end || !words) delete stepLabels[value];
  return { ...draft, stepLabels, ...(end && { [end]: words }) };
}
