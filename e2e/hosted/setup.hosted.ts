import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, symlinkSync } from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { newcomer, PASSWORD } from '@/scripts/lib/apiCaller';
import { CADDY } from '@/scripts/lib/paths';
import { spawnServer } from '@/scripts/lib/serverProcess';
import { findMongod } from '@/server/database/binary';
import { freePort } from '@/server/database/freePort';
import { setUp } from '@/server/setup/setup';
import { standInMachine } from '@/tests/support/standInMachine';
import { makeLeague } from '../support/league';
import { withLink } from '../support/link';
import { goOffline, goOnline, signUp } from '../support/people';
import { chip, score } from '../support/scoring';
import { button, field, shown } from '../support/screens';
import { startCaddy } from './caddy';

const APP = 'youth-sports-tryout';
const NAME = 'tryouts.test';
const DIST = join(process.env.INSTALLED_IN!, 'node_modules', APP, 'dist');

const cleanUps: (() => unknown)[] = [];
test.afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

test('what setup wrote serves a league over HTTPS, and upgrades it', async ({
  playwright,
  launchOptions,
}) => {
  const [port, httpPort] = [String(await freePort()), await freePort()];
  const machine = standInMachine({ PORT: port });
  cleanUps.push(machine.remove);
  // As Debian's own, which serves a welcome page to every name.
  machine.write('etc/caddy/Caddyfile', `:${httpPort} {\n\trespond "Caddy works"\n}\n`);
  machine.answers('caddy', `HOME=${machine.root} exec ${CADDY} "$@"`);
  // With a mongod on PATH, setup has none to download.
  const mongod = await findMongod(process.env.MONGOD_PATH, console.log);
  if (mongod !== 'mongod') symlinkSync(mongod, machine.at('mongod'));
  process.env.PATH += `:${machine.root}`;
  await test.step('setup', () => setUp(NAME, DIST, machine, async () => true));

  const unit = `etc/systemd/system/${APP}.service`;
  const verdict = spawnSync('systemd-analyze', ['verify', machine.at(unit)], { encoding: 'utf8' });
  expect([verdict.status, verdict.stdout + verdict.stderr]).toEqual([0, '']);

  const [command] = /(?<=^ExecStart=).*/m.exec(machine.read(unit))!;
  const startService = () => spawnServer([command], machine.root, { PORT: port });
  let service = await startService();
  cleanUps.push(() => service.stop());
  process.env.E2E_URL = service.url;
  const caddy = await startCaddy(machine, NAME, httpPort);
  cleanUps.push(caddy.stop);
  const browser = await playwright.chromium.launch({
    ...launchOptions,
    args: [...launchOptions.args!, caddy.chromiumFlag],
  });
  cleanUps.push(() => browser.close());
  async function open(url: string) {
    const permissions = ['clipboard-read', 'clipboard-write'];
    const context = await withLink((link) => browser.newContext({ ...link, permissions }));
    const page = await context.newPage();
    await page.goto(url);
    return page;
  }
  const owner = await signUp();
  const league = await makeLeague(owner);

  await test.step('plain http leads to HTTPS', async () => {
    const asked = get({ host: '127.0.0.1', port: httpPort, headers: { host: NAME }, agent: false });
    const [answer] = await once(asked, 'response');
    expect(answer.resume().headers.location).toMatch(`https://${NAME}`);
  });

  const invite = await test.step('the owner shares an invite at the league’s address', async () => {
    const page = await open(caddy.url);
    await field(page, 'Email').fill(owner.email);
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    for (const name of ['Sign in', 'Spring U10', 'Coaches', 'Generate code', /^Share /]) {
      await button(page, name).tap();
    }
    await expect(shown(page, 'Invite copied')).toBeVisible();
    await expect(shown(page, /Only this computer/)).toHaveCount(0);
    const [link] = (await page.evaluate(() => navigator.clipboard.readText())).match(/http\S+/)!;
    await page.context().close();
    return link;
  });
  expect(invite).toMatch(`${caddy.url}/app/join?code=`);

  await test.step('a coach joins, rates, reloads with no signal, and syncs', async () => {
    const page = await open(invite);
    let heard = '';
    page.on('websocket', (socket) => {
      expect(socket.url()).toMatch(`wss://${NAME}`);
      socket.on('framereceived', ({ payload }) => (heard += payload));
    });
    const { displayName, email, password } = newcomer();
    await field(page, 'Name').fill(displayName);
    await field(page, 'Email').fill(email);
    await field(page, 'Password').fill(password);
    for (const name of ['Create account', 'Join']) await button(page, name).tap();
    await score(page, 'Mina Okoro');
    await goOffline(page);
    await chip(page, 'Agility: 4').tap();
    await expect(shown(page, 'Offline – 1 change waiting')).toBeVisible();
    await page.reload();
    await expect(chip(page, 'Agility: 4')).toBeChecked();
    expect(await league.ratings()).toEqual([]);

    await goOnline(page);
    await expect.poll(league.ratings).toMatchObject([{ value: 4 }]);
    await expect(async () => {
      const lastName = `Okoro-${Date.now()}`;
      await owner.call('PATCH', `/athletes/${league.athletes[0].id}`, { lastName });
      await expect.poll(() => heard, { timeout: 1000 }).toContain(lastName);
    }).toPass();
    await expect(shown(page, /Mina Okoro-\d+/).first()).toBeVisible();
  });

  await test.step('failed sign-ins count against the caller, and not against Caddy', async () => {
    const signIn = (localAddress: string, password: string, claimed = localAddress) =>
      caddy.call(
        '/auth/login',
        { method: 'POST', localAddress, headers: { 'x-forwarded-for': claimed } },
        { email: owner.email, password },
      );
    for (let tries = 0; tries < 10; tries++) await signIn('127.0.0.2', 'a wrong password');
    expect(await signIn('127.0.0.2', PASSWORD, '127.0.0.9')).toBe(429);
    expect(await signIn('127.0.0.3', PASSWORD)).toBe(200);
  });

  await test.step('a second run backs up first, and keeps the data', async () => {
    await setUp(NAME, DIST, machine, async () => true);
    const backups = readdirSync(machine.at(`var/lib/${APP}/backups`));
    expect(backups).toEqual([expect.stringMatching(/before-upgrade\.gz$/)]);
    await service.stop();
    service = await startService();
    expect(await caddy.call('/health')).toBe(200);
    expect(await league.ratings()).toHaveLength(1);
  });
});
