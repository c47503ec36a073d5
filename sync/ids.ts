import type { Environment } from './environment';

const HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

const RANDOM_BYTES = 9;

export function randomHex(
  { randomBytes }: Pick<Environment, 'randomBytes'>,
  bytes: number,
): string {
  let hex = '';
  for (const byte of randomBytes(bytes)) hex += HEX[byte];
  return hex;
}

/**
 * Makes version 7 UUIDs that only ever grow, so that sorting by id gives the order of the changes.
 * One maker's ids share their random part and differ in their time, so each packs into a few bytes.
 */
export class IdMaker {
  private last = 0;
  private readonly ending: string;

  constructor(private readonly env: Pick<Environment, 'now' | 'randomBytes'>) {
    const random = randomHex(env, RANDOM_BYTES);
    this.ending = `-7${random.slice(0, 3)}-8${random.slice(3, 6)}-${random.slice(6)}`;
  }

  /** Keeps later ids above one made earlier, perhaps under another clock. */
  stayAbove(id: string): void {
    this.last = Math.max(this.last, Number.parseInt(id.slice(0, 8) + id.slice(9, 13), 16) || 0);
  }

  next(): string {
    this.last = Math.max(this.last + 1, Math.floor(this.env.now()));
    const time = this.last.toString(16).padStart(12, '0');
    return `${time.slice(0, 8)}-${time.slice(8)}${this.ending}`;
  }
}
