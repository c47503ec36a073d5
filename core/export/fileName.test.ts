import fc from 'fast-check';
import { exportFileName } from './fileName';

const nameOf = (league, name = 'Day one') => exportFileName(league, { name, date: '2027-03-14' });

test.each([
  ['Spring U10', 'Spring U10'],
  ['少年野球 Футбол Peña', '少年野球 Футбол Peña'],
  ['../../U10/U12: "A" #1?', 'U10 U12 A 1'],
  ['con.txt', 'con txt'],
  ['-rf \u202eexe', 'rf exe'],
  ['***', 'League'],
])('%s is written %s', (league, part) => {
  expect(nameOf(league)).toBe(`${part}-Day one-2027-03-14.csv`);
});

test('any two names give one plain, whole, short file name', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 60, size: 'max' }),
    fc.string({ maxLength: 60 }),
    fc.constantFrom('野'.repeat(60), '😀'.repeat(30), 'a\ud83d'),
  );
  fc.assert(
    fc.property(text, text, (league, tryout) => {
      const name = nameOf(league, tryout);
      expect(name).toMatch(/^[^. -][^.]*-2027-03-14\.csv$/);
      expect(name).not.toMatch(/[\\/:*?"<>|#%\p{Cc}\p{Cs}]/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(230);
    }),
    { seed: 2027, numRuns: 300 },
  );
});
