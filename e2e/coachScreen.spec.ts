import { expect, type Locator, type Page } from '@playwright/test';
import { settled } from '@/scripts/lib/finger';
import { sendEdits, upsert } from '@/scripts/lib/leaguePlan';
import { pullThrough, pullWhole } from '@/scripts/lib/pullWhole';
import { expectAccessible } from './support/axe';
import { goOffline, SMALL_PHONE, test } from './support/people';
import {
  chip,
  expectUp,
  next,
  openScoring,
  openSheet,
  openTryout,
  previous,
  radio,
  score,
  tab,
  undo,
} from './support/scoring';
import { button, heading, shown } from './support/screens';

const VOLUNTEERS_PHONE = { width: 375, height: 667 };
const athletes = Array.from({ length: 12 }, (_, at) => ({
  firstName: 'Player',
  lastName: `Number ${at + 1}`,
  bib: `${at + 1}`,
  ageGroup: at % 2 ? 'U12' : 'U10',
}));
const stepLabels = ['Weak', 'Fair', 'Good', 'Strong', 'Best'].map((label, at) => ({
  value: at + 1,
  label,
}));

/** How many can be touched from top to bottom, with no scrolling. Each must be thumb-sized. */
const countInSight = (controls: Locator) =>
  controls.evaluateAll(
    (all) =>
      all.filter((control) => {
        const { x, width, height, top, bottom } = control.getBoundingClientRect();
        const isAt = (y: number) => control.contains(document.elementFromPoint(x + width / 2, y));
        return Math.min(width, height) >= 48 && isAt(top + 1) && isAt(bottom - 1);
      }).length,
  );

async function expectOffline(page: Page) {
  await goOffline(page);
  await expect(shown(page, /^Offline/)).toBeVisible();
}

test('offline at 375 × 667, six children and five skills are in sight', async ({
  page,
  device,
}) => {
  await page.setViewportSize(VOLUNTEERS_PHONE);
  const events = {
    Running: ['Speed', 'Agility'],
    Hitting: ['Contact'],
    Fielding: ['Ground balls', 'Fly balls', 'Arm'],
  };
  const league = await openTryout(page, { athletes, events, tryout: { stepLabels } });
  const coach = await device(await league.addCoach(), { viewport: VOLUNTEERS_PHONE });
  await coach.goto(league.tryoutPath);
  for (const phone of [page, coach]) {
    await expect(shown(phone, 'Works offline')).toBeVisible();
    await expectOffline(phone);
    await expect(shown(phone, 'Works offline')).toHaveCount(0);
    await expect.poll(() => countInSight(button(phone, /^Player/))).toBeGreaterThanOrEqual(6);
  }

  await score(coach, 'Player Number 1');
  await expect(undo(coach)).toHaveCount(0);
  const before = await next(coach).boundingBox();
  await chip(coach, 'Speed: 4').tap();
  await expect(undo(coach)).toBeVisible();
  expect(await next(coach).boundingBox()).toEqual(before);
  await expect(next(coach)).toHaveText('Next #2');
  // The double-tap guard may still cover the spot where the child was tapped.
  await settled(coach);
  expect(await countInSight(coach.getByRole('checkbox', { name: /: 3$/ }))).toBeGreaterThanOrEqual(
    5,
  );
  await openSheet(coach, /^My station/);
  await expect(radio(coach, 'U12')).toBeInViewport({ ratio: 1 });
});

test('offline at 375 × 667, three skills with rubrics are in sight', async ({ page }) => {
  await page.setViewportSize(VOLUNTEERS_PHONE);
  const rubric = [
    { from: 1, to: 5, text: 'Gets low and in front of the ball, and comes up ready to throw.' },
  ];
  const skills = ['Glove', 'Feet', 'Arm', 'Voice'].map((name) => ({ name, rubric }));
  await openScoring(page, { events: { Fielding: skills.slice(0, 2), Throwing: skills.slice(2) } });
  await expectOffline(page);
  await chip(page, 'Glove: 4').tap();
  await settled(page);
  expect(await countInSight(page.getByRole('checkbox', { name: /: 3$/ }))).toBeGreaterThanOrEqual(
    3,
  );
  expect(await countInSight(button(page, /^All steps/))).toBeGreaterThanOrEqual(3);
});

test('at 320 × 568 both keypads fit, and Next says so', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  const measure = { unit: 's', attempts: 3 };
  await openScoring(page, {
    events: { Running: [{ name: 'Home to first base', kind: 'measure', measure }] },
  });
  await expect(next(page)).toHaveText('Next');
  for (const [opener, last] of [
    ['Jump by bib', 'Go'],
    [/attempt 1/, 'Done'],
  ] as const) {
    const sheet = await openSheet(page, opener);
    for (const key of ['Close', '1', '0', last])
      await expect(button(sheet, key)).toBeInViewport({ ratio: 1 });
    await page.touchscreen.tap(160, 10);
    await expect(sheet, 'a touch beside it closes it').toHaveCount(0);
  }
});

test('one event and one age group need no station, and a bib has its colour', async ({ page }) => {
  const coloured = ['Red 12', 'Blue 12'].map((bib, at) => ({
    ...athletes[at],
    bib,
    ageGroup: 'U10',
  }));
  await openTryout(page, { athletes: coloured, events: { Running: ['Speed'] } });
  await expect(page.getByRole('tablist', { name: 'Show' }).getByRole('tab')).toHaveText([
    'All',
    'Unscored',
    'Results',
  ]);
  await expect(shown(page, 'Blue 12').locator('..')).toHaveCSS(
    'background-color',
    'rgb(11, 87, 208)',
  );
  await expect(button(page, /^My station/)).toHaveCount(0);
  await score(page, 'Player Number 1');
  await expect(button(page, /^My station/)).toHaveCount(0);

  const sheet = await openSheet(page, 'Jump by bib');
  for (const digit of '12') await button(sheet, digit).tap();
  await expect(button(sheet, /#/)).toHaveText([/^Blue 12/, /^Red 12/, /Add #12 as a new athlete/]);
  await expectAccessible(page);
});

test('a child who was added by mistake is taken back by Undo', async ({ page }) => {
  const league = await openScoring(page, {
    athletes: [{ firstName: 'Mina', lastName: 'Okoro', bib: '7' }],
  });
  const takenBack = async () => {
    const { rows } = await pullWhole(pullThrough(league.owner.call), league.leagueId);
    return rows.filter((row) => row.walkUp).map((row) => !!row.isTakenBack);
  };
  const sheet = await openSheet(page, 'Jump by bib');
  for (const key of ['6', '1', 'Add #61 as a new athlete']) await button(sheet, key).tap();
  await expect(shown(page, '#61 is added as a new athlete.')).toBeVisible();
  await chip(page, 'Agility: 4').tap();
  await expect.poll(takenBack).toEqual([false]);
  await button(page, /^Undo .*Agility/).tap();
  await button(page, /^Undo .*off the list/).tap();
  await expectUp(page, 'Mina Okoro');
  await expect(next(page)).toBeDisabled();
  await expect.poll(takenBack).toEqual([true]);
});

test('on a make-up day, Next follows the absent, and the order holds as they are rated', async ({
  page,
}) => {
  const { owner, tryoutId, ...league } = await openTryout(page, { athletes });
  const absent = [1, 4, 8].map((at) => league.athletes[at].id);
  await sendEdits(
    owner.call,
    absent.map((athleteId) => upsert('checkIn', { tryoutId, athleteId, attendance: 'absent' })),
  );
  await tab(page, 'Absent').tap();
  await score(page, 'Player Number 2');
  for (const name of ['Player Number 5', 'Player Number 9']) {
    await chip(page, 'Sprint 40m: 3').tap();
    await expect(shown(page, '1 of 3 rated')).toBeVisible();
    await next(page).tap();
    await expectUp(page, name);
  }
  await expect(next(page)).toBeDisabled();
  await expect(previous(page)).toHaveAccessibleName(/Number 5/);
  await tab(page, 'By skill').tap();
  await expect(shown(page, '2 of 3 scored')).toBeVisible();
});

test('two children who were rated as each other are swapped, and swapped back', async ({
  page,
}) => {
  const league = await openScoring(page);
  const [mina, jose] = league.athletes.map(({ id }) => id);
  const saved = async () =>
    (await league.ratings())
      .map(({ athleteId, value }) => `${athleteId === mina ? 'Mina' : 'José'} ${value}`)
      .sort();
  await league.rate(league.owner, jose, 'Agility', 1);
  await league.rate(league.owner, jose, 'Accuracy', 2);
  await chip(page, 'Agility: 5').tap();
  const sheet = await openSheet(page, 'Wrong athlete? Move my ratings');
  for (const key of ['1', '2', 'Go']) await button(sheet, key).tap();
  await radio(page, 'Swap the two').tap();
  await button(page, 'Swap ratings').tap();
  await expect.poll(saved).toEqual(['José 5', 'Mina 1', 'Mina 2']);
  await undo(page).tap();
  await expect.poll(saved).toEqual(['José 1', 'José 2', 'Mina 5']);
});

test('the owner’s switches keep others’ ratings, and names, off a coach’s screens', async ({
  page,
  device,
}) => {
  const league = await openTryout(page);
  const coach = await device(await league.addCoach());
  await league.rate(league.owner, league.athletes[0].id, 'Agility', 1);
  await coach.goto(league.tryoutPath);
  await tab(coach, 'Results').tap();
  await expect(button(coach, 'Privacy')).toHaveCount(0);

  const sheet = await openSheet(page, 'Privacy');
  await expect(sheet.getByRole('checkbox', { checked: true })).toHaveCount(0);
  for (const name of ['Coaches see only their own ratings', 'Score by bib'])
    await chip(sheet, name).tap();
  await expectAccessible(page);
  await button(sheet, 'Close').tap();
  await expect(tab(page, 'Results')).toBeVisible();
  await expect(coach.getByRole('tablist', { name: 'Show' }).getByRole('tab')).toHaveText([
    'All',
    'Unscored',
  ]);

  const names = /Mina|Okoro|José|Tess/;
  await score(coach, 'Bib 7');
  await chip(coach, 'Agility: 5').tap();
  await expect(undo(coach)).toHaveAccessibleName(/^Undo for #7, /);
  await expect(shown(coach, /^Average|others’/)).toHaveCount(0);
  await expect(shown(coach, names)).toHaveCount(0);
  await tab(coach, 'By skill').tap();
  await button(await openSheet(coach, 'Jump by bib'), '1').tap();
  await expect(button(coach, '#12')).toBeVisible();
  await expect(shown(coach, names)).toHaveCount(0);
  await button(coach, 'Close').tap();
  await button(coach, 'Back').tap();
  await expect(button(coach, 'Bib 7')).toContainText('5.0yours');
  await expect(radio(coach, 'My average')).toBeVisible();
  await expect(shown(coach, names)).toHaveCount(0);
});

for (const [how, reason] of [
  ['removed', 'You are no longer a coach in Spring U10.'],
  ['deleted', 'Spring U10 has been deleted.'],
]) {
  test(`a coach who is scoring is told: ${reason}`, async ({ page, device }) => {
    const { owner, leagueId, tryoutPath, addCoach } = await openTryout(page);
    const coach = await addCoach();
    const phone = await device(coach);
    await phone.goto(tryoutPath);
    await score(phone, 'Mina Okoro');
    await owner.call(
      'DELETE',
      `/leagues/${leagueId}${how === 'removed' ? `/members/${coach.user.id}` : ''}`,
    );
    await expect(heading(phone, 'Scoring has ended')).toBeVisible();
    await expect(shown(phone, reason)).toBeVisible();
  });
}
