import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { watchSignalLoss, watchWakeUps } from './connectivity';

function reportSignal(isConnected) {
  for (const [listener] of NetInfo.addEventListener.mock.calls) listener({ isConnected });
}

test('Rule 12: signal and coming to the front wake the sync, and only our server is probed', () => {
  const [woke, lost] = [jest.fn(), jest.fn()];
  watchWakeUps(woke);
  watchSignalLoss(lost);
  const [, reportAppState] = AppState.addEventListener.mock.lastCall;
  const counts = () => [woke.mock.calls.length, lost.mock.calls.length];

  expect(NetInfo.configure.mock.calls).toEqual([
    [expect.objectContaining({ reachabilityUrl: 'http://127.0.0.1:4000/health' })],
  ]);
  reportSignal(null);
  reportAppState('background');
  expect(counts()).toEqual([0, 0]);
  reportSignal(false);
  expect(counts()).toEqual([0, 1]);
  reportSignal(true);
  reportAppState('active');
  expect(counts()).toEqual([2, 1]);
});
