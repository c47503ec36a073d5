import { randomUUID } from 'node:crypto';
import {
  test as base,
  type Browser,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { expect } from '@playwright/test';
import { serverUrl } from './server';

export const PASSWORD = 'orange cones at noon';
export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const TABLET = { width: 1180, height: 820 };

async function send(method: string, path: string, body?: unknown, token?: string) {
  const response = await fetch(serverUrl() + path, {
    method,
    body: JSON.stringify(body),
    headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return text && JSON.parse(text);
}

/** A new account on the real server. Its `call` sends its token, and throws on an error status. */
export async function signUp(displayName = 'Sample Owner') {
  const email = `${randomUUID()}@example.org`;
  const session = await send('POST', '/auth/signup', { email, password: PASSWORD, displayName });
  const call = (method: string, path: string, body?: unknown) =>
    send(method, path, body, session.token);
  return { email, user: session.user, call };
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
