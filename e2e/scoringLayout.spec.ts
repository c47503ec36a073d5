import { expect, test, type Page } from '@playwright/test';
import { PHONE, TABLET } from '@/scripts/lib/browser';
import { settled } from '@/scripts/lib/finger';
import { expectAccessible } from './support/axe';
import { SMALL_PHONE } from './support/people';
import {
  chip,
  expectUp,
  next,
  noteField,
  openScoring,
  openSheet,
  openTryout,
  score,
  tab,
  undo,
} from './support/scoring';
import { button, shown } from './support/screens';

const chipBoxes = (page: Page) =>
  page
    .getByRole('checkbox')
    .evaluateAll((chips) => chips.map((each) => each.getBoundingClientRect().toJSON()));

for (const [scaleMin, scaleMax, scaleStep, rows] of [
  [0, 1, 1, [2]],
  [1, 5, 0.5, [5, 4]],
  [90, 100, 0.5, [5, 5, 5, 5, 1]],
] as const) {
  test(`chips from ${scaleMin} to ${scaleMax} keep a grid on a small phone`, async ({ page }) => {
    await page.setViewportSize(SMALL_PHONE);
    const tryout = { scaleMin, scaleMax, scaleStep, lowLabel: 'Learning', highLabel: 'Elite' };
    await openScoring(page, { tryout, events: { Running: ['Sprint 40m'] } });
    const boxes = await chipBoxes(page);
    const tops = [...new Set(boxes.map(({ top }) => top))];
    expect(tops.map((top) => boxes.filter((box) => box.top === top).length)).toEqual(rows);
    for (const { width, height, right } of boxes) {
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
      expect(width).toBeCloseTo(boxes[0].width, 0);
      expect(right).toBeLessThanOrEqual(SMALL_PHONE.width);
    }
    await expect(chip(page, `Sprint 40m: ${scaleMin}`)).toContainText('Learning');
    await expect(chip(page, `Sprint 40m: ${scaleMax}`)).toContainText('Elite');
    await expect(next(page)).toBeInViewport({ ratio: 1 });
  });
}

test('no chip moves when a tap brings on the mean, undo and the offline banner', async ({
  page,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await openScoring(page);
  await settled(page);
  const before = await chipBoxes(page);
  await page.route('**/sync', (route) => route.abort());
  await chip(page, 'Sprint 40m: 4').tap();
  await expect(shown(page, 'Offline – 1 change waiting')).toBeVisible();
  await expect(shown(page, 'Average 4.0 · 1 coach')).toBeVisible();
  expect(await chipBoxes(page)).toEqual(before);
});

test('a tablet has the list beside the scoring, and follows its window', async ({ page }) => {
  await page.setViewportSize(TABLET);
  await openScoring(page);
  const row = (await button(page, 'José Peña').boundingBox())!;
  expect(row.x + row.width).toBeLessThan((await chipBoxes(page))[0].left);
  await score(page, 'José Peña');
  await chip(page, 'Agility: 4').tap();
  await expect(button(page, 'José Peña')).toContainText('1 of 3 rated');
  await expect(shown(page, '1 of 3 scored')).toBeVisible();

  await page.setViewportSize({ width: 590, height: 820 });
  await expect(button(page, 'José Peña')).toHaveCount(0);
  await expect(chip(page, 'Agility: 4')).toBeChecked();
  await page.setViewportSize({ width: 744, height: 1133 });
  await expect(button(page, 'José Peña')).toHaveAttribute('aria-current', 'true');
});

test('a phone on its side shows chips and the whole keypad without scrolling', async ({ page }) => {
  await openScoring(page);
  await page.setViewportSize({ width: PHONE.height, height: PHONE.width });
  await expect(chip(page, 'Sprint 40m: 5')).toBeInViewport({ ratio: 1 });
  const sheet = await openSheet(page, 'Jump by bib');
  for (const key of ['1', 'Go']) await expect(button(sheet, key)).toBeInViewport({ ratio: 1 });
});

test('an open sheet follows a window that shrinks to less than it needs, and grows again', async ({
  page,
}) => {
  await openScoring(page, {
    events: Object.fromEntries([...'ABCD'].map((name) => [name, [name]])),
  });
  await tab(page, 'By skill').tap();
  const sheet = await openSheet(page, /^Change skill/);
  await page.setViewportSize({ width: PHONE.width, height: 300 });
  await expect(button(sheet, 'Close')).toBeInViewport({ ratio: 1 });
  await page.setViewportSize(PHONE);
  await expect(sheet.getByRole('radio').last()).toBeInViewport({ ratio: 1 });
});

test('at 200% zoom on a small window, the whole job still fits', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 422 });
  await openScoring(page);
  await chip(page, 'Accuracy: 5').tap();
  for (const control of [next(page), undo(page), button(page, 'Jump by bib')]) {
    await expect(control).toBeInViewport({ ratio: 1 });
  }
  const sheet = await openSheet(page, 'Jump by bib');
  for (const digit of ['1', '5', 'Go']) await button(sheet, digit).tap();
  await expectUp(page, 'Tess Lindqvist');
});

test('with all text at 200%, chips hold their numbers and stay on screen', async ({ page }) => {
  await openScoring(page, { tryout: { scaleMax: 10 } });
  await page.evaluate(() => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir="auto"]')];
    const sizes = texts.map((text) => parseFloat(getComputedStyle(text).fontSize));
    texts.forEach((text, index) =>
      Object.assign(text.style, { fontSize: `${2 * sizes[index]!}px`, lineHeight: '1.2' }),
    );
  });
  const overflowing = await page
    .getByRole('checkbox')
    .evaluateAll(
      (chips) =>
        chips.filter(
          (each) =>
            each.scrollWidth > each.clientWidth || each.getBoundingClientRect().right > innerWidth,
        ).length,
    );
  expect(overflowing).toBe(0);
  await chip(page, 'Accuracy: 10').tap();
  await expect(chip(page, 'Accuracy: 10')).toBeChecked();
  await expect(next(page)).toBeInViewport();
});

test('a keyboard alone can rate and move on', async ({ page }) => {
  await openScoring(page);
  await chip(page, 'Sprint 40m: 1').focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');
  await expect(chip(page, 'Sprint 40m: 2')).toBeChecked();
  await next(page).press('Enter');
  await expectUp(page, 'José Peña');
});

test('a tap on a chip takes the focus from the note, and from nothing else', async ({ page }) => {
  await openScoring(page);
  await noteField(page).fill('Quick');
  await chip(page, 'Agility: 4').tap();
  await expect(chip(page, 'Agility: 4')).toBeChecked();
  await expect(noteField(page)).not.toBeFocused();
  await next(page).focus();
  await chip(page, 'Agility: 2').tap();
  await expect(chip(page, 'Agility: 2')).toBeChecked();
  await expect(next(page)).toBeFocused();
});

for (const size of [PHONE, TABLET]) {
  test(`axe finds no serious fault at ${size.width} wide`, async ({ page }) => {
    await page.setViewportSize(size);
    await openTryout(page);
    await expectAccessible(page);
    await score(page, 'Mina Okoro');
    await expectAccessible(page);
    await chip(page, 'Sprint 40m: 4').tap();
    for (const name of ['Jump by bib', /^My station/]) {
      const sheet = await openSheet(page, name);
      await expectAccessible(page);
      await button(sheet, 'Close').tap();
    }
    await tab(page, 'By skill').tap();
    await expect(shown(page, '1 of 3 scored')).toBeVisible();
    await expectAccessible(page);
  });
}

test('beside a long name, a mean that is cut short keeps its whole number', async ({ page }) => {
  await openScoring(page, { events: { Goaltending: ['Crease movement and angles'] } });
  await chip(page, 'Crease movement and angles: 4').tap();
  const spare = await shown(page, 'Average 4.0 · 1 coach').evaluate((mean) => {
    const pen = document.createElement('canvas').getContext('2d')!;
    const { fontSize, fontFamily } = getComputedStyle(mean);
    pen.font = `${fontSize} ${fontFamily}`;
    return mean.clientWidth - pen.measureText('Average 4.0…').width;
  });
  expect(spare).toBeGreaterThanOrEqual(0);
});

test('on a phone, a closed tryout’s links share one line', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  const league = await openTryout(page);
  const top = async (name) => (await button(page, name).boundingBox())!.y;
  await league.rate(await league.addCoach(), league.athletes[0].id, 'Agility', 3);
  await league.setStatus('closed');
  await expect(button(page, 'Reopen tryout')).toBeVisible();
  await expect.poll(async () => (await top('Reopen tryout')) - (await top(/^Coaches/))).toBe(0);
});
