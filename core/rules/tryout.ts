import { changesScale, type Payload } from '../changes/change';
import { Refusal } from '../errors';
import type { TryoutRow, TryoutStatus } from '../league/rows';
import { winsField, withEdits, withFields, withStamp } from '../league/stamps';
import { LIMITS } from '../limits';
import { ratingsOfTryout } from '../reading/ratings';
import { eventsOf, skillsOfTryout } from '../reading/setup';
import { DEFAULT_SCALE } from '../scale';
import { requireSeen } from './confirmation';
import { find, findToUpsert, required, requireRoom, type Edit } from './edit';
import { reorder, requireOwnIds } from './order';
import { askedScale, withScale } from './rescale';

type TryoutPayload = Payload<'tryout', 'upsert'>;

const NEXT_STATUS: Record<TryoutStatus, TryoutStatus> = {
  draft: 'open',
  open: 'closed',
  closed: 'open',
};

function withStatus(edit: Edit, tryout: TryoutRow, status: TryoutStatus): TryoutRow {
  if (!winsField(tryout, 'status', edit.stamp)) return tryout;
  const stamped = withStamp(tryout, 'status', edit.stamp);
  if (status === tryout.status) return stamped;
  if (status !== NEXT_STATUS[tryout.status]) throw new Refusal('bad_status');
  if (status === 'open' && skillsOfTryout(edit.state, tryout.id).length === 0) {
    throw new Refusal('no_skills');
  }
  return { ...stamped, status, closedAt: status === 'closed' ? edit.now : undefined };
}

function createTryout(edit: Edit, payload: TryoutPayload): TryoutRow {
  requireRoom(edit.state.all('tryout').length, LIMITS.tryoutsPerLeague, 'A league', 'tryouts');
  const scale = askedScale(payload, DEFAULT_SCALE);
  return {
    kind: 'tryout',
    id: payload.id,
    name: required(payload.name, 'Name'),
    date: required(payload.date, 'Date'),
    status: 'draft',
    scales: [{ ...scale, id: edit.changeId, earlierRatings: 'clear' }],
    slots: 0,
    stamps: { created: edit.stamp },
  };
}

export function upsertTryout(edit: Edit, payload: TryoutPayload): void {
  const { state, stamp } = edit;
  const { id, leagueId, name, date, lowLabel, highLabel, stepLabels, status, eventOrder } = payload;
  const fields = { name, date, lowLabel, highLabel, stepLabels };
  if (leagueId) find(edit, 'league', leagueId);
  requireOwnIds(edit, eventOrder);

  const before = findToUpsert(edit, 'tryout', id, leagueId);
  if (!before) {
    state.put(withFields(createTryout(edit, payload), fields));
    return;
  }

  let tryout = status ? withStatus(edit, before, status) : before;
  const rescales = changesScale({ entity: 'tryout', op: 'upsert', payload });
  const editsSetup =
    rescales || eventOrder || Object.values(fields).some((value) => value !== undefined);
  if (editsSetup && before.status === 'closed' && tryout.status === 'closed') {
    throw new Refusal('tryout_closed');
  }
  if (rescales) tryout = withScale(edit, tryout, payload);
  tryout = withEdits(tryout, fields, stamp);
  state.put(tryout);
  if (eventOrder) reorder(edit, tryout, eventOrder);
}

export function deleteTryout(edit: Edit, id: string): void {
  const { state } = edit;
  const tryout = find(edit, 'tryout', id);
  requireSeen(edit, id, () => ratingsOfTryout(state, tryout));
  for (const row of [tryout, ...eventsOf(state, id), ...skillsOfTryout(state, id)]) {
    state.put({ kind: 'deleted', id: row.id });
  }
}

/** The tryout, if its events and skills may be edited. */
export function findEditableTryout(edit: Edit, id: string): TryoutRow {
  const tryout = find(edit, 'tryout', id);
  if (tryout.status === 'closed') throw new Refusal('tryout_closed');
  return tryout;
}
