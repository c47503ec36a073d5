import Constants from 'expo-constants';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { eventually } from '@/tests/support/eventually';
import { reportFault, startCrashReports } from './crashReports';

const NAME = 'Zenobia Quarrington';
const NOTE = 'limps after sprints';

const received = [];
const receiver = createServer(async (incoming, response) => {
  received.push(await text(incoming));
  response.end('{}');
});

/** The phone's own fetch is native code, so Node's HTTP client carries Sentry's requests. */
function fetchOverNode(url, { method, body }) {
  return new Promise((resolve, reject) => {
    request(url, { method, agent: false }, (response) => {
      response.resume();
      resolve({ status: response.statusCode, headers: { get: () => null } });
    })
      .on('error', reject)
      .end(body);
  });
}

beforeAll(async () => {
  // Sentry starts a clean-up interval as it loads, which would keep Jest from ending.
  jest.spyOn(globalThis, 'setInterval').mockReturnValue(0);
  globalThis.fetch = fetchOverNode;
  await new Promise((resolve) => receiver.listen(0, '127.0.0.1', resolve));
  // On a cold cache, compiling Sentry takes longer than the test waits for a report.
  await import('./sentryClient');
}, 240_000);

afterAll(() => new Promise((resolve) => receiver.close(resolve)));

test('reports reach Sentry only with a DSN, and hold no name or note', async () => {
  reportFault('sync', new RangeError('before any DSN'));

  Constants.expoConfig.extra.sentryDsn = `http://key@127.0.0.1:${receiver.address().port}/1`;
  const defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  startCrashReports();

  const message = `Cannot save ${NAME}\n    at Zenobia (Quarrington.js:1:2)\n${NOTE}`;
  reportFault('sync', Object.assign(new TypeError(message, { cause: NOTE }), { athlete: NAME }));
  reportFault('render', { [NAME]: NOTE });
  reportFault('render', Object.assign(new Error(NOTE), { name: NAME }));
  await eventually(() => expect(received).toHaveLength(3));
  await ErrorUtils.getGlobalHandler()(new SyntaxError(`${NAME} ${NOTE}`), false);
  await eventually(() => expect(received).toHaveLength(4));

  expect(received.join()).not.toMatch(/Zenobia|Quarrington|limps/);
  const faults = received.map((body) => JSON.parse(body.split('\n')[2]).exception.values[0]);
  expect(faults.map(({ value, type }) => `${value} ${type}`).sort()).toEqual([
    'render Error',
    'render Error',
    'sync TypeError',
    'unhandled SyntaxError',
  ]);
  expect(faults.find(({ value }) => value === 'sync').stacktrace.frames).toContainEqual(
    expect.objectContaining({ filename: 'app:///crashReports.test.tsx' }),
  );
  expect(defaultHandler).toHaveBeenCalled();
}, 120_000);
