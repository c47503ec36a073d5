import type { Payload } from '../changes/change';
import { Refusal } from '../errors';
import { withEdits } from '../league/stamps';
import { LIMITS } from '../limits';
import { eventsOf, skillsOf } from '../reading/setup';
import { find, findToUpsert, required, requireRoom, type Edit } from './edit';
import { closeGaps, moveTo, reorder, requireOwnIds } from './order';
import { deleteSkills } from './skill';
import { findEditableTryout } from './tryout';

export function upsertEvent(edit: Edit, payload: Payload<'event', 'upsert'>): void {
  const { state, stamp } = edit;
  const { id, name, position, skillOrder } = payload;
  requireOwnIds(edit, skillOrder);
  const before = findToUpsert(edit, 'event', id, payload.tryoutId);
  const tryoutId = required(payload.tryoutId ?? before?.tryoutId, 'tryoutId');
  const tryout = findEditableTryout(edit, tryoutId);

  if (!before) {
    const count = eventsOf(state, tryoutId).length;
    requireRoom(count, LIMITS.eventsPerTryout, 'A tryout', 'events');
    state.put({
      kind: 'event',
      id,
      tryoutId,
      name: required(name, 'Event name'),
      position: count,
      stamps: { created: stamp },
    });
    return;
  }

  if (tryoutId !== before.tryoutId) {
    throw new Refusal('invalid', 'An event cannot move to another tryout.');
  }
  const event = withEdits(before, { name }, stamp);
  state.put(event);
  if (skillOrder) reorder(edit, event, skillOrder);
  if (position !== undefined) moveTo(edit, tryout, id, position);
}

export function deleteEvent(edit: Edit, id: string): void {
  const tryout = findEditableTryout(edit, find(edit, 'event', id).tryoutId);
  deleteSkills(edit, tryout, skillsOf(edit.state, id));
  edit.state.put({ kind: 'deleted', id });
  closeGaps(edit.state, tryout);
}
