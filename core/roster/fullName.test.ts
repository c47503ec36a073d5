import { splitFullName } from './fullName';

test.each([
  ['Mina Okoro', 'Mina', 'Okoro'],
  ['Okoro, Mina Rose', 'Mina Rose', 'Okoro'],
  ['Mina Rose Okoro', 'Mina Rose', 'Okoro'],
  ['Luis de la Cruz', 'Luis', 'de la Cruz'],
  ['Van Le', 'Van', 'Le'],
  ['Arlo Finch Jr.', 'Arlo', 'Finch Jr.'],
  ['Arlo Finch, Jr.', 'Arlo', 'Finch Jr.'],
  ['Finch, III, Arlo', 'Arlo', 'Finch III'],
  ['Sol', 'Sol', ''],
  ['', '', ''],
])('%j', (fullName, firstName, lastName) => {
  expect(splitFullName(fullName)).toEqual({ firstName, lastName });
});
