import { KnownAthletes } from './duplicates';

const jose = { firstName: 'José', lastName: 'Peña', bib: '0', birthYear: 2015, ageGroup: 'U12' };
const ivy = { firstName: 'Ivy Rose', lastName: 'Marsh' };
const known = new KnownAthletes([jose, ivy]);
const IN_USE = 'Bib 0 already belongs to José Peña in this league.';

test.each([
  [
    { ...jose, lastName: 'PENA', bib: null },
    'Same name and birth year as José Peña in this league.',
  ],
  [{ ...ivy, bib: '4', birthYear: null }, 'Same name as Ivy Rose Marsh in this league.'],
  [{ firstName: 'Ivy', lastName: 'Rose Marsh' }, 'Same name as Ivy Rose Marsh in this league.'],
  [{ ...jose, bib: '00' }, undefined],
  [{ ...jose, bib: null, birthYear: 2016 }, undefined],
  [{ ...jose, bib: null, birthYear: null }, undefined],
])('%j: %s', (athlete, reason) => {
  expect(known.namesake(athlete)).toBe(reason);
});

test.each([
  [{ bib: '0', ageGroup: 'U10' }, 'league', IN_USE],
  [{ bib: '00' }, 'league', undefined],
  [{ bib: '0', ageGroup: 'U10' }, 'ageGroup', undefined],
  [{ bib: '0', ageGroup: 'u12' }, 'ageGroup', IN_USE],
])('%j within the %s: %s', (worn, within, reason) => {
  expect(known.bibInUse({ ...ivy, ...worn }, within)).toBe(reason);
});
