import { expect, type Locator, type Page } from '@playwright/test';
import { settled, slideFinger } from '@/scripts/lib/finger';
import { makeLeague, type LeaguePlan } from './league';
import { signIn, signUp } from './people';
import { button, field, heading } from './screens';

export const chip = (page: Page | Locator, name: string) =>
  page.getByRole('checkbox', { name, exact: true });
export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
export const next = (page: Page) => button(page, /^Next athlete/);
export const previous = (page: Page) => button(page, /^Previous athlete/);
export const undo = (page: Page) => button(page, /^Undo/);
export const noteField = (page: Page) => field(page, 'Note');

export const expectUp = (page: Page, name: string) => expect(heading(page, name)).toBeVisible();

/** A new owner's league, with the page on its Tryout screen. */
export async function openTryout(page: Page, plan?: LeaguePlan) {
  const owner = await signUp();
  const league = await makeLeague(owner, plan);
  await signIn(page, owner, league.tryoutPath);
  await expect(button(page, 'Export CSV')).toBeVisible();
  const values = async () => (await league.ratings()).map(({ value }) => value).sort();
  return { owner, ...league, values };
}

export async function score(page: Page, name: string) {
  await button(page, name).tap();
  await expectUp(page, name);
}

/** The same, with the page on the first athlete, Mina Okoro. */
export async function openScoring(page: Page, plan?: LeaguePlan) {
  const league = await openTryout(page, plan);
  await score(page, 'Mina Okoro');
  // Playwright scrolls about while the touch guard turns its taps away.
  await settled(page);
  return league;
}

/** Resolves once the sheet has stopped sliding. */
export async function openSheet(page: Page, name: string | RegExp) {
  await button(page, name).tap();
  const sheet = page.getByRole('dialog');
  const title = sheet.getByRole('heading').first();
  await expect(title).toBeInViewport();
  await (await title.elementHandle())!.waitForElementState('stable');
  await settled(page);
  return sheet;
}

/** Drags one finger from the middle of an element. */
export async function drag(page: Page, from: Locator, across: number, down = 0) {
  const box = (await from.boundingBox())!;
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const letGo = await slideFinger(page, start, { x: across, y: down });
  // A finger that rests before it lifts leaves no fling to swallow the next tap.
  await page.waitForTimeout(150);
  await letGo();
}
