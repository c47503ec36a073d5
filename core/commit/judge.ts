import { rulesOf, type Change } from '../changes/change';
import { Refusal, type Problem } from '../protocol/errors';
import { ratingReceiptsKey } from '../league/keys';
import { requireMember, roleOf, type Person } from '../league/members';
import type { Stamp } from '../league/stamps';
import { applyChange } from '../rules/applyChange';
import type { Edit } from '../rules/edit';
import type { Commit } from './commit';
import { leaveReceipt, receiptFor } from './receipts';
import { requireSpace } from './usage';

export interface Outcome {
  /** Why it was refused, if it was. */
  problem?: Problem;
  /** The time that it was given, if not its own. */
  pulledBackTo?: number;
  closedAt?: number;
}

/** What the changes of one request share. */
interface Batch {
  effort: Edit['effort'];
  /** Only a rating whose stamp was pulled back has a receipt, so most requests look for none. */
  hasRatingReceipts: boolean;
}

function editFor(
  commit: Commit,
  sender: Person,
  change: Change,
  stamp: Stamp,
  effort?: Edit['effort'],
): Edit {
  const { state, now, isInOtherLeague } = commit;
  return {
    state,
    changeId: change.id,
    stamp,
    userId: sender.userId,
    displayName: sender.displayName,
    leagueCount: sender.leagueCount,
    entityCount: commit.entityCount,
    now,
    effort,
    isInOtherLeague,
  };
}

function applyCounting(commit: Commit, edit: Edit, change: Change): void {
  const { payload } = change;
  const creates = 'id' in payload && !commit.state.row(payload.id);
  const role = roleOf(commit.state, edit.userId);
  if (role) requireSpace(commit, edit.userId, role, change);
  applyChange(edit, change);
  // A coach's walk-ups have an allowance of their own.
  if (creates && role === 'owner') commit.entityCount += 1;
}

/** Each change's stamp. Future ones are pulled back to arrival, in their own order. */
function stampsOf(commit: Commit, changes: readonly Change[]): Stamp[] {
  const stamps = changes.map(({ id, payload }): Stamp => [Date.parse(payload.updatedAt), id]);
  const future = stamps
    .map((stamp, index) => ({ stamp, index }))
    .filter(({ stamp }) => stamp[0] > commit.arrivedAt)
    .sort((a, b) => a.stamp[0] - b.stamp[0] || (a.stamp[1] < b.stamp[1] ? -1 : 1));
  for (const { stamp, index } of future) {
    stamps[index] = [commit.arrivedAt, commit.nextArrivalTie(stamp[1])];
  }
  return stamps;
}

/** Applies a change unless it has been accepted before. */
function judge(
  commit: Commit,
  sender: Person,
  change: Change,
  onArrival: Stamp,
  { effort, hasRatingReceipts }: Batch,
): Outcome {
  const { state } = commit;
  const { userId } = sender;
  const mayHaveReceipt = hasRatingReceipts || !rulesOf(change).setsWholeValue;
  const receipt = mayHaveReceipt ? receiptFor(state, change) : undefined;
  const wasAccepted = receipt !== undefined && receipt.refusedTie === undefined;
  const stamp: Stamp = receipt ? [receipt.at, receipt.refusedTie ?? ''] : onArrival;
  let problem: Problem | undefined;
  try {
    if (wasAccepted) requireMember(state, userId);
    else applyCounting(commit, editFor(commit, sender, change, stamp, effort), change);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    problem = error.problem;
  }
  if (!wasAccepted) leaveReceipt(state, { userId, change, stamp, isAccepted: !problem });
  const keptItsTime = stamp[1] === change.id || stamp[0] === Date.parse(change.payload.updatedAt);
  const setsStatus = !problem && change.entity === 'tryout' && 'status' in change.payload;
  const closedAt = setsStatus ? state.get('tryout', change.payload.id)?.closedAt : undefined;
  return { problem, pulledBackTo: keptItsTime ? undefined : stamp[0], closedAt };
}

/** Judges one request's queued changes for one league, in order, each on its own. */
export function judgeQueued(commit: Commit, sender: Person, changes: readonly Change[]): Outcome[] {
  const stamps = stampsOf(commit, changes);
  const hasRatingReceipts =
    stamps.some(([, tie], index) => tie !== changes[index]!.id) ||
    commit.state.row(ratingReceiptsKey(commit.state.leagueId, sender.userId)) !== undefined;
  const batch = { effort: { spent: 0 }, hasRatingReceipts };
  return changes.map((change, index) => judge(commit, sender, change, stamps[index]!, batch));
}

/** Applies a REST call's change, stamped on arrival, or throws its `Refusal`. */
export function judgeDirect(
  commit: Commit,
  sender: Person,
  change: Change,
  expects: 'new' | 'existing',
): void {
  const stamp: Stamp = [commit.arrivedAt, commit.nextArrivalTie(change.id)];
  applyCounting(commit, { ...editFor(commit, sender, change, stamp), expects }, change);
}
