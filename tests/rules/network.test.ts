import { httpApi } from '@/sync/api/httpApi';
import { note } from '@/sync/intents';
import { serverForTests } from '@/tests/contract/overHttp';
import { eventually } from '@/tests/support/eventually';
import { upsert } from '@/tests/support/sampleLeague';
import { NONE, noSignal, tryoutDay } from './phones';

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

test('the queue is not cleared before the answer comes', async () => {
  const { coach, tap, shown } = day;
  coach.intercept.push = (send) => send().then(noSignal);
  tap(coach, 0, 4);
  await coach.sync();
  await coach.restart();
  expect([coach.client.status().waiting, shown(coach)[0]]).toEqual([1, 4]);
});

test('Rule 7: only pulls write the copy, and an accepted change shows until one does', async () => {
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
    coach.skew = years * 365 * 24 * 3_600_000;
    tap(coach, 0, value);
    await coach.sync();
    expect((await onServer())[0]).toBe(value);
  }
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
