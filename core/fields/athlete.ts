import { z } from 'zod';
import { LIMITS } from './limits';
import { optionalText, requiredText } from './text';

// UTC+14 is the first zone to reach a new year, so no coach's "this year" is refused.
const EARLIEST_ZONE_MS = 14 * 60 * 60 * 1000;

const birthYear = z
  .number('Birth year must be a year, such as 2016.')
  .refine(
    (year) =>
      Number.isInteger(year) &&
      year >= LIMITS.firstBirthYear &&
      year <= new Date(Date.now() + EARLIEST_ZONE_MS).getUTCFullYear(),
    `Birth year must be between ${LIMITS.firstBirthYear} and this year.`,
  );

/** An athlete's own fields. `null` empties an optional one. */
export const athleteFields = z.object({
  firstName: requiredText('First name', LIMITS.name),
  lastName: requiredText('Last name', LIMITS.name),
  bib: optionalText('Bib', LIMITS.bib),
  birthYear: birthYear.nullish(),
  ageGroup: optionalText('Age group', LIMITS.ageGroup),
  notes: optionalText('Notes', LIMITS.athleteNotes),
});

export type AthleteFields = z.output<typeof athleteFields>;
