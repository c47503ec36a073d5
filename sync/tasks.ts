import type { Environment } from './environment';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 10_000;

/** The task that finds out whether the server can be reached at all. */
export const CHECK = 'check';

interface Listener {
  onEnd(): void;
  /** `isFirst` since all was well. */
  onFailure(error: unknown, isFirst: boolean): void;
  /** It is time to check again. */
  onRetry(): void;
}

/**
 * Runs named tasks side by side, one of each name at a time. One that fails holds back no other: it
 * rests until a later check has got through. Only a failed check rests them all.
 */
export class Tasks {
  readonly running = new Set<string>();
  /** Those whose last run failed. */
  readonly failing = new Set<string>();
  /** Whether the last check failed, so that nothing else is tried. */
  isCutOff = false;
  private readonly resting = new Set<string>();
  private retries = 0;
  private wakes = 0;
  private cancelRetry: (() => void) | undefined;

  constructor(
    private readonly env: Pick<Environment, 'setTimer' | 'randomBytes'>,
    private readonly listener: Listener,
  ) {}

  /** Does nothing if the task is running or resting. */
  start(name: string, work: () => Promise<unknown>): void {
    const isResting = this.resting.has(name) || (this.isCutOff && name !== CHECK);
    if (isResting || this.running.has(name)) return;
    this.running.add(name);
    void this.run(name, work);
  }

  /** Ends every rest. A task that is under way and then fails is tried again at once. */
  wake(): void {
    this.wakes += 1;
    this.isCutOff = false;
    this.resting.clear();
    this.stopRetrying();
  }

  /** Call when nothing is running: a failed task that could run and does not is no longer needed. */
  forgetNeedless(): void {
    if (this.isCutOff) return;
    for (const name of this.failing) if (!this.resting.has(name)) this.failing.delete(name);
  }

  stopRetrying(): void {
    this.cancelRetry?.();
    this.cancelRetry = undefined;
  }

  private async run(name: string, work: () => Promise<unknown>): Promise<void> {
    const { wakes } = this;
    const rested = name === CHECK ? [...this.resting] : [];
    try {
      // On a later tick, so that whoever started it has finished first.
      await Promise.resolve().then(work);
      this.failing.delete(name);
      if (name === CHECK) this.isCutOff = false;
      for (const other of rested) this.resting.delete(other);
    } catch (error) {
      const isFirst = this.failing.size === 0;
      if (isFirst) this.retries = 0;
      this.failing.add(name);
      if (wakes === this.wakes) this.rest(name);
      this.listener.onFailure(error, isFirst);
    }
    this.running.delete(name);
    this.listener.onEnd();
  }

  private rest(name: string): void {
    this.resting.add(name);
    if (name === CHECK) this.isCutOff = true;
    if (this.cancelRetry) return;
    // Half of the wait is random, so that a field of phones does not retry in step.
    const longest = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** this.retries++);
    const wait = longest * (0.5 + this.env.randomBytes(1)[0]! / 512);
    this.cancelRetry = this.env.setTimer(() => {
      this.cancelRetry = undefined;
      this.resting.delete(CHECK);
      this.listener.onRetry();
    }, wait);
  }
}
