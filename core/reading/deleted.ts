import type { DeletableRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { LIMITS } from '../fields/limits';
import { lineageOf } from './lineage';
import { ratingsOfAthlete, ratingsOfTryout } from './ratings';
import { setupOf, tryoutOf } from './setup';

const DELETED_MS = LIMITS.deletedDays * 24 * 60 * 60 * 1000;

/** When it will be erased: never, unless it has been deleted. */
export function erasedAt({ deleted }: Pick<DeletableRow, 'deleted'>): number {
  return deleted ? deleted.at + DELETED_MS : Infinity;
}

/** What the owner has deleted and can still restore, the latest first. */
export function recentlyDeleted(state: LeagueState): DeletableRow[] {
  return (['athlete', 'tryout', 'event', 'skill'] as const)
    .flatMap((kind): DeletableRow[] => state.all(kind))
    .filter(({ deleted }) => deleted)
    .sort((a, b) => erasedAt(b) - erasedAt(a));
}

/** How many ratings deleting this would hide or, if it is deleted, restoring it would bring back. */
export function ratingsUnder(state: LeagueState, row: DeletableRow): number {
  const restored = state.layer();
  for (const one of lineageOf(state, row)) restored.put({ ...one, deleted: undefined });
  if (row.kind === 'athlete') return ratingsOfAthlete(restored, row.id).length;
  const { tryout, skills } = setupOf(restored, tryoutOf(restored, row));
  const under = skills.filter(({ id, eventId }) => [id, eventId, tryout.id].includes(row.id));
  return ratingsOfTryout(restored, tryout, under).length;
}
