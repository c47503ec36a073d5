import { DETAIL_FIELDS } from '../fields/athlete';
import { optionalField, requiredField } from '../fields/field';
import { LIMITS } from '../fields/limits';
import { roleOf } from '../league/members';
import { walkUpsBy, walkUpsWith } from '../league/keys';
import { Refusal } from '../protocol/errors';
import { requireInTime } from '../rules/closing';
import { find, findToUpsert, requireRoom, type Edit } from '../rules/edit';
import type { EntityRules, Schemas } from './entity';

const fields = {
  firstName: optionalField('First name', LIMITS.name),
  lastName: optionalField('Last name', LIMITS.name),
  bib: requiredField('Bib', LIMITS.bib),
  ageGroup: DETAIL_FIELDS.ageGroup,
};

const schemas = (({ z, byId, uuid, schemaOf }) => {
  // After a restore, `turn` comes with the walk-ups of an erased tryout, and `addedBy` from the owner.
  const place = byId.extend({
    tryoutId: uuid,
    turn: z.int().min(0).optional(),
    addedBy: uuid.optional(),
  });
  return { upsert: place.extend(schemaOf(fields).shape), delete: place };
}) satisfies Schemas;

function requireTryout(edit: Edit, tryoutId: string, turn?: number): void {
  const isGivenBack = turn !== undefined && roleOf(edit.state, edit.userId) === 'owner';
  if (!isGivenBack || !edit.state.get('tombstone', tryoutId)) requireInTime(edit, tryoutId);
}

function adderOf({ state, userId }: Edit, named?: string): string {
  return named && roleOf(state, userId) === 'owner' ? named : userId;
}

/** An athlete whom any coach adds on the field. Readers work out which walk-ups are one child. */
export const walkUp: EntityRules<typeof schemas> = {
  schemas,
  fields,
  writer: 'member',
  key: ({ id }) => id,
  names: ({ tryoutId, id }) => [tryoutId, id],
  readsAll: () => ['athlete'],

  upsert(edit, { id, tryoutId, bib, turn, ...payload }) {
    const { state, stamp } = edit;
    requireTryout(edit, tryoutId, turn);
    findToUpsert({ ...edit, expects: 'new' }, 'athlete', id, tryoutId);
    const ageGroup = payload.ageGroup ?? undefined;
    const worn = { tryoutId, bib, ageGroup, turn: turn || undefined };
    const onBib = state.under('athlete', walkUpsWith(worn));
    requireRoom(onBib.length, LIMITS.mergedAthletes, 'One bib', 'walk-ups');
    // Or one coach's runaway device would bury the roster, or leave nobody else room on a bib.
    if (roleOf(state, edit.userId) !== 'owner') {
      const mine = state.under('athlete', walkUpsBy(edit.userId)).length;
      requireRoom(mine, LIMITS.walkUpsPerCoach, 'In one league, a coach', 'walk-ups');
      const here = onBib.filter(({ addedBy }) => addedBy === edit.userId).length;
      requireRoom(here, LIMITS.walkUpsPerCoachAndBib, 'On one bib, a coach', 'walk-ups');
    }
    const names = { firstName: payload.firstName ?? '', lastName: payload.lastName ?? '' };
    state.put({
      kind: 'athlete',
      id,
      ...names,
      ageGroup,
      walkUp: worn,
      addedBy: adderOf(edit, payload.addedBy),
      stamps: { created: stamp },
    });
  },

  /** Takes back only the adding. Readers still list a child of whom anything else was said. */
  delete(edit, { id, tryoutId, turn, addedBy }) {
    if (edit.state.get('tombstone', id)) return;
    const row = find(edit, 'athlete', id);
    if (row.addedBy !== adderOf(edit, addedBy) || row.walkUp?.tryoutId !== tryoutId)
      throw new Refusal('not_owner');
    requireTryout(edit, tryoutId, turn);
    edit.state.put({ ...row, isTakenBack: true });
  },
};
