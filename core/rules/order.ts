import { Refusal } from '../protocol/errors';
import type { EventRow, SkillRow, TryoutRow } from '../league/rows';
import { byStamp, winsField, withStamp } from '../league/stamps';
import type { LeagueState } from '../league/state';
import { eventsOf, skillsOf } from '../reading/setup';
import type { Edit } from './edit';

type Parent = TryoutRow | EventRow;
type Child = EventRow | SkillRow;

// A position only sorts. It is the child's place in the parent's order or, if that does not list
// them, the time when they were added. So a delete or a restore moves nobody, whenever it arrives.

/** Parts those who were added in one millisecond. */
const STEP = 1 / 1024;

function childrenOf(state: LeagueState, parent: Parent): Child[] {
  return parent.kind === 'tryout' ? eventsOf(state, parent.id) : skillsOf(state, parent.id);
}

export function positionAfter(last: number, { stamps }: Child): number {
  return Math.max(stamps.created[0], last + STEP);
}

/** Places the deleted children too, in case they are restored. */
export function arrange(state: LeagueState, parent: Parent, order: readonly string[]): void {
  const ranks = new Map(order.map((id, index) => [id, index]));
  const children: Child[] = state.under(parent.kind === 'tryout' ? 'event' : 'skill', parent.id);
  let last = order.length;
  for (const child of children.sort((a, b) => byStamp(a.stamps.created, b.stamps.created))) {
    const position = ranks.get(child.id) ?? positionAfter(last, child);
    last = Math.max(last, position);
    if (child.position !== position) state.put({ ...child, position });
  }
}

/** A new event or skill goes last, but ahead of any added after it by a device that synced first. */
export function addLast({ state, stamp }: Edit, parent: Parent, row: Child): void {
  const { order = [] } = parent;
  const ahead = childrenOf(state, parent).filter(({ stamps }) => stamps.created[0] <= stamp[0]);
  const last = Math.max(order.length, ahead.at(-1)?.position ?? 0);
  // A restored server may hear of a reorder before it hears again of all that it names.
  const rank = order.indexOf(row.id);
  state.put({ ...row, position: rank >= 0 ? rank : positionAfter(last, row) });
}

export function requireOwnIds(edit: Edit, order: readonly string[] | undefined): void {
  if (order?.some((id) => edit.isInOtherLeague(id))) throw new Refusal('other_league');
}

/** The whole order is one field of the parent. */
export function reorder({ state, stamp }: Edit, parent: Parent, order: readonly string[]): void {
  if (!winsField(parent, 'order', stamp)) return;
  arrange(state, parent, order);
  state.put({ ...withStamp(parent, 'order', stamp), order });
}

export function moveTo(edit: Edit, parent: Parent, childId: string, position: number): void {
  const order = childrenOf(edit.state, parent)
    .filter(({ id }) => id !== childId)
    .map(({ id }) => id);
  order.splice(position, 0, childId);
  reorder(edit, parent, order);
}
