import { expect } from '@playwright/test';
import { expectAccessible } from './support/axe';
import { makeLeague } from './support/league';
import { goOffline, signIn, signUp, test } from './support/people';
import { button, createLeague, field, heading, openTab, shown } from './support/screens';

test('addresses survive a reload and follow Back, with no fault in the console', async ({
  page,
}) => {
  const faults: string[] = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on('console', (line) => line.type() === 'error' && faults.push(line.text()));
  const owner = await signUp();
  const { leaguePath } = await makeLeague(owner);
  await signIn(page, owner);

  await button(page, 'Spring U10').tap();
  await button(page, 'Coaches').tap();
  await expect(page).toHaveURL(`${leaguePath}/coaches`);
  await page.goBack();
  await expect(heading(page, 'Spring U10')).toBeVisible();
  await page.goForward();
  await expect(heading(page, 'Coaches')).toBeVisible();

  await page.reload();
  await expect(heading(page, 'Coaches')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(heading(page, 'Leagues')).toBeVisible();
  expect(faults).toEqual([]);
});

test('screens behind the current one are out of reach', async ({ page }) => {
  const owner = await signUp();
  await makeLeague(owner);
  await signIn(page, owner);
  await button(page, 'Spring U10').tap();
  await button(page, 'Edit').tap();
  await expect(page.getByRole('heading')).toHaveText(['Edit league']);
  await expect(page.getByRole('tab')).toHaveCount(0);

  await button(page, 'Back').tap();
  await openTab(page, 'Account');
  await expect(page.getByRole('heading')).toHaveText(['Account']);
  await expect(shown(page, 'Day one')).toHaveCount(0);
});

test('a screen that was never opened loads offline', async ({ page }) => {
  const owner = await signUp();
  await makeLeague(owner);
  await signIn(page, owner);
  await expect(button(page, 'Spring U10')).toBeVisible();
  await goOffline(page);

  await button(page, 'Spring U10').tap();
  await button(page, 'Coaches').tap();
  await expect(shown(page, 'Invite codes need a connection.')).toBeVisible();
  await expect(shown(page, /^Joined/)).toBeVisible();
});

test('the browser’s Back asks before it drops typed text', async ({ page }) => {
  await signIn(page, await signUp());
  await button(page, 'Create league').tap();
  await field(page, 'Name').fill('Half typed');
  await page.goBack();
  await button(page, 'Keep editing').tap();
  await expect(field(page, 'Name')).toHaveValue('Half typed');

  await button(page, 'Back').tap();
  await button(page, 'Discard').tap();
  await expect(heading(page, 'No leagues yet')).toBeVisible();
});

test('the error screen offers a way back, and loses nothing', async ({ device }) => {
  const owner = await signUp();
  const page = await device(owner, { serviceWorkers: 'block' });
  await page.route(/\/sync$|JoinScreen/, (route) => route.abort());
  await createLeague(page, 'Still waiting');

  await button(page, 'Join with code').tap();
  await expect(heading(page, 'Something went wrong')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back to leagues').tap();
  await expect(button(page, 'Still waiting')).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Join with code').tap();
  await expect(heading(page, 'Join league')).toBeVisible();
  await expect.poll(async () => (await owner.call('GET', '/leagues')).leagues).toHaveLength(1);
});
