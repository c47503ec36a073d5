import { memoryFallback, memoryStorage } from '@/tests/support/memoryStorage';
import { withFallback } from './storageFallback';

const [A, B, COPY] = ['v3/me/queue/a', 'v3/me/queue/b', 'v3/me/copy/c'];
let main, fallback, storage;
beforeEach(() => {
  main = memoryStorage(new Map([[A, '1']]));
  fallback = memoryFallback();
  storage = withFallback(main, () => fallback);
});
function die() {
  for (const call of ['read', 'write', 'remove', 'keys']) {
    jest.spyOn(main, call).mockRejectedValue(new Error('Connection lost'));
  }
}

test('what is written and removed while the main store is dead reaches it at the next start', async () => {
  await storage.keys('');
  die();
  await storage.write(B, '2');
  await storage.remove([A]);
  expect([await storage.keys(''), await storage.read([A, B])]).toEqual([[B], [null, '2']]);

  jest.restoreAllMocks();
  const restarted = withFallback(main, () => fallback);
  expect([await restarted.keys(''), await restarted.read([A, B])]).toEqual([[B], [null, '2']]);
  await restarted.write(COPY, '3');
  expect([Object.fromEntries(main.values), fallback.length]).toEqual([
    { [B]: '2', [COPY]: '3' },
    0,
  ]);
});

test('a main store that is dead from the start does not pass for an empty one', async () => {
  die();
  await expect(storage.keys('')).rejects.toThrow('Connection lost');
  await expect(storage.read([A])).rejects.toThrow('Connection lost');
});

test('a full disk is not hidden, and a large copy leaves the room to the queue', async () => {
  die();
  const large = 'x'.repeat(1_000_001);
  await expect(storage.write(COPY, large)).rejects.toThrow('Connection lost');
  await storage.write(B, large);
  main.isFull = () => true;
  await expect(storage.write(B, '2')).rejects.toThrow('Connection lost');
});
