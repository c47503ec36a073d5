import { Refusal } from '../protocol/errors';
import { walkUpsWith } from '../league/keys';
import { requireOwner } from '../league/members';
import type { DeletableRow } from '../league/rows';
import { byStamp } from '../league/stamps';
import type { LeagueState } from '../league/state';
import { isUnadded } from '../reading/checkIns';
import { recordsOf } from '../reading/children';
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

/** Only a tryout tells that a bib was passed on or a walk-up set aside, and it is about to go. */
function keepWalkUps(state: LeagueState, tryoutId: string): void {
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
  for (const row of walkUps.map(({ id }) => state.get('athlete', id)!))
    if (isUnadded(state, row)) state.put({ ...row, isTakenBack: true });
}

/** Leaves tombstones. `sweep` then takes the ratings. */
export function erase(state: LeagueState, erased: DeletableRow): void {
  if (erased.kind === 'tryout') keepWalkUps(state, erased.id);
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
