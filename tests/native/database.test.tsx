import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { App } from '@/app/App';
import { storage } from '@/device/storage';
import { NoConnection } from '@/sync/api/api';
import { testEnvironment } from '../support/environment';
import { signInWithLeague, startSession, stopSessions } from './renderApp';
import { control, press, see } from './user';

const mockDatabase = { opens: true, values: new Map() };

// The library's own JavaScript, over a stand-in for its Android module as the config plugin mends it.
jest.mock('@react-native-async-storage/async-storage', () => {
  const call =
    (work) =>
    (...args) => {
      const callback = args.pop();
      if (mockDatabase.opens) callback(null, work(mockDatabase.values, ...args));
      else callback({ message: 'Database Error' }, null);
    };
  jest.requireActual('react-native').NativeModules.RNCAsyncStorage = {
    getAllKeys: call((values) => [...values.keys()]),
    multiGet: call((values, keys) => keys.map((key) => [key, values.get(key) ?? null])),
    multiSet: call((values, pairs) => pairs.forEach(([key, value]) => values.set(key, value))),
    multiRemove: call((values, keys) => keys.forEach((key) => values.delete(key))),
  };
  return jest.requireActual('@react-native-async-storage/async-storage');
});

test('a database that will not open says so, and its waiting rating is there once it does', async () => {
  const { api } = await signInWithLeague();
  const as = (token) => ({
    ...api.as(token),
    push: () => Promise.reject(new NoConnection('unreachable')),
  });
  const reportFault = jest.fn();
  const env = testEnvironment({ as }, { storage, reportFault });
  const started = (key) => (
    <View>
      <App key={key} keeper={startSession(env)} />
    </View>
  );
  const app = render(started('first'));
  for (const name of ['Score', 'Day one', 'Agility: 4']) await press(name);
  await see(/1 change waiting/);
  app.rerender(<View />);
  await act(async () => stopSessions());

  mockDatabase.opens = false;
  app.rerender(started('second'));
  await see('Cannot read this device’s data');
  await press('Try again');
  await see('Cannot read this device’s data');
  expect(reportFault.mock.lastCall[0].message).toBe('Database Error');

  mockDatabase.opens = true;
  await press('Try again');
  await press('Score');
  await control('Agility: 4');
  expect(screen.getByRole('checkbox', { name: 'Agility: 4' })).toBeChecked();
}, 240_000);
