import { chromium, expect, type Page } from '@playwright/test';
import { SENDING } from '@/device/workerSession';
import { launchOptions, PHONE } from '@/scripts/lib/browser';
import { setSignal, withLink } from './support/link';
import { goOffline, test } from './support/people';
import { chip, openScoring } from './support/scoring';
import { serverUrl } from './support/server';

const advice = (page: Page) => page.getByText(/Put this app on your Home Screen/);

/** Playwright's usual browser is a private one, which installs nothing. */
async function withProfile(work: (page: Page) => Promise<void>) {
  const context = await withLink((link) =>
    chromium.launchPersistentContext(test.info().outputPath('profile'), {
      ...link,
      ...launchOptions(),
      // The full browser: the headless shell has no installing.
      channel: 'chromium',
      baseURL: serverUrl(),
      viewport: PHONE,
      hasTouch: true,
    }),
  );
  await work(context.pages()[0]).finally(() => context.close());
}

test('Chromium reports the app as installable', () =>
  withProfile(async (page) => {
    const devTools = await page.context().newCDPSession(page);
    const errors = async () =>
      (await devTools.send('Page.getInstallabilityErrors')).installabilityErrors;
    await page.goto('/health');
    expect(await errors()).not.toEqual([]);
    await page.goto('/');
    await expect.poll(errors).toEqual([]);
  }));

test('waiting ratings are sent after the page has closed, and never beside an open page', () =>
  withProfile(async (spare) => {
    const context = spare.context();
    const page = await context.newPage();
    const league = await openScoring(page);
    await spare.goto('/health');
    const devTools = await context.newCDPSession(spare);
    const registered = new Promise<string>((resolve) =>
      devTools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [first] }) => {
        if (first) resolve(first.registrationId);
      }),
    );
    await devTools.send('ServiceWorker.enable');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const sync = { origin: serverUrl(), registrationId: await registered, tag: SENDING };
    const wakeWorker = () =>
      devTools.send('ServiceWorker.dispatchSyncEvent', { ...sync, lastChance: false });

    // Only the page is cut off, so a worker that did not wait its turn would get through.
    const pageTools = await context.newCDPSession(page);
    await pageTools.send('Network.enable');
    await pageTools.send('Network.setBlockedURLs', { urls: ['*/sync*', '*/socket.io/*'] });
    await page.routeWebSocket(/./, (socket) => socket.close());
    await page.reload();
    await chip(page, 'Sprint 40m: 4').tap();
    await chip(page, 'Agility: 2').tap();
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).sync.getTags()))
      .toEqual([SENDING]);
    await wakeWorker();
    await page.waitForTimeout(1000);
    expect(await league.values()).toEqual([]);

    await page.close();
    await wakeWorker();
    await expect.poll(league.values).toEqual([2, 4]);

    const next = await context.newPage();
    await setSignal(context, false);
    await next.goto('/app/score');
    await expect(chip(next, 'Sprint 40m: 4')).toBeChecked();
  }));

test('Sign in says how to install, but never to someone whose ratings wait here', async ({
  page,
}) => {
  await page.addInitScript(() => Object.assign(navigator, { standalone: false }));
  await page.goto('/');
  await expect(advice(page)).toContainText('Tap Share, then Add to Home Screen');
  await expect(advice(page)).toBeInViewport({ ratio: 1 });

  await openScoring(page);
  await goOffline(page);
  await chip(page, 'Sprint 40m: 4').tap();
  await expect(page.getByText(/1 change waiting/).last()).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('youth-sports-tryout.session'));
  await page.goto('/');
  await expect(page.getByLabel('Email', { exact: true })).toBeVisible();
  await page.waitForTimeout(1000);
  await expect(advice(page)).toBeHidden();
});

test('a wake lock that was refused or dropped is asked for again on the next tap', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.locks = [];
    // As Safari does.
    navigator.wakeLock.request = async () => {
      if (!window.event?.target.closest?.('[role=checkbox]')) throw new Error('Not allowed');
      locks.push(Object.assign(new EventTarget(), { release: () => locks.pop() }));
      return locks.at(-1);
    };
  });
  const held = () => page.evaluate(() => locks.length);
  await openScoring(page);
  expect(await held()).toBe(0);
  await chip(page, 'Sprint 40m: 4').tap();
  await chip(page, 'Sprint 40m: 3').tap();
  expect(await held()).toBe(1);

  await page.evaluate(() => locks.pop().dispatchEvent(new Event('release')));
  await chip(page, 'Sprint 40m: 2').tap();
  expect(await held()).toBe(1);
  await page.getByRole('tab', { name: 'Account' }).tap();
  await expect.poll(held).toBe(0);
});
