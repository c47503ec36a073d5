import { AppState } from 'react-native';
import {
  canStopSending,
  sendInBackground,
  stopSendingInBackground,
  takeOverSending,
} from '@/device/background';
import type { Client } from '@/sync/client';
import { SerialQueue } from '@/sync/storage/serialQueue';
import type { SessionKeeper } from './sessionKeeper';

/** Starts the keeper, and sees that its changes are sent after the user leaves. Returns how to stop. */
export function runSession(keeper: SessionKeeper): () => void {
  const started = takeOverSending(sendWaiting).then(() => keeper.start());
  const loaded = new Promise<void>((resolve) => keeper.changed.subscribe(resolve));
  const requests = new SerialQueue();
  /** Unknown at first: an earlier run may have asked. */
  let isAsked: boolean | undefined;
  let stopWatchingClient: (() => void) | undefined;

  function client(): Client | undefined {
    return keeper.state.phase === 'signedIn' ? keeper.state.client : undefined;
  }

  /** Resolves to whether nothing is left that could be sent. */
  async function sendWaiting(): Promise<boolean> {
    await loaded;
    if (keeper.state.phase === 'unreadable') await keeper.restore();
    await client()?.syncNow();
    return keeper.state.phase === 'signedOut' || client()?.status().waiting === 0;
  }

  function ask(isWanted: boolean): void {
    isAsked = isWanted;
    requests
      .run(isWanted ? sendInBackground : stopSendingInBackground)
      .catch(keeper.env.reportFault);
  }

  // With signal, a rating waits only for a moment, which is not worth a call to the system.
  function review(): void {
    const status = client()?.status();
    if (keeper.state.phase === 'signedOut' || status?.waiting === 0) {
      if (isAsked !== false && canStopSending()) ask(false);
    } else if (status && status.connection !== 'online' && !isAsked) {
      ask(true);
    }
  }

  const stopWatchingKeeper = keeper.changed.subscribe(() => {
    stopWatchingClient?.();
    stopWatchingClient = client()?.changed.subscribe(review);
    review();
  });
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'background' && client()?.status().waiting) {
      ask(true);
      void sendWaiting();
    } else if (state === 'active' && keeper.state.phase === 'unreadable') {
      // The system may have started the app while the phone was locked.
      void keeper.restore();
    }
    if (state === 'active') review();
  });

  return () => {
    appState.remove();
    stopWatchingKeeper();
    stopWatchingClient?.();
    void started.then((stop) => stop());
  };
}
