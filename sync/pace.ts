/** Long enough that the round trips cost little, and short enough that a lost request does too. */
const AIM_MS = 8000;
const SMALLEST = 2000;
const AT_ONCE_MS = 1000;

/** How much one request should carry, in characters of plain JSON, going by how the last ones went. */
export class Pace {
  size: number;
  private ceiling: number;
  private hasFailed = false;

  constructor(
    private readonly first: number,
    private readonly largest: number,
  ) {
    this.size = first;
    this.ceiling = largest;
  }

  /** A full request took this long, and there is more to come. */
  took(ms: number): void {
    this.set(this.size * Math.min(8, AIM_MS / Math.max(1, ms)));
  }

  /** A request of this size failed. Until the transfer ends, none will be as large again. */
  failed(size: number, ms: number): void {
    // A first failure that comes at once points to a lost signal, not to a request that was too large.
    const isExcused = !this.hasFailed && ms < AT_ONCE_MS;
    this.hasFailed = true;
    if (isExcused) return;
    this.ceiling = size * 0.75;
    this.set(size / 2);
  }

  /** The next transfer may be over another link. */
  finished(): void {
    this.ceiling = this.largest;
    this.size = this.first;
    this.hasFailed = false;
  }

  private set(size: number): void {
    this.size = Math.round(Math.max(SMALLEST, Math.min(this.ceiling, size)));
  }
}
