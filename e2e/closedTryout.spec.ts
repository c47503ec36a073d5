import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { sendEdits, upsert } from '@/scripts/lib/leaguePlan';
import { expectAccessible } from './support/axe';
import { goOffline, goOnline, test } from './support/people';
import { chip, expectUp, openScoring, openSheet, openTryout, radio } from './support/scoring';
import { button, field, shown } from './support/screens';

const athletes = [
  { firstName: 'Ada', lastName: 'Finch', bib: '1', ageGroup: 'U10' },
  { firstName: 'Bo', lastName: 'Marsh', bib: '2', ageGroup: 'U01' },
  { firstName: 'Cy', lastName: 'Reed', bib: '3', ageGroup: 'U10' },
];

async function closedTryout(page) {
  const league = await openTryout(page, { athletes });
  for (const [at, { id }] of league.athletes.entries())
    await league.rate(league.owner, id, 'Agility', 5 - at);
  await league.setStatus('closed');
  await expect(button(page, 'Reopen tryout')).toBeVisible();
  return league;
}

test('a closed tryout is corrected from the card or the roster, and takes newcomers when reopened', async ({
  page,
}) => {
  const { leaguePath, tryoutPath, leagueId, owner } = await closedTryout(page);
  await page.goto(`${leaguePath}/athletes`);
  await button(page, 'Bo Marsh').tap();
  await field(page, 'Age group').fill('U10');
  await button(page, 'Save').tap();
  await expect(shown(page, /Closed tryouts keep .* “Age group: U01”/)).toBeVisible();
  await button(page, 'Correct it').tap();
  await button(page, 'Ada Finch').tap();
  await button(page, 'Take off the roster').tap();
  await expect(button(page, 'Ada Finch')).toContainText('Off the roster');

  await page.goto(tryoutPath);
  const card = await openSheet(page, /Bo Marsh/);
  await expect(card).toContainText('2ndof 3 in U10');
  await button(page, 'Correct bib or age group').tap();
  await field(page, 'Bib').fill('20');
  await expectAccessible(page);
  await button(page, 'Save').tap();
  await expect(shown(page, /^Bib 20 · U10/)).toBeVisible();

  const newcomer = { id: randomUUID(), leagueId, firstName: 'Di', lastName: 'Lowe' };
  await sendEdits(owner.call, [upsert('athlete', newcomer)]);
  await page.goto(tryoutPath);
  await button(page, 'Reopen tryout').tap();
  await expect(shown(page, '1 athlete joined the roster after this tryout closed.')).toBeVisible();
  await button(await openSheet(page, 'Add newcomers'), 'Di Lowe').tap();
  await expect(shown(page, /joined the roster/)).toBeHidden();
  await expect(button(page, 'Di Lowe')).toBeVisible();
});

test('a delete, a restore and a merge say first that they change a closed tryout’s ranks', async ({
  page,
}) => {
  const { leaguePath } = await closedTryout(page);
  const warning = shown(page, /This changes the ranks in .*, which is closed\./);
  await page.goto(`${leaguePath}/athletes`);
  await button(page, 'Ada Finch').tap();
  await button(page, 'Delete athlete').tap();
  await expect(warning).toBeVisible();
  await button(page, 'Delete').tap();
  await expect(shown(page, 'Ada Finch deleted')).toBeVisible();

  await page.goto(`${leaguePath}/deleted`);
  await button(page, 'Restore Ada Finch').tap();
  await expect(warning).toBeVisible();
  await button(page, 'Restore').tap();
  await expect(shown(page, 'Ada Finch restored')).toBeVisible();

  await page.goto(`${leaguePath}/athletes`);
  await button(page, 'Ada Finch').tap();
  await field(page, 'Notes').fill('EpiPen in bag');
  await button(await openSheet(page, 'Merge into another athlete'), 'Cy Reed').tap();
  await expect(warning).toContainText('1 time. The later rating counts.');
  await radio(page, 'Ada Finch').tap();
  await expectAccessible(page);
  await button(page, 'Merge').tap();
  await expect(button(page, 'Ada Finch')).toHaveText('3Ada FinchU10EpiPen in bag');
  await expect(button(page, 'Cy Reed')).toBeHidden();
});

test('a merge offers its picks to the closed tryout, and Separate and Undo lose no text', async ({
  page,
}) => {
  const { leaguePath } = await closedTryout(page);
  await page.goto(`${leaguePath}/athletes`);
  await button(page, 'Ada Finch').tap();
  await field(page, 'Notes').fill('EpiPen in bag');
  await button(await openSheet(page, 'Merge into another athlete'), 'Bo Marsh').tap();
  await radio(page, 'Ada Finch').tap();
  await radio(page, 'U10').tap();
  await button(page, 'Merge').tap();
  await expect(shown(page, 'Merged into Ada Finch')).toBeVisible();
  await expect(shown(page, /Closed tryouts keep .* “Age group: U01”/)).toBeVisible();
  await button(page, 'Leave it').tap();

  await button(page, 'Ada Finch').tap();
  await field(page, 'Birth year').fill('2017');
  await button(page, 'Separate Ada Finch').tap();
  await button(page, 'Separate').tap();
  await expect(field(page, 'Notes')).toHaveValue('');
  await button(page, 'Undo').tap();
  await expect(field(page, 'Notes')).toHaveValue('EpiPen in bag');
  await expect(field(page, 'First name')).toHaveValue('Ada');
  await expect(field(page, 'Birth year')).toHaveValue('2017');
});

test('a coach who rated a walk-up after the closing is told why, and the owner how many', async ({
  page,
  device,
}) => {
  const { owner, tryoutPath, setStatus } = await openScoring(page, {
    athletes: [{ firstName: 'Mina', lastName: 'Okoro', bib: '7' }],
  });
  await goOffline(page);
  await setStatus('closed');
  const keypad = await openSheet(page, 'Jump by bib');
  for (const key of '61') await button(keypad, key).tap();
  await button(page, 'Add #61 as a new athlete').tap();
  await expectUp(page, 'Walk-up');
  await chip(page, 'Agility: 4').tap();
  await goOnline(page);
  await expect(shown(page, /had closed before you added this walk-up.* 1 rating,/)).toBeVisible();

  const laptop = await device(owner);
  await laptop.goto(tryoutPath);
  await expect(shown(laptop, 'Since closing: 0 taken late, 1 refused.')).toBeVisible();
});
