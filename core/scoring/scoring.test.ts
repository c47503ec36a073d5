import fc from 'fast-check';
import type { AthleteRow } from '../league/rows';
import { ageGroupsOf } from './ageGroups';
import { byBib, byName, matchesSearch } from './athleteOrder';
import { missingBibs } from './bibs';
import { gridRows, labelledSteps } from './chips';
import { findAfter, freezeOrder, lineupOf } from './lineup';
import { lookUp } from './lookUp';
import { doubtAbout, measureText, parseMeasure } from './measures';

const athlete = (name: string, bib?: string, ageGroup?: string) => {
  const [firstName, lastName = 'Sample'] = name.split(' ');
  const stamps = { created: [0, ''] };
  return { id: firstName, firstName, lastName, bib, ageGroup, stamps } as unknown as AthleteRow;
};
const withBibs = (...bibs: (string | undefined)[]) => bibs.map((bib, at) => athlete(`P${at}`, bib));
const ids = (athletes: readonly AthleteRow[]) => athletes.map(({ id }) => id);

test('bibs sort as numbers, and a missing one comes last', () => {
  const sorted = withBibs('10B', undefined, 'A10', '10', '007', 'a9', '2').sort(byBib);
  expect(sorted.map(({ bib }) => bib)).toEqual(['2', '007', '10', '10B', 'a9', 'A10', undefined]);
});

test('names sort by last name, whatever their case and accents', () => {
  const roster = ['Bo Zed', 'Cy Ávila', 'Di avila', 'Al Avilas'].map((name) => athlete(name));
  expect(ids(roster.sort(byName))).toEqual(['Cy', 'Di', 'Al', 'Bo']);
});

test('a search needs every word, in any order', () => {
  const jose = athlete('José Peña', '12');
  expect(['', 'PENA jos', '12', 'jose x'].map((query) => matchesSearch(query)(jose))).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

test('a search ignores apostrophes, commas, hyphens, a # and leading zeros', () => {
  const sean = athlete('Mary-Kate O’Brien', '7');
  const queries = ['obrien', "o'brien", 'O’Brien, Mary', 'mary kate', 'mary-k', '#7', '07'];
  expect(queries.filter((query) => !matchesSearch(query)(sean))).toEqual([]);
});

function lookUpIn(roster: AthleteRow[], query: string, station?: string) {
  const ageGroups = ageGroupsOf(roster);
  return lookUp(
    { roster, ageGroups, ageGroup: ageGroups.find(({ name }) => name === station) },
    query,
  );
}

test('Go leads to a bib only when one athlete wears it, with or without a colour', () => {
  const roster = withBibs('1', '4', '45', '10', '10B', '33', '33', '212', '007', 'P');
  const coloured = withBibs('120', 'Red 12', 'Blue 12', 'Red 9');
  const bibsFor = (query: string) => lookUpIn(coloured, query).matches.map(({ bib }) => bib);
  expect(bibsFor('12')).toEqual(['Blue 12', 'Red 12', '120']);
  expect(['12', '9'].map((query) => lookUpIn(coloured, query).best?.bib)).toEqual([
    undefined,
    'Red 9',
  ]);
  const best = ['10', '7', '33', '21'].map((query) => lookUpIn(roster, query).best?.bib);
  expect(best).toEqual(['10', '007', undefined, undefined]);
});

test('a whole bib comes first, and my age group before others', () => {
  const roster = [
    athlete('A', '70', 'U8'),
    athlete('B', '7', 'U8'),
    athlete('C', '7', 'U10'),
    athlete('D', '71', 'U10'),
    athlete('E', '17', 'U10'),
  ];
  expect(ids(lookUpIn(roster, '7', 'U10').matches)).toEqual(['C', 'B', 'D', 'A', 'E']);
  expect(lookUpIn(roster, '7', 'U10').best?.id).toBe('C');
  expect(lookUpIn(roster, '7').best).toBeUndefined();

  const openTo = (query: string, station?: string, among = roster) =>
    lookUpIn(among, query, station).unknown?.ageGroups.map(({ name }) => name);
  expect([openTo('61'), openTo('61', 'U8'), openTo('70'), openTo('70', 'U10')]).toEqual([
    ['U8', 'U10'],
    ['U8'],
    ['U10'],
    ['U10'],
  ]);
  expect([
    openTo('7'),
    openTo('70', 'U8'),
    openTo('zed'),
    openTo(
      '70',
      undefined,
      roster.filter(({ id }) => id !== 'B'),
    ),
  ]).toEqual(Array(4).fill(undefined));
});

test('a measure takes a decimal comma, and a time takes minutes', () => {
  const time = (text: string) => parseMeasure({ unit: 's' }, text);
  expect(['4,52', '1:05.3', '1:05,3', '.5', '4.', '1:00:01'].map(time)).toEqual([
    4.52, 65.3, 65.3, 0.5, 4, 3601,
  ]);
  expect(
    ['', '.', '1:', '1:75', '4.5.2', '1e3', '1000001'].filter((text) => time(text) !== undefined),
  ).toEqual([]);
  expect(['-3', '1:05'].map((text) => parseMeasure({ unit: 'cm' }, text))).toEqual([-3, undefined]);
  fc.assert(
    fc.property(fc.nat(1_000_000), (hundredths) => {
      expect(time(measureText({ unit: 's' }, hundredths / 100))).toBe(hundredths / 100);
    }),
    { seed: 1 },
  );
  expect(measureText({ unit: 's' }, 119.97, 1)).toBe('2:00.0');
});

test('only a value far from all the others is queried', () => {
  const doubted = (value: number, others = [4.5, 4.8, 4.31]) =>
    doubtAbout({ unit: 's' }, value, others);
  expect(doubted(45.2)).toBe('Is 45.20 s right? The others are around 4.50 s.');
  expect([0.45, 3.6, 6.9].filter((value) => doubted(value))).toEqual([0.45]);
  expect(doubted(45.2, [4.5])).toBeUndefined();
  expect(doubted(3, [0, 0, 0])).toBeUndefined();
});

test('new bibs count on from the highest, by name, and never repeat one', () => {
  const unnumbered = [athlete('Bo Zed'), athlete('Al Abel')];
  expect(missingBibs(unnumbered)).toEqual([
    { id: 'Al', bib: '1' },
    { id: 'Bo', bib: '2' },
  ]);
  const taken = withBibs('9999', '10000', '999999999999', '4B');
  expect(missingBibs([...taken, ...unnumbered]).map(({ bib }) => bib)).toEqual(['10001', '10002']);
});

test('any number of chips splits into the fewest rows, all of one length', () => {
  for (let count = 2; count <= 21; count++) {
    for (let most = 1; most <= 12; most++) {
      const chips = Array.from({ length: count }, (_, index) => index);
      const rows = gridRows(chips, most);
      const lengths = rows.map((row) => row.length);
      expect(rows.flat().slice(0, count)).toEqual(chips);
      expect(rows).toHaveLength(Math.ceil(count / most));
      expect(Math.max(...lengths) - Math.min(...lengths)).toBe(0);
    }
  }
});

test('labels come in order, and one that is off the scale is left out', () => {
  const stepLabels = [
    { value: 9, label: 'Old' },
    { value: 3, label: 'Fair' },
  ];
  const steps = labelledSteps({ min: 1, max: 5, step: 1 }, { lowLabel: 'New', stepLabels });
  expect(steps.map(({ label }) => label)).toEqual(['New', 'Fair']);
});

test('age groups ignore case and run from the youngest', () => {
  const groups = ageGroupsOf(
    ['U10', 'u10', 'U8', undefined].map((group) => athlete('P', '1', group)),
  );
  expect(groups.map(({ name, athletes }) => [name, athletes.length])).toEqual([
    ['U8', 1],
    ['U10', 2],
  ]);
});

test('a lineup drops the deleted, adds newcomers at the end, and leaves out the filtered', () => {
  const [a, b, c, hidden, newcomer] = ['A', 'B', 'C', 'Hidden', 'New'].map((name) => athlete(name));
  const lineup = lineupOf(freezeOrder([c, b, a], [a, b, c, hidden]), [newcomer, a, c, hidden]);
  expect(ids(lineup.athletes)).toEqual(['C', 'A', 'New']);
  expect(findAfter(lineup, 1, ({ id }) => id !== 'New')).toBe(c);
});
