import { Refusal } from '@/core/errors';
import { NoConnection, type SignedInApi } from './api/api';
import { Signal } from './signal';
import type { Notice } from './notices';
import type { Link } from './steps/link';
import { pull } from './steps/pull';
import { push } from './steps/push';
import { tidy } from './steps/tidy';
import type { Store } from './store';

const CHECK_EVERY_MS = 30_000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 10_000;
/** Longer than the server ever holds a nudge back. */
const AWAIT_NUDGE_MS = 2000;
const LARGEST_BATCH = 2500;
const SMALLEST_BATCH = 20;

export type Connection = 'unknown' | 'online' | 'offline';

class Stopped extends Error {}

/** Sends what is waiting and pulls what has moved, one call at a time, for as long as it lives. */
export class Loop implements Link {
  readonly changed = new Signal();
  readonly notices = new Signal<Notice>();
  connection: Connection = 'unknown';
  /** Whether every league has been pulled since the start. */
  hasCaughtUp = false;
  private readonly stale = new Set<string>();
  /** By league, how to cancel the pull that stands in for a nudge that may not come. */
  private readonly awaitedNudges = new Map<string, () => void>();
  private needsCheck = true;
  private isWoken = false;
  private isCatchingUp = false;
  private failures = 0;
  private batchSize = LARGEST_BATCH;
  private running: Promise<void> | undefined;
  private isStopped = false;
  private cancelRetry?: () => void;
  private cancelCheck?: () => void;

  constructor(
    readonly store: Store,
    private readonly api: SignedInApi,
  ) {}

  /** There is new work. While calls are failing, it waits for the next retry. */
  nudge(): void {
    if (this.failures === 0) void this.run();
  }

  /** Checks every league now. Resolves when that is done or has failed. */
  wake(): Promise<void> {
    this.needsCheck = this.isWoken = true;
    return this.run();
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRetry?.();
    this.cancelCheck?.();
    for (const cancel of this.awaitedNudges.values()) cancel();
  }

  markStale(leagueId: string): void {
    this.stale.add(leagueId);
    this.awaitedNudges.get(leagueId)?.();
    this.awaitedNudges.delete(leagueId);
  }

  /** A pull after every tap would hold up the next, so this one is left to the server's nudge. */
  markStaleSoon(leagueId: string): void {
    if (this.isCatchingUp) return this.markStale(leagueId);
    if (this.stale.has(leagueId) || this.awaitedNudges.has(leagueId)) return;
    const pullAnyway = (): void => {
      this.markStale(leagueId);
      this.nudge();
    };
    this.awaitedNudges.set(leagueId, this.store.env.setTimer(pullAnyway, AWAIT_NUDGE_MS));
  }

  notify(notice: Notice): void {
    this.notices.emit(notice);
  }

  async call<Answer extends { serverTime: string }>(
    action: (api: SignedInApi) => Promise<Answer>,
  ): Promise<Answer> {
    if (this.isStopped) throw new Stopped();
    return this.store.clock
      .learnFrom(() => action(this.api))
      .finally(() => {
        if (this.isStopped) throw new Stopped();
      });
  }

  /** Ends the session if this error is our own 401. */
  endIfUnauthorized(error: unknown): void {
    if (this.isStopped || !(error instanceof Refusal)) return;
    if (error.problem.code !== 'unauthorized') return;
    this.stop();
    this.notify({ type: 'sessionEnded' });
  }

  private run(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    this.cancelRetry?.();
    // The rounds begin on a later tick, so that `running` is set before they can clear it.
    this.running ??= Promise.resolve().then(() => this.rounds());
    return this.running;
  }

  private async rounds(): Promise<void> {
    try {
      while (this.needsCheck || this.stale.size > 0 || this.store.queue.waitingCount > 0) {
        await this.round();
        this.failures = 0;
        this.show('online');
      }
      this.hasCaughtUp = true;
      this.changed.emit();
    } catch (error) {
      this.retryLater(error);
    } finally {
      this.running = undefined;
      this.isCatchingUp = false;
    }
  }

  private async round(): Promise<void> {
    const { isWoken } = this;
    this.isWoken = false;
    const checked = this.needsCheck ? this.check() : undefined;
    checked?.catch(() => {});
    // A wake usually means that the signal is back. A retry finds out before it packs the queue.
    if (!isWoken) await checked;

    // One league's trouble must not hold back another's, so the first error waits until the end.
    const errors: unknown[] = [];
    for (const leagueId of this.store.queue.leaguesIn('waiting')) {
      try {
        await push(this, this.store.replica(leagueId), this.batchSize);
        this.batchSize = Math.min(LARGEST_BATCH, this.batchSize * 2);
      } catch (error) {
        await checked;
        this.halveBatch();
        errors.push(error);
      }
    }
    await checked;
    for (const leagueId of [...this.stale]) {
      this.stale.delete(leagueId);
      await pull(this, this.store.replica(leagueId)).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  }

  /** Finds leagues that are new to this device, and whether the server can be reached at all. */
  private async check(): Promise<void> {
    const { store } = this;
    this.needsCheck = false;
    this.isCatchingUp = true;
    this.cancelCheck?.();
    this.cancelCheck = store.env.setTimer(() => void this.wake(), CHECK_EVERY_MS);
    void store.queue.flush();

    const { leagues } = await this.call((api) => api.listLeagues());
    for (const { id } of leagues) this.markStale(id);
    // Only a pull tells why a league is no longer listed: a removal, a deletion or a restore.
    for (const { id, isForgotten } of store.replicas.values()) if (!isForgotten) this.markStale(id);
    tidy(store);
  }

  /** A push that fails just after a call that worked may be too big for the signal or a proxy. */
  private halveBatch(): void {
    const waiting = this.store.queue.count('waiting');
    if (waiting <= SMALLEST_BATCH) return;
    this.batchSize = Math.max(SMALLEST_BATCH, Math.min(this.batchSize, waiting) >> 1);
  }

  private retryLater(error: unknown): void {
    this.endIfUnauthorized(error);
    if (this.isStopped) return;
    const isNoSignal = error instanceof NoConnection && error.reason !== 'server';
    if (!isNoSignal && this.failures === 0) this.store.env.reportFault(error);

    // Half of the wait is random, so that a field of phones does not retry in step.
    const longest = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** this.failures);
    const wait = longest * (0.5 + this.store.env.randomBytes(1)[0]! / 512);
    this.failures += 1;
    this.needsCheck = true;
    this.cancelRetry = this.store.env.setTimer(() => void this.run(), wait);
    this.show('offline');
  }

  private show(connection: Connection): void {
    if (connection === this.connection) return;
    this.connection = connection;
    this.changed.emit();
  }
}
