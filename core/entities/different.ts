import { LIMITS } from '../fields/limits';
import { winsUnsetField, withStamp } from '../league/stamps';
import { differentField } from '../reading/children';
import { find, requireRoom, type Edit } from '../rules/edit';
import { linkedEditedAt } from './athlete';
import type { EntityRules, PayloadIn, Schemas } from './entity';

const schemas = (({ byId, uuid }) => {
  const pair = byId.extend({ otherId: uuid });
  return { upsert: pair, delete: pair };
}) satisfies Schemas;

function say(edit: Edit, { id, otherId }: PayloadIn<typeof schemas>, isDifferent: boolean): void {
  const row = find(edit, 'athlete', id);
  find(edit, 'athlete', otherId);
  const field = differentField(otherId);
  if (id === otherId || !winsUnsetField(row, field, edit.stamp)) return;
  const answers = row.stamps[field] ? 0 : Object.keys(row.stamps).length;
  requireRoom(answers, 2 * LIMITS.mergedAthletes, 'An athlete', 'answers about who they are');
  const others = (row.differentFrom ?? []).filter((one) => one !== otherId);
  const differentFrom = isDifferent ? [...others, otherId] : others;
  edit.state.put({ ...withStamp(row, field, edit.stamp), differentFrom });
}

/** The owner's word that two athletes are different children. Deleting it takes that back. */
export const different: EntityRules<typeof schemas> = {
  schemas,
  writer: 'owner',
  key: ({ id, otherId }) => `${id}/${differentField(otherId)}`,
  names: ({ id, otherId }) => [id, otherId],
  editedAt: (state, { id, otherId }) => linkedEditedAt(state, [id, otherId]),
  upsert: (edit, payload) => say(edit, payload, true),
  delete: (edit, payload) => say(edit, payload, false),
};
