import { setTimeout as pause } from 'node:timers/promises';
import mongoose from 'mongoose';
import { judgeQueued } from '@/core/commit/judge';
import { LIMITS } from '@/core/fields/limits';
import { eraseNow } from '@/core/rules/erasing';
import { commitTo } from '@/server/commit/committer';
import { eraseAllExpired } from '@/server/leagues/expiry';
import { outcomeOf, put, remove } from '@/tests/support/changes';
import { makeLeague, serverForTests, sync, syncAll } from '@/tests/support/overHttp';

const DAY_MS = 24 * 60 * 60 * 1000;

const server = serverForTests();
let owner, coach;
beforeAll(async () => {
  [owner, coach] = await Promise.all([server.signUp('Owner'), server.signUp('Coach')]);
});
afterEach(() => jest.restoreAllMocks());

const outcome = async (...call) => outcomeOf(await owner.call(...call));
const valuesIn = async ({ ratings }) =>
  (await ratings()).map(({ value }) => value).sort((a, b) => a - b);

const realNow = Date.now;
async function withClockAhead(days, action = eraseAllExpired) {
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + days * DAY_MS);
  await action();
  clock.mockRestore();
}

/** The server runs from one day to another, counted from today. */
async function passDays(from, to) {
  for (let day = from; day < to; day++) await withClockAhead(day);
  await withClockAhead(to);
}

/** Each kind, with the values that are left without it. */
const KINDS = [
  ['skill', ({ skillIds }) => skillIds[0], [2]],
  ['athlete', ({ athleteIds }) => athleteIds[0], [2]],
  ['event', ({ eventId }) => eventId, []],
  ['tryout', ({ tryoutId }) => tryoutId, undefined],
];

test.each(KINDS)(
  'Rule 14: a deleted %s comes back with its ratings, late ones too',
  async (kind, idOf, left) => {
    const league = await makeLeague(owner, [coach]);
    const id = idOf(league);
    await syncAll(coach, [league.rate(0, 4), league.rate(4, 2)]);
    expect(await outcome('DELETE', `/${kind}s/${id}`)).toBe('204');
    await syncAll(coach, [league.rate(0, 5)]);
    await syncAll(owner, [put(kind, { id, name: 'Late edit', bib: '9' })]);
    if (left) expect(await valuesIn(league)).toEqual(left);
    else expect(await outcome('GET', `/tryouts/${id}/ratings`)).toBe('404 deleted');

    expect(await owner.call('POST', `/${kind}s/${id}/restore`)).toMatchObject({
      status: 200,
      body: { id },
    });
    expect(await valuesIn(league)).toEqual([2, 5]);
  },
);

test('Rule 14: what was deleted on its own stays deleted, and then returns to its place', async () => {
  const league = await makeLeague(owner);
  const { skillIds, eventId, rate } = league;
  await syncAll(owner, [rate(0, 1), rate(1, 2), rate(2, 3)]);
  await syncAll(owner, [remove('skill', { id: skillIds[1] }), remove('event', { id: eventId })]);
  expect(await outcome('PATCH', `/skills/${skillIds[0]}`, { name: 'A' })).toBe('404 deleted');
  await owner.call('POST', `/events/${eventId}/restore`);
  expect(await valuesIn(league)).toEqual([1, 3]);

  await owner.call('DELETE', `/events/${eventId}`);
  expect((await owner.call('POST', `/skills/${skillIds[1]}/restore`)).body.position).toBe(1);
  expect(await valuesIn(league)).toEqual([1, 2, 3]);
});

describe.each(['Erase now', '30 days'])('Rule 14: after %s', (how) => {
  test.each(KINDS)('nothing is left of a deleted %s', async (kind, idOf) => {
    const league = await makeLeague(owner, [coach]);
    const id = idOf(league);
    const traces = async () =>
      JSON.stringify(await league.contents()).match(/Planted|"value":4/g) ?? [];
    await syncAll(owner, [put(kind, { id, name: 'Planted', lastName: 'Planted' })]);
    await syncAll(coach, [league.rate(0, 4)]);
    const takesNotes = kind === 'athlete' || kind === 'tryout';
    if (takesNotes)
      await syncAll(
        coach,
        ['note', 'checkIn'].map((entity) =>
          put(entity, { ...league.cell(), text: 'Planted', bib: 'Planted' }),
        ),
      );
    expect(await outcome('POST', `/${kind}s/${id}/erase`)).toBe('409 not_deleted');
    await owner.call('DELETE', `/${kind}s/${id}`);

    await passDays(0, 29.9);
    expect(await traces()).toHaveLength(takesNotes ? 4 : 2);
    if (how === '30 days') await passDays(29.9, 30);
    else expect(await outcome('POST', `/${kind}s/${id}/erase`)).toBe('204');

    expect(await traces()).toEqual([]);
    expect(await outcome('POST', `/${kind}s/${id}/restore`)).toBe('404 deleted');
    expect(await sync(coach, [league.rate(0, 5)])).toEqual(['404 deleted']);
  });
});

test('Rule 14: a tryout with more rows than one command takes is erased whole', async () => {
  const league = await makeLeague(owner, [coach], { athletes: 7, skills: 1 });
  const ratings = () => league.athleteIds.map((_id, nth) => league.rate(nth, 3));
  for (const account of [owner, coach]) await syncAll(account, ratings());
  await owner.call('DELETE', `/tryouts/${league.tryoutId}`);
  jest.replaceProperty(LIMITS, 'rowsPerDelete', 4);
  const saves = jest.spyOn(mongoose.connection.getClient(), 'bulkWrite');
  expect(await outcome('POST', `/tryouts/${league.tryoutId}/erase`)).toBe('204');
  const deletes = saves.mock.calls[0][0].filter(({ name }) => name === 'deleteMany');
  expect(deletes.map(({ filter }) => filter._id.$in.length)).toEqual([4, 4, 4, 2]);
  expect(JSON.stringify(await league.contents())).not.toContain('evaluation');
});

test('Rule 14: an erasure that fails holds back no other in its league', async () => {
  const league = await makeLeague(owner);
  await owner.call('DELETE', `/tryouts/${league.tryoutId}`);
  await owner.call('DELETE', `/athletes/${league.athleteIds[0]}`);
  const client = mongoose.connection.getClient();
  const save = client.bulkWrite.bind(client);
  jest
    .spyOn(client, 'bulkWrite')
    .mockImplementation((writes, options) =>
      writes.some(({ filter }) => filter?._id === league.tryoutId)
        ? Promise.reject(new Error('Too large'))
        : save(writes, options),
    );
  await passDays(0, 30);
  const erased = (await league.contents()).filter(({ kind }) => kind === 'tombstone');
  expect(erased.map(({ id }) => id)).toEqual([league.athleteIds[0]]);
});

describe('Rule 9: the server’s clock', () => {
  async function expect30DaysFor(league) {
    const kindNow = async () =>
      (await league.contents()).find(({ id }) => id === league.athleteIds[0]).kind;
    await passDays(0, 29.9);
    expect(await kindNow()).toBe('athlete');
    await passDays(29.9, 30.1);
    expect(await kindNow()).toBe('tombstone');
  }

  test('a moment at 60 days ahead erases nothing, and spoils no invite or closing', async () => {
    const league = await makeLeague(owner);
    await owner.call('DELETE', `/athletes/${league.athleteIds[0]}`);
    await withClockAhead(60);
    await eraseAllExpired();
    expect((await league.contents()).find(({ kind }) => kind === 'head').at).toBeLessThan(
      Date.now(),
    );
    const meanwhile = league.rate(5, 3);
    await withClockAhead(60, () => syncAll(owner, [meanwhile]));

    const { code } = (await owner.call('POST', `/leagues/${league.leagueId}/invites`)).body;
    expect(outcomeOf(await coach.call('POST', '/join', { code }))).toBe('200');
    const inTime = league.rate(4, 4);
    await pause(50);
    expect(await outcome('PATCH', `/tryouts/${league.tryoutId}`, { status: 'closed' })).toBe('200');
    await pause(50);
    expect(await sync(coach, [inTime, league.rate(4, 1)])).toEqual(['200', '403 tryout_closed']);
    await expect30DaysFor(league);
  });

  test('a delete while it is 40 days slow gets its 30 days once it is right', async () => {
    const league = await makeLeague(owner);
    await withClockAhead(-40, async () => {
      expect(await outcome('DELETE', `/athletes/${league.athleteIds[0]}`)).toBe('204');
      await eraseAllExpired();
    });
    await expect30DaysFor(league);
  });

  test('a late edit of what is deleted does not hide a jump of it', async () => {
    const league = await makeLeague(owner);
    const [id] = league.athleteIds;
    await withClockAhead(-40, () => owner.call('DELETE', `/athletes/${id}`));
    await syncAll(owner, [put('athlete', { id, bib: '88' })]);
    expect(await league.contents()).toContainEqual(expect.objectContaining({ id, bib: '88' }));
    await expect30DaysFor(league);
  });

  test('a correction that arrives while it is slow still wins', async () => {
    const league = await makeLeague(owner);
    await syncAll(owner, [league.rate(0, 4)]);
    const correction = league.rate(0, 2);
    await withClockAhead(-40, () => syncAll(owner, [correction]));
    expect(await valuesIn(league)).toEqual([2]);
  });
});

describe.each(['tryout', 'skill'])('Rule 17: undoing a %s’s scale', (kind) => {
  async function rated() {
    const league = await makeLeague(owner, [], { athletes: 6, skills: 1 });
    const path =
      kind === 'tryout' ? `/tryouts/${league.tryoutId}` : `/skills/${league.skillIds[0]}`;
    const patch = async (fields) => (await owner.call('PATCH', path, fields)).body;
    await syncAll(
      owner,
      [1, 2, 3, 4, 5].map((value, nth) => league.rate(nth, value)),
    );
    const rescale = (max, confirmScale, more?) =>
      patch({ scaleMax: max, scale: { min: 1, max, step: 1 }, confirmScale, ...more });
    return {
      ...league,
      path,
      patch,
      rescale,
      undo: ({ scaleId }) => patch({ undoScale: scaleId }),
    };
  }

  test('gives exact values back, carries later ones over, and can itself be undone', async () => {
    const league = await rated();
    const change = await league.rescale(3, 'convert');
    await syncAll(owner, [league.rate(5, 2)]);
    expect(await valuesIn(league)).toEqual([1, 2, 2, 2, 3, 3]);
    const undo = await league.undo(change);
    expect(await valuesIn(league)).toEqual([1, 2, 3, 3, 4, 5]);
    await league.undo(undo);
    expect(await valuesIn(league)).toEqual([1, 2, 2, 2, 3, 3]);
  });

  test('goes back one change at a time, the latest first', async () => {
    const league = await rated();
    const [narrower, wider] = [await league.rescale(3, 'clear'), await league.rescale(5, 'clear')];
    expect(await valuesIn(league)).toEqual([1, 2, 3]);
    expect(await outcome('PATCH', league.path, { undoScale: narrower.scaleId })).toBe(
      '409 unknown_scale',
    );
    await league.undo(wider);
    await league.undo(narrower);
    expect(await valuesIn(league)).toEqual([1, 2, 3, 4, 5]);
  });

  test('brings back its words, which move with the ratings', async () => {
    const { rescale, undo } = await rated();
    const stepLabels = [{ value: 4, label: 'Good' }];
    await rescale(5, 'clear', { stepLabels });
    const converted = await rescale(10, 'convert');
    expect(converted.stepLabels).toEqual([{ value: 8, label: 'Good' }]);
    await undo(await rescale(2, 'clear', { stepLabels: null }));
    expect((await undo(converted)).stepLabels).toEqual(stepLabels);
  });
});

test('Rule 16: ratings made on a scale that lost to a later one still count', async () => {
  const league = await makeLeague(owner);
  const id = league.tryoutId;
  const lost = put('tryout', { id, scaleMax: 3, confirmScale: 'convert' });
  await syncAll(owner, [put('tryout', { id, scaleMax: 10, confirmScale: 'convert' })]);
  await syncAll(owner, [lost, put('rating', { ...league.cell(), value: 3, scaleId: lost.id })]);
  expect(await valuesIn(league)).toEqual([10]);
});

test('Rule 11: a merge and an erasure that wait for one league both go through', async () => {
  const league = await makeLeague(owner);
  const { leagueId, athleteIds } = league;
  const [id, double] = athleteIds;
  const sender = { userId: owner.user.id, displayName: '' };
  await syncAll(owner, [league.rate(3, 4), remove('athlete', { id })]);
  const changes = [put('athlete', { id: double, mergedInto: id })];
  await Promise.all([
    commitTo(leagueId, sender, () => {}),
    commitTo(leagueId, { ...sender, changes }, (commit) => judgeQueued(commit, sender, changes)),
    commitTo(leagueId, { ...sender, erases: [id] }, ({ state }) =>
      eraseNow(state, sender.userId, 'athlete', id),
    ),
  ]);
  const left = (await league.contents()).filter((row) => row.id.includes(double));
  expect(left).toEqual([{ kind: 'tombstone', id: double }]);
});

test('Rule 16: a queued scale is for a rating, though another device made the skill a measure', async () => {
  const league = await makeLeague(owner);
  const [id] = league.skillIds;
  await syncAll(owner, [put('skill', { id, kind: 'measure' })]);
  const rescale = put('skill', { id, scale: { min: 0, max: 10 }, confirmScale: 'clear' });
  await syncAll(owner, [
    rescale,
    put('rating', { ...league.cell(), value: 8, scaleId: rescale.id }),
  ]);
  expect(await valuesIn(league)).toEqual([8]);
});

test('Rule 14: a rated skill keeps its kind while it is deleted', async () => {
  const league = await makeLeague(owner);
  const [id] = league.skillIds;
  await syncAll(owner, [league.rate(0, 4), remove('skill', { id })]);
  const late = [put('skill', { id, kind: 'measure' }), put('skill', { id, restore: true })];
  expect(await sync(owner, late)).toEqual(['400 has_ratings', '200']);
  expect(await valuesIn(league)).toEqual([4]);
});
