import { LIMITS } from '../fields/limits';
import { roundTo } from '../reading/scorecard';
import { isTime, type Measure } from '../skills/skill';

const NUMBER = /^-?(\d+\.?\d*|\.\d+)$/;
const CLOCK_TIME = /^\d+(:[0-5]?\d){1,2}(\.\d*)?$/;
/** Drops the noise of binary fractions, and nothing that a coach would type. */
const DECIMALS = 6;
const LONGEST_TEXT = 20;

/** Reads "4.52", "4,52" or, for a time, "1:05.3". `undefined` if the text is none of these. */
export function parseMeasure(measure: Measure, typed: string): number | undefined {
  const text = typed.trim().replace(',', '.');
  if (text.length > LONGEST_TEXT) return undefined;
  if (!NUMBER.test(text) && !(isTime(measure) && CLOCK_TIME.test(text))) return undefined;
  const value = text.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);
  return Math.abs(value) <= LIMITS.measureValue ? roundTo(value, DECIMALS) : undefined;
}

/** A value as it would be typed: a time of a minute or more reads "1:05.3". */
export function measureText(measure: Measure, value: number, decimals?: number): string {
  const rounded = roundTo(value, decimals ?? DECIMALS);
  const digits = (part: number): string =>
    decimals === undefined ? String(roundTo(part, DECIMALS)) : part.toFixed(decimals);
  if (!isTime(measure) || rounded < 60) return digits(rounded);
  const seconds = rounded % 60;
  return `${Math.floor(rounded / 60)}:${seconds < 10 ? '0' : ''}${digits(seconds)}`;
}

/** The same with its unit, which "1:05.3" does not need. */
export function measureWords(measure: Measure, value: number): string {
  const text = measureText(measure, value);
  return measure.unit && !text.includes(':') ? `${text} ${measure.unit}` : text;
}

function middle(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)]!;
}

/** A question about a value that lies far from all the others, as a slipped decimal point does. */
export function doubtAbout(
  measure: Measure,
  value: number,
  others: readonly number[],
): string | undefined {
  if (others.length < 2) return undefined;
  const usual = middle(others);
  const spread = middle(others.map((other) => Math.abs(other - usual)));
  const far = Math.max(0.6 * Math.abs(usual), 5 * spread);
  if (far === 0 || others.some((other) => Math.abs(other - value) <= far)) return undefined;
  return `Is ${measureWords(measure, value)} right? The others are around ${measureWords(measure, roundTo(usual, 2))}.`;
}
