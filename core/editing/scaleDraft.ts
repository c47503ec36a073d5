import type { Form } from '../forms/form';
import { wordScale } from '../forms/grades';
import { LIMITS } from '../fields/limits';
import type { Labels } from '../reading/skills';
import { scaleChips } from '../scoring/chips';
import { scaleErrors, type Scale } from '../skills/scale';
import {
  allBands,
  filledBands,
  withBand,
  type Band,
  type EarlierRatings,
  type Placing,
} from './bands';
import { parseDecimal } from './decimal';
import { isSame } from './isSame';

export interface ScaleDraft {
  steps: { min: string; max: string; step: number };
  lowIsBest: boolean;
  /** Only the tryout's scale has these. They stay at its ends whatever it becomes. */
  lowLabel?: string;
  highLabel?: string;
  /** The direction that those two were written for. */
  wasLowBest?: boolean;
  words: readonly Band[];
  wordsOnChips: boolean;
}

export const SCALE_PRESETS: readonly Scale[] = [
  { min: 1, max: 3, step: 1 },
  { min: 1, max: 4, step: 1 },
  { min: 1, max: 5, step: 1 },
  { min: 1, max: 5, step: 0.5 },
  { min: 1, max: 10, step: 1 },
  { min: 0, max: 10, step: 1 },
  { min: 2, max: 8, step: 1 },
];

/** "1–5", or "No / Yes" if words stand in for its numbers. */
export function scaleName(scale: Scale, words?: Labels): string {
  const { min, max, step, lowIsBest } = scale;
  const chips = words?.wordsOnChips && scaleChips(scale, words);
  if (chips) return chips.map(({ label }) => label).join(' / ');
  return `${min}–${max}${step === 1 ? '' : ' by halves'}${lowIsBest ? ` (${min} is best)` : ''}`;
}

export function typedSteps({ min, max, step }: Scale): ScaleDraft['steps'] {
  return { min: String(min), max: String(max), step };
}

/** A scale without what its history adds to it. */
export function plainScale({ min, max, step, lowIsBest }: Scale): Scale {
  return { min, max, step, ...(lowIsBest && { lowIsBest }) };
}

export function scaleDraftOf(scale: Scale, labels: Labels = {}): ScaleDraft {
  const { stepLabels = [], wordsOnChips = false } = labels;
  const on = plainScale(scale);
  return {
    steps: typedSteps(scale),
    lowIsBest: !!scale.lowIsBest,
    words: stepLabels.map(({ value, label }) => ({ from: value, to: value, text: label, on })),
    wordsOnChips,
  };
}

export function tryoutScaleDraftOf(scale: Scale, labels: Labels = {}): ScaleDraft {
  const { lowLabel = '', highLabel = '' } = labels;
  return { ...scaleDraftOf(scale, labels), lowLabel, highLabel, wasLowBest: !!scale.lowIsBest };
}

/** The words run from worst to best. */
export function wordScaleDraft(...words: string[]): ScaleDraft {
  const { scale, ...labels } = wordScale(words);
  return scaleDraftOf(scale, labels);
}

export const WORD_PRESETS: Readonly<Record<string, ScaleDraft>> = {
  'A, B, C': wordScaleDraft('C', 'B', 'A'),
  'Developing, Meets, Exceeds': wordScaleDraft('Developing', 'Meets', 'Exceeds'),
};

export function withWordPreset(draft: ScaleDraft, preset: ScaleDraft): ScaleDraft {
  return {
    ...draft,
    ...preset,
    ...(draft.lowLabel !== undefined && { lowLabel: '', highLabel: '' }),
  };
}

/** A preset's words go with it. Those that the owner wrote stay. */
export function withPreset(draft: ScaleDraft, preset: Scale): ScaleDraft {
  const hasPresetWords = Object.values(WORD_PRESETS).some(({ words }) =>
    isSame(words, draft.words),
  );
  return {
    ...draft,
    steps: typedSteps(preset),
    ...(hasPresetWords && { words: [], wordsOnChips: false }),
  };
}

export function scaleOf({ steps: { min, max, step }, lowIsBest }: ScaleDraft): Scale {
  return plainScale({ min: parseDecimal(min), max: parseDecimal(max), step, lowIsBest });
}

export function validScaleOf(draft: ScaleDraft): Scale | undefined {
  const scale = scaleOf(draft);
  return Object.keys(scaleErrors(scale)).length === 0 ? scale : undefined;
}

/** Whether it has more steps than chips can hold, so that only a measure can take it. */
export function needsMeasure({ min, max, step }: Scale): boolean {
  return (max - min) / step > LIMITS.scaleSteps && max <= LIMITS.measureValue;
}

type FormWords = Pick<Form, keyof Labels>;

type End = 'lowLabel' | 'highLabel';

/** The labels of the low and the high end. Converting to the other direction swaps them. */
function endsOf({ lowIsBest, wasLowBest }: ScaleDraft, earlierRatings: EarlierRatings): [End, End] {
  const isTurned = earlierRatings === 'convert' && lowIsBest !== wasLowBest;
  return isTurned ? ['highLabel', 'lowLabel'] : ['lowLabel', 'highLabel'];
}

/** The words of a valid scale, as they are saved. */
export function wordsOf(draft: ScaleDraft, earlierRatings: EarlierRatings): FormWords {
  const words = filledBands(draft.words, { scale: scaleOf(draft), earlierRatings });
  const stepLabels = words.map(({ from, text }) => ({ value: from, label: text }));
  const [low, high] = endsOf(draft, earlierRatings);
  return {
    lowLabel: draft[low]?.trim() || undefined,
    highLabel: draft[high]?.trim() || undefined,
    stepLabels: stepLabels.length > 0 ? stepLabels : undefined,
    wordsOnChips: draft.wordsOnChips || undefined,
  };
}

function endAt(
  draft: ScaleDraft,
  { scale, earlierRatings }: Placing,
  value: number,
): End | undefined {
  if (draft.lowLabel === undefined) return undefined;
  const [low, high] = endsOf(draft, earlierRatings);
  return value === scale.min ? low : value === scale.max ? high : undefined;
}

/** A step's words. For an end they are its label, so that no step has two. */
export function wordsFor(draft: ScaleDraft, placing: Placing, value: number): string {
  const end = endAt(draft, placing, value);
  return (
    (end && draft[end]) || allBands(draft.words, placing).find(({ from }) => from === value)!.text
  );
}

export function withWords(
  draft: ScaleDraft,
  placing: Placing,
  value: number,
  text: string,
): ScaleDraft {
  const end = endAt(draft, placing, value);
  // A word that stands in for its number belongs to that step, and not to the end.
  const isLabel = end && !draft.wordsOnChips;
  return {
    ...draft,
    words: withBand(draft.words, placing, { from: value, to: value, text: isLabel ? '' : text }),
    ...(end && { [end]: isLabel ? text : '' }),
  };
}
