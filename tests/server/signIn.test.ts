import bcrypt from 'bcrypt';
import jwt from 'jsonwebtoken';
import { SESSION_MS } from '@/core/accounts/account';
import { PASSWORD } from '@/scripts/lib/apiCaller';
import { startSession } from '@/server/accounts/sessions';
import { Session } from '@/server/models/Session';
import { User } from '@/server/models/User';
import { eventually } from '@/tests/support/eventually';
import { startTestServer, type TestServer } from '@/tests/support/server';

const DAY_MS = 24 * 60 * 60 * 1000;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
afterEach(() => jest.restoreAllMocks());

const signUp = (email, password = PASSWORD) =>
  server.call('POST', '/auth/signup', { body: { email, password, displayName: 'Sample Coach' } });
const signIn = (email, password = PASSWORD) =>
  server.call('POST', '/auth/login', { body: { email, password } });

test('a coach signs up, signs in on a tablet, and signs out of the tablet alone', async () => {
  const phone = await signUp(' Coach@Example.org ');
  expect(phone.status).toBe(201);
  expect(phone.body.user).toEqual({
    id: expect.stringMatching(/^[0-9a-f-]{36}$/),
    email: 'coach@example.org',
    displayName: 'Sample Coach',
    createdAt: expect.stringMatching(/^\d{4}-.*Z$/),
  });

  const tablet = await signIn('COACH@example.ORG');
  expect(tablet).toMatchObject({ status: 200, body: { user: phone.body.user } });

  expect((await server.call('POST', '/auth/logout', tablet.body)).status).toBe(204);
  expect(await server.call('GET', '/account', tablet.body)).toMatchObject({
    status: 401,
    body: { error: { code: 'unauthorized' } },
  });
  expect((await server.call('GET', '/account', phone.body)).body).toEqual({
    user: phone.body.user,
  });
});

test('an address gets one account, even when sign-ups race', async () => {
  const answers = await Promise.all(['a@example.org', 'A@example.org'].map((e) => signUp(e)));
  expect(answers.map(({ body }) => body.error?.code).sort()).toEqual(['email_taken', undefined]);
});

test('a wrong password and an unknown address get the same answer for the same work', async () => {
  const { email } = await server.signUp();
  const compare = jest.spyOn(bcrypt, 'compare');
  const wrong = await signIn(email, 'not the password');
  const unknown = await signIn('nobody@example.org');
  expect(wrong).toMatchObject({ status: 401, body: { error: { code: 'wrong_credentials' } } });
  expect([unknown.status, unknown.body]).toEqual([wrong.status, wrong.body]);
  const [real, standIn] = compare.mock.calls.map(([, hash]) => bcrypt.getRounds(hash));
  expect(standIn).toBe(real);
});

test('a password is 8 to 256 characters, and every one of them counts', async () => {
  expect((await signUp('long@example.org', 'seven77')).body.error.message).toMatch(/at least 8/);
  expect((await signUp('long@example.org', 'x'.repeat(257))).body.error.message).toMatch(/256/);
  const start = 'x'.repeat(255);
  expect((await signUp('long@example.org', `${start}a`)).status).toBe(201);
  expect((await signIn('long@example.org', `${start}b`)).status).toBe(401);
  expect((await signIn('long@example.org', `${start}a`)).status).toBe(200);
});

test('a password with an accent works from any keyboard', async () => {
  await signUp('accent@example.org', 'caf\u00e9 au lait');
  expect((await signIn('accent@example.org', 'cafe\u0301 au lait')).status).toBe(200);
});

test('a token that the server did not sign is refused', async () => {
  const { token } = await server.signUp();
  const claims = jwt.decode(token);
  const forged = [
    undefined,
    'nonsense',
    jwt.sign(claims, 'another secret'),
    jwt.sign(claims, null, { algorithm: 'none' }),
  ];
  for (const token of forged) {
    expect((await server.call('GET', '/account', { token })).status).toBe(401);
  }
});

test('a sign-in renews with use, at most daily, and ends after a season without any', async () => {
  const coach = await server.signUp();
  const mine = { userId: coach.user.id };
  async function returnAfter(days) {
    const usedAt = Date.now() - days * DAY_MS;
    await Session.updateOne(mine, { usedAt });
    const { status } = await coach.call('GET', '/account');
    const session = await Session.findOne(mine).lean();
    return { status, addedDays: Math.round((session.usedAt - usedAt) / DAY_MS) };
  }
  expect(await returnAfter(0.9)).toEqual({ status: 200, addedDays: 0 });
  expect(await returnAfter(179)).toEqual({ status: 200, addedDays: 179 });
  expect((await returnAfter(181)).status).toBe(401);
});

test('a sign-in that an earlier release stored ends when it would have', async () => {
  const coach = await server.signUp();
  async function returnWith(msLeft) {
    const expiresAt = new Date(Date.now() + msLeft);
    await Session.updateOne({ userId: coach.user.id }, { expiresAt, $unset: { usedAt: 1 } });
    return (await coach.call('GET', '/account')).status;
  }
  expect([await returnWith(SESSION_MS), await returnWith(DAY_MS), await returnWith(-1)]).toEqual([
    200, 200, 401,
  ]);
});

test('a sign-in that was checked against a password since replaced gets no session', async () => {
  const { user } = await server.signUp();
  const checked = await User.findByIdAndUpdate(user.id, { passwordHash: 'replaced' }).lean();
  await expect(startSession(checked)).rejects.toThrow('Wrong email or password');
  expect(await Session.countDocuments({ userId: user.id })).toBe(1);
});

describe('a device that has just synced', () => {
  const sync = async (coach) => (await coach.call('POST', '/sync', { changes: [] })).status;

  test.each([
    ['POST', '/auth/logout'],
    ['DELETE', '/account'],
  ])('is shut out at once by %s %s', async (method, path) => {
    const coach = await server.signUp();
    expect(await sync(coach)).toBe(200);
    await Promise.all([sync(coach), coach.call(method, path), sync(coach)]);
    expect(await sync(coach)).toBe(401);
  });

  test('is shut out when another process ends its session', async () => {
    const coach = await server.signUp();
    expect(await sync(coach)).toBe(200);
    await Session.deleteMany({ userId: coach.user.id });
    // Sooner than a remembered session would lapse by itself.
    await eventually(async () => expect(await sync(coach)).toBe(401), 8000);
  });
});
