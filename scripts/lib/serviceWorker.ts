import { join } from 'node:path';

/** Adds sw.js to a web build, so that every screen opens with no network after one visit. */
export async function writeServiceWorker(webBuild: string): Promise<void> {
  // Loaded only for a build: it takes longer than the rest of a start.
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: join(webBuild, 'sw.js'),
    globDirectory: webBuild,
    globPatterns: ['**/*'],
    // Replaces Workbox's default, which would skip the fonts: Expo files them under node_modules.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    // Files with a hash in their name can come from the browser's cache, not a second download.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [/^\/(\?|$)/, /^\/app(\/|\?|$)/],
    clientsClaim: true,
    // A new worker waits for the old pages to close, since they may still ask for their own chunks.
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
