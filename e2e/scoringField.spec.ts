import { expect, type Page } from '@playwright/test';
import { sendEdits, upsert } from '@/scripts/lib/leaguePlan';
import { makeLeague } from './support/league';
import { goOffline, goOnline, signIn, signUp, test } from './support/people';
import { chip, expectUp, next, openScoring, openSheet, radio, score, tab } from './support/scoring';
import { button, field, shown } from './support/screens';

async function keyBib(page: Page, bib: string) {
  const sheet = await openSheet(page, 'Jump by bib');
  for (const digit of bib) await button(sheet, digit).tap();
  return sheet;
}

test('two offline coaches who rate an unknown bib rate one child', async ({ page, device }) => {
  const league = await openScoring(page);
  const other = await device(await league.addCoach());
  await other.goto(league.tryoutPath);
  await score(other, 'Mina Okoro');
  for (const each of [page, other]) await goOffline(each);

  await openSheet(page, /^My station/);
  await radio(page, 'U10').tap();
  await button(page, 'Done').tap();
  await expect(button(page, 'My station: U10')).toContainText('U10');
  await keyBib(page, '72');
  await button(page, 'Add #72 as a new athlete').tap();
  await expectUp(page, 'Walk-up');
  await chip(page, 'Agility: 3').tap();

  await keyBib(other, '072');
  await button(other, 'Add #72 as a new athlete').tap();
  await radio(other, 'U10').tap();
  await field(other, 'First name').fill('Ravi');
  await button(other, 'Add #72').tap();
  await chip(other, 'Agility: 5').tap();

  for (const each of [page, other]) await goOnline(each);
  for (const each of [page, other]) {
    await expect(shown(each, 'Average 4.0 · 2 coaches')).toBeVisible();
    await expectUp(each, 'Ravi');
  }
});

test('scoring follows check-in: who is absent, the tryout’s bibs, and a clash', async ({
  page,
}) => {
  const { owner, tryoutId, athletes } = await openScoring(page);
  await sendEdits(owner.call, [
    upsert('checkIn', { tryoutId, athleteId: athletes[1].id, attendance: 'absent' }),
    upsert('checkIn', { tryoutId, athleteId: athletes[2].id, attendance: 'here', bib: '7' }),
  ]);
  await expect(shown(page, 'Mina Okoro and Tess Lindqvist share bib 7 in U10.')).toBeVisible();
  await expect(next(page)).toBeDisabled();

  await tab(page, 'By skill').tap();
  await expect(shown(page, '0 of 2 scored')).toBeVisible();
  await button(await keyBib(page, '7'), '#7 Mina Okoro').tap();
  await expect(page.getByRole('group', { name: '#7 Mina Okoro' })).toHaveAttribute(
    'aria-current',
    'true',
  );
});

test('a filter on the tryout’s list does not change who is up', async ({ page }) => {
  await openScoring(page);
  await button(page, 'Back').tap();
  await openSheet(page, /^My station/);
  await radio(page, 'U12').tap();
  await button(page, 'Done').tap();
  await tab(page, 'Score').tap();
  await expectUp(page, 'Mina Okoro');
  await expect(button(page, 'My station: U12')).toBeVisible();
});

test('a coach rates while earlier ratings arrive, and is told why there are no averages', async ({
  page,
}) => {
  const owner = await signUp();
  const league = await makeLeague(owner);
  for (const coach of [owner, await league.addCoach()]) {
    for (const { id } of league.athletes) await league.rate(coach, id, 'Agility', 2);
  }
  // The signal dies when it comes to these ratings.
  let lost: RegExp | undefined = /fill=/;
  await page
    .context()
    .route(/\/changes\?/, (route) =>
      lost?.test(route.request().url()) ? route.abort() : route.continue(),
    );
  await signIn(page, owner);
  await button(page, 'Spring U10').tap();
  await button(page, 'Day one').tap();
  await score(page, 'Mina Okoro');
  await expect(shown(page, 'your own earlier ratings have yet to arrive')).toBeVisible();
  await chip(page, 'Sprint 40m: 4').tap();

  lost = /fill=.*others/;
  await goOffline(page);
  await goOnline(page);
  await expect(shown(page, 'No averages until the rest of the ratings arrive')).toBeVisible();
  await expect(chip(page, 'Agility: 2')).toBeChecked();

  lost = undefined;
  await goOffline(page);
  await goOnline(page);
  await expect(shown(page, 'No averages')).toBeHidden();
  await expect.poll(league.ratings).toHaveLength(7);
});
