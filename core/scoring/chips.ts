import type { StepLabel } from '../league/rows';
import { isOnScale, type Scale } from '../scale';

export interface ScaleLabels {
  lowLabel?: string;
  highLabel?: string;
  stepLabels?: readonly StepLabel[];
}

/** Splits into as few rows as fit, whose lengths differ by one at most, the longer ones first. */
export function evenRows<Item>(items: readonly Item[], mostPerRow: number): Item[][] {
  const rows: Item[][] = [];
  let start = 0;
  for (let left = Math.ceil(items.length / Math.max(1, mostPerRow)); left > 0; left--) {
    const end = start + Math.ceil((items.length - start) / left);
    rows.push(items.slice(start, end));
    start = end;
  }
  return rows;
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
