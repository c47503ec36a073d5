import AsyncStorage from '@react-native-async-storage/async-storage';
import { storage } from './storage';

beforeEach(() => AsyncStorage.clear());

test('values come back in the order asked for, with null for none', async () => {
  await storage.write('a', '1');
  await storage.write('b', '2');
  expect(await storage.read(['b', 'missing', 'a'])).toEqual(['2', null, '1']);
});

test('thousands of keys are listed, read and removed within the SQL limit', async () => {
  const keys = Array.from({ length: 2100 }, (_, index) => `queue/${index}`);
  for (const key of [...keys, 'other']) await storage.write(key, key);

  expect(await storage.keys('queue/')).toEqual(keys);
  expect(await storage.read(keys)).toEqual(keys);
  await storage.remove(keys);
  expect(await storage.keys('')).toEqual(['other']);

  const calls = [...AsyncStorage.multiGet.mock.calls, ...AsyncStorage.multiRemove.mock.calls];
  expect(Math.max(...calls.map(([batch]) => batch.length))).toBeLessThan(999);
});

test('a failed read rejects, and does not pass for a missing value', async () => {
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));
  await expect(storage.read(['a'])).rejects.toThrow('Row too big');
});

test.each([
  ['database or disk is full (code 13 SQLITE_FULL)', true],
  ['Failed to write manifest file.Error Domain=NSCocoaErrorDomain Code=640 "…"', true],
  ['Failed to write value.Error Domain=NSCocoaErrorDomain Code=513 "…"', false],
  ['database is locked (code 5 SQLITE_BUSY)', false],
])('"%s" means a full disk: %s', (message, full) => {
  expect(storage.isFull(new Error(message))).toBe(full);
});
