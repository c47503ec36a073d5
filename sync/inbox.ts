import type { Page } from '@/core/protocol/wire';
import type { Environment } from './environment';

/** Past this many, one pull is cheaper than taking each. */
const MOST_PAGES = 20;
const REST_MS = 500;
const BURST = 10;

/**
 * One league's pages from the socket, which wait while a pull is under way. In a very busy league they
 * are taken only twice a second, so that a phone is not for ever redrawing and writing.
 */
export class Inbox {
  private readonly pages: Page[] = [];
  /** Each take moves this on by `REST_MS`. Up to `BURST` are free, and once it is in the future they must wait. */
  private busyUntil = 0;
  private cancelRest: (() => void) | undefined;

  constructor(
    private readonly env: Pick<Environment, 'now' | 'setTimer'>,
    private readonly onDue: () => void,
  ) {}

  get isEmpty(): boolean {
    return this.pages.length === 0;
  }

  get isDue(): boolean {
    return !this.isEmpty && !this.cancelRest;
  }

  add(page: Page): void {
    // Dropping them leaves a gap after the cursor, which makes the loop pull.
    if (this.pages.length === MOST_PAGES) this.pages.length = 0;
    this.pages.push(page);
  }

  take(): Page[] {
    if (this.isDue) {
      const now = this.env.now();
      this.busyUntil = Math.min(now, Math.max(this.busyUntil, now - BURST * REST_MS)) + REST_MS;
      if (this.busyUntil > now) this.cancelRest = this.env.setTimer(() => this.endRest(), REST_MS);
    }
    return this.pages.splice(0);
  }

  stop(): void {
    this.cancelRest?.();
  }

  private endRest(): void {
    this.cancelRest = undefined;
    this.onDue();
  }
}
