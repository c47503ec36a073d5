import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { merging } from '@/core/roster/merging';
import { sendEdits, upsert } from '@/scripts/lib/leaguePlan';
import { expectAccessible } from './support/axe';
import { chooseFile } from './support/files';
import { makeLeague } from './support/league';
import { goOffline, goOnline, signIn, signUp, test } from './support/people';
import { openSheet, tab } from './support/scoring';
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
  await expect(page.getByText('3 left out')).toBeVisible();
  await expect(page.getByText(/^Row 5[234]\b/)).toHaveText([/52/, /53/, /54/]);
  await expect(page.getByText('Last name is required.')).toHaveCount(2);
  await expect(page.getByText('Bib 7 already belongs to Player7 Sample7 in row 8.')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Import').tap();
  await expect(page.getByText('50 athletes imported, 3 skipped')).toBeVisible();
  await expect(button(page, 'Player1 Sample1')).toBeVisible();
  const other = await device(owner);
  await other.goto(`${league.leaguePath}/athletes`);
  await expect(other.getByText('Spring U10 · 50 athletes')).toBeVisible();
});

test('columns can be chosen by hand and are remembered, and the others are never sent', async ({
  page,
  device,
}) => {
  const { owner, league } = await openImport(page);
  const sent: string[] = [];
  page.on('request', (request) => sent.push(request.postData() ?? ''));
  await chooseFile(
    page,
    'Name;Spring;Division;Girls\nCalled;Kin;Bib;Allergies\nMina;Okoro;007;Peanuts',
  );
  await button(page, 'Header: Row 1').tap();
  await page.getByRole('radio', { name: 'Row 2' }).tap();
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

  const other = await device(owner);
  await other.goto(`${league.leaguePath}/athletes`);
  await expect(button(other, 'Mina Okoro')).toBeVisible();
  await button(other, 'Import CSV').tap();
  await importFile(other, 'Called;Kin;Bib;Allergies\nTess;Lind;8;');
  await expect(button(other, 'Tess Lind')).toBeVisible();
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
  await expect(page.getByText('3000 athletes imported, 0 skipped')).toBeVisible();
  await expect(page.getByText('Offline – 5000 changes waiting').last()).toBeVisible();
  await field(page, 'Search athletes').fill('4999');
  await expect(button(page, 'Player4999 Sample4999')).toBeVisible();

  await goOnline(page);
  const other = await device(owner);
  await other.goto(`${league.leaguePath}/athletes`);
  await expect(other.getByText('Spring U10 · 5000 athletes')).toBeVisible({ timeout: 45_000 });
});

test('importing again shows each change, takes decisions, and can be undone after a restart', async ({
  page,
}) => {
  await openImport(page);
  await importFile(page, roster('Mina,Okoro,7', 'Tess,Lind,8', 'Ivy,Marsh,9'));
  await field(page, 'Search athletes').fill('tess');
  await button(page, 'Import CSV').tap();
  await chooseFile(page, roster('Mina,Okoro,17', 'Tess,Lind,', 'Ivy,Marsh,19', 'Kofi,Brandt,8'));
  await button(page, 'Continue').tap();
  const summary = page.getByRole('group', { name: 'Summary' });
  await expect(summary).toHaveText('0New2Changed1Unchanged1Left out');
  await expect(page.getByText('Bib: 7 → 17')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add without bib: Kofi Brandt').tap();
  await button(page, 'A different child: Ivy Marsh').tap();
  await button(page, 'Import').tap();
  await expect(page.getByText('2 athletes imported, 1 changed, 0 skipped')).toBeVisible();
  await expect(button(page, 'Ivy Marsh')).toHaveCount(2);
  await expect(button(page, 'Mina Okoro')).toHaveText(/^17/);

  await expect(page).toHaveURL(/athletes$/);
  await page.reload();
  await button(page, 'Undo import').tap();
  await button(page.getByRole('dialog'), 'Undo import').tap();
  await expect(page.getByText('Spring U10 · 3 athletes')).toBeVisible();
  await expect(button(page, 'Mina Okoro')).toHaveText(/^7/);
  await expect(button(page, 'Ivy Marsh')).toHaveText(/^9/);

  await button(page, 'Import CSV').tap();
  await chooseFile(page, roster('Kofi,Brandt,8'));
  await button(page, 'Continue').tap();
  await button(page, 'Bring back 1').tap();
  await button(page, 'Take 3 off the roster').tap();
  await button(page, 'Import').tap();
  await expect(page.getByText('Spring U10 · 1 athlete')).toBeVisible();
  await expect(button(page, 'Kofi Brandt')).toBeVisible();
});

test('a corrected file asks what it must, and an extra column is kept and edited', async ({
  page,
}) => {
  const file = (...rows) =>
    ['First name,Last name,Bib,Division,Notes,Position,Allergies', ...rows].join('\n');
  await openImport(page);
  await chooseFile(
    page,
    file(
      'Katharine,Boone,7,U10,Shy,Wing,Nuts',
      'Omar,Reyes,8,U10,Tall,Keeper,',
      'Ivy,Marsh,9,U10,,,',
      'Ava,Lund,10,U10,,,',
    ),
    `${'registration_export_'.repeat(6)}.csv`,
  );
  await button(page, 'Extra columns: None kept').tap();
  await expect(page.getByText('Every coach in the league will see them')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Position' }).tap();
  await expectAccessible(page);
  await button(page.getByRole('dialog'), 'Close').tap();
  await button(page, 'Continue').tap();
  await button(page, 'Import').tap();
  await expect(button(page, 'Undo import')).toBeInViewport({ ratio: 1 });
  await button(page, 'Dismiss').tap();
  await button(page.getByRole('dialog'), 'Cancel').tap();

  await button(page, 'Omar Reyes').tap();
  await expect(field(page, 'Position')).toHaveValue('Keeper');
  await field(page, 'Position').fill('Striker');
  await field(page, 'Notes').fill('EpiPen in bag');
  await button(page, 'Save').tap();

  await button(page, 'Import CSV').tap();
  await chooseFile(
    page,
    file(
      'Katherine,Boone,7,U10,Shy,Wing,Nuts',
      'Omar,Reyes,010,U10,Very tall,Keeper,',
      'Ava,Lund,10,U10,,,',
    ),
  );
  await button(page, 'Continue').tap();
  await expect(page.getByText(/Ava Lund and Omar Reyes share bib 0?10 in U10/)).toBeVisible();
  await expect(page.getByText('Notes, kept as it is: EpiPen in bag')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Same child as Katharine Boone · Bib 7 · U10: Katherine Boone').tap();
  await button(page, 'Take off the roster: Ivy Marsh').tap();
  await button(page, 'Import').tap();
  await expect(
    page.getByText('0 athletes imported, 2 changed, 1 off the roster, 0 skipped'),
  ).toBeVisible();
  await expect(button(page, 'Katherine Boone')).toBeVisible();
  await expect(button(page, 'Omar Reyes')).toContainText('EpiPen in bag');

  await button(page, 'Add athlete').tap();
  await field(page, 'First name').fill('Omar');
  await field(page, 'Last name').fill('Reyes Jr.');
  await button(page, 'Save').tap();
  await expect(page.getByRole('dialog')).toContainText('This may be Omar Reyes');
});

test('an abandoned import’s column choices are forgotten', async ({ page }) => {
  await openImport(page);
  await chooseFile(page, roster(...validRows(1)));
  await button(page, 'Bib: Bib').tap();
  await page.getByRole('radio', { name: 'Not imported' }).tap();
  await button(page, 'Continue').tap();
  await expect(button(page, 'Import')).toBeVisible();
  for (const step of ['Continue', 'Choose file']) {
    await page.goBack();
    await expect(button(page, step)).toBeVisible();
  }
  await chooseFile(page, roster(...validRows(1)));
  await expect(button(page, 'Bib: Bib')).toBeVisible();
});

test('the card shows extra columns, long merged notes block no edit, and “different” is kept', async ({
  page,
}) => {
  const owner = await signUp();
  const mina = { firstName: 'Mina', lastName: 'Okoro', extra1: 'Keeper' };
  const { leagueId, tryoutId, athletes, leaguePath, tryoutPath, rate } = await makeLeague(owner, {
    athletes: ['a', 'b'].map((letter) => ({ ...mina, notes: `${letter} `.repeat(300).trim() })),
  });
  await sendEdits(owner.call, [
    upsert('league', { id: leagueId, extraColumns: ['Position'] }),
    merging(athletes[1].id, athletes[0].id),
    upsert('walkUp', { id: randomUUID(), tryoutId, bib: '61' }),
  ]);
  await rate(owner, athletes[0].id, 'Agility', 4);
  await signIn(page, owner);
  await page.goto(`${leaguePath}/athletes`);
  await button(page, 'Mina Okoro').tap();
  await field(page, 'Position').fill('Wing');
  await button(page, 'Save').tap();
  await expect(page.getByText('Mina Okoro saved')).toBeVisible();

  await button(page, 'Walk-up').tap();
  await field(page, 'First name').fill('Mena');
  await field(page, 'Last name').fill('Okoro');
  await button(page, 'Save').tap();
  await button(page, 'A different child').tap();
  await expect(button(page, 'Mena Okoro')).toBeVisible();
  await expect(page.getByText(/likely double/i)).toHaveCount(0);

  await page.goto(tryoutPath);
  await tab(page, 'Results').tap();
  await expect(await openSheet(page, 'Mina Okoro')).toContainText('Position: Wing');
});
