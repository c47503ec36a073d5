import { z } from 'zod';
import { CELL_FIELDS } from './athlete';
import type { Fields, ShapeOf } from './field';
import { LIMITS } from './limits';
import {
  EVENT_FIELDS,
  LEAGUE_FIELDS,
  SKILL_FIELDS,
  SKILL_WORDS,
  TRYOUT_FIELDS,
  TRYOUT_WORDS,
} from './setup';
import { optionalText, requiredText } from './text';

// The declared fields as schemas, for the forms and the server alike.

/** The length is checked first, so that a huge list is refused without reading its items. */
function listOf<Item>(item: z.ZodType<Item>, most: number): z.ZodType<Item[]> {
  return z.array(z.unknown()).max(most).pipe(z.array(item));
}

function between(least: number, most: number, rule: string): z.ZodNumber {
  return z.number(rule).min(least, rule).max(most, rule);
}

const { measureValue } = LIMITS;

export const fieldParts = {
  ...{ z, listOf, between, optionalText, requiredText },
  uuid: z.guid('must be a UUID').toLowerCase(),
  step: z.number().min(0).max(LIMITS.scaleValue),
  measured: between(-measureValue, measureValue, 'A measure must be a number, up to a million.'),
};

/** `null` empties an optional field. */
export function schemaOf<F extends Fields>(fields: F): z.ZodObject<ShapeOf<F>> {
  const shape = Object.entries(fields).map(([name, { schema }]) => [name, schema(fieldParts)]);
  return z.object(Object.fromEntries(shape) as ShapeOf<F>);
}

export const leagueFields = schemaOf(LEAGUE_FIELDS);
export const athleteFields = schemaOf(CELL_FIELDS);
export const tryoutFields = schemaOf({ ...TRYOUT_FIELDS, ...TRYOUT_WORDS });
export const eventFields = schemaOf(EVENT_FIELDS);
export const skillFields = schemaOf({ ...SKILL_FIELDS, ...SKILL_WORDS }).extend({
  kind: z.enum(['rating', 'measure', 'choice']).optional(),
  scale: z
    .object({
      min: z.number(),
      max: z.number(),
      step: z.number().default(1),
      lowIsBest: z.boolean().optional(),
    })
    .nullish(),
});

export type AthleteFields = z.output<typeof athleteFields>;
