import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { PASSWORD } from '@/scripts/lib/apiCaller';
import { expectAccessible } from './support/axe';
import { loseFirstAnswer } from './support/lostAnswer';
import { goOffline, goOnline, signIn, signUp, test } from './support/people';
import { button, createLeague, field, heading, shown } from './support/screens';
import { serverMailFolder, withServerDatabase } from './support/server';

async function mailedCode(email: string) {
  for (const name of await readdir(serverMailFolder()).catch(() => [])) {
    const letter = await readFile(join(serverMailFolder(), name), 'utf8');
    if (letter.includes(email)) return /Your code is (\w+)/.exec(letter)?.[1];
  }
  return undefined;
}

test('Acceptance check 1: Empty start', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Create account').tap();
  await expect(heading(page, 'Create account')).toBeVisible();
  await button(page, 'Create account').tap();
  await expect(page.getByRole('alert')).toHaveText([
    'Name is required.',
    'Email is required.',
    'Password needs at least 8 characters.',
  ]);
  await expectAccessible(page);

  await field(page, 'Name').tap();
  for (const text of ['Sample Owner', `${randomUUID()}@example.org`, PASSWORD]) {
    await page.keyboard.insertText(text);
    await page.keyboard.press('Enter');
  }

  await expect(heading(page, 'No leagues yet')).toBeVisible();
  await expect(button(page, 'Create league')).toBeVisible();
  await expect(button(page, 'Join with code')).toBeVisible();
  await expectAccessible(page);
});

test('a failed sign-in says why, and keeps what was typed', async ({ page }) => {
  const { email } = await signUp();
  await page.goto('/');
  await field(page, 'Email').fill(` ${email.toUpperCase()}`);
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').tap();
  await expect(page.getByRole('alert')).toHaveText('Wrong email or password');
  await expectAccessible(page);

  await goOffline(page);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').tap();
  await expect(page.getByRole('alert')).toHaveText('No connection');

  await goOnline(page);
  await button(page, 'Sign in').tap();
  await expect(heading(page, 'Leagues')).toBeVisible();
});

test('a mailed code sets a new password, signs in, and ends other sign-ins', async ({
  page,
  device,
}) => {
  const person = await signUp();
  const otherDevice = await device(person);
  await page.goto('/');
  await field(page, 'Email').fill(person.email);
  await button(page, 'Forgot password').tap();
  await expect(heading(page, 'Reset password')).toBeVisible();
  await button(page, 'Send code').tap();
  await expect(shown(page, /If no mail comes/)).toBeVisible();
  await page.reload();
  await field(page, 'Email').fill(person.email);
  await button(page, 'I have a code').tap();

  await field(page, 'Code').fill('WRONG234');
  await field(page, 'New password').fill('a whole new whistle');
  await button(page, 'Reset password').tap();
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');
  await expectAccessible(page);

  await expect.poll(() => mailedCode(person.email)).toBeDefined();
  await field(page, 'Code').fill((await mailedCode(person.email))!.toLowerCase());
  await loseFirstAnswer(page, '/auth/reset');
  await button(page, 'Reset password').tap();
  await expect(heading(page, 'No leagues yet')).toBeVisible();

  await expect(field(otherDevice, 'Email')).toHaveValue(person.email);
  await field(otherDevice, 'Password').fill('a whole new whistle');
  await button(otherDevice, 'Sign in').tap();
  await expect(heading(otherDevice, 'No leagues yet')).toBeVisible();
});

test('an expired session goes to Sign in, and keeps the waiting changes', async ({
  page,
  device,
}) => {
  const person = await signUp();
  await signIn(page, person);
  await goOffline(page);
  await createLeague(page, 'Made offline');
  await withServerDatabase((database) =>
    database
      .collection('sessions')
      .updateMany({ userId: person.user.id }, { $set: { expiresAt: new Date(0) } }),
  );
  await goOnline(page);

  await expect(shown(page, /session has expired\. Waiting changes are kept/)).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue(person.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').tap();

  await expect(button(page, 'Made offline')).toBeVisible();
  await expect(button(await device(person), 'Made offline')).toBeVisible();
});
