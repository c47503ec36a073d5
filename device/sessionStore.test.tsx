import { Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { clearSession, loadSession, saveSession } from './sessionStore';
import { SESSION_KEY } from './storedSession';

const session = { token: 'token', user: { id: 'user', email: 'coach@example.org' } };

beforeEach(() => saveSession(session));

test('a session is kept until it is cleared', async () => {
  expect(await loadSession()).toEqual(session);
  await clearSession();
  expect(await loadSession()).toBeNull();
});

test('the token is readable after the first unlock, on this device only', () => {
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a locked keychain is an error, and signs nobody out', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed.'));
  await expect(loadSession()).rejects.toThrow('not allowed');
  expect(await loadSession()).toEqual(session);
});

test('a token that outlived a reinstall is deleted', async () => {
  for (const file of Paths.document.list()) file.delete();
  expect(await loadSession()).toBeNull();
  expect(await SecureStore.getItemAsync(SESSION_KEY)).toBeNull();
});

test.each(['{"version":1', 'null', '{"version":1}', JSON.stringify({ version: 2, session })])(
  '%s reads as signed out',
  async (text) => {
    await SecureStore.setItemAsync(SESSION_KEY, text);
    expect(await loadSession()).toBeNull();
  },
);
