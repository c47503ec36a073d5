import {
  expect,
  test as base,
  type Browser,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { enter, newcomer, PASSWORD } from '@/scripts/lib/apiCaller';
import { serverUrl } from './server';

export const SMALL_PHONE = { width: 320, height: 568 };

/** A new account on the real server. Its `call` sends its token, and throws on an error status. */
export async function signUp(displayName = 'Sample Owner') {
  const { user, call } = await enter(serverUrl(), 'signup', newcomer(displayName));
  return { email: user.email, user, call };
}

export type Person = Awaited<ReturnType<typeof signUp>>;

export async function signIn(page: Page, { email }: Person) {
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).tap();
  await expect(page.getByRole('tab', { name: 'Leagues' })).toBeVisible();
}

/** Takes the signal away, once the page could be reloaded without it. */
export async function goOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}

export const goOnline = (page: Page) => page.context().setOffline(false);

async function openDevice(browser: Browser, person: Person, options: BrowserContextOptions) {
  const page = await (await browser.newContext(options)).newPage();
  await signIn(page, person);
  return page;
}

/** Adds `device(person)`: another browser, signed in, that is closed after the test. */
export const test = base.extend<{
  device: (person: Person, options?: BrowserContextOptions) => Promise<Page>;
}>({
  device: async ({ browser }, provide) => {
    const pages: Page[] = [];
    await provide(async (person, options = {}) => {
      pages.push(await openDevice(browser, person, options));
      return pages.at(-1)!;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});
