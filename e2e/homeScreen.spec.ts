import { expect, type Page } from '@playwright/test';
import { settled } from '@/scripts/lib/finger';
import { goOffline, goOnline, test } from './support/people';
import { chip, openTryout, score } from './support/scoring';
import { button, heading, shown } from './support/screens';

const KEEP_OPEN = 'Keep this tab open until this clears';

/** An iPhone's Home Screen app. Its share sheet opens once for each tap, unless the tap is stale. */
function asHomeScreenApp(page: Page) {
  return page.addInitScript(() => {
    const sheet = (window.sheet = { files: [], hasTap: false, staleTaps: 0, isCancelled: false });
    addEventListener('touchend', () => (sheet.hasTap = sheet.staleTaps-- <= 0), true);
    const { matchMedia } = window;
    window.matchMedia = (query) => matchMedia(query.includes('standalone') ? 'all' : query);
    navigator.standalone = true;
    navigator.share = async ({ files: [file] }) => {
      if (!sheet.hasTap) throw new DOMException('No tap', 'NotAllowedError');
      sheet.hasTap = false;
      sheet.files.push({ name: file.name, type: file.type, text: await file.text() });
      if (sheet.isCancelled) throw new DOMException('Closed', 'AbortError');
    };
  });
}

const sharedFiles = (page: Page) => () => page.evaluate(() => sheet.files);

async function tap(page: Page, name: string) {
  await expect(button(page, name)).toBeVisible();
  await settled(page);
  await button(page, name).tap();
}

async function rateOffline(page: Page) {
  await goOffline(page);
  await score(page, 'Mina Okoro');
  await settled(page);
  await chip(page, 'Agility: 4').tap();
  await expect(shown(page, 'Offline – 1 change waiting')).toBeVisible();
}

test('in an iPhone’s Home Screen app, every file goes to the share sheet', async ({ page }) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await asHomeScreenApp(page);
  const league = await openTryout(page);
  await rateOffline(page);
  // A rating after the closing is refused, which gives Not saved something to export.
  await league.setStatus('closed');
  await settled(page);
  await chip(page, 'Sprint 40m: 2').tap();
  await goOnline(page);
  await tap(page, 'Review');
  await tap(page, 'Export');
  await expect
    .poll(sharedFiles(page))
    .toMatchObject([{ name: expect.stringMatching(/^Not saved.*csv$/), type: 'text/csv' }]);

  await page.goto(`${league.leaguePath}/tryout-editor?tryoutId=${league.tryoutId}`);
  await tap(page, 'Share form');
  await expect
    .poll(sharedFiles(page))
    .toMatchObject([{ text: expect.stringContaining('Agility') }]);

  await page.goto(`${league.tryoutPath}/export`);
  await tap(page, 'Export CSV');
  await expect
    .poll(sharedFiles(page))
    .toMatchObject([
      { name: 'Spring U10-Day one-2027-03-14.csv', text: expect.stringContaining('José,Peña,12') },
    ]);
  expect(downloads).toEqual([]);
});

test('an export that outlasts its tap asks for another, and a closed share sheet is no failure', async ({
  page,
}) => {
  await asHomeScreenApp(page);
  await openTryout(page);
  await tap(page, 'Export CSV');
  await expect(heading(page, 'Export')).toBeVisible();
  await page.evaluate(() => Object.assign(sheet, { staleTaps: 1, isCancelled: true }));
  await tap(page, 'Export CSV');
  await expect(heading(page, 'Your file is ready')).toBeVisible();
  expect(await sharedFiles(page)()).toEqual([]);
  await tap(page, 'Share');
  await expect.poll(sharedFiles(page)).toHaveLength(1);
  await expect(button(page, 'Export CSV')).not.toHaveAttribute('aria-busy', 'true');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

// Playwright's browser is a private one.
test('a tab promises only what holds while it is open, and says to keep it so', async ({
  page,
}) => {
  const league = await openTryout(page);
  await expect(shown(page, 'Works offline. Keep this tab open.')).toBeVisible();
  await expect(shown(page, 'Ready to go offline')).toHaveCount(0);
  await rateOffline(page);
  await expect(shown(page, KEEP_OPEN)).toBeInViewport({ ratio: 1 });
  await goOnline(page);
  await expect(shown(page, KEEP_OPEN)).toHaveCount(0);
  expect(await league.values()).toEqual([4]);
});

const LASTING = {
  'on the Home Screen': asHomeScreenApp,
  'where the browser promises to keep its data': (page: Page) =>
    page.addInitScript(() => (navigator.storage.persisted = async () => true)),
  'where the browser agrees to when it is first asked': (page: Page) =>
    page.addInitScript(() => (navigator.storage.persist = async () => true)),
};

for (const [where, setUp] of Object.entries(LASTING)) {
  test(`${where}, the app is ready to go offline`, async ({ page }) => {
    await setUp(page);
    await openTryout(page);
    await expect(shown(page, 'Ready to go offline')).toBeVisible();
    await rateOffline(page);
    await expect(shown(page, KEEP_OPEN)).toHaveCount(0);
  });
}
