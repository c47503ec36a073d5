import { expect } from '@playwright/test';
import { PASSWORD } from '@/scripts/lib/apiCaller';
import { settled } from '@/scripts/lib/finger';
import { makeLeague } from './support/league';
import { loseFirstAnswer } from './support/lostAnswer';
import { goOffline, goOnline, signIn, signUp, test } from './support/people';
import { button, createLeague, field, heading, openTab, shown } from './support/screens';

const CODE = /^[A-Z2-9]{8}$/;
const WAITING = /^Ratings or other changes are waiting on this device/;

test('Generate code and Join work once, though their answers are lost', async ({ device }) => {
  const owner = await signUp();
  const { leagueId } = await makeLeague(owner);
  const ownerPage = await device(owner);
  await button(ownerPage, 'Spring U10').tap();
  await button(ownerPage, 'Coaches').tap();
  await loseFirstAnswer(ownerPage, `/leagues/${leagueId}/invites`, 'POST');
  await button(ownerPage, 'Generate code').tap();
  const code = (await shown(ownerPage, CODE).textContent())!;
  await expect(ownerPage.getByRole('alert')).toHaveCount(0);
  expect((await owner.call('GET', `/leagues/${leagueId}/invites`)).invites).toHaveLength(1);

  const page = await device(await signUp('Sample Coach'));
  await button(page, 'Join with code').tap();
  await field(page, 'Invite code').fill(code);
  await expect(shown(page, 'Spring U10')).toBeVisible();
  await loseFirstAnswer(page, '/join');
  await button(page, 'Join').tap();
  await expect(button(page, 'Day one')).toBeVisible();
});

test('a Remove coach that the signal cuts short leaves no revoked code on offer', async ({
  page,
}) => {
  const owner = await signUp();
  const league = await makeLeague(owner);
  await league.addCoach();
  await signIn(page, owner);
  await button(page, 'Spring U10').tap();
  await button(page, 'Coaches').tap();
  await expect(shown(page, CODE)).toHaveCount(1);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().route(/\/members\/./, (route) => goOffline(page).then(() => route.abort()));
  await button(page, 'Remove Sample Coach').tap();
  const dialog = page.getByRole('dialog');
  await button(dialog, 'Remove').tap();
  await expect(dialog.getByRole('alert')).toHaveText('No connection');
  await expect(page.getByText(CODE)).toHaveCount(0);

  await page.context().unroute(/\/members\/./);
  await goOnline(page);
  await expect(dialog.getByRole('alert')).toHaveCount(0);
  await button(dialog, 'Remove').tap();
  await expect(shown(page, 'Sample Coach removed')).toBeVisible();
});

test('a code that could not be revoked stays on screen, since it still works', async ({ page }) => {
  const owner = await signUp();
  const { leagueId, leaguePath } = await makeLeague(owner);
  const { code } = await owner.call('POST', `/leagues/${leagueId}/invites`);
  await signIn(page, owner, `${leaguePath}/coaches`);
  await expect(shown(page, CODE)).toHaveText(code);
  await goOffline(page);
  await settled(page);
  await button(page, `Revoke ${code}`).tap();
  await button(page.getByRole('dialog'), 'Revoke').tap();
  await expect(page.getByRole('alert')).toHaveText('No connection');
  await expect(shown(page, CODE)).toHaveText(code);
});

test('Sign in says that changes are waiting after a restart, and that the connection is back', async ({
  page,
}) => {
  const person = await signUp();
  await signIn(page, person);
  await goOffline(page);
  await createLeague(page, 'Made offline');
  await openTab(page, 'Account');
  await button(page, 'Sign out').tap();
  await button(page.getByRole('dialog'), 'Sign out').tap();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await page.goto('/app/join?code=ABCDEFGH');
  await expect(heading(page, 'Create account')).toBeVisible();
  await expect(shown(page, WAITING)).toBeVisible();
  await page.goto('/app/sign-in');
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect(shown(page, WAITING)).toBeVisible();

  await field(page, 'Email').fill(person.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').tap();
  await expect(page.getByRole('alert')).toHaveText('No connection');
  await goOnline(page);
  await expect(shown(page, 'The connection is back. Try again.')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('Ask for another code keeps the email that was typed beside the code', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Forgot password').tap();
  await button(page, 'I have a code').tap();
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Email').fill('coach@example.org');
  await button(page, 'Ask for another code').tap();
  await expect(button(page, 'Send code')).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue('coach@example.org');
});

test('Delete league takes a plain dash and quotation marks', async ({ page }) => {
  const owner = await signUp();
  await owner.call('POST', '/leagues', { name: 'Spring – “Owls”' });
  await signIn(page, owner);
  await button(page, 'Spring – “Owls”').tap();
  await button(page, 'Delete').tap();
  await field(page, 'League name').fill('Spring - "Owls"');
  await button(page, 'Delete league').tap();
  await expect(heading(page, 'No leagues yet')).toBeVisible();
});
