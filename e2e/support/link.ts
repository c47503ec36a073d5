// Chromium lifts its offline mode during a reload, while the old page can still send. So a
// browser reaches the server only through a proxy of its own, which can be cut.
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream/promises';
import type { BrowserContext, BrowserContextOptions } from '@playwright/test';

const SOCKS = {
  noPassword: Buffer.from([5, 0]),
  connected: Buffer.from([5, 0, 0, 1, 0, 0, 0, 0, 0, 0]),
  byName: 3,
};
const THIS_MACHINE = /^(localhost|127\.0\.0\.1|.+\.test)$/;

const switches = new WeakMap<BrowserContext, (hasSignal: boolean) => void>();

/** Without this header, Chromium compiles all of the app as it is cached, anew in every test. */
async function* withoutCompiling(answers: AsyncIterable<Buffer>) {
  const scriptHeader = '\r\nContent-Type: text/javascript';
  const hint = '\r\nx-CacheStorageCodeCacheHint: none';
  for await (const chunk of answers) {
    yield Buffer.from(chunk.toString('latin1').replace(scriptHeader, `${hint}$&`), 'latin1');
  }
}

/** Answers the two opening messages of SOCKS 5, and then passes bytes on. */
async function carry(browser: Socket) {
  await once(browser, 'data');
  browser.write(SOCKS.noPassword);
  const [wanted]: Buffer[] = await once(browser, 'data');
  if (wanted[3] === SOCKS.byName && !THIS_MACHINE.test(wanted.subarray(5, -2).toString())) return;
  const port = wanted.readUInt16BE(wanted.length - 2);
  browser.write(SOCKS.connected);
  const server = connect({ host: '127.0.0.1', port, noDelay: true });
  await pipeline(browser, server, withoutCompiling, browser);
}

/** Opens a browser context behind its own link. `open` must pass on the options that it is given. */
export async function withLink(open: (options: BrowserContextOptions) => Promise<BrowserContext>) {
  const sockets: Socket[] = [];
  let isUp = true;
  function setSignal(hasSignal: boolean) {
    isUp = hasSignal;
    if (!isUp) for (const socket of sockets.splice(0)) socket.destroy();
  }
  const proxy = createServer({ noDelay: true }, (socket) => {
    const drop = () => socket.destroy();
    if (!isUp) return drop();
    sockets.push(socket);
    carry(socket).then(drop, drop);
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');

  const { port } = proxy.address() as AddressInfo;
  const context = await open({ proxy: { server: `socks5://127.0.0.1:${port}` } });
  switches.set(context, setSignal);
  return context.on('close', () => {
    setSignal(false);
    proxy.close();
  });
}

/** Cuts or mends the link, and has the pages hear of it as they would from the system. */
export async function setSignal(context: BrowserContext, hasSignal: boolean) {
  const setLink = switches.get(context);
  if (!setLink) throw new Error('This browser has no link: use `test` from support/people.');
  setLink(hasSignal);
  await context.setOffline(!hasSignal);
}
