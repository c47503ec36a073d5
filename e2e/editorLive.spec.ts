import { expect, type Page } from '@playwright/test';
import { expectAccessible } from './support/axe';
import { choose, dialog, openEditor, option, row, save, unfold } from './support/editor';
import { goOffline, goOnline, test } from './support/people';
import { button, field, heading, shown } from './support/screens';

// The owner edits an Open tryout while a coach scores it on another device.

const chip = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });

async function scoringCoach(device, league) {
  const page: Page = await device(await league.addCoach());
  await page.goto(league.tryoutPath);
  await button(page, 'Mina Okoro').tap();
  await expect(chip(page, 'Agility: 1')).toBeVisible();
  return page;
}

test('edits reach a coach who is scoring, with guidance and step words', async ({
  page,
  device,
}) => {
  const league = await openEditor(page);
  const coach = await scoringCoach(device, league);
  await unfold(page, 'Running');
  await chip(coach, 'Agility: 4').tap();
  await field(row(page, 'Agility'), 'Skill name').fill('Footwork');
  await button(page, 'Options for Footwork').tap();
  await field(page, 'What to look for').fill('Stays low through the cones');
  await option(page, 'Throwing').tap();
  await button(page, 'Words for each step').tap();
  await field(page, 'Words for 3').fill('at age level');
  await save(page);

  await expect(chip(coach, 'Footwork: 4')).toBeChecked();
  await expect(shown(coach, 'Stays low through the cones')).toBeVisible();
  await expect(shown(coach, 'at age level').first()).toBeVisible();
  expect(await league.outline()).toEqual(['Running: Sprint 40m', 'Throwing: Accuracy, Footwork']);
});

test('Save leaves alone what the owner changed or deleted on another device', async ({ page }) => {
  const { owner, tryoutId, skillIds, saved, outline } = await openEditor(page);
  await unfold(page, 'Running');
  await field(row(page, 'Agility'), 'Skill name').fill('Footwork');
  await field(page, 'Weight of Sprint 40m').fill('3');
  await owner.call('PATCH', `/skills/${skillIds.Agility}`, { weight: 2 });
  await owner.call('DELETE', `/skills/${skillIds['Sprint 40m']}`);
  await owner.call('PATCH', `/tryouts/${tryoutId}`, { name: 'Renamed elsewhere' });
  await save(page);

  await expect.poll(outline).toEqual(['Running: Footwork', 'Throwing: Accuracy']);
  expect((await saved())?.skills[0].weight).toBe(2);
  await expect(heading(page, 'Renamed elsewhere')).toBeVisible();
});

test('deleting an event counts the ratings of the skills that it holds now', async ({ page }) => {
  const rated = { 'Sprint 40m': [1, 1], Agility: [2, 2, 2], Accuracy: [3] };
  const { outline, values, addCoach } = await openEditor(page, { rated });
  await addCoach('Sample Latecomer');
  await unfold(page, 'Running');
  await choose(page, 'Agility', 'Delete skill');
  await expect(dialog(page, 'Delete Agility?')).toContainText('its 3 ratings');
  await expect(dialog(page, 'Delete Agility?')).toContainText('Sample Latecomer');
  await expectAccessible(page);
  await button(page, 'Cancel').tap();

  await button(page, 'Options for Agility').tap();
  await option(page, 'Throwing').tap();
  await choose(page, 'event Running', 'Delete event');
  await expect(dialog(page, 'Delete Running?')).toContainText('its skills and 2 ratings');
  await button(dialog(page, 'Delete Running?'), 'Delete event').tap();
  await save(page);
  await expect.poll(outline).toEqual(['Throwing: Accuracy, Agility']);
  expect(await values()).toEqual([2, 2, 2, 3]);
});

test('deleting the tryout shows its count, and works offline', async ({ page }) => {
  const { saved } = await openEditor(page, { rated: { Agility: [2, 2], Accuracy: [3] } });
  await goOffline(page);
  await button(page, 'Delete tryout').tap();
  await expect(dialog(page, 'Delete Day one?')).toContainText('3 ratings');
  await button(dialog(page, 'Delete Day one?'), 'Delete tryout').tap();
  await expect(button(page, 'New tryout')).toBeVisible();
  await expect(button(page, 'Day one')).toHaveCount(0);
  await goOnline(page);
  await expect.poll(saved).toBeUndefined();
});

test('rule 17: a rating between the confirmation and Save is asked about again', async ({
  page,
  device,
}) => {
  const league = await openEditor(page, { rated: { Agility: [2] } });
  const coach = await scoringCoach(device, league);
  await unfold(page, 'Running');
  await choose(page, 'Agility', 'Delete skill');
  await expect(dialog(page, 'Delete Agility?')).toContainText('its 1 rating.');
  await button(dialog(page, 'Delete Agility?'), 'Delete skill').tap();

  await chip(coach, 'Agility: 4').tap();
  await expect.poll(league.values).toEqual([2, 4]);
  // A later commit shows that the owner's device has pulled the rating before it saves.
  await league.owner.call('PATCH', `/leagues/${league.leagueId}`, { name: 'Pulled' });
  await expect(shown(page, 'Pulled').first()).toBeVisible();
  await button(page, 'Save').tap();

  const again = dialog(page, 'Still delete this skill?');
  await expect(again).toContainText('2 ratings');
  expect(await league.values()).toEqual([2, 4]);
  await button(again, 'Delete').tap();
  await expect.poll(league.values).toEqual([]);
});

test('rule 17: a scale changed offline clears nothing that the owner has not seen', async ({
  page,
  device,
}) => {
  const league = await openEditor(page);
  const coach = await scoringCoach(device, league);
  await goOffline(page);
  await chip(coach, 'Agility: 5').tap();
  await expect.poll(league.values).toEqual([5]);
  await option(page, '1–3').tap();
  await button(page, 'Save').tap();
  await expect(dialog(page, 'Change the scale?')).toContainText('0 ratings kept, 0 cleared');
  await button(page, 'Change scale').tap();

  await goOnline(page);
  await expect(dialog(page, 'Still change the scale?')).toContainText('1 rating');
  expect(await league.values()).toEqual([5]);
});

for (const [choice, kept] of [
  ['Convert to the new scale', [2, 3]],
  ['Keep the values that fit', [2]],
] as const) {
  test(`rule 16: an offline coach’s ratings follow “${choice}”`, async ({ page, device }) => {
    const league = await openEditor(page);
    const coach = await scoringCoach(device, league);
    await goOffline(coach);
    await chip(coach, 'Agility: 5').tap();
    await chip(coach, 'Sprint 40m: 2').tap();

    await option(page, '1–3').tap();
    await button(page, 'Save').tap();
    await option(page, choice).tap();
    await button(page, 'Change scale').tap();
    await expect.poll(async () => (await league.saved())?.scale.max).toBe(3);

    await goOnline(coach);
    await expect.poll(league.values).toEqual(kept);
    await expect(chip(coach, 'Agility: 5')).toHaveCount(0);
    await expect(chip(coach, 'Sprint 40m: 2')).toBeChecked();
    await expect(shown(coach, '1 change not saved')).toHaveCount(2 - kept.length);
  });
}
