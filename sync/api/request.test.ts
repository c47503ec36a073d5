import { NoConnection } from './api';
import { request } from './request';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Gets an answer a byte at a time. The reader ignores the abort, as Android's does. */
async function trickled(text: string, pauseBefore: (byte: number) => number) {
  const bytes = Buffer.from(text);
  let next = 0;
  const read = async () => {
    await new Promise((resolve) => setTimeout(resolve, pauseBefore(next)));
    return { done: next === bytes.length, value: bytes.subarray(next, ++next) };
  };
  const send = async () => ({ status: 200, body: { getReader: () => ({ read }) } });
  const outcome = request(send, { method: 'GET', url: '/', expect: (answer) => answer }).catch(
    (error) => error,
  );
  await jest.runAllTimersAsync();
  return outcome;
}

test('Rule 20: an answer may take minutes, for as long as its bytes keep coming', async () => {
  expect(await trickled('{"name":"José 速"}', () => 14_000)).toEqual({ name: 'José 速' });
});

test('Rule 20: fifteen seconds of silence end a call', async () => {
  const outcome = await trickled('{"name":"José"}', (byte) => (byte === 5 ? 15_001 : 1));
  expect(outcome).toBeInstanceOf(NoConnection);
});
