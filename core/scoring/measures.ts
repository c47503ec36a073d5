import { LIMITS } from '../fields/limits';
import { roundTo } from '../reading/scorecard';
import { isTime, UNFINISHED, type Measure } from '../skills/skill';

// A measure is stored as one number of its unit, and typed and shown as people say it.

const NUMBER = /^-?(\d+\.?\d*|\.\d+)$/;
const CLOCK_TIME = /^\d+(:[0-5]?\d){1,2}(\.\d*)?$/;
const FEET_AND_INCHES = /^(?:(\d+) ?')? ?(?:(\d+\.?\d*) ?"?)?$/;
/** A comma here may mark thousands or decimals. */
const THOUSANDS = /^-?[1-9]\d{0,2},\d{3}$/;
/** Drops the noise of binary fractions, and nothing that a coach would type. */
const DECIMALS = 6;
const SHOWN_DECIMALS = 2;
const LONGEST_TEXT = 20;

export const FEET = 'ft';
export const MINUTES = 'min';
export const UNFINISHED_TEXT = 'DNF';

export const isFeet = ({ unit = '' }: Measure): boolean => /^(ft|feet|foot|['′])\.?$/i.test(unit);
const isMinutes = ({ unit = '' }: Measure): boolean => /^min(ute)?s?\.?$/i.test(unit);
export const isTimed = (measure: Measure): boolean => isTime(measure) || isMinutes(measure);
const isInches = ({ unit = '' }: Measure): boolean => /^(in|inch|inches|["″])\.?$/i.test(unit);
const isMetres = ({ unit = '' }: Measure): boolean => /^(m|met(re|er)s?)$/i.test(unit);

/** How many inches or seconds make one of its unit, if it is spoken in two parts. */
const partsOf = (measure: Measure): number => (isFeet(measure) ? 12 : isMinutes(measure) ? 60 : 1);

function numberIn(measure: Measure, text: string): number {
  if (NUMBER.test(text)) return Number(text);
  if (isTimed(measure) && CLOCK_TIME.test(text))
    return text.split(':').reduce((sum, part) => sum * 60 + Number(part), 0) / partsOf(measure);
  const [, feet, inches] = FEET_AND_INCHES.exec(text) ?? [];
  if (!(isFeet(measure) || isInches(measure)) || !(feet ?? inches)) return NaN;
  if (feet && Number(inches) >= 12) return NaN;
  return (12 * Number(feet ?? 0) + Number(inches ?? 0)) / partsOf(measure);
}

/** Reads 4.52, 4,52, 1:05.3 or 7'4", as its unit allows. `undefined` if the text is none of these. */
export function parseMeasure(measure: Measure, typed: string): number | undefined {
  if (typed.length > LONGEST_TEXT || THOUSANDS.test(typed.trim())) return undefined;
  const text = typed
    .trim()
    .replace(',', '.')
    .replace(/[’′]/g, "'")
    .replace(/[”″]|''/, '"');
  const value = numberIn(measure, text);
  return Math.abs(value) <= LIMITS.measureValue ? roundTo(value, DECIMALS) : undefined;
}

export function fromSeconds(measure: Measure, seconds: number): number {
  return roundTo(roundTo(seconds, SHOWN_DECIMALS) / partsOf(measure), DECIMALS);
}

/** How it is typed, if not as a plain number. */
export function exampleOf(measure: Measure): string | undefined {
  if (isTime(measure)) return '4.52 or 1:05.3';
  return isMinutes(measure) ? '7:45' : isFeet(measure) ? `7' 4"` : undefined;
}

/** What to say of a text that `parseMeasure` cannot read. */
export function unreadWords(measure: Measure, typed: string): string {
  if (THOUSANDS.test(typed.trim()))
    return `Is that ${typed.replace(',', '')} or ${Number(typed.replace(',', '.'))}? Type it without a comma.`;
  const example = exampleOf(measure);
  if (!example) return 'Enter a number up to a million.';
  return `Enter a ${isFeet(measure) ? 'length' : 'time'} such as ${example}.`;
}

/** How many decimals these results need to read alike: 4.50 beside 4.52. */
export function decimalsFor(measure: Measure, results: readonly (number | undefined)[]): number {
  let most = 0;
  for (const result of results) {
    if (result === undefined || result === UNFINISHED) continue;
    // Dashes and distances are given to the hundredth, whatever the others measured.
    if ((isTime(measure) || isMetres(measure)) && result < 60) return SHOWN_DECIMALS;
    const [, decimals = ''] = `${roundTo(result * partsOf(measure), SHOWN_DECIMALS)}`.split('.');
    most = Math.max(most, decimals.length);
  }
  return most;
}

/** A value as it would be typed. Without `decimals`, it has as many as it needs. */
export function measureText(measure: Measure, value: number, decimals?: number): string {
  if (value === UNFINISHED) return UNFINISHED_TEXT;
  const parts = value < 0 ? 1 : partsOf(measure);
  const rounded = roundTo(value * parts, decimals ?? (parts > 1 ? SHOWN_DECIMALS : DECIMALS));
  const digits = (part: number): string =>
    decimals === undefined ? String(roundTo(part, DECIMALS)) : part.toFixed(decimals);
  if (parts === 12) return `${Math.floor(rounded / 12)}' ${digits(rounded % 12)}"`;
  if (parts === 1 && (!isTime(measure) || rounded < 60)) return digits(rounded);
  const seconds = rounded % 60;
  return `${Math.floor(rounded / 60)}:${seconds < 10 ? '0' : ''}${digits(seconds)}`;
}

/** A value as it is shown, with its unit where the text does not say it. */
export function measureWords(
  measure: Measure,
  value: number,
  decimals = decimalsFor(measure, [value]),
): string {
  if (value === UNFINISHED) return 'Did not finish';
  const text = measureText(measure, value, decimals);
  return measure.unit && NUMBER.test(text) ? `${text} ${measure.unit}` : text;
}

/** A question about 7.11 feet or 7.45 minutes, which the coach may mean as 7' 11" or 7:45. */
export function doubtAboutPoint(measure: Measure, typed: string): string | undefined {
  const value = /^\d+[.,]\d+$/.test(typed) ? parseMeasure(measure, typed) : undefined;
  if (value === undefined || partsOf(measure) === 1) return undefined;
  const key = isFeet(measure) ? 'feet and inches, use the ft key' : 'seconds, use the : key';
  return `${typed} ${measure.unit} is ${measureWords(measure, value)}. For ${key}.`;
}

function middle(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)]!;
}

/** A question about a value that lies far from all the others, as a slipped decimal point does. */
export function doubtAbout(
  measure: Measure,
  value: number,
  results: readonly number[],
): string | undefined {
  const others = results.filter((result) => result !== UNFINISHED);
  if (others.length < 2 || value === UNFINISHED) return undefined;
  const usual = middle(others);
  const spread = middle(others.map((other) => Math.abs(other - usual)));
  const far = Math.max(0.6 * Math.abs(usual), 5 * spread);
  if (far === 0 || others.some((other) => Math.abs(other - value) <= far)) return undefined;
  return `Is ${measureWords(measure, value)} right? The others are around ${measureWords(measure, usual)}.`;
}
