import { readdirSync } from 'node:fs';
import { join, relative } from 'node:path';
import { expect, test, type Page } from '@playwright/test';
import { WEB_BUILD } from '@/scripts/lib/paths';

const NOT_FOR_THE_PAGE = ['sw.js', 'metadata.json', 'inputs-hash'];

async function visitOnce(page: Page) {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

function statusOf(page: Page, path: string) {
  return page.evaluate((url) => fetch(url).then(({ status }) => status, String), path);
}

test('after one visit, every file of the app and every screen address works offline', async ({
  page,
  context,
}) => {
  await visitOnce(page);
  await context.setOffline(true);

  const files = readdirSync(WEB_BUILD, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !NOT_FOR_THE_PAGE.includes(entry.name))
    .map((entry) => `/${relative(WEB_BUILD, join(entry.parentPath, entry.name))}`);
  expect(files).toContain('/index.html');
  for (const file of files) expect(await statusOf(page, file), file).toBe(200);

  for (const address of ['/', '/?from=bookmark', '/app/leagues']) {
    expect((await page.goto(address))?.fromServiceWorker(), address).toBe(true);
    await expect(page.locator('#root > *').first()).toBeAttached();
  }
});

test('the service worker never answers for the API', async ({ page, context }) => {
  await visitOnce(page);
  expect((await page.goto('/health'))?.fromServiceWorker()).toBe(false);

  await page.goto('/');
  expect(await statusOf(page, '/health')).toBe(200);
  await context.setOffline(true);
  expect(await statusOf(page, '/health')).toMatch(/Failed to fetch/);
});
