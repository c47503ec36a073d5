import type { Payload } from '../changes/change';
import type { AthleteRow } from '../league/rows';
import { withEdits, withFields } from '../league/stamps';
import { ratingsOfAthlete } from '../reading/ratings';
import { requireSeen } from './confirmation';
import { find, findToUpsert, required, type Edit } from './edit';

export function upsertAthlete(edit: Edit, payload: Payload<'athlete', 'upsert'>): void {
  const { state, stamp } = edit;
  const { id, leagueId, firstName, lastName, bib, birthYear, ageGroup, notes } = payload;
  const fields = { firstName, lastName, bib, birthYear, ageGroup, notes };
  if (leagueId) find(edit, 'league', leagueId);

  const athlete = findToUpsert(edit, 'athlete', id, leagueId);
  if (athlete) {
    state.put(withEdits(athlete, fields, stamp));
    return;
  }
  const created: AthleteRow = {
    kind: 'athlete',
    id,
    firstName: required(firstName, 'First name'),
    lastName: required(lastName, 'Last name'),
    stamps: { created: stamp },
  };
  state.put(withFields(created, fields));
}

export function deleteAthlete(edit: Edit, id: string): void {
  find(edit, 'athlete', id);
  requireSeen(edit, id, () => ratingsOfAthlete(edit.state, id));
  edit.state.put({ kind: 'deleted', id });
}
