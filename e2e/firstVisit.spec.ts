import { expect, type Page } from '@playwright/test';
import { bytesToForm, FIRST_VISIT_BYTES, INVITE_PATH } from '@/scripts/lib/firstVisit';
import { expectAccessible } from './support/axe';
import { signIn, signUp, test } from './support/people';
import { button, heading } from './support/screens';

const loading = (page: Page) => page.getByRole('heading', { name: /^Loading/ });
const password = (page: Page) => page.getByLabel('Password', { exact: true }).last();

/** Keeps these files on their way until the returned function is called. */
async function holdBack(page: Page, files: RegExp) {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(files, (route) => released.then(() => route.continue()));
  return release;
}

test('an invite reaches its form within the budget of bytes', async ({ page }) => {
  // On a busy machine, what follows the form could otherwise start before the count ends.
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(60_000);
  const bytes = await bytesToForm(page);
  expect(bytes).toBeGreaterThan(FIRST_VISIT_BYTES / 2);
  expect(bytes).toBeLessThanOrEqual(FIRST_VISIT_BYTES);
});

test('it says that it is loading, then fetches the form, its fonts, the next screens and the rest', async ({
  page,
}) => {
  const asked: string[] = [];
  page.on('request', (request) => asked.push(request.url()));
  const askedFor = (file: RegExp) => asked.some((url) => file.test(url));
  const hasWorker = () =>
    page.evaluate(async () => !!(await navigator.serviceWorker.getRegistration()));
  const sendScripts = await holdBack(page, /\.js$/);
  const sendFonts = await holdBack(page, /\.woff2$/);
  const sendScreens = await holdBack(page, /signedIn/);
  await page.clock.install();

  await page.goto(INVITE_PATH, { waitUntil: 'commit' });
  await expect(loading(page)).toBeVisible();
  expect(askedFor(/woff2/)).toBe(false);

  sendScripts();
  await expect(password(page)).toBeVisible();
  await expect(loading(page)).toBeHidden();
  await page.clock.fastForward(5000);
  expect([askedFor(/signedIn/), await hasWorker()]).toEqual([false, false]);

  sendFonts();
  await expect.poll(() => askedFor(/signedIn/)).toBe(true);
  await page.clock.fastForward(5000);
  expect(await hasWorker()).toBe(false);

  sendScreens();
  await expect.poll(hasWorker).toBe(true);
});

test('a download that breaks off says so', async ({ page }) => {
  await page.route(/libraries/, (route) => route.abort());
  await page.goto(INVITE_PATH, { waitUntil: 'commit' });
  await expect(heading(page, 'No connection')).toBeVisible();
});

test('a script that a chat app adds is not taken for a broken download', async ({ page }) => {
  const sendScripts = await holdBack(page, /libraries/);
  const checked = page.waitForResponse(/browser-check/).then((response) => response.finished());
  await page.goto(INVITE_PATH, { waitUntil: 'commit' });
  await checked;
  await expect(loading(page)).toBeVisible();
  await expect(page.addScriptTag({ url: 'data:text/javascript,' })).rejects.toThrow();
  await expect(loading(page)).toBeVisible();
  sendScripts();
  await expect(password(page)).toBeVisible();
});

test.describe(() => {
  test.use({ serviceWorkers: 'block' });

  test('a sign-in outlasts a signal that goes before the next screens arrive', async ({ page }) => {
    await page.route(/signedIn/, (route) => route.abort());
    await signIn(page, await signUp(), '/app/leagues');
    await expect(page.getByText(/^The rest of the app has not arrived/)).toBeVisible();
    await page.unrouteAll();
    await button(page, 'Try again').tap();
    await expect(heading(page, 'No leagues yet')).toBeVisible();
  });
});

const UNFIT = {
  'iOS 15.3': ['is too old', 'delete window.BroadcastChannel'],
  'Chrome 96': ['is too old', 'delete Array.prototype.findLastIndex'],
  'a browser with site data blocked': [
    'blocks storage',
    `Object.defineProperty(window, 'localStorage', {
      get() { throw new DOMException('Access is denied.', 'SecurityError'); },
    })`,
  ],
  'a browser without IndexedDB': ['blocks storage', 'delete window.indexedDB'],
};
for (const [browser, [fault, standIn]] of Object.entries(UNFIT)) {
  test(`${browser} is told what to do, and the app does not start`, async ({ page }) => {
    await page.addInitScript(standIn);
    await page.goto(INVITE_PATH, { waitUntil: 'commit' });
    await expect(heading(page, `This browser ${fault}`)).toBeVisible();
    await expect(page.getByText(/^Update it|Allow cookies and site data/)).toBeVisible();
    await expectAccessible(page);
    await expect(page.locator('#root')).toBeEmpty();
    expect(page.url()).toContain(INVITE_PATH);
  });
}

test('a browser whose database will not open is not told to unlock the device', async ({
  page,
}) => {
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new DOMException('The user denied permission to access the database.', 'UnknownError');
    };
  });
  await signIn(page, await signUp(), '/app/leagues');
  await expect(page.getByText(/let this site store data in the browser’s settings/)).toBeVisible();
});
