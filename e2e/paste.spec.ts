import { expect } from '@playwright/test';
import { expectAccessible } from './support/axe';
import { openEditor, option, save } from './support/editor';
import { test } from './support/people';
import { score } from './support/scoring';
import { button, field, shown } from './support/screens';

async function review(page, lines: string[]) {
  await field(page, 'Your form').fill(lines.join('\n'));
  await button(page, 'Review').tap();
}

test('a guess is corrected for one line and for those like it, and undone', async ({ page }) => {
  const { outline, saved } = await openEditor(page, { isNew: true });
  await option(page, 'Paste a form').tap();
  await review(page, [
    'Name: ____',
    'Skating',
    '- Stride',
    '- Stops',
    'Passing',
    '- Aim',
    'Parking',
  ]);
  await expect(button(page, 'Name: ____: Left out')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Leave out Parking').tap();
  await button(page, 'Change to Skill: Parking').tap();
  await expect(button(page, /^Parking: Skill/)).toBeVisible();
  await button(page, 'Undo').tap();
  await button(page, 'Change to Description: Stride').tap();
  await button(page, 'Same for 2 like it').tap();
  await expect(shown(page, '2 events · 2 skills')).toBeVisible();
  await button(page, 'Undo').tap();
  await expect(button(page, 'Aim: Skill')).toBeVisible();
  await button(page, 'Undo').tap();

  // Going back to the text keeps what was corrected.
  await page.getByRole('dialog').getByRole('button', { name: 'Back' }).tap();
  await button(page, 'Review').tap();
  await expect(button(page, 'Parking: Left out')).toBeVisible();
  await button(page, 'Stops: Skill').tap();
  await expectAccessible(page);
  await button(page, 'Join to the line above').tap();
  await button(page, 'Stride Stops: Skill').tap();
  await button(page, 'Split at a word').tap();
  await option(page, 'Stops').tap();
  await button(page, 'Use this form').tap();
  await save(page);
  await expect.poll(outline).toEqual(['Skating: Stride, Stops', 'Passing: Aim']);
  expect((await saved())!.skills.map(({ guidance }) => guidance).join('')).toBe('');
});

test('a table of one cell to a line is folded, and a name of 120 characters wraps', async ({
  page,
}) => {
  const { outline } = await openEditor(page);
  const name = 'Keeps the head up and the knees bent '.repeat(4).slice(0, 120);
  await button(page, 'Paste a form').tap();
  await review(page, ['Skill', 'Cones', name, '10', 'Turns', '5', 'Total', '20']);
  await button(page, /^Skill: /).tap();
  await button(page, 'A table starts here').tap();
  await button(page, '2 columns').tap();
  await button(page, /^Cones: /).tap();
  await option(page, 'Points or unit').tap();
  await expect(shown(page, 'The total says 20 points, but the skills add up to 15.')).toBeVisible();
  await expect(shown(page, /will not turn Points sheet on/)).toBeVisible();
  await button(page, 'Add to this tryout').tap();
  await save(page);
  await expect.poll(outline).toContain(`Skills: ${name}, Turns`);

  await score(page, 'Mina Okoro');
  const isWhole = (node) =>
    node.scrollHeight <= node.clientHeight + 1 && node.scrollWidth <= node.clientWidth;
  expect(await shown(page, name).evaluate(isWhole)).toBe(true);
});
