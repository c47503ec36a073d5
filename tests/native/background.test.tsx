import { act, screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { getItemAsync } from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { NoConnection } from '@/sync/api/api';
import { Client } from '@/sync/client';
import { testEnvironment } from '../support/environment';
import { renderApp, signInWithLeague, startSession, stopSessions } from './renderApp';
import { control, PATIENTLY, press, see } from './user';

jest.setTimeout(240_000);

const { Success, Failed } = BackgroundTaskResult;
const listeners = new Set<(state: string) => void>();
const becomes = (state: string) =>
  act(async () => {
    AppState.currentState = state;
    listeners.forEach((listen) => listen(state));
  });
const runTask = () => act(() => defineTask.mock.lastCall[1]());
const LOCKED = new Error('User interaction is not allowed');

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** One rating waits on a phone that has lost its signal. No retry is timed, as in the background. */
async function rateWithNoSignal() {
  const { api, otherDevice, leagueId, tryoutId, athleteIds } = await signInWithLeague();
  const link = { isUp: true, delay: Promise.resolve() };
  const as = (token) => ({
    ...api.as(token),
    push: (...args) =>
      link.isUp
        ? link.delay.then(() => api.as(token).push(...args))
        : Promise.reject(new NoConnection('unreachable')),
  });
  const env = testEnvironment({ as });
  const { setTimer } = env;
  env.setTimer = (action, afterMs) => (afterMs < 100 ? setTimer(action, afterMs) : () => {});
  const app = renderApp(env);
  await press('Score');
  await press('Day one');
  await control('Agility: 4');
  expect(registerTaskAsync).not.toHaveBeenCalled();
  link.isUp = false;
  await press('Agility: 4');
  await see(/1 change waiting/);
  async function onServer() {
    await otherDevice.syncNow();
    return otherDevice.league(leagueId)!.scorecard(tryoutId, athleteIds[0])!.mine[1] ?? null;
  }
  return { app, env, link, onServer };
}

test('the background task sends waiting ratings with no screen, and is withdrawn when the app is next opened', async () => {
  const { app, env, link, onServer } = await rateWithNoSignal();
  const [task] = defineTask.mock.lastCall;
  expect(registerTaskAsync.mock.calls).toEqual([[task, { minimumInterval: 15 }]]);
  app.unmount();
  await act(async () => stopSessions());
  unregisterTaskAsync.mockClear();

  await becomes('background');
  startSession(env);
  expect(await runTask()).toBe(Failed);
  expect(await onServer()).toBeNull();
  expect(unregisterTaskAsync).not.toHaveBeenCalled();

  link.isUp = true;
  expect(await runTask()).toBe(Success);
  expect(await onServer()).toBe(4);
  // The system may start the app for the task again, with nothing left to send.
  await act(async () => stopSessions());
  startSession(env);
  expect(await runTask()).toBe(Success);
  expect(unregisterTaskAsync).not.toHaveBeenCalled();

  await becomes('active');
  expect(unregisterTaskAsync.mock.calls).toEqual([[task]]);
});

test('opening the app while the task runs does not withdraw it in mid-run', async () => {
  const { link } = await rateWithNoSignal();
  await becomes('background');
  unregisterTaskAsync.mockClear();
  let answer;
  Object.assign(link, { isUp: true, delay: new Promise((resolve) => (answer = resolve)) });
  const run = defineTask.mock.lastCall[1]().then((result) => [
    result,
    unregisterTaskAsync.mock.calls.length,
  ]);
  await becomes('active');
  await act(async () => {
    answer();
    await run;
  });
  expect(await run).toEqual([Success, 0]);
});

test('while the app is alive, the task uses its client and opens no second one', async () => {
  const { link, onServer } = await rateWithNoSignal();
  const open = jest.spyOn(Client, 'open');
  link.isUp = true;
  expect(await runTask()).toBe(Success);
  expect(await onServer()).toBe(4);
  expect(open).not.toHaveBeenCalled();
  await waitFor(() => expect(screen.queryByText(/change waiting/)).toBeNull(), PATIENTLY);
});

test('leaving the app tries once more, at once', async () => {
  const { link, onServer } = await rateWithNoSignal();
  link.isUp = true;
  expect(await onServer()).toBeNull();
  await becomes('background');
  await waitFor(async () => expect(await onServer()).toBe(4), PATIENTLY);
});

test('a locked keychain signs nobody out, and the app opens once it is unlocked', async () => {
  const { api } = await signInWithLeague();
  const unlocked = getItemAsync.getMockImplementation();
  getItemAsync.mockRejectedValue(LOCKED);
  renderApp(testEnvironment(api));
  await see('Cannot read this device’s data');
  expect(await runTask()).toBe(Failed);
  await press('Try again');
  await see('Cannot read this device’s data');

  getItemAsync.mockImplementation(unlocked);
  await becomes('active');
  expect(await control('Spring U10')).toBeOnTheScreen();
});
