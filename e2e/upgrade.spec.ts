import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import express from 'express';
import { writeServiceWorker } from '@/scripts/lib/serviceWorker';

/** A web build in miniature, whose lazy chunk replaces the previous release's on the server. */
async function release(folder: string, name: string) {
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  const page = `<title>${name}</title><script>navigator.serviceWorker.register('/sw.js')</script>`;
  await writeFile(join(folder, 'index.html'), page);
  await writeFile(join(folder, `${name}-chunk.js`), name);
  await writeServiceWorker(folder);
}

test('an upgrade leaves an open page its chunks, and arrives once that page has closed', async ({
  page,
  context,
}) => {
  const folder = test.info().outputPath('web');
  await release(folder, 'old');
  const server = express().use(express.static(folder)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  try {
    await page.goto(url);
    await page.waitForFunction(() => navigator.serviceWorker.controller);

    await release(folder, 'new');
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
      .toBe('installed');
    expect(await page.evaluate(async () => (await fetch('/old-chunk.js')).text())).toBe('old');

    await page.close();
    await expect(async () => {
      const next = await context.newPage();
      await next.goto(url);
      expect(await next.title().finally(() => next.close())).toBe('new');
    }).toPass();
  } finally {
    server.close().closeAllConnections();
  }
});
