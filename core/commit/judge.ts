import { confirmedAtOf, isScoring, type Change } from '../changes/change';
import { Refusal, type Problem } from '../errors';
import { commitOf } from '../league/cursor';
import { receiptKey } from '../league/keys';
import { requireMember, type Person } from '../league/members';
import type { Stamp } from '../league/stamps';
import { applyChange } from '../rules/applyChange';
import type { Edit } from '../rules/edit';
import { knowsCursor, type Commit } from './commit';

export interface Sender extends Person {
  deviceId: string;
}

/** Accepted, with the time that it was given if not its own, or refused. */
export type Outcome = { problem?: undefined; pulledBackTo?: number } | { problem: Problem };

function editFor(commit: Commit, sender: Sender, change: Change, stamp: Stamp): Edit {
  const { state, now, isInOtherLeague } = commit;
  const confirmedAt = confirmedAtOf(change);
  return {
    state,
    changeId: change.id,
    stamp,
    userId: sender.userId,
    displayName: sender.displayName,
    deviceId: sender.deviceId,
    leagueCount: sender.leagueCount,
    entityCount: commit.entityCount,
    now,
    commit: commit.number,
    // A cursor that a restore undid proves nothing about what the owner saw.
    confirmedUpTo:
      confirmedAt === undefined
        ? undefined
        : commitOf(knowsCursor(state, confirmedAt) ? confirmedAt : ''),
    isInOtherLeague,
  };
}

function applyCounting(commit: Commit, edit: Edit, change: Change): void {
  const creates = !isScoring(change) && !commit.state.row(change.payload.id);
  applyChange(edit, change);
  if (creates && change.entity !== 'league') commit.entityCount += 1;
}

/** Each change's stamp. Future ones are pulled back to arrival, in their own order. */
function stampsOf(commit: Commit, changes: readonly Change[]): Stamp[] {
  const stamps = changes.map(({ id, payload }): Stamp => [Date.parse(payload.updatedAt), id]);
  const future = stamps
    .map((stamp, index) => ({ stamp, index }))
    .filter(({ stamp }) => stamp[0] > commit.now)
    .sort((a, b) => a.stamp[0] - b.stamp[0] || (a.stamp[1] < b.stamp[1] ? -1 : 1));
  for (const { stamp, index } of future) {
    stamps[index] = [commit.now, commit.nextArrivalTie(stamp[1])];
  }
  return stamps;
}

/** Applies a change unless it has been accepted before. Returns the time that it was given. */
function accept(
  commit: Commit,
  sender: Sender,
  change: Change,
  stamp: Stamp,
  effort: Edit['effort'],
): number {
  const { state } = commit;
  const id = receiptKey(state.leagueId, change.id);
  const receipt = state.get('receipt', id);
  if (receipt) {
    requireMember(state, sender.userId);
    return receipt.at;
  }
  const edit = editFor(commit, sender, change, stamp);
  edit.effort = effort;
  applyCounting(commit, edit, change);
  // A rating that kept its stamp needs no receipt: sent again, it ties with itself or loses.
  const wasPulledBack = stamp[1] !== change.id;
  if (wasPulledBack || !isScoring(change)) state.put({ kind: 'receipt', id, at: stamp[0] });
  return stamp[0];
}

/** Judges one request's queued changes for one league, in order, each on its own. */
export function judgeQueued(commit: Commit, sender: Sender, changes: readonly Change[]): Outcome[] {
  const stamps = stampsOf(commit, changes);
  const effort = { spent: 0 };
  return changes.map((change, index) => {
    try {
      const at = accept(commit, sender, change, stamps[index]!, effort);
      return at === Date.parse(change.payload.updatedAt) ? {} : { pulledBackTo: at };
    } catch (error) {
      if (error instanceof Refusal) return { problem: error.problem };
      throw error;
    }
  });
}

/** Applies a REST call's change, stamped on arrival, or throws its `Refusal`. */
export function judgeDirect(
  commit: Commit,
  sender: Sender,
  change: Change,
  expects: 'new' | 'existing',
): void {
  const stamp: Stamp = [commit.now, commit.nextArrivalTie(change.id)];
  applyCounting(commit, { ...editFor(commit, sender, change, stamp), expects }, change);
}
