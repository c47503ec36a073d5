import { createHash } from 'node:crypto';
import { appendFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from './paths';

async function bundle(entry: string, define?: Record<string, string>): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    resolveExtensions: ['.web.ts', '.ts', '.js'],
    // The worker opens no socket.
    external: ['socket.io-client'],
    define,
    target: 'es2020',
    bundle: true,
    minify: true,
    write: false,
  });
  return outputFiles[0]!.text;
}

/** Adds sw.js to a web build, so that every screen opens with no network after one visit. */
export async function writeServiceWorker(webBuild: string): Promise<void> {
  // Loaded only for a build: it takes longer than the rest of a start.
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: join(webBuild, 'sw.js'),
    cacheId: 'app',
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
    // A new worker waits for the old pages to close, or for a tap on Update.
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  const send = await bundle('worker/send.ts');
  const sendPath = `/sw-send-${createHash('md5').update(send).digest('hex')}.js`;
  await writeFile(join(webBuild, sendPath), send);
  const events = await bundle('worker/index.ts', { SEND_SCRIPT: JSON.stringify(sendPath) });
  await appendFile(join(webBuild, 'sw.js'), `\n;${events}`);
}
