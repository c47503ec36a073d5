import { expect } from '@playwright/test';
import { doubleTap, settled } from '@/scripts/lib/finger';
import { expectAccessible } from './support/axe';
import { downloadFrom } from './support/files';
import { makeLeague } from './support/league';
import { goOffline, goOnline, signIn, signUp, test } from './support/people';
import { chip, openSheet, tab } from './support/scoring';
import { button, shown } from './support/screens';
import { withServerDatabase } from './support/server';

const ATHLETE_COLUMNS = ['First name', 'Last name', 'Bib', 'Birth year', 'Age group', 'Notes'];

test('Acceptance check 11: Export', async ({ page }) => {
  const owner = await signUp();
  const league = await makeLeague(owner);
  const coach = await league.addCoach();
  const [mina, jose] = league.athletes;
  await owner.call('PATCH', `/skills/${league.skillIds.Accuracy}`, { weight: 2 });
  await league.rate(owner, mina.id, 'Sprint 40m', 3);
  await league.rate(coach, mina.id, 'Sprint 40m', 4);
  await league.rate(coach, mina.id, 'Accuracy', 2);
  await league.rate(owner, jose.id, 'Agility', 5);
  await league.rate(owner, jose.id, 'Accuracy', 3);

  await signIn(page, coach);
  await button(page, 'Spring U10').tap();
  await button(page, 'Day one').tap();
  await button(page, 'Export CSV').tap();
  await expect(page.getByRole('radio', { name: 'One row per athlete (averages)' })).toBeChecked();
  await expect(page.getByRole('listitem')).toHaveText([
    /Sample Coach.*This device/,
    /Sample Owner.*(Synced|Never synced)/,
  ]);
  await expectAccessible(page);

  const file = await downloadFrom(button(page, 'Export CSV'));
  expect(file.name).toBe('Spring U10-Day one-2027-03-14.csv');
  expect(file.text).toBe(
    [
      `\ufeff${ATHLETE_COLUMNS},Running: Sprint 40m,Running: Agility,Throwing: Accuracy,Average`,
      'Mina,Okoro,7,2016,U10,,3.5,,2,2.5',
      'José,Peña,12,2015,U12,,,5,3,3.67',
      'Tess,Lindqvist,15,2016,U10,,,,,',
      '',
    ].join('\r\n'),
  );
});

test('offline, the file has the coaches’ ratings and those still waiting', async ({ page }) => {
  const owner = await signUp();
  const league = await makeLeague(owner);
  await league.rate(await league.addCoach(), league.athletes[0].id, 'Agility', 2);
  await signIn(page, owner);
  await page.goto(league.tryoutPath);
  await button(page, 'Mina Okoro').tap();
  await goOffline(page);
  await chip(page, 'Sprint 40m: 4').tap();
  await expect(page.getByText('Offline – 1 change waiting').last()).toBeVisible();

  await page.goto(`${league.tryoutPath}/export`);
  await expect(page.getByText('This device is offline')).toBeVisible();
  await page.getByRole('radio', { name: 'One row per rating' }).tap();
  const { rows } = await downloadFrom(button(page, 'Export CSV'));
  const mina = ['Mina', 'Okoro', '7', '2016', 'U10', ''];
  const time = expect.stringMatching(/^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/);
  expect(rows).toEqual([
    [...ATHLETE_COLUMNS, 'Event', 'Skill', 'Rating', 'Coach', 'Time', 'Coach note'],
    [...mina, 'Running', 'Sprint 40m', '4', 'Sample Owner', time, ''],
    [...mina, 'Running', 'Agility', '2', 'Sample Coach', time, ''],
  ]);
});

test('while this device’s pull is stalled, Export and Results say so, and calls nobody synced', async ({
  page,
}) => {
  const owner = await signUp();
  const league = await makeLeague(owner);
  const coach = await league.addCoach();
  await league.rate(coach, league.athletes[0].id, 'Agility', 2);
  await signIn(page, owner);
  await page.goto(`${league.tryoutPath}/export`);
  await expect(shown(page, 'Synced just now')).toBeVisible();
  await expect(shown(page, 'not up to date')).toBeHidden();

  await page.route(/\/changes\?/, () => {});
  await page.reload();
  await expect(shown(page, 'This device is not up to date')).toBeVisible();
  await expect(shown(page, 'Synced just now')).toBeHidden();

  // Any answer from the server would correct the clock.
  await page.route(
    ({ pathname }) => pathname === '/leagues',
    () => {},
  );
  await page.clock.setFixedTime(Date.now() + 3.5 * 3_600_000);
  await page.goto(league.tryoutPath);
  await tab(page, 'Results').tap();
  await expect(shown(page, 'Other coaches’ ratings are from 3 hours ago.')).toBeVisible();
});

test('an old tryout is neither shown nor exported until its ratings are here', async ({ page }) => {
  const owner = await signUp();
  const league = await makeLeague(owner);
  await league.rate(owner, league.athletes[0].id, 'Agility', 2);
  await league.setStatus('closed');
  await withServerDatabase(async (database) => {
    const rows = database.collection<{ _id: string; body: string }>('leaguerows');
    const { _id, body } = (await rows.findOne({ _id: league.tryoutId }))!;
    await rows.updateOne(
      { _id },
      { $set: { body: JSON.stringify({ ...JSON.parse(body), closedAt: 1 }) } },
    );
  });
  const itsRatings = new RegExp(`/changes\\?.*${league.tryoutId}`);
  await page.route(itsRatings, (route) => route.abort());
  await signIn(page, owner);
  await button(page, 'Spring U10').tap();
  await button(page, 'Day one').tap();
  await expect(shown(page, 'ratings are not on this device yet')).toBeVisible();
  await expect(button(page, 'Mina Okoro')).toHaveCount(0);
  await button(page, 'Export CSV').tap();
  await expect(button(page, 'Export CSV')).toBeDisabled();

  await page.unroute(itsRatings);
  await page.goto(league.tryoutPath);
  await expect(button(page, 'Mina Okoro')).toHaveAccessibleDescription(/^1st.*Average 2\.00\b/);
});

async function expectOnlyMyRatings(page) {
  await button(page, 'Export CSV').tap();
  await expect(page.getByRole('radio')).toHaveText([/only yours/]);
  const { rows } = await downloadFrom(button(page, 'Export CSV'));
  expect(rows.slice(1).map((row) => row.slice(7, 10).join())).toEqual(['Agility,2,Sample Coach']);
}

test('Rule 14: half of a pull gives no rank and no average, and exports only my ratings', async ({
  page,
}) => {
  const owner = await signUp();
  const league = await makeLeague(owner);
  const coach = await league.addCoach();
  await league.rate(coach, league.athletes[0].id, 'Agility', 2);
  await league.rate(owner, league.athletes[0].id, 'Agility', 5);
  // Once private scoring ends, the others' ratings have to be fetched.
  await owner.call('PATCH', `/tryouts/${league.tryoutId}`, { ownRatingsOnly: true });
  await signIn(page, coach, league.tryoutPath);
  await expectOnlyMyRatings(page);
  await expect(shown(page, 'scoring is private')).toBeVisible();

  const theRest = /\/changes\?.*others/;
  await page.route(theRest, (route) => route.abort());
  await owner.call('PATCH', `/tryouts/${league.tryoutId}`, { ownRatingsOnly: false });
  await expect(shown(page, 'No ranks yet')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(button(page, 'Mina Okoro')).not.toContainText(/\d\.\d/);
  await tab(page, 'Results').tap();
  await expect(shown(page, 'No ranks yet')).toBeVisible();
  await expect(button(page, 'Mina Okoro')).toHaveCount(0);
  await expectOnlyMyRatings(page);

  await page.unroute(theRest);
  await page.goto(league.tryoutPath);
  await tab(page, 'Results').tap();
  await expect(await openSheet(page, 'Mina Okoro')).toContainText('3.50Average');
});

test('a double tap saves one file, and another tryout’s refused change is not counted', async ({
  page,
}) => {
  const owner = await signUp();
  const league = await makeLeague(owner);
  const coach = await league.addCoach();
  const { id } = await owner.call('POST', '/tryouts', {
    leagueId: league.leagueId,
    name: 'Day two',
    date: '2027-03-21',
  });
  await signIn(page, coach, league.tryoutPath);
  await button(page, 'Mina Okoro').tap();
  await goOffline(page);
  await league.setStatus('closed');
  await chip(page, 'Sprint 40m: 4').tap();
  await expect(shown(page, 'Offline – 1 change waiting')).toBeVisible();
  await goOnline(page);
  await page.goto(`${league.tryoutPath}/export`);
  await expect(shown(page, 'The file leaves out 1 change')).toBeVisible();
  await page.goto(`${league.leaguePath}/tryouts/${id}/export`);
  await expect(button(page, /Review/)).toBeVisible();
  await expect(shown(page, 'The file leaves out')).toBeHidden();

  let files = 0;
  page.on('download', () => (files += 1));
  await doubleTap(button(page, 'Export CSV'), 250, 40);
  await settled(page);
  await expect.poll(() => files).toBe(1);
});
