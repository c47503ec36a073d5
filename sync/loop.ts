import { Refusal, type ErrorCode } from '@/core/protocol/errors';
import { commitOf } from '@/core/league/cursor';
import type { Page } from '@/core/protocol/wire';
import { NoConnection, type SignedInApi } from './api/api';
import type { Copy } from './copy/copy';
import { whyEnded, type Notice } from './notices';
import { Signal } from './signal';
import type { Link } from './steps/link';
import { hear, pull, pullPace } from './steps/pull';
import { push, pushPace } from './steps/push';
import { tidy } from './steps/tidy';
import type { Store } from './store';
import { CHECK, Tasks } from './tasks';

const CHECK_EVERY_MS = 30_000;
const AWAIT_PAGE_MS = 2000;
/** A call that takes longer is on a weak signal, and nothing that a user asked for waits for it. */
const SLOW_MS = 3000;
/** A browser has six connections to a server, and some must stay free for pushes and actions. */
const MOST_PULLS = 3;
/** Past this many from the socket, one pull is cheaper than taking each. */
const MOST_PAGES = 20;
const FEW_CHANGES = 50;

export type Connection = 'unknown' | 'online' | 'offline';
export type Mismatch = 'update_needed' | 'server_outdated';

/** A long transfer over a weak signal, in changes or rows. `left` is 0 while it is not known. */
export interface Transfer {
  direction: 'sending' | 'receiving';
  done: number;
  left: number;
}

/** What the loop knows of one league. */
class Line {
  readonly pushPace = pushPace();
  readonly pullPace = pullPace();
  needsPull = false;
  hasPulled = false;
  /** Whether there is cause to think that the league has moved since it was pulled. */
  isBehind = true;
  cancelWait: (() => void) | undefined;
  /** Pages from the socket, which wait while a pull is under way. */
  readonly inbox: Page[] = [];
}

class Stopped extends Error {}

const codeOf = (error: unknown): ErrorCode | undefined =>
  error instanceof Refusal ? error.problem.code : undefined;

/** Sends what is waiting and pulls what has moved. Each league has a push and a pull, side by side. */
export class Loop implements Link {
  readonly changed = new Signal();
  readonly notices = new Signal<Notice>();
  connection: Connection = 'unknown';
  /** Whether every league's roster and set-up has been pulled since the start. */
  hasCaughtUp = false;
  mismatch: Mismatch | undefined;
  transfer: Transfer | undefined;
  hasSignal = false;
  private readonly tasks: Tasks;
  private readonly lines = new Map<string, Line>();
  private readonly whenIdle: (() => void)[] = [];
  private needsCheck = true;
  private hasChecked = false;
  private checkedAt = 0;
  private slowCalls = 0;
  /** Since the loop was last idle. */
  private spell = { sent: 0, received: 0, isWeak: false };
  private shown = '';
  private isStopped = false;
  private cancelCheck: (() => void) | undefined;

  constructor(
    readonly store: Store,
    readonly api: SignedInApi,
  ) {
    this.tasks = new Tasks(store.env, {
      onEnd: () => this.nudge(),
      onFailure: (error, isFirst) => this.noteFailure(error, isFirst),
      onRetry: () => {
        this.needsCheck = true;
        this.nudge();
      },
    });
    store.gapOpened.subscribe(() => this.hasChecked && this.nudge());
  }

  /** Starts whatever is due. */
  nudge(): void {
    const { tasks, store } = this;
    if (this.isStopped) return this.stop();
    if (this.needsCheck) tasks.start(CHECK, () => this.check());
    // With no signal, a rating must not cost a walk through the queue.
    for (const id of tasks.isCutOff ? [] : store.queue.leaguesIn('waiting')) {
      tasks.start(`push ${id}`, () => this.send(store.copy(id)));
    }
    for (const [id, line] of this.lines) {
      const copy = store.copy(id);
      const pulls = [...tasks.running].filter((name) => name.startsWith('pull')).length;
      // A pull from the start follows the changes that make the league, or put it back after a restore.
      const mustWait = !copy.isComplete && tasks.running.has(`push ${id}`);
      if (pulls >= MOST_PULLS || mustWait) continue;
      if (line.needsPull || line.inbox.length > 0 || copy.tryouts.nextGap()) {
        tasks.start(`pull ${id}`, () => this.receive(copy));
      }
    }

    if (tasks.running.size === 0) {
      tasks.forgetNeedless();
      this.spell = { sent: 0, received: 0, isWeak: false };
      for (const resolve of this.whenIdle.splice(0)) resolve();
    }
    this.show();
  }

  /** Checks every league now. Resolves when all is done or has failed. */
  wake(): Promise<void> {
    return new Promise((resolve) => {
      this.whenIdle.push(resolve);
      this.needsCheck = true;
      this.tasks.wake();
      this.nudge();
    });
  }

  /** Takes pages from the socket. Returns how to stop. */
  listen(): () => void {
    return this.api.listen({
      onConnect: () => void this.wake(),
      onDropped: () => void this.wake(),
      onMoved: (leagueId, page) => {
        const { inbox } = this.line(leagueId);
        if (page && inbox.length < MOST_PAGES) inbox.push(page);
        else this.markStale(leagueId);
        this.nudge();
      },
    });
  }

  /** Makes a call for the user. Waiting changes go first and its effects follow, if that is quick. */
  async online<Answer>(action: (api: SignedInApi) => Promise<Answer>): Promise<Answer> {
    const isSending = this.store.queue.waitingCount > 0 && !(await this.syncBriefly());
    try {
      const answer = await action(this.api).catch(async (error: unknown) => {
        // The call may name something that a waiting change has yet to create.
        const isEarly = codeOf(error) === 'not_found' || codeOf(error) === 'not_deleted';
        if (!isSending || !isEarly) throw error;
        await this.wake();
        return action(this.api);
      });
      // The call may have joined a league, which must not look missing before the list is fetched again.
      this.hasChecked = false;
      await this.syncBriefly();
      return answer;
    } catch (error) {
      this.endIfUnauthorized(error);
      throw error;
    }
  }

  stop(): void {
    this.isStopped = true;
    this.tasks.stopRetrying();
    this.cancelCheck?.();
    for (const { cancelWait } of this.lines.values()) cancelWait?.();
    for (const resolve of this.whenIdle.splice(0)) resolve();
  }

  markStale(leagueId: string): void {
    Object.assign(this.line(leagueId), { needsPull: true, isBehind: true });
  }

  /** A pull after every rating would double the requests, so it is made only if no page comes. */
  expectPage(leagueId: string): void {
    const [line, copy] = [this.line(leagueId), this.store.copy(leagueId)];
    const awaited = commitOf(copy.lastAccepted() ?? '');
    const isBehind = (): boolean => awaited > commitOf(copy.pullFrom);
    if (!isBehind()) return;
    if (this.whenIdle.length > 0 || !copy.isComplete) return this.markStale(leagueId);
    line.cancelWait ??= this.store.env.setTimer(() => {
      line.cancelWait = undefined;
      // A later rating's page has its own time to come.
      if (isBehind() && line.inbox.length === 0) this.markStale(leagueId);
      else this.expectPage(leagueId);
      this.nudge();
    }, AWAIT_PAGE_MS);
  }

  notify(notice: Notice): void {
    this.notices.emit(notice);
  }

  async call<Answer extends { serverTime: string }>(
    action: (api: SignedInApi) => Promise<Answer>,
  ): Promise<Answer> {
    if (this.isStopped) throw new Stopped();
    let isSlow = false;
    const cancelTimer = this.store.env.setTimer(() => {
      isSlow = this.spell.isWeak = true;
      this.slowCalls += 1;
      this.show();
    }, SLOW_MS);
    try {
      const answer = await this.store.clock.learnFrom(() => action(this.api));
      if (this.isStopped) throw new Stopped();
      this.hasSignal = true;
      return answer;
    } catch (error) {
      this.hasSignal = error instanceof Refusal;
      throw this.isStopped ? new Stopped() : error;
    } finally {
      cancelTimer();
      if (isSlow) this.slowCalls -= 1;
    }
  }

  /** Ends the session if this error is our own 401. */
  private endIfUnauthorized(error: unknown): void {
    if (this.isStopped || codeOf(error) !== 'unauthorized') return;
    this.stop();
    const why = whyEnded((error as Refusal).problem, this.store.clock);
    this.notify({ type: 'sessionEnded', why });
  }

  /** Resolves to whether everything was synced before a user would tire of waiting. */
  private syncBriefly(): Promise<boolean> {
    return new Promise((resolve) => {
      const cancel = this.store.env.setTimer(() => resolve(false), SLOW_MS);
      void this.wake().then(() => (cancel(), resolve(true)));
    });
  }

  private line(leagueId: string): Line {
    if (!this.lines.has(leagueId)) this.lines.set(leagueId, new Line());
    return this.lines.get(leagueId)!;
  }

  /** Finds leagues that are new to this device, and whether the server can be reached at all. */
  private async check(): Promise<void> {
    const { store } = this;
    if (this.isStopped) return;
    this.needsCheck = false;
    this.cancelCheck?.();
    this.cancelCheck = store.env.setTimer(() => void this.wake(), CHECK_EVERY_MS);
    // The app has been asleep, and has heard nothing.
    if (Math.abs(store.env.now() - this.checkedAt) > 2 * CHECK_EVERY_MS) {
      for (const line of this.lines.values()) line.isBehind = true;
      this.show();
    }
    this.checkedAt = store.env.now();
    void store.queue.flush();
    tidy(store);

    const { leagues, displayName } = await this.call((api) => api.listLeagues());
    if (displayName) store.learnName(displayName);
    // Only a pull tells why a league is no longer listed: a removal, a deletion or a restore.
    const known = [...store.copies.values()].filter(({ isForgotten }) => !isForgotten);
    for (const { id } of [...leagues, ...known]) {
      const line = this.line(id);
      line.needsPull = true;
      if (store.copy(id).isForgotten) line.hasPulled = false;
    }
    this.hasChecked ||= !this.needsCheck;
  }

  private async send(copy: Copy): Promise<void> {
    const sent = await push(this, copy, this.line(copy.id).pushPace);
    this.spell.sent += sent;
  }

  private async receive(copy: Copy): Promise<void> {
    const line = this.line(copy.id);
    // To the back, so that leagues take turns.
    this.lines.delete(copy.id);
    this.lines.set(copy.id, line);
    try {
      if (this.isStopped) return;
      await hear(this, copy, line.inbox.splice(0));
      if (!line.needsPull && !copy.tryouts.nextGap()) return;
      line.needsPull = false;
      const received = await pull(this, copy, line.pullPace);
      this.spell.received += received;
      line.hasPulled ||= copy.isForgotten || (copy.isComplete && !copy.isPaging);
      line.isBehind &&= line.needsPull;
    } catch (error) {
      this.markStale(copy.id);
      throw error;
    }
  }

  private noteFailure(error: unknown, isFirst: boolean): void {
    this.endIfUnauthorized(error);
    const code = codeOf(error);
    const isNoSignal = error instanceof NoConnection && error.reason !== 'server';
    if (code === 'update_needed' || code === 'server_outdated') this.mismatch = code;
    else if (isFirst && !isNoSignal && !this.isStopped) this.store.env.reportFault(error);
  }

  private longTransfer(): Transfer | undefined {
    const { sent, received, isWeak } = this.spell;
    if (!isWeak || !this.hasSignal) return undefined;
    const waiting = this.store.queue.count('waiting');
    // A few ratings do not count as a long transfer, or its banner would come and go all day.
    const isLong =
      waiting >= FEW_CHANGES || (waiting > 0 && this.transfer?.direction === 'sending');
    if (isLong) return { direction: 'sending', done: sent, left: waiting };

    const copies = [...this.store.copies.values()].filter(({ isForgotten }) => !isForgotten);
    const left = copies.reduce((sum, { tryouts }) => sum + tryouts.rowsToCome(), 0);
    const isPaging = copies.some((copy) => copy.isPaging || !copy.isComplete);
    return left > 0 || isPaging ? { direction: 'receiving', done: received, left } : undefined;
  }

  private show(): void {
    const { failing } = this.tasks;
    if (failing.size > 0) this.connection = 'offline';
    else if (this.hasSignal) [this.connection, this.mismatch] = ['online', undefined];
    this.hasCaughtUp = this.hasChecked && [...this.lines.values()].every((line) => line.hasPulled);
    this.transfer = this.longTransfer();

    const isInDoubt = failing.has(CHECK) || this.slowCalls > 0;
    for (const [id, { isBehind }] of this.lines) {
      const { tryouts, view } = this.store.copy(id);
      if (tryouts.isUpToDate === (!isBehind && !isInDoubt)) continue;
      tryouts.isUpToDate = !tryouts.isUpToDate;
      view.announce('ratings');
    }
    const shown = JSON.stringify([this.connection, this.hasCaughtUp, this.mismatch, this.transfer]);
    if (shown === this.shown) return;
    this.shown = shown;
    this.changed.emit();
  }
}
