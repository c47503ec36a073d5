import { expect, type Locator } from '@playwright/test';
import { settled } from '@/scripts/lib/finger';
import { expectAccessible } from './support/axe';
import { goOffline, test } from './support/people';
import {
  chip,
  drag,
  expectUp,
  next,
  noteField,
  openScoring,
  openSheet,
  openTryout,
  previous,
  radio,
  tab,
  undo,
} from './support/scoring';
import { button, heading, shown } from './support/screens';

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
  await expect(undo(page)).toHaveCount(0);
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
  await button(sheet, 'Go').tap();
  await expect(chip(page, 'Move Agility: 5')).not.toBeChecked();
  await expect(shown(page, 'Would replace their 1')).toBeVisible();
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
  await expect(undo(page)).toHaveCount(0);
  await next(page).tap();
  await expect(chip(page, 'Drill 1: 3')).toBeInViewport();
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

test('a swipe works on the header, the note and the empty space', async ({ page }) => {
  await openScoring(page);
  await drag(page, heading(page, 'Mina Okoro'), -150);
  await expectUp(page, 'José Peña');
  await drag(page, noteField(page), -150);
  await expectUp(page, 'Tess Lindqvist');
  await drag(page, page.getByText('Note', { exact: true }), 150);
  await expectUp(page, 'José Peña');
});

test('the second half of a double tap never lands on a chip', async ({ page }) => {
  await openTryout(page, { events: { Drills: [...'ABCDEFG'] } });
  const session = await page.context().newCDPSession(page);
  async function doubleTap(target: Locator) {
    await settled(page);
    const box = (await target.boundingBox())!;
    const tap = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    // Both taps are sent at once, as a thumb's bounce is, however busy the machine.
    await Promise.all(
      [[tap], [], [tap], []].map((touchPoints) =>
        session.send('Input.dispatchTouchEvent', {
          type: touchPoints.length ? 'touchStart' : 'touchEnd',
          touchPoints,
        }),
      ),
    );
    return tap;
  }
  await doubleTap(button(page, 'José Peña'));
  await expectUp(page, 'José Peña');
  await tab(page, 'By skill').tap();
  await openSheet(page, /^Change skill/);
  await doubleTap(radio(page, 'B'));
  await tab(page, 'By athlete').tap();

  const sheet = await openSheet(page, 'Jump by bib');
  await button(sheet, '1').tap();
  const { x, y } = await doubleTap(button(sheet, '#12 José Peña'));
  await expect(sheet).toHaveCount(0);
  await settled(page);
  await expect(undo(page)).toHaveCount(0);
  await page.touchscreen.tap(x, y);
  await expect(undo(page), 'a chip lies under that row').toBeEnabled();
});

test('ratings from every station are offered for a move', async ({ page }) => {
  await openScoring(page);
  await chip(page, 'Agility: 2').tap();
  await chip(page, 'Accuracy: 4').tap();
  const sheet = await openSheet(page, /^My station/);
  await chip(sheet, 'Throwing').tap();
  await button(sheet, 'Done').tap();
  await openSheet(page, 'Wrong athlete? Move my ratings');
  for (const digit of ['1', '5', 'Go']) await button(sheet, digit).tap();
  for (const name of ['Agility: 2', 'Accuracy: 4'])
    await expect(chip(page, `Move ${name}`)).toBeChecked();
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
