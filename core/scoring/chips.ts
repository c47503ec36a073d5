import { isOnScale, scaleValues, type Scale } from '../skills/scale';
import type { StepLabel } from '../skills/skill';

export interface ScaleLabels {
  lowLabel?: string;
  highLabel?: string;
  stepLabels?: readonly StepLabel[];
  wordsOnChips?: boolean;
}

export interface Chip {
  value: number;
  /** What the chip says: its number, or a word in place of it. */
  label: string;
  /** Under the number. */
  word?: string;
}

/** As few rows as fit, all of one length. Blanks fill the last. */
export function gridRows<Item>(items: readonly Item[], mostPerRow: number): (Item | undefined)[][] {
  const rows = Math.ceil(items.length / Math.max(1, mostPerRow));
  const columns = Math.ceil(items.length / rows);
  return Array.from({ length: rows }, (_, row) =>
    Array.from({ length: columns }, (_, column) => items[row * columns + column]),
  );
}

export function scaleChips(scale: Scale, labels: ScaleLabels = {}): Chip[] {
  const words = new Map(labelledSteps(scale, labels).map(({ value, label }) => [value, label]));
  return scaleValues(scale).map((value) => {
    const word = words.get(value);
    const best = value === (scale.lowIsBest ? scale.min : scale.max) ? 'Best' : undefined;
    if (word && labels.wordsOnChips) {
      // A plain "No, Yes" needs no telling.
      return { value, label: word, word: words.size > 2 || scale.lowIsBest ? best : undefined };
    }
    // With no words, nothing else would tell a coach that this scale runs backward.
    return { value, label: `${value}`, word: words.size === 0 && scale.lowIsBest ? best : word };
  });
}

/** The words for the steps that have any, lowest first. An end's own label comes before a step's. */
export function labelledSteps(scale: Scale, labels: ScaleLabels): StepLabel[] {
  const words = new Map(labels.stepLabels?.map(({ value, label }) => [value, label]));
  if (labels.lowLabel) words.set(scale.min, labels.lowLabel);
  if (labels.highLabel) words.set(scale.max, labels.highLabel);
  return [...words]
    .map(([value, label]) => ({ value, label }))
    .filter(({ value, label }) => label !== '' && isOnScale(scale, value))
    .sort((a, b) => a.value - b.value);
}
