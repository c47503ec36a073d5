import { Refusal } from '../protocol/errors';

const DEEPEST = 16;
/** What a value takes of the room, besides the characters of its text. */
const VALUE_COST = 16;

function ensure(isWellFormed: boolean): asserts isWellFormed {
  if (!isWellFormed) throw new Refusal('invalid', 'The packed data is damaged.');
}

function counted(value: unknown, most: number = Infinity): number {
  ensure(Number.isInteger(value) && (value as number) >= 0 && (value as number) <= most);
  return value as number;
}

class Reader {
  private next = 1;

  constructor(
    private readonly packed: readonly unknown[],
    private room: number,
  ) {}

  all(): unknown[] {
    const values = this.column(counted(this.packed[0]), 0);
    ensure(this.next === this.packed.length);
    return values;
  }

  private column(count: number, depth: number): unknown[] {
    if (count === 0) return [];
    ensure(depth < DEEPEST && this.next < this.packed.length);
    this.spend(count * VALUE_COST);
    const head = this.packed[this.next++];
    if (typeof head !== 'object' || head === null) {
      if (typeof head === 'string') this.spend(count * head.length);
      return new Array(count).fill(head);
    }
    ensure(Array.isArray(head));
    const values = this.values(head[0], head.slice(1), count, depth + 1);
    ensure(values?.length === count);
    return values;
  }

  private values(
    kind: unknown,
    parts: unknown[],
    count: number,
    depth: number,
  ): unknown[] | undefined {
    if (kind === 'objects') return this.objects(parts, count, depth);
    if (kind === 'lists') return this.lists(count, depth);
    if (kind === 'texts') return this.texts(parts, count, depth);
    if (kind === 'steps') return this.wholes(parts, count);
    return kind === 'plain' ? parts : undefined;
  }

  private objects(fields: unknown[], count: number, depth: number): object[] {
    const objects: Record<string, unknown>[] = [];
    while (objects.length < count) objects.push({});
    for (let at = 0; at < fields.length; at += 2) {
      const [field, having] = [fields[at], counted(fields[at + 1], count)];
      ensure(typeof field === 'string' && field !== '__proto__');
      const places = having < count ? this.column(having, depth) : undefined;
      this.column(having, depth).forEach((value, index) => {
        objects[places ? counted(places[index], count - 1) : index]![field] = value;
      });
    }
    return objects;
  }

  private lists(count: number, depth: number): unknown[][] {
    const lengths = this.column(count, depth).map((length) => counted(length));
    const total = lengths.reduce((sum, length) => sum + length);
    const items = this.column(total, depth);
    let end = 0;
    return lengths.map((length) => items.slice(end, (end += length)));
  }

  private texts(middles: unknown[], count: number, depth: number): string[] {
    const starts = this.column(middles.length, depth);
    const ends = this.column(middles.length, depth);
    let text = '';
    const texts = middles.map((middle, index) => {
      ensure(typeof middle === 'string');
      const start = text.slice(0, counted(starts[index], text.length));
      text = start + middle + text.slice(text.length - counted(ends[index], text.length));
      this.spend(text.length);
      return text;
    });
    return this.column(count, depth).map((number) => {
      const found = texts[counted(number, texts.length - 1)]!;
      this.spend(found.length);
      return found;
    });
  }

  private wholes(steps: unknown[], count: number): number[] {
    const numbers: number[] = [];
    let number = 0;
    for (const run of steps) {
      const isRun = Array.isArray(run);
      const step = isRun ? run[0] : run;
      ensure(Number.isInteger(step));
      let times = isRun ? counted(run[1], count - numbers.length) : 1;
      while (times-- > 0) numbers.push((number += step));
    }
    return numbers;
  }

  private spend(cost: number): void {
    this.room -= cost;
    if (this.room < 0) throw new Refusal('too_large');
  }
}

/**
 * The values that `pack` was given. Throws a `Refusal` for anything that is not a packing. A few
 * bytes can stand for millions of values, so `room` limits what comes out, in characters.
 */
export function unpack<Value = unknown>(packed: unknown, room: number = Infinity): Value[] {
  ensure(Array.isArray(packed));
  return new Reader(packed, room).all() as Value[];
}
