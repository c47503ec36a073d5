import { leagueOf, planOf, tableOf } from '@/tests/rosterText';
import { likelyDoubles } from './doubles';

const pairs = (athletes) =>
  likelyDoubles(athletes, () => athletes.map((one) => ({ ...one, ...one.walkUp }))).map(
    ({ extra, kept, alike }) => `${extra.id}>${kept.id} ${alike}`,
  );

test.each([
  [
    ['Ivy Marsh,2016,7', 'ivy marsh,2016,7', 'Ivy Marsh,2016,7'],
    ['a1>a0 everything', 'a2>a0 everything'],
  ],
  [
    ['Ivy Marsh,2016,7', 'Ivy Marsh,2016,8', 'Ivy Marsh,2016,8'],
    ['a2>a1 everything', 'a1>a0 name'],
  ],
  [['Ivy Marsh', 'Ivy Marsh,2016'], ['a1>a0 name']],
  [['Ivy Marsh,2016,7', 'Ivy Marsh,2014,7', 'Tess Lind,2016,7'], ['a1>a0 name']],
  [
    ['Katharine Boone,2016', 'Katherine Boone,2016', 'Katherine Boone-Hale'],
    ['a1>a0 name', 'a2>a1 name'],
  ],
  [['Ava Lund,2016', 'Eva Lund,2016', 'Mario Rossi', 'Maria Rossi'], []],
])('%j', (rows, expected) => {
  expect(pairs(leagueOf(...rows))).toEqual(expected);
  expect(pairs(leagueOf(...rows).reverse())).toEqual(expected);
});

test('an unnamed walk-up may be the athlete with that bib in that age group, and never another walk-up', () => {
  const [first, second, ...roster] = leagueOf('', '', 'Ivy Marsh,,61,U10', 'Tess Lind,,61,U12');
  const walkUps = [
    { ...first, walkUp: { bib: '61', ageGroup: 'U12' } },
    { ...second, walkUp: { bib: '62', ageGroup: 'U12' } },
  ];
  expect(pairs([...walkUps, ...roster])).toEqual(['a0>a3 bib']);
});

test('one file’s twins and namesakes are different children, but its two spellings may be one', () => {
  const rows = [
    'Ava Lund,2016,',
    'Eva Lund,2016,',
    'Eva Lund,2012,',
    'Zoe Brandt,2016,',
    'Zoey Brandt,2016,',
    'Daniel Roy,2016,1',
    'Daniela Roy,2016,2',
  ];
  const athletes = planOf(tableOf('Name,Born,ID', ...rows)).added.map(
    ({ athlete, hashes }, at) => ({
      ...athlete,
      id: `a${at}`,
      bib: undefined,
      ageGroup: undefined,
      imported: hashes,
    }),
  );
  expect(pairs(athletes)).toEqual(['a4>a3 name']);
});

test.each([
  ['Juan', 'Carlos de la Cruz Pérez Ruis'],
  ['Joan', 'Carlos de la Cruz Pérez Ruiz'],
  ['Juan', 'Carlos de la Crus Pérez Ruiz'],
  ['Juan', 'Pérez'],
  ['Juan', 'Pérez Ruiz'],
])('%s %s is near a name of seven words', (firstName, lastName) => {
  const long = {
    id: 'a',
    firstName: 'Juan',
    lastName: 'Carlos de la Cruz Pérez Ruiz',
    imported: {},
  };
  expect(pairs([long, { id: 'b', firstName, lastName }])).toEqual(['b>a name']);
});
