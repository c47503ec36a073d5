import { chromium, expect } from '@playwright/test';
import { launchOptions, PHONE } from '@/scripts/lib/browser';
import { withLink } from './support/link';
import { goOffline, signIn, test } from './support/people';
import { chip, openScoring } from './support/scoring';
import { serverUrl } from './support/server';

test('a rating outlives a kill -9 of the browser 100 ms after it shows', async () => {
  const launch = () =>
    withLink((link) =>
      chromium.launchPersistentContext(test.info().outputPath('profile'), {
        ...link,
        ...launchOptions(),
        baseURL: serverUrl(),
        viewport: PHONE,
        hasTouch: true,
      }),
    );
  const first = await launch();
  const page = await first.newPage();
  const league = await openScoring(page);
  const system = await first.browser()!.newBrowserCDPSession();
  const { processInfo } = await system.send('SystemInfo.getProcessInfo');
  await goOffline(page);

  await chip(page, 'Sprint 40m: 4').tap();
  await expect(chip(page, 'Sprint 40m: 4')).toBeChecked();
  await page.waitForTimeout(100);
  // Playwright makes the browser the leader of a process group of its own.
  process.kill(-processInfo.find(({ type }) => type === 'browser')!.id, 'SIGKILL');
  await first.waitForEvent('close');
  expect(await league.values()).toEqual([]);

  const second = await launch();
  try {
    // Chromium saves localStorage seconds late, so a sign-in this new may or may not be there.
    await signIn(await second.newPage(), league.owner);
    await expect.poll(league.values).toEqual([4]);
  } finally {
    await second.close();
  }
});
