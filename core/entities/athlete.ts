import type { AthleteRow } from '../league/rows';
import { withEdits, withFields } from '../league/stamps';
import { isNamed } from '../reading/names';
import { remove, restore } from '../rules/deleting';
import { find, findToUpsert, required, type Edit } from '../rules/edit';
import { merge } from '../rules/merging';
import type { EntityRules, Schemas } from './entity';

const schemas = (({ restorable, removal, athleteFields, uuid }) => ({
  upsert: restorable.extend({
    ...athleteFields.partial().shape,
    leagueId: uuid.optional(),
    mergedInto: uuid.nullish(),
  }),
  delete: removal,
})) satisfies Schemas;

const DETAILS = ['bib', 'birthYear', 'ageGroup', 'notes'] as const;

export function newAthlete(
  edit: Edit,
  id: string,
  firstName: string,
  lastName: string,
): AthleteRow {
  const addedAfter = find(edit, 'league', edit.state.leagueId).closings;
  return { kind: 'athlete', id, firstName, lastName, addedAfter, stamps: { created: edit.stamp } };
}

/** Keeps the details that closed tryouts show, the first time that they change after a closing. */
function withPast(edit: Edit, before: AthleteRow, edited: AthleteRow): AthleteRow {
  const { closings = 0 } = find(edit, 'league', edit.state.leagueId);
  const { past = [], bib, birthYear, ageGroup, notes } = before;
  // Even one who was added after a closing may be in that tryout, by a phone that synced late.
  const isRecorded = closings === (past.at(-1)?.closings ?? 0);
  const isSame = DETAILS.every((detail) => before[detail] === edited[detail]);
  // What is filled in while naming a walk-up is a correction, and reaches their tryout.
  if (isRecorded || isSame || !isNamed(before)) return edited;
  return { ...edited, past: [...past, { closings, bib, birthYear, ageGroup, notes }] };
}

export const athlete: EntityRules<typeof schemas> = {
  schemas,
  writer: 'owner',
  parent: 'leagueId',
  key: ({ id }) => id,
  names: (payload: { id: string; leagueId?: string; mergedInto?: string | null }) => [
    payload.leagueId,
    payload.id,
    payload.mergedInto,
  ],
  readsAll: (payload) => ('mergedInto' in payload ? ['athlete'] : []),

  upsert(edit, payload) {
    const { state, stamp } = edit;
    const { id, leagueId, firstName, lastName, bib, birthYear, ageGroup, notes } = payload;
    if (payload.restore) return restore(edit, 'athlete', id);
    const fields = { firstName, lastName, bib, birthYear, ageGroup, notes };
    if (leagueId) find(edit, 'league', leagueId);

    if (!findToUpsert(edit, 'athlete', id, leagueId)) {
      const names = [required(firstName, 'First name'), required(lastName, 'Last name')] as const;
      return state.put(withFields(newAthlete(edit, id, ...names), fields));
    }
    if (payload.mergedInto !== undefined) merge(edit, id, payload.mergedInto);
    const before = state.get('athlete', id)!;
    state.put(withPast(edit, before, withEdits(before, fields, stamp)));
  },

  delete: (edit, payload) => remove(edit, 'athlete', payload),
};
