import { parseDecimal } from '../editing/decimal';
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
/** Only 1 takes the singular: "3 point" and "3 pt" are shots. */
const POINTS = String.raw`(?:points|pts\.?|marks)`;
const UNITS = 'mph|km/?h|kph|m/s|cm|m|met(?:er|re)s|in|inches|ft|feet|yds?|yards|kg|lbs?|reps|%';

const whole = (pattern: string): RegExp => new RegExp(`^(?:${pattern})$`, 'i');

type Rule = [pattern: RegExp, read: (first: string, second: string) => Traits];

/** Phrases that cannot be the end of a skill's name. */
const PLAIN_PHRASES: Rule[] = [
  [
    whole(
      String.raw`(?:/|out of|max(?:imum|\.)?:?|up to) ?(\d+)(?: ?${POINTS})?|(\d+) ?${POINTS}(?: (?:max|each|possible|total))?|(1) (?:point|pt|mark)`,
    ),
    (points) => ({ points: Number(points) }),
  ],
  [
    whole(
      String.raw`(?:(?:scale|rated?|rating|scored?):? (?:of |from )?)?([01]) ?(?:[-–—]|to) ?(\d+)(?: ?${POINTS}| scale)?`,
    ),
    (min, max) => ({ scale: { min: Number(min), max: Number(max), step: 1 } }),
  ],
  [
    whole(String.raw`(?:x|× ?|(?:weight(?:ed|ing)?|wt\.?) ?[:=]? ?x?)${NUMBER}|${NUMBER}[x×]`),
    (weight) => ({ weight: parseDecimal(weight) }),
  ],
  [whole(`${NUMBER} ?%`), (share) => ({ share: parseDecimal(share) })],
  [whole('y(?:es)?(?: ?/ ?| or | )no?'), () => ({ words: ['No', 'Yes'] })],
  [whole('pass(?: ?/ ?| or )fail'), () => ({ words: ['Fail', 'Pass'] })],
];

/** Phrases that count only in brackets, in a cell of their own, or after a colon or a gap. */
const SET_OFF_PHRASES: Rule[] = [
  [whole(String.raw`(\d+)(?:[.,]0+| point| ?pt)?`), (points) => ({ points: Number(points) })],
  [whole(String.raw`min(?:imum)?\D*(\d+)`), (min) => ({ min: Number(min) })],
  [
    whole(String.raw`(\d+) ?(?:[-–—]|to) ?(\d+)`),
    (a, b) => ({ scale: scaleThrough([Number(a), Number(b)]) }),
  ],
  [
    whole(String.raw`(?:timed? )?(?:in )?(?:s|secs?|seconds)\.?|timed?|m(?:in|m):s(?:ec|s)`),
    () => ({ unit: SECONDS }),
  ],
  [whole('f(?:ee)?t ?(?:[/,&]|and) ?in(?:ches)?'), () => ({ unit: 'in' })],
  [whole(String.raw`(?:in )?(${UNITS})\.?|units?: (.+)`), (unit) => ({ unit })],
  [whole('measure(?:d|ment)?|number|count|distance'), () => ({ unit: '' })],
  [
    whole(
      'best of ([2-5])|([1-5]) (?:attempts?|tries|trials|runs)|(?:attempts|tries|trials): ([1-5])',
    ),
    (attempts) => ({ attempts: Number(attempts) }),
  ],
  [
    whole('(?:average|mean) of ([2-5])'),
    (attempts) => ({ attempts: Number(attempts), take: 'mean' }),
  ],
  [
    whole(
      'optional(?:(?: event)?: y(?:es)?)?|if applicable|(?:goalies|(?:goal)?keepers|goaltenders|pitchers|catchers) only',
    ),
    () => ({ optional: true }),
  ],
  [
    whole('(?:1|low(?:er|est)?) (?:is|=) (?:the )?(?:best|better)(?:: y(?:es)?)?'),
    () => ({ lowIsBest: true }),
  ],
];

/** The smallest scale that has all of `values`. */
export function scaleThrough(values: readonly number[]): Scale {
  return {
    min: Math.floor(Math.min(...values)),
    max: Math.ceil(Math.max(...values)),
    step: values.every(Number.isInteger) ? 1 : 0.5,
  };
}

/** "1 2 3 4 5", printed to be circled. */
function stepsIn(text: string): Traits | undefined {
  const steps = text
    .replace(/ n\/?a$/i, '')
    .split(/[ ,/|–-]+/)
    .map(parseDecimal);
  const stride = steps[1]! - steps[0]!;
  const isEven = steps.every((step, index) => step === steps[0]! + index * stride);
  const isScale = steps.length > 2 && isEven && [0.5, 1].includes(Math.abs(stride));
  return isScale ? { scale: scaleThrough(steps) } : undefined;
}

function match(rules: readonly Rule[], text: string): Traits | undefined {
  for (const [pattern, read] of rules) {
    const groups = pattern.exec(text)?.slice(1).filter(Boolean);
    if (groups) return read(groups[0] ?? '', groups[1] ?? '');
  }
  return undefined;
}

/** The meaning of words that follow a name with only a space between. */
export function trailingTraits(text: string): Traits | undefined {
  return match(PLAIN_PHRASES, text) ?? stepsIn(text);
}

/** The meaning of a phrase that stands apart, such as "seconds, best of 2", if all of it has one. */
export function traitsIn(phrase: string): Traits | undefined {
  const read = (text: string): Traits | undefined =>
    trailingTraits(text) ?? match(SET_OFF_PHRASES, text);
  const text = phrase.replace(/\s+/g, ' ').trim();
  const parts = text.split(/[,;] /).map(read);
  return read(text) ?? (parts.every(Boolean) ? Object.assign({}, ...parts) : undefined);
}
