import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { expect, test as base } from '@playwright/test';
import { PASSWORD } from '@/scripts/lib/apiCaller';
import { makeLeague, type LeaguePlan } from '../support/league';
import { signUp } from '../support/people';
import { serverUrl } from '../support/server';
import { canKeepProfile, hasDriver, openWebKit, type WebKit } from './webkitDriver';

interface Link {
  url: string;
  setSignal(hasSignal: boolean): void;
}

const test = base.extend<{ link: Link; webkit: WebKit }>({
  // WebDriver cannot take a browser offline, so the server is behind a link that can be cut.
  // eslint-disable-next-line no-empty-pattern
  link: async ({}, provide) => {
    const sockets: Socket[] = [];
    let isUp = true;
    const proxy = createServer((socket) => {
      if (!isUp) return void socket.destroy();
      sockets.push(socket);
      pipeline(socket, connect(Number(new URL(serverUrl()).port), '127.0.0.1'), socket, () => {});
    }).listen(0, '127.0.0.1');
    await once(proxy, 'listening');
    function setSignal(hasSignal: boolean) {
      isUp = hasSignal;
      for (const socket of sockets.splice(0)) socket.destroy();
    }
    await provide({ url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`, setSignal });
    setSignal(false);
    proxy.close();
  },
  // eslint-disable-next-line no-empty-pattern
  webkit: async ({}, provide, info) => {
    const webkit = await openWebKit(canKeepProfile ? info.outputPath('profile') : undefined);
    await provide(webkit);
    await webkit.close();
  },
});

test.skip(!hasDriver, 'Install webkit2gtk-driver and xvfb.');

const labelled = (label: string) => `[aria-label="${label}"]:not([aria-hidden="true"] *)`;
const chosen = (label: string) => `${labelled(label)}[aria-checked="true"]`;

async function signIn(webkit: WebKit, link: Link, plan?: LeaguePlan) {
  const owner = await signUp();
  const league = await makeLeague(owner, plan);
  await webkit.goto(link.url);
  await webkit.type(labelled('Email'), owner.email);
  await webkit.type(labelled('Password'), PASSWORD);
  await webkit.click(`button${labelled('Sign in')}`);
  await expect.poll(webkit.text).toContain('Spring U10');
  return league;
}

/** Leaves the first athlete on screen, with no signal. Returns how to read the server's values. */
async function goToField(webkit: WebKit, link: Link) {
  const league = await signIn(webkit, link);
  await webkit.goto(link.url + league.tryoutPath);
  await expect.poll(webkit.text, { timeout: 60_000 }).toContain('Works offline');
  link.setSignal(false);
  await webkit.click('button[aria-label*="Mina Okoro"]');
  return async () => (await league.ratings()).map(({ value }) => value).sort();
}

async function rate(webkit: WebKit, chip: string) {
  await webkit.click(labelled(chip));
  await webkit.see(chosen(chip));
}

test('WebKit: rate with no signal, reload, and the ratings arrive', async ({ link, webkit }) => {
  const values = await goToField(webkit, link);
  await rate(webkit, 'Sprint 40m: 4');
  await rate(webkit, 'Agility: 1');
  await webkit.click(labelled('Agility: 1'));
  await webkit.click('[aria-label^="Next athlete"]');
  await rate(webkit, 'Agility: 2');
  const selecting = (selector) =>
    getComputedStyle(document.querySelector(selector)).webkitUserSelect;
  expect(await webkit.evaluate(selecting, `${labelled('Agility: 2')} > *`)).toBe('none');

  await webkit.reload();
  await webkit.see(chosen('Agility: 2'));
  expect(await values()).toEqual([]);
  link.setSignal(true);
  await expect.poll(values, { timeout: 90_000 }).toEqual([2, 4]);
});

test('WebKit: its network process dies, and no rating is lost', async ({ link, webkit }) => {
  test.skip(!canKeepProfile, 'Install python3-gi and gir1.2-webkit2-4.1.');
  const values = await goToField(webkit, link);
  await rate(webkit, 'Sprint 40m: 4');
  webkit.killNetworkProcess();
  await rate(webkit, 'Agility: 2');
  await rate(webkit, 'Accuracy: 5');
  await new Promise((resolve) => setTimeout(resolve, 500));
  expect(await webkit.text()).not.toMatch(/free some space/i);

  await webkit.reload();
  for (const chip of ['Sprint 40m: 4', 'Agility: 2', 'Accuracy: 5']) await webkit.see(chosen(chip));
  link.setSignal(true);
  await expect.poll(values, { timeout: 90_000 }).toEqual([2, 4, 5]);
});

test('WebKit: the editor shows the whole of a long skill name', async ({ link, webkit }) => {
  const name = 'Receiving under pressure with the weaker foot, on the move';
  const league = await signIn(webkit, link, { events: { Control: [name] } });
  await webkit.goto(`${link.url}${league.leaguePath}/tryout-editor?tryoutId=${league.tryoutId}`);
  const measure = (text) => {
    const field = [...document.querySelectorAll('textarea')].find(({ value }) => value === text);
    field?.scrollIntoView();
    return (
      field && { wraps: field.scrollHeight > 60, hidden: field.scrollHeight - field.clientHeight }
    );
  };
  await expect.poll(() => webkit.evaluate(measure, name)).toEqual({ wraps: true, hidden: 0 });
});
