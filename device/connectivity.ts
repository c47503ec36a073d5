import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { serverAddress } from './serverAddress';

let configured = false;

function watchConnection(wanted: boolean, callback: () => void): () => void {
  // Once only, since configuring drops every listener. By default iOS would probe Google.
  if (!configured) {
    configured = true;
    NetInfo.configure({
      reachabilityUrl: `${serverAddress()}/health`,
      reachabilityTest: async (response) => response.ok,
    });
  }
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === wanted) callback();
  });
}

/** Reports each moment when a sync is worth trying: signal returns, or the app comes to the front. */
export function watchWakeUps(onWake: () => void): () => void {
  const stopWatchingSignal = watchConnection(true, onWake);
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') onWake();
  });
  return () => {
    stopWatchingSignal();
    appState.remove();
  };
}

/** Only a hint: the system can be wrong, so it must never forbid a sync. */
export function watchSignalLoss(onLoss: () => void): () => void {
  return watchConnection(false, onLoss);
}
