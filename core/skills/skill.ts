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

/** "Under 10:30 is a 4." The value is on the tryout's scale. */
export interface MeasureBand {
  limit: number;
  value: number;
}

/** It counts between `worst` and `best`, by `bands`, `byPlace` in the age group, or not at all. */
export interface Measure {
  unit?: string;
  lowIsBest?: boolean;
  attempts?: number;
  take?: 'best' | 'mean';
  worst?: number;
  best?: number;
  bands?: MeasureBand[];
  byPlace?: boolean;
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

/** An attempt that was not finished. Any mean that takes it in is unfinished too. */
export const UNFINISHED = Infinity;

/** An attempt as it is sent and stored, since JSON has no infinity. */
export type SentAttempt = number | 'DNF';

export const toSent = (attempt: number): SentAttempt => (attempt === UNFINISHED ? 'DNF' : attempt);
export const fromSent = (sent: SentAttempt): number => (sent === 'DNF' ? UNFINISHED : sent);

/** A coach's result for a measure. */
export function resultOf(measure: Measure, attempts: readonly number[]): number {
  if (measure.take === 'mean') return attempts.reduce((sum, one) => sum + one) / attempts.length;
  return attempts.reduce((a, b) => (meritOf(measure, b) > meritOf(measure, a) ? b : a));
}

/** Higher for a better result, in whole millionths, so that the noise of a mean breaks no tie. */
export function meritOf(measure: Measure, result: number): number {
  if (result === UNFINISHED) return Number.MIN_SAFE_INTEGER;
  return Math.round(1e6 * (isLowBest(measure) ? -result : result));
}

/** The best band whose limit the result reaches. */
export function bandOf(measure: Measure, result: number): MeasureBand | undefined {
  return measure.bands
    ?.filter(({ limit }) => meritOf(measure, result) >= meritOf(measure, limit))
    .sort((a, b) => meritOf(measure, b.limit) - meritOf(measure, a.limit))[0];
}
