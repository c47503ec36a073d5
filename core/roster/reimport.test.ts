import fc from 'fast-check';
import { HEADINGS, leagueOf, planOf, tableOf } from '@/tests/rosterText';

function outcome(league, rows, decisions) {
  const plan = planOf(tableOf(HEADINGS, ...rows), leagueOf(...league), decisions);
  return [
    ...plan.added.map(({ row, athlete }) => `${row} new #${athlete.bib}`),
    ...plan.changed.map(({ row, child, edits }) => `${row} ${child.id} ${Object.entries(edits)}`),
    ...plan.leftOut.map(({ row, kind }) => `${row} ${kind}`),
  ].sort();
}

const MINA = 'Mina Okoro,2016,7,U10,Shy';

test.each([
  ['the same row', [MINA], ['mina OKORO,2016,7,u10,Shy'], []],
  ['empty cells', [MINA], ['Mina Okoro,,,,'], []],
  ['new details', [MINA], ['Mina Okoro,2016,8,U11,Shy'], ['2 a0 bib,8,ageGroup,U11']],
  ['a first note', ['Mina Okoro'], ['Mina Okoro,,,,Fast'], ['2 a0 notes,Fast']],
  ['a note that no file gave', [MINA], ['Mina Okoro,2016,7,U10,Fast'], []],
  ['no year, another bib and another division', [MINA], ['Mina Okoro,,41,U14,'], ['2 unsure']],
  ['no year in the file', [MINA], ['Mina Okoro,,8,,'], ['2 a0 bib,8']],
  ['no year in the league', ['Al O’Brien'], ['Al OBrien,2016,,,'], ['2 a0 birthYear,2016']],
  ['another year', [MINA], ['Mina Okoro,2014,8,,'], ['2 unsure']],
  [
    'swapped bibs',
    [MINA, 'Tess Lind,,8'],
    ['Tess Lind,,7,,', 'Mina Okoro,,8,,'],
    ['2 a1 bib,7', '3 a0 bib,8'],
  ],
  [
    'a bib that a later row gives up',
    [MINA],
    ['Tess Lind,,7,U10,', 'Mina Okoro,,8,,'],
    ['2 new #7', '3 a0 bib,8'],
  ],
  ['a bib in use', [MINA], ['Tess Lind,,7,U10,'], ['2 bib']],
  [
    'a bib of another age group',
    [MINA],
    ['Tess Lind,,7,U12,', 'Ivy Marsh,,7,U12,'],
    ['2 sharedBib', '3 bib'],
  ],
  ['one child in two age groups', [], [MINA, 'Mina Okoro,2016,7,U12,'], ['2 new #7', '3 namesake']],
  ['a repeated row', [MINA], [MINA, MINA], ['3 repeat']],
  ['a repeated row without years', [MINA], ['Mina Okoro,,,,', 'Mina Okoro,,,,'], ['3 namesake']],
  ['a namesake above the child’s own row', [MINA], ['Mina Okoro,2016,9,U10,', MINA], ['2 new #9']],
  [
    'namesakes told apart by age group',
    [MINA, 'Mina Okoro,2014,8,U12'],
    ['Mina Okoro,,9,U12,'],
    ['2 a1 bib,9'],
  ],
  [
    'namesakes that nothing tells apart',
    [MINA, 'Mina Okoro,2014,8'],
    ['Mina Okoro,,9,,'],
    ['2 unsure'],
  ],
])('%s', (_, league, rows, expected) => {
  expect(outcome(league, rows)).toEqual(expected);
});

test.each([
  ['differentChild', 'Mina Okoro,2016,8,,', '2 new #8'],
  ['differentChild', 'Mina Okoro,2016,,U12,', '2 new #null'],
  ['differentChild', 'Mina Okoro,2016,7,U10,Fast', '2 bib'],
  ['sameChild', 'Mina Okoro,,41,U14,', '2 a0 bib,41,ageGroup,U14'],
  ['noChange', 'Mina Okoro,2016,8,,', '2 declined'],
  ['withBib', 'Tess Lind,,7,U10,', '2 new #7'],
  ['withoutBib', 'Tess Lind,,7,U10,', '2 new #null'],
])('the user says %s of %s', (decision, row, expected) => {
  expect(outcome([MINA], [row], { 2: decision })).toEqual([expected]);
});

test.each([
  'Mi Na Okoro,2016',
  'Mina Jane Okoro,2016',
  'Mina Okoro Jr.,2016',
  'Wilhelmina (Mina) Okoro,2016',
  'Mina Okoro (Mimi),2016',
  'Mina Okoro-Hale,2016',
  'Mina Okoro Hale,',
  'Mena Okoro,2016',
  'Mina Okorro,2016',
  'Mina Okroo,2016',
  'Minna Okoro-Hale,2016',
  'Mina Okoro,2015',
])('%s is a question, unless she has a row of her own', (cells) => {
  expect(outcome([MINA], [`${cells},,,`])).toEqual(['2 unsure']);
  expect(outcome([MINA], [`${cells},,,`], { 2: 'differentChild' })).toEqual(['2 new #null']);
  expect(outcome([MINA], [`${cells},,,`, MINA])).toEqual(['2 new #null']);
});

test.each(['Mena Okoro,2014', 'Tom Okoro,2016', 'Mina Lind,2016', 'Mena Okora,2016'])(
  '%s is someone else',
  (cells) => {
    expect(outcome([MINA], [`${cells},,,`])).toEqual(['2 new #null']);
  },
);

test('two rows cannot both be said to be one child', () => {
  const rows = ['Mena Okoro,2016,,,', 'Mina Okorro,2016,,,'];
  expect(outcome([MINA], rows, { 2: 'same a0' })).toEqual(['2 a0 firstName,Mena', '3 new #null']);
});

test('a file that was imported, with every row added, is unchanged the next time', () => {
  const row = fc.tuple(
    fc.constantFrom('Mina Okoro', 'Tess Lind'),
    fc.constantFrom('', '2015', '2016'),
    fc.constantFrom('', '7', '8'),
    fc.constantFrom('', 'U10', 'U12'),
    fc.constantFrom('', 'Shy'),
  );
  fc.assert(
    fc.property(fc.array(row.map(String), { minLength: 1 }), (rows) => {
      expect(outcome([...rows].reverse(), rows)).toEqual([]);
    }),
    { seed: 2016, numRuns: 200 },
  );
});
