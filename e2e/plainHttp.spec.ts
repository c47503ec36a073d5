import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { WEB_BUILD } from '@/scripts/lib/paths';
import { setSignal } from './support/link';
import { test } from './support/people';
import { openScoring, tab } from './support/scoring';
import { button } from './support/screens';

// Under a name other than localhost, the browser gives the page no service worker.
test.use({ baseURL: process.env.E2E_URL?.replace(/\/\/[^:]+/, '//laptop.test') });

test('over plain http, a screen that was never opened opens offline', async ({ page, context }) => {
  const league = await openScoring(page);
  expect(await page.evaluate(() => 'serviceWorker' in navigator)).toBe(false);
  const scripts = readdirSync(join(WEB_BUILD, 'scripts')).filter((name) => name.endsWith('.js'));
  const fetched = () =>
    page.evaluate(() =>
      performance.getEntriesByType('resource').map(({ name }) => name.split('/').pop()),
    );
  await expect.poll(fetched).toEqual(expect.arrayContaining(scripts));
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await setSignal(context, false);

  await tab(page, 'By skill').tap();
  await page.getByRole('checkbox', { name: /: 4$/ }).first().tap();
  await tab(page, 'Account').tap();
  await expect(button(page, 'Sign out')).toBeVisible();
  await setSignal(context, true);
  await expect.poll(league.values).toEqual([4]);
});
