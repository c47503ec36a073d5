import { z } from 'zod';
import { CELL_FIELDS, KEPT_FIELDS } from '@/core/fields/athlete';
import { namesOf } from '@/core/fields/field';
import { athleteFields, schemaOf, type AthleteFields } from '@/core/fields/schemas';

export type AthleteValues = Record<keyof AthleteFields, string>;

const typedYear = z
  .string()
  .trim()
  .transform((text): number | null | undefined => (text === '' ? null : Number(text)));

const numbers = { birthYear: typedYear.pipe(athleteFields.shape.birthYear) };

/** These read what is typed into an athlete's fields. */
export const athleteForm = athleteFields.extend(numbers);
export const keptForm = schemaOf(KEPT_FIELDS).extend(numbers);

/** A merged child's notes may together be over the limit, which matters only once they are edited. */
export function formFor({ notes }: AthleteValues, before?: string): z.ZodType<AthleteFields> {
  return notes === before ? athleteForm.omit({ notes: true }) : athleteForm;
}

export function textsOf(athlete: Partial<AthleteFields> = {}): AthleteValues {
  const texts = namesOf(CELL_FIELDS).map((name) => [name, String(athlete[name] ?? '')]);
  return Object.fromEntries(texts);
}
