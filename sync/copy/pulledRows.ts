import { commitOf, START } from '@/core/league/cursor';
import { splitEvaluationKey } from '@/core/league/keys';
import {
  isInTryoutPart,
  LEAGUE_PART,
  partName,
  splitPartName,
  tryoutPartOf,
} from '@/core/league/parts';
import type { SharedRow, TombstoneRow } from '@/core/league/rows';
import { LeagueState } from '@/core/league/state';
import { sweep } from '@/core/league/sweep';
import type { Gap, Page, Resume } from '@/core/protocol/wire';

/** Holds the pages of a roster and set-up until the last one comes. Its rows are not shown. */
export const PENDING_PART = 'pending';

/** Some of a league's rows, which are fetched, stored and loaded together. */
export class Part {
  /** Those in memory. Until the part is loaded, they are only the ones that came since the start. */
  readonly rows = new Map<string, SharedRow>();
  /** Those that are in none of its files yet. */
  readonly unfiled = new Map<string, SharedRow>();
  /** Oldest first. Where two hold a row, the later one counts. */
  files: readonly { key: string; rows: number }[] = [];
  /** What has yet to be fetched, and about how many rows that is. */
  gaps: readonly Omit<Gap, 'part'>[] = [];
  rowsToCome = 0;
  isLoaded = true;
  /** Above 0 while its files are lost, or hold names that must go. */
  rewritesAsked = 0;

  get holdsRows(): boolean {
    return this.rows.size + this.files.length > 0;
  }
}

/** One league as the server last gave it to this device, in memory. */
export class PulledRows {
  state: LeagueState;
  cursor = START;
  parts = new Map<string, Part>();
  /** Where the pull of the pending part began, and how far it has got. */
  pending: { after: string; resume: Resume } | undefined;
  syncedAt: Readonly<Record<string, number>> = {};
  /** Erasures whose ratings and notes the files may still hold. */
  unswept: TombstoneRow[] = [];
  /** Grows with every change. */
  revision = 0;

  constructor(
    leagueId: string,
    private readonly userId: string,
  ) {
    this.state = new LeagueState(leagueId);
  }

  part(name: string): Part {
    if (!this.parts.has(name)) this.parts.set(name, new Part());
    return this.parts.get(name)!;
  }

  /** The one way in for the server's rows. A page from the start replaces everything. */
  take({
    after,
    cursor,
    rows,
    resume,
    skipped = {},
    filled,
    syncedAt,
  }: Omit<Page, 'serverTime'>): readonly SharedRow[] {
    this.revision += 1;
    if (resume) {
      this.pending = { after, resume };
      for (const row of rows) this.keep(PENDING_PART, row);
      return [];
    }
    const shown = [...(this.parts.get(PENDING_PART)?.rows.values() ?? []), ...rows];
    this.dropPending();
    if (after === START) this.clear();
    this.cursor = cursor;
    this.noteSyncTimes(syncedAt);

    for (const [name, count] of Object.entries(skipped)) {
      const part = this.part(name);
      part.rowsToCome += count;
      const commit = part.holdsRows ? commitOf(after) : 0;
      // If the last gap's fetch has not started, it will bring these rows too.
      if (part.gaps.at(-1)?.id !== '') part.gaps = [...part.gaps, { commit, id: '' }];
    }
    if (filled) {
      const part = this.part(filled.part);
      const [gap, ...later] = part.gaps;
      part.gaps = filled.id ? [{ ...gap!, id: filled.id }, ...later] : later;
      part.rowsToCome = part.gaps.length > 0 ? Math.max(1, part.rowsToCome - filled.rows) : 0;
    }
    const wasPrivate = this.privateTryoutIds(shown);
    this.put(shown.filter((row) => !this.leaveForLater(row, filled?.part)));
    this.followPrivacy(wasPrivate, this.privateTryoutIds(shown));
    return shown;
  }

  /** Which of the tryouts among these rows keep the other coaches' evaluations from me, as now held. */
  private privateTryoutIds(rows: readonly SharedRow[]): string[] {
    const { state, userId } = this;
    if (state.get('league', state.leagueId)?.ownerId === userId) return [];
    return rows.flatMap(({ kind, id }) =>
      kind === 'tryout' && state.get(kind, id)?.ownRatingsOnly ? id : [],
    );
  }

  /** Drops the others' part of a private tryout, and fetches all of it once that is shared again. */
  private followPrivacy(before: readonly string[], now: readonly string[]): void {
    for (const tryoutId of new Set([...before, ...now])) {
      const name = partName(tryoutId, 'others');
      if (!now.includes(tryoutId)) this.part(name).gaps = [{ commit: 0, id: '' }];
      else {
        for (const id of this.parts.get(name)?.rows.keys() ?? []) this.state.forget(id);
        this.parts.delete(name);
      }
    }
  }

  /** Holding a closed tryout's list or check-in would have all its ratings fetched, so it waits with them. */
  private leaveForLater({ kind, id }: SharedRow, filledPart = ''): boolean {
    if (kind !== 'list' && kind !== 'checkIn') return false;
    const [tryoutId] = splitEvaluationKey(id);
    const parts = [partName(tryoutId, 'mine'), partName(tryoutId, 'others')];
    if (parts.includes(filledPart) || this.state.get('tryout', tryoutId)?.status !== 'closed')
      return false;
    const known = parts.flatMap((name) => this.parts.get(name) ?? []);
    const isUnfetched =
      known.some(({ gaps }) => gaps[0]?.commit === 0) && !known.some(({ holdsRows }) => holdsRows);
    if (isUnfetched) this.part(parts[0]!).gaps = [{ commit: 0, id: '' }];
    return isUnfetched;
  }

  /** Takes in a part's stored rows, oldest first. Whatever is in memory already is newer. */
  addStored(name: string, rows: readonly SharedRow[]): void {
    const part = this.part(name);
    const newer = new Set(part.rows.keys());
    for (const row of rows) {
      if (newer.has(row.id)) continue;
      part.rows.set(row.id, row);
      if (name !== PENDING_PART) this.state.put(row);
    }
  }

  dropPending(): void {
    this.pending = undefined;
    this.parts.delete(PENDING_PART);
  }

  clear(): void {
    this.revision += 1;
    this.state = new LeagueState(this.state.leagueId);
    this.cursor = START;
    this.parts = new Map();
    this.pending = undefined;
    this.syncedAt = {};
    // A restore may have brought back what these erased. A write under way keeps the old list.
    this.unswept = [];
  }

  private put(rows: readonly SharedRow[]): void {
    const tombstones: TombstoneRow[] = [];
    for (const row of rows) {
      this.state.put(row);
      this.keep(isInTryoutPart(row) ? tryoutPartOf(row.id, this.userId) : LEAGUE_PART, row);
      if (row.kind === 'tombstone') tombstones.push(row);
      // Earlier files still hold the name of whatever this replaces.
      if (row.kind === 'tombstone' || (row.kind === 'member' && row.role === 'former')) {
        this.part(LEAGUE_PART).rewritesAsked += 1;
      }
    }
    if (tombstones.length > 0) this.sweep(tombstones);
  }

  private keep(name: string, row: SharedRow): void {
    const { rows, unfiled } = this.part(name);
    rows.set(row.id, row);
    unfiled.set(row.id, row);
  }

  private sweep(tombstones: readonly TombstoneRow[]): void {
    sweep(this.state, tombstones);
    for (const tombstone of tombstones) this.unswept.push(tombstone);
    for (const [name, { rows, unfiled }] of this.parts) {
      const [tryoutId, whose] = splitPartName(name);
      if (!whose) continue;
      if (this.state.get('tombstone', tryoutId)) this.parts.delete(name);
      for (const held of [rows, unfiled]) {
        for (const id of held.keys()) {
          const swept = this.state.row(id) as SharedRow | undefined;
          if (swept) held.set(id, swept);
          else held.delete(id);
        }
      }
    }
  }

  private noteSyncTimes(times: Page['syncedAt']): void {
    const later = Object.entries(times).filter(([id, at]) => at > (this.syncedAt[id] ?? 0));
    if (later.length > 0) this.syncedAt = { ...this.syncedAt, ...Object.fromEntries(later) };
  }
}
