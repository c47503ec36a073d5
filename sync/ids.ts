import type { Environment } from './environment';

const HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

const RANDOM_BYTES = 9;
/** Asking the system for random bytes costs more than all the rest of an id. */
const IDS_PER_DRAW = 64;

export function randomHex(
  { randomBytes }: Pick<Environment, 'randomBytes'>,
  bytes: number,
): string {
  let hex = '';
  for (const byte of randomBytes(bytes)) hex += HEX[byte];
  return hex;
}

/** Makes version 7 UUIDs that only ever grow, so that sorting by id gives the order of the taps. */
export class IdMaker {
  private last = 0;
  private unusedHex = '';

  constructor(private readonly env: Pick<Environment, 'now' | 'randomBytes'>) {}

  /** Keeps later ids above one made earlier, perhaps under another clock. */
  stayAbove(id: string): void {
    this.last = Math.max(this.last, Number.parseInt(id.slice(0, 8) + id.slice(9, 13), 16) || 0);
  }

  next(): string {
    this.last = Math.max(this.last + 1, Math.floor(this.env.now()));
    const time = this.last.toString(16).padStart(12, '0');
    this.unusedHex ||= randomHex(this.env, RANDOM_BYTES * IDS_PER_DRAW);
    const random = this.unusedHex.slice(0, 2 * RANDOM_BYTES);
    this.unusedHex = this.unusedHex.slice(2 * RANDOM_BYTES);
    return `${time.slice(0, 8)}-${time.slice(8)}-7${random.slice(0, 3)}-8${random.slice(3, 6)}-${random.slice(6)}`;
  }
}
