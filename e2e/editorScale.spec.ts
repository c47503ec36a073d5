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
  unfold,
} from './support/editor';
import { test } from './support/people';
import { chip, score } from './support/scoring';
import { button, field, shown } from './support/screens';

const RATED = { tryout: { scaleStep: 0.5 }, rated: { Agility: [1, 2.5, 5] } };

test('Acceptance check 4: Scale validation', async ({ page }) => {
  const { saved } = await openEditor(page, { isNew: true });
  await field(page, 'Min').fill('1');
  await field(page, 'Max').fill('5');
  await option(page, 'Step 0.5').tap();
  await expect(previewChips(page)).toHaveText('1 1.5 2 2.5 3 3.5 4 4.5 5'.split(' '));
  await expect(page.getByRole('alert')).toHaveCount(0);

  await field(page, 'Max').fill('1');
  await field(page, 'Min').fill('5');
  await expect(page.getByRole('alert')).toContainText('Max must be greater than min.');
  await expect(previewChips(page)).toHaveCount(0);
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await expectAccessible(page);
  expect(await saved()).toBeUndefined();

  await field(page, 'Min').fill('1');
  await field(page, 'Max').fill('5');
  await save(page);
  await expect
    .poll(async () => (await saved())?.scale)
    .toMatchObject({ min: 1, max: 5, step: 0.5 });
});

test('presets take one tap, errors give a way out, and a draft asks nothing', async ({ page }) => {
  const { saved } = await openEditor(page, { status: 'draft' });
  await field(page, 'Min').fill('0');
  await field(page, 'Max').fill('100');
  await expect(
    shown(page, '0–100 is 100 steps; the most is 20. Try 0–10 in halves.'),
  ).toBeVisible();

  const chips = { '1–3': 3, '1–5': 5, '1–5 by halves': 9, '1–10': 10, '0–10': 11, '2–8': 7 };
  for (const [preset, count] of Object.entries(chips)) {
    await option(page, preset).tap();
    await expect(previewChips(page)).toHaveCount(count);
  }
  await save(page);
  await expect.poll(async () => (await saved())?.scale).toMatchObject({ min: 2, max: 8, step: 1 });
});

test('changing only labels asks nothing and touches no rating', async ({ page }) => {
  const { saved, ratings } = await openEditor(page, RATED);
  const before = await ratings();
  await field(page, 'Low label').fill('Beginner');
  await button(page, 'Words for each step').tap();
  await field(page, 'Words for 3').fill('at age level');
  await field(page, 'Words for 5').fill('Elite');
  await expect(field(page, 'High label')).toHaveValue('Elite');
  await expect(row(page, 'Preview')).toContainText('at age level');
  await expectAccessible(page);
  await save(page);

  await expect
    .poll(async () => (await saved())?.tryout)
    .toMatchObject({
      lowLabel: 'Beginner',
      highLabel: 'Elite',
      stepLabels: [{ value: 3, label: 'at age level' }],
    });
  expect((await saved())?.tryout.scales).toHaveLength(1);
  expect(await ratings()).toEqual(before);
});

test('by default a new scale keeps the values that fit, and says what changes meaning', async ({
  page,
}) => {
  const { values } = await openEditor(page, RATED);
  await option(page, '1–10').tap();
  await button(page, 'Save').tap();
  const question = dialog(page, 'Change the scale?');
  await expect(option(question, 'Keep the values that fit')).toBeChecked();
  await expect(question).toContainText('2 ratings kept, 1 cleared');
  await expect(question).toContainText('5 stays 5, though 5 on 1–5 by halves is worth 10 on 1–10.');
  await expectAccessible(page);

  await button(question, 'Cancel').tap();
  expect(await values()).toEqual([1, 2.5, 5]);
  await button(page, 'Save').tap();
  await button(question, 'Change scale').tap();
  await expect.poll(values).toEqual([1, 5]);
});

test('converting does what its table shows', async ({ page }) => {
  const { values } = await openEditor(page, RATED);
  await option(page, '0–10').tap();
  await button(page, 'Save').tap();
  await option(page, 'Convert to the new scale').tap();
  const lines = page.getByRole('table', { name: 'Before and after' }).getByRole('row');
  await expect(lines.nth(4).getByRole('cell')).toHaveText(['2.5', '4', '1']);
  await expect(lines.nth(5).getByRole('cell')).toHaveText(['3', '5', '0']);
  await button(page, 'Change scale').tap();
  await expect.poll(values).toEqual([0, 4, 10]);
});

test('a change of scale is undone from the toast, by going back, and in a closed tryout', async ({
  page,
}) => {
  const { values, setStatus } = await openEditor(page, { rated: { Agility: [2, 4, 5] } });
  async function changeTo(scale: string, promise: string, left: number[]) {
    await option(page, scale).tap();
    await button(page, 'Save').tap();
    await expect(
      dialog(page, 'Change the scale?').getByRole('radio', { checked: true }),
    ).toContainText(promise);
    await button(page, 'Change scale').tap();
    await expect.poll(values).toEqual(left);
  }
  await changeTo('1–3', '1 rating kept, 2 cleared', [2]);
  await button(page.getByTestId('toast'), 'Undo').tap();
  await expect.poll(values).toEqual([2, 4, 5]);

  await button(page, 'Edit tryout').tap();
  await changeTo('1–3', '1 rating kept, 2 cleared', [2]);
  await button(page, 'Edit tryout').tap();
  await changeTo('1–5', '2 brought back, 0 cleared', [2, 4, 5]);

  await button(page, 'Edit tryout').tap();
  await changeTo('1–4', '2 ratings kept, 1 cleared', [2, 4]);
  await button(page, 'Edit tryout').tap();
  await setStatus('closed');
  await expect(button(page, 'Reopen to edit')).toBeVisible();
  await expect(shown(page, 'Going from 1–5 to 1–4 cleared 1 rating.')).toBeVisible();
  await button(page, 'Undo the change from 1–5 to 1–4').tap();
  await expect(previewChips(page)).toHaveCount(5);
  await expect.poll(values).toEqual([2, 4, 5]);
});

test('a skill’s own scale asks about its own ratings, and is undone in its sheet', async ({
  page,
}) => {
  const { values, saved } = await openEditor(page, { rated: { Agility: [2, 5], Accuracy: [4] } });
  await unfold(page, 'Running');
  await inSheet(page, 'Agility', async (sheet) => {
    await option(sheet, 'Own scale').tap();
    await option(sheet, 'A, B, C').tap();
  });
  await button(page, 'Save').tap();
  await expect(dialog(page, 'Change the scale?')).toContainText(
    /2 ratings so far.*Agility: from 1–5 to C \/ B \/ A/,
  );
  await expect(option(page, 'Convert to the new scale')).toBeChecked();
  await option(page, 'Keep the values that fit').tap();
  await button(page, 'Change scale').tap();
  await expect.poll(values).toEqual([2, 4]);
  expect((await saved())?.skills[1].scale.ratingsShown).toBe(1);

  await button(page, 'Edit tryout').tap();
  await unfold(page, 'Running');
  await inSheet(page, 'Agility', async (sheet) => {
    await button(sheet, 'Undo the change from 1–5 to 1–3').tap();
    await expect(option(sheet, 'Tryout’s scale')).toBeChecked();
  });
  await expect.poll(values).toEqual([2, 4, 5]);
  await button(page, 'Back').tap();
  await expect(button(page, 'Edit tryout')).toBeVisible();
});

test('words move with converted ratings, in the preview and once saved', async ({ page }) => {
  const { values } = await openEditor(page, {
    tryout: { stepLabels: [{ value: 4, label: 'Good' }] },
    rated: { Agility: [4] },
  });
  await option(page, '1–10').tap();
  await expect(chip(page, 'Preview: 4')).toContainText('Good');
  await option(page, 'Convert').tap();
  await expect(chip(page, 'Preview: 8')).toContainText('Good');
  await expect(field(page, 'Words for 4')).toHaveValue('');
  await button(page, 'Save').tap();
  await button(page, 'Change scale').tap();
  await expect.poll(values).toEqual([8]);
  await score(page, 'Mina Okoro');
  await expect(chip(page, 'Agility: 8')).toContainText('Good');
});
