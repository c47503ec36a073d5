import { expect } from '@playwright/test';
import { PROTOCOL } from '@/core/protocol/wire';
import { sendEdits } from '@/scripts/lib/leaguePlan';
import { throttle } from '@/scripts/lib/throttle';
import { rating } from '@/sync/newChanges';
import { makeLeague } from './support/league';
import { goOffline, goOnline, signIn, signUp, test } from './support/people';
import { button } from './support/screens';
import { serverUrl } from './support/server';

test('Rule 20: catching up on a weak signal shows its progress, and holds back no rating', async ({
  device,
}) => {
  test.slow();
  const owner = await signUp();
  const athletes = Array.from({ length: 250 }, (_, at) => ({
    firstName: 'Sample',
    lastName: `Athlete ${at}`,
    bib: String(at + 1),
  }));
  const skills = Array.from({ length: 20 }, (_, at) => `Skill ${at + 1}`);
  const league = await makeLeague(owner, { athletes, events: { Running: skills } });
  const speed = { kbitPerSecond: Infinity, roundTripMs: 0 };
  const link = await throttle(serverUrl(), speed);
  const page = await device(await league.addCoach(), { baseURL: link.url });
  await page.goto(league.tryoutPath);
  await page.getByRole('button', { name: /Athlete 0\b/ }).tap();
  const chip = page.getByRole('checkbox', { name: 'Skill 1: 4', exact: true });
  await expect(chip).toBeVisible();

  await goOffline(page);
  const { tryoutId, skillIds } = league;
  await sendEdits(
    owner.call,
    league.athletes.flatMap(({ id: athleteId }) =>
      skills.map((name) => rating({ tryoutId, athleteId }, skillIds[name], 2)),
    ),
  );
  // The other coaches' ratings do not get through until the test has seen all that goes on meanwhile.
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page
    .context()
    .route(/fill=.*others/, (route) => released.then(() => route.continue()).catch(() => {}));
  Object.assign(speed, { kbitPerSecond: 40, roundTripMs: 1000 });
  await goOnline(page);

  const banner = page.getByRole('status').filter({ hasText: /^Weak signal – downloading, \d+%$/ });
  await expect(banner).toBeVisible({ timeout: 30_000 });
  await chip.tap();
  await expect.poll(async () => (await league.ratings()).length, { timeout: 30_000 }).toBe(5001);
  await page.goto(`${league.tryoutPath}/export`);
  await expect(
    page
      .getByText(/^No ranks yet/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  release();
  await expect(
    page.getByText(/No ranks yet|not up to date|Weak signal|Offline/).filter({ visible: true }),
  ).toHaveCount(0, { timeout: 60_000 });
  link.close();
});

test('Rule 21: an old app says "Update needed", and sends its queue after the update', async ({
  page,
  context,
}) => {
  const owner = await signUp();
  const league = await makeLeague(owner);
  await signIn(page, owner);
  await page.goto(league.tryoutPath);
  await page.getByRole('button', { name: /Mina Okoro/ }).tap();
  await context.route(/\/sync$|\/changes\?/, (route) => {
    const older = (text) => text?.replace(/(protocol(=|":))\d+/, `$1${PROTOCOL - 1}`);
    return route.continue({
      url: older(route.request().url()),
      postData: older(route.request().postData()),
    });
  });
  await page.getByRole('checkbox', { name: 'Sprint 40m: 4', exact: true }).tap();
  await expect(
    page.getByRole('status').filter({ hasText: 'Update needed – 1 change waiting' }),
  ).toBeVisible();
  expect(await league.ratings()).toEqual([]);

  await Promise.all([page.waitForEvent('load'), button(page, 'Update').tap()]);
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await expect.poll(league.ratings, { timeout: 30_000 }).toMatchObject([{ value: 4 }]);
  await expect(page.getByText(/Update needed/)).toHaveCount(0);
});

test('Rule 2: an old tryout says that its ratings are not here, fetches them, and keeps them', async ({
  page,
  context,
}) => {
  const owner = await signUp();
  const league = await makeLeague(owner);
  await league.rate(owner, league.athletes[0].id, 'Agility', 4);
  await league.setStatus('closed');
  // The app goes by the server's time, which is made to read 40 days later.
  await context.route(/\/leagues$|\/changes\?/, async (route) => {
    if (route.request().isNavigationRequest()) return route.fallback();
    const answer = await (await route.fetch()).json();
    const serverTime = new Date(Date.now() + 40 * 86_400_000).toISOString();
    await route.fulfill({ json: { ...answer, serverTime } });
  });
  await signIn(page, owner);
  await button(page, /Spring U10/).tap();
  await expect(button(page, /Day one/).first()).toBeVisible();
  await context.route(/fill=/, (route) => route.abort());
  await button(page, /Day one/)
    .first()
    .tap();
  await expect(page.getByText(/not on this device/).first()).toBeVisible();
  await expect(button(page, /Mina Okoro/)).toHaveCount(0);

  await context.unroute(/fill=/);
  await expect(button(page, /Mina Okoro/)).toContainText('4.0', { timeout: 30_000 });
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await goOffline(page);
  await page.reload();
  await expect(button(page, /Mina Okoro/)).toContainText('4.0');
});
