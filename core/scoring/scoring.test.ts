import type { AthleteRow } from '../league/rows';
import { ageGroupsOf } from './ageGroups';
import { byBib, byName, matchesSearch } from './athleteOrder';
import { lookUp, missingBibs } from './bibs';
import { gridRows, labelledSteps } from './chips';
import { findAfter, freezeOrder, lineupOf } from './lineup';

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

test('a bib opens by itself only when it is whole, alone and starts no other', () => {
  const roster = withBibs('1', '12', '10', '10B', '33', '33', '212', '007', 'P');
  const certain = (query: string) => lookUp(roster, query).isCertain;
  expect(['12', '10b', '212', '007', '7'].filter(certain)).toHaveLength(5);
  expect(['', '1', '10', '33', '21', '9', 'P'].filter(certain)).toEqual([]);
  expect(lookUp(roster, '10').best?.bib).toBe('10');
  expect(lookUp(roster, '7').best?.bib).toBe('007');
  expect(lookUp(roster, '33').best).toBeUndefined();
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
