import { z } from 'zod';
import { fieldParts, schemaOf, skillFields } from '../fields/schemas';
import { LEAGUE_FIELDS } from '../fields/setup';

export const { uuid } = fieldParts;
export const cursor = z.string().regex(/^(\d{1,12}\.[0-9a-f]{1,32})?$/, 'must be a cursor');
export const time = z.iso.datetime({ offset: true, error: 'must be an ISO 8601 time' }).max(40);

const byId = z.object({ id: uuid, updatedAt: time });
/** How many ratings the owner was told that the change would hide. */
const ratingsShown = z.int().min(0).optional();

/** What entities build their schemas from. It is passed in, so that a start need not load zod. */
export const schemaParts = {
  ...{ ...fieldParts, schemaOf, skillFields, byId },
  restorable: byId.extend({ restore: z.literal(true).optional() }),
  removal: byId.extend({ ratingsShown }),
  byAthlete: z.object({ tryoutId: uuid, athleteId: uuid, updatedAt: time }),
  /** The league's extra columns as the sender saw them. */
  columnsSeen: schemaOf(LEAGUE_FIELDS).shape.extraColumns.unwrap().unwrap().optional(),
  rescaling: {
    confirmScale: z.enum(['clear', 'convert']).optional(),
    undoScale: uuid.optional(),
    /** The scale that the sender saw. */
    scaleId: uuid.optional(),
    /** With a scale that is given back, and had never taken effect: the one that its ratings go to. */
    leadsTo: uuid.optional(),
    ratingsShown,
  },
};
