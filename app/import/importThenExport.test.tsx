import { waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { renderWithLeague } from '@/tests/native/renderApp';
import { control, PATIENTLY, press, see } from '@/tests/native/user';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function offerToPicker(bytes) {
  const file = new File(Paths.cache, 'picked.csv');
  file.create({ overwrite: true });
  file.write(bytes);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: file.uri, name: 'Roster.csv' }] });
}

test('a picked roster is imported, and comes out again in the shared file', async () => {
  await renderWithLeague();
  await press('Spring U10');
  await press('Athletes');
  await press('Import CSV');

  offerToPicker(new Uint8Array(Buffer.from('Name;Bib\nZoë Müller;007', 'latin1')));
  await press('Choose file');
  await see(/not UTF-8 text/);
  offerToPicker('\ufeffName;Bib\nZoë Müller;007\nAda Finch;12');
  await press('Choose file');
  await press('Continue');
  await see('Bib 12 already belongs to José Peña in this league.');
  await press('Back');
  await press('Continue');
  await press('Import');
  await see('1 athlete imported, 1 skipped');

  await control('Zoë Müller');
  await press('Back');
  await press('Day one');
  await press('Export CSV');
  await see('One row per rating');
  await press('Export CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), PATIENTLY);
  const shared = new File(shareAsync.mock.lastCall[0]);
  expect(decodeURI(shared.uri)).toMatch(/\/Spring U10-Day one-2027-03-14\.csv$/);
  expect(await shared.text()).toContain('\r\nZoë,Müller,007,,,,,,,\r\n');
}, 240_000);
