export type SkillKind = 'rating' | 'measure' | 'choice';

/** The word for one step of a scale. */
export interface StepLabel {
  value: number;
  label: string;
}

/** What one step, or a band of steps, means for one skill. */
export interface RubricBand {
  from: number;
  to: number;
  text: string;
}

export interface Measure {
  unit?: string;
  lowIsBest?: boolean;
  attempts?: number;
  take?: 'best' | 'mean';
  worst?: number;
  best?: number;
}

/** Ratings hold the number, so the word can be renamed or moved. */
export interface Choice {
  value: number;
  label: string;
}

/** The unit that makes a measure a time, with a stopwatch. */
export const SECONDS = 's';

export function isTime({ unit = '' }: Measure): boolean {
  return /^(s|secs?|seconds?)\.?$/i.test(unit);
}

/** Worst and best, where both are given, say the direction by themselves. */
export function isLowBest({ lowIsBest = false, worst, best }: Measure): boolean {
  return worst === undefined || best === undefined ? lowIsBest : best < worst;
}

/** A coach's result for a measure. */
export function resultOf(measure: Measure, attempts: readonly number[]): number {
  if (measure.take === 'mean') return attempts.reduce((sum, one) => sum + one) / attempts.length;
  return isLowBest(measure) ? Math.min(...attempts) : Math.max(...attempts);
}
