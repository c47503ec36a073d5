import { NoConnection } from './api';
import { request } from './request';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a body that never ends and ignores the abort counts as no connection', async () => {
  const send = async () => ({ status: 200, text: () => new Promise(() => {}) }) as Response;
  const failed = jest.fn();
  request(send, { method: 'GET', url: '/leagues' }).catch(failed);
  await jest.runAllTimersAsync();
  expect(failed).toHaveBeenCalledWith(expect.any(NoConnection));
});
