import { paced } from './pacing';

const members = Array.from({ length: 30 }, (_, index) => `coach ${index}`);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function listen() {
  const told: string[] = [];
  return { told, nudge: paced((_, userIds) => told.push(...userIds)) };
}

test('a quiet league tells everyone at once, however busy another is', () => {
  const { told, nudge } = listen();
  for (let commit = 0; commit < 100; commit++) nudge('busy', members);
  told.length = 0;
  nudge('quiet', members);
  expect(told).toEqual(members);
});

test('a busy league tells each member about once a second, and always after the last commit', () => {
  const { told, nudge } = listen();
  for (let commit = 0; commit < 1000; commit++) {
    jest.advanceTimersByTime(5);
    nudge('busy', members);
  }
  expect(told.length).toBeLessThan(members.length * 7);

  told.length = 0;
  jest.advanceTimersByTime(1000);
  expect(new Set(told)).toEqual(new Set(members));
  jest.advanceTimersByTime(1000);
  expect(jest.getTimerCount()).toBe(0);
});

test('an empty audience is told nothing', () => {
  const tell = jest.fn();
  paced(tell)('league', []);
  jest.advanceTimersByTime(1000);
  expect(tell).not.toHaveBeenCalled();
});
