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

test.each([1, 2, 3])(
  'simulated day %i ends as the oracle predicts on the real server',
  async (seed) => {
    const world = new World(seed, Date.now());
    await simulateDay(world, realServer(world));
    expect(world.counts['ending: on the server']).toBeGreaterThan(50);
  },
  300_000,
);
