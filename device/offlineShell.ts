// An installed app always starts offline. Only a browser has to cache it first.

export function cacheShell(_loadFirst?: () => Promise<unknown>): void {}

export function isShellCached(): boolean {
  return true;
}

export function watchShell(_onChange: () => void): () => void {
  return () => undefined;
}
