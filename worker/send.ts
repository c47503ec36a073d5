import { SENDING, setWorkerSession, workerSession } from '@/device/workerSession';
import { Client } from '@/sync/client';
import { worker } from './scope';

/** A page that is closing lets go of the lock by then. One that stays open sends for itself. */
const WAIT_FOR_PAGES_MS = 5000;

async function sendUntil(pageOpened: Promise<unknown>): Promise<void> {
  const session = await workerSession();
  if (!session) return;
  // Importing this opens the device's storage, which installing the worker need not.
  const { deviceEnvironment } = await import('@/context/deviceEnvironment');
  const client = await Client.open(
    deviceEnvironment(() => undefined),
    session,
  );
  try {
    await Promise.race([client.syncNow(), pageOpened]);
    if (client.status().waiting > 0) throw new Error('Changes are still waiting.');
  } finally {
    await client.close();
  }
  await setWorkerSession(null);
}

// After a rejection, the browser tries again later.
worker.sendWaiting = async () => {
  const pages = new BroadcastChannel(SENDING);
  const pageOpened = new Promise((resolve) => (pages.onmessage = resolve));
  const signal = AbortSignal.timeout(WAIT_FOR_PAGES_MS);
  try {
    await navigator.locks.request(SENDING, { signal }, () => sendUntil(pageOpened));
  } finally {
    pages.close();
  }
};
