import { expect, type Locator } from '@playwright/test';
import { expectAccessible } from './support/axe';
import { dialog, inSheet, openEditor, option, row, save } from './support/editor';
import { goOffline, goOnline, test } from './support/people';
import { chip, openScoring, openSheet, score, undo } from './support/scoring';
import { button, field, shown } from './support/screens';

const KEYS = { '.': 'Decimal point', ':': 'Colon', "'": 'Feet', '"': 'Inches' };
const POSITIONS = ['Pitcher', 'Catcher', 'Infield'].map((label, at) => ({ value: at + 1, label }));
const measured = (name: string, measure: object) => ({ name, kind: 'measure', measure });

async function keyIn(sheet: Locator, text: string) {
  for (const key of text) await button(sheet, KEYS[key] ?? key).tap();
}

test('bands that are set up offline outlive a restart, and the coach sees the points', async ({
  page,
}) => {
  const { saved } = await openEditor(page, { events: { Running: ['Mile'] } });
  await inSheet(page, 'Mile', async (sheet) => {
    await option(sheet, 'Time').tap();
    await expect(option(sheet, 'By place')).toBeChecked();
    await option(sheet, 'Bands').tap();
    await field(sheet, 'Worth 4, up to').fill('10:30');
    await field(sheet, 'Worth 3, up to').fill('11:30');
    await expectAccessible(page);
  });
  await goOffline(page);
  page.on('dialog', (question) => question.accept());
  await page.reload();
  await expect(shown(page, 'Your unsaved changes are back')).toBeVisible();
  await expect(row(page, 'Mile')).toContainText('Time · in bands');
  await save(page);
  await goOnline(page);
  await expect
    .poll(async () => (await saved())?.skills[0].measure.bands)
    .toEqual([
      { limit: 630, value: 4 },
      { limit: 690, value: 3 },
    ]);

  await score(page, 'Mina Okoro');
  const pad = await openSheet(page, 'Mile: empty');
  await keyIn(pad, '10:29');
  await expect(pad).toContainText('Worth 4');
  await button(pad, 'Did not finish').tap();
  await expect(pad).toContainText('Worth 1');
  await button(pad, 'Done').tap();
  await expect(button(page, 'Mile: Did not finish')).toBeVisible();
});

test('a form that was discarded does not come back', async ({ page }) => {
  await openEditor(page, { events: { Running: ['Mile'] } });
  await field(page, 'Weight of Mile').fill('7');
  await button(page, 'Back').tap();
  await button(page, 'Discard').tap();
  await button(page, 'Edit tryout').tap();
  await expect(field(page, 'Weight of Mile')).toHaveValue('1');
});

test('a points sheet refuses 220 of 25, feet have their keys, and positions take several', async ({
  page,
}) => {
  const { ratings } = await openScoring(page, {
    tryout: { total: true },
    events: {
      Drills: [
        measured('Dance', { worst: 0, best: 25 }),
        measured('Reach', { unit: 'ft' }),
        { name: 'Position', kind: 'choice', choices: POSITIONS, several: true },
      ],
    },
  });
  const pad = await openSheet(page, 'Dance: empty');
  await expect(pad).toContainText('out of 25');
  await keyIn(pad, '220');
  await button(pad, 'Done').tap();
  await expect(pad).toContainText('Not saved. This is out of 25.');
  await expect.poll(ratings).toEqual([]);
  await field(pad, 'Dance').fill('22');
  await button(pad, 'Done').tap();

  await openSheet(page, 'Reach: empty');
  await keyIn(pad, `7'6"`);
  await button(pad, 'Done').tap();
  await expect(button(page, `Reach: 7' 6"`)).toBeVisible();

  for (const word of ['Infield', 'Pitcher', 'Catcher', 'Pitcher'])
    await chip(page, `Position: ${word}`).tap();
  await undo(page).tap();
  await expect(page.getByRole('checkbox', { name: /^Position/, checked: true })).toHaveCount(3);
  await expect.poll(ratings).toMatchObject([{ value: 22 }, { value: 7.5 }, { values: [1, 2, 3] }]);
});

test('a time that counts by place moves another child’s average on the list', async ({ page }) => {
  const dash = measured('Dash', { unit: 's', lowIsBest: true, byPlace: true });
  const athletes = ['Mina', 'Tess'].map((firstName, at) => ({
    firstName,
    lastName: 'Okoro',
    bib: `${at + 1}`,
  }));
  const league = await openScoring(page, { athletes, events: { Running: [dash] } });
  await league.rate(league.owner, league.athletes[1].id, 'Dash', 5);
  const pad = await openSheet(page, 'Dash: empty');
  await keyIn(pad, '4.5');
  await button(pad, 'Done').tap();
  await page.goBack();
  await expect(button(page, 'Mina Okoro')).toContainText('5.0');
  await expect(button(page, 'Tess Okoro')).toContainText('1.0');
});

test('“Score all this way” names the measure that it leaves, and a restore asks about a namesake', async ({
  page,
}) => {
  const league = await openEditor(page, {
    events: {
      Drills: [measured('Dash', { unit: 's' }), measured('Radar', { unit: 'mph' }), 'Eye'],
    },
    rated: { Radar: [60] },
  });
  await inSheet(page, 'Dash', (sheet) => button(sheet, 'Score all of Drills this way').tap());
  await expect(
    shown(page, 'Applied to 1 more skill. Left alone, with ratings: Radar.'),
  ).toBeVisible();
  await expect(row(page, 'Radar')).toContainText('In mph');
  await save(page);

  await league.owner.call('DELETE', `/skills/${league.skillIds.Dash}`);
  await league.owner.call('PATCH', `/skills/${league.skillIds.Eye}`, { name: 'Dash' });
  await page.goto(`${league.leaguePath}/deleted`);
  await button(page, 'Restore Dash').tap();
  await button(dialog(page, 'Restore it?'), 'Restore').tap();
  await expect.poll(league.outline).toEqual(['Drills: Dash (restored), Radar, Dash']);
});

test('a result that arrives before Save keeps its measurement from becoming a time', async ({
  page,
}) => {
  const league = await openEditor(page, {
    events: { Drills: [measured('Radar', { unit: 'mph' })] },
  });
  await inSheet(page, 'Radar', (sheet) => option(sheet, 'Time').tap());
  await league.rate(league.owner, league.athletes[0].id, 'Radar', 60);
  await league.pulled();
  await button(page, 'Save').tap();
  await expect(shown(page, /Radar has 1 rating, so it cannot become a time/)).toBeVisible();
});

test('a stopwatch gives a measure in minutes its time in minutes', async ({ page }) => {
  const { ratings } = await openScoring(page, {
    events: { Running: [measured('Mile', { unit: 'min' })] },
  });
  await button(page, 'Start stopwatch: Mile').tap();
  await expect(button(page, 'Stop stopwatch: Mile')).toContainText(/[1-9]\./);
  await button(page, 'Stop stopwatch: Mile').tap();
  await expect(button(page, /^Mile: 0:\d\d/)).toBeVisible();
  await expect.poll(ratings).toHaveLength(1);
  expect((await ratings())[0].value).toBeLessThan(1);
});

test('a long time fits its box beside its worth, on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  const mile = measured('Mile', { unit: 's', attempts: 2, bands: [{ limit: 630, value: 4 }] });
  const league = await openScoring(page, { events: { Running: [mile] } });
  await league.rate(league.owner, league.athletes[0].id, 'Mile', 629.37);
  const box = button(page, 'Mile, attempt 1: 10:29.37');
  const [outer, inner] = [await box.boundingBox(), await box.getByText('10:29.37').boundingBox()];
  expect(inner!.width).toBeLessThan(outer!.width);
  expect(inner!.height).toBeLessThan(30);
});
