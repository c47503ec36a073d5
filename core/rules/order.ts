import { Refusal } from '../protocol/errors';
import type { EventRow, SkillRow, TryoutRow } from '../league/rows';
import { winsField, withStamp } from '../league/stamps';
import type { LeagueState } from '../league/state';
import { eventsOf, skillsOf } from '../reading/setup';
import type { Edit } from './edit';

type Parent = TryoutRow | EventRow;

function childrenOf(state: LeagueState, parent: Parent): (EventRow | SkillRow)[] {
  return parent.kind === 'tryout' ? eventsOf(state, parent.id) : skillsOf(state, parent.id);
}

function place(state: LeagueState, children: readonly (EventRow | SkillRow)[]): void {
  children.forEach((child, position) => {
    if (child.position !== position) state.put({ ...child, position });
  });
}

export function closeGaps(state: LeagueState, parent: Parent): void {
  place(state, childrenOf(state, parent));
}

/** A new event or skill goes last, but ahead of any added after it by a device that synced first. */
export function addLast({ state, stamp }: Edit, parent: Parent, row: EventRow | SkillRow): void {
  const children = childrenOf(state, parent);
  const since = Math.max(stamp[0], parent.stamps.order?.[0] ?? 0);
  children.splice(children.findLastIndex(({ stamps }) => stamps.created[0] <= since) + 1, 0, row);
  state.put(row);
  place(state, children);
}

export function requireOwnIds(edit: Edit, order: readonly string[] | undefined): void {
  if (order?.some((id) => edit.isInOtherLeague(id))) throw new Refusal('other_league');
}

/** The whole order is one field of the parent. Children that it does not list go last. */
export function reorder({ state, stamp }: Edit, parent: Parent, order: readonly string[]): void {
  if (!winsField(parent, 'order', stamp)) return;
  const ranks = new Map(order.map((id, index) => [id, index]));
  const rank = (child: EventRow | SkillRow): number =>
    ranks.get(child.id) ?? order.length + child.position;
  place(
    state,
    childrenOf(state, parent).sort((a, b) => rank(a) - rank(b)),
  );
  state.put(withStamp(parent, 'order', stamp));
}

export function moveTo(edit: Edit, parent: Parent, childId: string, position: number): void {
  const order = childrenOf(edit.state, parent)
    .map((child) => child.id)
    .filter((id) => id !== childId);
  order.splice(position, 0, childId);
  reorder(edit, parent, order);
}
