import { expect } from '@playwright/test';
import { expectAccessible } from './support/axe';
import { chooseFile } from './support/files';
import { makeLeague } from './support/league';
import { goOffline, goOnline, signIn, signUp, test } from './support/people';
import { button, field } from './support/screens';

const validRows = (count) =>
  Array.from({ length: count }, (_, at) => `Player${at + 1},Sample${at + 1},${at + 1}`);
const roster = (...rows) => ['First name,Last name,Bib', ...rows].join('\r\n');

async function openImport(page) {
  const owner = await signUp();
  const league = await makeLeague(owner, { athletes: [] });
  await signIn(page, owner);
  await button(page, 'Spring U10').tap();
  await button(page, 'Athletes').tap();
  await button(page, 'Import CSV').tap();
  return { owner, league };
}

async function importFile(page, content) {
  await chooseFile(page, content);
  await button(page, 'Continue').tap();
  await button(page, 'Import').tap();
}

test('Acceptance check 3: Import with skips', async ({ page, device }) => {
  const { owner, league } = await openImport(page);
  await expectAccessible(page);
  await chooseFile(page, roster(...validRows(50), 'Ada,,60', 'Bo,,61', 'Cy,Marsh,7'));
  await expect(page.getByRole('table', { name: 'Preview' }).getByRole('row')).toHaveCount(1 + 20);
  await expectAccessible(page);

  await button(page, 'Continue').tap();
  await expect(page.getByText('3 skipped')).toBeVisible();
  await expect(page.getByText(/^Line \d+$/)).toHaveText(['Line 52', 'Line 53', 'Line 54']);
  await expect(page.getByText('Last name is required.')).toHaveCount(2);
  await expect(page.getByText('Bib 7 already belongs to Player7 Sample7 on line 8.')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Import').tap();
  await expect(page.getByText('50 athletes imported, 3 skipped')).toBeVisible();
  await expect(button(page, 'Player1 Sample1')).toBeVisible();
  const other = await device(owner);
  await other.goto(`${league.leaguePath}/athletes`);
  await expect(other.getByText('Spring U10 · 50 athletes')).toBeVisible();
});

test('columns can be chosen by hand, and the others are never sent', async ({ page }) => {
  await openImport(page);
  const sent: string[] = [];
  page.on('request', (request) => sent.push(request.postData() ?? ''));
  await chooseFile(page, 'Called;Kin;Bib;Allergies\nMina;Okoro;007;Peanuts');
  await expect(button(page, 'Continue')).toBeDisabled();
  await button(page, 'First name: Not imported').tap();
  await expect(page.getByRole('radio', { name: 'Called' })).toContainText('Mina');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Called' }).tap();
  await button(page, 'Last name: Not imported').tap();
  await page.getByRole('radio', { name: 'Kin' }).tap();
  await button(page, 'Continue').tap();
  await button(page, 'Import').tap();

  await expect(button(page, 'Mina Okoro')).toContainText('007');
  await expect.poll(() => sent.join()).toContain('Okoro');
  expect(sent.join()).not.toContain('Peanuts');
});

test('the browser’s Back undoes one step at a time', async ({ page }) => {
  await openImport(page);
  await chooseFile(page, roster(...validRows(2)));
  await button(page, 'Continue').tap();
  await expect(button(page, 'Import')).toBeVisible();
  for (const step of ['Continue', 'Choose file']) {
    await page.goBack();
    await expect(button(page, step)).toBeVisible();
    await expect(page).toHaveURL(/import$/);
  }
  await page.goBack();
  await expect(button(page, 'Add athlete')).toBeVisible();
});

test('a file that cannot be read is refused with its cause and cure', async ({ page }) => {
  await openImport(page);
  await chooseFile(page, Buffer.from('First,Last\nJosé,Peña', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('not UTF-8 text. Save it as CSV UTF-8');
  await chooseFile(page, 'x'.repeat(2 * 1024 * 1024 + 1));
  await expect(page.getByRole('alert')).toContainText('larger than 2 MB');
  await chooseFile(page, roster(...validRows(1)));
  await expect(button(page, 'Continue')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('5,000 athletes imported offline outlive a reload, and nobody is doubled', async ({
  page,
  device,
}) => {
  const { owner, league } = await openImport(page);
  await goOffline(page);
  await importFile(page, roster(...validRows(2000)));
  await expect(page.getByText('2000 athletes imported, 0 skipped')).toBeVisible();
  // The toast comes a moment before the address changes, and a reload goes by the address.
  await expect(page).toHaveURL(/athletes$/);
  await page.reload();
  await button(page, 'Import CSV').tap();
  await importFile(page, roster(...validRows(5000)));
  await expect(page.getByText('3000 athletes imported, 2000 skipped')).toBeVisible();
  await expect(page.getByText('Offline – 5000 changes waiting').last()).toBeVisible();
  await field(page, 'Search athletes').fill('4999');
  await expect(button(page, 'Player4999 Sample4999')).toBeVisible();

  await goOnline(page);
  const other = await device(owner);
  await other.goto(`${league.leaguePath}/athletes`);
  await expect(other.getByText('Spring U10 · 5000 athletes')).toBeVisible({ timeout: 45_000 });
});
