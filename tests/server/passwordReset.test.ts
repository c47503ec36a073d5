import { PASSWORD } from '@/scripts/lib/apiCaller';
import { ResetCode } from '@/server/models/ResetCode';
import { finishBackgroundWork } from '@/server/utils/background';
import { createMailer } from '@/server/utils/mailer';
import { httpApi } from '@/sync/api/httpApi';
import { note } from '@/sync/newChanges';
import { diskText, tryoutDay } from '@/tests/rules/phones';
import { databaseText } from '@/tests/support/databaseText';
import { eventually } from '@/tests/support/eventually';
import { startTestServer, type TestServer } from '@/tests/support/server';
import { resetCodeIn, startSmtpServer } from '@/tests/support/smtp';

const NEW_PASSWORD = 'a whistle and a clipboard';
const BAD_CODE = { status: 400, body: { error: { code: 'bad_reset_code' } } };

let smtp;
let server: TestServer;
beforeAll(async () => {
  smtp = await startSmtpServer();
  server = await startTestServer({ smtpUrl: smtp.url, mailFrom: 'League <league@example.org>' });
});
afterAll(async () => {
  await server.close();
  await smtp.close();
});

const forgot = (email) => server.call('POST', '/auth/forgot', { body: { email } });
const reset = (email, code, password = NEW_PASSWORD) =>
  server.call('POST', '/auth/reset', { body: { email, code, password } });
const signIn = async (email, password) =>
  (await server.call('POST', '/auth/login', { body: { email, password } })).status;

async function mailedCode(email) {
  const before = smtp.messagesTo(email).length;
  expect((await forgot(email.toUpperCase())).status).toBe(204);
  return eventually(() => resetCodeIn(smtp.messagesTo(email)[before]));
}

test('a repeated request mails no second code, and the first still works', async () => {
  const { email } = await server.signUp();
  const ask = () => httpApi(server.url).forgotPassword(email, 'one request');
  await ask().then(ask);
  await finishBackgroundWork();
  const code = await eventually(() => resetCodeIn(smtp.messagesTo(email)[0]));
  expect(smtp.messagesTo(email)).toHaveLength(1);
  expect((await reset(email, code)).status).toBe(200);
});

test('a coach types the mailed code with a new password, which ends other sign-ins', async () => {
  const coach = await server.signUp();
  const code = await mailedCode(coach.email);
  expect(smtp.messagesTo(coach.email)[0]).toContain('From: League <league@example.org>');
  expect(await databaseText()).not.toContain(code);
  expect((await coach.call('POST', '/sync', { changes: [] })).status).toBe(200);

  const answer = await reset(coach.email, ` ${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());

  expect(answer).toMatchObject({ status: 200, body: { user: coach.user } });
  expect((await server.call('GET', '/account', { token: answer.body.token })).status).toBe(200);
  expect((await coach.call('POST', '/sync', { changes: [] })).status).toBe(401);
  expect(await signIn(coach.email, PASSWORD)).toBe(401);
  expect(await signIn(coach.email, NEW_PASSWORD)).toBe(200);
});

test('Rule 8: a reset wipes the names and notes on a lost phone at once, by its socket', async () => {
  const { owner, tryoutId, athleteIds, submit } = await tryoutDay(httpApi(server.url));
  submit(owner, note({ tryoutId, athleteId: athleteIds[0] }, 'Sore ankle'));
  await owner.sync();
  // The phone's timers never fire, so only the socket can tell it.
  const connected = new Promise((resolve) => {
    owner.intercept.listen = (_call, updates) =>
      httpApi(server.url)
        .as(owner.session.token)
        .listen({ ...updates, onConnect: resolve });
  });
  const ended = new Promise((resolve) => owner.client.notices.subscribe(resolve));
  owner.client.start();
  await connected;
  await owner.sync();
  expect(diskText(owner)).toMatch(/Sore ankle/);

  const { email } = owner.session.user;
  await reset(email, await mailedCode(email));
  await owner.client.leave((await ended).why);
  expect(diskText(owner)).not.toMatch(/Okoro|Lindqvist|Sore ankle/);
});

test('a code works once, even when sent twice at the same moment', async () => {
  const { email } = await server.signUp();
  const code = await mailedCode(email);
  const answers = await Promise.all([reset(email, code), reset(email, code)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
  expect(await reset(email, code)).toMatchObject(BAD_CODE);
});

test('a code dies with age, with a newer code, and after five wrong tries', async () => {
  const { email } = await server.signUp();
  const old = await mailedCode(email);
  await ResetCode.updateMany({}, { expiresAt: new Date(Date.now() - 1) });
  expect(await reset(email, old)).toMatchObject(BAD_CODE);

  const replaced = await mailedCode(email);
  const guessedAt = await mailedCode(email);
  expect(await reset(email, replaced)).toMatchObject(BAD_CODE);

  await Promise.all(Array.from({ length: 4 }, () => reset(email, 'WRONG')));
  expect((await reset(email, guessedAt)).body.error).toEqual({
    code: 'bad_reset_code',
    message: '5 wrong tries have cancelled that code. Ask for another.',
  });
  expect(await signIn(email, PASSWORD)).toBe(200);
});

test('a code is for its own address, and a password that is too short does not spend it', async () => {
  const [mine, theirs] = await Promise.all([server.signUp(), server.signUp()]);
  await mailedCode(theirs.email);
  const code = await mailedCode(mine.email);
  expect(await reset(theirs.email, code)).toMatchObject(BAD_CODE);
  expect((await reset(mine.email, code, 'short')).body.error.message).toMatch(/at least 8/);
  expect((await reset(mine.email, code)).status).toBe(200);
});

test('an unknown address gets the answers of a known one, five times, but no mail', async () => {
  const { email } = await server.signUp();
  for (const address of ['nobody@example.org', email]) {
    const statuses = [];
    for (let tries = 0; tries < 6; tries++) statuses.push((await forgot(address)).status);
    expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
    expect(await reset(address, 'WRONG')).toMatchObject(BAD_CODE);
  }
  await eventually(() => expect(smtp.messagesTo(email)).toHaveLength(5));
  expect(smtp.messagesTo('nobody@example.org')).toEqual([]);
});

test('a reset lets a locked-out coach back in', async () => {
  const { email } = await server.signUp();
  for (let tries = 0; tries < 10; tries++) await signIn(email, 'a wrong guess');
  expect(await signIn(email, PASSWORD)).toBe(429);
  await reset(email, await mailedCode(email));
  expect(await signIn(email, NEW_PASSWORD)).toBe(200);
});

test.each([true, false])(
  'mail needs a trusted certificate and the password (smtps: %s)',
  async (secure) => {
    const { url, untrustedUrl, messagesTo, close } = await startSmtpServer(secure);
    const urls = { right: url, untrusted: untrustedUrl, wrong: url.replace('p%40ss', 'guess') };
    for (const [name, smtpUrl] of Object.entries(urls)) {
      createMailer({ ...server.settings, smtpUrl }).post({
        to: `${name}@example.org`,
        subject: 'Code',
        text: 'Text',
      });
    }
    await finishBackgroundWork();
    await close();
    expect(Object.keys(urls).map((name) => messagesTo(`${name}@example.org`).length)).toEqual([
      1, 0, 0,
    ]);
  },
);
