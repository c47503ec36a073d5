import { leagueOf } from '@/tests/rosterText';
import { athletesMatching } from './search';

const athletes = leagueOf('Al O’Brien,,17,U12', 'Mina Okoro,,7,U10', 'Tess Lind,,10,U12');

test.each([
  ['obrien', 'Al'],
  ['Okoro, Mina', 'Mina'],
  ['#7', 'Mina,Al'],
  ['07', 'Mina,Al'],
  ['10', 'Tess'],
  ['u12 7', 'Al'],
])('%s finds %s', (query, names) => {
  expect(
    athletesMatching(athletes, query)
      .map(({ firstName }) => firstName)
      .join(),
  ).toBe(names);
});
