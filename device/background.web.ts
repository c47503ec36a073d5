import { loadSession } from './sessionStore';
import { SENDING, setWorkerSession } from './workerSession';

interface SyncRegistration extends ServiceWorkerRegistration {
  sync: { register(tag: string): Promise<void> };
}

/** A worker that hangs must not keep the app shut. Two clients at once are as safe as two tabs. */
const WAIT_FOR_WORKER_MS = 3000;

const hasBackgroundSync = 'SyncManager' in globalThis && 'serviceWorker' in navigator;

/** Pages share a lock, and the worker sends only while it holds that lock alone. */
function holdLock(onHeld?: () => void): void {
  navigator.locks
    .request(SENDING, { mode: 'shared' }, () => {
      onHeld?.();
      // Android freezes a tab in the background, and then only the worker can send.
      return new Promise((release) => document.addEventListener('freeze', release, { once: true }));
    })
    .catch(() => onHeld?.());
  const worker = new BroadcastChannel(SENDING);
  worker.postMessage('stop');
  worker.close();
}

export async function takeOverSending(): Promise<void> {
  if (!hasBackgroundSync) return;
  document.addEventListener('resume', () => holdLock());
  await new Promise<void>((resolve) => {
    holdLock(resolve);
    setTimeout(resolve, WAIT_FOR_WORKER_MS);
  });
}

export async function sendInBackground(): Promise<void> {
  if (!hasBackgroundSync) return;
  await setWorkerSession(await loadSession());
  // Not awaited: the worker may never be ready, and the user can switch Background Sync off.
  navigator.serviceWorker.ready
    .then((registration) => (registration as SyncRegistration).sync.register(SENDING))
    .catch(() => undefined);
}

export const canStopSending = (): boolean => true;

export async function stopSendingInBackground(): Promise<void> {
  if (hasBackgroundSync) await setWorkerSession(null);
}
