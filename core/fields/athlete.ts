import { field, optionalField, requiredField, switchField, type Stored } from './field';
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

export const ATHLETE_FIELDS = {
  ...DETAIL_FIELDS,
  offRoster: switchField('Off the roster', (isOff) => (isOff ? 'off the roster' : 'on the roster')),
};

export type KeptDetails = Stored<typeof KEPT_FIELDS>;
