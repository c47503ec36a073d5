import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { PASSWORD } from '@/scripts/lib/apiCaller';
import { deleteAccount } from '@/server/accounts/accounts';
import { fingerprint } from '@/server/accounts/secret';
import * as save from '@/server/commit/save';
import { User } from '@/server/models/User';
import { mailFolder } from '@/server/utils/mailer';
import { outcomeOf, put } from '@/tests/support/changes';
import { databaseText } from '@/tests/support/databaseText';
import { makeLeague, serverForTests } from '@/tests/support/overHttp';

const server = serverForTests();
afterEach(() => jest.restoreAllMocks());

test('a deleted account is signed out everywhere, leaves no trace, and frees its address', async () => {
  const bystander = await server.signUp();
  const coach = await server.signUp('Planted Name');
  const { email } = coach;
  const tablet = await server.call('POST', '/auth/login', { body: { email, password: PASSWORD } });
  await server.call('POST', '/auth/login', { body: { email, password: 'a wrong guess' } });
  await server.call('POST', '/auth/forgot', { body: { email } });
  await server.call('POST', '/auth/forgot', { body: { email: bystander.email } });
  const traces = [email, 'Planted Name', coach.user.id, fingerprint(email)];
  const tracesLeft = () => databaseText().then((text) => traces.filter((t) => text.includes(t)));
  expect(await tracesLeft()).toEqual(traces);

  expect((await coach.call('DELETE', '/account')).status).toBe(204);

  expect(await tracesLeft()).toEqual([]);
  expect(await readdir(mailFolder(server.settings.dataDir))).toHaveLength(1);
  expect((await coach.call('GET', '/account')).status).toBe(401);
  expect((await server.call('GET', '/account', { token: tablet.body.token })).status).toBe(401);
  expect((await bystander.call('GET', '/account')).status).toBe(200);
  expect((await server.signUp('Sample Coach', email)).user.id).not.toBe(coach.user.id);
});

test('a deletion that fails halfway leaves the coach signed in, to try again', async () => {
  const coach = await server.signUp();
  const crash = () => Promise.reject(new Error('crashed'));
  await expect(deleteAccount(coach.user.id, crash)).rejects.toThrow('crashed');
  expect((await coach.call('DELETE', '/account')).status).toBe(204);
});

test('a league joined on another device during the deletion is left too', async () => {
  const { user } = await server.signUp();
  const leave = jest.fn().mockImplementationOnce(async () => {
    await User.updateOne({ _id: user.id }, { $push: { leagueIds: 'joined meanwhile' } });
  });
  await deleteAccount(user.id, leave);
  expect(leave.mock.calls).toEqual([[user.id], [user.id]]);
  expect(await User.exists({ _id: user.id })).toBeNull();
});

test.each([
  ['/leagues', () => ({ name: 'Planted League' })],
  ['/sync', () => ({ changes: [put('league', { id: randomUUID(), name: 'Planted League' })] })],
  ['/join', ({ code }) => ({ code })],
])('a POST %s that the deletion overtakes leaves nothing behind', async (path, bodyFor) => {
  const league = await makeLeague(await server.signUp());
  const coach = await server.signUp('Planted Name');
  const { saveCommit } = save;
  jest.spyOn(save, 'saveCommit').mockImplementationOnce(async (...inputs) => {
    await coach.call('DELETE', '/account');
    return saveCommit(...inputs);
  });

  const answer = await coach.call('POST', path, bodyFor(league));

  expect((await databaseText()).match(`Planted \\w+|${coach.user.id}`)?.[0]).toBeUndefined();
  expect(outcomeOf(answer)).toBe('401 unauthorized');
});
