import type { DeletableRow } from '../league/rows';
import type { LeagueState } from '../league/state';

/** The tryout and event that a row lies under, then the row. */
export function lineageOf(state: LeagueState, row: DeletableRow): DeletableRow[] {
  const parent =
    (row.kind === 'skill' && state.get('event', row.eventId)) ||
    (row.kind === 'event' && state.get('tryout', row.tryoutId));
  return parent ? [...lineageOf(state, parent), row] : [row];
}

/** Whether it is in Recently deleted, or lies under something that is. */
export function isDeleted(state: LeagueState, row: DeletableRow): boolean {
  return lineageOf(state, row).some(({ deleted }) => deleted);
}
