import { expect } from '@playwright/test';
import { LIMITS } from '@/core/fields/limits';
import { pullRow } from '@/scripts/lib/finger';
import { expectAccessible } from './support/axe';
import { choose, dragUp, openEditor, option, paste, row, save, unfold } from './support/editor';
import { goOffline, goOnline, SMALL_PHONE, test } from './support/people';
import { button, field, heading, shown } from './support/screens';

const numbered = (count: number) => Array.from({ length: count }, (_, at) => `Drill ${at + 1}`);

test('Return adds the next skill, a pasted list adds one per line, and a last line counts', async ({
  page,
}) => {
  const { outline } = await openEditor(page, { isNew: true });
  await field(page, 'Event name').tap();
  await page.keyboard.type('Hitting\nContact\nPower\n');
  await paste(field(page, 'New skill'), '- Bunting\r\n\r\n2. Eye\r\n40 yard dash');
  await expect(row(page, '40 yard dash')).toBeVisible();

  await field(row(page, 'Contact'), 'Skill name').clear();
  await paste(field(row(page, 'Unnamed skill'), 'Skill name'), 'Stance\nSwing');
  await page.keyboard.type('\nHustle');

  await button(page, 'Add event').tap();
  await expect(field(row(page, 'Unnamed event'), 'Event name')).toBeFocused();
  await page.keyboard.type('Running\nSpeed');
  await save(page);
  await expect
    .poll(outline)
    .toEqual([
      'Hitting: Stance, Swing, Power, Bunting, Eye, 40 yard dash, Hustle',
      'Running: Speed',
    ]);
});

for (const signal of ['online', 'offline']) {
  test(`renaming, dragging and moving keep the ratings, ${signal}`, async ({ page }) => {
    const { ratings, outline } = await openEditor(page, {
      rated: { 'Sprint 40m': [4], Accuracy: [2] },
    });
    const before = await ratings();
    if (signal === 'offline') await goOffline(page);

    await dragUp(row(page, 'Throwing'), row(page, 'Running'));
    await unfold(page, 'Throwing');
    await button(page, 'Options for Accuracy').tap();
    await option(page, 'Running').tap();
    await unfold(page, 'Running');
    await dragUp(row(page, 'Accuracy'), row(page, 'Agility'));
    await field(row(page, 'Sprint 40m'), 'Skill name').fill('Sprint 30m');
    await field(page, 'Event name').fill('Athletics');
    await save(page);

    await goOnline(page);
    await expect.poll(outline).toEqual(['Throwing: ', 'Athletics: Sprint 30m, Accuracy, Agility']);
    expect(await ratings()).toEqual(before);
  });
}

test('move up, move down and duplicate need no dragging', async ({ page }) => {
  const { outline } = await openEditor(page);
  await choose(page, 'event Running', 'Move down');
  await expect(shown(page, 'Position 2 of 2')).toBeVisible();
  await expect(button(page, 'Move down')).toBeDisabled();
  await expectAccessible(page);
  await button(page, 'Duplicate event').tap();
  await unfold(page, 'Running 2');
  await choose(page, 'Agility', 'Move up');
  await expectAccessible(page);
  await button(page, 'Close').tap();
  await save(page);
  await expect
    .poll(outline)
    .toEqual([
      'Throwing: Accuracy',
      'Running: Sprint 40m, Agility',
      'Running 2: Agility, Sprint 40m',
    ]);
});

test('shares follow the weights, and weight 0 is rated but not counted', async ({ page }) => {
  const { saved } = await openEditor(page, { rated: { Agility: [4] } });
  await expect(row(page, 'Running')).toContainText('67%');
  await unfold(page, 'Running');

  await field(page, 'Weight of Sprint 40m').fill('101');
  await expect(shown(page, 'Weight must be a number from 0 to 100.')).toBeVisible();
  await field(page, 'Weight of Sprint 40m').fill('1,5');
  await field(page, 'Weight of Agility').fill('0');
  await expect(row(page, 'Sprint 40m')).toContainText('60%');
  await expect(row(page, 'Agility')).toContainText('Not counted');
  await expect(row(page, 'Throwing')).toContainText('40%');
  await save(page);

  await expect(button(page, 'Mina Okoro')).toContainText('1 of 3');
  await expect(button(page, 'Mina Okoro')).toContainText('–');
  await expect
    .poll(async () => (await saved())?.skills.map(({ weight }) => weight))
    .toEqual([1.5, 0, 1]);
});

test('namesakes are pointed out, and hold back Save', async ({ page }) => {
  const { outline } = await openEditor(page);
  await unfold(page, 'Running');
  await field(page, 'New skill').fill('agility ');
  await expect(shown(page, 'Two skills are named “agility”')).toBeVisible();
  await unfold(page, 'Throwing');
  await button(page, 'Save').tap();
  await expect(field(page, 'New skill')).toHaveValue('agility ');
  await field(page, 'New skill').fill('Accuracy');

  await field(page, 'Event name').fill('THROWING');
  await expect(shown(page, 'Two events are named “Throwing”').first()).toBeVisible();
  await field(page, 'Event name').fill('Running');
  await save(page);
  await expect
    .poll(outline)
    .toEqual(['Running: Sprint 40m, Agility, Accuracy', 'Throwing: Accuracy']);
});

test('a tryout takes as many skills as it says, a page at a time, and no more', async ({
  page,
}) => {
  const most = LIMITS.skillsPerTryout;
  const { saved } = await openEditor(page, { isNew: true });
  await expect(shown(page, `Up to 50 events and ${most} skills.`)).toBeVisible();
  await field(page, 'Event name').fill('Drills');
  await paste(field(page, 'New skill'), numbered(most + 1).join('\n'));
  await expect(shown(page, `A tryout has at most ${most} skills.`)).toBeVisible();

  await paste(field(page, 'New skill'), numbered(most).join('\n'));
  await expect(shown(page, `Skills 289–300 of ${most}`)).toBeVisible();
  await button(page, 'Earlier skills').tap();
  await dragUp(row(page, 'Drill 280'), row(page, 'Drill 279'));
  await save(page);
  await expect
    .poll(async () => (await saved())?.skills.slice(277, 281).map(({ name }) => name))
    .toEqual(['Drill 278', 'Drill 280', 'Drill 279', 'Drill 281']);
  expect((await saved())?.skills).toHaveLength(most);
});

test.describe('on a small phone', () => {
  test.use({ viewport: SMALL_PHONE });

  test('the line being typed stays in sight, and Save scrolls to a mistake', async ({ page }) => {
    await openEditor(page, { isNew: true });
    await field(page, 'Event name').fill('Drills');
    await field(page, 'New skill').pressSequentially(`${numbered(9).join('\n')}\n`);
    await expect(row(page, 'Drill 9')).toBeInViewport();
    await expect(field(page, 'New skill')).toBeInViewport();

    await field(page, 'Weight of Drill 8').fill('lots');
    await button(page, 'Drills').tap();
    await field(page, 'Name').scrollIntoViewIfNeeded();
    await button(page, 'Save').tap();
    await expect(field(page, 'Weight of Drill 8')).toBeInViewport();
  });

  test('dragging to the edge scrolls, so an event can pass a screenful of others', async ({
    page,
  }) => {
    const events = Object.fromEntries(numbered(14).map((name) => [name, [`${name} skill`]]));
    const { outline } = await openEditor(page, { events });
    const last = row(page, 'Drill 14');
    await last.evaluate((node) => node.scrollIntoView({ block: 'center' }));
    await last.tap({ trial: true });
    await expect(row(page, 'Drill 1')).not.toBeInViewport();

    const letGo = await pullRow(last, 40 - (await last.boundingBox())!.y);
    await expect(heading(page, 'Events and skills')).toBeInViewport();
    await letGo();
    await save(page);
    await expect.poll(async () => (await outline())?.[0]).toBe('Drill 14: Drill 14 skill');
  });
});
