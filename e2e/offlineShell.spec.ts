import { readdirSync } from 'node:fs';
import { join, relative } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { WEB_BUILD } from '@/scripts/lib/paths';
import { goOffline, test } from './support/people';

const NOT_FOR_THE_PAGE = /^(sw\b.*|metadata\.json|inputs-hash)$|\.(br|gzip)$/;

async function visitOnce(page: Page) {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

function statusOf(page: Page, path: string) {
  return page.evaluate((url) => fetch(url).then(({ status }) => status, String), path);
}

test('after one visit, every file of the app and every screen address works offline', async ({
  page,
}) => {
  await visitOnce(page);
  await goOffline(page);

  const files = readdirSync(WEB_BUILD, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !NOT_FOR_THE_PAGE.test(entry.name))
    .map((entry) => `/${relative(WEB_BUILD, join(entry.parentPath, entry.name))}`);
  expect(files).toContain('/index.html');
  for (const file of files) expect(await statusOf(page, file), file).toBe(200);

  for (const address of ['/', '/?from=bookmark', '/app/leagues']) {
    expect((await page.goto(address))?.fromServiceWorker(), address).toBe(true);
    await expect(page.locator('#root > *').first()).toBeAttached();
  }
});

test('the service worker never answers for the API', async ({ page }) => {
  await visitOnce(page);
  expect((await page.goto('/health'))?.fromServiceWorker()).toBe(false);

  await page.goto('/');
  expect(await statusOf(page, '/health')).toBe(200);
  await goOffline(page);
  expect(await statusOf(page, '/health')).toMatch(/Failed to fetch/);
});

test('a name outside Western Europe’s letters gets the app’s own font, offline too', async ({
  page,
}) => {
  await visitOnce(page);
  await goOffline(page);
  for (const name of ['Łukasz', 'Nguyễn', 'Олена', 'Νίκος', 'Zoë']) {
    // A letter that the font lacked would be as wide as the fallback makes it.
    const widths = await page.evaluate(async (text) => {
      await document.fonts.load('16px Manrope-Bold', text);
      const canvas = document.createElement('canvas').getContext('2d')!;
      return ['monospace', 'serif'].map((fallback) => {
        canvas.font = `16px Manrope-Bold, ${fallback}`;
        return canvas.measureText(text).width;
      });
    }, name);
    expect(widths[0], name).toBe(widths[1]);
  }
});
