import { Refusal } from '../protocol/errors';
import type { EventRow } from '../league/rows';
import { withEdits, withFields } from '../league/stamps';
import { LIMITS } from '../fields/limits';
import { valuesOf } from '../fields/field';
import { EVENT_FIELDS } from '../fields/setup';
import { findEditableTryout } from '../rules/closing';
import { remove, restore } from '../rules/deleting';
import { findToUpsert, required } from '../rules/edit';
import { addLast, moveTo, reorder, requireOwnIds } from '../rules/order';
import { requireRoomFor } from '../rules/room';
import { SETUP_KINDS, type EntityRules, type PayloadIn, type Schemas } from './entity';

const schemas = (({ z, restorable, removal, schemaOf, listOf, uuid }) => ({
  upsert: restorable.extend({
    ...schemaOf(EVENT_FIELDS).partial().shape,
    tryoutId: uuid.optional(),
    position: z.int().min(0).optional(),
    skillOrder: listOf(uuid, LIMITS.skillsPerTryout).optional(),
  }),
  delete: removal,
})) satisfies Schemas;

type Upsert = PayloadIn<typeof schemas, 'upsert'>;

export const event: EntityRules<typeof schemas> = {
  schemas,
  fields: EVENT_FIELDS,
  writer: 'owner',
  parent: 'tryoutId',
  key: ({ id }) => id,
  names: ({ tryoutId, id, skillOrder = [] }: Upsert) => [tryoutId, id, ...skillOrder],
  readsAll: () => SETUP_KINDS,

  upsert(edit, payload) {
    const { state, stamp } = edit;
    const { id, name, position, skillOrder } = payload;
    const fields = valuesOf(EVENT_FIELDS, payload);
    if (payload.restore) return restore(edit, 'event', id);
    requireOwnIds(edit, skillOrder);
    const before = findToUpsert(edit, 'event', id, payload.tryoutId);
    const tryoutId = required(payload.tryoutId ?? before?.tryoutId, 'tryoutId');
    const tryout = findEditableTryout(edit, tryoutId);

    if (!before) {
      const created: EventRow = {
        kind: 'event',
        id,
        tryoutId,
        name: required(name, 'Event name'),
        position: 0,
        stamps: { created: stamp },
      };
      requireRoomFor(state, created);
      return addLast(edit, tryout, withFields(created, fields));
    }

    if (tryoutId !== before.tryoutId) {
      throw new Refusal('invalid', 'An event cannot move to another tryout.');
    }
    const row = withEdits(before, fields, stamp);
    state.put(row);
    if (skillOrder) reorder(edit, row, skillOrder);
    if (position !== undefined) moveTo(edit, tryout, id, position);
  },

  delete: (edit, payload) => remove(edit, 'event', payload),
};
