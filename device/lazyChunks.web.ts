// Installs the loader that is wrapped below.
import 'expo';

const metro = globalThis as unknown as { __loadBundleAsync(path: string): Promise<void> };

/**
 * Expo puts whatever two lazy chunks share in one more, larger than the whole first screen, and
 * would run it at every start. The build only names it in the page, so it must come before any other.
 */
export function loadSharedChunkOnDemand(): void {
  const shared = document.querySelector<HTMLMetaElement>('meta[name="shared-chunk"]')?.content;
  // The development server makes none.
  if (!shared) return;
  const load = metro.__loadBundleAsync;
  metro.__loadBundleAsync = (path) => load(shared).then(() => load(path));
}
