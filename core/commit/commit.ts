import { commitOf, makeCursor, START } from '../league/cursor';
import { commitKey, headKey } from '../league/keys';
import { currentMembers } from '../league/members';
import { privateIdsAfter } from '../league/privacy';
import type { HeadRow, Row, Usage } from '../league/rows';
import { latestCommit, type LeagueState } from '../league/state';
import { sweep } from '../league/sweep';
import { LIMITS } from '../fields/limits';
import { usageAfter } from './usage';

/** How far the clocks of two server processes may differ. */
const CLOCK_SKEW_MS = 5 * 60_000;

/** What a commit stores, all or nothing. */
export interface CommitWrites {
  head: HeadRow;
  rows: Row[];
  /** Rows stripped of what was erased. They are not pulled again: each device strips its own. */
  swept: Row[];
  droppedIds: string[];
  /** Those who were members until this commit. */
  removedIds: string[];
  ownerId: string | undefined;
}

/** The next commit of one league. Any number of requests write into its `state`, in order. */
export class Commit {
  readonly state: LeagueState;
  readonly number: number;
  /** For stamps. Never earlier than the commit before, so that edits keep their order under any clock. */
  arrivedAt: number;
  /** For closings, invites and deletes, which must not go by a clock that has since been put right. */
  readonly now: number;
  readonly usage: Usage;
  entityCount: number;
  /** Set by work that the clock itself has caused, so that a wrong time does not outlast it. */
  doubtsClock = false;
  private readonly before: HeadRow | undefined;
  private arrivals = 0;

  constructor(
    private readonly stored: LeagueState,
    now: number,
    readonly isInOtherLeague: (id: string) => boolean,
    /** What the league's owner stores in their other leagues. */
    readonly usageElsewhere: Usage,
  ) {
    this.state = stored.layer();
    this.before = stored.get('head', headKey(stored.leagueId));
    this.number = commitOf(this.startCursor) + 1;
    this.usage = this.before?.usage ?? {};
    this.entityCount = this.before?.entityCount ?? 0;
    // Under a clock that has gone back, commits must still differ in time: a copy keeps no ties.
    this.arrivedAt = this.before && this.before.at > now ? this.before.at + 1 : now;
    this.now = this.arrivedAt - now > CLOCK_SKEW_MS ? now : this.arrivedAt;
  }

  get startCursor(): string {
    return this.before?.cursor ?? START;
  }

  /** Tie-breakers for changes stamped on arrival. Each beats the last, and any change id. */
  nextArrivalTie(changeId: string): string {
    const digits = (value: number): string => value.toString(36).padStart(6, '0');
    return `~${digits(this.number)}${digits(this.arrivals++)}${changeId}`;
  }

  /** What is to be stored, or `undefined` if nothing changed. `token` is random hex. */
  finish(token: string): CommitWrites | undefined {
    const { state } = this;
    const written = state.written();
    if (written.length === 0) return undefined;

    const droppedIds = sweep(
      state,
      written.filter((row) => row.kind === 'tombstone'),
    );
    const earlierIds = this.before?.memberIds ?? [];
    const memberIds = written.some((row) => row.kind === 'member')
      ? currentMembers(state).map((member) => member.userId)
      : earlierIds;
    const kept = state.written();
    const replaced = kept.map(({ id, kind }) => this.stored.row(id, kind));
    const ownerId = state.get('league', state.leagueId)?.ownerId;
    const usage = usageAfter(
      this.usage,
      ownerId,
      [...replaced, ...droppedIds.map((id) => this.stored.row(id))],
      kept,
    );
    const cursor = makeCursor(this.number, token);
    state.put({ kind: 'commit', id: commitKey(state.leagueId, cursor), cursor });
    const forgotten = this.number - LIMITS.commitsKept;
    if (forgotten > 0) droppedIds.push(commitKey(state.leagueId, makeCursor(forgotten, '')));
    const changedIds = new Set(written.map((row) => row.id));
    const isSwept = (row: Row): boolean => row.kind !== 'commit' && !changedIds.has(row.id);
    const rows = state.written();
    const { entityCount } = this;
    const at = this.doubtsClock ? this.before!.at : this.arrivedAt;
    return {
      head: {
        kind: 'head',
        id: headKey(state.leagueId),
        cursor,
        at,
        memberIds,
        privateIds: privateIdsAfter(this.before?.privateIds, written),
        entityCount,
        usage,
      },
      rows: rows.filter((row) => !isSwept(row)),
      swept: rows.filter(isSwept),
      droppedIds,
      ownerId,
      removedIds: earlierIds.filter((id) => !memberIds.includes(id)),
    };
  }
}

/** Whether a cursor belongs to this league's history. One that doesn't is from before a restore. */
function knowsCursor(state: LeagueState, cursor: string): boolean {
  if (cursor === START) return true;
  const commit = state.get('commit', commitKey(state.leagueId, cursor));
  if (commit) return commit.cursor === cursor;
  const latest = latestCommit(state);
  return latest > LIMITS.commitsKept && commitOf(cursor) <= latest - LIMITS.commitsKept;
}

/** A deleted league has forgotten its commits, and must not be taken for a restored one. */
export function wasRestored(state: LeagueState, cursors: readonly string[]): boolean {
  if (state.get('tombstone', state.leagueId)) return false;
  return cursors.some((cursor) => !knowsCursor(state, cursor));
}
