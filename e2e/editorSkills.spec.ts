import { expect } from '@playwright/test';
import { expectAccessible } from './support/axe';
import {
  dialog,
  inSheet,
  openEditor,
  option,
  previewChips,
  row,
  save,
  savedSetups,
  unfold,
} from './support/editor';
import { chooseFile, downloadFrom } from './support/files';
import { goOffline, goOnline, test } from './support/people';
import { chip } from './support/scoring';
import { button, field, shown } from './support/screens';

const HANDS = [
  { value: 1, label: 'L' },
  { value: 2, label: 'R' },
];

test('in mid-tryout, a measure takes its range, choices keep their ratings, and a rated skill its kind', async ({
  page,
}) => {
  const { saved, ratings } = await openEditor(page, {
    events: {
      Running: [
        'Speed',
        { name: 'Dash', kind: 'measure', measure: { unit: 's', lowIsBest: true } },
        { name: 'Bats', kind: 'choice', choices: HANDS },
      ],
    },
    rated: { Speed: [4], Dash: [4.9, 4.25, 6], Bats: [2] },
  });
  const before = await ratings();
  await goOffline(page);
  await expect(row(page, 'Dash')).toContainText('Not counted');
  await inSheet(page, 'Dash', async (sheet) => {
    await expect(sheet).toContainText('left out of the average');
    await option(sheet, 'Worst to best').tap();
    await button(sheet, 'Use the range so far').tap();
    await expect(field(sheet, 'Worst')).toHaveValue('6');
    await expectAccessible(page);
  });
  await expect(row(page, 'Dash')).toContainText('50%');
  await chip(page, 'Points sheet').tap();
  await expect(page.getByRole('alert')).toContainText('A points sheet cannot count “Dash”');
  await chip(page, 'Points sheet').tap();

  await inSheet(page, 'Bats', async (sheet) => {
    await field(sheet, 'Choice 2').fill('Right');
    await button(sheet, 'Move choice 2 up').tap();
    await button(sheet, 'Remove choice 2').tap();
    await field(sheet, 'Choice 2').fill('Both');
    await button(sheet, 'Remove choice 1').tap();
    await expect(shown(page, '“Right” has 1 rating')).toBeVisible();
    await expect(previewChips(sheet)).toHaveText(['Right', 'Both']);
    await expectAccessible(page);
  });
  await inSheet(page, 'Speed', async (sheet) => {
    await option(sheet, 'Time').tap();
    await expect(dialog(page, 'Add a new skill beside it?')).toContainText('Speed has 1 rating');
    await button(page, 'Add new skill').tap();
    await expect(option(dialog(page, 'Speed (time)'), 'Time')).toBeChecked();
  });
  await save(page);

  await goOnline(page);
  await expect
    .poll(async () => (await saved())?.skills)
    .toMatchObject([
      { name: 'Speed', skillKind: 'rating' },
      { name: 'Speed (time)', skillKind: 'measure' },
      { range: { worst: 6, best: 4.25 } },
      { choices: [{ value: 2, label: 'Right' }, { label: 'Both' }] },
    ]);
  // An offline coach's "L" must not turn into "Both".
  expect((await saved())?.skills[3].choices[1].value).not.toBe(1);
  expect(await ratings()).toEqual(before);
});

test('a rating that arrives after a skill’s kind was changed keeps that skill as it is', async ({
  page,
}) => {
  const league = await openEditor(page, { events: { Running: ['Speed'] } });
  await inSheet(page, 'Speed', (sheet) => option(sheet, 'Time').tap());
  await league.rate(league.owner, league.athletes[0].id, 'Speed', 4);
  await league.pulled();
  await button(page, 'Save').tap();
  await button(page, 'Add new skill').tap();
  await save(page);
  await expect.poll(league.outline).toEqual(['Running: Speed, Speed (time)']);
  expect(await league.values()).toEqual([4]);
});

test('a text that is too long is an error at its field, and is never cut', async ({ page }) => {
  const { saved } = await openEditor(page, { events: { Running: ['Speed'] } });
  const sheet = dialog(page, 'Speed');
  async function overfill(label: string, most: number) {
    await field(page, label).fill('x'.repeat(most + 1));
    await expect(field(page, label)).toHaveValue('x'.repeat(most + 1));
    await expect(field(page, label)).toHaveAttribute('aria-invalid', 'true');
    if (await sheet.isVisible()) await button(sheet, 'Done').tap();
    await button(page, 'Save').tap();
    await expect(shown(page, `at most ${most} characters`).last()).toBeVisible();
    await field(page, label).fill('x'.repeat(most));
  }
  await overfill('Name', 60);
  await overfill('Event name', 120);
  await overfill('Low label', 40);
  await button(page, 'Options for Speed').tap();
  await button(sheet, /^Rubric/).tap();
  await overfill('Rubric for 3', 500);
  await overfill('What to look for', 1000);
  await expectAccessible(page);
  await button(sheet, 'Done').tap();
  await save(page);
  await expect
    .poll(async () => (await saved())?.skills[0])
    .toMatchObject({ guidance: 'x'.repeat(1000), rubric: [{ from: 3, text: 'x'.repeat(500) }] });
});

test('a tryout’s scale of 1–25 is offered as a measure for every skill', async ({ page }) => {
  const { saved } = await openEditor(page, { status: 'draft' });
  await field(page, 'Max').fill('25');
  await button(page, 'Score 1–25 as a measure').tap();
  await save(page);
  await expect
    .poll(async () => (await saved())?.skills)
    .toMatchObject(Array(3).fill({ skillKind: 'measure', range: { worst: 1, best: 25 } }));
});

test('a form pasted into an Open tryout adds to it, and a shared form reads back the same', async ({
  page,
}) => {
  const { owner, leagueId, leaguePath, values } = await openEditor(page, {
    rated: { Agility: [4] },
  });
  await button(page, 'Paste a form').tap();
  await chooseFile(page, '%PDF-1.7');
  await expect(page.getByRole('alert')).toContainText('This file is not plain UTF-8 text.');
  const text =
    'Name: ______\nRunning\n  Agility\n  Shuttle (seconds)\nProfile (optional)\n  Bats: L / R';
  await field(page, 'Your form').fill(text);
  await button(page, 'Close').tap();
  await button(page, 'Paste a form').tap();
  await button(page, 'Review').tap();
  await expect(button(page, /^Name: _+: Left out/)).toBeVisible();
  await expect(shown(page, /as the tryout has them: Agility/)).toBeVisible();
  await page.getByRole('tab', { name: 'The form it gives' }).tap();
  await expect(row(dialog(page, 'Review your form'), 'Profile')).toContainText('L / R');
  await expectAccessible(page);
  await button(page, 'Add to this tryout').tap();
  await expect(shown(page, '2 skills added')).toBeVisible();
  await unfold(page, 'Throwing');
  await field(page, 'Event name').fill('Throwing 40%');
  await button(page, 'Make Throwing 40% of the average').tap();
  await expect(field(page, 'Weight of Accuracy')).toHaveValue('2');
  const shared = await downloadFrom(button(page, 'Share form'));
  expect(shared.name).toBe('Day one-form.csv');
  expect(shared.text).not.toContain('Okoro');
  await save(page);

  await page.goto(`${leaguePath}/tryout-editor`);
  await option(page, 'Paste a form').tap();
  await chooseFile(page, shared.text);
  await button(page, 'Use this form').tap();
  expect((await downloadFrom(button(page, 'Share form'))).text).toBe(shared.text);
  await save(page);
  const kinds = ['rating', 'rating', 'measure', 'rating', 'choice'];
  await expect
    .poll(async () =>
      (await savedSetups(owner, leagueId)).map(({ skills }) =>
        skills.map(({ skillKind }) => skillKind),
      ),
    )
    .toEqual([kinds, kinds]);
  expect(await values()).toEqual([4]);
});
