import { field, optionalField, requiredField, switchField } from './field';
import { LIMITS } from './limits';

// The fields of a league, a tryout, an event and a skill. A scale has rules of its own.

export const LEAGUE_FIELDS = {
  name: requiredField('Name', LIMITS.name),
  sport: optionalField('Sport', LIMITS.name),
  season: optionalField('Season', LIMITS.name),
  /** The latest first, each by a hash of a file's headings. */
  columnChoices: field(
    'Columns of the import',
    ({ z, listOf }) => {
      const columns = listOf(z.int().min(0).max(LIMITS.rosterColumns).nullable(), 16);
      return listOf(z.object({ headings: z.int(), columns }), LIMITS.columnChoices).nullish();
    },
    { isInternal: true },
  ),
  /** The headings of the athletes' `extra1`, `extra2` and so on. A free place is `null`. */
  extraColumns: field('Extra columns', ({ listOf, requiredText }) =>
    listOf(requiredText('A heading', LIMITS.name).nullable(), LIMITS.extraColumns).nullish(),
  ),
};

const { firstTryoutYear, lastTryoutYear } = LIMITS;

export const TRYOUT_FIELDS = {
  name: requiredField('Name', LIMITS.name),
  date: field('Date', ({ z }) =>
    z.iso
      .date('Date must be a day, such as 2027-03-14.')
      .refine(
        (day) => day >= `${firstTryoutYear}` && day < `${lastTryoutYear + 1}`,
        `Date must be in a year from ${firstTryoutYear} to ${lastTryoutYear}.`,
      ),
  ),
  total: switchField('Points sheet'),
  // With either of these two, its list is narrowed to the athletes that they name.
  ageGroups: field('Age groups', ({ listOf, requiredText }) =>
    listOf(requiredText('Age group', LIMITS.ageGroup), LIMITS.ageGroupsPerTryout).nullish(),
  ),
  athleteIds: field('Picked athletes', ({ listOf, uuid }) =>
    listOf(uuid, LIMITS.pickedAthletes).nullish(),
  ),
};

export const SHARE_RULE = `Weight must be a number above 0, up to ${LIMITS.weight}.`;

/** How a tryout is shown and ranked. Unlike its set-up, these can change while it is closed. */
export const TRYOUT_SETTINGS = {
  rankBy: field('Rank by', ({ z }) => z.enum(['average', 'evened']).nullish()),
  inCommonOnly: switchField('Comparing only groups that share a coach'),
  combine: field('Combined tryouts', ({ z, listOf, between, uuid }) => {
    const weight = between(0, LIMITS.weight, SHARE_RULE).positive(SHARE_RULE);
    return listOf(z.object({ tryoutId: uuid, weight }), LIMITS.combinedTryouts)
      .refine(
        (list) => new Set(list.map(({ tryoutId }) => tryoutId)).size === list.length,
        'A tryout can be combined only once.',
      )
      .nullish();
  }),
  ownRatingsOnly: switchField('Private scoring'),
  scoreByBib: switchField('Scoring by bib'),
};

export const EVENT_FIELDS = {
  name: requiredField('Event name', LIMITS.skillName),
  optional: switchField('Optional', (isOn) => (isOn ? 'optional' : 'for every athlete')),
};

const ATTEMPTS_RULE = `Attempts must be a whole number from 1 to ${LIMITS.attempts}.`;

const measure = field(
  'How it is measured',
  ({ z, between, listOf, measured, optionalText, step }) =>
    z
      .object({
        unit: optionalText('Unit', LIMITS.unit)
          .transform((unit) => unit ?? undefined)
          .optional(),
        lowIsBest: z.boolean().optional(),
        attempts: between(1, LIMITS.attempts, ATTEMPTS_RULE).int(ATTEMPTS_RULE).optional(),
        take: z.enum(['best', 'mean']).optional(),
        worst: measured.optional(),
        best: measured.optional(),
        bands: listOf(z.object({ limit: measured, value: step }), LIMITS.scaleSteps + 1)
          .refine((bands) => bands.length > 0, 'Give at least one step a limit.')
          .refine(
            (bands) => new Set(bands.map(({ limit }) => limit)).size === bands.length,
            'Each band needs a limit of its own.',
          )
          .optional(),
        byPlace: z.boolean().optional(),
      })
      .refine(
        ({ worst, best, bands, byPlace }) =>
          [(worst ?? best) !== undefined, bands, byPlace].filter(Boolean).length < 2,
        'A measure counts in one way: between worst and best, by bands, or by place.',
      )
      .refine(({ worst, best }) => best === undefined || worst !== best, {
        path: ['best'],
        error: 'Worst and best must differ.',
      })
      .refine(
        ({ worst, best, lowIsBest }) =>
          worst === undefined || best === undefined || (lowIsBest ?? best < worst) === best < worst,
        {
          path: ['best'],
          error: 'Best must be below worst when lowest is best, and above it if not.',
        },
      )
      .nullish(),
);

export const SKILL_FIELDS = {
  name: requiredField('Skill name', LIMITS.skillName),
  weight: field('Weight', ({ between }) =>
    between(0, LIMITS.weight, `Weight must be a number from 0 to ${LIMITS.weight}.`).optional(),
  ),
  guidance: optionalField('What to look for', LIMITS.guidance),
  measure,
  choices: field('Choices', ({ z, listOf, requiredText }) =>
    listOf(
      z.object({ value: z.int().min(0), label: requiredText('A choice', LIMITS.label) }),
      LIMITS.choices,
    )
      .refine(
        (list) => new Set(list.map(({ value }) => value)).size === list.length,
        'Each choice needs a value of its own.',
      )
      .nullish(),
  ),
  several: switchField('Several choices at once'),
};

const STEP_WORDS = {
  stepLabels: field('Words for the steps', ({ z, listOf, requiredText, step }) =>
    listOf(
      z.object({ value: step, label: requiredText('A step’s label', LIMITS.label) }),
      LIMITS.scaleSteps + 1,
    ).nullish(),
  ),
  wordsOnChips: switchField('Words on the chips'),
};

// A scale's words follow its changes, so `rules/words.ts` writes these two sets.

export const TRYOUT_WORDS = {
  lowLabel: optionalField('Low label', LIMITS.label),
  highLabel: optionalField('High label', LIMITS.label),
  ...STEP_WORDS,
};

export const SKILL_WORDS = {
  ...STEP_WORDS,
  rubric: field('Rubric', ({ z, listOf, requiredText, step }) =>
    listOf(
      z
        .object({ from: step, to: step, text: requiredText('A rubric’s text', LIMITS.rubricText) })
        .refine(({ from, to }) => from <= to, 'A band of steps runs from the lower to the higher.'),
      LIMITS.scaleSteps + 1,
    ).nullish(),
  ),
};
