import { expect } from '@playwright/test';
import { expectAccessible } from './support/axe';
import { dialog, openEditor, option, previewChips, row, save } from './support/editor';
import { test } from './support/people';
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
