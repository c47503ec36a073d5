import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium, expect, test } from '@playwright/test';
import { enter, newcomer, PASSWORD } from '@/scripts/lib/apiCaller';
import { launchOptions, PHONE } from '@/scripts/lib/browser';
import { SCRATCH, SERVER_BUNDLE } from '@/scripts/lib/paths';
import { run } from '@/scripts/lib/run';
import { spawnServer } from '@/scripts/lib/serverProcess';

const COMMIT = 'a5c4102';
const FOLDER = join(SCRATCH, 'first-release');

async function buildFirstRelease() {
  const bundle = join(FOLDER, 'dist', 'server.js');
  if (existsSync(bundle)) return bundle;
  await mkdir(FOLDER, { recursive: true });
  await run('git', ['archive', '--output', `${FOLDER}.tar`, COMMIT]);
  await run('tar', ['-xf', `${FOLDER}.tar`, '-C', FOLDER]);
  await run(process.execPath, ['scripts/run.js', 'build'], { cwd: FOLDER });
  return bundle;
}

test('ratings that wait in a web app of release 1.0 reach the upgraded server', async () => {
  test.skip(spawnSync('git', ['cat-file', '-e', COMMIT]).status !== 0, 'Needs the git history.');
  test.setTimeout(900_000);
  const folder = test.info().outputPath();
  const serve = (bundle: string, PORT = '0') =>
    spawnServer([process.execPath, bundle], folder, { DATA_DIR: join(folder, 'data'), PORT });
  let server = await serve(await buildFirstRelease());
  const launch = () =>
    chromium.launchPersistentContext(join(folder, 'profile'), {
      ...launchOptions(),
      baseURL: server.url,
      viewport: PHONE,
      hasTouch: true,
    });
  let browser = await launch();
  try {
    const { user, call } = await enter(server.url, 'signup', newcomer('Sample Owner'));
    const make = async (path: string, fields: object) => (await call('POST', path, fields)).id;
    const leagueId = await make('/leagues', { name: 'Spring U10' });
    await make('/athletes', { leagueId, firstName: 'Mina', lastName: 'Okoro', bib: '7' });
    const scale = { scaleMin: 1, scaleMax: 5, scaleStep: 1 };
    const tryoutId = await make('/tryouts', {
      leagueId,
      name: 'Day 1',
      date: '2027-03-06',
      ...scale,
    });
    const eventId = await make('/events', { tryoutId, name: 'Running' });
    for (const name of ['Sprint', 'Agility']) await make('/skills', { eventId, name });
    await call('PATCH', `/tryouts/${tryoutId}`, { status: 'open' });

    let [page] = browser.pages();
    await page.goto('/');
    await page.getByLabel('Email', { exact: true }).fill(user.email);
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    for (const name of ['Sign in', 'Spring U10', 'Day 1'])
      await page.getByRole('button', { name }).tap();
    await expect(page.getByText('Ready to go offline')).toBeVisible();
    await server.stop();
    await page.getByRole('button', { name: 'Mina Okoro' }).tap();
    for (const name of ['Sprint: 4', 'Agility: 2'])
      await page.getByRole('checkbox', { name }).tap();
    await expect(page.getByText(/2 changes waiting/).last()).toBeVisible();
    await browser.close();

    server = await serve(SERVER_BUNDLE, new URL(server.url).port);
    browser = await launch();
    [page] = browser.pages();
    await page.goto('/app/score');
    const oldScripts = page.locator('script[src^="/_expo/"]');
    expect(await oldScripts.count()).toBeGreaterThan(0);
    await expect(page.locator('script[src^="/scripts/index"]')).toBeAttached({ timeout: 90_000 });
    await expect(page.getByRole('checkbox', { name: 'Sprint: 4' })).toBeChecked();
    const values = async () =>
      (await call('GET', `/tryouts/${tryoutId}/ratings`)).ratings.map(({ value }) => value).sort();
    await expect.poll(values).toEqual([2, 4]);
    await page.getByRole('checkbox', { name: 'Sprint: 5' }).tap();
    await expect.poll(values).toEqual([2, 5]);
  } finally {
    await browser.close();
    await server.stop();
  }
});
