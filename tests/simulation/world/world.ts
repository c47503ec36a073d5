import { setImmediate as promisesSettled } from 'node:timers/promises';
import { Random } from '@/scripts/lib/random';

/** Far more than any day needs: past it, something is retrying without a pause. */
const MOST_STEPS = 300_000;

interface Step {
  at: number;
  action: () => unknown;
}

/** Virtual time. One step runs at a time, until every promise that it set off has come to rest. */
export class World {
  readonly random: Random;
  /** How often each thing happened, by name. */
  readonly counts: Record<string, number> = {};
  /** What went wrong. The first entry ends the day. */
  readonly failures: string[] = [];
  /** Run once, after the current step. */
  readonly afterStep = new Set<() => void>();
  now: number;
  serverClock = { error: 0, setAt: -Infinity };
  /** The soonest last. */
  private readonly steps: Step[] = [];
  private stepsRun = 0;
  private end = { at: 0 };

  constructor(
    seed: number,
    private readonly dawn: number,
    private readonly print?: (line: string) => void,
  ) {
    this.random = new Random(Math.imul(seed, 0x9e3779b1));
    this.now = dawn;
  }

  get serverNow() {
    return this.now + this.serverClock.error;
  }

  /** Lets time pass in which nothing runs, as if every device slept and the server were off. */
  sleep(ms: number) {
    this.now += ms;
    // An answer that is on its way tells a device nothing of the time.
    this.serverClock.setAt = this.now;
    for (const step of [...this.steps, this.end]) step.at += ms;
  }

  /** Time stands still until a promise that `action` returns has settled. Returns how to cancel. */
  after(ms: number, action: () => unknown) {
    const step = { at: this.now + Math.ceil(ms), action };
    this.steps.splice(this.steps.findLastIndex(({ at }) => at > step.at) + 1, 0, step);
    return () => {
      const place = this.steps.indexOf(step);
      if (place >= 0) this.steps.splice(place, 1);
    };
  }

  async runFor(ms: number) {
    const end = { at: this.now + ms };
    this.end = end;
    this.after(0, () => {});
    while (this.failures.length === 0 && (this.steps.at(-1)?.at ?? Infinity) <= end.at) {
      const { at, action } = this.steps.pop()!;
      this.now = at;
      await action();
      await promisesSettled();
      for (const check of this.afterStep) check();
      this.afterStep.clear();
      if (++this.stepsRun > MOST_STEPS) this.fail('The devices never come to rest.');
    }
    if (this.failures.length > 0) throw new Error(this.failures[0]);
    this.now = end.at;
  }

  count(name: string, times = 1) {
    this.counts[name] = (this.counts[name] ?? 0) + times;
  }

  fault(kind: string, where: string) {
    this.count(`fault: ${kind}`);
    this.trace(() => `${where}: ${kind}`);
  }

  fail(what: string) {
    this.failures.push(what);
    this.trace(() => `FAILED: ${what}`);
  }

  trace(line: () => string) {
    this.print?.(`${((this.now - this.dawn) / 1000).toFixed(3)} ${line()}`);
  }
}
