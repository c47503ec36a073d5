import { expect, type Page } from '@playwright/test';

type Scope = Pick<Page, 'getByRole'>;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

/** A field of the screen in view. Screens behind it may have fields of the same name. */
export const field = (scope: Scope, name: string) =>
  scope.getByRole('textbox', { name, exact: true });

/** Text of the screen in view. Playwright would take a transparent page for a visible one. */
export const shown = (page: Page, text: string | RegExp) =>
  page
    .getByText(text)
    .filter({ visible: true })
    .and(page.locator(':not([data-testid=page-behind] *)'));

export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).tap();

/** From Leagues and back to it. Works offline, where it leaves one change waiting. */
export async function createLeague(page: Page, name: string) {
  await button(page, 'Create league').tap();
  await field(page, 'Name').fill(name);
  await button(page, 'Save').tap();
  await expect(heading(page, name)).toBeVisible();
  await button(page, 'Back').tap();
  await expect(button(page, name)).toBeVisible();
}

/** Every key and value that the app has stored in this browser. */
export function storedText(page: Page) {
  return page.evaluate(async () => {
    const done = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('youth-sports-tryout'));
    const store = database.transaction('values').objectStore('values');
    const stored = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
    database.close();
    return JSON.stringify([stored, localStorage]);
  });
}
