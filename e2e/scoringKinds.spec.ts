import { expect, type Locator } from '@playwright/test';
import { PHONE } from '@/scripts/lib/browser';
import { expectAccessible } from './support/axe';
import { goOffline, goOnline, test } from './support/people';
import { chip, expectUp, openScoring, openSheet, tab, undo } from './support/scoring';
import { button, field, shown } from './support/screens';

const numbered = (labels: string[]) => labels.map((label, at) => ({ value: at + 1, label }));
const WORDS = numbered(['Weak', 'Fair', 'Good', 'Strong', 'Outstanding']);
const DASH = {
  name: 'Dash',
  kind: 'measure',
  measure: { unit: 's', attempts: 2, lowIsBest: true },
};
const KEYS: Record<string, string> = { '.': 'Decimal point', ':': 'Colon' };

async function keyIn(sheet: Locator, text: string) {
  for (const key of text) await button(sheet, KEYS[key] ?? key).tap();
}

test('five skills with words fit a phone, and a drill fits it on its side under two banners', async ({
  page,
}) => {
  const events = { Running: ['A', 'B'], Hitting: ['C', 'D'], Fielding: ['E', 'F'] };
  const league = await openScoring(page, { tryout: { stepLabels: WORDS }, events });
  await goOffline(page);
  await chip(page, 'A: 4').tap();
  await expect(shown(page, /^Offline/)).toBeVisible();
  await expect(chip(page, 'A: 4')).toContainText('Strong');
  await expect(chip(page, 'E: 5')).toBeInViewport({ ratio: 1 });

  await goOnline(page);
  await league.setStatus('closed');
  await expect(shown(page, 'Closed – read only')).toBeVisible();
  await goOffline(page);
  await tab(page, 'By skill').tap();
  await page.setViewportSize({ width: PHONE.height, height: PHONE.width });
  await expect(shown(page, /^Offline/)).toBeVisible();
  await expect(button(page, 'Change skill: A')).toContainText('Running');
  await expect(chip(page, 'A: 5').nth(1)).toBeInViewport({ ratio: 1 });
});

test('words, choices and rubrics are rated without moving a chip', async ({ page }) => {
  const long =
    'Gets low and in front of the ball, uses two hands, and comes up ready to throw. '.repeat(2);
  const rubric = [
    { from: 1, to: 3, text: 'Stops a slow ball.' },
    { from: 4, to: 5, text: long.trim() },
  ];
  const { values } = await openScoring(page, {
    events: {
      Field: [
        { name: 'Glove', rubric, guidance: 'Watch the feet first. '.repeat(20) },
        {
          name: 'Effort',
          scale: { min: 1, max: 3, step: 1 },
          stepLabels: numbered(['Developing', 'Meets', 'Exceeds']),
          wordsOnChips: true,
        },
        { name: 'Bats', kind: 'choice', choices: numbered(['Left', 'Right', 'Both']) },
        DASH,
      ],
    },
  });
  const before = await chip(page, 'Bats: Left').boundingBox();
  for (const name of ['Glove: 5', 'Effort: Meets', 'Bats: Left', 'Bats: Both'])
    await chip(page, name).tap();
  await expect(shown(page, long.trim())).toBeVisible();
  expect(await chip(page, 'Bats: Left').boundingBox()).toEqual(before);
  await button(page, 'Undo for #7 Mina Okoro, Bats back to Left').tap();
  await expect.poll(values).toEqual([1, 2, 5]);
  await expectAccessible(page);
  await expect(await openSheet(page, 'All steps of Glove')).toContainText('1–3Stops a slow ball.');
});

test('a stopwatch runs through a restart offline, and attempts are typed, cleared and undone', async ({
  page,
}) => {
  const league = await openScoring(page, { events: { Running: [DASH] } });
  await goOffline(page);
  const start = Date.now();
  await button(page, 'Start stopwatch: Dash').tap();
  const started = Date.now();
  await openSheet(page, 'Dash, attempt 1: empty');
  const sheet = page.getByRole('dialog');
  await keyIn(sheet, '1:05.3');
  await expectAccessible(page);

  await page.reload();
  await expectUp(page, 'Mina Okoro');
  await expect(button(page, 'Dash, attempt 1: 1:05.3')).toBeVisible();
  const least = (Date.now() - started) / 1000;
  await button(page, 'Stop stopwatch: Dash').tap();
  const most = (Date.now() - start) / 1000;
  await openSheet(page, /^Dash, attempt 2: \d/);
  const time = Number(await field(page, 'Dash').inputValue());
  expect(time).toBeGreaterThan(least);
  expect(time).toBeLessThan(most);
  await field(page, 'Dash').fill('59,5');
  await button(sheet, 'Dash, attempt 1: 1:05.30').tap();
  await button(sheet, 'Clear').tap();
  await button(sheet, 'Done').tap();
  await expect(button(page, 'Dash, attempt 1: 59.50 s')).toBeVisible();
  await undo(page).tap();
  await goOnline(page);
  await expect.poll(league.ratings).toMatchObject([{ attempts: [65.3, time] }]);
});

test('by skill, Next goes on to the next child, and an odd value is queried', async ({ page }) => {
  const { values } = await openScoring(page, { events: { Running: [DASH] } });
  await tab(page, 'By skill').tap();
  await button(page.getByRole('group', { name: '#7 Mina Okoro' }), /attempt 1/).tap();
  const sheet = page.getByRole('dialog');
  await keyIn(sheet, '4.5');
  await button(sheet, 'Next #12').tap();
  await keyIn(sheet, '4.61');
  await button(sheet, 'Next #15').tap();
  await keyIn(sheet, '45.2');
  await button(sheet, 'Done').tap();
  await expect(sheet).toContainText('Is 45.20 s right? The others are around 4.50 s.');
  await button(sheet, 'Keep it').tap();
  await expect(sheet).toHaveCount(0);
  await expect.poll(values).toEqual([4.5, 4.61, 45.2]);
});
