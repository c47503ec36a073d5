import fc from 'fast-check';
import { pack } from './pack';
import { unpack } from './unpack';

const viaJson = (value) => JSON.parse(JSON.stringify(value));
const viaUtf8 = (value) => JSON.parse(Buffer.from(JSON.stringify(value)).toString());
const SEEDED = { seed: 1, numRuns: 400 };

const nearlySame = fc
  .tuple(fc.string({ unit: 'grapheme', maxLength: 3 }), fc.constantFrom('😀', '😁', ''))
  .map(([middle, emoji]) => `2027-03-14T09:${emoji}${middle}${emoji}-7600-86d0`);
const { row } = fc.letrec((tie) => ({
  row: fc.record(
    {
      id: nearlySame,
      slot: fc.integer({ min: -1, max: 3 }),
      at: fc.integer({ min: 0, max: 3 }).map((step) => 1_800_000_000_000 + step),
      huge: fc.maxSafeInteger(),
      value: fc.option(fc.double({ noNaN: true, noDefaultInfinity: true })),
      unset: fc.constantFrom(undefined, '', false, 0),
      constructor: fc.string(),
      fromTheFuture: fc.jsonValue({ maxDepth: 2 }),
      rows: fc.oneof({ maxDepth: 2 }, fc.constant([]), fc.array(tie('row'), { maxLength: 3 })),
    },
    { requiredKeys: [] },
  ),
}));

test.each([
  ['rows with fields of every kind, some of them missing', row],
  ['any JSON', fc.jsonValue({ maxDepth: 4 })],
])('unpacking gives back whatever was packed: %s', (_name, value) => {
  fc.assert(
    fc.property(fc.array(value), (values) => {
      fc.pre(!JSON.stringify(values).includes('"__proto__":'));
      expect(unpack(viaUtf8(pack(values)))).toEqual(viaJson(values));
    }),
    SEEDED,
  );
});

test('a packing that has lost or gained a column is refused', () => {
  const packed = pack([1, 2, 3].map((slot) => ({ id: `row ${slot}`, ratings: [{ slot }] })));
  for (let length = 0; length < packed.length; length++) {
    expect(() => unpack(packed.slice(0, length))).toThrow('damaged');
  }
  expect(() => unpack([...packed, 0])).toThrow('damaged');
});

test.each([
  ['no list', { length: 1 }],
  ['a negative count', [-1]],
  ['an unknown column', [1, ['other', 1]]],
  ['too few values', [2, ['plain', 1]]],
  ['a run past the count', [2, ['steps', [1, 1e9]]]],
  ['a text that is not there', [1, ['texts', 'a'], 0, 0, 5]],
  ['a place that is not there', [2, ['objects', 'a', 1], 7, 'x']],
  ['a field named __proto__', [1, ['objects', '__proto__', 1], ['objects']]],
  ['endless nesting', [1, ...Array.from({ length: 50 }, () => ['objects', 'a', 1]), 0]],
])('%s is refused', (_name, packed) => {
  expect(() => unpack(packed)).toThrow('damaged');
});

test.each([
  ['values', [1e9, 0]],
  ['items of a list', [1, ['lists'], 1e9, 0]],
  ['characters', [1000, 'x'.repeat(10_000)]],
  ['characters of one text in a table', [1000, ['texts', 'x'.repeat(10_000)], 0, 0, 0]],
])('a few bytes that stand for too many %s are refused', (_name, packed) => {
  expect(() => unpack(packed, 1_000_000)).toThrow('too large');
});
