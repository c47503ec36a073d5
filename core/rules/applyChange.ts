import { isScoring, type Change } from '../changes/change';
import { deleteLeague, requireMember, requireOwner } from '../league/members';
import { deleteAthlete, upsertAthlete } from './athlete';
import { find, type Edit } from './edit';
import { deleteEvent, upsertEvent } from './event';
import { upsertLeague } from './league';
import { applyScoring } from './scoring';
import { deleteSkill, upsertSkill } from './skill';
import { deleteTryout, upsertTryout } from './tryout';

const DELETES = {
  league: (edit: Edit, id: string): void => {
    find(edit, 'league', id);
    deleteLeague(edit.state, edit.now);
  },
  athlete: deleteAthlete,
  tryout: deleteTryout,
  event: deleteEvent,
  skill: deleteSkill,
};

/**
 * Writes what a change does into `edit.state`, or throws a `Refusal`. Every rule checks before it
 * writes, so a refused change leaves nothing behind but the count of late refusals.
 */
export function applyChange(edit: Edit, change: Change): void {
  const { state, userId } = edit;
  if (isScoring(change)) {
    requireMember(state, userId);
    return applyScoring(edit, change);
  }
  if (change.entity === 'league' && change.op === 'upsert') {
    return upsertLeague(edit, change.payload);
  }

  requireOwner(state, userId);
  if (change.op === 'delete') {
    // A queued delete that another device beat to it has what it wanted.
    if (!edit.expects && state.get('deleted', change.payload.id)) return;
    return DELETES[change.entity](edit, change.payload.id);
  }
  switch (change.entity) {
    case 'athlete':
      return upsertAthlete(edit, change.payload);
    case 'tryout':
      return upsertTryout(edit, change.payload);
    case 'event':
      return upsertEvent(edit, change.payload);
    case 'skill':
      return upsertSkill(edit, change.payload);
  }
}
