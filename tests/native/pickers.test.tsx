import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { renderWithLeague } from './renderApp';
import { control, PATIENTLY, press, see } from './user';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.setTimeout(240_000);

/** The button can be pressed again, and no fault shows. */
const expectCalm = (button: string, fault: RegExp) =>
  waitFor(() => {
    expect(screen.getByLabelText(button)).not.toBeBusy();
    expect(screen.queryByText(fault)).toBeNull();
  }, PATIENTLY);

test('the day from the system’s date picker is saved', async () => {
  const { otherDevice, leagueId } = await renderWithLeague();
  for (const name of ['Spring U10', 'Day one', 'Edit tryout']) await press(name);
  if (Platform.OS === 'android') await press('Date');
  const picker = DateTimePickerAndroid.open.mock.lastCall?.[0] ?? (await control('Date')).props;
  expect(picker.value).toEqual(new Date(2027, 2, 14));
  await act(async () => picker.onValueChange({}, new Date(2027, 3, 2, 23, 59)));
  await press('Save');
  await waitFor(async () => {
    await otherDevice.syncNow();
    expect(otherDevice.league(leagueId)!.tryouts()[0].date).toBe('2027-04-02');
  }, PATIENTLY);
});

test('a file picker that fails says so, and one that is cancelled says nothing', async () => {
  await renderWithLeague();
  for (const name of ['Spring U10', 'Athletes', 'Import CSV']) await press(name);
  getDocumentAsync.mockRejectedValueOnce(new Error('No app can pick files'));
  await press('Choose file');
  await see(/could not be opened/);

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Choose file');
  await expectCalm('Choose file', /could not be opened/);
  expect(getDocumentAsync).toHaveBeenCalledTimes(2);
});

test('an export’s share sheet that fails says so, and one that is closed says nothing', async () => {
  await renderWithLeague();
  for (const name of ['Spring U10', 'Day one', 'Export CSV']) await press(name);
  await see('One row per rating');
  shareAsync.mockRejectedValueOnce(new Error('Another share is under way'));
  await press('Export CSV');
  await see(/could not be shared/);

  // The library resolves alike whether the user shares or cancels.
  await press('Export CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2), PATIENTLY);
  await expectCalm('Export CSV', /could not be shared/);
});

test('an invite’s share sheet may be closed, or fail', async () => {
  await renderWithLeague();
  const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'dismissedAction' });
  for (const name of ['Spring U10', 'Coaches', 'Generate code', /^Share /]) await press(name);
  const code = (await control(/^Share /)).props.accessibilityLabel.slice('Share '.length);
  expect(share.mock.lastCall[0].message).toContain(code);
  expect(screen.queryByTestId('toast')).toBeNull();

  share.mockRejectedValueOnce(new Error('No app can share'));
  await press(/^Share /);
  expect(await screen.findByTestId('toast', {}, PATIENTLY)).toHaveTextContent(/not/);
});
