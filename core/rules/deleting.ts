import type { DeletableRow } from '../league/rows';
import { winsUnsetField, withStamp } from '../league/stamps';
import { lineageOf } from '../reading/lineage';
import { findEditableTryout } from './closing';
import { find, type Edit } from './edit';
import { requireRoomFor } from './room';

type Kind = DeletableRow['kind'];

/** Moves an entity to Recently deleted. Its ratings and all that lies under it stay as they are. */
export function remove(
  edit: Edit,
  kind: Kind,
  { id, ratingsShown }: { id: string; ratingsShown?: number },
): void {
  const { state, stamp } = edit;
  // A queued delete of what is already erased has what it wanted.
  if (!edit.expects && state.get('tombstone', id)) return;
  const row: DeletableRow = find(edit, kind, id);
  if (row.kind === 'event' || row.kind === 'skill') findEditableTryout(edit, row.tryoutId);
  if (!winsUnsetField(row, 'deleted', stamp)) return;
  const deleted = row.deleted ?? { at: edit.now, ratingsShown };
  state.put({ ...withStamp(row, 'deleted', stamp), deleted });
}

/** Brings an entity back to its old place, with the event and tryout that it needs around it. */
export function restore(edit: Edit, kind: Kind, id: string): void {
  const { state, stamp } = edit;
  const trial = state.layer();
  for (const row of lineageOf(state, find({ ...edit, expects: undefined }, kind, id))) {
    // Even those that stand are stamped, since an earlier delete of one may be on its way.
    if (!winsUnsetField(row, 'deleted', stamp)) continue;
    if (row.deleted) requireRoomFor(trial, row);
    trial.put({ ...withStamp(row, 'deleted', stamp), deleted: undefined });
  }
  for (const row of trial.written()) state.put(row);
}
