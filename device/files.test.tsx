import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { LIMITS } from '@/core/fields/limits';
import { clearSharedFiles, pickCsv, shareFile, shareText } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function offerToPicker(bytes) {
  const copy = new File(Paths.cache, 'picked.csv');
  copy.create({ overwrite: true });
  copy.write(bytes);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, name: 'Roster.csv' }],
  });
  return copy;
}

const lastShared = () => new File(shareAsync.mock.lastCall[0]);

test('cancelling the picker gives nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickCsv()).toBeNull();
});

test('a picked file gives its exact bytes, and its copy is already gone', async () => {
  const copy = offerToPicker(new Uint8Array([0xef, 0xbb, 0xbf, 0x41, 0xe9]));
  const picked = await pickCsv();
  expect(copy.exists).toBe(false);
  expect(picked).toMatchObject({ name: 'Roster.csv', size: 5 });
  expect([...(await picked.readBytes())]).toEqual([0xef, 0xbb, 0xbf, 0x41, 0xe9]);
});

test('a file past the limit gives its size, and is neither read nor kept', async () => {
  const copy = offerToPicker(new Uint8Array(LIMITS.rosterBytes + 1));
  const picked = await pickCsv();
  expect(picked.size).toBe(LIMITS.rosterBytes + 1);
  await expect(picked.readBytes()).rejects.toThrow('too large');
  expect(copy.exists).toBe(false);
});

test('an export is written as UTF-8 and shared as CSV', async () => {
  await shareFile('spring.csv', '\uFEFFé\r\n');
  expect(lastShared().name).toBe('spring.csv');
  expect([...(await lastShared().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9, 13, 10]);
  expect(shareAsync.mock.lastCall[1].mimeType).toBe('text/csv');
});

test('only the latest export stays on the disk, until it is cleared', async () => {
  await shareFile('first.csv', 'a');
  const first = lastShared();
  await shareFile('second.csv', 'b');
  await shareFile('second.csv', 'c');
  expect(first.exists).toBe(false);
  expect(await lastShared().text()).toBe('c');
  clearSharedFiles();
  expect(lastShared().exists).toBe(false);
});

test('text goes to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  expect(await shareText('ABCD-EFGH')).toBe('shared');
  expect(share).toHaveBeenCalledWith({ message: 'ABCD-EFGH' });
});
