import { settingAside } from '@/core/editing/settingAside';
import { LIMITS } from '@/core/fields/limits';
import { LeagueState } from '@/core/league/state';
import { athletesIn } from '@/core/reading/athletes';
import { tryout } from '@/core/entities/tryout';
import { newIds, put, remove } from '@/tests/support/changes';
import { makeLeague, serverForTests, sync, syncAll } from '@/tests/support/overHttp';

const server = serverForTests();
let owner, runaway, other, league, second;
beforeAll(async () => {
  [runaway, other] = [await server.signUp(), await server.signUp()];
});
beforeEach(async () => {
  owner = await server.signUp();
  league = await makeLeague(owner, [runaway, other], { athletes: 60 });
  second = await makeLeague(owner, [runaway, other]);
});
afterEach(() => jest.restoreAllMocks());

const REFUSED = '400 limit_reached';
const walkUp = ({ tryoutId }, id = newIds(1)[0]) =>
  put('walkUp', { id, tryoutId, bib: id.slice(-12), firstName: 'W'.repeat(60) });
const athlete = ({ leagueId }) =>
  put('athlete', { id: newIds(1)[0], leagueId, firstName: 'Ada', lastName: 'Novak' });
const place = (nth) => ({ tryoutId: league.tryoutId, athleteId: league.athleteIds[nth] });

async function stored() {
  const state = new LeagueState(league.leagueId);
  for (const row of await league.contents()) state.put(row);
  return state;
}

test.each([
  ['walk-ups', () => walkUp(league)],
  ['ratings', (nth) => league.rate(3 * nth, 4)],
  ['clears', (nth) => remove('rating', league.cell(nth))],
  ['notes', (nth) => put('note', { ...place(nth), text: 'Quick' })],
  ['check-ins', (nth) => put('checkIn', { ...place(nth), attendance: 'here' })],
  ['undone check-ins', (nth) => remove('checkIn', { ...place(nth), checkInId: newIds(1)[0] })],
  ['late notes on nobody', () => put('note', { ...place(0), athleteId: newIds(1)[0], text: '' })],
])('Rule 24: a coach who loops on %s spends only their own allowance', async (what, make) => {
  const isLate = what.startsWith('late');
  if (isLate) await syncAll(owner, [put('tryout', { id: league.tryoutId, status: 'closed' })]);
  jest.replaceProperty(LIMITS, 'setupMegabytes', 0.05);
  jest.replaceProperty(LIMITS, 'ratingsMegabytes', 0.05);
  const loop = () => Array.from({ length: 60 }, (_, nth) => make(nth));
  expect(new Set(await sync(runaway, loop()))).toEqual(
    new Set([isLate ? '403 tryout_closed' : '200']),
  );
  const elsewhere = () => (what === 'walk-ups' ? walkUp(second) : second.rate(0, 4));
  for (const changes of [loop(), Array.from({ length: 60 }, elsewhere)])
    expect(new Set(await sync(runaway, changes))).toEqual(new Set([REFUSED]));
  await syncAll(other, [walkUp(second), second.rate(0, 4)]);

  // Now what the coach has made is more than the owner may store.
  jest.replaceProperty(LIMITS, 'setupMegabytes', 0.03);
  jest.replaceProperty(LIMITS, 'ratingsMegabytes', 0.01);
  jest.replaceProperty(LIMITS, 'entitiesPerLeague', 70);
  await syncAll(owner, [athlete(league), athlete(second), second.rate(0, 4)]);
  await owner.call('DELETE', `/leagues/${league.leagueId}/members/${runaway.user.id}`);
  expect(await sync(runaway, [make(0)])).toEqual(['403 not_member']);
});

test('Rule 24: erasing gives a coach their allowance back', async () => {
  jest.replaceProperty(LIMITS, 'ratingsMegabytes', 0.003);
  await syncAll(runaway, [league.rate(0, 4)]);
  expect(await sync(runaway, [league.rate(3, 4)])).toEqual([REFUSED]);
  await owner.call('DELETE', `/athletes/${league.athleteIds[0]}`);
  await owner.call('POST', `/athletes/${league.athleteIds[0]}/erase`);
  await syncAll(runaway, [league.rate(3, 4)]);
});

test('Rule 24: a coach who loops on one bib leaves room for others, and for a merge', async () => {
  const [mine, theirs, ...looped] = newIds(LIMITS.mergedAthletes + 2);
  const wearing = (id) => put('walkUp', { id, tryoutId: league.tryoutId, bib: '901' });
  const outcomes = await sync(runaway, looped.map(wearing));
  expect(outcomes.indexOf(REFUSED)).toBe(20);
  await syncAll(other, [wearing(theirs)]);
  await syncAll(owner, [
    wearing(mine),
    put('athlete', { id: looped[0], mergedInto: league.athleteIds[0] }),
  ]);
});

test('Rule 24: walk-ups stop at the limit, and once they are set aside the tryout can be closed', async () => {
  const ids = newIds(LIMITS.walkUpsPerCoach + 500);
  const outcomes = await sync(
    runaway,
    ids.map((id) => walkUp(league, id)),
  );
  expect(outcomes).toEqual(ids.map((_, nth) => (nth < LIMITS.walkUpsPerCoach ? '200' : REFUSED)));
  const rate = (athleteId) => put('rating', { ...league.cell(), athleteId, value: 4 });
  await syncAll(runaway, [rate(ids[0]), rate(ids[1])]);
  await syncAll(other, [rate(ids[0])]);

  const before = await stored();
  const asked = { coachId: runaway.user.id, tryouts: before.all('tryout') };
  const { changes } = settingAside(before, { ...asked, withRatings: true });
  await syncAll(
    owner,
    changes.map(({ payload }) => put('setAside', payload)),
  );
  const state = await stored();
  const listed = athletesIn(state, state.get('tryout', league.tryoutId)).map(({ id }) => id);
  expect(new Set(listed)).toEqual(new Set([...league.athleteIds, ids[0]]));

  jest.replaceProperty(LIMITS, 'athletesKept', listed.length);
  const [{ list }] = tryout.prepare(state, { id: league.tryoutId, status: 'closed' });
  expect(new Set(list.map(({ id }) => id))).toEqual(new Set(listed));
});
