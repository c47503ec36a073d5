import { chromium, expect, type Page } from '@playwright/test';
import { newcomer, PASSWORD } from '@/scripts/lib/apiCaller';
import { launchOptions } from '@/scripts/lib/browser';
import { settled } from '@/scripts/lib/finger';
import { expectAccessible } from './support/axe';
import { makeLeague, type LeaguePlan } from './support/league';
import { goOffline, signIn, signUp, test } from './support/people';
import { chip, score } from './support/scoring';
import { button, field, heading, shown } from './support/screens';
import { serverUrl, withServerDatabase } from './support/server';

/** What Safari's bars leave of a 375 × 667 screen. */
const IN_SAFARI = { width: 375, height: 553 };

async function invite(plan?: LeaguePlan) {
  const owner = await signUp();
  const league = await makeLeague(owner, plan);
  const { code } = await owner.call('POST', `/leagues/${league.leagueId}/invites`);
  return { owner, ...league, code, link: `/app/join?code=${code}` };
}

async function createAccount(page: Page) {
  const { displayName, email, password } = newcomer('Sample Volunteer');
  const typed = { Name: displayName, Email: email, Password: password };
  for (const [label, text] of Object.entries(typed)) {
    await field(page, label).tap();
    await page.keyboard.insertText(text);
  }
  await button(page, 'Create account').tap();
}

async function join(page: Page) {
  await expect(shown(page, 'You will join as a coach')).toBeVisible();
  await expect(shown(page, 'Spring U10')).toBeVisible();
  await settled(page);
  await button(page, 'Join').tap();
}

test('from the link to the first rating takes seven taps and fields', async ({ page }) => {
  const league = await invite();
  await league.owner.call('POST', '/tryouts', {
    ...{ leagueId: league.leagueId, name: 'A draft', date: '2027-03-15' },
    ...{ scaleMin: 1, scaleMax: 5, scaleStep: 1 },
  });
  await page.goto(league.link);
  await expect(heading(page, 'Create account')).toBeVisible();
  await expectAccessible(page);
  await page.evaluate(() => {
    window.touches = 0;
    addEventListener('touchstart', () => touches++, true);
  });
  await createAccount(page);
  await join(page);
  await expect(heading(page, 'Day one')).toBeVisible();
  await settled(page);
  await score(page, 'Mina Okoro');
  await settled(page);
  await chip(page, 'Agility: 4').tap();
  await expect.poll(league.ratings).toMatchObject([{ value: 4 }]);
  expect(await page.evaluate(() => touches)).toBe(7);

  await page.goto('/');
  await expect(heading(page, 'Leagues')).toBeVisible();
});

test('a link waits for a league that is slow to come, and then opens its tryout', async ({
  page,
}) => {
  const league = await invite();
  let letThrough;
  const isLetThrough = new Promise((resolve) => (letThrough = resolve));
  await page.routeWebSocket(/./, (socket) => socket.close());
  await page.route(/\/changes\?/, (route) => isLetThrough.then(() => route.continue()));
  await signIn(page, await signUp(), league.link);
  const pulling = page.waitForRequest(/\/changes\?/);
  await join(page);
  await pulling;
  // Longer than a call waits for its effects.
  await page.waitForTimeout(4000);
  await expect(heading(page, 'Join league')).toBeVisible();
  letThrough();
  await expect(page).toHaveURL(league.tryoutPath);
});

test('with two open tryouts, someone who has an account ends on the league', async ({ page }) => {
  const league = await invite();
  const { call } = league.owner;
  const { id: tryoutId } = await call('POST', '/tryouts', {
    ...{ leagueId: league.leagueId, name: 'Day two', date: '2027-03-15' },
    ...{ scaleMin: 1, scaleMax: 5, scaleStep: 1 },
  });
  const { id: eventId } = await call('POST', '/events', { tryoutId, name: 'Running' });
  await call('POST', '/skills', { eventId, name: 'Speed' });
  await call('PATCH', `/tryouts/${tryoutId}`, { status: 'open' });

  await page.goto(`${league.link}.`);
  await button(page, 'I have an account').tap();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect(shown(page, `Your invite code is ${league.code}.`)).toBeVisible();
  await field(page, 'Email').fill((await signUp()).email);
  await field(page, 'Password').fill(PASSWORD);
  await settled(page);
  await button(page, 'Sign in').tap();
  await join(page);
  await expect(page).toHaveURL(league.leaguePath);
});

test('on an iPhone the advice and the code are in sight, and the invite reaches the Home Screen', async ({
  page,
  browser,
}) => {
  const league = await invite();
  await page.setViewportSize(IN_SAFARI);
  await page.addInitScript(() => Object.assign(navigator, { standalone: false }));
  await page.goto(league.link);
  await expect(shown(page, 'Tap Share, then Add to Home Screen')).toBeInViewport({ ratio: 1 });
  await expect(shown(page, `Your invite code is ${league.code}.`)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'I have an account')).toBeInViewport({ ratio: 1 });
  await expect(page).toHaveURL(`/app/create-account?code=${league.code}`);

  // A Home Screen app gets the cookies and nothing else, and opens at the manifest's address.
  const { start_url } = await (await fetch(`${serverUrl()}/manifest.webmanifest`)).json();
  const storageState = { cookies: await page.context().cookies(), origins: [] };
  const app = await browser.newPage({ storageState });
  await app.goto(start_url);
  await createAccount(app);
  await join(app);
  await expect(app).toHaveURL(league.tryoutPath);
  await app.close();
});

test('the invite outlasts the browser, before and after the account, until it is turned down', async () => {
  const league = await invite();
  async function inBrowser(path: string, work: (page: Page) => Promise<void>) {
    const context = await chromium.launchPersistentContext(test.info().outputPath('profile'), {
      ...launchOptions(),
      baseURL: serverUrl(),
      hasTouch: true,
    });
    const [page] = context.pages();
    await page.goto(path);
    await work(page).finally(() => context.close());
  }
  await inBrowser(league.link, (page) => expect(heading(page, 'Create account')).toBeVisible());
  await inBrowser('/', async (page) => {
    await createAccount(page);
    await expect(shown(page, 'Spring U10')).toBeVisible();
  });
  await inBrowser('/app/account', async (page) => {
    await expect(heading(page, 'Account')).toBeVisible();
    await page.goto('/');
    await expect(field(page, 'Invite code')).toHaveValue(league.code);
    await button(page, 'Back').tap();
    await expect(heading(page, 'No leagues yet')).toBeVisible();
    await page.goto('/');
    await expect(heading(page, 'No leagues yet')).toBeVisible();
  });
});

test('a member who opens a link, new or old, is taken to the league', async ({ page }) => {
  const league = await invite({ status: 'closed' });
  await signIn(page, await league.addCoach(), league.link);
  await expect(page).toHaveURL(league.leaguePath);

  await withServerDatabase((database) =>
    database
      .collection('invites')
      .updateMany({ leagueId: league.leagueId }, { $set: { expiresAt: new Date(0) } }),
  );
  await league.setStatus('open');
  await page.goto(league.link);
  await expect(page).toHaveURL(league.tryoutPath);
  await button(page, 'Back').tap();
  await expect(page).toHaveURL(league.leaguePath);
});

test('with no signal, the link that a coach joined by opens the tryout again', async ({ page }) => {
  const league = await invite();
  await signIn(page, await signUp(), league.link);
  await join(page);
  await expect(shown(page, 'Works offline')).toBeVisible();
  await goOffline(page);
  await page.goto(league.link);
  await expect(heading(page, 'Day one')).toBeVisible();
  expect(await page.context().cookies()).toEqual([]);
});

test('signing out leaves no invite for the next person', async ({ page }) => {
  const league = await invite();
  await signIn(page, await signUp(), league.link);
  await expect(shown(page, 'Is this your league?')).toBeVisible();
  await page.goto('/app/account');
  await expect(heading(page, 'Account')).toBeVisible();
  await settled(page);
  await button(page, 'Sign out').tap();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect(page.getByText(league.code)).toHaveCount(0);
});

test('the link of a deleted league is not blamed on typing', async ({ page }) => {
  const league = await invite();
  await league.owner.call('DELETE', `/leagues/${league.leagueId}`);
  await signIn(page, await signUp(), league.link);
  await expect(page.getByRole('alert')).toHaveText('Unknown code');
  await expect(shown(page, 'the league may have been deleted. Ask its owner.')).toBeVisible();
  await expect(heading(page, 'Join league')).toBeVisible();
  await expect(shown(page, /Check each character|Is this your league/)).toHaveCount(0);
});
