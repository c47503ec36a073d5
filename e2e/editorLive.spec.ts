import { expect, type Page } from '@playwright/test';
import { expectAccessible } from './support/axe';
import {
  choose,
  dialog,
  openEditor,
  option,
  previewChips,
  row,
  save,
  unfold,
} from './support/editor';
import { goOffline, goOnline, test } from './support/people';
import { chip } from './support/scoring';
import { button, field, heading, shown } from './support/screens';

// The owner edits an Open tryout while a coach scores it on another device.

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

test('untouched fields follow another device, and Save leaves them alone', async ({ page }) => {
  const { owner, tryoutId, skillIds, saved, outline } = await openEditor(page);
  await unfold(page, 'Running');
  await field(row(page, 'Agility'), 'Skill name').fill('Footwork');
  await field(page, 'Weight of Sprint 40m').fill('3');
  await button(page, 'Words for each step').tap();
  await field(page, 'Words for 2').fill('Mine');
  const stepLabels = [{ value: 7, label: 'Good' }];
  await owner.call('PATCH', `/skills/${skillIds.Agility}`, { weight: 2 });
  await owner.call('DELETE', `/skills/${skillIds['Sprint 40m']}`);
  await owner.call('PATCH', `/tryouts/${tryoutId}`, {
    name: 'Renamed elsewhere',
    scaleMax: 10,
    stepLabels,
  });
  await expect(previewChips(page)).toHaveCount(10);
  await expect(field(page, 'Words for 7')).toHaveValue('Good');
  await expect(field(page, 'Weight of Footwork')).toHaveValue('2');
  await expect(row(page, 'Sprint 40m')).toHaveCount(0);
  await save(page);

  await expect.poll(outline).toEqual(['Running: Footwork', 'Throwing: Accuracy']);
  expect((await saved())?.skills[0].weight).toBe(2);
  expect((await saved())?.labels.stepLabels).toEqual([{ value: 2, label: 'Mine' }, ...stepLabels]);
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

test('the toast undoes deleting a tryout', async ({ page }) => {
  await openEditor(page, { rated: { Agility: [2] } });
  await button(page, 'Delete tryout').tap();
  await button(dialog(page, 'Delete Day one?'), 'Delete tryout').tap();
  await button(page, 'Undo').tap();
  await button(page, 'Day one').tap();
  await expect(button(page, 'Mina Okoro')).toContainText('2.0');
});

test('one save deletes a skill and then its event: each rating counts once, and Undo restores both', async ({
  page,
}) => {
  const { outline, values } = await openEditor(page, {
    rated: { 'Sprint 40m': [1, 1], Agility: [2, 2, 2] },
  });
  const before = await outline();
  async function remove(kind: string, name: string, count: string) {
    await choose(page, kind === 'event' ? `event ${name}` : name, `Delete ${kind}`);
    await expect(dialog(page, `Delete ${name}?`)).toContainText(count);
    await button(dialog(page, `Delete ${name}?`), `Delete ${kind}`).tap();
  }
  await unfold(page, 'Running');
  await remove('event', 'Running', 'and 5 ratings');
  await button(page, 'Undo').tap();
  await remove('skill', 'Agility', 'its 3 ratings');
  await remove('event', 'Running', 'and 2 ratings');
  await save(page);
  await expect(page.getByTestId('toast')).toContainText('Agility and Running deleted');
  await expect.poll(values).toEqual([]);
  await expect(shown(page, /you were (not )?shown/)).toHaveCount(0);

  await button(page, 'Undo').tap();
  await expect.poll(outline).toEqual(before);
  expect(await values()).toEqual([1, 1, 2, 2, 2]);
});

test('rule 17: the owner is told of a rating between the confirmation and Save', async ({
  page,
}) => {
  const league = await openEditor(page, { rated: { Agility: [2] } });
  await unfold(page, 'Running');
  await choose(page, 'Agility', 'Delete skill');
  await expect(dialog(page, 'Delete Agility?')).toContainText('its 1 rating.');
  await button(dialog(page, 'Delete Agility?'), 'Delete skill').tap();

  await league.rate(await league.addCoach(), league.athletes[0].id, 'Agility', 4);
  await league.pulled();
  await save(page);
  await expect(shown(page, 'hid 2 ratings, 1 more than you were shown')).toBeVisible();
  await expect.poll(league.values).toEqual([]);
  await button(page, 'Restore').tap();
  await expect.poll(league.values).toEqual([2, 4]);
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
    await expect(shown(coach, '1 of your ratings no longer counts')).toHaveCount(2 - kept.length);
  });
}
