import type { DeletableRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { LIMITS } from '../fields/limits';
import { eventsOf, skillsOf, skillsOfTryout, tryoutsOf } from '../reading/setup';
import { requireRoom } from './edit';

/** Refuses a new or restored row that would take its league or tryout past a limit. */
export function requireRoomFor(state: LeagueState, row: DeletableRow): void {
  if (row.kind === 'athlete') return;
  if (row.kind === 'tryout') {
    return requireRoom(tryoutsOf(state).length, LIMITS.tryoutsPerLeague, 'A league', 'tryouts');
  }
  let skills = skillsOfTryout(state, row.tryoutId).length;
  if (row.kind === 'event') {
    requireRoom(eventsOf(state, row.tryoutId).length, LIMITS.eventsPerTryout, 'A tryout', 'events');
    skills += skillsOf(state, row.id).length - 1;
  }
  requireRoom(skills, LIMITS.skillsPerTryout, 'A tryout', 'skills');
}
