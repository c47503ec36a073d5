import { Refusal } from '../protocol/errors';
import { addMember, deleteLeague, requireOwner } from '../league/members';
import type { LeagueRow } from '../league/rows';
import { withEdits, withFields } from '../league/stamps';
import { LIMITS } from '../fields/limits';
import { find, findToUpsert, required } from '../rules/edit';
import type { EntityRules, Schemas } from './entity';

const schemas = (({ z, byId, leagueFields, listOf }) => ({
  upsert: byId.extend({
    ...leagueFields.partial().shape,
    columnChoices: listOf(
      z.object({
        headings: z.int(),
        columns: listOf(z.int().min(0).max(LIMITS.rosterColumns).nullable(), 16),
      }),
      LIMITS.columnChoices,
    ).nullish(),
  }),
  delete: byId,
})) satisfies Schemas;

export const league: EntityRules<typeof schemas> = {
  schemas,
  writer: 'anyone',
  parent: 'id',
  key: ({ id }) => id,
  names: ({ id }) => [id],
  readsAll: () => ['member', 'tryout'],

  upsert(edit, { id, name, sport, season, columnChoices }) {
    const { state, stamp, userId } = edit;
    if (id !== state.leagueId) throw new Refusal('other_league');

    // A league has no parent; a name is what tells a creation from an edit of an unknown one.
    const before = findToUpsert(edit, 'league', id, name);
    if (before) {
      requireOwner(state, userId);
      return state.put(withEdits(before, { name, sport, season, columnChoices }, stamp));
    }
    const created: LeagueRow = {
      kind: 'league',
      id,
      name: required(name, 'Name'),
      ownerId: userId,
      stamps: { created: stamp },
    };
    addMember(state, edit, 'owner', edit.now);
    state.put(withFields(created, { sport, season, columnChoices }));
  },

  delete(edit, { id }) {
    requireOwner(edit.state, edit.userId);
    find(edit, 'league', id);
    deleteLeague(edit.state, edit.now);
  },
};
