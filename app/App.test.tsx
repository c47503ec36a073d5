import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { renderWithLeague } from '@/tests/native/renderApp';
import { control } from '@/tests/native/user';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

test('a stored sign-in opens on the three tabs, and the splash stays until then', async () => {
  await renderWithLeague();
  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();
  for (const name of ['Leagues', 'Score', 'Account']) {
    expect(await control(name)).toBeOnTheScreen();
  }
  expect(hide).toHaveBeenCalled();
}, 120_000);
