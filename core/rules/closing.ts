import { problem, Refusal, type Problem } from '../protocol/errors';
import { memberKey } from '../league/keys';
import type { TryoutRow } from '../league/rows';
import { find, type Edit } from './edit';

/** Why nothing new may be entered in this tryout, if that is so. */
export function whyNotOpen({ status }: TryoutRow): Problem | undefined {
  if (status === 'open') return undefined;
  return problem(status === 'draft' ? 'tryout_draft' : 'tryout_closed');
}

export function requireOpen(tryout: TryoutRow): void {
  const notOpen = whyNotOpen(tryout);
  if (notOpen) throw new Refusal(notOpen);
}

/** Names the closing, so that a device can tell a reopening from a backup that lacks the closing. */
export function refusalByClosing({ stamps }: TryoutRow): Refusal {
  return new Refusal({ ...problem('tryout_closed'), closing: stamps.status?.[0] });
}

/** A closed tryout still takes what was stamped before it closed, or the order of syncing would matter. */
export function isPastClosing({ stamp }: Edit, { status, closedAt = 0 }: TryoutRow): boolean {
  return status === 'closed' && stamp[0] >= closedAt;
}

/** The same for a coach, who must also have been a member by then. */
export function isTooLate({ state, stamp, userId }: Edit, tryout: TryoutRow): boolean {
  const { closedAt, givenBackClosedAt } = tryout;
  if (closedAt === undefined) return false;
  // A restored server does not know who had joined by then.
  if (closedAt === givenBackClosedAt) return stamp[0] >= closedAt;
  const { since, firstJoinedAt = since } = state.get('member', memberKey(state.leagueId, userId))!;
  return stamp[0] >= closedAt || firstJoinedAt > closedAt;
}

export function requireInTime(edit: Edit, tryoutId: string): void {
  const tryout = find(edit, 'tryout', tryoutId);
  if (isTooLate(edit, tryout)) throw refusalByClosing(tryout);
}

/** The tryout, if its events and skills may be edited. */
export function findEditableTryout(edit: Edit, id: string): TryoutRow {
  const tryout = find(edit, 'tryout', id);
  if (isPastClosing(edit, tryout)) throw refusalByClosing(tryout);
  return tryout;
}
