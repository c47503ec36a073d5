import { expect } from '@playwright/test';
import { expectAccessible } from './support/axe';
import { makeLeague } from './support/league';
import { goOffline, goOnline, signIn, signUp, test, type Person } from './support/people';
import { button, createLeague, field, heading, shown, storedText } from './support/screens';

const leaguesOf = async (person: Person) => (await person.call('GET', '/leagues')).leagues;

test('Acceptance check 2: Create league', async ({ page }) => {
  const owner = await signUp();
  await signIn(page, owner);
  await button(page, 'Create league').tap();
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toHaveText('Name is required.');
  await expectAccessible(page);

  await field(page, 'Name').fill('Spring U10');
  await field(page, 'Sport').fill('Soccer');
  await button(page, 'Save').tap();
  await expect(heading(page, 'No tryouts yet')).toBeVisible();
  await expect(button(page, 'Athletes')).toContainText('0 athletes');

  await button(page, 'Back').tap();
  await expect(button(page, 'Spring U10')).toContainText('Owner');
  await expect(button(page, 'Spring U10')).toContainText('Soccer · 0 tryouts');
  await expectAccessible(page);
  await expect.poll(() => leaguesOf(owner)).toMatchObject([{ name: 'Spring U10' }]);
});

test('the list never says "No leagues yet" before the server has', async ({ page }) => {
  const owner = await signUp();
  await makeLeague(owner);
  let dropCall = () => {};
  const dropped = new Promise<void>((resolve) => (dropCall = resolve));
  await page.route(
    (url) => url.pathname === '/leagues',
    (route) => dropped.then(() => route.abort()),
  );

  await signIn(page, owner);
  await expect(page.getByRole('progressbar', { name: 'Loading your leagues' })).toBeVisible();
  dropCall();
  await expect(heading(page, 'No leagues on this device')).toBeVisible();
  await page.unrouteAll();
  await expect(button(page, 'Spring U10')).toContainText('1 tryout');
});

test('an edit asks before it is dropped, and spares fields changed elsewhere', async ({ page }) => {
  const owner = await signUp();
  const { leagueId } = await makeLeague(owner, { sport: 'Soccer' });
  await signIn(page, owner);
  await button(page, 'Spring U10').tap();
  await expect(button(page, 'Day one')).toContainText('Mar 14, 2027');
  await expect(button(page, 'Day one')).toContainText('Open');
  await expect(button(page, 'Athletes')).toContainText('3 athletes');
  await expectAccessible(page);

  await button(page, 'Edit').tap();
  await field(page, 'Name').fill('Autumn U10');
  await button(page, 'Back').tap();
  await button(page, 'Keep editing').tap();
  await owner.call('PATCH', `/leagues/${leagueId}`, { sport: 'Futsal' });
  await button(page, 'Save').tap();

  await expect(heading(page, 'Autumn U10')).toBeVisible();
  await expect
    .poll(() => leaguesOf(owner))
    .toMatchObject([{ name: 'Autumn U10', sport: 'Futsal' }]);
});

test('deleting a league takes its name and a connection', async ({ page }) => {
  const owner = await signUp();
  await makeLeague(owner);
  await signIn(page, owner);
  await button(page, 'Spring U10').tap();
  await expect.poll(() => storedText(page)).toContain('Okoro');
  await goOffline(page);
  await button(page, 'Delete').tap();
  await field(page, 'League name').fill('Spring');
  await expect(button(page, 'Delete league')).toBeDisabled();

  await field(page, 'League name').fill('SPRING U10');
  await button(page, 'Delete league').tap();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('No connection');
  await expectAccessible(page);

  await goOnline(page);
  await button(page, 'Delete league').tap();
  await expect(heading(page, 'No leagues yet')).toBeVisible();
  expect(await leaguesOf(owner)).toEqual([]);
  await expect.poll(() => storedText(page)).not.toContain('Okoro');
});

test('two tabs that work offline lose nothing', async ({ page, context }) => {
  const owner = await signUp();
  await signIn(page, owner);
  const second = await context.newPage();
  await second.goto('/');
  await expect(heading(second, 'No leagues yet')).toBeVisible();
  await goOffline(second);

  await createLeague(page, 'First tab');
  await createLeague(second, 'Second tab');
  await expect(shown(page, 'Offline – 2 changes waiting')).toBeVisible();
  await second.close();
  await page.reload();
  await expect(shown(page, 'Offline – 2 changes waiting')).toBeVisible();

  await goOnline(page);
  await expect.poll(() => leaguesOf(owner)).toHaveLength(2);
});

test('the browser asks before a reload drops what was typed', async ({ page }) => {
  await signIn(page, await signUp());
  await button(page, 'Create league').tap();
  await field(page, 'Name').fill('Spring U10');

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  const dialog = await asked;
  expect(dialog.type()).toBe('beforeunload');
  await dialog.dismiss();
  await expect(field(page, 'Name')).toHaveValue('Spring U10');
});
