import { LIMITS } from '@/core/fields/limits';
import { PROTOCOL } from '@/core/protocol/wire';
import { resumeErasures } from '@/server/commit/erase';
import { Invite } from '@/server/models/Invite';
import { leagueRows } from '@/server/models/LeagueRow';
import { newIds, outcomeOf, put, remove } from '@/tests/support/changes';
import { databaseText } from '@/tests/support/databaseText';
import { makeLeague, pullAs, serverForTests, sync, syncAll } from '@/tests/support/overHttp';

const server = serverForTests();
let owner;
beforeEach(async () => void (owner = await server.signUp()));
afterEach(() => jest.restoreAllMocks());

test('every text has a length limit, and is never a query operator', async () => {
  const { leagueId, tryoutId, eventId, skillIds, athleteIds, cell } = await makeLeague(owner);
  for (const [entity, address, limits] of [
    ['league', { id: leagueId }, { name: 60, sport: 60, season: 60 }],
    [
      'athlete',
      { id: athleteIds[0] },
      { firstName: 60, lastName: 60, bib: 16, ageGroup: 120, notes: 1000 },
    ],
    ['tryout', { id: tryoutId }, { name: 60, lowLabel: 40, highLabel: 40 }],
    ['event', { id: eventId }, { name: 120 }],
    ['skill', { id: skillIds[0] }, { name: 120, guidance: 1000 }],
    ['note', cell(), { text: 500 }],
  ]) {
    for (const [field, most] of Object.entries(limits)) {
      const values = ['x'.repeat(most), 'x'.repeat(most + 1), { $ne: null }];
      const outcomes = await sync(
        owner,
        values.map((value) => put(entity, { ...address, [field]: value })),
      );
      expect([field, ...outcomes]).toEqual([field, '200', '400 invalid', '400 invalid']);
    }
  }
  for (const call of [
    ['POST', '/join', { code: { $ne: null } }],
    ['POST', '/events', { tryoutId: { $ne: null }, name: 'A' }],
    ['POST', '/sync', { changes: [], known: { [leagueId]: [{ $gt: '' }] } }],
    ['GET', `/leagues/${leagueId}/changes?protocol=${PROTOCOL}&after={"$gt":""}`],
  ]) {
    expect(outcomeOf(await owner.call(...call))).toBe('400 invalid');
  }
});

test('an account gets ten guesses at a code, and others on its network still join', async () => {
  const { code } = await makeLeague(owner);
  const guesser = await server.signUp();
  for (let tries = 0; tries < 6; tries++) {
    expect((await guesser.call('GET', '/join/YYYYYYYY')).status).toBe(404);
    expect((await guesser.call('POST', '/join', { code: 'yyyy-yyyy' })).status).toBe(404);
  }
  const guesses = await Promise.all(
    Array.from({ length: 15 }, (_, nth) => guesser.call('GET', `/join/ZZZZZZ${nth}`)),
  );
  expect(guesses.filter(({ status }) => status === 404)).toHaveLength(9);
  for (let tries = 0; tries < 2; tries++)
    expect(outcomeOf(await guesser.call('POST', '/join', { code }))).toBe('429 too_many');
  expect(outcomeOf(await owner.call('POST', '/join', { code }))).toBe('200');
});

test('a request cannot have the same ratings counted without end', async () => {
  const { tryoutId, rate } = await makeLeague(owner);
  await syncAll(owner, [rate(0, 5)]);
  jest.replaceProperty(LIMITS, 'ratingsCheckedPerRequest', 1);
  const rescale = () => put('tryout', { id: tryoutId, scaleMax: 3 });
  expect(await sync(owner, [rescale(), rescale(), rate(1, 2)])).toEqual([
    '409 confirm_scale',
    '400 limit_reached',
    '200',
  ]);
});

test('leagues, entities, invites and commits do not pile up', async () => {
  const small = { leaguesPerAccount: 1, entitiesPerLeague: 8, invitesKept: 2, commitsKept: 2 };
  for (const [name, most] of Object.entries(small)) jest.replaceProperty(LIMITS, name, most);
  const { leagueId, athleteIds, rate } = await makeLeague(owner);
  const { cursor } = await pullAs(owner, leagueId);
  await syncAll(owner, [remove('athlete', { id: athleteIds[2] })]);
  for (const path of ['/leagues', '/athletes']) {
    const fields = { leagueId, name: 'A', firstName: 'A', lastName: 'B' };
    expect(outcomeOf(await owner.call('POST', path, fields))).toBe('400 limit_reached');
  }
  for (const value of [1, 2, 3]) {
    await syncAll(owner, [rate(0, value)]);
    await owner.call('POST', `/leagues/${leagueId}/invites`);
  }
  expect(await Invite.countDocuments({ leagueId })).toBe(2);
  expect(await leagueRows().countDocuments({ leagueId, kind: 'commit' })).toBe(2);
  expect((await pullAs(owner, leagueId, cursor)).rows).toHaveLength(2);
});

test.each(['league', 'account', 'league, cut short'])(
  'deleting the %s leaves nothing personal',
  async (how) => {
    const coach = await server.signUp('Planted Coach');
    const { leagueId, athleteIds, cell, code } = await makeLeague(owner, [coach]);
    await syncAll(owner, [put('athlete', { id: athleteIds[0], lastName: 'Planted Child' })]);
    await syncAll(coach, [put('note', { ...cell(), text: 'Planted Note' })]);
    await coach.call('DELETE', '/account');
    const traces = ['Planted Coach', 'Planted Child', 'Planted Note', code];
    const left = () =>
      databaseText().then((text) => traces.filter((trace) => text.includes(trace)));
    expect(await left()).toEqual(traces.slice(1));

    const isCut = how.endsWith('short');
    if (isCut) {
      const collection = Object.getPrototypeOf(leagueRows());
      jest
        .spyOn(collection, 'deleteMany')
        .mockRejectedValueOnce(new Error('Cut short by the test'));
    }
    const { status } = await owner.call(
      'DELETE',
      how === 'account' ? '/account' : `/leagues/${leagueId}`,
    );
    expect(status).toBe(isCut ? 500 : 204);
    if (isCut) await resumeErasures();
    expect(await left()).toEqual([]);
  },
);

test('an account stores only so much, across its leagues, and erasing makes room', async () => {
  jest.replaceProperty(LIMITS, 'setupMegabytes', 0.02);
  const [first, second] = [await makeLeague(owner), await makeLeague(owner)];
  const add = ({ leagueId }, id = newIds(1)[0]) =>
    put('athlete', { id, leagueId, firstName: 'A', lastName: 'B', notes: 'n'.repeat(1000) });
  const ids = newIds(15);
  await syncAll(
    owner,
    ids.map((id) => add(first, id)),
  );
  const closing = put('tryout', { id: second.tryoutId, status: 'closed' });
  expect(await sync(owner, [add(first), add(second), second.rate(0, 4), closing])).toEqual([
    '400 limit_reached',
    '400 limit_reached',
    '200',
    '200',
  ]);

  await syncAll(
    owner,
    ids.map((id) => remove('athlete', { id })),
  );
  await syncAll(owner, [put('athlete', { id: ids[14], restore: true })]);
  for (const id of ids.slice(0, 10)) await owner.call('POST', `/athletes/${id}/erase`);
  await syncAll(owner, [add(second)]);
  jest.replaceProperty(LIMITS, 'ratingsMegabytes', 0.0003);
  expect(await sync(owner, [first.rate(0, 4)])).toEqual(['400 limit_reached']);
});
