import { field, namesOf, optionalField, requiredField, switchField, type Stored } from './field';
import { LIMITS } from './limits';

// UTC+14 is the first zone to reach a new year, so no coach's "this year" is refused.
const EARLIEST_ZONE_MS = 14 * 60 * 60 * 1000;

function isBirthYear(year: number): boolean {
  const thisYear = new Date(Date.now() + EARLIEST_ZONE_MS).getUTCFullYear();
  return Number.isInteger(year) && year >= LIMITS.firstBirthYear && year <= thisYear;
}

/** What a tryout keeps as it was at its first closing. Every other field follows the roster. */
export const KEPT_FIELDS = {
  bib: optionalField('Bib', LIMITS.bib),
  birthYear: field('Birth year', ({ z }) =>
    z
      .number('Birth year must be a year, such as 2016.')
      .refine(isBirthYear, `Birth year must be between ${LIMITS.firstBirthYear} and this year.`)
      .nullish(),
  ),
  ageGroup: optionalField('Age group', LIMITS.ageGroup),
};

/** What the athlete form asks for and the exports give, in that order. */
export const DETAIL_FIELDS = {
  firstName: requiredField('First name', LIMITS.name),
  lastName: requiredField('Last name', LIMITS.name),
  ...KEPT_FIELDS,
  notes: optionalField('Notes', LIMITS.athleteNotes),
};

const extra = optionalField('An extra column', LIMITS.extraText);

/** The league's `extraColumns` say what each of these holds. */
export const EXTRA_FIELDS = {
  extra1: extra,
  extra2: extra,
  extra3: extra,
  extra4: extra,
  extra5: extra,
};

export type Extra = { cell: keyof typeof EXTRA_FIELDS; heading: string };

/** What a row of a roster file can fill. */
export const CELL_FIELDS = { ...DETAIL_FIELDS, ...EXTRA_FIELDS };

export const ATHLETE_FIELDS = {
  ...CELL_FIELDS,
  /** Hashes of what their row said at the last import. Never its text, which the owner may clear. */
  imported: field(
    'Row in the file',
    ({ z }) =>
      z.partialRecord(z.enum([...namesOf(CELL_FIELDS), 'name', 'playerId']), z.int()).nullish(),
    { isInternal: true },
  ),
  offRoster: switchField('Off the roster', (isOff) => (isOff ? 'off the roster' : 'on the roster')),
};

export type KeptDetails = Stored<typeof KEPT_FIELDS>;
