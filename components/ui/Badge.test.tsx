import { initials } from './Badge';

test.each([
  ['Mina van der Okoro', 'MO'],
  ['élan', 'É'],
  ['Spring 2027', 'S'],
  ['2027 Valley Soccer (fall)', 'VS'],
  ['2027', '2'],
])('the initials of %s are %s', (name, expected) => {
  expect(initials(name)).toBe(expected);
});
