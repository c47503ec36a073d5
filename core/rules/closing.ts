import { problem, Refusal, type Problem } from '../protocol/errors';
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
export function isTooLate({ stamp, userId }: Edit, { closedAt, membersThen }: TryoutRow): boolean {
  if (closedAt === undefined) return false;
  return stamp[0] >= closedAt || membersThen?.includes(userId) === false;
}

/** It names the members, since a wrong clock would misorder their joins and the closing. */
export function closedNow({ state, now }: Edit, row: TryoutRow): TryoutRow {
  const membersThen = state.all('member').map(({ userId }) => userId);
  return { ...row, status: 'closed', closedAt: now, membersThen };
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
