import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { expect, test as base, type Page } from '@playwright/test';
import { build } from 'esbuild';
import express from 'express';
import { writeServiceWorker } from '@/scripts/lib/serviceWorker';

/** A web build in miniature, whose lazy file replaces the previous release's on the server. */
async function release(name: string) {
  const folder = test.info().outputPath('web');
  await rm(folder, { recursive: true, force: true });
  await mkdir(join(folder, '_expo'), { recursive: true });
  await writeFile(join(folder, '_expo', `${name}.js`), name);
  await writeFile(
    join(folder, 'index.html'),
    `<title>${name}</title><script src="app.js"></script>`,
  );
  await build({
    entryPoints: ['device/appUpdate.web.ts'],
    bundle: true,
    globalName: 'app',
    footer: { js: `navigator.serviceWorker.register('/sw.js')` },
    outfile: join(folder, 'app.js'),
  });
  await writeServiceWorker(folder);
}

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  baseURL: async ({}, provide, info) => {
    const server = express()
      .use(express.static(info.outputPath('web')))
      .listen(0, '127.0.0.1');
    await once(server, 'listening');
    await provide(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
    server.close().closeAllConnections();
  },
});

/** Leaves the page on the old release, and the server on the new one. */
async function upgradeUnder(page: Page) {
  await release('old');
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await release('new');
}

const lookForUpdate = (page: Page) =>
  page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
const oldFile = (page: Page) => page.evaluate(async () => (await fetch('/_expo/old.js')).text());

test('an upgrade leaves an open page its files, and arrives once that page has closed', async ({
  page,
  context,
}) => {
  await upgradeUnder(page);
  await lookForUpdate(page);
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  expect(await oldFile(page)).toBe('old');

  await page.close();
  await expect(async () => {
    const next = await context.newPage();
    await next.goto('/');
    expect(await next.title().finally(() => next.close())).toBe('new');
  }).toPass();
});

test('Update switches to the new app, but not to half of it, or over unsaved changes', async ({
  page,
}) => {
  await upgradeUnder(page);
  const update = (isSafe) => page.evaluate((answer) => app.updateApp(async () => answer), isSafe);
  await rm(test.info().outputPath('web', '_expo'), { recursive: true });
  await expect(update(true)).rejects.toThrow('could not be fetched');

  await release('new');
  expect(await update(false)).toBe('unsafe');
  await expect(page).toHaveTitle('old');
  await page.evaluate(() => void app.updateApp(async () => true));
  await expect(page).toHaveTitle('new');
});
