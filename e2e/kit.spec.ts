import { expect, type Locator } from '@playwright/test';
import { settled } from '@/scripts/lib/finger';
import { SMALL_PHONE, test } from './support/people';
import { chip, next, openScoring, openTryout, undo } from './support/scoring';
import { button, field, shown } from './support/screens';

const edges = (element: Locator) => element.evaluate((node) => node.getBoundingClientRect());

test('a toast neither covers nor moves scoring’s controls or a main button', async ({ page }) => {
  const { leaguePath } = await openScoring(page);
  const toast = page.getByTestId('toast');
  const before = await next(page).boundingBox();
  for (const name of ['Agility: 3', 'Agility: 4']) await chip(page, name).tap();
  await undo(page).tap();
  const { top } = await edges(toast);
  expect(await next(page).boundingBox()).toEqual(before);
  for (const control of [next(page), undo(page), chip(page, 'Accuracy: 3')]) {
    expect((await edges(control)).bottom).toBeLessThanOrEqual(top);
  }

  await page.setViewportSize(SMALL_PHONE);
  await page.goto(`${leaguePath}/athletes`);
  await button(page, /Mina Okoro/).tap();
  await field(page, 'First name').fill('Wilhelmina '.repeat(5));
  await button(page, 'Save').tap();
  const main = await edges(button(page, 'Import CSV'));
  expect((await edges(toast)).bottom).toBeLessThanOrEqual(main.top);
});

test('the longest bib is whole in its badge', async ({ page }) => {
  const bib = 'W'.repeat(12);
  await page.setViewportSize(SMALL_PHONE);
  await openTryout(page, { athletes: [{ firstName: 'Mina', lastName: 'Okoro', bib }] });
  const text = shown(page, bib);
  await expect(text).toBeInViewport({ ratio: 1 });
  expect(await text.evaluate((node) => node.scrollWidth - node.clientWidth)).toBe(0);
});

test('Space and Enter each press a chip once', async ({ page }) => {
  const { values } = await openScoring(page);
  await settled(page);
  await chip(page, 'Agility: 3').press('Space');
  await chip(page, 'Accuracy: 5').press('Enter');
  await expect.poll(values).toEqual([3, 5]);
});
