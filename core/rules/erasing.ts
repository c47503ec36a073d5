import { Refusal } from '../protocol/errors';
import { walkUpsWith } from '../league/keys';
import { requireOwner } from '../league/members';
import type { DeletableRow } from '../league/rows';
import { byStamp } from '../league/stamps';
import type { LeagueState } from '../league/state';
import { recordsOf } from '../reading/children';
import { erasedAt } from '../reading/deleted';
import { turnsOf } from '../reading/walkUps';
import { groupedBy } from '../utils/lists';
import { findToUpsert, type Edit } from './edit';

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

/** Repeats an erasure after a restore. What the backup lacks gets a tombstone too, so that it stays gone. */
export function eraseAgain(edit: Edit, id: string): void {
  const { state } = edit;
  const row = state.row(id);
  if (row?.kind === 'league') throw new Refusal('invalid', 'A league is erased by deleting it.');
  // The backup may hold a skill that has since moved out. Each that has not has its own erasure.
  if (row?.kind === 'event' && state.under('skill', id).length > 0)
    throw new Refusal('not_deleted', 'That event still holds skills.');
  if (!row) findToUpsert(edit, 'athlete', id, state.leagueId);
  // Each record of a child has an erasure of its own.
  if (!row || row.kind === 'athlete') state.put({ kind: 'tombstone', id });
  else if (row.kind !== 'tombstone') erase(state, row as DeletableRow);
}

/** A longer gap may be a wrong clock rather than a server that was off, so it is not counted. */
const LONGEST_GAP_MS = 48 * 60 * 60_000;

/** Something deleted, with the time at which the server last looked at it. */
export interface Watched {
  id: string;
  eraseAt: number;
  seenAt: number;
}

/** Sorts what is deleted by what the clock has done to it since it was last looked at. */
export function byTimePassed<One extends Watched>(
  all: One[],
  now: number,
): Record<'jumped' | 'due' | 'waiting', One[]> {
  const hasJumped = ({ seenAt }: One): boolean => Math.abs(now - seenAt) > LONGEST_GAP_MS;
  const steady = all.filter((one) => !hasJumped(one));
  return {
    jumped: all.filter(hasJumped),
    due: steady.filter(({ eraseAt }) => eraseAt <= now),
    waiting: steady.filter(({ eraseAt }) => eraseAt > now),
  };
}

/** Erases those of these entities whose time is up. One may have been restored meanwhile. */
export function eraseExpired(state: LeagueState, ids: readonly string[], now: number): void {
  for (const id of ids) {
    const row = state.row(id);
    if (row && 'deleted' in row && erasedAt(row) <= now) erase(state, row);
  }
}

/** Gives what was deleted the days that it had left before the clock jumped, either way. */
export function followClock(state: LeagueState, jumped: readonly Watched[], now: number): void {
  for (const { id, eraseAt, seenAt } of jumped) {
    const row = state.row(id);
    if (row && 'deleted' in row && erasedAt(row) === eraseAt)
      state.put({ ...row, deleted: { ...row.deleted, at: row.deleted!.at + now - seenAt } });
  }
}
