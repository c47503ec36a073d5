import { showDay, showElapsed } from './dates';

test('a day is shown as written, whatever the time zone', () => {
  expect(showDay('2027-03-01')).toBe('Mar 1, 2027');
  expect(showDay(new Date(2027, 11, 31, 23, 59).getTime())).toBe('Dec 31, 2027');
});

test.each([
  [-5_000, 'just now'],
  [59_000, 'just now'],
  [5 * 60_000, '5 minutes ago'],
  [48 * 3_600_000, '2 days ago'],
])('%d ms back reads as "%s"', (age, words) => {
  const now = Date.UTC(2027, 0, 20);
  expect(showElapsed(now - age, now)).toBe(words);
});
