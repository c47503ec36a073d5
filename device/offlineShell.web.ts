import { Signal } from '@/sync/signal';
import { watchWakeUps } from './connectivity';
import { filesSettled, loadAllFiles } from './lazyFiles.web';
import { splashGone } from './splash.web';

/** By then the first screen has asked for its own files, which go first on a slow link. */
const START_AFTER_MS = 1000;
const CHECK_EVERY_MS = 30_000;

// Browsers offer service workers on HTTPS and localhost alone.
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
const changed = new Signal();
let cached = false;

/**
 * Makes every screen open with no network, and a reload too where it can. Call it once.
 * `loadFirst` fetches what the user needs next, which must not share a slow link with the rest.
 */
export function cacheShell(loadFirst?: () => Promise<unknown>): void {
  if (__DEV__) return;
  // A worker becomes active only after it has cached every file.
  void workers?.ready.then((registration) => {
    setCached(true);
    // Another tab may switch to the new app, and this page's files then leave the cache.
    registration.addEventListener('updatefound', holdInPage);
    if (registration.waiting ?? registration.installing) setTimeout(holdInPage, START_AFTER_MS);
  });
  void splashGone.then(async () => {
    await new Promise((resolve) => setTimeout(resolve, START_AFTER_MS));
    await document.fonts.ready;
    await Promise.allSettled([loadFirst?.(), filesSettled()]);
    // The signal can go in mid-download, and a browser can clear its storage under an open page.
    watchWakeUps(ensureCached);
    setInterval(ensureCached, CHECK_EVERY_MS);
    await ensureCached();
  });
}

async function ensureCached(): Promise<void> {
  if (!workers) return holdInPage();
  try {
    setCached(Boolean((await workers.getRegistration())?.active));
    if (!cached) await workers.register('/sw.js');
  } catch {
    holdInPage();
  }
}

function holdInPage(): void {
  loadAllFiles().catch(() => undefined);
}

function setCached(isCached: boolean): void {
  if (cached === isCached) return;
  cached = isCached;
  changed.emit();
}

export function isShellCached(): boolean {
  return cached;
}

export function watchShell(onChange: () => void): () => void {
  return changed.subscribe(onChange);
}
