import { expect, type Page } from '@playwright/test';
import { goOffline, test } from './support/people';
import {
  chip,
  expectUp,
  next,
  openScoring,
  openSheet,
  openTryout,
  previous,
  radio,
  score,
  tab,
} from './support/scoring';
import { button, shown } from './support/screens';

const ROSTER = [
  { firstName: 'Mina', lastName: 'Okoro', bib: '1' },
  { firstName: 'José', lastName: 'Peña', bib: '12' },
  { firstName: 'Tess', lastName: 'Lindqvist', bib: '124' },
  { firstName: 'Ravi', lastName: 'Nair', bib: '125' },
];

async function countTaps(page: Page, act: () => Promise<void>) {
  await page.evaluate('window.taps = 0; window.onpointerdown = () => { window.taps++; }');
  await act();
  return page.evaluate('taps');
}

test('three skills take 4 taps on the next athlete, 8 on any bib, and 1 each by skill', async ({
  page,
}) => {
  const { values } = await openScoring(page, { athletes: ROSTER });
  const rateAll = async (value: number) => {
    for (const skill of ['Sprint 40m', 'Agility', 'Accuracy']) {
      await expect(chip(page, `${skill}: ${value}`)).toBeInViewport({ ratio: 1 });
      await chip(page, `${skill}: ${value}`).tap();
    }
    await expect(shown(page, '3 of 3 rated')).toBeVisible();
  };

  expect(
    await countTaps(page, async () => {
      await button(page, 'Next athlete: #12 José Peña').tap();
      await rateAll(2);
    }),
  ).toBe(4);

  expect(
    await countTaps(page, async () => {
      const sheet = await openSheet(page, 'Jump by bib');
      for (const digit of ['1', '2', '5', 'Go']) await button(sheet, digit).tap();
      await expectUp(page, 'Ravi Nair');
      await rateAll(3);
    }),
  ).toBe(8);

  await tab(page, 'By skill').tap();
  expect(
    await countTaps(page, async () => {
      for (const name of ['#1 Mina Okoro', '#124 Tess Lindqvist']) {
        await chip(page.getByRole('group', { name }), 'Sprint 40m: 5').tap();
      }
    }),
  ).toBe(2);
  await expect(shown(page, '4 of 4 scored')).toBeVisible();
  await expect.poll(values).toEqual([2, 2, 2, 3, 3, 3, 5, 5]);
});

test('the keypad lists the bibs that could follow, and finds names too', async ({ page }) => {
  await openScoring(page, { athletes: ROSTER });
  await goOffline(page);
  let sheet = await openSheet(page, 'Jump by bib');
  const keyAt = await button(sheet, '2').boundingBox();
  await button(sheet, '1').tap();
  await button(sheet, '2').tap();
  await expect(button(sheet, /^#/)).toHaveText([/José/, /Tess/, /Ravi/]);
  expect(await button(sheet, '2').boundingBox()).toEqual(keyAt);
  await button(sheet, 'Go').tap();
  await expectUp(page, 'José Peña');

  sheet = await openSheet(page, 'Jump by bib');
  await sheet.getByLabel('Bib or name').fill('LINDQ');
  await button(sheet, '#124 Tess Lindqvist').tap();
  await expectUp(page, 'Tess Lindqvist');
});

test('the order is the list’s, frozen, and newcomers join its end', async ({ page }) => {
  const league = await openTryout(page);
  await league.rate(league.owner, league.athletes[2].id, 'Agility', 5);
  await league.rate(league.owner, league.athletes[0].id, 'Agility', 4);
  await expect(button(page, 'Mina Okoro')).toContainText('4.0');
  await radio(page, 'Average').tap();
  await score(page, 'Tess Lindqvist');
  await chip(page, 'Agility: 1').tap();
  await league.owner.call('POST', '/athletes', {
    leagueId: league.leagueId,
    firstName: 'Ada',
    lastName: 'Abel',
    bib: '1',
  });

  await expect(previous(page)).toBeDisabled();
  for (const name of ['#7 Mina Okoro', '#12 José Peña', '#1 Ada Abel']) {
    await button(page, `Next athlete: ${name}`).tap();
  }
  await expect(next(page)).toBeDisabled();
  await expect(previous(page)).toHaveAccessibleName(/#12/);
});

test('my station governs the skills, progress and next unscored, after a restart too', async ({
  page,
}) => {
  const league = await openScoring(page);
  await league.rate(league.owner, league.athletes[1].id, 'Accuracy', 3);
  await league.rate(league.owner, league.athletes[2].id, 'Agility', 3);
  const sheet = await openSheet(page, 'My station: All events');
  await chip(sheet, 'Throwing').tap();
  await button(sheet, 'Done').tap();
  await expect(page.getByRole('checkbox')).toHaveCount(5);
  await next(page).tap();
  await expect(chip(page, 'Accuracy: 3')).toBeChecked();
  await previous(page).tap();

  await chip(page, 'Accuracy: 4').tap();
  await expect(shown(page, '1 of 1 rated')).toBeVisible();
  await button(page, 'Next unscored').tap();
  await expectUp(page, 'Tess Lindqvist');

  await goOffline(page);
  await page.goto('/');
  await tab(page, 'Score').tap();
  await expectUp(page, 'Tess Lindqvist');
  await expect(button(page, 'My station: Throwing')).toBeVisible();
  await button(page, 'Next unscored').tap();
  await expect(shown(page, 'You have scored everyone else')).toBeVisible();
  await button(page, 'Back').tap();
  await tab(page, 'Unscored').tap();
  await expect(button(page, /Okoro|Peña|Lindqvist/)).toHaveText([/Tess/]);
});

test('by skill, the coach changes skill and jumps to a row', async ({ page }) => {
  const athletes = Array.from({ length: 30 }, (_, index) => ({
    firstName: 'Player',
    lastName: `Number ${index + 10}`,
    bib: `${index + 10}`,
  }));
  const league = await openTryout(page, { athletes });
  await tab(page, 'Score').tap();
  await tab(page, 'By skill').tap();
  await openSheet(page, 'Change skill: Sprint 40m');
  await radio(page, 'Accuracy').tap();
  const sheet = await openSheet(page, 'Jump by bib');
  for (const digit of ['3', '1', 'Go']) await button(sheet, digit).tap();
  const row = page.getByRole('group', { name: '#31 Player Number 31' });
  await expect(row).toBeInViewport();
  await chip(row, 'Accuracy: 4').tap();
  await expect
    .poll(league.ratings)
    .toMatchObject([
      { athleteId: league.athletes[21].id, skillId: league.skillIds.Accuracy, value: 4 },
    ]);
});
