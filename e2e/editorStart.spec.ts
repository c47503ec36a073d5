import { expect } from '@playwright/test';
import { expectAccessible } from './support/axe';
import { dialog, openEditor, option, previewChips, row, save, savedSetups } from './support/editor';
import { makeLeague } from './support/league';
import { goOffline, goOnline, signIn, signUp, test } from './support/people';
import { button, field, heading, shown } from './support/screens';

test('a template leads from League detail to an Open tryout in at most 6 taps', async ({
  page,
}) => {
  const owner = await signUp();
  const { id } = await owner.call('POST', '/leagues', { name: 'Minors', sport: 'fastpitch' });
  await signIn(page, owner);
  await button(page, 'Minors').tap();
  await expect(button(page, 'New tryout')).toBeVisible();
  const touches = await page.evaluateHandle(() => {
    const counted = { taps: 0 };
    addEventListener('touchstart', () => (counted.taps += 1), true);
    return counted;
  });

  await button(page, 'New tryout').tap();
  const suggested = page.getByRole('radiogroup', { name: 'Start from' }).getByRole('radio').first();
  await expect(suggested).toHaveAccessibleName('Softball');
  await suggested.tap();
  await save(page);
  await button(page, 'Open tryout').tap();

  await expect.poll(async () => (await savedSetups(owner, id))[0]?.tryout.status).toBe('open');
  expect(await touches.evaluate(({ taps }) => taps)).toBe(4);
  const [{ tryout, skills }] = await savedSetups(owner, id);
  expect(tryout.name).toBe('Tryout 1');
  expect(Math.abs(Date.parse(tryout.date) - Date.now())).toBeLessThan(2 * 86_400_000);
  expect(skills.length).toBeGreaterThan(5);
  expect(skills.filter(({ guidance, skillKind }) => !guidance && skillKind !== 'choice')).toEqual(
    [],
  );
});

test('offline, an earlier tryout of another league asks before it replaces a typed scale, and gives no ratings', async ({
  page,
}) => {
  const owner = await signUp();
  const earlier = await makeLeague(owner, {
    name: 'Last autumn',
    tryout: {
      scaleMin: 2,
      scaleMax: 8,
      lowLabel: 'Poor',
      stepLabels: [{ value: 5, label: 'Par' }],
    },
  });
  await owner.call('PATCH', `/skills/${earlier.skillIds.Agility}`, {
    weight: 2.5,
    guidance: 'Cuts',
  });
  await earlier.rate(owner, earlier.athletes[0].id, 'Agility', 7);
  const { id } = await owner.call('POST', '/leagues', { name: 'This spring' });
  await signIn(page, owner);
  await expect(button(page, 'Last autumn')).toBeVisible();
  await button(page, 'This spring').tap();
  await goOffline(page);

  await button(page, 'New tryout').tap();
  await field(page, 'Max').fill('9');
  await option(page, 'Earlier tryout').tap();
  await expect(button(page, 'Day one')).toContainText('Last autumn');
  await expectAccessible(page);
  await button(page, 'Day one').tap();
  await button(dialog(page, 'Replace your scale?'), 'Cancel').tap();
  await expect(field(page, 'Max')).toHaveValue('9');
  await button(page, 'Day one').tap();
  await button(page, 'Replace').tap();
  await expect(previewChips(page)).toHaveCount(7);
  await save(page);
  await expect(shown(page, /Offline – \d+ changes waiting/)).toBeVisible();

  await goOnline(page);
  await expect.poll(async () => (await savedSetups(owner, id))[0]?.skills.length).toBe(3);
  const [{ tryout, scale, skills }] = await savedSetups(owner, id);
  expect(scale).toMatchObject({ min: 2, max: 8, step: 1 });
  expect(tryout).toMatchObject({ lowLabel: 'Poor', stepLabels: [{ value: 5, label: 'Par' }] });
  expect(skills[1]).toMatchObject({ name: 'Agility', weight: 2.5, guidance: 'Cuts' });
  expect(await owner.call('GET', `/tryouts/${tryout.id}/ratings`)).toEqual({ ratings: [] });
  expect(await earlier.ratings()).toHaveLength(1);
});

test('another template replaces the first, and asks only if that was edited', async ({ page }) => {
  await openEditor(page, { isNew: true });
  await option(page, 'Soccer').tap();
  await option(page, 'Baseball').tap();
  await button(page, 'Hitting').tap();
  await field(page, 'Event name').fill('Batting');
  await expectAccessible(page);

  await option(page, 'Blank').tap();
  await button(dialog(page, 'Replace your events?'), 'Cancel').tap();
  await expect(row(page, 'Batting')).toBeVisible();
  await option(page, 'Blank').tap();
  await button(page, 'Replace').tap();
  await expect(field(page, 'Event name')).toHaveValue('');
});

test('a blank tryout can be saved, but not opened', async ({ page }) => {
  const { outline, saved } = await openEditor(page, { isNew: true });
  await field(page, 'Name').fill(' ');
  await button(page, 'Save').tap();
  await expect(shown(page, 'Name is required.').first()).toBeVisible();
  await field(page, 'Name').fill('Make-up day');
  await page.getByLabel('Date', { exact: true }).fill('2027-04-02');
  await save(page);
  await expect.poll(outline).toEqual([]);

  await button(page, 'Open tryout').tap();
  await expect(shown(page, 'Add at least one skill before opening the tryout.')).toBeVisible();
  expect((await saved())?.tryout).toMatchObject({
    name: 'Make-up day',
    date: '2027-04-02',
    status: 'draft',
  });
});

test('leaving asks first, but only with unsaved edits', async ({ page }) => {
  const { saved } = await openEditor(page);
  await button(page, 'Back').tap();
  await button(page, 'Edit tryout').tap();
  await field(page, 'Name').fill('Day two');
  await button(page, 'Back').tap();
  await button(page, 'Keep editing').tap();
  await expect(field(page, 'Name')).toHaveValue('Day two');
  await button(page, 'Back').tap();
  await button(page, 'Discard').tap();
  await expect(heading(page, 'Day one')).toBeVisible();
  expect((await saved())?.tryout.name).toBe('Day one');
});

test('closing makes the set-up read-only, and reopening brings unsaved edits back', async ({
  page,
}) => {
  const { setStatus, saved } = await openEditor(page);
  await field(page, 'Name').fill('Day two');
  await setStatus('closed');
  await expect(
    shown(page, 'This tryout is closed, so its set-up cannot be changed.'),
  ).toBeVisible();
  await expect(shown(page, 'Sprint 40m')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(button(page, 'Save')).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'Reopen to edit').tap();
  await save(page);
  await expect
    .poll(async () => (await saved())?.tryout)
    .toMatchObject({ name: 'Day two', status: 'open' });
});

test('a coach has no way into the editor', async ({ page }) => {
  const league = await makeLeague(await signUp());
  await signIn(page, await league.addCoach());
  await page.goto(league.tryoutPath);
  await expect(heading(page, 'Day one')).toBeVisible();
  await expect(button(page, 'Edit tryout')).toHaveCount(0);
  await page.goto(`${league.leaguePath}/tryout-editor?tryoutId=${league.tryoutId}`);
  await expect(heading(page, 'League not available')).toBeVisible();
});
