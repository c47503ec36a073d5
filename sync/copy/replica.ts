import { rulesOf } from '@/core/changes/change';
import { commitOf, START } from '@/core/league/cursor';
import type { Person } from '@/core/league/members';
import type { Row, SharedRow } from '@/core/league/rows';
import { LeagueState } from '@/core/league/state';
import { sweep } from '@/core/league/sweep';
import type { AcceptedChange, LeagueChange } from '../queue/queuedChange';
import type { Queue } from '../queue/queue';
import { LeagueView } from '../view/leagueView';
import { layOver } from './overlay';
import type { CopyContents, StoredCopy } from './storedCopy';

/** One league on this device: the copy, which only pulls write, and the view laid over it. */
export class Replica {
  readonly view: LeagueView;
  /** Where the next pull starts. After a restore it goes back, while the old copy stays on screen. */
  pullFrom = START;
  /** The pages of a pull that has not reached its last one. */
  partialPull: CopyContents | undefined;
  /** Whether the league stopped being mine and has been wiped. Joining again revives it. */
  isForgotten = false;
  private copy: LeagueState;

  constructor(
    readonly id: string,
    private readonly me: Person,
    private readonly queue: Queue,
    readonly stored: StoredCopy,
  ) {
    this.copy = new LeagueState(id);
    this.view = new LeagueView(id, me.userId);
    this.view.copy = {
      open: async () => {},
      ratingsOf: () => 'whole',
      hasMine: () => true,
      isUpToDate: true,
    };
    this.view.state = this.copy.layer();
  }

  /** Whether a start with no signal would find this league. */
  get isSaved(): boolean {
    return this.stored.cursor !== START;
  }

  /** The latest commit that a verdict has named. */
  lastAccepted(): string | undefined {
    let last: string | undefined;
    for (const { commit } of this.queue.unordered('accepted', this.id)) {
      if (commit !== last && commitOf(commit) > commitOf(last ?? START)) last = commit;
    }
    return last;
  }

  /** My accepted changes that a copy at this cursor includes. */
  acceptedUpTo(cursor: string): AcceptedChange[] {
    const reached = commitOf(cursor);
    return this.queue.in('accepted', this.id).filter(({ commit }) => commitOf(commit) <= reached);
  }

  /** Takes rows from a pull or from disk. From the start, they replace the copy. */
  take({ rows, cursor }: CopyContents): void {
    const isWhole = this.pullFrom === START;
    this.isForgotten = false;
    if (isWhole) this.copy = new LeagueState(this.id);
    for (const row of rows) this.copy.put(row);
    const tombstones = isWhole
      ? this.copy.all('tombstone')
      : rows.filter((row) => row.kind === 'tombstone');
    sweep(this.copy, tombstones);

    const landed = this.unlanded()
      .filter(({ commit }) => commitOf(commit) <= commitOf(cursor))
      .map(({ change }) => change);
    this.pullFrom = this.view.cursor = cursor;
    if (
      isWhole ||
      rows.some((row) => row.kind !== 'evaluation') ||
      !landed.every(this.evaluationOf)
    ) {
      this.redraw();
    } else {
      this.redrawEvaluations([...rows.map((row) => row.id), ...landed.map(this.evaluationOf)]);
    }
  }

  /** Shows the rows that a new change of mine wrote. */
  show(rows: readonly Row[]): void {
    for (const row of rows) this.view.state.put(row);
    if (rows.every((row) => row.kind === 'evaluation'))
      this.view.evaluationsChanged(rows.map(({ id }) => id));
    else this.view.everythingChanged();
  }

  /** Lays the queue over the copy afresh. */
  redraw(): void {
    const state = this.copy.layer();
    layOver(state, this.me, this.laidOver());
    this.view.state = state;
    this.view.everythingChanged();
  }

  save(): Promise<void> {
    return this.stored.save({
      cursor: () => this.pullFrom,
      rows: () => this.copy.written() as SharedRow[],
    });
  }

  /** Empties the view, for the screens that still hold it. */
  clear(): void {
    this.pullFrom = this.view.cursor = START;
    this.partialPull = undefined;
    this.copy = new LeagueState(this.id);
    this.view.state = this.copy.layer();
    this.view.everythingChanged();
  }

  /** The usual pull brings only other coaches' evaluations, and must not cost a walk through the queue. */
  private redrawEvaluations(evaluationIds: readonly string[]): void {
    const mine = new Set(evaluationIds.filter((id) => id.endsWith(this.me.userId)));
    if (mine.size > 0) {
      for (const id of mine) this.view.state.forget(id);
      const changes = this.laidOver();
      // A rating must be judged in its place among my own edits, such as before my closing.
      if (!changes.every(this.evaluationOf)) return this.redraw();
      const redone = changes.filter((change) => mine.has(this.evaluationOf(change)));
      layOver(this.view.state, this.me, redone);
    }
    this.view.evaluationsChanged(evaluationIds);
  }

  private readonly evaluationOf = (change: LeagueChange): string =>
    change.entity === 'checkIn'
      ? ''
      : (rulesOf(change).onlyRow?.(change.payload, this.me.userId) ?? '');

  /** An accepted change stays laid over the copy until the copy has its commit. */
  private unlanded(): AcceptedChange[] {
    const reached = commitOf(this.pullFrom);
    return this.queue.in('accepted', this.id).filter(({ commit }) => commitOf(commit) > reached);
  }

  private laidOver(): LeagueChange[] {
    // Whatever the server has accepted came before whatever it has yet to judge.
    return [...this.unlanded(), ...this.queue.in('waiting', this.id)].map(({ change }) => change);
  }
}
