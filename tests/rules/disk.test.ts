import { setTimeout as pause } from 'node:timers/promises';
import { upsert } from '@/scripts/lib/leaguePlan';
import { newAccount } from '@/tests/support/bothServers';
import { memoryApi } from '@/tests/support/environment';
import { eventually } from '@/tests/support/eventually';
import { submitSampleLeague } from '@/tests/support/sampleLeague';
import { DAY_MS, diskText, NONE, openPhone, tryoutDay } from './phones';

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

test('Rule 1: what needs the server says "No connection" without it', async () => {
  const { owner, coach, leagueId } = day;
  const { code } = await owner.client.online((server) => server.createInvite(leagueId));
  owner.isOffline = true;
  for (const call of [
    () => coach.client.online((server) => server.join(code)),
    () => owner.client.online((server) => server.removeMember(leagueId, coach.session.user.id)),
    () => owner.client.online((server) => server.deleteLeague(leagueId)),
    () => owner.client.online((server) => server.deleteAccount()),
  ]) {
    await expect(call()).rejects.toThrow('No connection');
  }
  expect(owner.client.leagues()).toHaveLength(1);
});

test('Rule 2: a cold start needs no network, even a year on', async () => {
  const { coach, view } = day;
  coach.skew = 365 * DAY_MS;
  await coach.restart();
  expect(view(coach).athletes()).toHaveLength(3);
});

test('Rule 3: a tap is painted and written at once, and a failed write or read shows', async () => {
  const { coach, tap, shown } = day;
  const write = jest.spyOn(coach.storage, 'write').mockRejectedValue(new Error('I/O'));
  tap(coach, 0, 4);
  expect(shown(coach)[0]).toBe(4);
  await eventually(() => expect(coach.client.status().writeFailure).toBe('broken'));
  write.mockRestore();
  expect(await coach.client.written()).toBe(true);

  const read = jest.spyOn(coach.storage, 'read').mockRejectedValue(new Error('I/O'));
  await expect(coach.restart()).rejects.toThrow('I/O');
  read.mockRestore();
  await coach.restart();
  expect(shown(coach)[0]).toBe(4);
});

test('Rule 3: a tap writes no more when the queue and the roster are long', async () => {
  const { owner, leagueId, submit, tap } = day;
  owner.isOffline = true;
  const write = jest.spyOn(owner.storage, 'write');
  async function writtenByTap(skill) {
    await owner.client.written();
    write.mockClear();
    tap(owner, skill, 4);
    await owner.client.written();
    return write.mock.calls.filter(([key]) => key.includes('/queue/')).join().length;
  }
  const atFirst = await writtenByTap(1);
  const child = { leagueId, firstName: 'A', lastName: 'B' };
  const ids = Array.from({ length: 2000 }, () => owner.client.newId());
  submit(owner, ...ids.map((id) => upsert('athlete', { id, ...child })));
  expect(atFirst).toBeGreaterThan(0);
  expect(await writtenByTap(1)).toBe(atFirst);
});

test('Rule 3: on a full disk the copies give way to the queue, the one in use last', async () => {
  const { owner, leagueId, tap, shown, onServer } = day;
  const other = submitSampleLeague(owner.client).leagueId;
  await owner.sync();
  await owner.restart();
  owner.isOffline = true;
  const saved = () => [leagueId, other].map((id) => owner.client.isSavedForOffline(id));
  const { storage } = owner;
  const { write } = storage;
  const room = diskText(owner).length;
  storage.isFull = (error) => error === 'full';
  storage.write = (key, text) =>
    diskText(owner).length + text.length > room ? Promise.reject('full') : write(key, text);
  async function tapUntil(isDone) {
    for (let count = 0; !isDone(); count++) {
      tap(owner, 0, 1 + (count % 5));
      expect(await owner.client.written()).toBe(true);
    }
  }

  await tapUntil(() => saved().includes(false));
  expect(saved()).toEqual([true, false]);
  await tapUntil(() => !saved()[0]);
  const [last] = shown(owner);
  await owner.restart();
  await owner.sync();
  expect([(await onServer())[0], shown(owner)[0]]).toEqual([last, last]);
});

test('Rule 8: two tabs lose nothing, even when one sends while the other writes', async () => {
  const { coach, tap, onServer } = day;
  const second = await openPhone(api, coach.session, { storage: coach.storage });
  second.isOffline = true;
  tap(coach, 0, 4);
  tap(second, 1, 3);
  await Promise.all([coach, second].map(({ client }) => client.written()));
  await coach.restart();
  expect(coach.client.status().waiting).toBe(2);

  coach.intercept.push = async (send) => {
    // Enough for this tab to merge the pages that the other is about to replace.
    for (let count = 0; count < 40; count++) {
      tap(second, 2, 1 + (count % 5));
      await second.client.written();
    }
    return send();
  };
  await coach.sync();
  coach.intercept = {};
  await coach.restart();
  await coach.sync();
  expect(await onServer()).toEqual([4, 3, 5]);
});

test('Rule 8: "Not saved" outlives a sign-out', async () => {
  const { owner, coach, tap, editTryout } = day;
  editTryout({ status: 'closed' });
  await owner.sync();
  coach.skew = DAY_MS;
  tap(coach, 0, 4);
  await coach.sync();
  coach.isOffline = true;
  await coach.client.leave('signedOut');
  await coach.restart();
  expect(coach.client.notSaved()).toMatchObject([{ label: { bib: '7', skill: 'Sprint 40m' } }]);
});

test('Rule 8: everything stored belongs to one user, and sign-out keeps only the queue', async () => {
  const { coach, tap, onServer } = day;
  tap(coach, 0, 4);
  await coach.client.leave('signedOut');
  expect(diskText(coach)).not.toContain('Lindqvist');
  const next = await openPhone(api, await newAccount(api), { storage: coach.storage });
  await next.sync();
  expect(next.client.status()).toMatchObject({ waiting: 0, notSaved: 0 });
  expect((await onServer())[0]).toBe(NONE);

  await coach.restart();
  await coach.sync();
  expect((await onServer())[0]).toBe(4);
});

test('Rule 3: a slow write does not land over a later one', async () => {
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

test('Rule 7: a cursor is never stored before its data', async () => {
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

test('Rule 22: a league is ready only while the disk has it, and is written again with no signal', async () => {
  const { owner, coach, leagueId, tryoutId, editTryout, view } = day;
  editTryout({ name: 'Renamed' });
  await owner.sync();
  const { write } = coach.storage;
  coach.storage.write = (key, text) =>
    key.includes('/copy/') ? Promise.reject(new Error('I/O')) : write(key, text);
  await coach.sync();
  coach.isOffline = true;
  expect(coach.client.isSavedForOffline(leagueId)).toBe(false);

  coach.storage.write = write;
  await eventually(() => {
    coach.fireTimers();
    expect(coach.client.isSavedForOffline(leagueId)).toBe(true);
  });
  await coach.restart();
  expect(view(coach).setup(tryoutId).tryout.name).toBe('Renamed');
});

test('Rule 9: a clock set back gives no time before the last answer, even after a sign-out', async () => {
  const { coach } = day;
  await pause(20);
  const before = Date.now();
  await coach.sync();
  await coach.client.leave('signedOut');
  coach.skew = -DAY_MS;
  await coach.restart();
  expect(coach.client.now()).toBeGreaterThanOrEqual(before);
});

test('Rule 22: a copy that gave way is written again, even if its keys stayed listed', async () => {
  const { owner, coach, leagueId, submit, tap, view } = day;
  const child = { leagueId, firstName: 'A', lastName: 'B' };
  const ids = Array.from({ length: 40 }, () => owner.client.newId());
  submit(owner, ...ids.map((id) => upsert('athlete', { id, ...child })));
  await owner.sync();
  await coach.sync();
  await coach.restart();
  coach.isOffline = true;
  const { storage } = coach;
  storage.isFull = (error) => error === 'full';
  jest.spyOn(storage, 'write').mockRejectedValueOnce('full');
  jest.spyOn(storage, 'remove').mockImplementationOnce(async (keys: string[]) => {
    for (const key of keys) storage.values.set(key, null);
    throw new Error('I/O');
  });
  tap(coach, 0, 4);
  await coach.client.written();
  expect(coach.client.isSavedForOffline(leagueId)).toBe(false);

  await eventually(() => {
    coach.fireTimers();
    expect(coach.client.isSavedForOffline(leagueId)).toBe(true);
  });
  await coach.restart();
  expect(view(coach)?.athletes()).toHaveLength(43);
});
