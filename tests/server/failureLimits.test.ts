import { PASSWORD } from '@/scripts/lib/apiCaller';
import { AttemptCounter } from '@/server/models/AttemptCounter';
import { startTestServer, type TestServer } from '@/tests/support/server';
import { type ServerProcess, startServerProcess } from '@/tests/support/serverProcess';

// Two API processes on one database: the first behind a proxy, the second reached directly.
let first: TestServer;
let second: ServerProcess;
beforeAll(async () => {
  first = await startTestServer({ trustProxy: 1 });
  second = await startServerProcess({ mongoUri: first.settings.mongoUri });
}, 60_000);
afterAll(() => Promise.all([first.close(), second.kill()]));

const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const either = (index) => (index % 2 ? first : second);
const from = (address) => (address ? { 'x-forwarded-for': address } : {});
const signIn = async (server, email, password, address?) =>
  (await server.call('POST', '/auth/login', { body: { email, password }, headers: from(address) }))
    .status;
const tally = (statuses, status) => statuses.filter((each) => each === status).length;

test('a token from one process works on the other, until it is signed out on either', async () => {
  const { token, call } = await first.signUp();
  expect((await second.call('POST', '/auth/logout', { token })).status).toBe(204);
  expect((await call('GET', '/account')).status).toBe(401);
});

test('forty guesses at once, over two processes, get ten tries; the lock lifts in time', async () => {
  const { email } = await first.signUp();
  const statuses = await times(40, (index) => signIn(either(index), email, `guess ${index}`));
  expect([tally(statuses, 401), tally(statuses, 429)]).toEqual([10, 30]);

  const locked = await second.call('POST', '/auth/login', { body: { email, password: PASSWORD } });
  expect(locked.body.error.code).toBe('too_many');
  expect(Number(locked.headers.get('retry-after'))).toBeGreaterThan(600);
  expect(JSON.stringify(await AttemptCounter.find().lean())).not.toMatch(/@|127\.0\.0\.1/);

  await AttemptCounter.updateMany({}, { expiresAt: new Date(Date.now() - 1000) });
  expect(await signIn(second, email, PASSWORD)).toBe(200);
});

test('a stranger locks only their own network, which they cannot change with a header', async () => {
  const { email } = await first.signUp();
  await times(10, () => signIn(second, email, 'a guess'));
  expect(await signIn(second, email, 'a guess', '192.0.2.1')).toBe(429);
  expect(await signIn(first, email, PASSWORD, '192.0.2.1')).toBe(200);
});

test('guesses at one account from many networks stop at a hundred', async () => {
  const statuses = await times(105, (i) => signIn(first, 'a@example.org', 'x', `192.0.2.${i}`));
  expect([tally(statuses, 401), tally(statuses, 429)]).toEqual([100, 5]);
}, 60_000);

test('guesses at many accounts from one network stop at five hundred', async () => {
  const guess = async (index) => {
    const body = { email: `${index}@example.org`, code: 'WRONG', password: PASSWORD };
    return (await first.call('POST', '/auth/reset', { body, headers: from('192.0.2.200') })).status;
  };
  const statuses = [];
  for (let round = 0; round < 51; round++) {
    statuses.push(...(await times(10, (index) => guess(round * 10 + index))));
  }
  expect([tally(statuses, 400), tally(statuses, 429)]).toEqual([500, 10]);
}, 60_000);

test('thirty coaches on one Wi-Fi all get in, though each mistypes and one never stops', async () => {
  const coaches = await times(30, (index) => either(index).signUp());
  await times(30, () => signIn(second, 'forgetful@example.org', 'a typo'));
  const statuses = await times(30, async (index) => {
    await times(2, () => signIn(either(index), coaches[index].email, 'a typo'));
    return signIn(either(index), coaches[index].email, PASSWORD);
  });
  expect(tally(statuses, 200)).toBe(30);
}, 60_000);

test('a crate of tablets signs in to one account at the same moment', async () => {
  const { email } = await first.signUp();
  expect(tally(await times(25, (i) => signIn(either(i), email, PASSWORD)), 200)).toBe(25);
});

test('a sign-in that is given up while waiting does not hold up the next', async () => {
  const { email } = await first.signUp();
  await times(5, (index) =>
    fetch(`${first.url}/auth/login`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email, password: PASSWORD }),
      signal: AbortSignal.timeout(10 * index),
    }).catch(() => {}),
  );
  expect(await signIn(first, email, PASSWORD)).toBe(200);
});
