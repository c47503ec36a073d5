import { runJob } from './job';

afterEach(() => jest.restoreAllMocks());

function* steps(total, msEach, log) {
  let now = 0;
  jest.mocked(Date.now).mockImplementation(() => now);
  for (let done = 1; done <= total; done++) {
    now += msEach;
    yield { done, total };
  }
  log.push('end');
  return 'result';
}

test.each([
  [1, ['end']],
  [30, [2, 'timer', 4, 'end']],
])('steps of %i ms pause only when a slice is used up', async (msEach, expected) => {
  jest.spyOn(Date, 'now').mockReturnValue(0);
  const log = [];
  const timer = setTimeout(() => log.push('timer'), 0);
  expect(await runJob(steps(5, msEach, log), ({ done }) => log.push(done))).toBe('result');
  clearTimeout(timer);
  expect(log).toEqual(expected);
});
