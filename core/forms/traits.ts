import { parseDecimal } from '../editing/decimal';
import { FEET, MINUTES } from '../scoring/measures';
import type { Scale } from '../skills/scale';
import { SECONDS } from '../skills/skill';

/** What a form says about how a line is scored. */
export interface Traits {
  points?: number;
  /** Where the points start, if not at 0. */
  min?: number;
  scale?: Scale;
  lowIsBest?: boolean;
  weight?: number;
  /** In percent. */
  share?: number;
  optional?: boolean;
  /** Empty for a measure that names no unit. */
  unit?: string;
  attempts?: number;
  take?: 'mean';
  /** Words to choose from. */
  words?: string[];
}

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const TO = ' ?(?:[-–—]|to) ?';
/** Only 1 takes the singular: "3 point" and "3 pt" are shots. */
const POINTS = String.raw`(?:points|pts\.?|marks)`;
const UNITS = 'mph|km/?h|kph|m/s|cm|m|met(?:er|re)s|in|inches|ft|feet|yds?|yards|kg|lbs?|reps|%';

/** A pattern must match a whole phrase, in any case. */
type Rule = [pattern: string, read: (first: string, second: string) => Traits];

function matcher(rules: readonly Rule[]): (text: string) => Traits | undefined {
  const patterns = rules.map(([pattern]) => new RegExp(`^(?:${pattern})$`, 'i'));
  return (text) => {
    const at = patterns.findIndex((pattern) => pattern.test(text));
    const [first = '', second = ''] = patterns[at]?.exec(text)!.slice(1).filter(Boolean) ?? [];
    return rules[at]?.[1](first, second);
  };
}

/** Phrases that cannot be the end of a skill's name. */
const plainIn = matcher([
  [
    String.raw`(?:/|out of|max(?:imum|\.)?:?|up to) ?(\d+)(?: ?${POINTS})?|(?:(\d+) ?${POINTS}|(1) (?:point|pt|mark))(?: (?:max|each(?: \w+)?|possible|total))?`,
    (points) => ({ points: Number(points) }),
  ],
  [
    String.raw`(?:(?:scale|rated?|rating|scored?):? (?:of |from )?)?([01])${TO}(\d+)(?: ?${POINTS}| scale)?`,
    (min, max) => ({ scale: { min: Number(min), max: Number(max), step: 1 } }),
  ],
  [
    String.raw`(?:x|× ?|(?:weight(?:ed|ing)?|wt\.?) ?[:=]? ?x?)${NUMBER}|${NUMBER}[x×]`,
    (weight) => ({ weight: parseDecimal(weight) }),
  ],
  [`${NUMBER} ?%`, (share) => ({ share: parseDecimal(share) })],
  ['y(?:es)?(?: ?/ ?| or | )no?', () => ({ words: ['No', 'Yes'] })],
  ['pass(?: ?/ ?| or )fail', () => ({ words: ['Fail', 'Pass'] })],
]);

/** Phrases that count only in brackets, in a cell of their own, or after a colon or a gap. */
const setOffIn = matcher([
  [String.raw`(\d+)(?:[.,]0+| point| ?pt)?`, (points) => ({ points: Number(points) })],
  [String.raw`min(?:imum)?\D*(\d+)`, (min) => ({ min: Number(min) })],
  [String.raw`(\d+)${TO}(\d+)`, (a, b) => ({ scale: scaleThrough([Number(a), Number(b)]) })],
  [
    String.raw`(?:timed? )?(?:in )?(?:s|secs?|seconds)\.?|timed?|min:sec|mm:ss`,
    () => ({ unit: SECONDS }),
  ],
  ['f(?:ee)?t ?(?:[/,&]|and) ?in(?:ches)?', () => ({ unit: FEET })],
  ['(?:in )?min(?:ute)?s?\\.?', () => ({ unit: MINUTES })],
  [String.raw`(?:in )?(${UNITS})\.?|units?: (.+)`, (unit) => ({ unit })],
  ['measure(?:d|ment)?|number|count|distance', () => ({ unit: '' })],
  [
    '(?:best of|attempts:) ([1-5])|([1-5]) (?:attempts?|tries|trials|runs)',
    (attempts) => ({ attempts: Number(attempts) }),
  ],
  ['(?:average|mean) of ([2-5])', (attempts) => ({ attempts: Number(attempts), take: 'mean' })],
  ['optional(?:.*: yes)?|if applicable|\\w+(?:ers|ies) only', () => ({ optional: true })],
  ['(?:1|low(?:er|est)?) (?:is|=) (?:the )?(?:best|better)(?:: yes)?', () => ({ lowIsBest: true })],
]);

/** The smallest scale that has all of `values`. */
export function scaleThrough(values: readonly number[]): Scale {
  const step = values.every(Number.isInteger) ? 1 : 0.5;
  return { min: Math.floor(Math.min(...values)), max: Math.ceil(Math.max(...values)), step };
}

/** "1 2 3 4 5", printed to be circled. */
function stepsIn(text: string): Traits | undefined {
  const printed = text.replace(/ n\/?a$/i, '');
  const steps = printed.split(/[ ,/|–-]+/).map(parseDecimal);
  const stride = steps[1]! - steps[0]!;
  const isEven = steps.every((step, index) => step === steps[0]! + index * stride);
  const isScale = steps.length > 2 && isEven && [0.5, 1].includes(Math.abs(stride));
  return isScale ? { scale: scaleThrough(steps) } : undefined;
}

/** The meaning of words that follow a name with only a space between. */
export const trailingTraits = (text: string): Traits | undefined => plainIn(text) ?? stepsIn(text);

/** The meaning of a phrase that stands apart, such as "seconds, best of 2", if all of it has one. */
export function traitsIn(phrase: string): Traits | undefined {
  const read = (text: string): Traits | undefined => trailingTraits(text) ?? setOffIn(text);
  const text = phrase.replace(/\s+/g, ' ').trim();
  const parts = text.split(/[,;] /).map(read);
  return read(text) ?? (parts.every(Boolean) ? Object.assign({}, ...parts) : undefined);
}
