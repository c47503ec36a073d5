import { planOf, tableOf } from '@/tests/rosterText';
import { suggestMapping } from './mapping';
import { planImport } from './plan';
import { readRoster } from './readRoster';

const namesOf = ({ added }) => added.map(({ athlete }) => athlete.firstName);

test.each([
  [
    'athlete_1_first_name,athlete_1_last_name,athlete_2_first_name,athlete_2_last_name',
    'Tom,Okoro',
  ],
  ['Child #1 First Name,Child #1 Last Name,Child #2 First Name,Child #2 Last Name', 'Tom,Okoro'],
  ['First Name 1,Last Name 1,First Name 2,Last Name 2', 'Tom,Okoro'],
  ['First,Last,Second child’s name,Paid', 'Tom Okoro,yes'],
  ['First,Last,Sibling name,Paid', '"Okoro, Tom",yes'],
])('another child under %s is listed', (header, cells) => {
  const plan = planOf(tableOf(header, `Mina,Okoro,${cells}`, 'José,Peña,N/A,'));
  expect(namesOf(plan)).toEqual(['Mina', 'José']);
  expect(plan.leftOut).toMatchObject([
    { line: 2, kind: 'invalid', reason: expect.stringContaining('also names Tom Okoro') },
  ]);
});

test.each(['Parent 2 name', 'Emergency contact 1 first name', 'Second name', 'Siblings', '2'])(
  '%s names no child',
  (heading) => {
    expect(planOf(tableOf(`First,Last,${heading}`, 'Mina,Okoro,Ada Okoro')).leftOut).toEqual([]);
  },
);

test('a sibling with a row of their own is not listed', () => {
  const table = tableOf('First,Last,Sibling name', 'Mina,Okoro,Tom Okoro', 'Tom,Okoro,mina okoro');
  expect(planOf(table).leftOut).toEqual([]);
});

test('importing again with the second child’s columns adds them, though the row has one id', () => {
  const header = 'Player 1 first name,Player 1 last name,Player 2 first name,Player 2 last name,ID';
  const table = tableOf(header, 'Mina,Okoro,Tom,Okoro,41');
  const mapping = { ...suggestMapping(table), firstName: 2, lastName: 3 };
  const [{ athlete, hashes }] = planOf(table).added;
  const record = { ...athlete, imported: hashes, stamps: {} };
  const again = planImport(readRoster(table, mapping), [{ record, child: record }]);
  expect([namesOf(again), again.leftOut]).toEqual([['Tom'], []]);
});

test('a sibling request that is kept as an extra column is not another child', () => {
  const plan = planOf(tableOf('First,Last,Sibling name', 'Mina,Okoro,Tom Okoro'), [], {}, [
    'Sibling name',
  ]);
  expect([plan.athletes[0].extra1, plan.leftOut]).toEqual(['Tom Okoro', []]);
});
