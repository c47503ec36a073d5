// What the service worker does besides caching the app, which Workbox adds.
import { worker } from './scope';

/** The address of send.ts, built. It is large, and every start of the app waits for this script. */
declare const SEND_SCRIPT: string;

if ('sync' in worker.registration) {
  // Later on, a worker may import only what it imported while installing.
  worker.addEventListener('install', () => worker.importScripts(SEND_SCRIPT));
  worker.addEventListener('sync', (event) => {
    if (!worker.sendWaiting) worker.importScripts(SEND_SCRIPT);
    event.waitUntil(worker.sendWaiting!());
  });
}
