import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { sendEdits, upsert } from '@/scripts/lib/leaguePlan';
import { expectAccessible } from './support/axe';
import { goOffline, goOnline, test } from './support/people';
import { chip, openSheet, openTryout, tab } from './support/scoring';
import { button, field, shown } from './support/screens';

const athletes = [
  { firstName: 'Ada', lastName: 'Finch', ageGroup: 'U10' },
  { firstName: 'Bo', lastName: 'Marsh', ageGroup: 'U10' },
  { firstName: 'Cy', lastName: 'Reed', ageGroup: 'U12' },
];

test('two offline phones hand out one bib, see the clash, and mend it', async ({
  page,
  device,
}) => {
  const league = await openTryout(page, { athletes });
  const coach = await device(await league.addCoach());
  await coach.goto(league.tryoutPath);
  for (const [phone, name] of [
    [page, 'Ada Finch'],
    [coach, 'Bo Marsh'],
  ] as const) {
    await button(phone, 'Check in').tap();
    await expect(shown(phone, /0 of 3 here/)).toBeVisible();
    await goOffline(phone);
    await button(phone, name).tap();
    await expect(phone.getByTestId('toast')).toContainText(`${name} is here: bib 1`);
  }

  await button(coach, 'Cy Reed').tap();
  await expect(button(coach, 'Cy Reed')).toHaveText(/^1Cy Reed.*Here$/);
  await button(coach, 'Undo').tap();
  await expect(button(coach, 'Cy Reed')).toHaveText('CRCy ReedU12');
  await coach.reload();
  await expect(shown(coach, /1 of 3 here/)).toBeVisible();

  const clash = 'Ada Finch and Bo Marsh share bib 1 in U10.';
  for (const phone of [page, coach]) await goOnline(phone);
  for (const phone of [page, coach]) await expect(shown(phone, clash)).toBeVisible();
  await expectAccessible(coach);
  const sheet = await openSheet(coach, 'Change a bib');
  await expect(sheet).toContainText('Bib 1 already belongs to Ada Finch.');
  await expectAccessible(coach);
  await field(sheet, 'Bib').fill('40');
  await button(sheet, 'Save').tap();
  await expect(button(page, 'Bo Marsh')).toHaveText(/^40Bo Marsh/);
  await expect(shown(page, clash)).toBeHidden();

  await button(page, 'Mark the rest absent').tap();
  await expect(shown(coach, /2 of 3 here · 1 absent/)).toBeVisible();
  await expectAccessible(page);
});

test('the owner narrows a list, and someone who turns up anyway joins it', async ({ page }) => {
  await openTryout(page, { athletes });
  await button(page, 'Choose who is in').tap();
  await tab(page, 'Age groups').tap();
  await expect(button(page, 'Save')).toBeDisabled();
  await chip(page, 'U10').tap();
  await expectAccessible(page);
  await button(page, 'Save').tap();
  const listed = page.getByRole('button', { name: /^(Ada|Bo|Cy) / });
  await expect(listed).toHaveText([/Ada/, /Bo/]);

  await button(page, 'Choose who is in').tap();
  await tab(page, 'By hand').tap();
  await chip(page, 'Ada Finch').tap();
  await expectAccessible(page);
  await button(page, 'Save').tap();
  await expect(listed).toHaveText([/Bo/]);

  await button(page, 'Check in').tap();
  await expect(shown(page, /0 of 1 here/)).toBeVisible();
  await field(page, 'Search athletes').fill('reed');
  await expect(button(page, 'Cy Reed')).toContainText('Not on this list');
  await button(page, 'Cy Reed').tap();
  await expect(shown(page, /1 of 2 here/)).toBeVisible();
});

test('walk-ups are matched by the bib from check-in, or by the name that they are given', async ({
  page,
}) => {
  const { owner, tryoutId, leaguePath } = await openTryout(page, { athletes });
  await button(page, 'Check in').tap();
  await expect(shown(page, /0 of 3 here/)).toBeVisible();
  await button(page, 'Ada Finch').tap();
  await sendEdits(
    owner.call,
    ['1', '9'].map((bib) => upsert('walkUp', { id: randomUUID(), tryoutId, bib, ageGroup: 'U10' })),
  );
  await expect(shown(page, 'Ada Finch and Walk-up share bib 1 in U10.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Same child').tap();
  await expect(shown(page, /2 of 4 here/)).toBeVisible();

  await page.goto(`${leaguePath}/athletes`);
  await button(page, 'Walk-up').tap();
  await field(page, 'First name').fill('bo');
  await field(page, 'Last name').fill('marsh');
  await button(page, 'Save').tap();
  await button(page, 'Same child').tap();
  await expect(shown(page, '#9 is Bo Marsh')).toBeVisible();
  await expect(shown(page, 'Spring U10 · 3 athletes')).toBeVisible();
});
