import { setTimeout as pause } from 'node:timers/promises';
import { newAccount } from '@/tests/contract/bothServers';
import { memoryApi } from '@/tests/support/environment';
import { eventually } from '@/tests/support/eventually';
import { submitSampleLeague } from '@/tests/support/sampleLeague';
import { diskText, NONE, openPhone, tryoutDay } from './phones';

const api = memoryApi();
let day;
beforeEach(async () => {
  day = await tryoutDay(api);
  day.coach.isOffline = true;
});

test('Rule 1: a league is made offline, and only an invite needs the server', async () => {
  const { coach } = day;
  const { leagueId } = submitSampleLeague(coach.client);
  await coach.restart();
  expect(coach.client.league(leagueId).athletes()).toHaveLength(3);
  const invite = () => coach.client.online((server) => server.createInvite(leagueId));
  await expect(invite()).rejects.toThrow('No connection');
  coach.isOffline = false;
  await expect(invite()).resolves.toMatchObject({ leagueId });
});

test('Rule 2: a cold start needs no network, even a year on', async () => {
  const { coach, view } = day;
  coach.skew = 365 * 24 * 3_600_000;
  await coach.restart();
  expect(view(coach).athletes()).toHaveLength(3);
});

test('Rule 3: a tap is painted and written at once, and a failed write or read shows', async () => {
  const { coach, tap, shown } = day;
  const write = jest.spyOn(coach.storage, 'write').mockRejectedValue(new Error('I/O'));
  tap(coach, 0, 4);
  expect(shown(coach)[0]).toBe(4);
  await eventually(() => expect(coach.client.status().isWriteFailing).toBe(true));
  write.mockRestore();
  expect(await coach.client.written()).toBe(true);

  const read = jest.spyOn(coach.storage, 'read').mockRejectedValue(new Error('I/O'));
  await expect(coach.restart()).rejects.toThrow('I/O');
  read.mockRestore();
  await coach.restart();
  expect(shown(coach)[0]).toBe(4);
});

test('Rule 8: everything stored belongs to one user, and sign-out keeps only the queue', async () => {
  const { coach, tap, onServer } = day;
  tap(coach, 0, 4);
  await coach.client.signOut();
  expect(diskText(coach)).not.toContain('Lindqvist');
  const next = await openPhone(api, await newAccount(api), { storage: coach.storage });
  await next.sync();
  expect(next.client.status()).toMatchObject({ waiting: 0, notSaved: 0 });
  expect((await onServer())[0]).toBe(NONE);

  await coach.restart();
  await coach.sync();
  expect((await onServer())[0]).toBe(4);
});

test('a slow write does not land over a later one', async () => {
  const { coach, tap, shown } = day;
  const { write } = coach.storage;
  jest
    .spyOn(coach.storage, 'write')
    .mockImplementationOnce((...inputs) => pause(30).then(() => write(...inputs)));
  tap(coach, 0, 1);
  await pause(1);
  tap(coach, 0, 2);
  await coach.restart();
  expect(shown(coach)[0]).toBe(2);
});

test('losing the copy does not take the queue with it', async () => {
  const { coach, tap, onServer } = day;
  tap(coach, 0, 4);
  await coach.client.close();
  const { values } = coach.storage;
  for (const key of values.keys()) if (key.includes('/copy/')) values.set(key, '[{"cut');
  await coach.restart();
  await coach.sync();
  expect((await onServer())[0]).toBe(4);
});

test('a cursor is never stored before its data', async () => {
  const { owner, coach, tap, shown } = day;
  tap(owner, 0, 4);
  await owner.sync();
  const { write } = coach.storage;
  coach.storage.write = (key, text) =>
    key.includes('/copy/') ? Promise.reject(new Error('I/O')) : write(key, text);
  await coach.sync();
  await coach.restart();
  expect(shown(coach)[0]).toBe(NONE);
  await coach.sync();
  expect(shown(coach)[0]).toBe(4);
});
