import { startTestServer, type TestServer } from '../support/server';
import { simulateDay } from './day';
import type { Server } from './world/server';
import { World } from './world/world';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
afterEach(() => jest.useRealTimers());

/** The real server and MongoDB over loopback, with the server's clock set to the simulated time. */
function realServer(world: World): Server {
  jest.useFakeTimers({
    doNotFake: [
      ...(['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] as const),
      ...(['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'] as const),
      ...(['hrtime', 'performance'] as const),
    ],
  });
  return {
    async answer({ method, path, token, body }) {
      jest.setSystemTime(world.now);
      const reply = await server.call(method, path, { token, raw: body });
      return { status: reply.status, text: reply.body && JSON.stringify(reply.body) };
    },
  };
}

test('three simulated days end as the oracle predicts on the real server', async () => {
  let accepted = 0;
  for (const seed of [1, 2, 3]) {
    const world = new World(seed, Date.now());
    await simulateDay(world, realServer(world));
    jest.useRealTimers();
    accepted += world.counts['ending: on the server'];
  }
  // The server draws its own ids, so a seed does not fix the day, and any one may be a quiet one.
  expect(accepted).toBeGreaterThan(100);
}, 900_000);
