import { KnownAthletes } from './duplicates';

const jose = { firstName: 'José', lastName: 'Peña', bib: '0', birthYear: 2015 };
const ivy = { firstName: 'Ivy Rose', lastName: 'Marsh' };
const known = new KnownAthletes([jose, ivy]);

test.each([
  [{ ...ivy, firstName: 'Tess', bib: '0' }, 'Bib 0 already belongs to José Peña in this league.'],
  [
    { ...jose, lastName: 'PENA', bib: null },
    'Same name and birth year as José Peña in this league.',
  ],
  [{ ...ivy, bib: '4', birthYear: null }, 'Same name as Ivy Rose Marsh in this league.'],
  [{ firstName: 'Ivy', lastName: 'Rose Marsh' }, 'Same name as Ivy Rose Marsh in this league.'],
  [{ ...jose, bib: '00' }, null],
  [{ ...jose, bib: null, birthYear: 2016 }, null],
  [{ ...jose, bib: null, birthYear: null }, null],
])('%j: %s', (athlete, reason) => {
  expect(known.duplicateReason(athlete)).toBe(reason);
});
