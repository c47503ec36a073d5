import { expect } from '@playwright/test';
import { doubleTap } from '@/scripts/lib/finger';
import { sendEdits, upsert } from '@/scripts/lib/leaguePlan';
import { expectAccessible } from './support/axe';
import { makeLeague } from './support/league';
import { goOffline, goOnline, signIn, signUp, test } from './support/people';
import { button, heading, shown } from './support/screens';

/** Mina has a 5 in Agility and a 2 in Accuracy, and José a 3 in Sprint 40m. */
async function ratedLeague() {
  const owner = await signUp();
  const league = await makeLeague(owner);
  const [mina, jose] = league.athletes.map(({ id }) => id);
  await league.rate(owner, mina, 'Agility', 5);
  await league.rate(owner, mina, 'Accuracy', 2);
  await league.rate(owner, jose, 'Sprint 40m', 3);
  return {
    ...league,
    owner,
    mina,
    jose,
    values: async () => (await league.ratings()).map(({ value }) => value).sort(),
    remove: (entity, id, ratingsShown) =>
      sendEdits(owner.call, [{ entity, op: 'delete', payload: { id, ratingsShown } }]),
  };
}

test('Recently deleted restores with no signal, and erases only with the server', async ({
  page,
}) => {
  const { owner, mina, skillIds, remove, values } = await ratedLeague();
  await signIn(page, owner);
  await button(page, 'Spring U10').tap();
  await expect(button(page, 'Day one')).toBeVisible();
  await expect(button(page, 'Recently deleted')).toHaveCount(0);

  await remove('athlete', mina, 2);
  await remove('skill', skillIds['Sprint 40m'], 1);
  await button(page, 'Recently deleted').tap();
  const cards = page.getByRole('group');
  await expect(cards).toHaveText([
    /Sprint 40mSkill · Day one · Running1 rating · 30 days left/,
    /Mina Okoro.*2 ratings · 30 days left/,
  ]);
  await expectAccessible(page);

  await goOffline(page);
  await doubleTap(button(page, 'Restore Sprint 40m'), 150);
  await button(page, 'Erase now: Mina Okoro').tap();
  await expect(shown(page, 'No connection')).toBeVisible();
  await page.reload();
  await expect(cards).toHaveText([/Mina Okoro/]);
  expect(await values()).toEqual([]);

  await goOnline(page);
  await expect.poll(values).toEqual([3]);
  await button(page, 'Erase now: Mina Okoro').tap();
  await expect(page.getByRole('dialog')).toContainText('with 2 ratings');
  await button(page, 'Erase').tap();
  await expect(heading(page, 'Nothing deleted')).toBeVisible();
  await expect(owner.call('POST', `/athletes/${mina}/restore`)).rejects.toThrow(/404/);
});

test('the owner is told of ratings that an edit hid unseen, and brings them back', async ({
  page,
  device,
}) => {
  const league = await ratedLeague();
  const { owner, skillIds, values } = league;
  const coach = await league.addCoach();
  await league.remove('skill', skillIds.Accuracy, 1);
  await signIn(page, owner);
  await button(page, 'Spring U10').tap();
  await expect(button(page, 'Recently deleted')).toBeVisible();
  await expect(button(page, 'Dismiss')).toHaveCount(0);

  await league.rate(coach, league.mina, 'Accuracy', 1);
  await expect(
    shown(page, 'Deleting Accuracy hid 2 ratings, 1 more than you were shown.'),
  ).toBeVisible();
  await expectAccessible(page);
  const coachPage = await device(coach);
  await button(coachPage, 'Spring U10').tap();
  await expect(button(coachPage, 'Day one')).toBeVisible();
  await expect(shown(coachPage, /Deleting|Recently deleted/)).toHaveCount(0);

  await page.reload();
  await button(page, 'Dismiss').tap();
  await expect(shown(page, /Deleting/)).toHaveCount(0);
  await league.rate(coach, league.jose, 'Accuracy', 1);
  await expect(
    shown(page, 'Deleting Accuracy hid 3 ratings, 2 more than you were shown.'),
  ).toBeVisible();
  await button(page, 'Restore').tap();
  await expect.poll(values).toEqual([1, 1, 2, 3, 5]);

  const narrower = { scaleMin: 1, scaleMax: 3, scaleStep: 1, confirmScale: 'clear' };
  await sendEdits(owner.call, [
    upsert('tryout', { id: league.tryoutId, ...narrower, ratingsShown: 0 }),
  ]);
  await expect(shown(page, /Day one to 1–3 hid 1 rating that you were not shown/)).toBeVisible();
  await button(page, 'Undo change').tap();
  await expect.poll(values).toEqual([1, 1, 2, 3, 5]);
  await expect(button(page, 'Dismiss')).toHaveCount(0);
});
