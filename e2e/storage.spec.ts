import { expect, type Page } from '@playwright/test';
import { goOffline, goOnline, test } from './support/people';
import { chip, openScoring, openTryout, score } from './support/scoring';
import { button, openTab, shown, storedText } from './support/screens';

const NOT_READY = 'Not ready for offline';

/** Lets a test reach the page's connections to IndexedDB, and fail its writes until the next reload. */
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    const faults = ((window as any).faults = { connections: new Set(), keys: null, name: '' });
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      faults.connections.add(this.transaction.db);
      if (faults.keys && String(key).includes(faults.keys)) throw new DOMException('', faults.name);
      return put.call(this, value, key);
    };
  }),
);

const failWrites = (page: Page, keys: string | null, name = 'UnknownError') =>
  page.evaluate((fault) => void Object.assign((window as any).faults, fault), { keys, name });

const closeConnections = (page: Page) =>
  page.evaluate(() => (window as any).faults.connections.forEach((database) => database.close()));

/** As WebKit leaves a page once its network process has died. */
async function killIndexedDb(page: Page) {
  await page.evaluate(() => {
    indexedDB.open = () => {
      throw new DOMException('Connection to Indexed Database server lost.', 'UnknownError');
    };
  });
  await closeConnections(page);
}

async function clearIndexedDb(page: Page) {
  const browser = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await browser.send('Storage.clearDataForOrigin', { origin, storageTypes: 'indexeddb' });
}

const deleteDatabase = (page: Page) =>
  page.evaluate(
    () => new Promise((done) => (indexedDB.deleteDatabase('youth-sports-tryout').onsuccess = done)),
  );

async function restartOnceReady(page: Page) {
  await openTab(page, 'Leagues');
  await expect(button(page, 'Export CSV')).toBeVisible();
  await expect(shown(page, NOT_READY)).toBeHidden();
  await page.reload();
  await score(page, 'Mina Okoro');
}

const LOSSES = {
  dies: killIndexedDb,
  'is closed': closeConnections,
  'is cleared': clearIndexedDb,
  'is deleted': deleteDatabase,
};
for (const [what, strike] of Object.entries(LOSSES)) {
  test(`Rule 22: IndexedDB ${what} under the page, yet the tryout reopens and all ratings arrive`, async ({
    page,
  }) => {
    const league = await openScoring(page);
    await goOffline(page);
    await chip(page, 'Sprint 40m: 4').tap();
    await expect.poll(() => storedText(page)).toContain('/queue/');
    await strike(page);
    for (const name of ['Agility: 2', 'Accuracy: 5']) await chip(page, name).tap();
    await restartOnceReady(page);
    await expect(chip(page, 'Sprint 40m: 4')).toBeChecked();
    await goOnline(page);
    await expect.poll(league.values).toEqual([2, 4, 5]);
  });
}

test('Rule 22: after a moment of full disk, the tryout reopens with no signal', async ({
  page,
}) => {
  await openScoring(page);
  await goOffline(page);
  await failWrites(page, '/', 'QuotaExceededError');
  await chip(page, 'Sprint 40m: 4').tap();
  await expect(shown(page, /^This device is full.*Free some space/)).toBeVisible();
  await failWrites(page, null);
  await restartOnceReady(page);
  await expect(chip(page, 'Sprint 40m: 4')).toBeChecked();
});

test('Rule 3: storage that is broken is not called full', async ({ page }) => {
  await openScoring(page);
  await goOffline(page);
  await failWrites(page, '/');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('', 'QuotaExceededError');
    };
  });
  await chip(page, 'Sprint 40m: 4').tap();
  await expect(shown(page, /^This device’s storage is not working/)).toBeVisible();
});

test('Rule 22: a tryout whose opening could not be stored is not called ready', async ({
  page,
}) => {
  const league = await openTryout(page, { status: 'draft' });
  await failWrites(page, '/copy/', 'QuotaExceededError');
  await league.setStatus('open');
  await expect(shown(page, /Not ready for offline: .* not stored on this device/)).toBeVisible();
  await goOffline(page);
  await expect(shown(page, /^Offline/)).toBeVisible();
  await expect(shown(page, NOT_READY)).toBeVisible();
  await failWrites(page, null);
  await expect(shown(page, NOT_READY)).toBeHidden();
  await page.reload();
  await button(page, 'Mina Okoro').tap();
  await chip(page, 'Sprint 40m: 4').tap();
  await expect(chip(page, 'Sprint 40m: 4')).toBeChecked();
});
