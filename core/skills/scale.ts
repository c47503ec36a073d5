import { LIMITS } from '../fields/limits';

export interface Scale {
  min: number;
  max: number;
  step: number;
  lowIsBest?: boolean;
}

/** What a change of scale does to the ratings made before it. */
export type ScaleChoice = 'clear' | 'convert';

export const DEFAULT_SCALE: Scale = { min: 1, max: 5, step: 1 };

export type ScaleErrors = Partial<Record<'min' | 'max' | 'step', string>>;

function stepCount({ min, max, step }: Scale): number {
  return (max - min) / step;
}

function tooManySteps(scale: Scale): string {
  const { min, max } = scale;
  const most = LIMITS.scaleSteps;
  const wayOut =
    max - min <= most
      ? `${min}–${max} in whole steps`
      : min === 0
        ? `0–${most / 2} in halves`
        : `${min}–${min + most} in whole steps`;
  const range = `${min}–${max}${scale.step === 1 ? '' : ' in halves'}`;
  return `${range} is ${stepCount(scale)} steps; the most is ${most}. Try ${wayOut}.`;
}

/** What is wrong with a scale, by field, each with its way out. Empty when it is valid. */
export function scaleErrors(scale: Scale): ScaleErrors {
  const { min, max, step } = scale;
  const top = LIMITS.scaleValue;
  const errors: ScaleErrors = {};
  if (!Number.isInteger(min) || min < 0 || min >= top) {
    errors.min = `Min must be a whole number from 0 to ${top - 1}. Try 0 or 1.`;
  }
  if (!Number.isInteger(max) || max > top) {
    errors.max = `Max must be a whole number up to ${top}. Try 5 or 10.`;
  } else if (!errors.min && max <= min) {
    errors.max = `Max must be greater than min. Raise it above ${min}, or lower min.`;
  }
  if (step !== 1 && step !== 0.5) errors.step = 'Step must be 1 or 0.5.';
  if (Object.keys(errors).length === 0 && stepCount(scale) > LIMITS.scaleSteps) {
    errors.max = tooManySteps(scale);
  }
  return errors;
}

/** Whether they have the same steps, whichever end is best. */
export function isSameScale(a: Scale, b: Scale): boolean {
  return a.min === b.min && a.max === b.max && a.step === b.step;
}

export const isTurned = (a: Scale, b: Scale): boolean => !a.lowIsBest !== !b.lowIsBest;

/** The scale's steps, lowest first: one chip each. */
export function scaleValues(scale: Scale): number[] {
  return Array.from({ length: stepCount(scale) + 1 }, (_, index) => scale.min + index * scale.step);
}

export function isOnScale(scale: Scale, value: number): boolean {
  // Min is whole, so a step is any multiple of `step` in range. Halves are exact in binary.
  return value >= scale.min && value <= scale.max && value % scale.step === 0;
}

/** Maps worst to worst and best to best, rounding to the nearest step, halves up. */
export function convertValue(value: number, from: Scale, to: Scale): number {
  // Whole-number arithmetic, so that an exact half is never lost to rounding error.
  const index = (isTurned(from, to) ? from.max - value : value - from.min) / from.step;
  const steps = stepCount(from);
  return to.min + Math.floor((2 * index * stepCount(to) + steps) / (2 * steps)) * to.step;
}
