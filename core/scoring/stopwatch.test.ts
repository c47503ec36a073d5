import { secondsBetween } from './stopwatch';

const HOUR = 3_600_000;
const launch = 100 * HOUR;
const start = { wall: launch + 5000, steady: 5000, launch, absences: 0 };
const later = (wall: number, steady: number, rest = {}) => ({
  ...start,
  wall: start.wall + wall,
  steady: start.steady + steady,
  ...rest,
});

test.each([
  ['an ordinary run', later(3120, 3120), 3.12],
  ['a clock set back', later(-HOUR, 3120), 3.12],
  ['a clock set forward', later(60_000, 3120), 3.12],
  ['a device that slept', later(90_000, 3120, { absences: 2 }), 90],
  ['a clock set back out of sight', later(1000, 9000, { absences: 2 }), undefined],
  ['a clock set an hour on, out of sight', later(HOUR, 9000, { absences: 2 }), undefined],
  ['a restart', later(61_250, -4000, { launch: launch + 60_000 }), 61.25],
  ['a clock set back before a restart', later(2000, 0, { launch: launch + 1000 }), undefined],
  ['a clock set back after a restart', later(2000, 0, { launch: launch + 60_000 }), undefined],
  ['a restart the next day', later(20 * HOUR, 0, { launch: launch + 19 * HOUR }), undefined],
])('%s', (_, stop, seconds) => {
  expect(secondsBetween(start, stop)).toBe(seconds);
});
