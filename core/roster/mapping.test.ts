import { tableOf } from '@/tests/rosterText';
import { mappingProblem, suggestMapping } from './mapping';

function suggested(header, row) {
  const table = tableOf(header, row ?? header.split(',').map((_, i) => `value${i}`));
  const chosen = Object.entries(suggestMapping(table)).filter(([, column]) => column !== null);
  return Object.fromEntries(chosen);
}

test.each([
  ['Surname,Given name,DOB,Jersey #,Division,Comments', [1, 0, 3, 2, 4, 5]],
  ['firstName,lastName,bibNo,birthYear,ageGroup,notes', [0, 1, 2, 3, 4, 5]],
  ['Child’s first name *,Child’s last name *,#,D.O.B. (mm/dd/yyyy),Div,Note', [0, 1, 2, 3, 4, 5]],
  ['Nom,Prénom,Dossard,Date de naissance,Catégorie,Notes', [1, 0, 2, 3, 4, 5]],
])('%s', (header, [firstName, lastName, bib, birthYear, ageGroup, notes]) => {
  expect(suggested(header)).toEqual({ firstName, lastName, bib, birthYear, ageGroup, notes });
});

test.each([
  'Parent First Name',
  'Guardian 1 DOB',
  'Player Emergency Contact Number',
  'Medical Notes',
  'Notes (allergies)',
  'Jersey Size',
  'Preferred Jersey Number',
  'Phone #',
  'Team Name',
  'Age',
  'Order ID',
  'Family ID',
  'Team color',
])('%s is left alone', (heading) => {
  expect(suggested(`${heading},Name`)).toEqual({ fullName: 1 });
});

test.each([
  ['First,Last,Player First,Player Last', 'Ada,Oko,Mina,Oko', { firstName: 2, lastName: 3 }],
  ['First,Last,Player name', 'Ada,Oko,Mina Oko', { fullName: 2 }],
  ['First,Last,Player name', 'Mina,Oko,Mina Oko', { firstName: 0, lastName: 1 }],
  ['First,Last,Player', 'Mina,Oko,Yes', { firstName: 0, lastName: 1 }],
  ['Name,Surname', 'Mina,Oko', { firstName: 0, lastName: 1 }],
  ['Name,Surname', 'Mina Oko,Oko', { fullName: 0 }],
  ['Name,Player jersey number,Bib', 'Mina Oko,7,101', { fullName: 0, bib: 2 }],
  ['Name,Jersey', 'Mina Oko,YM', { fullName: 0 }],
  ['Name,Jersey', 'Mina Oko,7', { fullName: 0, bib: 1 }],
  ['Name,League age', 'Mina Oko,9', { fullName: 0, ageGroup: 1 }],
  ['Name,Player league age,Division', 'Mina Oko,9,Minors', { fullName: 0, ageGroup: 2 }],
  ['Name,League age,Division', 'Mina Oko,9,TBD', { fullName: 0, ageGroup: 1 }],
  ['Name,2027 League Age (as of 8/31)', 'Mina Oko,9', { fullName: 0, ageGroup: 1 }],
  ['Member name,Player name', 'Ada Oko,Mina Oko', { fullName: 1 }],
  ['Name,Year', 'Mina Oko,2016', { fullName: 0, birthYear: 1 }],
  ['Name,Year', `Mina Oko,${new Date().getFullYear()}`, { fullName: 0 }],
  ['First,Last,First,Last', 'Ada,Oko,Mina,Oko', { lastName: 1 }],
  ['Etunimi,Sukunimi', 'Mina,Oko', {}],
])('%s over %s', (header, row, mapping) => {
  expect(suggested(header, row)).toEqual(mapping);
});

test('a mapping needs a first and a last name, or a full name', () => {
  const none = suggestMapping(tableOf('Etunimi,Sukunimi', 'Mina,Oko'));
  expect(mappingProblem({ ...none, firstName: 0 })).toMatch(/first and last name/);
  expect(mappingProblem({ ...none, firstName: 0, lastName: 0 })).toMatch(/full name/);
  expect(mappingProblem({ ...none, firstName: 0, lastName: 1 })).toBeNull();
  expect(mappingProblem({ ...none, fullName: 0 })).toBeNull();
});

test.each(['Player ID', 'player_id', 'ID', 'Member number', 'Registration #'])(
  '%s is the id',
  (heading) => {
    expect(suggested(`${heading},Name`)).toEqual({ playerId: 0, fullName: 1 });
  },
);
