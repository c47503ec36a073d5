import { z } from 'zod';
import { athleteFields, type AthleteFields } from '@/core/fields/schemas';

export type AthleteValues = Record<keyof AthleteFields, string>;

const typedYear = z
  .string()
  .trim()
  .transform((text): number | null | undefined => (text === '' ? null : Number(text)));

/** Reads what is typed into an athlete's fields. */
export const athleteForm = athleteFields.extend({
  birthYear: typedYear.pipe(athleteFields.shape.birthYear),
});

export function valuesOf(athlete: Partial<AthleteFields> = {}): AthleteValues {
  return {
    firstName: athlete.firstName ?? '',
    lastName: athlete.lastName ?? '',
    bib: athlete.bib ?? '',
    birthYear: String(athlete.birthYear ?? ''),
    ageGroup: athlete.ageGroup ?? '',
    notes: athlete.notes ?? '',
  };
}
