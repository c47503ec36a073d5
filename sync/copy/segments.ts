import { commitOf } from '@/core/league/cursor';

/**
 * A stored run of rows that takes a copy from any commit in [from, to) up to `to`. Its parts are
 * written in order, and the last one's key carries the cursor, so an unfinished segment has none.
 */
export interface Segment {
  from: number;
  cursor: string;
  keys: string[];
}

export function partKey(
  prefix: string,
  segment: { id: string; from: number; cursor: string; parts: number },
  part: number,
): string {
  const { id, from, cursor, parts } = segment;
  const key = `${prefix}${id}/${part}`;
  return part === parts - 1 ? `${key}/${from}/${cursor}` : key;
}

function finishedSegments(prefix: string, keys: readonly string[]): Segment[] {
  const listed = new Set(keys);
  return keys.flatMap((key) => {
    const [id, last, from, cursor] = key.slice(prefix.length).split('/');
    if (cursor === undefined) return [];
    const earlier = Array.from({ length: Number(last) }, (_, part) => `${prefix}${id}/${part}`);
    if (!earlier.every((part) => listed.has(part))) return [];
    return { from: Number(from), cursor, keys: [...earlier, key] };
  });
}

/** The segments that lead furthest from an empty copy, in order. Two tabs' segments may mix. */
export function longestChain(prefix: string, keys: readonly string[]): Segment[] {
  const furthestFirst = finishedSegments(prefix, keys).sort(
    (a, b) => commitOf(b.cursor) - commitOf(a.cursor),
  );
  const chain: Segment[] = [];
  let reached = 0;
  for (;;) {
    const next = furthestFirst.find(({ from }) => from <= reached);
    if (!next || commitOf(next.cursor) <= reached) return chain;
    chain.push(next);
    reached = commitOf(next.cursor);
  }
}

/** The keys that a newly written whole copy makes needless. */
export function supersededKeys(prefix: string, keys: readonly string[], whole: Segment): string[] {
  const later = finishedSegments(prefix, keys).filter(
    ({ cursor }) => commitOf(cursor) > commitOf(whole.cursor),
  );
  const needed = new Set([whole, ...later].flatMap((segment) => segment.keys));
  // Of two tabs that write a whole copy at once, only the one with the later key removes the other's.
  return keys.filter((key) => !needed.has(key) && key < whole.keys[0]!);
}
