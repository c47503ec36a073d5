import { Commit } from '@/core/commit/commit';
import { LoadedLeague } from '@/core/commit/loadedLeague';
import { queriesFor, type Needs } from '@/core/commit/needs';
import { requirePullable } from '@/core/commit/pull';
import { commitOf, START } from '@/core/league/cursor';
import { headKey } from '@/core/league/keys';
import { isShared, type Row, type SharedRow } from '@/core/league/rows';
import { LeagueState } from '@/core/league/state';
import { eraseExpired, expiredIds } from '@/core/rules/erasing';
import type { PullAnswer, PullRequest } from '@/core/wire';
import { Signal } from '../signal';

/** Few, so that tests meet pulls of several pages. */
const PAGE_ROWS = 50;

interface StoredRow {
  leagueId: string;
  row: Row;
  cursor: string;
}

/** What MongoDB is to the real server: every league's rows, and the commits that write them. */
export class MemoryLeagues {
  readonly moved = new Signal<{ leagueId: string; audience: string[] }>();
  private rows = new Map<string, StoredRow>();
  private states = new Map<string, LeagueState>();

  constructor(
    private readonly now: () => number,
    private readonly newToken: () => string,
  ) {}

  all(): LeagueState[] {
    return [...this.states.values()];
  }

  state(leagueId: string): LeagueState {
    return this.states.get(leagueId) ?? new LeagueState(leagueId);
  }

  leagueOf(entityId: string): string | undefined {
    return this.rows.get(entityId)?.leagueId;
  }

  /** Only what the real server would load, so that a rule that reads more fails here too. */
  private load(leagueId: string, needs: Needs): LeagueState {
    const whole = this.state(leagueId);
    const loaded = new LoadedLeague(leagueId);
    for (const query of queriesFor(loaded, [needs])) {
      const rows =
        'ids' in query
          ? query.ids.flatMap((id) => whole.row(id) ?? [])
          : 'kinds' in query
            ? query.kinds.flatMap((kind) => whole.all(kind))
            : whole
                .written()
                .filter(({ id }) => query.prefixes.some((prefix) => id.startsWith(prefix)));
      for (const row of rows) loaded.put(row);
    }
    return loaded;
  }

  /** Erases what has been in Recently deleted for its full time. */
  eraseAllExpired(): void {
    for (const whole of this.all()) {
      const erases = expiredIds(whole, this.now());
      if (erases.length === 0) continue;
      this.commit(whole.leagueId, { userId: '', erases }, ({ state, now }) =>
        eraseExpired(state, erases, now),
      );
    }
  }

  commit<Result>(
    leagueId: string,
    needs: Needs,
    work: (commit: Commit) => Result,
  ): { result: Result; cursor: string } {
    const isInOtherLeague = (id: string): boolean => (this.leagueOf(id) ?? leagueId) !== leagueId;
    const commit = new Commit(this.load(leagueId, needs), this.now(), isInOtherLeague);
    const result = work(commit);
    const writes = commit.finish(this.newToken());
    if (!writes) return { result, cursor: commit.startCursor };

    const { head, audience } = writes;
    const { cursor } = head;
    for (const row of [head, ...writes.rows]) this.put({ leagueId, row, cursor });
    for (const row of writes.swept) this.put({ ...this.rows.get(row.id)!, row });
    const state = this.state(leagueId);
    const droppedIds = state.get('tombstone', leagueId)
      ? state.written().flatMap(({ id }) => (id === leagueId || id === head.id ? [] : id))
      : writes.droppedIds;
    for (const id of droppedIds) {
      state.forget(id);
      this.rows.delete(id);
    }
    this.moved.emit({ leagueId, audience });
    return { result, cursor };
  }

  pull(
    leagueId: string,
    userId: string,
    request: PullRequest,
  ): Pick<PullAnswer, 'rows' | 'cursor' | 'more'> {
    const state = this.state(leagueId);
    requirePullable(state, userId, request);
    const newer = state
      .written()
      .filter(isShared)
      .map(({ id }) => this.rows.get(id)!)
      .filter(({ cursor }) => commitOf(cursor) > commitOf(request.after))
      .sort((a, b) => commitOf(a.cursor) - commitOf(b.cursor));
    const end = newer.findIndex(
      ({ cursor }, at) => at >= PAGE_ROWS && cursor !== newer[at - 1]!.cursor,
    );
    const more = end >= 0;
    const page = more ? newer.slice(0, end) : newer;
    return {
      rows: page.map(({ row }) => ({ ...row, ties: undefined }) as SharedRow),
      cursor: (more ? page[end - 1] : state.get('head', headKey(leagueId)))?.cursor ?? START,
      more,
    };
  }

  /** Returns how to go back to this moment. Rows never change in place, so a list of them is a backup. */
  backUp(): () => void {
    const saved = [...this.rows.values()];
    return () => {
      this.rows = new Map();
      this.states = new Map();
      for (const stored of saved) this.put(stored);
    };
  }

  private put(stored: StoredRow): void {
    const state = this.state(stored.leagueId);
    state.put(stored.row);
    this.states.set(stored.leagueId, state);
    this.rows.set(stored.row.id, stored);
  }
}
