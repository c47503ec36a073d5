import { expect } from '@playwright/test';
import { expectAccessible } from './support/axe';
import { makeLeague } from './support/league';
import { goOffline, goOnline, signIn, signUp, test } from './support/people';
import {
  chip,
  drag,
  expectUp,
  next,
  noteField,
  openScoring,
  previous,
  score,
  tab,
  undo,
} from './support/scoring';
import { button, shown } from './support/screens';

test('Acceptance check 5: Set and clear a rating', async ({ page }) => {
  const { values } = await openScoring(page);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await chip(page, 'Agility: 2').tap();
  await chip(page, 'Sprint 40m: 4').tap();
  await expect(chip(page, 'Sprint 40m: 4')).toBeChecked();
  await expect(shown(page, '2 of 3 rated')).toBeVisible();
  await expect.poll(values).toEqual([2, 4]);

  await chip(page, 'Sprint 40m: 4').tap();
  await expect(chip(page, 'Sprint 40m: 4')).not.toBeChecked();
  await expect(shown(page, '1 of 3 rated')).toBeVisible();
  await expect.poll(values).toEqual([2]);
  await button(page, 'Back').tap();
  await expect(button(page, 'Mina Okoro')).toContainText('1 of 3 rated');
});

test('Acceptance check 6: Two-coach average', async ({ page, device }) => {
  const league = await openScoring(page);
  const other = await device(await league.addCoach());
  await other.goto(league.tryoutPath);
  await score(other, 'Mina Okoro');
  await chip(page, 'Sprint 40m: 3').tap();
  await chip(other, 'Sprint 40m: 5').tap();

  for (const each of [page, other]) {
    await expect(shown(each, 'Average 4.0 · 2 coaches')).toBeVisible();
    await button(each, 'Back').tap();
    await expect(button(each, 'Mina Okoro')).toContainText('4.0');
  }
});

for (const [status, title, message] of [
  ['closed', 'Acceptance check 7: Closed tryout', 'This tryout is closed.'],
  ['draft', 'a draft takes no rating, and says why', 'This tryout is still a draft.'],
] as const) {
  test(title, async ({ page }) => {
    const league = await makeLeague(await signUp(), { status });
    await signIn(page, await league.addCoach());
    await page.goto(league.tryoutPath);
    await tab(page, status === 'draft' ? 'All' : 'Mine').tap();
    await score(page, 'Mina Okoro');
    await chip(page, 'Sprint 40m: 4').tap();
    await expect(shown(page, message)).toBeVisible();
    await expect(chip(page, 'Sprint 40m: 4')).not.toBeChecked();
    await noteField(page).pressSequentially('x');
    await expect(noteField(page)).toHaveValue('');
    await expect(undo(page)).toHaveCount(0);
    expect(await league.ratings()).toEqual([]);
  });
}

test('Acceptance check 10: Offline sync', async ({ page }) => {
  const { values } = await openScoring(page);
  const ratings = ['Sprint 40m: 4', 'Agility: 3', 'Accuracy: 5'];
  await goOffline(page);
  for (const name of ratings) await chip(page, name).tap();
  await expect(shown(page, 'Offline – 3 changes waiting')).toBeVisible();

  await page.reload();
  await expectUp(page, 'Mina Okoro');
  for (const name of ratings) await expect(chip(page, name)).toBeChecked();
  await expect(shown(page, 'Offline – 3 changes waiting')).toBeVisible();
  expect(await values()).toEqual([]);

  await goOnline(page);
  await expect(shown(page, /^Offline/)).toHaveCount(0);
  await expect.poll(values).toEqual([3, 4, 5]);
});

test('my second browser shows a rating with no refresh, and never overwrites typing', async ({
  page,
  device,
}) => {
  const league = await openScoring(page);
  const second = await device(league.owner);
  await tab(second, 'Score').tap();
  await button(second, 'Day one').tap();
  await expectUp(second, 'Mina Okoro');

  await noteField(second).pressSequentially('Quick');
  await expect(noteField(page)).toHaveValue('Quick');
  await noteField(page).fill('From the other');
  await chip(page, 'Sprint 40m: 4').tap();
  await expect(chip(second, 'Sprint 40m: 4')).toBeChecked();
  await expect(noteField(second)).toHaveValue('Quick');
});

test('a note is counted, never cut, and kept on a swipe, on leaving and on a restart', async ({
  page,
}) => {
  await openScoring(page);
  await goOffline(page);
  await noteField(page).pressSequentially('Strong left foot');
  await expect(shown(page, '16/500')).toBeVisible();
  await drag(page, chip(page, 'Agility: 4'), -150);
  await expectUp(page, 'José Peña');
  await expect(noteField(page)).toHaveValue('');
  await expect(noteField(page)).not.toBeFocused();

  await noteField(page).focus();
  await page.keyboard.insertText('x'.repeat(520));
  await expect(shown(page, '520/500')).toBeVisible();
  await expect(shown(page, 'Note can have at most 500 characters.')).toBeVisible();
  await tab(page, 'Account').tap();
  await tab(page, 'Score').tap();
  await expect(noteField(page)).toHaveValue('x'.repeat(520));
  await page.reload();
  await expect(noteField(page)).toHaveValue('x'.repeat(520));
  await previous(page).tap();
  await expect(noteField(page)).toHaveValue('Strong left foot');
});

test('others’ scores and notes wait until I rate or ask', async ({ page, device }) => {
  const league = await openScoring(page);
  const other = await device(await league.addCoach('Sample Helper'));
  await other.goto(league.tryoutPath);
  await score(other, 'Mina Okoro');
  await noteField(other).fill('Reads the play');
  await chip(other, 'Agility: 2').tap();
  await chip(other, 'Sprint 40m: 5').tap();

  await chip(page, 'Sprint 40m: 4').tap();
  await expect(shown(page, /^Average \d/)).toHaveText(['Average 4.5 · 2 coaches']);
  await expect(shown(page, 'Reads the play')).toHaveCount(0);
  await button(page, 'Show others’ scores and notes').tap();
  await expect(shown(page, 'Average 2.0 · 1 coach')).toBeVisible();
  await expect(shown(page, 'Sample Helper')).toBeVisible();
  await expect(shown(page, 'Reads the play')).toBeVisible();
  await next(page).tap();
  await expect(button(page, 'Show others’ scores and notes')).toBeVisible();
});

test('a rating ticks, and the screen stays awake only while scoring', async ({ page }) => {
  await page.addInitScript(() => {
    const seen = { ticks: 0, locks: 0 };
    Object.assign(window, { seen });
    navigator.vibrate = () => ++seen.ticks > 0;
    navigator.wakeLock.request = async () => {
      seen.locks++;
      return Object.assign(new EventTarget(), { release: async () => void seen.locks-- }) as never;
    };
  });
  await openScoring(page);
  await chip(page, 'Agility: 2').tap();
  await expect.poll(() => page.evaluate('seen')).toEqual({ ticks: 1, locks: 1 });
  await button(page, 'Back').tap();
  await expect.poll(() => page.evaluate('seen.locks')).toBe(0);
});

test('with no open tryout, the Score tab says what to do', async ({ page }) => {
  await signIn(page, await signUp());
  await tab(page, 'Score').tap();
  await expectUp(page, 'No open tryouts');
  await button(page, 'Go to leagues').tap();
  await expect(button(page, 'Create league')).toBeVisible();
});

test('the athletes who are ready on either side are out of reach, and never out of date', async ({
  page,
  device,
}) => {
  const league = await openScoring(page);
  await expect(page.getByLabel('Agility: 3', { exact: true })).toHaveCount(3);
  const other = await device(league.owner);
  await other.goto(league.tryoutPath);
  await score(other, 'José Peña');
  await chip(other, 'Agility: 3').tap();
  await expect(page.locator('[aria-label="Agility: 3"][aria-checked=true]')).toBeAttached();
  await expect(chip(page, 'Agility: 3')).not.toBeChecked();

  await next(page).tap();
  await expectUp(page, 'José Peña');
  await expect(chip(page, 'Agility: 3')).toBeChecked();
  await expect(page.locator('[data-testid=page-behind] [tabindex="0"]')).toHaveCount(0);
  await chip(page, 'Agility: 3').focus();
  await page.keyboard.press('Tab');
  await expect(chip(page, 'Agility: 4')).toBeFocused();
  await expectAccessible(page);
});
