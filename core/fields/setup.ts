import { z } from 'zod';
import { LIMITS } from './limits';
import { optionalText, requiredText } from './text';

// What users type, for the forms and the server alike. The scale's own rules are in scale.ts.

/** The length is checked first, so that a huge list is refused without reading its items. */
export function listOf<Item>(item: z.ZodType<Item>, most: number): z.ZodType<Item[]> {
  return z.array(z.unknown()).max(most).pipe(z.array(item));
}

export const leagueFields = z.object({
  name: requiredText('Name', LIMITS.name),
  sport: optionalText('Sport', LIMITS.name),
  season: optionalText('Season', LIMITS.name),
});

const step = z.number().min(0).max(LIMITS.scaleValue);
const stepLabels = listOf(
  z.object({ value: step, label: requiredText('A step’s label', LIMITS.label) }),
  LIMITS.scaleSteps + 1,
).nullish();

const { firstTryoutYear, lastTryoutYear } = LIMITS;

export const tryoutFields = z.object({
  name: requiredText('Name', LIMITS.name),
  date: z.iso
    .date('Date must be a day, such as 2027-03-14.')
    .refine(
      (day) => day >= `${firstTryoutYear}` && day < `${lastTryoutYear + 1}`,
      `Date must be in a year from ${firstTryoutYear} to ${lastTryoutYear}.`,
    ),
  lowLabel: optionalText('Low label', LIMITS.label),
  highLabel: optionalText('High label', LIMITS.label),
  stepLabels,
  wordsOnChips: z.boolean().nullish(),
  total: z.boolean().nullish(),
});

export const eventFields = z.object({
  name: requiredText('Event name', LIMITS.skillName),
  optional: z.boolean().nullish(),
});

function between(least: number, most: number, rule: string): z.ZodNumber {
  return z.number(rule).min(least, rule).max(most, rule);
}

export const measured = between(
  -LIMITS.measureValue,
  LIMITS.measureValue,
  'A measure must be a number, up to a million.',
);

const ATTEMPTS_RULE = `Attempts must be a whole number from 1 to ${LIMITS.attempts}.`;

const measure = z
  .object({
    unit: optionalText('Unit', LIMITS.unit)
      .transform((unit) => unit ?? undefined)
      .optional(),
    lowIsBest: z.boolean().optional(),
    attempts: between(1, LIMITS.attempts, ATTEMPTS_RULE).int(ATTEMPTS_RULE).optional(),
    take: z.enum(['best', 'mean']).optional(),
    worst: measured.optional(),
    best: measured.optional(),
  })
  .refine(({ worst, best }) => best === undefined || worst !== best, {
    path: ['best'],
    error: 'Worst and best must differ.',
  })
  .refine(
    ({ worst, best, lowIsBest }) =>
      worst === undefined || best === undefined || (lowIsBest ?? best < worst) === best < worst,
    { path: ['best'], error: 'Best must be below worst when lowest is best, and above it if not.' },
  );

const choices = listOf(
  z.object({ value: z.int().min(0), label: requiredText('A choice', LIMITS.label) }),
  LIMITS.choices,
).refine(
  (list) => new Set(list.map(({ value }) => value)).size === list.length,
  'Each choice needs a value of its own.',
);

export const skillFields = z.object({
  name: requiredText('Skill name', LIMITS.skillName),
  weight: between(
    0,
    LIMITS.weight,
    `Weight must be a number from 0 to ${LIMITS.weight}.`,
  ).optional(),
  guidance: optionalText('What to look for', LIMITS.guidance),
  kind: z.enum(['rating', 'measure', 'choice']).optional(),
  scale: z
    .object({
      min: z.number(),
      max: z.number(),
      step: z.number().default(1),
      lowIsBest: z.boolean().optional(),
    })
    .nullish(),
  stepLabels,
  wordsOnChips: z.boolean().nullish(),
  rubric: listOf(
    z
      .object({ from: step, to: step, text: requiredText('A rubric’s text', LIMITS.rubricText) })
      .refine(({ from, to }) => from <= to, 'A band of steps runs from the lower to the higher.'),
    LIMITS.scaleSteps + 1,
  ).nullish(),
  measure: measure.nullish(),
  choices: choices.nullish(),
});
