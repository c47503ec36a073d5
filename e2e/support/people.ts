import {
  expect,
  test as base,
  type Browser,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { encodeSession, SESSION_KEY } from '@/device/storedSession';
import { apiCaller, enter, newcomer, PASSWORD } from '@/scripts/lib/apiCaller';
import { setSignal, withLink } from './link';
import { serverUrl } from './server';
import { waitForSheets } from './sheets';

export const SMALL_PHONE = { width: 320, height: 568 };

/** A new account on the real server. Its `call` sends its token, and throws on an error status. */
export async function signUp(displayName = 'Sample Owner') {
  const { user, call } = await enter(serverUrl(), 'signup', newcomer(displayName));
  return { email: user.email, user, call };
}

export type Person = Awaited<ReturnType<typeof signUp>>;

async function signInByForm(page: Page, email: string) {
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).tap();
}

async function openSignedIn(page: Page, email: string, path: string) {
  const session = await apiCaller(serverUrl())('POST', '/auth/login', {
    email,
    password: PASSWORD,
  });
  const storing = await page.addInitScript(
    ([key, value]) => localStorage.setItem(key, value),
    [SESSION_KEY, encodeSession(session)],
  );
  await waitForSheets(page);
  await page.goto(path);
  await storing.dispose();
}

/**
 * Ends on Leagues, or at `path`. A new page starts with a session stored, which is quick. One that
 * has shown the app uses the form, so that signing in after someone else is tested as people do it.
 */
export async function signIn(page: Page, { email }: Person, path = '/') {
  const isNew = page.url() === 'about:blank';
  await (isNew ? openSignedIn(page, email, path) : signInByForm(page, email));
  if (isNew && path !== '/') return;
  await expect(page.getByRole('tab', { name: 'Leagues' })).toBeVisible();
  if (path !== '/') await page.goto(path);
}

/** Takes the signal away, once the page could be reloaded without it. */
export async function goOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await setSignal(page.context(), false);
}

export const goOnline = (page: Page) => setSignal(page.context(), true);

async function openDevice(browser: Browser, person: Person, options: BrowserContextOptions) {
  const context = await withLink((link) => browser.newContext({ ...options, ...link }));
  const page = await context.newPage();
  await signIn(page, person);
  return page;
}

/** Adds `device(person)`: another browser, signed in, that is closed after the test. */
export const test = base.extend<{
  device: (person: Person, options?: BrowserContextOptions) => Promise<Page>;
}>({
  context: async ({ browser }, provide) => {
    const context = await withLink((link) => browser.newContext(link));
    await provide(context);
    await context.close();
  },
  device: async ({ browser }, provide) => {
    const pages: Page[] = [];
    await provide(async (person, options = {}) => {
      pages.push(await openDevice(browser, person, options));
      return pages.at(-1)!;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});
