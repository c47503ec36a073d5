// A new worker waits for a tap on Update, but release 1.0 has no such button, and a phone's tab may
// never close. So a worker that finds that release in place takes over by itself.
import { worker } from './scope';

const OLD_CACHE = `workbox-precache-v2-${worker.registration.scope}`;
const OLD_FILE = /\/_expo\/|\.ttf$/;
/** Where that release announces each key that it writes. */
const OLD_CHANNEL = 'youth-sports-tryout';
const QUIET_MS = 10_000;

async function isInPlace(): Promise<boolean> {
  return Boolean(await caches.match('/index.html', { cacheName: OLD_CACHE, ignoreSearch: true }));
}

export function replaceFirstRelease(): void {
  // Installing begins as a page opens. If the coach then starts work, their own next reload switches.
  let isUntouched = false;

  async function takeOver(): Promise<void> {
    if (!(await isInPlace())) return;
    isUntouched = true;
    new BroadcastChannel(OLD_CHANNEL).onmessage = ({ data }: MessageEvent<unknown>) => {
      if (String(data).includes('/queue/')) isUntouched = false;
    };
    await new Promise((resolve) => setTimeout(resolve, QUIET_MS));
    await worker.skipWaiting();
  }

  async function retire(): Promise<void> {
    if (!(await isInPlace())) return void (await caches.delete(OLD_CACHE));
    // Its other files stay until the next upgrade, for the pages that are still open.
    await (await caches.open(OLD_CACHE)).delete('/index.html', { ignoreSearch: true });
    if (!isUntouched) return;
    // Not awaited, since a page loads only once this worker is active.
    for (const page of await worker.clients.matchAll())
      page.navigate(page.url).catch(() => undefined);
  }

  worker.addEventListener('install', (event) => event.waitUntil(takeOver()));
  worker.addEventListener('activate', (event) => event.waitUntil(retire()));
  worker.addEventListener('fetch', (event) => {
    const { request } = event;
    if (!OLD_FILE.test(request.url)) return;
    const kept = caches.match(request, { cacheName: OLD_CACHE });
    event.respondWith(kept.then((found) => found ?? fetch(request)));
  });
}
