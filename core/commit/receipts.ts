import { rulesOf, type Change } from '../changes/change';
import { receiptKey, ratingReceiptsKey } from '../league/keys';
import { roleOf } from '../league/members';
import type { ReceiptRow } from '../league/rows';
import type { Stamp } from '../league/stamps';
import type { LeagueState } from '../league/state';

/** What the server did with one change. */
interface Hearing {
  userId: string;
  change: Change;
  stamp: Stamp;
  isAccepted: boolean;
}

export function receiptFor(state: LeagueState, change: Change): ReceiptRow | undefined {
  return state.get('receipt', receiptKey(state.leagueId, change.id));
}

/**
 * Records what a repeat of this change must not do again: take effect, or be pulled back to a later
 * arrival. A rating that kept its stamp needs no receipt, since it would tie with itself or lose.
 */
export function leaveReceipt(state: LeagueState, hearing: Hearing): void {
  const { userId, change, stamp, isAccepted } = hearing;
  const [at, tie] = stamp;
  const { setsWholeValue } = rulesOf(change);
  const wasPulledBack = tie !== change.id;
  // One that is older than when it was made was pulled back by a refusal that could leave no receipt.
  const isNeeded = isAccepted
    ? wasPulledBack || !setsWholeValue || Date.parse(change.createdAt) > at
    : wasPulledBack && roleOf(state, userId) && !receiptFor(state, change);
  if (!isNeeded) return;

  const id = receiptKey(state.leagueId, change.id);
  state.put({ kind: 'receipt', id, at, refusedTie: isAccepted ? undefined : tie });
  if (setsWholeValue) {
    state.put({ kind: 'receipt', id: ratingReceiptsKey(state.leagueId, userId), at });
  }
}
