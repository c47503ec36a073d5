const listeners = new Set<() => void>();
let cached = false;

/** Registers the service worker that lets the page reload with no network. Call it once. */
export function cacheShell(): void {
  // Browsers offer service workers on HTTPS and localhost alone.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Offline this fails, and the worker from an earlier visit carries on.
  navigator.serviceWorker.register('/sw.js').catch(() => undefined);
  // A worker becomes active only after it has cached every file.
  void navigator.serviceWorker.ready.then(() => {
    cached = true;
    for (const listener of listeners) listener();
  });
}

export function isShellCached(): boolean {
  return cached;
}

export function watchShell(onChange: () => void): () => void {
  listeners.add(onChange);
  return () => listeners.delete(onChange);
}
