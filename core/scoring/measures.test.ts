import fc from 'fast-check';
import { editedTryout } from '@/tests/support/editedTryout';
import { afterPress } from './edits';
import { doubtAboutPoint, measureText, measureWords, parseMeasure } from './measures';
import { outOfWords, readAttempt, worthWords } from './worth';

const UNCOUNTED = { range: undefined, isPoints: false };

test.each([
  ['ft', `7'4"`, `7' 4"`],
  ['ft', '7′ 11″', `7' 11"`],
  ['feet', `7’`, `7' 0"`],
  ['ft', `7'4.5`, `7' 4.5"`],
  ['ft', `88"`, `7' 4"`],
  ['in', `7'4"`, '88 in'],
  ['min', '7:45', '7:45'],
  ['minutes', '0:59.9', '0:59.9'],
  ['s', '7:45', '7:45'],
  ['s', '4,5', '4.50 s'],
  ['m', '0,125', '0.13 m'],
  ['m', '1250', '1250 m'],
])('in %s, %s reads %s', (unit, typed, shown) => {
  expect(measureWords({ unit }, parseMeasure({ unit }, typed)!)).toBe(shown);
});

test(`7' 11" is longer than 7' 4", and any length or time reads back as it was typed`, () => {
  const feet = (typed) => parseMeasure({ unit: 'ft' }, typed)!;
  expect(feet(`7'11"`)).toBeGreaterThan(feet(`7'4"`));
  fc.assert(
    fc.property(
      fc.nat(99),
      fc.nat(11),
      fc.integer({ min: 10, max: 59 }),
      (whole, inches, seconds) => {
        for (const [unit, typed] of [
          ['ft', `${whole}' ${inches}"`],
          ['min', `${whole}:${seconds}`],
        ])
          expect(measureText({ unit }, parseMeasure({ unit }, typed!)!)).toBe(typed);
      },
    ),
    { seed: 1 },
  );
});

test('what could mean two things is queried', () => {
  expect(readAttempt({ unit: 'm' }, UNCOUNTED, '1,250')).toEqual({
    error: 'Is that 1250 or 1.25? Type it without a comma.',
  });
  expect(readAttempt({ unit: 'ft' }, UNCOUNTED, `7'14"`).value).toBeUndefined();
  expect(doubtAboutPoint({ unit: 'ft' }, '7.11')).toContain(`7.11 ft is 7' 1.32"`);
  expect(doubtAboutPoint({ unit: 'min' }, '7.45')).toContain('7.45 min is 7:27');
  expect(doubtAboutPoint({ unit: 's' }, '7.45')).toBeUndefined();
});

function placed(measure, total?) {
  const skills = [{ name: 'Dance', kind: 'measure', measure }];
  return editedTryout({ total, events: [{ name: 'Routine', skills }] }).stored().skills[0]!;
}

test('on a points sheet, a line worth 25 says so and refuses 220, but a speed can pass its best', () => {
  const line = placed({ worst: 0, best: 25 }, true);
  expect(outOfWords(line)).toBe('out of 25');
  expect(readAttempt(line.measure, line, '220')).toEqual({ error: 'This is out of 25.' });
  expect(readAttempt(line.measure, line, '25')).toEqual({ value: 25 });
  const speed = placed({ unit: 'mph', worst: 0, best: 60 }, true);
  expect(readAttempt(speed.measure, speed, '65')).toEqual({ value: 65 });
});

test('the coach sees what a time is worth in bands', () => {
  const mile = placed({ unit: 'min', lowIsBest: true, bands: [{ limit: 10.5, value: 4 }] });
  const worth = (typed) =>
    worthWords(mile.measure, mile, [readAttempt(mile.measure, mile, typed).value]);
  expect(['10:30', '10:31', 'DNF', ''].map(worth)).toEqual([
    'Worth 4',
    'Worth 1',
    'Worth 1',
    undefined,
  ]);
});

test('a press adds or removes one of several choices, and otherwise replaces or clears', () => {
  expect([afterPress(1, 2, true), afterPress([1, 2], 1, true), afterPress([2], 2, true)]).toEqual([
    [1, 2],
    [2],
    undefined,
  ]);
  expect([afterPress(1, 2), afterPress(0, 0)]).toEqual([2, undefined]);
});
