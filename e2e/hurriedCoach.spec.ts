import { setTimeout as pause } from 'node:timers/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import fc from 'fast-check';
import { settled } from '@/scripts/lib/finger';
import { test } from './support/people';
import {
  chip,
  expectUp,
  next,
  openScoring,
  openSheet,
  openTryout,
  score,
  tab,
  undo,
} from './support/scoring';
import { button, shown } from './support/screens';

test.use({ viewport: { width: 375, height: 667 } });

const BIBS = [...Array.from({ length: 30 }, (_, at) => at + 1), 207];
const athletes = BIBS.map((bib) => ({
  firstName: 'Player',
  lastName: `Number ${bib}`,
  bib: `${bib}`,
}));
const DASH = { name: 'Dash', kind: 'measure', measure: { unit: 's', lowIsBest: true } };
const events = { Running: ['Speed', 'Agility', DASH], Throwing: ['Arm'] };
const PAUSES_MS = [50, 50, 50, 50, 80, 80, 120, 120, 200, 300, 300, 600, 1000, 2000];

/** Raw touches which, unlike Playwright's taps, land whether or not the app is ready for them. */
async function thumbOn(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  let last = { x: 0, y: 0 };
  async function aim(target: Locator) {
    const { x, y, width, height } = (await target.boundingBox())!;
    const spot = { x: x + width / 2, y: y + height / 2 };
    // Nobody can tell a quick touch at the very same spot from a double tap.
    if (Math.max(Math.abs(spot.x - last.x), Math.abs(spot.y - last.y)) <= 25) await settled(page);
    return (last = spot);
  }
  const touch = (spot: typeof last, timestamp?: number) =>
    Promise.all([
      devTools.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [spot],
        timestamp,
      }),
      devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp }),
    ]);
  return { aim, touch };
}

for (const seed of [1, 2]) {
  test(`the server ends with exactly what a hurried coach meant (seed ${seed})`, async ({
    page,
  }) => {
    test.slow();
    const dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 2000 });
    const pick = <Item>(items: readonly Item[]) => items[dice.pop()! % items.length];
    const league = await openTryout(page, { athletes, events });
    await score(page, 'Player Number 1');
    await settled(page);
    const { aim, touch } = await thumbOn(page);
    const sheet = page.getByRole('dialog');
    const meant = new Map<string, number>();
    let up = 1;

    /** A chip or a digit: each touch of these counts. */
    async function tap(target: Locator) {
      await touch(await aim(target));
      await pause(pick(PAUSES_MS));
    }
    /** Anything else is tapped twice as often as not. */
    async function fumble(target: Locator) {
      const spot = await aim(target);
      const apartMs = pick([0, 0, 0, 60, 120, 200]);
      await Promise.all([touch(spot), apartMs && pause(apartMs).then(() => touch(spot))]);
      await pause(pick(PAUSES_MS));
    }
    async function keyIn(text: string) {
      await expect(button(sheet, '0')).toBeInViewport({ ratio: 1 });
      for (const key of text) await tap(button(sheet, key === '.' ? 'Decimal point' : key));
    }
    async function time() {
      const seconds = pick([4.52, 4.4, 5.11, 4.87, 5]);
      await keyIn(`${seconds}`);
      meant.set(`${up} Dash`, seconds);
    }

    async function jump(bib = pick(BIBS)) {
      await fumble(button(page, 'Jump by bib'));
      await keyIn(`${bib}`);
      await fumble(button(sheet, pick(['Go', `#${bib} Player Number ${bib}`])));
      await expect(sheet).toHaveCount(0);
      up = bib;
    }
    async function rate() {
      const [skill, value] = [pick(['Speed', 'Agility', 'Arm']), pick([1, 2, 3, 4, 5])];
      await tap(chip(page, `${skill}: ${value}`));
      if (pick([true, false, false, false])) {
        await expect(undo(page)).toHaveAccessibleName(new RegExp(`#${up} .*${skill}`));
        await fumble(undo(page));
      } else if (meant.get(`${up} ${skill}`) === value) meant.delete(`${up} ${skill}`);
      else meant.set(`${up} ${skill}`, value);
    }
    async function goOn() {
      if (up === BIBS.at(-1)) return;
      await fumble(next(page));
      up = BIBS[BIBS.indexOf(up) + 1];
    }
    async function measure() {
      await fumble(button(page, /^Dash: /));
      await time();
      await fumble(button(sheet, 'Done'));
      await expect(sheet).toHaveCount(0);
    }

    for (const bib of [14, 207, 12]) {
      await jump(bib);
      await rate();
    }
    for (let turn = 0; turn < 14; turn++) {
      await pick([rate, rate, rate, goOn, jump, measure])();
      await expectUp(page, `Player Number ${up}`);
    }

    await jump(1);
    await tab(page, 'By skill').tap();
    await button(page, /^Change skill/).tap();
    await sheet.getByRole('radio', { name: 'Dash' }).tap();
    await settled(page);
    await fumble(button(page.getByRole('group', { name: '#3 Player Number 3' }), /^Dash: /));
    for (up = 3; up <= 6; up++) {
      await time();
      await fumble(button(sheet, `Next #${up + 1}`));
    }

    const skillNames = new Map(Object.entries(league.skillIds).map(([name, id]) => [id, name]));
    const bibOf = (id: string) => BIBS[league.athletes.findIndex((one) => one.id === id)];
    const saved = async () =>
      Object.fromEntries(
        (await league.ratings()).map(({ athleteId, skillId, value }) => [
          `${bibOf(athleteId)} ${skillNames.get(skillId)}`,
          value,
        ]),
      );
    await expect.poll(saved).toEqual(Object.fromEntries(meant));
  });
}

test('five names tapped in quick succession are all checked in', async ({ page }) => {
  await openTryout(page, { athletes: athletes.slice(0, 9) });
  await button(page, 'Check in').tap();
  await expect(shown(page, /0 of 9 here/)).toBeVisible();
  await settled(page);
  const { aim, touch } = await thumbOn(page);
  for (const bib of [1, 2, 3, 4, 5]) {
    await Promise.all([touch(await aim(button(page, `Player Number ${bib}`))), pause(200)]);
  }
  await expect(shown(page, /5 of 9 here/)).toBeVisible();
});

test('a stopwatch goes by the touch, though the page is busy and the clock is set back', async ({
  page,
}) => {
  const { values } = await openScoring(page, { events });
  const { aim, touch } = await thumbOn(page);
  const spot = await aim(button(page, 'Start stopwatch: Dash'));
  const start = Date.now() / 1000;
  await touch(spot, start);
  await page.evaluate('{ const { now } = Date; Date.now = () => now() - 3_600_000; }');
  await pause(1000);
  const busy = page.evaluate(
    'for (const end = performance.now() + 600; performance.now() < end; );',
  );
  const stop = Date.now() / 1000;
  await Promise.all([busy, touch(spot, stop)]);
  await expect.poll(values).toEqual([expect.closeTo(stop - start, 1)]);
});

test('a stopwatch stays in sight after Next, and its time outlasts a closing', async ({ page }) => {
  const league = await openScoring(page, { events });
  for (const name of ['José Peña', 'Tess Lindqvist']) {
    await button(page, 'Start stopwatch: Dash').tap();
    await next(page).tap();
    await expectUp(page, name);
    await pause(400);
  }
  await button(page, 'Stop stopwatch: #7 Mina Okoro, Dash').tap();
  await expect.poll(league.ratings).toMatchObject([{ athleteId: league.athletes[0].id }]);

  await league.setStatus('closed');
  await expect(shown(page, 'Closed – read only')).toBeVisible();
  await button(page, 'Stop stopwatch: #12 José Peña, Dash').tap();
  await expect(shown(page, '1 change not saved')).toBeVisible();
  await league.setStatus('open');
  await expect.poll(league.ratings).toHaveLength(2);
});

test('Did not finish ends the run that is being timed, and leaves the one before', async ({
  page,
}) => {
  const dash = { ...DASH, measure: { ...DASH.measure, attempts: 3 } };
  await openScoring(page, { events: { Running: [dash] } });
  const sheet = await openSheet(page, /attempt 1/);
  for (const key of ['5', 'Start stopwatch: Dash', 'Did not finish'])
    await button(sheet, key).tap();
  await expect(button(sheet, 'Start stopwatch: Dash')).toBeVisible();
  await expect(button(sheet, /attempt/)).toHaveText(['5.00', 'DNF', 'Try 3']);
});
