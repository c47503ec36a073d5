import type { Payload } from '../changes/change';
import { Refusal } from '../errors';
import { addMember, requireOwner } from '../league/members';
import type { LeagueRow } from '../league/rows';
import { withEdits, withFields } from '../league/stamps';
import { findToUpsert, required, type Edit } from './edit';

export function upsertLeague(edit: Edit, payload: Payload<'league', 'upsert'>): void {
  const { state, stamp, userId } = edit;
  const { id, name, sport, season } = payload;
  if (id !== state.leagueId) throw new Refusal('other_league');

  // A league has no parent; a name is what tells a creation from an edit of an unknown one.
  const league = findToUpsert(edit, 'league', id, name);
  if (league) {
    requireOwner(state, userId);
    state.put(withEdits(league, { name, sport, season }, stamp));
    return;
  }
  const created: LeagueRow = {
    kind: 'league',
    id,
    name: required(name, 'Name'),
    ownerId: userId,
    stamps: { created: stamp },
  };
  addMember(state, edit, 'owner', edit.now);
  state.put(withFields(created, { sport, season }));
}
