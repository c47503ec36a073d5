import { expect } from '@playwright/test';
import { expectAccessible } from './support/axe';
import { downloadFrom } from './support/files';
import { makeLeague } from './support/league';
import { goOffline, goOnline, signIn, signUp, test } from './support/people';
import { button, shown } from './support/screens';

/** A coach who has lost signal with Mina's scorecard open. */
async function scoreOffline(page) {
  const owner = await signUp();
  const league = await makeLeague(owner);
  const coach = await league.addCoach();
  await signIn(page, coach);
  await page.goto(league.tryoutPath);
  await button(page, 'Mina Okoro').tap();
  await goOffline(page);
  const tap = (chip) => page.getByLabel(chip, { exact: true }).tap();
  return { owner, coach, league, tap };
}

/** The same coach, who has not heard that the tryout has closed. */
async function scoreAfterClosing(page) {
  const scene = await scoreOffline(page);
  await scene.league.setStatus('closed');
  // The device's clock may be a moment behind the server's.
  await page.waitForTimeout(2000);
  return scene;
}

test('ratings refused by a closed tryout are kept, and go again after reopening', async ({
  page,
}) => {
  const { league, tap } = await scoreAfterClosing(page);
  for (const chip of ['Sprint 40m: 4', 'Agility: 2', 'Accuracy: 5']) await tap(chip);
  await goOnline(page);
  await expect(page.getByText('3 changes not saved. This tryout is closed.')).toBeVisible();

  await page.goto(`${league.tryoutPath}/export`);
  await expect(page.getByText('The file leaves out 3 changes')).toBeVisible();
  await button(page, 'Review').tap();
  const sprint = page.getByRole('group', { name: 'Mina Okoro, Sprint 40m: 4' });
  await expect(sprint).toContainText(/^7.*Spring U10 · Day one.*This tryout is closed\./);
  await expectAccessible(page);

  const { rows } = await downloadFrom(button(page, 'Export all'));
  expect(rows.map((row) => row.slice(2, 6).join())).toEqual([
    'Bib,Name,Skill,Entered',
    '7,Mina Okoro,Sprint 40m,4',
    '7,Mina Okoro,Agility,2',
    '7,Mina Okoro,Accuracy,5',
  ]);

  await button(page.getByRole('group', { name: 'Agility' }), 'Discard').tap();
  await button(page.getByRole('dialog'), 'Discard').tap();
  await league.setStatus('open');
  await button(page, 'Send all again').tap();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  const values = async () => (await league.ratings()).map(({ value }) => value).sort();
  await expect.poll(values).toEqual([4, 5]);
});

test('refusals that come in two answers are counted together', async ({ page }) => {
  const { tap } = await scoreAfterClosing(page);
  for (const chip of ['Sprint 40m: 4', 'Agility: 2']) await tap(chip);
  await expect(shown(page, 'Offline – 2 changes waiting')).toBeVisible();

  await page.route(
    '**/sync',
    async (route) => {
      await tap('Accuracy: 5');
      await expect(shown(page, 'Offline – 3 changes waiting')).toBeVisible();
      await route.continue();
    },
    { times: 1 },
  );
  await goOnline(page);
  await expect(page.getByText('3 changes not saved. This tryout is closed.')).toBeVisible();
});

test('a removed coach keeps the bib and value, but not the name', async ({ page }) => {
  const { owner, coach, league, tap } = await scoreOffline(page);
  await tap('Sprint 40m: 4');
  await owner.call('DELETE', `/leagues/${league.leagueId}/members/${coach.user.id}`);
  await goOnline(page);
  await expect(page.getByText('You are no longer a coach in Spring U10.')).toBeVisible();
  await button(page, 'Review').tap();
  await expect(page.getByRole('group', { name: 'Bib 7, Sprint 40m: 4' })).toBeVisible();
  const { text } = await downloadFrom(button(page, 'Export'));
  expect(text).toContain(',7,,Sprint 40m,4,');
});

test('a delete that would destroy unseen ratings is asked again, never sent silently', async ({
  page,
}) => {
  const owner = await signUp();
  const league = await makeLeague(owner);
  const coach = await league.addCoach();
  const mina = league.athletes[0].id;
  await signIn(page, owner);
  await page.goto(`${league.leaguePath}/athletes`);
  await button(page, 'Mina Okoro').tap();
  await goOffline(page);
  await page.reload();
  await button(page, 'Delete athlete').tap();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('with 0 ratings');
  await button(dialog, 'Delete').tap();
  await page.getByRole('tab', { name: 'Account' }).tap();

  await league.rate(coach, mina, 'Agility', 5);
  await league.rate(coach, mina, 'Accuracy', 4);
  await goOnline(page);
  await expect(dialog).toContainText('Deleting Mina Okoro now deletes 2 ratings.');
  await expect(dialog).toContainText('Sample Coach');
  await expect(button(dialog, 'Delete')).toBeEnabled();
  await expectAccessible(page);
  await button(dialog, 'Not now').tap();

  await button(page, 'Not saved').tap();
  await button(page.getByRole('group', { name: 'Mina Okoro, Delete athlete' }), 'Send again').tap();
  await league.rate(coach, mina, 'Sprint 40m', 1);
  await expect(dialog).toContainText('now deletes 3 ratings.');
  expect(await league.ratings()).toHaveLength(3);
  await button(dialog, 'Delete').tap();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await expect.poll(league.ratings).toEqual([]);
});
