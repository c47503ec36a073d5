import { z } from 'zod';
import { athleteFields } from '../athlete';
import { eventFields, leagueFields, skillFields, tryoutFields } from '../fields';
import { LIMITS } from '../limits';

export const uuid = z.guid('must be a UUID').toLowerCase();
export const cursor = z.string().regex(/^(\d{1,12}\.[0-9a-f]{1,32})?$/, 'must be a cursor');
const time = z.iso.datetime({ offset: true, error: 'must be an ISO 8601 time' }).max(40);

/** The length is checked first, so that a huge list is refused without reading its items. */
function order(most: number): z.ZodOptional<z.ZodType<string[]>> {
  return z.array(z.unknown()).max(most).pipe(z.array(uuid)).optional();
}

const position = z.int().min(0).optional();
const entity = z.object({ id: uuid, updatedAt: time });

/** The cursor at which the owner saw what would be lost. Without it, nothing is asked again. */
const confirmedAt = cursor.optional();
const removal = entity.extend({ confirmedAt });

const evaluation = z.object({ tryoutId: uuid, athleteId: uuid, updatedAt: time });
const rating = evaluation.extend({ skillId: uuid });

/** Each change's payload. An upsert creates its entity if it is new, and else edits it. */
export const payloads = {
  league: { upsert: entity.extend(leagueFields.partial().shape), delete: removal },
  athlete: {
    upsert: entity.extend({ ...athleteFields.partial().shape, leagueId: uuid.optional() }),
    delete: removal,
  },
  tryout: {
    upsert: entity.extend({
      ...tryoutFields.partial().shape,
      leagueId: uuid.optional(),
      status: z.enum(['draft', 'open', 'closed']).optional(),
      scaleMin: z.number().optional(),
      scaleMax: z.number().optional(),
      scaleStep: z.number().optional(),
      confirmScale: z.enum(['clear', 'convert']).optional(),
      confirmedAt,
      eventOrder: order(LIMITS.eventsPerTryout),
    }),
    delete: removal,
  },
  event: {
    upsert: entity.extend({
      ...eventFields.partial().shape,
      tryoutId: uuid.optional(),
      position,
      skillOrder: order(LIMITS.skillsPerTryout),
    }),
    delete: removal,
  },
  skill: {
    upsert: entity.extend({ ...skillFields.partial().shape, eventId: uuid.optional(), position }),
    delete: removal,
  },
  rating: {
    upsert: rating.extend({ value: z.number(), scaleId: uuid.optional() }),
    delete: rating,
  },
  note: {
    upsert: evaluation.extend({
      text: z.string().max(LIMITS.note, `A note can have at most ${LIMITS.note} characters.`),
    }),
    delete: evaluation,
  },
};

export const envelope = z.object({
  id: uuid,
  entity: z.enum(Object.keys(payloads) as [keyof typeof payloads]),
  op: z.enum(['upsert', 'delete']),
  createdAt: time,
  leagueId: uuid.optional(),
});
