import { Commit } from '@/core/commit/commit';
import { expirySteps, staysDeleted } from '@/core/commit/expiry';
import { LoadedLeague } from '@/core/commit/loadedLeague';
import { queriesFor, type Needs } from '@/core/commit/needs';
import { newsOf, type News } from '@/core/commit/news';
import { usageElsewhere } from '@/core/commit/usage';
import { type Found, type PageSource } from '@/core/commit/pull';
import { commitOf } from '@/core/league/cursor';
import { isInTryoutPart, tryoutPartOf } from '@/core/league/parts';
import { isShared, type Row, type SharedRow } from '@/core/league/rows';
import { LeagueState } from '@/core/league/state';
import { erasedAt, recentlyDeleted } from '@/core/reading/deleted';
import { Signal } from '../signal';

/** Few, so that tests meet pulls of several pages. */
const PAGE_ROWS = 20;

interface StoredRow {
  leagueId: string;
  row: Row;
  cursor: string;
  seenAt: number;
}

/** What MongoDB is to the real server: every league's rows, and the commits that write them. */
export class MemoryLeagues {
  readonly moved = new Signal<{ leagueId: string; news: News }>();
  /** By league and user, when each coach last synced. */
  readonly syncTimes = new Map<string, Record<string, number>>();
  private rows = new Map<string, StoredRow>();
  private states = new Map<string, LeagueState>();

  constructor(
    readonly now: () => number,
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
    const now = this.now();
    for (const whole of this.all()) {
      const deleted = recentlyDeleted(whole).map((row) => {
        const stored = this.rows.get(row.id)!;
        this.rows.set(row.id, { ...stored, seenAt: now });
        return { id: row.id, kind: row.kind, eraseAt: erasedAt(row), seenAt: stored.seenAt };
      });
      for (const step of expirySteps(deleted, now)) this.commit(whole.leagueId, ...step);
    }
  }

  commit<Result>(
    leagueId: string,
    needs: Needs,
    work: (commit: Commit) => Result,
  ): { result: Result; cursor: string } {
    const isInOtherLeague = (id: string): boolean => (this.leagueOf(id) ?? leagueId) !== leagueId;
    const ownerId = this.state(leagueId).get('league', leagueId)?.ownerId ?? '';
    const elsewhere = usageElsewhere(leagueId, ownerId, this.all());
    const commit = new Commit(this.load(leagueId, needs), this.now(), isInOtherLeague, elsewhere);
    const result = work(commit);
    const writes = commit.finish(this.newToken());
    if (!writes) return { result, cursor: commit.startCursor };

    const { head } = writes;
    const { cursor } = head;
    for (const row of [head, ...writes.rows]) {
      const before = this.rows.get(row.id);
      const seenAt = staysDeleted(before?.row, row) ? before!.seenAt : this.now();
      this.put({ leagueId, row, cursor, seenAt });
    }
    for (const row of writes.swept) this.put({ ...this.rows.get(row.id)!, row });
    const state = this.state(leagueId);
    const droppedIds = state.get('tombstone', leagueId)
      ? state.written().flatMap(({ id }) => (id === leagueId || id === head.id ? [] : id))
      : writes.droppedIds;
    for (const id of droppedIds) {
      state.forget(id);
      this.rows.delete(id);
    }
    this.moved.emit({ leagueId, news: newsOf(commit.startCursor, writes) });
    return { result, cursor };
  }

  /** The league as it is at this moment. */
  pageSource(leagueId: string, userId: string): PageSource {
    const all = this.state(leagueId)
      .written()
      .filter(isShared)
      .map((row) => ({ row, commit: commitOf(this.rows.get(row.id)!.cursor) }))
      .sort((a, b) => (a.row.id < b.row.id ? -1 : 1));
    const ratingsSince = (commit: number): Found['rows'] =>
      all.filter((one) => one.commit > commit && isInTryoutPart(one.row));

    async function first(matching: Found['rows'], size: number): Promise<Found> {
      const found: Found = { rows: [], characters: 0, hasMore: false };
      for (const { row, commit } of matching) {
        const isFull = found.rows.length === PAGE_ROWS || found.characters > Math.max(0, size);
        if (isFull) return { ...found, hasMore: true };
        const shared = { ...row, ties: undefined } as SharedRow;
        found.rows.push({ row: shared, commit });
        found.characters += JSON.stringify(shared).length;
      }
      return found;
    }

    return {
      since(kinds, from, size) {
        const isLater = ({ row, commit }: Found['rows'][number]): boolean =>
          commit > from.commit || (commit === from.commit && row.id > (from.id ?? row.id));
        const later = all.filter((one) => kinds.includes(one.row.kind) && isLater(one));
        return first(
          later.sort((a, b) => a.commit - b.commit),
          size,
        );
      },
      inGap: ({ part, commit, id }, size) =>
        first(
          ratingsSince(commit).filter(
            ({ row }) => row.id > id && tryoutPartOf(row.id, userId) === part,
          ),
          size,
        ),
      async countSince(commit) {
        const counts: Record<string, number> = {};
        for (const { row } of ratingsSince(commit)) {
          const part = tryoutPartOf(row.id, userId);
          counts[part] = (counts[part] ?? 0) + 1;
        }
        return counts;
      },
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
