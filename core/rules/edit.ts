import { Refusal } from '../protocol/errors';
import type { EntityRow, RowOf } from '../league/rows';
import type { Stamp } from '../league/stamps';
import type { LeagueState } from '../league/state';
import { LIMITS } from '../fields/limits';
import { isDeleted } from '../reading/lineage';

/** Everything that a rule knows about the change that it is judging. */
export interface Edit {
  state: LeagueState;
  changeId: string;
  stamp: Stamp;
  userId: string;
  displayName: string;
  now: number;
  /** A REST call knows whether it creates or edits; a queued upsert does either. */
  expects?: 'new' | 'existing';
  /** Known to the server alone: how many leagues the user is in, and entities the league has made. */
  leagueCount?: number;
  entityCount?: number;
  /** How many stored ratings the request has had checked. */
  effort?: { spent: number };
  /** Set while a device lays its queue over its copy, of which not all ratings are in memory. */
  isLaidOver?: boolean;
  isInOtherLeague(id: string): boolean;
}

type EntityKind = EntityRow['kind'];

/** A REST call does not see what is deleted. A queued change does, and is kept with it. */
export function find<Kind extends EntityKind>(edit: Edit, kind: Kind, id: string): RowOf<Kind> {
  const { state, expects } = edit;
  const row: EntityRow | undefined = state.get(kind, id);
  if (row && !(expects && row.kind !== 'league' && isDeleted(state, row)))
    return row as RowOf<Kind>;
  if (row || state.get('tombstone', id))
    throw new Refusal('deleted', `That ${kind} has been deleted.`);
  if (edit.isInOtherLeague(id)) throw new Refusal('other_league');
  throw new Refusal('not_found', `That ${kind} was not found.`);
}

/** The row that an upsert edits, or `undefined` if it is to create one. */
export function findToUpsert<Kind extends EntityKind>(
  edit: Edit,
  kind: Kind,
  id: string,
  parentId: string | undefined,
): RowOf<Kind> | undefined {
  const taken = edit.state.row(id)?.kind;
  if (!taken && edit.isInOtherLeague(id) && parentId && edit.expects !== 'existing') {
    throw new Refusal('exists');
  }
  if (edit.expects === 'new') {
    if (taken === 'tombstone') throw new Refusal('deleted');
    if (taken) throw new Refusal('exists');
  } else if (taken || !parentId || edit.expects) {
    return find(edit, kind, id);
  }
  const things = 'athletes, tryouts, events and skills, counting deleted ones';
  requireRoom(edit.entityCount ?? 0, LIMITS.entitiesPerLeague, 'A league', things);
  return undefined;
}

export function required<Value>(value: Value | undefined, label: string): Value {
  if (value === undefined) throw new Refusal('invalid', `${label} is required.`);
  return value;
}

export function requireRoom(count: number, most: number, within: string, things: string): void {
  if (count >= most) throw new Refusal('limit_reached', `${within} has at most ${most} ${things}.`);
}
