import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { newcomer } from '@/scripts/lib/apiCaller';
import { settled } from '@/scripts/lib/finger';
import { sendEdits, upsert } from '@/scripts/lib/leaguePlan';
import { rating } from '@/sync/newChanges';
import { expectAccessible } from './support/axe';
import { makeLeague } from './support/league';
import { goOffline, goOnline, signUp, test } from './support/people';
import { button, field, heading, shown, storedText } from './support/screens';
import { withServerDatabase } from './support/server';

const CODE = /^[A-Z2-9]{8}$/;
const DAY_MS = 24 * 60 * 60 * 1000;

async function openCoaches(page: Page) {
  await button(page, 'Spring U10').tap();
  await button(page, 'Coaches').tap();
}

async function generateCode(page: Page) {
  await openCoaches(page);
  await button(page, 'Generate code').tap();
  return (await shown(page, CODE).textContent())!;
}

async function typeCode(page: Page, code: string) {
  await button(page, 'Join with code').tap();
  await field(page, 'Invite code').fill(code);
}

test('Acceptance check 8: Join by invite', async ({ device }) => {
  const owner = await signUp();
  await makeLeague(owner);
  const ownerPage = await device(owner, { permissions: ['clipboard-read', 'clipboard-write'] });
  const code = await generateCode(ownerPage);
  await expect(shown(ownerPage, /^Only this computer can open this invite/)).toBeVisible();
  await expectAccessible(ownerPage);
  await button(ownerPage, `Share ${code}`).tap();
  await expect(shown(ownerPage, 'Invite copied')).toBeVisible();
  expect(await ownerPage.evaluate(() => navigator.clipboard.readText())).toContain(code);

  const page = await device(await signUp('Sample Coach'));
  await typeCode(page, `${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());
  await expect(shown(page, 'Spring U10')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Join').tap();

  await expect(button(page, 'Day one')).toBeVisible();
  for (const action of ['Delete', 'Edit', 'Coaches', 'New tryout']) {
    await expect(button(page, action)).toHaveCount(0);
  }
  await button(page, 'Back').tap();
  await expect(button(page, 'Spring U10')).toContainText('Coach');
  await expect(button(ownerPage, 'Remove Sample Coach')).toBeVisible();
});

test('Acceptance check 9: Expired code', async ({ device }) => {
  const owner = await signUp();
  const { leagueId } = await makeLeague(owner);
  const code = await generateCode(await device(owner));
  const { modifiedCount } = await withServerDatabase((database) =>
    database
      .collection('invites')
      .updateOne({ leagueId }, { $set: { expiresAt: new Date(Date.now() - DAY_MS) } }),
  );
  expect(modifiedCount).toBe(1);

  const coach = await signUp('Sample Coach');
  const page = await device(coach);
  await typeCode(page, code);
  await button(page, 'Join').tap();
  await expect(page.getByRole('alert')).toHaveText('Code expired');
  expect((await coach.call('GET', '/leagues')).leagues).toEqual([]);
});

test('a short, an unknown and a revoked code each say what is wrong', async ({ device }) => {
  const owner = await signUp();
  await makeLeague(owner);
  const ownerPage = await device(owner);
  const code = await generateCode(ownerPage);
  const page = await device(await signUp('Sample Coach'));

  await typeCode(page, 'ABC');
  await button(page, 'Join').tap();
  await expect(page.getByRole('alert')).toHaveText('A code has 8 letters and digits.');
  await field(page, 'Invite code').fill('00000000');
  await expect(page.getByRole('alert')).toHaveText('Unknown code');

  await field(page, 'Invite code').fill(code);
  await expect(shown(page, 'Spring U10')).toBeVisible();
  await button(ownerPage, `Revoke ${code}`).tap();
  await button(ownerPage, 'Revoke').tap();
  await expect(shown(ownerPage, CODE)).toHaveCount(0);
  await button(page, 'Join').tap();
  await expect(page.getByRole('alert')).toHaveText('This code was withdrawn.');
});

test('a removed coach loses the league at once, and keeps no athlete’s name', async ({
  device,
}) => {
  const owner = await signUp();
  const league = await makeLeague(owner);
  const coach = await league.addCoach();
  await league.rate(coach, league.athletes[0].id, 'Agility', 4);
  const page = await device(coach);
  await button(page, 'Spring U10').tap();
  await expect.poll(() => storedText(page)).toContain('Okoro');

  const ownerPage = await device(owner);
  await openCoaches(ownerPage);
  await expect(shown(ownerPage, coach.email)).toBeVisible();
  await button(ownerPage, 'Remove Sample Coach').tap();
  await expect(ownerPage.getByRole('dialog')).toContainText(
    /They last synced (just now|1 minute ago)\. Their ratings stay/,
  );
  await expect(ownerPage.getByRole('checkbox', { name: /Revoke the invite code/ })).toBeChecked();
  await expectAccessible(ownerPage);
  await button(ownerPage, 'Remove').tap();

  await button(page, 'Go to leagues').tap();
  const notice = shown(page, 'You are no longer a coach in Spring U10.');
  await expect(notice).toBeVisible();
  await expect.poll(() => storedText(page)).toContain('removed');
  await page.reload();
  await expect(notice).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Dismiss/).tap();
  await expect(notice).toHaveCount(0);
  await expect(shown(ownerPage, CODE)).toHaveCount(0);
  await expect(heading(page, 'No leagues yet')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toMatch(/Okoro|Peña|Lindqvist/);
  await expect(shown(ownerPage, /^Joined/)).toHaveCount(1);
  expect(await league.ratings()).toHaveLength(1);
});

test('a volunteer follows the link, makes an account, joins, leaves, and pastes the invite', async ({
  page,
  device,
}) => {
  const owner = await signUp();
  await makeLeague(owner);
  const ownerPage = await device(owner, { permissions: ['clipboard-read', 'clipboard-write'] });
  const code = await generateCode(ownerPage);
  await expect(ownerPage.getByRole('img', { name: `QR code for ${code}` })).toBeVisible();
  await button(ownerPage, `Share ${code}`).tap();
  await expect(shown(ownerPage, 'Invite copied')).toBeVisible();
  const message = await ownerPage.evaluate(() => navigator.clipboard.readText());
  const [link] = message.match(/http\S+/)!;
  await ownerPage.goto('/app/join');
  await field(ownerPage, 'Invite code').fill(link);
  await expect(shown(ownerPage, /^You own this league/)).toBeVisible();

  await page.goto(link);
  await expect(shown(page, /^Your invite code is/)).toBeVisible();
  await expect(heading(page, 'Create account')).toBeVisible();
  await page.reload();
  const { displayName, email, password } = newcomer('Sample Volunteer');
  await field(page, 'Name').fill(displayName);
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Create account').tap();
  await expect(shown(page, /The owner will see your name and email/)).toBeVisible();
  await button(page, 'Join').tap();
  await expect(heading(page, 'Day one')).toBeVisible();
  await button(page, 'Back').tap();

  await button(page, 'Leave league').tap();
  await button(page, 'Leave').tap();
  await expect(heading(page, 'No leagues yet')).toBeVisible();
  await expect(shown(page, /no longer a coach/)).toHaveCount(0);
  await goOffline(page);
  await typeCode(page, message);
  await expect(field(page, 'Invite code')).toHaveValue(code);
  await button(page, 'Join').tap();
  await expect(shown(page, 'No connection')).toBeVisible();
  await goOnline(page);
  await expect(shown(page, 'Spring U10')).toBeVisible();
  await expect(shown(page, 'No connection')).toHaveCount(0);
});

test('leagues sort by their numbers, and Coaches drops "No connection" with a signal', async ({
  device,
}) => {
  const owner = await signUp();
  for (const age of [12, 8, 10]) await owner.call('POST', '/leagues', { name: `Spring U${age}` });
  const page = await device(owner);
  await expect(shown(page, /^Spring U/)).toHaveText(['Spring U8', 'Spring U10', 'Spring U12']);
  await openCoaches(page);
  await goOffline(page);
  await button(page, 'Generate code').tap();
  await expect(shown(page, 'No connection')).toBeVisible();
  await goOnline(page);
  await expect(shown(page, 'No connection')).toHaveCount(0);
});

test('the owner sets aside a runaway device’s entries in one step, offline', async ({ device }) => {
  const owner = await signUp();
  const { tryoutId, skillIds, athletes, addCoach, ratings } = await makeLeague(owner);
  const ids = Array.from({ length: 220 }, () => randomUUID());
  await addCoach('Other Coach');
  await sendEdits((await addCoach()).call, [
    ...ids.map((id, bib) => upsert('walkUp', { id, tryoutId, bib: `W${bib}` })),
    ...ids.slice(120).map((athleteId) => rating({ tryoutId, athleteId }, skillIds.Agility, 4)),
    ...athletes.map(({ id }) => upsert('checkIn', { tryoutId, athleteId: id, bib: '99' })),
    rating({ tryoutId, athleteId: athletes[0].id }, skillIds.Agility, 1),
  ]);
  const page = await device(owner);
  const dialog = page.getByRole('dialog');
  async function ask() {
    await settled(page);
    await button(page, 'Set aside a coach’s entries').tap();
    await expect(dialog).toBeVisible();
    await settled(page);
    await dialog.getByRole('radio', { name: 'Sample Coach' }).tap();
  }
  await openCoaches(page);
  await ask();
  await expect(shown(page, /^120 walk-ups · 3 check-ins$/)).toBeVisible();
  await expectAccessible(page);
  await goOffline(page);
  await button(dialog, 'Set aside').tap();
  await expect(shown(page, 'Entries set aside')).toBeVisible();
  await settled(page);
  await button(page, 'Undo').tap();
  await expect(shown(page, 'Undone')).toBeVisible();

  // Ratings, and the walk-ups who have them, go only when that is ticked.
  await ask();
  await dialog.getByRole('checkbox', { name: 'Their ratings too' }).tap();
  await expect(shown(page, /^220 walk-ups · 3 check-ins · 101 ratings$/)).toBeVisible();
  await button(dialog, 'Set aside').tap();
  await goOnline(page);
  await expect.poll(ratings).toHaveLength(0);

  await ask();
  await button(dialog, 'Put back their entries in Day one').tap();
  await expect(shown(page, 'Entries put back')).toBeVisible();
  await expect.poll(ratings).toHaveLength(101);
});
