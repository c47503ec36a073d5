import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { expect } from '@playwright/test';
import { freePort } from '@/server/database/freePort';

const PYTHON = '/usr/bin/python3';
const works = (program: string, script: string) => spawnSync(program, ['-c', script]).status === 0;

export const hasDriver = works('sh', 'command -v WebKitWebDriver && command -v xvfb-run');
export const canKeepProfile = works(PYTHON, 'import gi; gi.require_version("WebKit2", "4.1")');

/** The ids of the processes with this name in one process group. */
function processesOf(group: number, name: string) {
  return readdirSync('/proc').filter((id) => {
    try {
      const [, command, , , itsGroup] = readFileSync(`/proc/${id}/stat`, 'utf8').split(' ');
      return Number(itsGroup) === group && command.startsWith(`(${name}`);
    } catch {
      return false;
    }
  });
}

/** WebKitGTK, over WebDriver. Without a `profile` folder, its storage is in memory. */
export async function openWebKit(profile?: string) {
  const port = await freePort();
  // A group of its own, so that the display and the browser end with it.
  const driver = spawn('xvfb-run', ['-a', 'WebKitWebDriver', `--port=${port}`], {
    detached: true,
    stdio: 'ignore',
  });
  const exited = once(driver, 'exit');
  const close = async () => {
    process.kill(-driver.pid!, 'SIGTERM');
    await exited;
  };

  let address = `http://127.0.0.1:${port}/session`;
  async function call(path: string, body?: object) {
    const response = await fetch(address + path, {
      method: body ? 'POST' : 'GET',
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(30_000),
    });
    const { value } = await response.json();
    if (!response.ok)
      throw new Error(`${path} ${JSON.stringify(body)}: ${value.error} ${value.message}`);
    return value;
  }
  const patiently = (attempt: () => Promise<unknown>) =>
    expect(attempt).toPass({ timeout: 30_000 });
  const element = async (selector: string) =>
    `/element/${Object.values(await call('/element', { using: 'css selector', value: selector }))[0]}`;

  const scriptPort = await freePort();
  const browser = {
    binary: PYTHON,
    args: [join(__dirname, 'webkitBrowser.py'), profile, `${scriptPort}`],
  };
  const alwaysMatch = profile ? { 'webkitgtk:browserOptions': browser } : {};
  await patiently(async () => {
    address += `/${(await call('', { capabilities: { alwaysMatch } })).sessionId}`;
  }).catch((error) => close().then(() => Promise.reject(error)));

  let isDriven = true;
  function evaluate(work: (...args) => unknown, ...args: unknown[]) {
    const script = `(${work})(...${JSON.stringify(args)})`;
    return isDriven
      ? call('/execute/sync', { script: `return ${script}`, args: [] })
      : json(connect(scriptPort, '127.0.0.1').end(script));
  }
  const until = (isSo: (...args) => boolean, ...args: unknown[]) =>
    patiently(async () => expect(await evaluate(isSo, ...args), String(args)).toBe(true));

  return {
    close,
    evaluate,
    goto: (url: string) => call('/url', { url }),
    async reload() {
      await evaluate(() => ((window.isOld = true), setTimeout(() => location.reload())));
      await until(() => !window.isOld);
    },
    text: () => evaluate(() => document.body.textContent),
    see: (selector: string) => until((css) => document.querySelector(css) !== null, selector),
    click: (selector: string) =>
      patiently(async () =>
        isDriven
          ? call(`${await element(selector)}/click`, {})
          : evaluate((css) => document.querySelector(css).click(), selector),
      ),
    type: (selector: string, text: string) =>
      patiently(async () => call(`${await element(selector)}/value`, { text })),
    /** As iOS does to a tab in the background. That process also holds IndexedDB. */
    killNetworkProcess() {
      const found = processesOf(driver.pid!, 'WebKitNetwork');
      expect(found).toHaveLength(1);
      process.kill(Number(found[0]), 'SIGKILL');
      isDriven = false;
    },
  };
}

export type WebKit = Awaited<ReturnType<typeof openWebKit>>;
