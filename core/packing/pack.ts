// The one packing, for the wire, the copy and the queue. It turns a list of JSON values into a column
// for each field, and knows no field by name, so it cannot drop one.

/**
 * A count, then columns in the order that they are read. A column is one of:
 * - a bare value, which all share;
 * - `['objects', field, how many have it, …]`, then each field's places (unless all) and values;
 * - `['lists']`, then their lengths and their items;
 * - `['texts', middle, …]`, each distinct text without the start and the end that it shares with the
 *   one before, then the lengths of those starts and ends, and which text each value is;
 * - `['steps', step or [step, times], …]`, for whole numbers that lie close together;
 * - `['plain', value, …]`.
 */
export type Packed = unknown[];

type Fields = Record<string, unknown>;

const FIRST_SURROGATE = 0xd800;
/** Ids and times share more. Names share less, and compress better whole. */
const LEAST_SHARED = 12;

const isObject = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
const isText = (value: unknown): value is string => typeof value === 'string';
/** Small enough that the step between any two is exact. */
const isWhole = (value: unknown): value is number =>
  Number.isInteger(value) && Math.abs(value as number) < 2 ** 52;

function writeObjects(objects: readonly Fields[], out: Packed): void {
  const columns = new Map<string, { places: number[]; values: unknown[] }>();
  objects.forEach((object, place) => {
    for (const field in object) {
      const value = object[field];
      if (value === undefined) continue;
      let column = columns.get(field);
      if (!column) columns.set(field, (column = { places: [], values: [] }));
      column.places.push(place);
      column.values.push(value);
    }
  });
  const head: unknown[] = ['objects'];
  out.push(head);
  for (const [field, { places, values }] of columns) {
    head.push(field, places.length);
    if (places.length < objects.length) write(places, out);
    write(values, out);
  }
}

function writeLists(lists: readonly unknown[][], out: Packed): void {
  const items: unknown[] = [];
  for (const list of lists) for (const item of list) items.push(item ?? null);
  const lengths = lists.map(({ length }) => length);
  out.push(['lists']);
  write(lengths, out);
  write(items, out);
}

/** Half of an emoji is never shared, since the other half alone would not survive as UTF-8. */
function isShared(a: string, inA: number, b: string, inB: number): boolean {
  const code = a.charCodeAt(inA);
  return code === b.charCodeAt(inB) && code < FIRST_SURROGATE;
}

function writeTexts(texts: readonly string[], out: Packed): void {
  const numbers = new Map<string, number>();
  const [head, starts, ends]: [string[], number[], number[]] = [['texts'], [], []];
  let before = '';
  const numbered = texts.map((text) => {
    const known = numbers.get(text);
    if (known !== undefined) return known;
    const most = Math.min(text.length, before.length);
    let start = 0;
    let end = 0;
    while (start < most && isShared(text, start, before, start)) start++;
    const [last, lastBefore] = [text.length - 1, before.length - 1];
    while (start + end < most && isShared(text, last - end, before, lastBefore - end)) end++;
    if (start + end < LEAST_SHARED) start = end = 0;
    head.push(text.slice(start, text.length - end));
    starts.push(start);
    ends.push(end);
    before = text;
    return numbers.set(text, numbers.size).size - 1;
  });
  out.push(head);
  for (const column of [starts, ends, numbered]) write(column, out);
}

function writeWholes(numbers: readonly number[], out: Packed): void {
  const stepAt = (place: number): number => numbers[place]! - (place > 0 ? numbers[place - 1]! : 0);
  const steps: unknown[] = ['steps'];
  let travelled = 0;
  let total = 0;
  for (let place = 0; place < numbers.length;) {
    const [first, step] = [place, stepAt(place)];
    while (place < numbers.length && stepAt(place) === step) total += Math.abs(numbers[place++]!);
    steps.push(place - first > 1 ? [step, place - first] : step);
    travelled += Math.abs(step);
  }
  // The steps between unrelated numbers, such as ratings, vary more than the numbers do.
  out.push(travelled * 4 < total ? steps : ['plain', ...numbers]);
}

function write(values: readonly unknown[], out: Packed): void {
  if (values.length === 0) return;
  const [first] = values;
  const isBare = typeof first !== 'object' || first === null;
  if (isBare && values.every((value) => value === first)) out.push(first);
  else if (values.every(isText)) writeTexts(values, out);
  else if (values.every(isWhole)) writeWholes(values, out);
  else if (values.every(isObject)) writeObjects(values, out);
  else if (values.every(Array.isArray)) writeLists(values, out);
  else out.push(['plain', ...values]);
}

/** `unpack` gives back just what a trip through JSON would. */
export function pack(values: readonly unknown[]): Packed {
  const out: Packed = [values.length];
  write(values, out);
  return out;
}
