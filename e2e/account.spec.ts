import { expect } from '@playwright/test';
import { decodeSession, SESSION_KEY } from '@/device/storedSession';
import { PASSWORD } from '@/scripts/lib/apiCaller';
import { expectAccessible } from './support/axe';
import { makeLeague } from './support/league';
import { loseFirstAnswer } from './support/lostAnswer';
import { goOffline, goOnline, signIn, signUp, test } from './support/people';
import {
  button,
  createLeague,
  field,
  heading,
  openTab,
  shown,
  storedText,
} from './support/screens';

/** But for the random number by which the app notices a cleared database. */
const NOTHING_STORED = /^\[\[\["identity"\],\[[\d.e-]+\]\],\{\}\]$/;

test('Acceptance check 12: Delete account', async ({ page, device }) => {
  const owner = await signUp();
  const league = await makeLeague(owner);
  const coachPage = await device(await league.addCoach());
  await expect(button(coachPage, 'Spring U10')).toBeVisible();
  await signIn(page, owner);
  const tablet = await device(owner);
  await expect.poll(() => storedText(tablet)).toContain('Okoro');
  await goOffline(tablet);
  await createLeague(tablet, 'Made offline');
  await expect.poll(() => storedText(page)).toContain(owner.user.id);

  await openTab(page, 'Account');
  await expect(shown(page, owner.email)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete account').tap();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText(/This league will be deleted.*Spring U10/s);
  await expectAccessible(page);
  await button(dialog, 'Delete account').tap();

  await expect(shown(page, /^Your account has been deleted/)).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue('');
  expect(await storedText(page)).toMatch(NOTHING_STORED);
  await expect(heading(coachPage, 'No leagues yet')).toBeVisible();

  await goOnline(tablet);
  await expect(shown(tablet, /^Your account has been deleted/)).toBeVisible();
  expect(await storedText(tablet)).toMatch(NOTHING_STORED);
});

test('signing out keeps the queue, which another account neither sees nor sends', async ({
  page,
}) => {
  const [first, second] = [await signUp(), await signUp('Second Owner')];
  await makeLeague(first);
  await signIn(page, first);
  await expect.poll(() => storedText(page)).toContain('Okoro');
  await goOffline(page);
  await createLeague(page, 'Made offline');

  await openTab(page, 'Account');
  await button(page, 'Delete account').tap();
  await expect(page.getByRole('alert')).toHaveText('No connection');
  await button(page, 'Sign out').tap();
  await expect(page.getByRole('dialog')).toContainText('1 change waiting');
  await button(page.getByRole('dialog'), 'Sign out').tap();
  await expect(heading(page, 'Sign in')).toBeVisible();
  expect(await storedText(page)).not.toContain('Okoro');

  await goOnline(page);
  await field(page, 'Email').fill(second.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').tap();
  await expect(heading(page, 'No leagues yet')).toBeVisible();
  await expect(page).toHaveURL('/app/leagues');
  expect((await second.call('GET', '/leagues')).leagues).toEqual([]);
  expect((await first.call('GET', '/leagues')).leagues).toHaveLength(1);

  await openTab(page, 'Account');
  await button(page, 'Sign out').tap();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await signIn(page, first);
  await expect(button(page, 'Made offline')).toBeVisible();
  await expect.poll(async () => (await first.call('GET', '/leagues')).leagues).toHaveLength(2);
});

test('signing out in one tab signs the other out too', async ({ page, context }) => {
  await signIn(page, await signUp());
  const second = await context.newPage();
  await second.goto('/app/account');
  await button(second, 'Sign out').tap();
  await expect(heading(page, 'Sign in')).toBeVisible();
});

test('a name is corrected everywhere, and a deletion whose answer is lost is still reported', async ({
  device,
}) => {
  const owner = await signUp('Smaple Owner');
  await makeLeague(owner);
  const [page, tablet] = [await device(owner), await device(owner)];
  await openTab(page, 'Account');
  await button(page, 'Edit name').tap();
  await field(page, 'Name').fill('Sample Owner');
  await expectAccessible(page);
  await button(page, 'Save').tap();
  for (const one of [page, tablet]) await expect(shown(one, 'Sample Owner')).toBeVisible();

  await button(page, 'Delete account').tap();
  await loseFirstAnswer(page, '/account');
  await button(page.getByRole('dialog'), 'Delete account').tap();
  await expect(shown(page, /^Your account has been deleted/)).toBeVisible();
});

test('a sign-out with no signal ends the token when the signal returns', async ({ page }) => {
  await signIn(page, await signUp());
  const { token } = decodeSession(await page.evaluate((key) => localStorage[key], SESSION_KEY))!;
  const status = async () =>
    (
      await fetch(new URL('/account', page.url()), {
        headers: { authorization: `Bearer ${token}` },
      })
    ).status;
  await goOffline(page);
  await createLeague(page, 'Made offline');
  await openTab(page, 'Account');
  await button(page, 'Sign out').tap();
  await button(page.getByRole('dialog'), 'Sign out').tap();
  await expect(heading(page, 'Sign in')).toBeVisible();
  expect(await status()).toBe(200);

  await page.reload();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await goOnline(page);
  await expect.poll(status).toBe(401);
  await expect.poll(() => storedText(page)).not.toContain(token);
});
