import { MemoryLeagues } from '@/sync/api/memoryLeagues';
import { leaguePlan, put } from '@/tests/support/changes';
import { ENTITIES } from '../entities/table';
import { judgeQueued } from './judge';

const owner = { userId: 'owner', displayName: 'Sample Owner' };

function storedLeague() {
  const plan = leaguePlan();
  const leagues = new MemoryLeagues(Date.now, () => 'a');
  const commit = (needs, work) =>
    leagues.commit(plan.leagueId, { ...owner, ...needs }, work).result;
  const push = (changes) => commit({ changes }, (next) => judgeQueued(next, owner, changes));
  push(plan.changes);
  return { ...plan, commit, push };
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['a row', (state, { athleteIds }) => state.get('athlete', athleteIds[0])],
  ['a kind', (state) => state.all('skill')],
  ['a tryout’s ratings', (state, { tryoutId }) => state.under('evaluation', tryoutId)],
])('reading %s that was not loaded is a fault', (_, read) => {
  const league = storedLeague();
  expect(() => league.commit({ kinds: ['tryout'] }, ({ state }) => read(state, league))).toThrow(
    'not loaded',
  );
});

test('an entity that reads more than it declares fails in memory', () => {
  const { push, eventId } = storedLeague();
  const move = () => push([put('event', { id: eventId, position: 0 })]);
  expect(move()).toMatchObject([{ problem: undefined }]);
  jest.spyOn(ENTITIES.event, 'readsAll').mockReturnValue([]);
  expect(move).toThrow('not loaded');
});
