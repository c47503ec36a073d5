import { Refusal } from '../protocol/errors';
import { addMember, deleteLeague, requireOwner } from '../league/members';
import type { LeagueRow } from '../league/rows';
import { withEdits, withFields } from '../league/stamps';
import { valuesOf } from '../fields/field';
import { LEAGUE_FIELDS } from '../fields/setup';
import { find, findToUpsert, required } from '../rules/edit';
import type { EntityRules, Schemas } from './entity';

const schemas = (({ byId, schemaOf }) => ({
  upsert: byId.extend(schemaOf(LEAGUE_FIELDS).partial().shape),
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

  upsert(edit, payload) {
    const { id, name } = payload;
    const fields = valuesOf(LEAGUE_FIELDS, payload);
    const { state, stamp, userId } = edit;
    if (id !== state.leagueId) throw new Refusal('other_league');

    // A league has no parent; a name is what tells a creation from an edit of an unknown one.
    const before = findToUpsert(edit, 'league', id, name);
    if (before) {
      requireOwner(state, userId);
      return state.put(withEdits(before, fields, stamp));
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
