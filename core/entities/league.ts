import { Refusal } from '../protocol/errors';
import { addMember, deleteLeague, requireOwner } from '../league/members';
import type { LeagueRow } from '../league/rows';
import { lastEditedAt, withEdits, withFields, withStamp } from '../league/stamps';
import { valuesOf } from '../fields/field';
import { LEAGUE_FIELDS } from '../fields/setup';
import { find, findToUpsert, required } from '../rules/edit';
import { changedColumns, columnsOf } from '../rules/extraColumns';
import type { EntityRules, Schemas } from './entity';

const schemas = (({ byId, schemaOf, columnsSeen }) => ({
  upsert: byId.extend({ ...schemaOf(LEAGUE_FIELDS).partial().shape, columnsSeen }),
  delete: byId,
})) satisfies Schemas;

export const league: EntityRules<typeof schemas> = {
  schemas,
  fields: LEAGUE_FIELDS,
  writer: 'anyone',
  parent: 'id',
  key: ({ id }) => id,
  names: ({ id }) => [id],
  readsAll: () => ['member', 'tryout'],
  prepare: (state, payload) => [
    'extraColumns' in payload && payload.extraColumns
      ? { ...payload, columnsSeen: columnsOf(state) }
      : payload,
  ],

  upsert(edit, payload) {
    const { id, name, columnsSeen, extraColumns } = payload;
    const fields = valuesOf(LEAGUE_FIELDS, payload);
    const { state, stamp, userId } = edit;
    if (id !== state.leagueId) throw new Refusal('other_league');

    // A league has no parent; a name is what tells a creation from an edit of an unknown one.
    const before = findToUpsert(edit, 'league', id, name);
    if (before) {
      requireOwner(state, userId);
      const row = withEdits(before, fields, stamp);
      if (!columnsSeen || !extraColumns) return state.put(row);
      // The result holds every device's columns, so it must be later than each of them.
      const at = Math.max(stamp[0], lastEditedAt(before) + 1);
      const merged = changedColumns(state, columnsSeen, extraColumns);
      return state.put({ ...withStamp(row, 'extraColumns', [at, stamp[1]]), extraColumns: merged });
    }
    const created: LeagueRow = {
      kind: 'league',
      id,
      name: required(name, 'Name'),
      ownerId: userId,
      stamps: { created: stamp },
    };
    addMember(state, edit, 'owner', edit.now);
    state.put(withFields(created, fields));
  },

  delete(edit, { id }) {
    requireOwner(edit.state, edit.userId);
    find(edit, 'league', id);
    deleteLeague(edit.state, edit.now);
  },
};
