import { rulesOf } from '@/core/changes/change';
import { commitOf, START } from '@/core/league/cursor';
import type { Person } from '@/core/league/members';
import { isInTryoutPart, isMine, tryoutPartOf, type Whose } from '@/core/league/parts';
import type { Row, SharedRow } from '@/core/league/rows';
import type { LeagueState } from '@/core/league/state';
import type { Page, PullRequest } from '@/core/protocol/wire';
import type { IdMaker } from '../ids';
import type { Queue } from '../queue/queue';
import { oldestFirst, type AcceptedChange, type LeagueChange } from '../queue/queuedChange';
import type { Storage } from '../storage/storage';
import { LeagueView } from '../view/leagueView';
import { PulledRows } from './pulledRows';
import { layOver } from './overlay';
import { CopyFiles } from './copyFiles';
import { TryoutParts } from './tryoutParts';

/** What a copy uses of the user's store. */
interface Host {
  me: Person;
  queue: Pick<Queue, 'unordered' | 'in'>;
  ids: IdMaker;
  env: { storage: Storage };
  keys: { copies: string };
  clock: { now(): number };
  /** Told when a screen wants ratings that have yet to be fetched. */
  gapOpened: { emit(): void };
  writeFailed: { emit(): void };
}

/** One league on this device: the rows pulled from the server, their files, and the view that adds my queue. */
export class Copy {
  readonly view: LeagueView;
  readonly files: CopyFiles;
  readonly tryouts: TryoutParts;
  /** Whether the league stopped being mine and has been wiped. Joining again revives it. */
  isForgotten = false;
  /** Grows when the copy is given up. An answer to a call made before that is dropped. */
  generation = 0;
  private readonly pulled: PulledRows;
  /** Whether the copy is from before a restore. It stays on screen until it has been pulled afresh. */
  private isFromBeforeRestore = false;
  /** The copy's revision when it last gained more than a few ratings. */
  private majorRevision = 0;

  constructor(
    readonly id: string,
    private readonly host: Host,
  ) {
    const { me, env, keys, ids, clock } = host;
    this.pulled = new PulledRows(id, me.userId);
    this.files = new CopyFiles(env.storage, `${keys.copies}${id}/`, ids, this.pulled);
    this.tryouts = new TryoutParts(this.pulled, clock, async () => {
      // A failed read is tried again with the next save.
      await this.loadWanted().catch(() => host.writeFailed.emit());
      host.gapOpened.emit();
    });
    this.view = new LeagueView(id, me.userId, this.pulled, this.tryouts);
  }

  /** The server's rows, without my queue. */
  get rows(): LeagueState {
    return this.pulled.state;
  }

  get pullFrom(): string {
    return this.isFromBeforeRestore ? START : this.pulled.cursor;
  }

  /** Whether the copy is of the server's present history, and has its whole roster and set-up. */
  get isComplete(): boolean {
    return this.pullFrom !== START;
  }

  /** Whether some pages of the roster and set-up have come, and more are to come. */
  get isPaging(): boolean {
    return this.pulled.pending !== undefined;
  }

  /** Whether a restart would find this copy. The write of a few ratings may still be under way. */
  get isSaved(): boolean {
    return this.pulled.cursor !== START && this.files.revision >= this.majorRevision;
  }

  /** Reads what a start needs, given the league's keys: the roster, the set-up and my own ratings. */
  async load(keys: readonly string[]): Promise<void> {
    await this.files.load(keys);
    await this.files.loadParts(this.tryouts.wantedInMemory(), () => {});
    this.redraw();
  }

  /** Reads from disk every tryout's ratings, or just mine. */
  loadAll(whose: Whose | '' = ''): Promise<void> {
    const names = [...this.pulled.parts.keys()].filter((name) => name.endsWith(whose));
    return this.files.loadParts(names, () => this.redraw());
  }

  async save(): Promise<void> {
    await Promise.all([this.loadWanted(), this.files.save(() => this.redraw())]);
  }

  /** The disk may have lost some of the copy. The next save finds out what, and writes it again. */
  markUnsaved(): void {
    this.majorRevision = this.pulled.revision += 1;
  }

  /** The latest commit that a verdict has named. */
  lastAccepted(): string | undefined {
    let last: string | undefined;
    for (const { commit } of this.accepted()) {
      if (commit !== last && commitOf(commit) > commitOf(last ?? START)) last = commit;
    }
    return last;
  }

  /** My accepted changes that the copy includes. */
  landed(): AcceptedChange[] {
    return this.accepted().filter(this.hasLanded).sort(oldestFirst);
  }

  /** Those that the copy on disk includes too. */
  landedOnDisk(): AcceptedChange[] {
    return this.files.revision === this.pulled.revision ? this.landed() : [];
  }

  nextPull(): PullRequest {
    const after = this.pullFrom;
    if (this.pulled.pending?.after !== after) this.pulled.dropPending();
    const fill = after === START ? undefined : this.tryouts.nextGap();
    return { after, known: this.lastAccepted(), resume: this.pulled.pending?.resume, fill };
  }

  /** Whether a page from the socket follows on from the copy, in the history that my verdicts name. */
  isNext({ after, via = [], cursor }: Page): boolean {
    const named = new Map([...via, cursor].map((one) => [commitOf(one), one]));
    const isRival = ({ commit }: AcceptedChange): boolean =>
      commit !== (named.get(commitOf(commit)) ?? commit);
    const isAtCursor = this.isComplete && [after, ...via].includes(this.pullFrom) && !this.isPaging;
    return isAtCursor && !this.accepted().some(isRival);
  }

  /** Takes a page that starts at `pullFrom`. Returns the rows that came onto the screen. */
  take(page: Page): readonly SharedRow[] {
    const unlanded = this.accepted().filter((one) => !this.hasLanded(one));
    // The server notes a pull only after answering it, and my own time says how old the copy is.
    const syncedAt = { ...page.syncedAt, [this.host.me.userId]: Date.parse(page.serverTime) };
    const rows = this.pulled.take({ ...page, syncedAt });
    this.isForgotten = false;
    if (page.resume) return rows;

    this.isFromBeforeRestore = false;
    const isRatingsOnly = !page.skipped && rows.every(isInTryoutPart);
    if (!isRatingsOnly || page.filled) this.majorRevision = this.pulled.revision;
    const landed = unlanded.filter(this.hasLanded).map(({ change }) => this.onlyRowOf(change));
    if (isRatingsOnly) this.redrawRows([...rows.map(({ id }) => id), ...landed]);
    else this.redraw();
    return rows;
  }

  /** Takes newly accepted changes off the view if the copy has them already. */
  lift(accepted: readonly AcceptedChange[]): void {
    const landed = accepted.filter(this.hasLanded);
    if (landed.length > 0) this.redrawRows(landed.map(({ change }) => this.onlyRowOf(change)));
  }

  /** Shows the rows that a new change of mine wrote. */
  show(rows: readonly Row[]): void {
    for (const row of rows) this.view.state.put(row);
    this.view.announce(rows.every(isInTryoutPart) ? 'ratings' : 'anything');
  }

  /** Lays the queue over the copy afresh. */
  redraw(): void {
    this.view.reset();
    layOver(this.view.state, this.host.me, this.laidOver());
    this.view.announce('anything');
  }

  /** The server was restored from a backup, so the copy's cursor means nothing to it. */
  startOver(): void {
    this.generation += 1;
    this.isFromBeforeRestore = true;
    this.pulled.dropPending();
  }

  /** Empties the view, for the screens that still hold it. */
  clear(): void {
    this.generation += 1;
    this.pulled.clear();
    this.view.reset();
    this.view.announce('anything');
  }

  private loadWanted(): Promise<void> {
    return this.files.loadParts(this.tryouts.wantedInMemory(), () => this.redraw());
  }

  /** The usual page brings only other coaches' evaluations, and must not cost a walk through the queue. */
  private redrawRows(rowIds: readonly string[]): void {
    const ids = [...new Set(rowIds)];
    if (ids.includes('')) return this.redraw();
    const mine = new Set(ids.filter((id) => isMine(id, this.host.me.userId)));
    if (mine.size > 0) {
      const changes = this.laidOver();
      // A rating must be judged in its place among my own edits, such as before my closing.
      if (!changes.every(this.onlyRowOf)) return this.redraw();
      for (const id of mine) this.view.state.forget(id);
      const redone = changes.filter((change) => mine.has(this.onlyRowOf(change)));
      layOver(this.view.state, this.host.me, redone);
    }
    this.view.announce('ratings');
  }

  /** The evaluation or check-in that a change writes, or '' if it may write anything. */
  private readonly onlyRowOf = (change: LeagueChange): string =>
    rulesOf(change).onlyRow?.(change.payload, this.host.me.userId) ?? '';

  /** An accepted change stays laid over the copy until the copy has its commit, and its row. */
  private readonly hasLanded = ({ change, commit }: AcceptedChange): boolean => {
    const number = commitOf(commit);
    if (this.isFromBeforeRestore || number > commitOf(this.pulled.cursor)) return false;
    const rowId = this.onlyRowOf(change) || rulesOf(change).alsoReads?.(change.payload)[0];
    const part = rowId
      ? this.pulled.parts.get(tryoutPartOf(rowId, this.host.me.userId))
      : undefined;
    return number <= (part?.gaps[0]?.commit ?? Infinity);
  };

  private accepted(): AcceptedChange[] {
    return this.host.queue.unordered('accepted', this.id);
  }

  private laidOver(): LeagueChange[] {
    const { queue } = this.host;
    const unlanded = this.accepted()
      .filter((one) => !this.hasLanded(one))
      .sort(oldestFirst)
      .map(({ change, sentWith: updatedAt }) =>
        updatedAt && this.isFromBeforeRestore
          ? ({ ...change, payload: { ...change.payload, updatedAt } } as LeagueChange)
          : change,
      );
    // Whatever the server has accepted came before whatever it has yet to judge.
    return [...unlanded, ...queue.in('waiting', this.id).map(({ change }) => change)];
  }
}
