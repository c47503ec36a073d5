import { expect, test } from '@playwright/test';
import { expectAccessible } from './support/axe';
import { goOffline } from './support/people';
import {
  chip,
  drag,
  expectUp,
  next,
  noteField,
  openScoring,
  openSheet,
  previous,
  undo,
} from './support/scoring';
import { button, shown } from './support/screens';

test('undo takes back taps across athletes, and says whose', async ({ page }) => {
  const { values } = await openScoring(page);
  await chip(page, 'Sprint 40m: 3').tap();
  await chip(page, 'Sprint 40m: 5').tap();
  await next(page).tap();
  await chip(page, 'Agility: 2').tap();
  await chip(page, 'Agility: 2').tap();

  await button(page, 'Undo for #12 José Peña, Agility back to 2').tap();
  await expect(chip(page, 'Agility: 2')).toBeChecked();
  await button(page, 'Undo for #12 José Peña, Agility back to unrated').tap();
  await button(page, 'Undo for #7 Mina Okoro, Sprint 40m back to 3').tap();
  await expect(shown(page, '#7 Mina Okoro: Sprint 40m back to 3.')).toBeVisible();
  await expect.poll(values).toEqual([3]);
});

test('a change of scale empties undo', async ({ page }) => {
  const { owner, tryoutId, values } = await openScoring(page);
  await chip(page, 'Sprint 40m: 3').tap();
  await chip(page, 'Sprint 40m: 3').tap();
  await expect(undo(page)).toBeEnabled();
  await expect(async () => {
    expect(await values()).toEqual([]);
    await owner.call('PATCH', `/tryouts/${tryoutId}`, { scaleMin: 1, scaleMax: 10, scaleStep: 1 });
  }).toPass();
  await expect(chip(page, 'Sprint 40m: 10')).toBeVisible();
  await expect(undo(page)).toBeDisabled();
});

test('ratings move to the right child without replacing theirs, and move back', async ({
  page,
}) => {
  await openScoring(page);
  await goOffline(page);
  await next(page).tap();
  await chip(page, 'Agility: 1').tap();
  await previous(page).tap();
  await chip(page, 'Sprint 40m: 4').tap();
  await chip(page, 'Agility: 5').tap();
  await noteField(page).fill('Fast');

  const sheet = await openSheet(page, 'Wrong athlete? Move my ratings');
  await button(sheet, '1').tap();
  await button(sheet, '2').tap();
  await expect(chip(page, 'Move Agility: 5')).not.toBeChecked();
  await expect(shown(page, 'Would replace José’s 1')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Move ratings').tap();

  await expectUp(page, 'José Peña');
  await expect(chip(page, 'Sprint 40m: 4')).toBeChecked();
  await expect(chip(page, 'Agility: 1')).toBeChecked();
  await expect(noteField(page)).toHaveValue('Fast');
  await previous(page).tap();
  await expect(chip(page, 'Sprint 40m: 4')).not.toBeChecked();
  await expect(chip(page, 'Agility: 5')).toBeChecked();

  await undo(page).tap();
  await expect(chip(page, 'Sprint 40m: 4')).toBeChecked();
  await expect(noteField(page)).toHaveValue('Fast');
  await next(page).tap();
  await expect(shown(page, '1 of 3 rated')).toBeVisible();
  await expect(noteField(page)).toHaveValue('');
});

test('a swipe or a scroll that starts on a chip never rates', async ({ page }) => {
  const skills = Array.from({ length: 12 }, (_, index) => `Drill ${index + 1}`);
  await openScoring(page, { events: { Drills: skills } });
  const start = chip(page, 'Drill 4: 3');
  await drag(page, start, -150);
  await expectUp(page, 'José Peña');
  await drag(page, start, 150);
  await expectUp(page, 'Mina Okoro');
  await drag(page, start, -25);

  for (const across of [-20, -150]) {
    const box = (await start.boundingBox())!;
    await page.mouse.move(box.x + 45, box.y + 20);
    await page.mouse.down();
    await page.mouse.move(box.x + 45 + across, box.y + 20, { steps: 5 });
    await page.mouse.up();
  }
  await expectUp(page, 'José Peña');

  await drag(page, start, 0, -300);
  await expect(chip(page, 'Drill 1: 3')).not.toBeInViewport();
  await expect(page.getByRole('heading', { name: 'José Peña' })).toBeInViewport();
  await expect(undo(page)).toBeDisabled();
  await next(page).tap();
  await expect(chip(page, 'Drill 1: 3')).toBeInViewport();
});

test('a touch that may have stopped a scroll is left for the browser to judge', async ({
  page,
}) => {
  await openScoring(page);
  // Made-up touches bring no click, as a real one that stops a fling brings none.
  const touch = (afterScroll: boolean) =>
    chip(page, 'Agility: 2').evaluate((target, afterScroll) => {
      const touches = [new Touch({ identifier: 1, target })];
      const finger = { bubbles: true, cancelable: true, changedTouches: touches };
      if (afterScroll) target.dispatchEvent(new Event('scroll'));
      target.dispatchEvent(new TouchEvent('touchstart', { ...finger, touches }));
      target.dispatchEvent(new TouchEvent('touchend', finger));
      return target.ariaChecked;
    }, afterScroll);
  expect(await touch(true)).toBe('false');
  await expect.poll(() => touch(false)).toBe('true');
});

test('a rating goes to the child on screen, even if Next comes before the paint', async ({
  page,
}) => {
  const { values } = await openScoring(page);
  await page.evaluate(() => {
    for (const name of ['Agility: 2', 'Agility: 4', 'Next athlete']) {
      document.querySelector<HTMLElement>(`[aria-label^="${name}"]`)!.click();
    }
  });
  await expectUp(page, 'José Peña');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await previous(page).tap();
  await expect(chip(page, 'Agility: 4')).toBeChecked();
  await expect.poll(values).toEqual([4]);
});

test('a drag in the note stays on the athlete', async ({ page }) => {
  await openScoring(page);
  await noteField(page).fill('Some words to select');
  await drag(page, noteField(page), -150);
  await expect(noteField(page)).toHaveValue('Some words to select');
  await expectUp(page, 'Mina Okoro');
});

test('a stray keypad tap never lands on a chip', async ({ page }) => {
  await openScoring(page, { events: { Drills: ['A', 'B', 'C', 'D', 'E', 'F', 'G'] } });
  const chips = await Promise.all(
    [...'ABCDEFG'].map((skill) => chip(page, `${skill}: 3`).boundingBox()),
  );
  const sheet = await openSheet(page, 'Jump by bib');
  await button(sheet, '1').tap();
  const key = (await button(sheet, '5').boundingBox())!;
  const under = chips.find((box) => box!.y + box!.height > key.y)!;
  const top = Math.max(key.y, under.y);
  const bottom = Math.min(key.y + key.height, under.y + under.height);
  // Both taps are sent at once, as a thumb's bounce is, however busy the machine.
  const session = await page.context().newCDPSession(page);
  const tap = { x: key.x + key.width / 2, y: (top + bottom) / 2 };
  await Promise.all(
    [[tap], [], [tap], []].map((touchPoints) =>
      session.send('Input.dispatchTouchEvent', {
        type: touchPoints.length ? 'touchStart' : 'touchEnd',
        touchPoints,
      }),
    ),
  );
  await expect(sheet).toHaveCount(0);
  await expectUp(page, 'Tess Lindqvist');
  await expect(undo(page)).toBeDisabled();

  await page.touchscreen.tap(tap.x, tap.y);
  await expect(undo(page), 'a chip lies under that key').toBeEnabled();
});

test('nobody takes a deleted athlete’s place unasked', async ({ page }) => {
  const { owner, athletes } = await openScoring(page);
  await next(page).tap();
  await owner.call('DELETE', `/athletes/${athletes[1].id}`);
  await expectUp(page, 'Athlete removed');
  await expect(previous(page)).toHaveAccessibleName(/Mina Okoro/);
  await next(page).tap();
  await expectUp(page, 'Tess Lindqvist');
});
