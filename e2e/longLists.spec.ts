import { expect, type Page } from '@playwright/test';
import { TABLET } from '@/scripts/lib/browser';
import { chooseFile } from './support/files';
import { test } from './support/people';
import { chip, openTryout, score } from './support/scoring';
import { button, heading, openTab } from './support/screens';

const ATHLETES = 600;
const rows = (page: Page) => page.locator('[aria-label^="Player"]');

/** A hidden screen measures nothing, and a list that believed it would draw every row. */
async function expectFewRows(page: Page) {
  await page.waitForTimeout(500);
  expect(await rows(page).count()).toBeLessThan(ATHLETES / 5);
}

async function scrollTo(page: Page, name: string) {
  await page.mouse.move(TABLET.width / 2, TABLET.height / 2);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(button(page, name)).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass({ intervals: [0] });
}

test('a long list behind another screen draws few rows, and keeps its place', async ({ page }) => {
  await page.setViewportSize(TABLET);
  const league = await openTryout(page, { athletes: [] });
  await button(page, 'Add athletes').tap();
  await button(page, 'Import CSV').tap();
  const lines = Array.from({ length: ATHLETES }, (_, at) => `Player,No${1000 + at},${at + 1}`);
  await chooseFile(page, ['First name,Last name,Bib', ...lines].join('\n'));
  await button(page, 'Continue').tap();
  await button(page, 'Import').tap();
  await expect(page).toHaveURL(/athletes$/);
  await expect(button(page, 'Player No1000')).toBeInViewport();
  await expectFewRows(page);

  await page.goto(league.tryoutPath);
  await expect(button(page, 'Player No1000')).toBeVisible();
  await scrollTo(page, 'Player No1040');
  await score(page, 'Player No1040');
  await chip(page, 'Agility: 4').tap();
  await expectFewRows(page);

  await openTab(page, 'Leagues');
  await expect(heading(page, 'Day one')).toBeVisible();
  await expect(button(page, 'Player No1040')).toBeInViewport();
  await expect(button(page, 'Player No1040')).toContainText('1 of 3 rated');

  await scrollTo(page, 'Player No1080');
  await score(page, 'Player No1080');
  await expect(button(page, 'Player No1080')).toBeInViewport();
  await expectFewRows(page);
});
