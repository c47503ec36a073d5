import { Refusal } from '../protocol/errors';
import type { EventRow, SkillRow, TryoutRow } from '../league/rows';
import { byStamp, winsField, withStamp } from '../league/stamps';
import type { LeagueState } from '../league/state';
import type { Edit } from './edit';

type Parent = TryoutRow | EventRow;
type Child = EventRow | SkillRow;

/** With the deleted ones, so that deletes and restores leave the same order however they arrive. */
function childrenOf(state: LeagueState, parent: Parent): Child[] {
  const children: Child[] = state.under(parent.kind === 'tryout' ? 'event' : 'skill', parent.id);
  return children.sort((a, b) => a.position - b.position);
}

/** A deleted child waits at a fraction between its neighbours. */
function place(state: LeagueState, children: readonly Child[]): void {
  let next = 0;
  children.forEach((child, index) => {
    const position = child.deleted ? next - 1 / (index + 2) : next++;
    if (child.position !== position) state.put({ ...child, position });
  });
}

export function closeGaps(state: LeagueState, parent: Parent): void {
  place(state, childrenOf(state, parent));
}

/** Children that the order does not list go last, as they were added. */
function inOrder(children: Child[], order: readonly string[]): Child[] {
  const ranks = new Map(order.map((id, index) => [id, index]));
  const rank = ({ id }: Child): number => ranks.get(id) ?? order.length;
  return children.sort((a, b) => rank(a) - rank(b) || byStamp(a.stamps.created, b.stamps.created));
}

/** A new event or skill goes last, but ahead of any added after it by a device that synced first. */
export function addLast({ state, stamp }: Edit, parent: Parent, row: Child): void {
  const { order = [] } = parent;
  const children = childrenOf(state, parent);
  const isAhead = ({ id, stamps }: Child): boolean =>
    stamps.created[0] <= stamp[0] || order.includes(id);
  children.splice(children.findLastIndex(isAhead) + 1, 0, row);
  state.put(row);
  // A restored server may hear of a reorder before it hears again of all that it names.
  place(state, order.includes(row.id) ? inOrder(children, order) : children);
}

export function requireOwnIds(edit: Edit, order: readonly string[] | undefined): void {
  if (order?.some((id) => edit.isInOtherLeague(id))) throw new Refusal('other_league');
}

/** The whole order is one field of the parent. */
export function reorder({ state, stamp }: Edit, parent: Parent, order: readonly string[]): void {
  if (!winsField(parent, 'order', stamp)) return;
  place(state, inOrder(childrenOf(state, parent), order));
  state.put({ ...withStamp(parent, 'order', stamp), order });
}

export function moveTo(edit: Edit, parent: Parent, childId: string, position: number): void {
  const order = childrenOf(edit.state, parent)
    .filter(({ id, deleted }) => id !== childId && !deleted)
    .map(({ id }) => id);
  order.splice(position, 0, childId);
  reorder(edit, parent, order);
}
