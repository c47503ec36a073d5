import { upsert } from '@/scripts/lib/leaguePlan';
import { httpApi } from '@/sync/api/httpApi';
import { note } from '@/sync/newChanges';
import { eventually } from '@/tests/support/eventually';
import { serverForTests } from '@/tests/support/overHttp';
import { DAY_MS, NONE, noSignal, tryoutDay } from './phones';

const server = serverForTests();
let day, strangeAnswer;
beforeEach(async () => {
  strangeAnswer = undefined;
  const send = async (url, init) =>
    strangeAnswer && url.endsWith('/sync') ? new Response(...strangeAnswer) : fetch(url, init);
  day = await tryoutDay(httpApi(server.url, send));
});

test('Rule 4: a change never changes, so a clear made while the set is in flight holds', async () => {
  const { coach, tap, onServer } = day;
  coach.intercept.push = (send) => {
    coach.intercept = {};
    tap(coach, 0, NONE);
    expect(coach.client.status().waiting).toBe(2);
    return send();
  };
  tap(coach, 0, 4);
  tap(coach, 1, 3);
  await coach.sync();
  expect(coach.client.status().waiting).toBe(0);
  expect(await onServer()).toEqual([NONE, 3, NONE]);
});

test('Rule 5: only a verdict removes a change, and a failed upload is retried', async () => {
  const { coach, tap, onServer } = day;
  const portal = [200, 401, 403, 413, 429, 502].map((status) => ['<html>Wi-Fi', { status }]);
  tap(coach, 0, 4);
  for (strangeAnswer of [...portal, ['{"results":[{"id'], ['{}']]) {
    await coach.sync();
    expect(coach.client.status()).toMatchObject({ waiting: 1, notSaved: 0 });
  }
  strangeAnswer = undefined;
  coach.fireTimers();
  await eventually(async () => expect((await onServer())[0]).toBe(4));
});

test('Rule 5: retries go on by themselves, further apart up to ten seconds', async () => {
  const { coach, tap } = day;
  coach.intercept.push = noSignal;
  tap(coach, 0, 4);
  coach.fireTimers();
  const waits = [];
  while (waits.length < 30) {
    // The half-minute check and the watch on a slow call are left alone.
    const isRetry = ([, wait]) => wait !== 30_000 && wait !== 3000;
    await eventually(() => expect([...coach.timers].filter(isRetry)).toHaveLength(1));
    const [retry, wait] = [...coach.timers].find(isRetry);
    waits.push(wait);
    coach.timers.delete(retry);
    retry();
  }
  await coach.client.close();
  expect(waits[0]).toBeLessThanOrEqual(500);
  expect(waits.slice(5).filter((wait) => wait < 5000 || wait > 10_000)).toEqual([]);
});

test('Rule 5: only our own 401 ends the session, and the queue stays', async () => {
  const { coach, tap } = day;
  const notices = [];
  coach.client.notices.subscribe(({ type }) => notices.push(type));
  strangeAnswer = ['<html>Wi-Fi', { status: 401 }];
  tap(coach, 0, 4);
  await coach.sync();
  expect(notices).toEqual([]);
  await server.call('POST', '/auth/logout', { token: coach.session.token });
  await coach.sync();
  await coach.restart();
  expect([notices, coach.client.status().waiting]).toEqual([['sessionEnded'], 1]);
});

test('Rule 5: the queue is not cleared before the answer comes', async () => {
  const { coach, tap, shown } = day;
  coach.intercept.push = (send) => send().then(noSignal);
  tap(coach, 0, 4);
  await coach.sync();
  await coach.restart();
  expect([coach.client.status().waiting, shown(coach)[0]]).toEqual([1, 4]);
});

test('Rule 7: only pages write the copy, and an accepted change shows until one does', async () => {
  const { coach, tap, shown, view } = day;
  const { cursor } = view(coach);
  coach.intercept.pull = noSignal;
  tap(coach, 0, 4);
  await coach.sync();
  await coach.restart();
  expect([coach.client.status().waiting, shown(coach)[0], view(coach).cursor]).toEqual([
    0,
    4,
    cursor,
  ]);
  coach.intercept = {};
  await coach.sync();
  expect(view(coach).cursor).not.toBe(cursor);
  expect(shown(coach)[0]).toBe(4);
});

test('Rule 9: stamps survive a clock that is wrong by years, either way', async () => {
  const { coach, tap, onServer } = day;
  for (const [years, value] of [
    [3, 1],
    [-3, 2],
    [0, 3],
  ]) {
    coach.skew = years * 365 * DAY_MS;
    tap(coach, 0, value);
    await coach.sync();
    expect((await onServer())[0]).toBe(value);
  }
});

test('Rule 9: a stamp is by the server’s clock, and later than the one that it replaces', async () => {
  const { coach, tap } = day;
  coach.skew = -DAY_MS;
  await coach.sync();
  const stamps = [];
  coach.intercept.push = (send, { changes }) => {
    stamps.push(...changes.map(({ payload }) => Date.parse(payload.updatedAt)));
    return send();
  };
  coach.skew += 60_000;
  tap(coach, 0, 1);
  coach.skew -= 60_000;
  tap(coach, 0, 2);
  await coach.sync();
  expect(Math.abs(stamps[0] - 60_000 - Date.now())).toBeLessThan(30_000);
  expect(stamps[1]).toBeGreaterThan(stamps[0]);
});

test('Rule 10: a REST call, a sync and the overlay meet the same rules', async () => {
  const { owner, coach, submit, athleteIds, view } = day;
  const [id] = athleteIds;
  const patch = ({ session: { token } }) =>
    server.call('PATCH', `/athletes/${id}`, { token, body: { bib: '99' } });
  const { message } = (await patch(coach)).body.error;
  expect(() => submit(coach, upsert('athlete', { id, bib: '99' }))).toThrow(message);
  await patch(owner);
  await coach.sync();
  expect(view(coach).athlete(id).bib).toBe('99');
});

test('Rule 12: with no nudge, a device pulls on reconnecting and on a timer', async () => {
  const { owner, coach, tap, shown } = day;
  let socket;
  coach.intercept.listen = (_connect, listeners) => ((socket = listeners), () => {});
  coach.client.start();
  for (const [skill, prompt] of [() => socket.onConnect(), coach.fireTimers].entries()) {
    await coach.sync();
    tap(owner, skill, 4);
    await owner.sync();
    expect(shown(coach)[skill]).toBe(NONE);
    prompt();
    await eventually(() => expect(shown(coach)[skill]).toBe(4));
  }
  await coach.client.close();
});

test('a queue too big for one request drains', async () => {
  const { owner, coach, leagueId, tryoutId, submit, view } = day;
  const ids = Array.from({ length: 2600 }, () => owner.client.newId());
  const child = { leagueId, firstName: 'A', lastName: 'B' };
  submit(owner, ...ids.map((id) => upsert('athlete', { id, ...child })));
  submit(owner, ...ids.map((athleteId) => note({ tryoutId, athleteId }, '速'.repeat(500))));
  await owner.sync();
  await coach.sync();
  expect(owner.client.status()).toMatchObject({ waiting: 0, notSaved: 0 });
  expect(view(coach).scorecard(tryoutId, ids.at(-1)).otherNotes).toHaveLength(1);
}, 120_000);
