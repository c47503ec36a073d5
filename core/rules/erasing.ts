import { Refusal } from '../protocol/errors';
import { walkUpsWith } from '../league/keys';
import { requireOwner } from '../league/members';
import type { DeletableRow } from '../league/rows';
import { byStamp } from '../league/stamps';
import type { LeagueState } from '../league/state';
import { recordsOf } from '../reading/children';
import { erasedAt, recentlyDeleted } from '../reading/deleted';
import { turnsOf } from '../reading/walkUps';
import { groupedBy } from '../utils/lists';

/** A row, and all that goes with it. */
function rowsWith(state: LeagueState, row: DeletableRow): DeletableRow[] {
  if (row.kind === 'athlete') return recordsOf(state, row.id, { withDeleted: true });
  if (row.kind === 'skill') return [row];
  const under: DeletableRow[] = state.under(row.kind === 'tryout' ? 'event' : 'skill', row.id);
  return [...under.flatMap((one) => rowsWith(state, one)), row];
}

/** Only a tryout's check-ins tell that a bib was passed on, and they go when it is erased. */
function keepTurns(state: LeagueState, tryoutId: string): void {
  const walkUps = state
    .all('athlete')
    .filter(({ walkUp }) => walkUp?.tryoutId === tryoutId)
    .map((row) => ({ ...row, deleted: undefined }))
    .sort((a, b) => byStamp(a.stamps.created, b.stamps.created));
  for (const same of groupedBy(walkUps, ({ walkUp }) => walkUpsWith(walkUp!)).values()) {
    for (const [turn, wearers] of turnsOf(state, same).entries()) {
      for (const { id, walkUp } of turn > 0 ? wearers : [])
        state.put({ ...state.get('athlete', id)!, walkUp: { ...walkUp!, turn } });
    }
  }
}

/** Leaves tombstones. `sweep` then takes the ratings. */
function erase(state: LeagueState, erased: DeletableRow): void {
  if (erased.kind === 'tryout') keepTurns(state, erased.id);
  for (const row of rowsWith(state, erased)) {
    const skill = row.kind === 'skill' ? { tryoutId: row.tryoutId, slot: row.slot } : undefined;
    state.put({ kind: 'tombstone', id: row.id, skill });
  }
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

/** Moves a delete's time by a jump of the clock, unless it has changed since it was due at `dueAt`. */
export function followClock(state: LeagueState, id: string, dueAt: number, jump: number): void {
  const row = state.row(id);
  if (row && 'deleted' in row && erasedAt(row) === dueAt)
    state.put({ ...row, deleted: { ...row.deleted, at: row.deleted!.at + jump } });
}
