import { expect } from '@playwright/test';
import { enter, PASSWORD } from '@/scripts/lib/apiCaller';
import { addCoach } from '@/scripts/lib/leaguePlan';
import { expectAccessible } from './support/axe';
import { downloadFrom } from './support/files';
import { makeLeague } from './support/league';
import { goOffline, goOnline, signIn, signUp, test } from './support/people';
import { chip } from './support/scoring';
import { button, shown, storedText } from './support/screens';
import { serverUrl, withServerDatabase } from './support/server';

/** A coach who has lost signal with Mina's scorecard open. */
async function scoreOffline(page) {
  const owner = await signUp();
  const league = await makeLeague(owner);
  const coach = await league.addCoach();
  await signIn(page, coach);
  await page.goto(league.tryoutPath);
  await button(page, 'Mina Okoro').tap();
  await goOffline(page);
  const tap = (name) => chip(page, name).tap();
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

test('ratings refused by a closed tryout are kept, and go again by themselves', async ({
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
  await expect(page.getByText('Nothing to review')).toBeVisible();
  const values = async () => (await league.ratings()).map(({ value }) => value).sort();
  await expect.poll(values).toEqual([4, 5]);
});

test('refusals that come in two answers are counted together', async ({ page }) => {
  const { tap } = await scoreAfterClosing(page);
  for (const chip of ['Sprint 40m: 4', 'Agility: 2']) await tap(chip);
  await expect(shown(page, 'Offline – 2 changes waiting')).toBeVisible();

  // A pull would close the tryout on screen before the third rating.
  await page.route(/\/changes\?/, () => {});
  await page.route(
    '**/sync',
    async (route) => {
      await tap('Accuracy: 5');
      await expect(chip(page, 'Accuracy: 5')).toBeChecked();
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
  await expect.poll(() => storedText(page)).not.toContain('Okoro');
  await page.goto('/');
  await button(page, 'Review').tap();
  await expect(page.getByRole('group', { name: 'Bib 7, Sprint 40m: 4' })).toBeVisible();
  const { text } = await downloadFrom(button(page, 'Export'));
  expect(text).toContain(',7,,Sprint 40m,4,');
});

test('a coach is told which ratings no longer count, until they dismiss that', async ({ page }) => {
  const { owner, league, tap } = await scoreOffline(page);
  for (const chip of ['Sprint 40m: 5', 'Agility: 2']) await tap(chip);
  await owner.call('PATCH', `/tryouts/${league.tryoutId}`, { scaleMax: 3, confirmScale: 'clear' });
  await goOnline(page);
  await expect(shown(page, '1 of your ratings no longer counts')).toBeVisible();
  await button(page, 'Review').tap();
  const card = page.getByRole('group', { name: '1 rating no longer counts' });
  await expect(card).toContainText('#7 · Mina Okoro · Sprint 40m: 5');
  await expectAccessible(page);
  await button(card, 'Dismiss').tap();
  await expect(page.getByText('Nothing to review')).toBeVisible();
});

test('the ratings of an account that is gone are offered to the next with its email', async ({
  page,
}) => {
  const { owner, coach, league, tap } = await scoreOffline(page);
  await tap('Sprint 40m: 4');
  await expect.poll(() => storedText(page)).toContain('/queue/');
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
  await coach.call('DELETE', '/account');
  const fields = { email: coach.email, password: PASSWORD, displayName: 'Again' };
  await addCoach(owner.call, (await enter(serverUrl(), 'signup', fields)).call, league.leagueId);
  await goOnline(page);
  await signIn(page, coach);
  await expect(shown(page, '1 change from your earlier account')).toBeVisible();
  await button(page, 'Review').tap();
  await expectAccessible(page);
  await button(page, 'Send as mine').tap();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await expect.poll(league.ratings).toMatchObject([{ value: 4 }]);
});

test('the owner can export what a restored server lacks, and then let it go', async ({ page }) => {
  const owner = await signUp();
  const league = await makeLeague(owner);
  const { leagueId } = league;
  const coach = await league.addCoach();
  const backup = await withServerDatabase((db) =>
    db.collection('leaguerows').find({ leagueId }).toArray(),
  );
  await league.rate(coach, league.athletes[0].id, 'Sprint 40m', 4);
  await signIn(page, owner);
  await expect.poll(() => storedText(page)).toContain('evaluation');
  await withServerDatabase(async (db) => {
    await db.collection('leaguerows').deleteMany({ leagueId });
    await db.collection('leaguerows').insertMany(backup);
  });
  await page.reload();
  await expect(shown(page, 'The restored server lacks some ratings')).toBeVisible();
  await button(page, 'Review').tap();
  const card = page.getByRole('group', { name: 'Not back on the server' });
  await expect(card).toContainText('Day one: 1 entry by');
  await expect(card).toContainText('Spring U10');
  await expectAccessible(page);
  const { text } = await downloadFrom(button(card, 'Export Day one'));
  expect(text).toMatch(/Mina,Okoro,.*,4,/);
  await button(card, 'Discard').tap();
  await button(page.getByRole('dialog'), 'Discard').tap();
  await expect(page.getByText('Nothing to review')).toBeVisible();
});
