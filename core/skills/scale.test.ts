import fc from 'fast-check';
import { convertValue, isOnScale, scaleErrors, scaleValues } from './scale';
import { followScale } from './scaleHistory';

// The arithmetic here counts in halves, as whole numbers, and shares nothing with scale.ts.

const range = (from, to) => Array.from({ length: to - from + 1 }, (_, at) => from + at);

const CANDIDATES = range(-1, 101).flatMap((min) =>
  range(-1, 101).flatMap((max) => [1, 0.5].map((step) => ({ min, max, step }))),
);
const isValid = ({ min, max, step }) =>
  min >= 0 && max > min && max <= 100 && max - min <= (step === 1 ? 20 : 10);
const VALID = CANDIDATES.filter(isValid);

function chipsOf({ min, max, step }) {
  const halves = range(2 * min, 2 * max).filter((half) => step === 0.5 || half % 2 === 0);
  return halves.map((half) => half / 2);
}

/** The chip whose place is nearest to the value's, found by trying each. The higher wins a tie. */
function nearestChip(value, from, to) {
  const distance = (chip) =>
    Math.abs(
      2 * (chip - to.min) * (from.max - from.min) - 2 * (value - from.min) * (to.max - to.min),
    );
  return chipsOf(to).reduce((best, chip) => (distance(chip) <= distance(best) ? chip : best));
}

const anyScale = fc.constantFrom(...VALID);

test('exactly the scales that the rules allow are valid', () => {
  expect(VALID).toHaveLength(2765);
  expect(CANDIDATES.filter((scale) => Object.keys(scaleErrors(scale)).length === 0)).toEqual(VALID);
});

test('every valid scale has a chip for each step, and takes no other value', () => {
  const quarters = range(-4, 404).map((quarter) => quarter / 4);
  const tried = [...quarters, 1.1, 2.0000001, NaN, Infinity];
  for (const scale of VALID) {
    expect(scaleValues(scale)).toEqual(chipsOf(scale));
    expect(tried.filter((value) => isOnScale(scale, value))).toEqual(chipsOf(scale));
  }
});

test.each([
  [
    { min: 0, max: 100, step: 1 },
    { max: '0–100 is 100 steps; the most is 20. Try 0–10 in halves.' },
  ],
  [{ min: 5, max: 1, step: 1 }, { max: expect.stringMatching(/^Max must be greater than min/) }],
  [{ min: 1.5, max: 5, step: 1 }, { min: expect.stringMatching(/^Min must be a whole number/) }],
  [{ min: 1, max: NaN, step: 1 }, { max: expect.stringMatching(/^Max must be a whole number/) }],
  [{ min: 1, max: 5, step: 2 }, { step: 'Step must be 1 or 0.5.' }],
])('the error for %j names its field', (scale, errors) => {
  expect(scaleErrors(scale)).toEqual(errors);
});

test('the way out of too many steps is itself a valid scale', () => {
  const tooLong = CANDIDATES.filter(
    (scale) => scale.min >= 0 && scale.max > scale.min && scale.max <= 100 && !isValid(scale),
  );
  const suggested = tooLong.map((scale) => {
    const [, min, max, steps] = /Try (\d+)–(\d+) in (\w+)/.exec(scaleErrors(scale).max!)!;
    return { min: Number(min), max: Number(max), step: steps === 'halves' ? 0.5 : 1 };
  });
  expect(suggested.length).toBeGreaterThan(0);
  expect(suggested.filter((scale) => !isValid(scale))).toEqual([]);
});

test('conversion gives the nearest step, halves up, with the ends on the ends', () => {
  expect(convertValue(3, { min: 1, max: 5, step: 1 }, { min: 1, max: 10, step: 1 })).toBe(6);
  fc.assert(
    fc.property(anyScale, anyScale, (from, to) => {
      const converted = chipsOf(from).map((value) => convertValue(value, from, to));
      expect(converted).toEqual(chipsOf(from).map((value) => nearestChip(value, from, to)));
      expect([converted[0], converted.at(-1)]).toEqual([to.min, to.max]);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a value goes through each later change of scale in turn, and stays cleared', () => {
  const overlapping = fc.constantFrom(...VALID.filter(({ max }) => max <= 10));
  const change = fc.tuple(overlapping, fc.constantFrom('clear', 'convert'));
  fc.assert(
    fc.property(fc.array(change, { minLength: 1, maxLength: 5 }), fc.nat(), (changes, pick) => {
      const history = changes.map(([scale, earlierRatings]) => ({
        ...scale,
        earlierRatings,
        id: '',
      }));
      const madeOn = pick % history.length;
      for (const value of chipsOf(history[madeOn])) {
        let expected = value;
        history.slice(madeOn + 1).forEach((next, at) => {
          if (expected === null) return;
          if (next.earlierRatings === 'convert')
            expected = nearestChip(expected, history[madeOn + at], next);
          else if (!chipsOf(next).includes(expected)) expected = null;
        });
        expect(followScale(history, madeOn, value)).toBe(expected);
      }
    }),
    { seed: 2, numRuns: 500 },
  );
});
