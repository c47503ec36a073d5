import { Refusal } from '../protocol/errors';
import { requireOwner } from '../league/members';
import type { DeletableRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { erasedAt, recentlyDeleted } from '../reading/deleted';

function rowsUnder(state: LeagueState, row: DeletableRow): DeletableRow[] {
  switch (row.kind) {
    case 'athlete':
      return (row.mergedIds ?? []).flatMap((id) => state.get('athlete', id) ?? []);
    case 'tryout':
      return state.under('event', row.id);
    case 'event':
      return state.under('skill', row.id);
    case 'skill':
      return [];
  }
}

/** Leaves tombstones. `sweep` then takes the ratings. */
function erase(state: LeagueState, row: DeletableRow): void {
  for (const child of rowsUnder(state, row)) erase(state, child);
  const skill = row.kind === 'skill' ? { tryoutId: row.tryoutId, slot: row.slot } : undefined;
  state.put({ kind: 'tombstone', id: row.id, skill });
}

export function eraseNow(
  state: LeagueState,
  userId: string,
  kind: DeletableRow['kind'],
  id: string,
): void {
  requireOwner(state, userId);
  if (state.get('tombstone', id)) return;
  const row = state.get(kind, id);
  if (!row) throw new Refusal('not_found');
  if (!row.deleted) throw new Refusal('not_deleted');
  erase(state, row);
}

/** The ids of what has been in Recently deleted for its full time. */
export function expiredIds(state: LeagueState, now: number): string[] {
  return recentlyDeleted(state).flatMap((row) => (erasedAt(row) <= now ? row.id : []));
}

/** Erases those of these entities whose time is up. One may have been restored meanwhile. */
export function eraseExpired(state: LeagueState, ids: readonly string[], now: number): void {
  for (const id of ids) {
    const row = state.row(id);
    if (row && 'deleted' in row && erasedAt(row) <= now) erase(state, row);
  }
}
